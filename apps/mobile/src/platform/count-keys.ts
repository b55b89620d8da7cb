/** React Native gives a screen no key events. A phone's keyboard moves focus and presses instead. */
export function onCountKey(_listener: (direction: 1 | -1) => void): () => void {
  return () => {};
}
