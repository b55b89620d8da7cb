import { tonightSince } from '@vqc/rules';
import { sql } from 'kysely';
import type { Draft } from '../../core/draft';
import type { LiveTickets } from '../../core/live-tickets';
import { notFound } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import { venueRows } from '../../db/queries';
import type { Db, TicketRow, VenueRow } from '../../db/tables';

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
  return venueRows(db, 'tickets', venueId)
    .selectAll()
    .where('number', '=', number)
    .orderBy('seq', 'desc')
    .limit(SAME_NUMBER_SHOWN)
    .execute();
}

/** A guest's token is owned by their id, and a link's key by the id of its one ticket. */
export function isHeldBy(ticket: TicketRow, ownerId: string): boolean {
  return ticket.customerId === ownerId || (ticket.id === ownerId && ticket.customerId !== null);
}

/** What a guest token shows at a venue: its live ticket, or else the last that it held. */
export async function newestTicket(
  db: Db,
  state: VenueState,
  ownerId: string,
): Promise<TicketRow | undefined> {
  const { line, venue } = state;
  const stored =
    line.ofGuest(ownerId) ??
    (await venueRows(db, 'tickets', venue.id)
      .selectAll()
      .where('customerId', '=', ownerId)
      .orderBy('seq', 'desc')
      .limit(1)
      .executeTakeFirst()) ??
    (await findTicket(db, 'id', ownerId));
  const held = stored?.venueId === venue.id && isHeldBy(stored, ownerId) ? stored : undefined;
  return line.ofGuest(ownerId) ?? (held && line.get(held.seq)) ?? held;
}

/** Tonight's no-shows and lapsed calls, newest first. */
export function missedTickets(
  db: Db,
  venue: VenueRow,
  now: number,
  limit: number,
): Promise<TicketRow[]> {
  return (
    venueRows(db, 'tickets', venue.id)
      .selectAll()
      // Spelt out, because a partial index does not serve bound values.
      .where(sql<boolean>`(status = 'noshow' or "expiryCause" = 'window')`)
      .where('endedAt', '>=', tonightSince(venue.sessionStartedAt, now))
      .where('seq', '>', venue.lineEndedSeq)
      .orderBy('endedAt', 'desc')
      .orderBy('seq')
      .limit(limit)
      .execute()
  );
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
