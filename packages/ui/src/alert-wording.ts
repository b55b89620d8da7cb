import type { Ticket } from '@vqc/models';
import { ticketStage } from '@vqc/rules';
import { formatTicketNumber } from './format';
import type { Words } from './guest-words';
import { describeTicket } from './ticket-wording';

export interface Notice {
  title: string;
  body: string;
}

/** Away from its screen, a message must say which ticket it is about. */
export function ticketNotice(words: Words, ticket: Ticket, title: string, advice = ''): Notice {
  const name = words.ticketAt({
    venue: ticket.venueName,
    number: formatTicketNumber(ticket.number),
  });
  return { title, body: `${name} ${advice}`.trim() };
}

export function alertNotice(words: Words, ticket: Ticket, now: number): Notice {
  const { title, advice } = describeTicket(words, ticket, now);
  const deadline = ticketStage(ticket, now) === 'called' && !ticket.held && ticket.expiresAt;
  const time = deadline && words.clockTime(deadline, now - Date.now());
  return ticketNotice(words, ticket, title, time ? words.arriveBy({ time }) : advice);
}

/** Milliseconds on and off. A call is unmistakable; other news is a nudge. */
export function vibrationFor({ status }: Ticket): number[] {
  return status === 'called' ? [500, 200, 500, 200, 500, 200, 500] : [250, 150, 250];
}
