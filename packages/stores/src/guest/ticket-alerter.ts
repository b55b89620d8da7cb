import type { Reminder, Ticket, TicketAlerts } from '@vqc/models';
import { setOffInMs, ticketStage, upcoming } from '@vqc/rules';
import type { HeldTicket } from './guest';

/** Less than a heartbeat, so that a stalled line keeps pushing the reminder back. */
const REMINDER_SLACK_MS = 20_000;

/** Decides which changes to a ticket deserve its guest's attention. */
export interface TicketAlerter {
  announce: (before: HeldTicket | null, held: HeldTicket) => void;
  /** Schedules the reminder again, now that it may have been allowed or asked for. */
  renewReminder: (held: HeldTicket, now: number) => void;
  withdraw: (ticket: Ticket) => void;
}

/** An alert that the device refuses must not disturb the ticket, which says the same on screen. */
export function attempt(alert: Promise<void> | undefined): Promise<void> | undefined {
  return alert?.catch(console.warn);
}

function isNews({ ticket: old, toldToHeadBack }: HeldTicket, ticket: Ticket, now: number): boolean {
  const stage = ticketStage(ticket, now);
  if (stage === 'next') return !toldToHeadBack;
  const moved = old.status !== ticket.status || old.groupNo !== ticket.groupNo;
  if (stage === 'called') return moved || ticketStage(old, now) === 'atDoor';
  return moved && (ticket.status === 'noshow' || ticket.status === 'expired');
}

function reminderFor({ ticket, remindAt }: HeldTicket, now: number): Reminder | null {
  const stage = ticketStage(ticket, now);
  // A hold takes the forecast away, and is all the more reason to look again.
  const chosenAt = (stage === 'waiting' || stage === 'held') && upcoming(remindAt ?? null, now);
  if (chosenAt) return { delayMs: Date.parse(chosenAt) - now, chosen: true };
  return stage === 'waiting' ? { delayMs: setOffInMs(ticket, now), chosen: false } : null;
}

export function createTicketAlerter(alerts: TicketAlerts): TicketAlerter {
  /** Undefined while unknown: an earlier run may have left a reminder behind. */
  let scheduledAt: number | null | undefined;

  function remind(ticket: Ticket, reminder: Reminder | null, now: number): void {
    const at = reminder && now + reminder.delayMs;
    const close = at && scheduledAt && Math.abs(at - scheduledAt) < REMINDER_SLACK_MS;
    if (at === scheduledAt || close) return;
    scheduledAt = at;
    attempt(alerts.remind?.(ticket, reminder));
  }

  return {
    announce: (before, held) => {
      const { ticket, heardAt: now } = held;
      remind(ticket, reminderFor(held, now), now);
      if (before && isNews(before, ticket, now)) attempt(alerts.raise(ticket, now));
      else if (before?.ticket.status !== ticket.status) attempt(alerts.withdraw(ticket));
    },
    renewReminder: (held, now) => {
      scheduledAt = undefined;
      remind(held.ticket, reminderFor(held, now), now);
    },
    withdraw: (ticket) => {
      remind(ticket, null, 0);
      attempt(alerts.withdraw(ticket));
    },
  };
}
