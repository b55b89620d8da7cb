import type { LineFigures, Ticket } from '@vqc/models';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { cleanCode } from './codes';
import { NO_TIMES, steadyTimes } from './forecast/times';
import { readTicketLink, ticketLinkOf } from './line';

/**
 * How a ticket stands for its guest. The first four are waiting, and the next three called.
 * `overdue` is past its deadline, on a phone that has not heard of the expiry.
 */
export type TicketStage =
  'waiting' | 'next' | 'late' | 'held' | 'called' | 'atDoor' | 'overdue' | 'ended';

const ENDING_SHOWN_MS = 3 * HOUR_MS;
const WALK_BACK_MS = 3 * MINUTE_MS;

/** Where a typed code or a pasted link leads. A ticket's link keeps its key. */
export function joinPathOf(text: string): `/j/${string}` {
  const linked = readTicketLink(text);
  return `/j/${linked ? ticketLinkOf(cleanCode(text), linked) : cleanCode(text)}`;
}

/** The instant, for as long as it is still to come. */
export function upcoming(at: string | null, now: number): string | null {
  return at && Date.parse(at) > now ? at : null;
}

/** Fresh figures, with the forecast that is showing unless it has really moved. */
export function steadyLine<Line extends LineFigures>(
  shown: Line | null,
  fresh: Line,
  now: number,
): Line {
  const { turnAt } = steadyTimes({ ...NO_TIMES, ...shown }, { ...NO_TIMES, ...fresh }, now);
  return { ...fresh, turnAt };
}

export function groupsAhead({ position, groupSize }: Ticket): number {
  return Math.ceil((position ?? 1) / groupSize) - 1;
}

/** A hold stops the clock of everyone who is called. */
export function timeToArriveMs(expiresAt: string, heldAt: string | null, now: number): number {
  return Math.max(0, Date.parse(expiresAt) - (heldAt ? Date.parse(heldAt) : now));
}

/** The time left to arrive, and the share of the arrival window that it is. */
export function arrivalWindow(ticket: Ticket, now: number): { leftMs: number; share: number } {
  const { expiresAt, heldAt } = ticket;
  const windowMs = ticket.arrivalWindowMin * MINUTE_MS;
  const leftMs = expiresAt ? Math.min(windowMs, timeToArriveMs(expiresAt, heldAt, now)) : 0;
  return { leftMs, share: leftMs / windowMs };
}

function waitingStage(ticket: Ticket, now: number): TicketStage {
  if (ticket.held) return 'held';
  if (upcoming(ticket.lateUntil, now)) return 'late';
  // The front of a line can be an hour from its call, while nobody leaves a full venue.
  return groupsAhead(ticket) > 0 || upcoming(ticket.lookAgainAt, now) ? 'waiting' : 'next';
}

export function ticketStage(ticket: Ticket, now: number): TicketStage {
  if (ticket.status === 'waiting') return waitingStage(ticket, now);
  if (ticket.status !== 'called') return 'ended';
  if (!ticket.expiresAt) return 'atDoor';
  return arrivalWindow(ticket, now).leftMs > 0 ? 'called' : 'overdue';
}

export function mayRunLate(ticket: Ticket, now: number): boolean {
  return ticketStage(ticket, now) === 'called' && !ticket.lateUntil && !ticket.atDoorAt;
}

/** Staff can undo a no-show and call a late guest again. Every other ending is final. */
export function mayComeBack({ status, expiryCause, lineEnded }: Ticket): boolean {
  return !lineEnded && (status === 'noshow' || (status === 'expired' && expiryCause === 'window'));
}

/** A guest who returns another night should see the line, not how their last ticket ended. */
export function isBygone({ endedAt, joinedAt }: Ticket, now: number): boolean {
  const end = endedAt ? Date.parse(endedAt) : Date.parse(joinedAt) + DAY_MS;
  return now - end > ENDING_SHOWN_MS;
}

/** The line that the ticket was in has ended, and the venue has opened another. */
export function isOfEarlierLine(ticket: Ticket, line: LineFigures): boolean {
  return ticket.endedAt !== null && ticket.lineEnded && !line.lineEnded;
}

/** How long until a waiting guest should set off: one group and a short walk before their call. */
export function setOffInMs(ticket: Ticket, now: number): number {
  const { turnAt, lookAgainAt, estimatedWaitMin } = ticket;
  const waitMs = turnAt ? Date.parse(turnAt) - now : (estimatedWaitMin ?? 0) * MINUTE_MS;
  const awayMs = lookAgainAt ? Date.parse(lookAgainAt) - now : 0;
  return Math.max(MINUTE_MS, awayMs, waitMs - waitMs / (groupsAhead(ticket) + 1) - WALK_BACK_MS);
}
