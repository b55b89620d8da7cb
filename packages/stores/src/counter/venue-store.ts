import { type ApiError, isUnanswered, type Stream } from '@vqc/api';
import type { Count, Door, MemberEvent, PlanEvent, Venue } from '@vqc/models';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TicketsEvent } from '../line/line';
import { readStored, type VenueScope, venueKey } from '../venue-scope';
import {
  type HeldVenue,
  hold,
  newestVersion,
  withCount,
  withDoors,
  withFields,
  withSettings,
} from './venue-merge';

/** `polling`: the server answers, but its stream does not, so figures may be 10 s old. */
export type Connection = 'connecting' | 'live' | 'polling' | 'offline';

export interface VenueState {
  /** The server's newest word. Null until the device's copy or the server has given one. */
  venue: Venue | null;
  connection: Connection;
  /** When the server was last heard, on its own clock. */
  heardAt: number;
  /** Why the last read failed. */
  error: ApiError | null;
  removed: boolean;
}

export interface LineFollower {
  onTickets: (event: TicketsEvent) => void;
  /** Ticket events may have been missed: the stream is back, or a poll answered in its place. */
  onGap: () => void;
}

export interface VenueStore extends StoreApi<VenueState> {
  /** Settles once the device's copy has been read. */
  opened: Promise<void>;
  /** Keeps the venue live until the returned function is called. Watchers share one stream. */
  watch: () => () => void;
  followLine: (follower: LineFollower) => () => void;
  refresh: () => Promise<void>;
  /** Catches up now: for a return to the foreground or to the network. */
  wake: () => void;
  /** Takes the count in a reply to a call that named this device. */
  takeCount: (count: Count) => void;
  /** Takes the settings and plan in a reply to a change. */
  takeSettings: (venue: Venue) => void;
  takeDoor: (door: Door) => void;
  /** Drops the venue if the error says that access was removed. */
  takeError: (error: ApiError) => void;
  /** Drops the venue and its pending presses from the device. */
  remove: () => void;
  save: () => Promise<void>;
  close: () => void;
}

interface SavedVenue extends HeldVenue {
  heardAt: number;
  clockOffsetMs: number;
}

const SAVE_EVERY_MS = 2000;
/** Longer than a heartbeat takes to find a dead socket: the app must have been asleep. */
const STALE_AFTER_MS = 13_000;

export function createVenueStore(scope: VenueScope, listed?: Venue): VenueStore {
  const { api, storage, venueId, deviceId } = scope;
  const key = venueKey('venue', scope);
  const store = createStore<VenueState>(() => ({
    venue: null,
    connection: 'connecting',
    heardAt: 0,
    error: null,
    removed: false,
  }));
  const followers = new Set<LineFollower>();
  let held: HeldVenue | null = null;
  let stream: Stream | null = null;
  let watchers = 0;
  let streaming = false;
  let accessEvents = 0;
  /** What the stream said before there was a venue to apply it to. */
  let early: Parameters<typeof takeEvent>[] = [];
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  async function save(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    if (!held || closed) return;
    const { heardAt } = store.getState();
    const saved: SavedVenue = { ...held, heardAt, clockOffsetMs: api.clock.offsetMs() };
    // Only a copy: without it the next start waits for the server.
    await storage.multiSet([[key, JSON.stringify(saved)]]).catch(() => {});
  }

  function change(merge: (current: HeldVenue) => HeldVenue): void {
    if (!held || closed) return;
    held = merge(held);
    store.setState({ venue: held.venue });
    saveTimer ??= setTimeout(save, SAVE_EVERY_MS);
  }

  function heard(connection = store.getState().connection): void {
    store.setState({ heardAt: api.serverNow(), connection });
  }

  function hangUp(): void {
    stream?.close();
    stream = null;
    streaming = false;
  }

  function close(): void {
    closed = true;
    clearTimeout(saveTimer);
    hangUp();
  }

  function remove(): void {
    close();
    store.setState({ removed: true });
    storage.multiRemove([key]).catch(() => {});
  }

  function takeError(error: ApiError): void {
    if (error.code === 'access_removed' && !closed) remove();
  }

  function heldVersion(): number | undefined {
    return held ? newestVersion(held) : undefined;
  }

  function takeEvent(event: MemberEvent | PlanEvent, asked: number): void {
    if (event.type === 'ticket') {
      for (const follower of followers) follower.onTickets(event);
    } else if (event.type === 'access' && event.status === 'revoked') remove();
    else if (!held) early.push([event, asked]);
    else if (event.type === 'count') change((current) => withCount(current, event, asked));
    else if (event.type === 'settings') change((current) => withSettings(current, event, asked));
    else if (event.type === 'doors') change((current) => withDoors(current, event, asked));
    else if (event.type === 'plan') change((current) => withFields(current, { plan: event.plan }));
    else if (event.type === 'access') {
      accessEvents += 1;
      change((current) => withFields(current, { role: event.role }));
    }
  }

  function start(first: HeldVenue): void {
    held = first;
    store.setState({ venue: first.venue });
    for (const heardEarly of early) takeEvent(...heardEarly);
    early = [];
  }

  function reportGap(): void {
    for (const follower of followers) follower.onGap();
  }

  async function refresh(): Promise<void> {
    await opened;
    if (closed) return;
    const asked = heldVersion();
    const before = { accessEvents, ...store.getState() };
    const [error, venue] = await api.getVenue({ id: venueId }, { deviceId });
    if (closed) return;
    if (error) {
      store.setState({ error });
      const heardSince = store.getState().heardAt !== before.heardAt;
      if (!streaming && !(heardSince && isUnanswered(error))) {
        store.setState({ connection: 'offline' });
      }
      return takeError(error);
    }
    if (!held) start(hold(venue));
    const role = accessEvents === before.accessEvents && before.venue && { role: venue.role };
    change((current) => {
      const counted = withCount(current, venue, asked);
      const merged = withDoors(withSettings(counted, venue, asked), venue, asked);
      return withFields(merged, { plan: venue.plan, ...role });
    });
    store.setState({ error: null });
    heard(streaming ? 'live' : 'polling');
    if (!streaming) reportGap();
    await save();
  }

  function onContact(connected: boolean): void {
    const wasStreaming = streaming;
    streaming = connected;
    if (!connected) {
      if (wasStreaming) store.setState({ connection: 'offline' });
      return;
    }
    heard('live');
    if (wasStreaming) return;
    reportGap();
    refresh();
  }

  function watch(): () => void {
    watchers += 1;
    if (!stream && !closed) {
      store.setState({ connection: 'connecting' });
      stream = api.openStream({
        venueId,
        deviceId,
        heldVersion,
        onEvent: takeEvent,
        onContact,
        poll: refresh,
      });
      refresh();
    }
    return () => {
      watchers -= 1;
      if (watchers === 0) hangUp();
    };
  }

  const opened = readStored<SavedVenue>(storage, key).then((saved) => {
    if (!saved) return listed && start(hold(listed));
    const { heardAt, clockOffsetMs, ...first } = saved;
    api.clock.assume(clockOffsetMs);
    if (store.getState().heardAt === 0) store.setState({ heardAt });
    start(first);
  });

  return {
    ...store,
    opened,
    watch,
    refresh,
    takeError,
    remove,
    save,
    close,
    followLine: (follower) => {
      followers.add(follower);
      return () => followers.delete(follower);
    },
    wake: () => {
      const { connection, heardAt } = store.getState();
      const isStale = connection !== 'offline' && api.serverNow() - heardAt > STALE_AFTER_MS;
      if (isStale) store.setState({ connection: 'connecting' });
      stream?.wake();
    },
    takeCount: (count) => {
      change((current) => withCount(current, count));
      heard();
      if (store.getState().connection === 'offline') stream?.wake();
    },
    takeSettings: (venue) => change((current) => withSettings(current, venue)),
    takeDoor: (door) =>
      change((current) => {
        const others = current.venue.doors.filter((other) => other.deviceId !== door.deviceId);
        return withFields(current, { doors: [...others, door] });
      }),
  };
}
