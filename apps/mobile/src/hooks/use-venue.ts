import type { Venue } from '@vqc/models';
import type { PressState } from '@vqc/stores/counter/press-store';
import type { OpenVenue } from '@vqc/stores/counter/venue-hub';
import type { Connection } from '@vqc/stores/counter/venue-store';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const VenueContext = createContext<OpenVenue | null>(null);

/** The open venue's id and stores, for actions. Reading them this way causes no render. */
export function useOpenVenue(): OpenVenue {
  const open = use(VenueContext);
  if (!open) throw new Error('This screen belongs inside a VenueProvider');
  return open;
}

/**
 * Part of the server's newest word on the venue. Select only what is shown, as a value or a flat
 * object: the count changes many times a second.
 */
export function useVenue<Part>(select: (venue: Venue) => Part): Part {
  return useStore(
    useOpenVenue().venue,
    // The provider shows its children only once there is a venue.
    useShallow(({ venue }) => select(venue as Venue)),
  );
}

/** `useVenue` for fields that are shown as they are. */
export function useVenueFields<Name extends keyof Venue>(...names: Name[]): Pick<Venue, Name> {
  return useVenue(
    (venue) => Object.fromEntries(names.map((name) => [name, venue[name]])) as Pick<Venue, Name>,
  );
}

/** Part of this device's own view: `present` and `entries` here include its pending presses. */
export function usePresses<Part>(select: (state: PressState) => Part): Part {
  return useStore(useOpenVenue().presses, useShallow(select));
}

export function useConnection(): Connection {
  return useStore(useOpenVenue().venue, ({ connection }) => connection);
}
