import type { ExpiryCause } from '@vqc/models';
import type { Draft } from '../../core/draft';
import type { TicketRow } from '../../db/tables';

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

export function expire(
  draft: Draft,
  tickets: TicketRow[],
  expiryCause: ExpiryCause,
): Promise<TicketRow[]> {
  return endTickets(draft, tickets, { status: 'expired', expiryCause });
}
