import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { api } from '@/lib/stores';
import { isForeground } from '@/platform/foreground';
import { useOpenVenue } from './use-venue';

/**
 * Tells the server while a screen that counts is in view. A door that then loses its signal is
 * reported even before its first press, and one that was only looked at and put away is not.
 */
export function useDoorDuty(): void {
  const { id, deviceId, venue, presses } = useOpenVenue();

  useFocusEffect(
    useCallback(() => {
      function report(counterOpen: boolean): void {
        if (!counterOpen && presses.getState().pending.length > 0) return;
        api.changeDoor({ id, deviceId }, { counterOpen });
      }
      if (isForeground()) report(true);
      const appState = AppState.addEventListener('change', () => report(isForeground()));
      const stop = venue.subscribe(({ connection }, before) => {
        const isBack = before.connection === 'offline' && connection !== 'offline';
        if (isBack && isForeground()) report(true);
      });
      return () => {
        stop();
        appState.remove();
        report(false);
      };
    }, [id, deviceId, venue, presses]),
  );
}
