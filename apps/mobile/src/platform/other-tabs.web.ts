/** Calls back when another tab may have changed what is stored under this key. */
export function onOtherTabSaved(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => event.key === key && listener());
  // A page in the browser's back-forward cache is told nothing.
  window.addEventListener('pageshow', (event) => event.persisted && listener());
}
