import { isLive } from '@vqc/rules';
import { formatTicketNumber } from '@vqc/ui/format';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { LinkRow } from '@/components/link-row';
import { useHeldTickets } from '@/hooks/use-held-tickets';
import { launch, ticketPath } from '@/lib/guest';

interface HeldTicketsProps {
  /** Goes straight to a live ticket, once per launch. */
  reopen?: boolean;
}

export function HeldTickets({ reopen = false }: HeldTicketsProps): ReactNode {
  const held = useHeldTickets();
  const liveAt = held?.find(({ ticket }) => isLive(ticket.status))?.ticket.venueId;

  useEffect(() => {
    if (reopen && liveAt && !launch.ticketShown) router.push(ticketPath(liveAt));
  }, [reopen, liveAt]);

  return held?.map(({ ticket }) => (
    <LinkRow
      key={ticket.id}
      icon="ticket"
      label={`Your ticket ${formatTicketNumber(ticket.number)}`}
      hint={ticket.venueName}
      onPress={() => router.push(ticketPath(ticket.venueId))}
    />
  ));
}
