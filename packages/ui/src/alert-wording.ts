import type { Ticket } from '@vqc/models';
import { ticketStage } from '@vqc/rules';
import { formatTicketNumber, formatTime } from './format';
import { describeTicket } from './ticket-wording';

export interface Notice {
  title: string;
  body: string;
}

function noticeBody(ticket: Ticket, advice: string): string {
  return `${ticket.venueName}, ticket ${formatTicketNumber(ticket.number)}. ${advice}`;
}

export function alertNotice(ticket: Ticket, now: number): Notice {
  const { title, advice } = describeTicket(ticket, now);
  const deadline = ticketStage(ticket, now) === 'called' && ticket.expiresAt;
  const action = deadline ? `Be at the entrance by ${formatTime(deadline)}.` : advice;
  return { title, body: noticeBody(ticket, action) };
}

export function reminderNotice(ticket: Ticket): Notice {
  const advice = 'Going by the estimate, it is time to head back. Open your ticket to check.';
  return { title: 'Your turn is near', body: noticeBody(ticket, advice) };
}

/** Milliseconds on and off. A call is unmistakable; other news is a nudge. */
export function vibrationFor({ status }: Ticket): number[] {
  return status === 'called' ? [500, 200, 500, 200, 500, 200, 500] : [250, 150, 250];
}
