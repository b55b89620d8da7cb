// Presentation clickers send the page keys.
const IN_KEYS = ['+', '=', 'ArrowUp', 'ArrowRight', 'PageDown'];
const OUT_KEYS = ['-', '_', 'ArrowDown', 'ArrowLeft', 'PageUp'];

/** Calls back for each key that counts, unless a sheet is open. Returns the way to stop. */
export function onCountKey(listener: (direction: 1 | -1) => void): () => void {
  function onKeyDown(event: KeyboardEvent): void {
    const isIn = IN_KEYS.includes(event.key);
    if (!isIn && !OUT_KEYS.includes(event.key)) return;
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector('[aria-modal]')) return;
    event.preventDefault();
    if (!event.repeat) listener(isIn ? 1 : -1);
  }
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}
