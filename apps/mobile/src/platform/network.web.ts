/** Calls back when the browser gains or loses its network. */
export function onNetworkChange(listener: () => void): void {
  addEventListener('online', listener);
  addEventListener('offline', listener);
}
