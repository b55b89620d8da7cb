import { crossesCapacity } from '@vqc/stores/counter/press-estimate';
import { formatRoom } from '@vqc/ui/counter-words';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useOpenVenue } from '@/hooks/use-venue';
import { isForeground } from '@/platform/foreground';
import { vibrate } from '@/platform/haptics';

const ANNOUNCE_AFTER_MS = 400;

/** What the count does besides show, while the Counter is in view: vibrate and speak. */
export function useCountAlerts(): void {
  const { venue, presses } = useOpenVenue();

  useFocusEffect(
    useCallback(() => {
      let announcement: ReturnType<typeof setTimeout> | undefined;
      const stop = presses.subscribe(({ present }, before) => {
        const maxCapacity = venue.getState().venue?.maxCapacity;
        if (present === before.present || !maxCapacity || !isForeground()) return;
        // The estimate passes the capacity once, whether a press or the server's word takes it there.
        if (crossesCapacity(before.present, present, maxCapacity)) vibrate();

        // A browser's reader follows the circle's `status` role instead.
        const words = `${present} inside, ${formatRoom(present, maxCapacity)}`;
        clearTimeout(announcement);
        announcement = setTimeout(
          () => AccessibilityInfo.announceForAccessibility(words),
          ANNOUNCE_AFTER_MS,
        );
      });
      return () => {
        stop();
        clearTimeout(announcement);
      };
    }, [venue, presses]),
  );
}
