import type { Result } from '@vqc/api';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { type Loaded, useFocusLoad } from '@/hooks/use-focus-load';
import { useOpenVenue } from '@/hooks/use-venue';

const WHILE_QUIET_MS = 20_000;

/** For what the stream does not carry: loads again as the venue changes, resting between loads. */
export function useFollowedLoad<Data>(
  load: () => Promise<Result<Data>>,
  restMs: number,
): Loaded<Data> {
  const { venue } = useOpenVenue();
  const loaded = useFocusLoad(load, WHILE_QUIET_MS);
  const { reload } = loaded;

  useFocusEffect(
    useCallback(() => {
      let isStale = false;
      let isCatchingUp = false;
      const stopFollowing = venue.subscribe(async (now, before) => {
        isStale ||= now.venue !== before.venue;
        if (isCatchingUp) return;
        isCatchingUp = true;
        while (isStale) {
          isStale = false;
          await reload();
          await new Promise((rested) => setTimeout(rested, restMs));
        }
        isCatchingUp = false;
      });
      return () => {
        isStale = false;
        stopFollowing();
      };
    }, [venue, reload, restMs]),
  );

  return loaded;
}
