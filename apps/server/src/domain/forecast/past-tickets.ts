import { type PastTicket, type Turnout, tonightSince, turnoutOf, wasCalled } from '@vqc/rules';
import type { VenueState } from '../../core/venue-state';
import { venueRows } from '../../db/queries';
import type { Db, TicketRow } from '../../db/tables';

const COLUMNS = [
  'seq',
  'status',
  'partySize',
  'joinedAt',
  'calledAt',
  'atDoorAt',
  'endedAt',
  'version',
] as const;
export type PassedTicket = Pick<TicketRow, (typeof COLUMNS)[number]>;

/** Calls pass over a few at the front, such as late guests, so the newest calls lie behind them. */
const PASSED_OVER = 30;
/** The night's first guests found the doors free, so they show the walk with no wait in it. */
const FIRST_OF_NIGHT = 60;
export const MOST_TICKETS_READ = 2500;

/** Tonight's called tickets, and those that have ended among the last `count` to reach the front. */
export async function passedTickets(
  db: Db,
  state: VenueState,
  now: number,
  count: number,
): Promise<PassedTicket[]> {
  const { venue, line } = state;
  const upTo = (seq: number, limit: number): Promise<PassedTicket[]> =>
    venueRows(db, 'tickets', venue.id)
      .select(COLUMNS)
      .where('seq', '<=', seq)
      .orderBy('seq', 'desc')
      .limit(limit)
      .execute();
  const called = line.called();
  const frontSeq = line.slice(PASSED_OVER, PASSED_OVER + 1)[0]?.seq ?? venue.lastSeq;
  const first = await upTo(venue.lastSeq - venue.lastNumber + FIRST_OF_NIGHT, FIRST_OF_NIGHT);
  const rows = [...called, ...first, ...(await upTo(frontSeq, count))];
  const since = tonightSince(venue.sessionStartedAt, now);
  return [...new Map(rows.map((ticket) => [ticket.seq, ticket])).values()]
    .filter(({ status, endedAt }) => status === 'called' || Number(endedAt) >= since)
    .sort((a, b) => a.seq - b.seq);
}

/** The tickets as they were just before `at`, without those that staff took out of the line. */
export function ticketsAsOf(tickets: readonly PassedTicket[], at: number): PastTicket[] {
  const byThen = (time: number | null): number | null => (time !== null && time < at ? time : null);
  return tickets
    .filter(({ status, calledAt, endedAt }) =>
      byThen(calledAt ?? (status === 'left' ? endedAt : null)),
    )
    .map(({ status, partySize, joinedAt, calledAt, atDoorAt, endedAt }) => ({
      partySize,
      joinedAt,
      calledAt,
      arrivedAt: byThen(atDoorAt ?? (status === 'admitted' ? endedAt : null)),
      endedAt: byThen(endedAt),
    }));
}

export async function readTurnout(db: Db, state: VenueState, now: number): Promise<Turnout> {
  const count = Math.min(MOST_TICKETS_READ, 300 + 2 * state.line.calledPeople);
  const tickets = await passedTickets(db, state, now, count);
  return turnoutOf(ticketsAsOf(tickets, Infinity).filter(wasCalled));
}
