import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

/** One strong vibration. A device without a motor stays still. */
export async function vibrate(): Promise<void> {
  await notificationAsync(NotificationFeedbackType.Error).catch(() => {});
  // Android plays that as 50 ms ticks at a fifth of its strength, so it runs on into a full buzz.
  if (Platform.OS === 'android') Vibration.vibrate(400);
}
