/**
 * Returns a way to ask for `work`. After a quiet spell it runs at once. However often it is asked
 * for within `gapMs` of that, it then runs once more.
 */
export function paced(work: () => void, gapMs: () => number): () => void {
  let ranAt = -Infinity;
  let isDue = false;
  function run(): void {
    isDue = false;
    ranAt = performance.now();
    work();
  }
  return () => {
    if (isDue) return;
    const waitMs = ranAt + gapMs() - performance.now();
    if (waitMs <= 0) return run();
    isDue = true;
    setTimeout(run, waitMs).unref();
  };
}
