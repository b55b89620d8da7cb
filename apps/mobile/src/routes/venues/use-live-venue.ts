import type { Venue } from '@vqc/models';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { venueList } from '@/lib/stores';

interface LiveVenue {
  venue: Venue;
  /** Null until its socket has either opened or failed. */
  connected: boolean | null;
}

/** Keeps a listed venue live, by a socket of its own, while the screen is the one showing. */
export function useLiveVenue(listed: Venue): LiveVenue {
  const { id } = listed;
  const heard = useStore(venueList.heard, (venues) => venues[id]);
  const [connected, setConnected] = useState<boolean | null>(null);
  useFocusEffect(
    useCallback(() => {
      setConnected(null);
      return venueList.watch(id, setConnected);
    }, [id]),
  );
  return { venue: heard ?? listed, connected };
}
