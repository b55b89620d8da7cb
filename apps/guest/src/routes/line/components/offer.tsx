import type { Ticket } from '@vqc/models';
import { formatTicketNumber } from '@vqc/ui/format';
import type { JSX } from 'preact';
import { Button } from '@/components/button';
import { Masthead, Page } from '@/components/page';
import { useTitle } from '@/hooks/use-title';
import { words } from '@/lib/language';

interface OfferProps {
  ticket: Ticket;
  /** This browser is in line with a ticket of its own. */
  inLine: boolean;
  onAnswer: (use: boolean) => void;
}

/** A friend may be sent a ticket's address just to find the line. */
export function Offer({ ticket, inLine, onAnswer }: OfferProps): JSX.Element {
  useTitle(ticket.venueName);
  return (
    <Page>
      <Masthead
        advice={words.offerAdvice()}
        label={ticket.venueName}
        title={`${words.ticket()} ${formatTicketNumber(ticket.number)}`}
      />
      <Button icon="ticket" look="main" onClick={() => onAnswer(true)}>
        {words.takeTicket()}
      </Button>
      <Button onClick={() => onAnswer(false)}>
        {inLine ? words.stay() : words.joinYourself()}
      </Button>
    </Page>
  );
}
