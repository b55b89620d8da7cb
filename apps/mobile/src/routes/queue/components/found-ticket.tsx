import { formatTicketNumber } from '@vqc/ui/format';
import { type ReactNode, useCallback } from 'react';
import { ErrorState, LoadingState } from '@/components/states';
import { Prose } from '@/components/text';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { TicketDetails } from './ticket-details';

interface FoundTicketProps {
  number: number;
  onDone: () => void;
}

/** Asks the server, so it also finds tickets that have ended or are far down the line. */
export function FoundTicket({ number, onDone }: FoundTicketProps): ReactNode {
  const id = useVenue((venue) => venue.id);
  const { data, error, reload } = useFocusLoad(
    useCallback(() => api.listTickets({ id }, { number, limit: 1 }), [id, number]),
  );
  if (error) return <ErrorState error={error} onRetry={reload} />;
  if (!data) return <LoadingState label="Looking" />;
  // Numbers restart with each session. The newest ticket is the one that holds this one now.
  const [ticket] = data.tickets;
  if (ticket) return <TicketDetails key={ticket.id} ticket={ticket} onDone={onDone} />;
  return <Prose role="status">{`There is no ticket ${formatTicketNumber(number)}.`}</Prose>;
}
