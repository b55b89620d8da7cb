import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { showToast } from '@/lib/toast';
import { useOpenVenue } from './use-venue';

/** Says why a press did not count, while this screen is the one showing. */
export function usePressRefusals(): void {
  const { presses } = useOpenVenue();
  useFocusEffect(
    useCallback(
      () =>
        presses.subscribe(({ refusal }, before) => {
          if (refusal?.message && refusal !== before.refusal) showToast(refusal.message, 'error');
        }),
      [presses],
    ),
  );
}
