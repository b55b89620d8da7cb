import { formatDayAndTime, formatTicketNumber } from '@vqc/ui/format';
import { type ReactNode, useCallback } from 'react';
import { NotLoaded } from '@/components/states';
import { Prose } from '@/components/text';
import { useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { useTonightSince } from '@/routes/scan/use-tonight-since';
import { useFollowedLoad } from '../use-followed-load';
import { endingOf, TicketDetails } from './ticket-details';

const REST_MS = 700;

interface FoundTicketProps {
  number: number;
  onDone: () => void;
}

/** Asks the server, so it also finds tickets that have ended or are far down the line. */
export function FoundTicket({ number, onDone }: FoundTicketProps): ReactNode {
  const { id, timeZone } = useVenueFields('id', 'timeZone');
  const tonightSince = useTonightSince();
  const { data, error, reload } = useFollowedLoad(
    useCallback(() => api.listTickets({ id }, { number, limit: 1 }), [id, number]),
    REST_MS,
  );
  if (error || !data) return <NotLoaded error={error} onRetry={reload} label="Looking" />;

  // Numbers restart with each session. The newest ticket is the one that holds this one now.
  const [ticket] = data.tickets;
  const none = `There is no ticket ${formatTicketNumber(number)}`;
  if (!ticket) return <Prose role="status">{`${none}.`}</Prose>;
  if (ticket.endedAt && Date.parse(ticket.endedAt) < tonightSince) {
    const ending = `${endingOf(ticket)}, ${formatDayAndTime(ticket.endedAt, timeZone)}`;
    return <Prose role="status">{`${none} tonight. The last with that number: ${ending}.`}</Prose>;
  }
  return <TicketDetails key={ticket.id} ticket={ticket} onDone={onDone} />;
}
