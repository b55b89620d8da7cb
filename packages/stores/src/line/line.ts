import type { Api, ApiError, Result } from '@vqc/api';
import type { LineTicket, MemberEvent } from '@vqc/models';
import { BOUNDS } from '@vqc/models/limits';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_LINE, type LineList, MISSED_KEPT, withTickets } from './line-list';

export type TicketsEvent = Extract<MemberEvent, { type: 'ticket' }>;

export interface LineState extends LineList {
  loaded: boolean;
  /** Why the last load failed. What was held before it stays. */
  error: ApiError | null;
  /** Reads the called tickets and the front of the line afresh. */
  refresh: () => Promise<void>;
  /** Reads the next page of the line. */
  loadMore: () => Promise<void>;
  receive: (event: TicketsEvent) => void;
}

export const LINE_PAGE = 200;
/** Calls eat the held front of the line. It is topped up before less than a group remains. */
const LOW_WATER = 2 * BOUNDS.groupSize.max;

type Update = (list: LineList) => LineList;

/** A venue's live tickets as staff see them: every called one, and as much of the line as is read. */
export function createLineStore(api: Api, venueId: string): StoreApi<LineState> {
  const venue = { id: venueId };
  /** The changes that arrived during the load under way. Its pages may be older than they are. */
  let overtaking: LineTicket[][] | null = null;

  async function readWaiting(after: number, limit: number): Promise<Result<Update>> {
    const cursor = after > 0 ? String(after) : undefined;
    const [error, page] = await api.listTickets(venue, { status: 'waiting', cursor, limit });
    if (error) return [error, null];
    const heldThrough = page.next ? Number(page.next) : Number.POSITIVE_INFINITY;
    return [null, (list) => withTickets({ ...list, heldThrough }, page.tickets)];
  }

  async function readCalled(cursor?: string): Promise<Result<LineTicket[]>> {
    const query = { status: 'called', cursor, limit: BOUNDS.pageSize.max } as const;
    const [error, page] = await api.listTickets(venue, query);
    if (error) return [error, null];
    if (!page.next) return [null, page.tickets];
    const [restError, rest] = await readCalled(page.next);
    return restError ? [restError, null] : [null, [...page.tickets, ...rest]];
  }

  async function readFront(limit: number): Promise<Result<Update>> {
    const [[error, addWaiting], [calledError, called], [missedError, missed]] = await Promise.all([
      readWaiting(0, limit),
      readCalled(),
      api.listTickets(venue, { status: 'missed', limit: MISSED_KEPT }),
    ]);
    if (error) return [error, null];
    if (calledError) return [calledError, null];
    if (missedError) return [missedError, null];
    return [null, () => [called, missed.tickets].reduce(withTickets, addWaiting(EMPTY_LINE))];
  }

  return createStore<LineState>((set, get) => {
    async function load(reading: Promise<Result<Update>>): Promise<void> {
      const changes: LineTicket[][] = [];
      overtaking = changes;
      const [error, update] = await reading;
      // A refresh has replaced this load.
      if (overtaking !== changes) return;
      overtaking = null;
      if (error) return set({ error });
      set({ ...changes.reduce(withTickets, update(get())), loaded: true, error: null });
    }

    return {
      ...EMPTY_LINE,
      loaded: false,
      error: null,

      refresh: () => {
        const held = Math.max(LINE_PAGE, get().waiting.length);
        return load(readFront(Math.min(held, BOUNDS.pageSize.max)));
      },

      loadMore: async () => {
        const { heldThrough, error, refresh } = get();
        if (overtaking) return;
        // After a failed refresh, what is held may have gaps.
        if (error) return refresh();
        if (Number.isFinite(heldThrough)) await load(readWaiting(heldThrough, LINE_PAGE));
      },

      receive: ({ tickets, restart }) => {
        if (restart) return void get().refresh();
        overtaking?.push(tickets);
        set(withTickets(get(), tickets));
        if (get().waiting.length < LOW_WATER) get().loadMore();
      },
    };
  });
}
