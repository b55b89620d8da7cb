import type { NativeTouchEvent } from 'react-native';
import { DOUBLE_TAP } from '@/lib/double-tap';

export type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

let guarded: Tap | undefined;

/** For a moment, nothing at this tap's spot may be tapped. */
export function guardSpot({ pageX, pageY, timestamp }: Tap): void {
  guarded = { pageX, pageY, timestamp };
}

export function isSecondTap({ pageX, pageY, timestamp }: Tap): boolean {
  return (
    guarded !== undefined &&
    timestamp - guarded.timestamp < DOUBLE_TAP.ms &&
    Math.hypot(pageX - guarded.pageX, pageY - guarded.pageY) <= DOUBLE_TAP.reach
  );
}
