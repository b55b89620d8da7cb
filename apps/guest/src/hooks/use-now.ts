import { useEffect, useReducer } from 'preact/hooks';

/** Reads a clock, and draws again every second. */
export function useNow(clock: () => number): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const ticking = setInterval(tick, 1000);
    return () => clearInterval(ticking);
  }, []);
  return clock();
}
