import type { ExpiryCause } from '@vqc/models';
import type { TicketRow } from '../db/tables';
import type { Draft } from '../writer/draft';

type Ending =
  | { status: 'noshow' | 'left' }
  | { status: 'admitted'; scanEventId: string }
  | { status: 'expired'; expiryCause: ExpiryCause };

/** The one way for a ticket to end, so that none keeps its push target. */
export function endTickets(
  draft: Draft,
  tickets: TicketRow[],
  ending: Ending,
): Promise<TicketRow[]> {
  return draft.changeTickets(tickets, { ...ending, endedAt: draft.now, pushTarget: null });
}

export async function expire(
  draft: Draft,
  tickets: TicketRow[],
  expiryCause: ExpiryCause,
): Promise<number> {
  await endTickets(draft, tickets, { status: 'expired', expiryCause });
  return tickets.length;
}

export function endLine(draft: Draft): Promise<number> {
  const { line, venue } = draft.state;
  draft.setLine({ queueOpen: 0, autoCall: 0, lineEndedSeq: venue.lastSeq, callTimes: '[]' });
  return expire(draft, [...line.called(), ...line.slice(0)], 'line_ended');
}
