import type { Ticket, TicketAlerts } from '@vqc/models';
import { reminderDelayMs, ticketStage } from '@vqc/rules';
import type { HeldTicket } from './guest';

/** Less than a heartbeat, so that a stalled line keeps pushing the reminder back. */
const REMINDER_SLACK_MS = 20_000;

/** Decides which changes to a ticket deserve its guest's attention. */
export interface TicketAlerter {
  announce: (before: HeldTicket | null, ticket: Ticket, now: number) => void;
  /** Schedules the reminder again, now that notifications may have been allowed. */
  renewReminder: (ticket: Ticket, now: number) => void;
  withdraw: (ticket: Ticket) => void;
}

/** An alert that the device refuses must not disturb the ticket, which says the same on screen. */
export function attempt(alert: Promise<void> | undefined): Promise<void> | undefined {
  return alert?.catch(console.warn);
}

function isNews(before: HeldTicket, ticket: Ticket, now: number): boolean {
  const stage = ticketStage(ticket, now);
  if (stage === 'next') return !before.toldToHeadBack;
  const moved = before.ticket.status !== ticket.status || before.ticket.groupNo !== ticket.groupNo;
  return moved && (stage === 'called' || ticket.status === 'noshow' || ticket.status === 'expired');
}

export function createTicketAlerter(alerts: TicketAlerts): TicketAlerter {
  /** Undefined while unknown: an earlier run may have left a reminder behind. */
  let remindAt: number | null | undefined;

  function remind(ticket: Ticket, delayMs: number | null, now: number): void {
    const at = delayMs === null ? null : now + delayMs;
    const close = at && remindAt && Math.abs(at - remindAt) < REMINDER_SLACK_MS;
    if (at === remindAt || close) return;
    remindAt = at;
    attempt(alerts.remind?.(ticket, delayMs));
  }

  function followEstimate(ticket: Ticket, now: number): void {
    remind(ticket, ticketStage(ticket, now) === 'waiting' ? reminderDelayMs(ticket) : null, now);
  }

  return {
    announce: (before, ticket, now) => {
      followEstimate(ticket, now);
      if (before && isNews(before, ticket, now)) attempt(alerts.raise(ticket, now));
      else if (before?.ticket.status !== ticket.status) attempt(alerts.withdraw(ticket));
    },
    renewReminder: (ticket, now) => {
      remindAt = undefined;
      followEstimate(ticket, now);
    },
    withdraw: (ticket) => {
      remind(ticket, null, 0);
      attempt(alerts.withdraw(ticket));
    },
  };
}
