import type { Api, Result } from '@vqc/api';
import type { MemberEvent, Venue } from '@vqc/models';
import type { AccountStore } from './account';
import { createSavedStore, type DeviceStorage, type SavedStore } from './saved';

export interface VenueListState {
  /** As last seen. Null until the server has listed them once. */
  venues: Venue[] | null;
  /** The venue whose Counter the app opens to. */
  lastVenueId: string | null;
  /** Names of venues that this person was removed from, until the notice is dismissed. */
  removed: string[];
}

export interface VenueListStore extends SavedStore<VenueListState> {
  refresh: () => Promise<Result<Venue[]>>;
  /** Adds or updates a venue, such as one just created or joined. */
  remember: (venue: Venue) => void;
  /** Drops a venue whose removal another screen has already shown. */
  forget: (venueId: string) => void;
  /** Keeps one listed venue's figures live until the returned function is called. */
  watch: (venueId: string, onContact: (connected: boolean) => void) => () => void;
}

interface VenueListNeeds {
  api: Api;
  storage: DeviceStorage;
  account: AccountStore;
  /** Told when a refresh finds that a venue is no longer this person's. */
  onRemoved?: (venueId: string) => void;
}

const empty: VenueListState = { venues: null, lastVenueId: null, removed: [] };

export function createVenueListStore(needs: VenueListNeeds): VenueListStore {
  const { api, account } = needs;
  const store = createSavedStore('vqc.venues', needs.storage, empty);
  const listed = (): Venue[] => store.getState().venues ?? [];
  const find = (venueId: string): Venue | undefined => listed().find(({ id }) => id === venueId);

  // The next person to sign in here must not see this one's venues.
  account.subscribe((now, before) => {
    if (before.user && now.user?.userId !== before.user.userId) store.setState(empty);
  });

  function newer(venue: Venue): Venue {
    const held = find(venue.id);
    return held && held.version > venue.version ? held : venue;
  }

  function remember(venue: Venue): void {
    if (!find(venue.id)) store.setState({ venues: [...listed(), venue] });
    else
      store.setState({
        venues: listed().map((held) => (held.id === venue.id ? newer(venue) : held)),
      });
  }

  function forget(venueId: string): void {
    store.setState(({ venues, lastVenueId }) => ({
      venues: venues?.filter(({ id }) => id !== venueId) ?? null,
      lastVenueId: lastVenueId === venueId ? null : lastVenueId,
    }));
  }

  async function refresh(): Promise<Result<Venue[]>> {
    const { user } = account.getState();
    // Only venues known before the call can be missing from its reply.
    const known = listed();
    const [error, reply] = await api.listVenues();
    if (error) return [error, null];
    if (account.getState().user !== user) return [null, []];

    store.setState({ venues: listed() });
    for (const venue of reply.venues) remember(venue);
    for (const { id, name } of known) {
      if (!find(id) || reply.venues.some((venue) => venue.id === id)) continue;
      forget(id);
      store.setState(({ removed }) => ({ removed: [...removed, name] }));
      needs.onRemoved?.(id);
    }
    return [null, listed()];
  }

  function watch(venueId: string, onContact: (connected: boolean) => void): () => void {
    function onEvent(event: MemberEvent): void {
      const venue = find(venueId);
      if (!venue) return;
      if (event.type === 'count' || event.type === 'settings') remember({ ...venue, ...event });
      if (event.type === 'access') refresh();
    }
    return api.openStream({ venueId, onEvent, onContact, poll: refresh }).close;
  }

  return { ...store, refresh, remember, forget, watch };
}
