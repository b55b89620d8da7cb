/** Keeps a browser's screen on until the returned function is called. A refusal only lets it dim. */
export function keepAwake(): () => void {
  let lock = Promise.resolve<WakeLockSentinel | null>(null);

  function hold(): void {
    // Over plain HTTP there is no `wakeLock`, which counts as a refusal.
    lock = lock
      .then((held) => (held && !held.released ? held : navigator.wakeLock.request('screen')))
      .catch(() => null);
  }

  const wanted = new AbortController();
  // Hiding the page ends a lock, and Safari grants one only after a tap.
  document.addEventListener('visibilitychange', hold, wanted);
  document.addEventListener('click', hold, { capture: true, signal: wanted.signal });
  hold();
  return () => {
    wanted.abort();
    lock.then((held) => held?.release());
  };
}
