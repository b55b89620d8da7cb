import type { LeftOut, TicketStatus } from '@vqc/models';
import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import type { Draft } from '../../core/draft';
import { refused } from '../../core/refusals';
import type { TicketRow } from '../../db/tables';
import { callTickets } from './calling';
import { requireNotHeld, windowClock } from './hold';

/** How long an ended ticket stays linked to its guest, and so how long it can come back. */
export const GUEST_LINK_MS = DAY_MS;

const MISSED: TicketStatus[] = ['noshow', 'expired'];
const WAITING_AGAIN: Partial<TicketRow> = {
  status: 'waiting',
  calledAt: null,
  groupNo: null,
  expiresAt: null,
  atDoorAt: null,
  endedAt: null,
};

export interface Comeback {
  tickets: TicketRow[];
  leftOut: LeftOut[];
}

/** The ids of the tickets whose guest, or number, a later ticket has. */
async function succeeded(
  draft: Draft,
  tickets: TicketRow[],
  same: 'customerId' | 'number',
): Promise<Set<string>> {
  const trx = await draft.query();
  const ids = tickets.map(({ id }) => id);
  const rows = await trx
    .selectFrom('tickets')
    .select('id')
    .where('id', 'in', ids)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('tickets as later')
          .select('later.seq')
          .whereRef('later.venueId', '=', 'tickets.venueId')
          .whereRef(`later.${same}`, '=', `tickets.${same}`)
          .whereRef('later.seq', '>', 'tickets.seq'),
      ),
    )
    .execute();
  return new Set(rows.map(({ id }) => id));
}

async function whoCanReturn(
  draft: Draft,
  tickets: TicketRow[],
  statuses: TicketStatus[],
): Promise<Comeback> {
  const rejoined = await succeeded(draft, tickets, 'customerId');
  const reissued = await succeeded(draft, tickets, 'number');

  function obstacleOf({ id, status, seq, endedAt }: TicketRow): [string, string] | undefined {
    if (!statuses.includes(status)) return ['wrong_status', `its status is ${status}`];
    if (seq <= draft.venue.lineEndedSeq) return ['line_ended', 'the line was ended'];
    if (Number(endedAt) + GUEST_LINK_MS <= draft.now) return ['too_old', 'it ended over a day ago'];
    if (rejoined.has(id)) return ['guest_rejoined', 'its guest has joined again'];
    return reissued.has(id) ? ['number_reissued', 'its number was given out again'] : undefined;
  }

  const comeback: Comeback = { tickets: [], leftOut: [] };
  for (const ticket of tickets) {
    const [code, why] = obstacleOf(ticket) ?? [];
    const message = `Ticket ${ticket.number} cannot come back: ${why}`;
    if (code) comeback.leftOut.push({ ticketId: ticket.id, code, message });
    else comeback.tickets.push(ticket);
  }
  return comeback;
}

/** One ticket that cannot come back does not keep the others out. */
function requireSome(comeback: Comeback): Comeback {
  const [first] = comeback.leftOut;
  if (first && comeback.tickets.length === 0) throw refused(first.code, first.message);
  return comeback;
}

export async function canBeCalledAgain(draft: Draft, ticket: TicketRow): Promise<boolean> {
  return (await whoCanReturn(draft, [ticket], MISSED)).tickets.length > 0;
}

/** A called ticket gets its deadline back. If that has passed, it waits in its old place. */
export async function undoNoShow(draft: Draft, chosen: TicketRow[]): Promise<Comeback> {
  const { tickets, leftOut } = requireSome(await whoCanReturn(draft, chosen, ['noshow']));
  const isInTime = ({ calledAt, expiresAt }: TicketRow): boolean =>
    calledAt !== null && (expiresAt ?? Infinity) > windowClock(draft);
  const inTime = tickets.filter(isInTime);
  const others = tickets.filter((ticket) => !isInTime(ticket));
  const called = await draft.changeTickets(inTime, { status: 'called', endedAt: null });
  const waiting = await draft.changeTickets(others, WAITING_AGAIN);
  return { tickets: [...called, ...waiting], leftOut };
}

export async function callAgain(draft: Draft, chosen: TicketRow[]): Promise<Comeback> {
  requireNotHeld(draft);
  const { tickets, leftOut } = requireSome(await whoCanReturn(draft, chosen, MISSED));
  return { tickets: await callTickets(draft, tickets), leftOut };
}

/** The guest gives the call back, and keeps their place. */
export async function runLate(draft: Draft, ticket: TicketRow): Promise<void> {
  if (ticket.lateUntil !== null) {
    throw refused('already_late', 'You have already said that you are running late');
  }
  if (ticket.status !== 'called') throw refused('not_called', 'This ticket is not being called');
  const lateUntil = draft.now + draft.venue.arrivalWindowMin * MINUTE_MS;
  await draft.changeTickets([ticket], { ...WAITING_AGAIN, lateUntil });
}
