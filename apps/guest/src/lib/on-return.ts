/** Calls back when the page is looked at again or the network changes, until told to stop. */
export function onReturn(listener: () => void): () => void {
  const listening = new AbortController();
  const whenVisible = (): unknown => document.hidden || listener();
  document.addEventListener('visibilitychange', whenVisible, listening);
  addEventListener('online', listener, listening);
  addEventListener('offline', listener, listening);
  return () => listening.abort();
}
