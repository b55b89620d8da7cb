/** A browser copies the text instead, which also works over plain HTTP. */
export async function shareText(message: string): Promise<'shared' | 'copied' | 'failed'> {
  const copied = await import('expo-clipboard')
    .then(({ setStringAsync }) => setStringAsync(message))
    .catch(() => false);
  return copied ? 'copied' : 'failed';
}
