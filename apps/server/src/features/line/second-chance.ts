import type { TicketStatus } from '@vqc/models';
import { DAY_MS } from '@vqc/models/limits';
import type { Draft } from '../../core/draft';
import { refused } from '../../core/refusals';
import type { TicketRow } from '../../db/tables';
import { callTickets } from './calling';

/** How long an ended ticket stays linked to its guest, and so how long it can come back. */
export const GUEST_LINK_MS = DAY_MS;

async function hasSuccessor(
  draft: Draft,
  ticket: TicketRow,
  same: 'customerId' | 'number',
): Promise<boolean> {
  const trx = await draft.query();
  const newer = await trx
    .selectFrom('tickets')
    .select('id')
    .where('venueId', '=', ticket.venueId)
    .where(same, '=', ticket[same])
    .where('seq', '>', ticket.seq)
    .limit(1)
    .executeTakeFirst();
  return newer !== undefined;
}

async function requireReturnable(
  draft: Draft,
  tickets: TicketRow[],
  statuses: TicketStatus[],
): Promise<void> {
  for (const ticket of tickets) {
    const name = `Ticket ${ticket.number}`;
    if (!statuses.includes(ticket.status)) {
      throw refused('wrong_status', `${name} cannot come back: its status is ${ticket.status}`);
    }
    if (ticket.seq <= draft.venue.lineEndedSeq) {
      throw refused('line_ended', `${name} cannot come back: the line was ended`);
    }
    if (Number(ticket.endedAt) + GUEST_LINK_MS <= draft.now) {
      throw refused('too_old', `${name} cannot come back: it ended over a day ago`);
    }
    if (await hasSuccessor(draft, ticket, 'customerId')) {
      throw refused('guest_rejoined', `${name} cannot come back: its guest has joined again`);
    }
    if (await hasSuccessor(draft, ticket, 'number')) {
      throw refused('number_reissued', `${name} cannot come back: its number was given out again`);
    }
  }
}

/** A called ticket gets its deadline back. If that has passed, it waits in its old place. */
export async function undoNoShow(draft: Draft, tickets: TicketRow[]): Promise<TicketRow[]> {
  await requireReturnable(draft, tickets, ['noshow']);
  const inTime = tickets.filter((ticket) => Number(ticket.expiresAt) > draft.now);
  const others = tickets.filter((ticket) => !inTime.includes(ticket));
  const called = await draft.changeTickets(inTime, { status: 'called', endedAt: null });
  const waiting = await draft.changeTickets(others, {
    status: 'waiting',
    calledAt: null,
    groupNo: null,
    expiresAt: null,
    endedAt: null,
  });
  return [...called, ...waiting];
}

export async function callAgain(draft: Draft, tickets: TicketRow[]): Promise<TicketRow[]> {
  await requireReturnable(draft, tickets, ['noshow', 'expired']);
  return callTickets(draft, tickets);
}
