import { Share } from 'react-native';

/** Hands text to the share sheet. expo-sharing takes only files, so this uses React Native's. */
export async function shareText(message: string): Promise<'shared' | 'copied' | 'failed'> {
  return Share.share({ message }).then(
    () => 'shared',
    () => 'failed',
  );
}
