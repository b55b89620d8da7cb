import { type ApiError, backoffMs, NO_CONNECTION } from '@vqc/api';
import type { BatchPress, PressResult } from '@vqc/models';
import { MAX_BATCH_PRESSES } from '@vqc/models/limits';
import { v7 as newId } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { VenueScope } from '../venue-scope';
import { ageMs, certainAgeMs, type Moment } from './press-clock';
import { estimate, type PendingPress, type PressAction, type Undoable } from './press-estimate';
import { createPressJournal } from './press-journal';
import type { VenueStore } from './venue-store';

export interface PressState {
  /** False until the presses of earlier launches have been read. */
  ready: boolean;
  pending: readonly PendingPress[];
  /** The server's figures, with the pending presses added. */
  present: number;
  entries: number;
  last: Undoable | null;
  /** The last attempt to deliver failed. */
  stalled: boolean;
  /** The device refused to store the last press, so closing the app would lose it. */
  unstored: boolean;
  /** The newest refusal that came while its press was fresh in mind. */
  refusal: PressResult | null;
  /** Presses refused long after they were made, and not yet acknowledged. */
  refusedLate: number;
}

export interface PressStore extends StoreApi<PressState> {
  opened: Promise<void>;
  press: (delta: number) => void;
  undo: () => void;
  /** Sends everything pending now, other tabs' leftovers included. Gives the error that stopped it. */
  flush: () => Promise<ApiError | null>;
  acknowledgeRefused: () => void;
  close: () => void;
}

const FRESH_MS = 3000;
/** The server keeps 16 runs' marks, and a count must be able to name every run of a batch. */
const MAX_BATCH_RUNS = 8;

function nextBatch(pending: readonly PendingPress[]): PendingPress[] {
  const front = pending.slice(0, MAX_BATCH_PRESSES);
  const runs = new Set<string>();
  return front.filter(({ run }) => runs.add(run).size <= MAX_BATCH_RUNS);
}

function toRequest(press: PendingPress, now: Moment): BatchPress {
  const common = { id: press.id, run: press.run, seq: press.seq, ageMs: ageMs(press, now) };
  if (press.undoes) return { ...common, kind: 'undo', target: press.undoes.id };
  return { ...common, kind: press.delta > 0 ? 'in' : 'out', delta: press.delta };
}

export function createPressStore(scope: VenueScope, venue: VenueStore): PressStore {
  const { api, venueId, deviceId } = scope;
  const store = createStore<PressState>(() => ({
    ready: false,
    pending: [],
    present: 0,
    entries: 0,
    last: null,
    stalled: false,
    unstored: false,
    refusal: null,
    refusedLate: 0,
  }));
  const journal = createPressJournal(scope, (stored) => {
    if (stored === store.getState().unstored) store.setState({ unstored: !stored });
  });
  const run = newId();
  let seq = 0;
  let latestAt = 0;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let delivery: Promise<ApiError | null> | null = null;
  let closed = false;

  function show(change: Partial<PressState> = {}): void {
    const count = venue.getState().venue;
    const { pending, last } = { ...store.getState(), ...change };
    const { present = 0, entries = 0 } = count ? estimate(count, pending) : {};
    // Undoing a press of an ended session would change its record, and nothing on screen.
    const isPast = count && last && last.at < Date.parse(count.sessionStartedAt);
    store.setState({ ...change, present, entries, last: isPast ? null : last });
  }

  function moment(at: number): Moment {
    return { at, wall: Date.now(), tick: performance.now() };
  }

  function record(action: PressAction): void {
    const { venue: count, heardAt } = venue.getState();
    if (closed || !count) return;
    // Whatever the clock says, a press comes after all that the device has already seen.
    const seenAt = Date.parse(count.recountedAt ?? count.sessionStartedAt);
    latestAt = Math.max(venue.serverNow(), heardAt, seenAt, latestAt);
    seq += 1;
    const press: PendingPress = { ...action, ...moment(latestAt), id: newId(), run, seq };
    const last = action.undoes ? null : { id: press.id, delta: action.delta, at: press.at };
    journal.add(press);
    journal.setLast(last);
    show({ pending: [...store.getState().pending, press], last });
    if (failures === 0) deliver();
  }

  async function adopt(): Promise<void> {
    const found = await journal.readOthers();
    if (found.length === 0 || closed) return;
    const byId = new Map([...found, ...store.getState().pending].map((one) => [one.id, one]));
    show({ pending: [...byId.values()].sort((a, b) => a.at - b.at || a.seq - b.seq) });
  }

  function settle(batch: BatchPress[], results: PressResult[]): Set<string> {
    const applied = new Map(batch.map(({ id }, index) => [id, results[index]?.delta ?? 0]));
    const asApplied = (press: Undoable): Undoable => ({
      ...press,
      delta: applied.get(press.id) ?? press.delta,
    });
    let { pending, last, refusal, refusedLate, stalled } = store.getState();
    results.forEach((result, index) => {
      if (result.ok) return;
      if (stalled || (batch[index]?.ageMs ?? 0) > FRESH_MS) refusedLate += 1;
      else refusal = result;
    });
    if (last && applied.has(last.id) && applied.get(last.id) !== last.delta) {
      last = applied.get(last.id) === 0 ? null : asApplied(last);
      journal.setLast(last);
    }
    pending = pending
      .filter(({ id }) => !applied.has(id))
      .map((press) => (press.undoes ? { ...press, undoes: asApplied(press.undoes) } : press));
    show({ pending, last, refusal, refusedLate, stalled: false });
    return new Set(applied.keys());
  }

  async function sendBatch(): Promise<ApiError | null> {
    const presses = nextBatch(store.getState().pending);
    await journal.written();
    const local = moment(0);
    if (!closed && presses.some((press) => certainAgeMs(press, local) === null)) {
      // Any answer carries the server's clock.
      const [error] = await api.health();
      if (error) return error;
    }
    // By now the token may be another account's.
    if (closed) return NO_CONNECTION;
    const now = moment(api.serverNow());
    const batch = presses.map((press) => toRequest(press, now));
    const [error, reply] = await api.pressBatch({ id: venueId }, { deviceId, presses: batch });
    if (closed) return NO_CONNECTION;
    if (error) return error;

    failures = 0;
    venue.takeCount(reply);
    const answered = settle(batch, reply.results);
    // In this order, so that a start with no network finds each press in one place or the other.
    await venue.save();
    journal.remove(answered);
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
    if (error) venue.takeError(error);
    if (error && !closed) {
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

  const stopFollowing = venue.subscribe((state, before) => {
    if (state.removed) {
      close();
      journal.erase();
      return show({ pending: [], last: null, stalled: false });
    }
    if (state.venue !== before.venue) show();
    const isReachable = state.connection === 'live' || state.connection === 'polling';
    if (isReachable && state.connection !== before.connection) flush();
  });

  const opened = Promise.all([journal.readLast(), adopt(), venue.opened]).then(([last]) =>
    show({ last, ready: true }),
  );

  return {
    ...store,
    opened,
    flush,
    close,
    press: (delta) => record({ delta }),
    undo: () => {
      const { last } = store.getState();
      if (last) record({ undoes: last });
    },
    acknowledgeRefused: () => store.setState({ refusedLate: 0 }),
  };
}
