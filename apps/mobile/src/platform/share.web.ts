import { setStringAsync } from 'expo-clipboard';

/** A browser copies the text instead, which also works over plain HTTP. */
export async function shareText(message: string): Promise<'shared' | 'copied' | 'failed'> {
  return (await setStringAsync(message)) ? 'copied' : 'failed';
}
