import type { Venue } from '@vqc/models';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type AccountScope, keyPrefix, keysUnder } from '../venue-scope';
import { createPressStore, type PressStore } from './press-store';
import { createVenueStore, type VenueStore } from './venue-store';

export interface OpenVenue {
  id: string;
  /** This device, which is one of its doors. */
  deviceId: string;
  venue: VenueStore;
  presses: PressStore;
}

export interface HubState {
  /** Pending presses at all venues together. */
  pending: number;
}

export interface VenueHub extends StoreApi<HubState> {
  /** `listed` stands in until the server answers, on a device that has never opened the venue. */
  open: (venueId: string, listed?: Venue) => OpenVenue;
  /** Catches up on every venue, and sends what any tab or launch has left on the device. */
  wake: () => Promise<void>;
  close: () => void;
  /** Closes and forgets the venues. Pending presses stay until the same person signs in again. */
  signOut: () => Promise<void>;
}

/** An account's venues on this device. It outlives every screen, so presses go on being delivered. */
export function createVenueHub(account: AccountScope, onRemoved?: () => void): VenueHub {
  const { storage, deviceId } = account;
  const store = createStore<HubState>(() => ({ pending: 0 }));
  const venues = new Map<string, OpenVenue>();
  let closed = false;

  function countPending(): void {
    let pending = 0;
    for (const { presses } of venues.values()) pending += presses.getState().pending.length;
    if (pending !== store.getState().pending) store.setState({ pending });
  }

  function stop({ venue, presses }: OpenVenue): void {
    venue.close();
    presses.close();
  }

  function open(venueId: string, listed?: Venue): OpenVenue {
    const known = venues.get(venueId);
    if (known) return known;
    const scope = { ...account, venueId };
    const venue = createVenueStore(scope, listed);
    const opened = { id: venueId, deviceId, venue, presses: createPressStore(scope, venue) };
    venues.set(venueId, opened);
    opened.presses.subscribe(countPending);
    venue.subscribe(({ removed }, before) => {
      if (!removed || before.removed) return;
      // Someone who is invited again starts afresh. A pass may still have presses to deliver.
      if (!account.isPass) venues.delete(venueId);
      onRemoved?.();
    });
    if (closed) stop(opened);
    return opened;
  }

  async function wake(): Promise<void> {
    for (const { venue } of venues.values()) venue.wake();
    const prefix = keyPrefix('presses', account);
    for (const key of await keysUnder(storage, prefix).catch(() => [])) {
      open(key.slice(prefix.length, key.lastIndexOf(':')));
    }
    await Promise.all([...venues.values()].map(({ presses }) => presses.flush()));
  }

  function close(): void {
    closed = true;
    venues.forEach(stop);
  }

  async function signOut(): Promise<void> {
    close();
    await keysUnder(storage, keyPrefix('venue', account))
      .then((keys) => storage.multiRemove(keys))
      .catch(() => {});
  }

  return { ...store, open, wake, close, signOut };
}
