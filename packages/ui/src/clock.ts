import { SECOND_MS } from '@vqc/models/limits';

/**
 * Reports a clock's reading now, and again as each second (or other step) of that clock begins,
 * until the returned function is called.
 */
export function followClock(
  clock: () => number,
  onReading: (now: number) => void,
  stepMs = SECOND_MS,
): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function read(): void {
    const now = clock();
    timer = setTimeout(read, stepMs - (now % stepMs));
    onReading(now);
  }
  read();
  return () => clearTimeout(timer);
}
