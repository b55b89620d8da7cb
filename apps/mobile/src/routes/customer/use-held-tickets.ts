import type { HeldTicket } from '@vqc/stores/guest/guest';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { guest } from './ticket-stores';

/** The tickets on this device as of the screen's last focus, or null until they are read. */
export function useHeldTickets(): HeldTicket[] | null {
  const [held, setHeld] = useState<HeldTicket[] | null>(null);
  useFocusEffect(
    useCallback(() => {
      guest.read().then(({ tickets }) => setHeld(tickets));
    }, []),
  );
  return held;
}
