import type { Ticket } from '@vqc/models';
import { formatTicketNumber } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useWords } from '@/lib/guest-words';
import { LanguagePicker } from './language';

interface OfferProps {
  ticket: Ticket;
  /** This device is in line with a ticket of its own. */
  inLine: boolean;
  onAnswer: (use: boolean) => void;
}

/** A friend may be sent a ticket's link just to find the line. */
export function Offer({ ticket, inLine, onAnswer }: OfferProps): ReactNode {
  const words = useWords();
  return (
    <Screen plainTitle title={ticket.venueName} back="/">
      <EmptyState
        icon="ticket"
        title={`${words.ticket()} ${formatTicketNumber(ticket.number)}`}
        message={words.offerAdvice()}
      >
        <Button label={words.takeTicket()} variant="primary" onPress={() => onAnswer(true)} />
        <Button
          label={inLine ? words.stay() : words.joinYourself()}
          onPress={() => onAnswer(false)}
        />
      </EmptyState>
      <LanguagePicker />
    </Screen>
  );
}
