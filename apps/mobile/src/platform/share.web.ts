/** Opens the browser's share sheet. Plain HTTP and some desktops have none, so they copy the text. */
export async function shareText(message: string): Promise<'shared' | 'copied' | 'failed'> {
  // Closing the sheet is an AbortError. A browser refuses to open it long after the tap.
  const opened = await navigator.share?.({ text: message }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
  if (opened) return 'shared';
  const copied = await import('expo-clipboard')
    .then(({ setStringAsync }) => setStringAsync(message))
    .catch(() => false);
  return copied ? 'copied' : 'failed';
}
