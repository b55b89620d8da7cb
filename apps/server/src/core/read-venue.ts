import { setImmediate } from 'node:timers/promises';
import type { CounterRow, Db } from '../db/tables';
import { type Change, VenueState } from './venue-state';

const TICKETS_A_PAGE = 250;

export function readCounter(db: Db, venueId: string): Promise<CounterRow | undefined> {
  return db.selectFrom('counters').selectAll().where('venueId', '=', venueId).executeTakeFirst();
}

/** Reads what `known` lacks, or all but the tickets. `trx` must see the venue as it was at `counter`. */
export async function readChange(
  trx: Db,
  counter: CounterRow,
  known?: VenueState,
): Promise<Change> {
  const { venueId } = counter;
  const since = known?.counter.version ?? -1;
  const members = trx.selectFrom('members').selectAll().where('venueId', '=', venueId);
  const doors = trx.selectFrom('doors').selectAll().where('venueId', '=', venueId);
  const tickets = trx.selectFrom('tickets').selectAll().where('venueId', '=', venueId);
  const venue = await trx
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', venueId)
    .executeTakeFirstOrThrow();
  const lineChanged = known && venue.lineVersion !== known.venue.lineVersion;

  return {
    since,
    counter,
    venue,
    members: await members.where('version', '>', since).execute(),
    doors: await doors.where('version', '>', since).execute(),
    tickets: lineChanged ? await tickets.where('version', '>', since).execute() : [],
  };
}

/**
 * Adds the live tickets page by page, so that presses get their turn during a long line. Outside a
 * transaction some may be newer than `rest`, which catching up then puts right.
 */
export async function withLiveTickets(db: Db, rest: Change): Promise<VenueState> {
  const state = new VenueState(rest);
  for (let afterSeq = 0; ; await setImmediate()) {
    const page = await db
      .selectFrom('tickets')
      .selectAll()
      .where('venueId', '=', rest.venue.id)
      .where('endedAt', 'is', null)
      .where('seq', '>', afterSeq)
      .orderBy('seq')
      .limit(TICKETS_A_PAGE)
      .execute();
    state.line.apply(page);
    const last = page[TICKETS_A_PAGE - 1];
    if (!last) return state;
    afterSeq = last.seq;
  }
}
