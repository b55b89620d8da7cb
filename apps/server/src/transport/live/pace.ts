import { SECOND_MS } from '@vqc/models/limits';

/** Returns a way to ask for `work`. It runs soon, and at most once a second however often it is asked. */
export function paced(work: () => void): () => void {
  let ranAt = -Infinity;
  let isDue = false;
  function run(): void {
    isDue = false;
    ranAt = performance.now();
    work();
  }
  return () => {
    if (!isDue) setTimeout(run, Math.max(0, ranAt + SECOND_MS - performance.now())).unref();
    isDue = true;
  };
}
