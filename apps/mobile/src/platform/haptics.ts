import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** One strong vibration. A device without a motor stays still. */
export function vibrate(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(() => {});
}
