import type { Ticket } from '@vqc/models';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';

/** `overdue` is a called ticket past its deadline, on a phone that has not heard of the expiry. */
export type TicketStage = 'waiting' | 'next' | 'called' | 'overdue' | 'ended';

const ENDING_SHOWN_MS = 3 * HOUR_MS;
const WALK_BACK_MIN = 3;

export function groupsAhead({ position, groupSize }: Ticket): number {
  return Math.ceil((position ?? 1) / groupSize) - 1;
}

/** The time left to arrive, and the share of the arrival window that it is. */
export function arrivalWindow(ticket: Ticket, now: number): { leftMs: number; share: number } {
  if (!ticket.calledAt || !ticket.expiresAt) return { leftMs: 0, share: 0 };
  const deadline = Date.parse(ticket.expiresAt);
  const windowMs = deadline - Date.parse(ticket.calledAt);
  const leftMs = Math.min(windowMs, Math.max(0, deadline - now));
  return { leftMs, share: leftMs / windowMs };
}

export function ticketStage(ticket: Ticket, now: number): TicketStage {
  if (ticket.status === 'waiting') return groupsAhead(ticket) === 0 ? 'next' : 'waiting';
  if (ticket.status !== 'called') return 'ended';
  return arrivalWindow(ticket, now).leftMs > 0 ? 'called' : 'overdue';
}

/** Staff can undo a no-show and call a late guest again. Every other ending is final. */
export function mayComeBack({ status, expiryCause }: Ticket): boolean {
  return status === 'noshow' || (status === 'expired' && expiryCause === 'window');
}

/** A guest who returns another night should see the line, not how their last ticket ended. */
export function isBygone({ endedAt, joinedAt }: Ticket, now: number): boolean {
  const end = endedAt ? Date.parse(endedAt) : Date.parse(joinedAt) + DAY_MS;
  return now - end > ENDING_SHOWN_MS;
}

/** How long until a waiting guest should set off: one group and a short walk before their call. */
export function reminderDelayMs(ticket: Ticket): number {
  const waitMin = ticket.estimatedWaitMin ?? 0;
  const groupMin = waitMin / (groupsAhead(ticket) + 1);
  return Math.max(1, waitMin - groupMin - WALK_BACK_MIN) * MINUTE_MS;
}
