import type { HoldChange } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { cleanName } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { refused } from '../../core/refusals';
import type { TicketRow } from '../../db/tables';

/** The time that arrival windows go by. It stands still during a hold. */
export function windowClock({ venue, now }: Draft): number {
  return venue.heldAt ?? now;
}

export function newDeadline(draft: Draft): number {
  return windowClock(draft) + draft.venue.arrivalWindowMin * MINUTE_MS;
}

export function requireNotHeld({ venue }: Draft): void {
  if (venue.heldAt !== null) throw refused('line_held', 'The line is on hold. Resume it to call.');
}

/** Gives every called guest back the time that the hold took. */
async function resume(draft: Draft, heldMs: number): Promise<void> {
  const byDeadline = new Map<number, TicketRow[]>();
  for (const ticket of draft.state.line.called()) {
    if (ticket.expiresAt === null) continue;
    const tickets = byDeadline.get(ticket.expiresAt) ?? [];
    tickets.push(ticket);
    byDeadline.set(ticket.expiresAt, tickets);
  }
  for (const [deadline, tickets] of byDeadline) {
    await draft.changeTickets(tickets, { expiresAt: deadline + heldMs });
  }
  draft.setLine({ heldAt: null });
}

export async function changeHold(draft: Draft, { held, notice }: HoldChange): Promise<void> {
  const { heldAt } = draft.venue;
  if (notice !== undefined) draft.setLine({ notice: cleanName(notice ?? '') || null });
  if (held === true && heldAt === null) draft.setLine({ heldAt: draft.now });
  if (held === false && heldAt !== null) await resume(draft, draft.now - heldAt);
}
