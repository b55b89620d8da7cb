import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { buzzes, type Signal } from '@/lib/scan-signals';
import admit from '../../assets/sounds/admit.wav';
import stop from '../../assets/sounds/stop.wav';
import wait from '../../assets/sounds/wait.wav';
import { playSound } from './sound';

const signals = {
  admit: { sound: admit, feel: NotificationFeedbackType.Success },
  wait: { sound: wait, feel: NotificationFeedbackType.Warning },
  stop: { sound: stop, feel: NotificationFeedbackType.Error },
};

/** Sounds and vibrates, as far as the device can. */
export function giveSignal(signal: Signal): void {
  const { sound, feel } = signals[signal];
  // Android's haptics are too faint for a door, and an iPhone's vibration has only one length.
  const vibration =
    Platform.OS === 'android' ? Vibration.vibrate([0, ...buzzes[signal]]) : notificationAsync(feel);
  Promise.allSettled([vibration, playSound(sound)]);
}

/** An app may make a sound at any time. */
export function unlockSignalOnTap(): () => void {
  return () => {};
}
