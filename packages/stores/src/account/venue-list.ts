import type { Api, Result } from '@vqc/api';
import type { MemberEvent, Venue } from '@vqc/models';
import { createSavedStore, type DeviceStorage, type SavedStore } from '../saved';
import type { AccountStore } from './account';

export interface VenueListState {
  /** As last seen. Null until the server has listed them once. */
  venues: Venue[] | null;
  /** The venue whose Counter the app opens to. */
  lastVenueId: string | null;
  /** Names of venues that this person was removed from, until the notice is dismissed. */
  removed: string[];
}

interface VenueListener {
  onChange: (venue: Venue) => void;
  onContact: (connected: boolean) => void;
}

export interface VenueListStore extends SavedStore<VenueListState> {
  refresh: () => Promise<Result<Venue[]>>;
  /** Adds or updates a venue, such as one just created or joined. */
  remember: (venue: Venue) => void;
  /** Drops a venue whose removal another screen has already shown. */
  forget: (venueId: string) => void;
  /**
   * Opens a socket for one listed venue, until the returned function is called. Its figures are
   * saved only then: a busy door would otherwise rewrite the whole list many times a second.
   */
  watch: (venueId: string, listener: VenueListener) => () => void;
}

interface VenueListNeeds {
  api: Api;
  storage: DeviceStorage;
  account: AccountStore;
  /** Told when a refresh finds that a venue is no longer this person's. */
  onRemoved?: (venueId: string) => void;
}

const empty: VenueListState = { venues: null, lastVenueId: null, removed: [] };

/** Of two copies of a venue, the one with the later count. Of equals, `offered`. */
export function newerVenue(offered: Venue, held: Venue | undefined): Venue {
  return held && held.version > offered.version ? held : offered;
}

export function createVenueListStore(needs: VenueListNeeds): VenueListStore {
  const { api, account } = needs;
  const store = createSavedStore('vqc.venues', needs.storage, empty);
  let polling = false;
  const listed = (): Venue[] => store.getState().venues ?? [];
  const find = (venueId: string): Venue | undefined => listed().find(({ id }) => id === venueId);

  // The next person to sign in here must not see this one's venues.
  account.subscribe((now, before) => {
    if (before.user && now.user?.userId !== before.user.userId) store.setState(empty);
  });

  function remember(venue: Venue): void {
    const held = find(venue.id);
    const venues = held
      ? listed().map((each) => (each === held ? newerVenue(venue, held) : each))
      : [...listed(), venue];
    store.setState({ venues });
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

    const held = new Map(listed().map((venue) => [venue.id, venue]));
    for (const venue of reply.venues) held.set(venue.id, newerVenue(venue, held.get(venue.id)));
    store.setState({ venues: [...held.values()] });

    const stillListed = new Set(reply.venues.map(({ id }) => id));
    for (const { id, name } of known) {
      if (stillListed.has(id) || !held.has(id)) continue;
      forget(id);
      store.setState(({ removed }) => ({ removed: [...removed, name] }));
      needs.onRemoved?.(id);
    }
    return [null, listed()];
  }

  /** Sockets are lost together, and one call answers for them all. */
  async function poll(): Promise<void> {
    if (polling) return;
    polling = true;
    await refresh();
    polling = false;
  }

  function watch(venueId: string, { onChange, onContact }: VenueListener): () => void {
    let heard: Venue | undefined;
    function latest(): Venue | undefined {
      const saved = find(venueId);
      return saved && { ...newerVenue(saved, heard), role: saved.role };
    }
    function onEvent(event: MemberEvent): void {
      const venue = latest();
      if (!venue) return;
      if (event.type === 'count' || event.type === 'settings') {
        heard = newerVenue({ ...venue, ...event }, venue);
        onChange(heard);
      }
      // Every socket begins with an access event, which is rarely news.
      if (event.type === 'access' && (event.status !== 'active' || event.role !== venue.role)) {
        refresh();
      }
    }
    const stream = api.openStream({ venueId, onEvent, onContact, poll });
    return () => {
      stream.close();
      const venue = heard && latest();
      if (venue) remember(venue);
    };
  }

  return { ...store, refresh, remember, forget, watch };
}
