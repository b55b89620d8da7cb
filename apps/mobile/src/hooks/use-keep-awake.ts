import { useFocusEffect } from 'expo-router';
import { keepAwake } from '@/platform/keep-awake';

/** Keeps the display on while this screen is the one showing. */
export function useKeepAwake(): void {
  useFocusEffect(keepAwake);
}
