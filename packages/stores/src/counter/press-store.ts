import { type ApiError, backoffMs, type ClockReading, NO_CONNECTION, type Result } from '@vqc/api';
import type { BatchReply, Count, LateReply } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { v7 as newId } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VenueScope } from '../venue-scope';
import { lastPress, nextBatch, type OwnPresses, toRequest, withAnswers } from './press-answers';
import { type Moment, momentOf, needsFreshClock } from './press-clock';
import { estimate, type PendingPress, type PressAction, type Undoable } from './press-estimate';
import { createPressJournal } from './press-journal';
import type { VenueStore } from './venue-store';

export interface PressState extends OwnPresses {
  /** False until the presses of earlier launches have been read. */
  ready: boolean;
  /** The server's figures, with the pending presses added. */
  present: number;
  entries: number;
  /** What `undo` takes back. */
  last: Undoable | null;
  /** The last attempt to deliver failed. */
  stalled: boolean;
  /** The device refused to store the last press, so closing the app would lose it. */
  unstored: boolean;
}

export interface PressStore extends StoreApi<PressState> {
  opened: Promise<void>;
  press: (delta: number) => void;
  undo: () => void;
  /** Sends everything pending now, other tabs' leftovers included. Gives the error that stopped it. */
  flush: () => Promise<ApiError | null>;
  /** The present, for something that is sent later. */
  now: () => Moment;
  /** A reading of the clock by which these moments can be dated. */
  clockFor: (moments: Moment[]) => Promise<Result<ClockReading>>;
  acknowledgeRefused: () => void;
  close: () => void;
}

function countSetAt(count: Count | null): number {
  return count ? Date.parse(count.recountedAt ?? count.sessionStartedAt) : 0;
}

export function createPressStore(scope: VenueScope, venue: VenueStore): PressStore {
  const { api, venueId, deviceId } = scope;
  const store = createStore<PressState>(() => ({
    ready: false,
    pending: [],
    present: 0,
    entries: 0,
    last: null,
    lastApplied: null,
    stalled: false,
    unstored: false,
    refusal: null,
    refusedLate: [],
  }));
  const journal = createPressJournal(scope, (stored) => {
    if (stored === store.getState().unstored) store.setState({ unstored: !stored });
  });
  const run = newId();
  let seq = 0;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let delivery: Promise<ApiError | null> | null = null;
  let closed = false;

  function show(change: Partial<PressState> = {}): void {
    const { venue: count, heardAt } = venue.getState();
    const own = { ...store.getState(), ...change };
    const { present = 0, entries = 0 } = count ? estimate(count, own.pending) : {};
    // A reset or a recount has settled all before it: an undo would change nothing on screen.
    const setAt = countSetAt(count);
    const newest = lastPress(own);
    const isMisdated = newest === own.lastApplied && Number(newest?.at) > heardAt + MINUTE_MS;
    const last = newest && newest.at >= setAt && !isMisdated ? newest : null;
    const refusedLate = own.refusedLate.filter(({ at }) => at >= setAt);
    store.setState({ ...change, present, entries, last, refusedLate });
  }

  function now(): Moment {
    const { venue: count, heardAt } = venue.getState();
    const after = Math.max(heardAt, countSetAt(count));
    return momentOf(api.clock.read(), after, store.getState().pending.at(-1));
  }

  async function clockFor(moments: Moment[]): Promise<Result<ClockReading>> {
    const clock = api.clock.read();
    if (!moments.some((made) => needsFreshClock(made, clock))) return [null, clock];
    // Any answer carries the server's clock.
    const [error] = await api.health();
    return error?.status === 0 ? [error, null] : [null, api.clock.read()];
  }

  function record(action: PressAction): void {
    const { venue: count, removed } = venue.getState();
    if (closed || removed || !count) return;
    seq += 1;
    const press: PendingPress = { ...action, ...now(), id: newId(), run, seq };
    journal.add(press);
    show({ pending: [...store.getState().pending, press] });
    if (failures === 0) deliver();
  }

  async function adopt(): Promise<void> {
    const found = await journal.readOthers();
    if (found.length === 0 || closed) return;
    const byId = new Map([...found, ...store.getState().pending].map((one) => [one.id, one]));
    show({ pending: [...byId.values()].sort((a, b) => a.at - b.at || a.seq - b.seq) });
  }

  async function sendBatch(): Promise<ApiError | null> {
    const presses = nextBatch(store.getState().pending);
    await journal.written();
    const [clockError, clock] = await clockFor(presses);
    // By now the token may be another account's.
    if (closed || clockError) return clockError ?? NO_CONNECTION;
    const batch = presses.map((press) => toRequest(press, clock));
    const [error, reply] = (await api.pressBatch(
      { id: venueId },
      { deviceId, presses: batch },
    )) as Result<BatchReply | LateReply>;
    if (closed || error) return error ?? NO_CONNECTION;

    failures = 0;
    if ('late' in reply) venue.remove();
    else venue.takeCount(reply);
    const before = store.getState();
    const heardAt = before.stalled ? Infinity : api.serverNow();
    const own = withAnswers(before, batch, reply.results, heardAt);
    show({ ...own, stalled: false });
    // In this order, so that a start with no network finds each press in one place or the other.
    await venue.save();
    journal.setLast(own.lastApplied);
    journal.remove(new Set(batch.map(({ id }) => id)));
    return null;
  }

  /** A misrouted request is a 404 too, so only the account's own list shows that a venue is gone. */
  async function dropIfGone(): Promise<void> {
    const [, listed] = await api.listVenues();
    if (listed && !closed && !listed.venues.some(({ id }) => id === venueId)) venue.remove();
  }

  async function drain(): Promise<ApiError | null> {
    await opened;
    clearTimeout(retry);
    let error: ApiError | null = null;
    while (!error && store.getState().pending.length > 0) error = await sendBatch();
    if (error?.status === 404) await dropIfGone();
    delivery = null;
    if (!error || closed) return error;
    venue.takeError(error);
    if (error.code === 'access_removed') dropAll();
    else {
      store.setState({ stalled: true });
      retry = setTimeout(deliver, backoffMs(failures++));
    }
    return error;
  }

  function deliver(): Promise<ApiError | null> {
    delivery ??= drain();
    return delivery;
  }

  async function flush(): Promise<ApiError | null> {
    await opened;
    await adopt();
    // An attempt under way may have begun on a network that has since come back.
    await delivery;
    return deliver();
  }

  function close(): void {
    closed = true;
    clearTimeout(retry);
    stopFollowing();
  }

  function dropAll(): void {
    close();
    journal.erase();
    show({ pending: [], lastApplied: null, stalled: false });
  }

  const stopFollowing = venue.subscribe((state, before) => {
    // A pass may only have run out, and its presses then still land.
    if (state.removed && !scope.isPass) return dropAll();
    if (state.venue !== before.venue) show();
    const isReachable = state.connection === 'live' || state.connection === 'polling';
    if (state.removed !== before.removed || (isReachable && state.connection !== before.connection))
      flush();
  });

  const opened = Promise.all([journal.readLast(), adopt(), venue.opened]).then(([lastApplied]) =>
    show({ lastApplied, ready: true }),
  );

  return {
    ...store,
    opened,
    flush,
    now,
    clockFor,
    close,
    press: (delta) => record({ delta }),
    undo: () => {
      const { last } = store.getState();
      if (last) record({ undoes: { id: last.id, delta: last.delta, at: last.at } });
    },
    acknowledgeRefused: () => store.setState({ refusedLate: [] }),
  };
}
