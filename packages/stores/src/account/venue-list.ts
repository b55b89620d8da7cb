import type { Api, Result } from '@vqc/api';
import type { ErrorReply, MemberEvent, Venue } from '@vqc/models';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSavedStore, type DeviceStorage, type SavedStore } from '../saved';
import { supersedes } from '../versions';
import type { AccountStore } from './account';

export interface VenueListState {
  /** Whose list this is. */
  userId: string | null;
  /** As last seen. Null until the server has listed them once. */
  venues: Venue[] | null;
  /** Why creating one more would be refused, if it would. */
  createRefusal?: ErrorReply;
  /** The venue whose Counter the app opens to. */
  lastVenueId: string | null;
  /** Names of venues that this person was removed from, until the notice is dismissed. */
  removed: string[];
}

export interface VenueListStore extends SavedStore<VenueListState> {
  /**
   * Watched venues that have changed since they were listed, by id. They are saved only when the
   * watch ends: a busy door would otherwise rewrite the whole list many times a second.
   */
  heard: StoreApi<Record<string, Venue | undefined>>;
  refresh: () => Promise<Result<Venue[]>>;
  /** Adds or updates a venue, such as one just created or joined. */
  remember: (venue: Venue) => void;
  /** Drops a venue whose removal another screen has already shown. */
  forget: (venueId: string) => void;
  /** Opens a socket for one listed venue, until the returned function is called. */
  watch: (venueId: string, onContact: (connected: boolean) => void) => () => void;
}

interface VenueListNeeds {
  api: Api;
  storage: DeviceStorage;
  /** Load it before this store. */
  account: AccountStore;
  /** Told when a refresh finds that a venue is no longer this person's. */
  onRemoved?: (venueId: string) => void;
}

function emptyFor(userId: string | null): VenueListState {
  return { userId, venues: null, createRefusal: undefined, lastVenueId: null, removed: [] };
}

export function createVenueListStore(needs: VenueListNeeds): VenueListStore {
  const { api, account } = needs;
  const store = createSavedStore('vqc.venues', needs.storage, emptyFor(null));
  const heard: VenueListStore['heard'] = createStore(() => ({}));
  let loaded = false;
  let polling = false;
  const currentUserId = (): string | null => account.getState().user?.userId ?? null;
  const listed = (): Venue[] => store.getState().venues ?? [];
  const newest = (): Venue[] => listed().map((venue) => heard.getState()[venue.id] ?? venue);
  const byId = (venues: Venue[]): Map<string, Venue> =>
    new Map(venues.map((venue) => [venue.id, venue]));
  const find = (venueId: string): Venue | undefined =>
    heard.getState()[venueId] ?? listed().find(({ id }) => id === venueId);

  /** The next person to sign in here must not see the last one's venues. */
  function dropUnlessOwn(): void {
    if (!loaded || store.getState().userId === currentUserId()) return;
    heard.setState({}, true);
    store.setState(emptyFor(currentUserId()));
  }
  account.subscribe(dropUnlessOwn);

  async function load(): Promise<void> {
    await store.load();
    loaded = true;
    // Release 1.1 saved no user with its list, which was that of whoever was signed in.
    const userId = currentUserId();
    if (store.getState().userId === null) store.setState(userId ? { userId } : emptyFor(null));
    dropUnlessOwn();
  }

  function remember(venue: Venue): void {
    if (!supersedes(venue, find(venue.id))) return;
    heard.setState({ [venue.id]: undefined });
    store.setState({ venues: [...byId([...listed(), venue]).values()] });
  }

  function forget(venueId: string): void {
    heard.setState({ [venueId]: undefined });
    store.setState(({ venues, lastVenueId }) => ({
      venues: venues?.filter(({ id }) => id !== venueId) ?? null,
      lastVenueId: lastVenueId === venueId ? null : lastVenueId,
    }));
  }

  async function refresh(): Promise<Result<Venue[]>> {
    const userId = currentUserId();
    const before = byId(newest());
    const [error, reply] = await api.listVenues();
    if (error) return [error, null];
    if (currentUserId() !== userId) return [null, []];

    const held = byId(newest());
    for (const venue of reply.venues) {
      const { id, role, plan } = venue;
      const isNewest = supersedes(venue, held.get(id), before.get(id)?.version);
      held.set(id, isNewest ? venue : { ...venue, ...held.get(id), role, plan });
    }
    store.setState({ venues: [...held.values()], createRefusal: reply.createRefusal });
    heard.setState({}, true);

    // Only venues known before the call can be missing from its reply.
    const stillListed = byId(reply.venues);
    for (const { id, name } of before.values()) {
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

  function watch(venueId: string, onContact: (connected: boolean) => void): () => void {
    function onEvent(event: MemberEvent, heldWhenAsked: number): void {
      const venue = find(venueId);
      if (!venue) return;
      if (event.type === 'count' || event.type === 'settings') {
        if (!supersedes(event, venue, heldWhenAsked)) return;
        heard.setState({ [venueId]: { ...venue, ...event } });
      }
      // Every socket begins with an access event, which is rarely news.
      if (event.type === 'access' && (event.status !== 'active' || event.role !== venue.role)) {
        refresh();
      }
    }
    const stream = api.openStream({ venueId, onEvent, onContact, poll });
    return () => {
      stream.close();
      const venue = heard.getState()[venueId];
      if (venue) remember(venue);
    };
  }

  return { ...store, load, heard, refresh, remember, forget, watch };
}
