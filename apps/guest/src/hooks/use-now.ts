import { followClock } from '@vqc/ui/clock';
import { useEffect, useState } from 'preact/hooks';

/** Draws again each second. The clock is read on every draw, so a correction shows at once. */
export function useNow(clock: () => number): number {
  const [, redraw] = useState(0);
  useEffect(() => followClock(clock, redraw), [clock]);
  return clock();
}
