import type { VenueChange } from '@vqc/models';
import { useRef, useState } from 'react';
import { useOpenVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { toastFailure } from '@/lib/toast';

interface Settings {
  /** Changes that the server has not yet answered. They show at once, and spring back if it fails. */
  unsaved: VenueChange;
  saving: boolean;
  change: (change: VenueChange) => void;
}

export function useSettings(): Settings {
  const { id, venue } = useOpenVenue();
  const [queued, setQueued] = useState<VenueChange[]>([]);
  // One at a time, so that quick taps reach the server in the order they were made.
  const turn = useRef(Promise.resolve());

  function change(fields: VenueChange): void {
    setQueued((before) => [...before, fields]);
    turn.current = turn.current.then(async () => {
      const [, saved] = await toastFailure(api.changeVenue({ id }, fields));
      if (saved) venue.takeSettings(saved);
      setQueued((before) => before.slice(1));
    });
  }

  return { unsaved: Object.assign({}, ...queued), saving: queued.length > 0, change };
}
