import { type KeyboardEvent, type PointerEvent, type ReactNode, useRef } from 'react';
import type { TouchLayerProps } from './taps';

const CLICK_FOLLOWS_WITHIN_MS = 500;

/**
 * A tap counts as the pointer lands, since browsers send no click while two fingers are down.
 * A click counts only when no pointer led to it: it is then a keyboard's or a screen reader's.
 */
export function useTapProps(onTap: () => void): object {
  const pointerAt = useRef(Number.NEGATIVE_INFINITY);
  return {
    onPointerDown(event: PointerEvent): void {
      pointerAt.current = event.timeStamp;
      if (event.button === 0) onTap();
    },
    onPointerUp(event: PointerEvent): void {
      pointerAt.current = event.timeStamp;
    },
    onKeyDown(event: KeyboardEvent): void {
      pointerAt.current = Number.NEGATIVE_INFINITY;
      if (event.repeat && event.key === 'Enter') event.preventDefault();
    },
    onPress(event: PointerEvent): void {
      if (event.timeStamp - pointerAt.current > CLICK_FOLLOWS_WITHIN_MS) onTap();
    },
    onContextMenu: (event: PointerEvent): void => event.preventDefault(),
  };
}

/** A browser tells each key of each pointer, so it needs no layer. */
export function TouchLayer(_props: TouchLayerProps): ReactNode {
  return null;
}
