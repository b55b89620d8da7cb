import { onForeground } from './foreground';

/** Keeps the screen on until the returned function is called. A refusal only lets it dim. */
export function keepAwake(): () => void {
  // Browsers offer wake locks only over HTTPS.
  if (!('wakeLock' in navigator)) return () => {};

  const request = (): Promise<WakeLockSentinel | null> =>
    navigator.wakeLock.request('screen').catch(() => null);
  let lock = request();
  // A lock ends whenever the page is hidden.
  const stopWatching = onForeground(() => {
    lock = request();
  });
  return () => {
    stopWatching();
    lock.then((held) => held?.release());
  };
}
