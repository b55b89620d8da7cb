import type { Draft } from '../../core/draft';
import type { LiveTickets } from '../../core/live-tickets';
import { notFound } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { Db, TicketRow } from '../../db/tables';

const SAME_NUMBER_SHOWN = 10;

export function findTicket(
  db: Db,
  column: 'id' | 'token',
  value: string,
): Promise<TicketRow | undefined> {
  return db.selectFrom('tickets').selectAll().where(column, '=', value).executeTakeFirst();
}

/** Numbers restart with each session, so several tickets may have had one. Newest first. */
export function ticketsNumbered(db: Db, venueId: string, number: number): Promise<TicketRow[]> {
  return db
    .selectFrom('tickets')
    .selectAll()
    .where('venueId', '=', venueId)
    .where('number', '=', number)
    .orderBy('seq', 'desc')
    .limit(SAME_NUMBER_SHOWN)
    .execute();
}

/** A guest's live ticket at a venue, or else the last that they held. */
export async function newestTicket(
  db: Db,
  state: VenueState,
  customerId: string,
): Promise<TicketRow | undefined> {
  const stored =
    state.line.ofGuest(customerId) ??
    (await db
      .selectFrom('tickets')
      .selectAll()
      .where('customerId', '=', customerId)
      .where('venueId', '=', state.venue.id)
      .orderBy('seq', 'desc')
      .limit(1)
      .executeTakeFirst());
  return state.line.ofGuest(customerId) ?? stored;
}

/** This venue's tickets with these ids, in line order. */
export async function requireTickets(draft: Draft, ids: string[]): Promise<TicketRow[]> {
  const wanted = [...new Set(ids.map((id) => id.toLowerCase()))];
  const trx = await draft.query();
  const rows = await trx.selectFrom('tickets').selectAll().where('id', 'in', wanted).execute();
  const tickets = rows.filter((ticket) => ticket.venueId === draft.venue.id);
  if (tickets.length < wanted.length) throw notFound('Ticket');
  return tickets.sort((a, b) => a.seq - b.seq);
}

export interface TicketPage {
  tickets: TicketRow[];
  next?: string;
}

/** Live tickets after `afterSeq`, in line order. */
export function livePage(
  line: LiveTickets,
  afterSeq: number,
  limit: number,
  status?: 'waiting' | 'called',
): TicketPage {
  const start = line.aheadOf(afterSeq + 1);
  const waiting = status === 'called' ? [] : line.slice(start, start + limit + 1);
  const called = status === 'waiting' ? [] : line.called().filter(({ seq }) => seq > afterSeq);
  const following = [...called, ...waiting].sort((a, b) => a.seq - b.seq);
  const tickets = following.slice(0, limit);
  return following.length > limit ? { tickets, next: String(tickets.at(-1)?.seq) } : { tickets };
}
