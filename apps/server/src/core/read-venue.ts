import { venueRows } from '../db/queries';
import type { CounterRow, Db, TicketRow } from '../db/tables';
import { pagesOf } from './pages';
import { type Change, VenueState } from './venue-state';

const TICKETS_A_PAGE = 250;

export function readCounter(db: Db, venueId: string): Promise<CounterRow | undefined> {
  return venueRows(db, 'counters', venueId).selectAll().executeTakeFirst();
}

/** Reads what `known` lacks, or all but the tickets. `trx` must see the venue as it was at `counter`. */
export async function readChange(
  trx: Db,
  counter: CounterRow,
  known?: VenueState,
): Promise<Change> {
  const { venueId } = counter;
  const since = known?.counter.version ?? -1;
  const members = venueRows(trx, 'members', venueId).selectAll();
  const doors = venueRows(trx, 'doors', venueId).selectAll();
  const tickets = venueRows(trx, 'tickets', venueId).selectAll();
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
  const live = venueRows(db, 'tickets', rest.venue.id).selectAll().where('endedAt', 'is', null);
  const pages = pagesOf<TicketRow>(TICKETS_A_PAGE, (last) =>
    live.where('seq', '>', last?.seq ?? 0).orderBy('seq'),
  );
  for await (const page of pages) state.line.apply(page);
  return state;
}
