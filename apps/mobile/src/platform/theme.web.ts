// Never read: Chromium sends no event for a change that a read of the same query has already seen.
const darkQuery = matchMedia('(prefers-color-scheme: dark)');

export function watchTheme(onChange: () => void): () => void {
  darkQuery.addEventListener('change', onChange);
  return () => darkQuery.removeEventListener('change', onChange);
}
