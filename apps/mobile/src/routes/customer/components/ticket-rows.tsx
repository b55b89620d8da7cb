import { isLive } from '@vqc/rules';
import type { TicketStore } from '@vqc/stores/guest/ticket';
import { formatTicketNumber } from '@vqc/ui/format';
import { describeFreshness, describeTicket, summarizeTicket } from '@vqc/ui/ticket-wording';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { LinkRow } from '@/components/link-row';
import { useNow } from '@/hooks/use-now';
import { launch, ticketPath } from '@/lib/guest';
import { useWords } from '@/lib/guest-words';
import { storeForTicket } from '../ticket-stores';
import { useHeldTickets } from '../use-held-tickets';

interface TicketRowProps {
  store: TicketStore;
}

function TicketRow({ store }: TicketRowProps): ReactNode {
  const words = useWords();
  const { held, contact } = useStore(store);
  const now = useNow(store.now);
  if (!held) return null;

  const { ticket, heardAt } = held;
  const stale = contact === 'offline' && describeFreshness(words, contact, heardAt, now).text;
  return (
    <LinkRow
      icon={describeTicket(words, ticket, now).icon}
      label={words.yourTicket({ number: formatTicketNumber(ticket.number) })}
      hint={[summarizeTicket(words, ticket, now), ticket.venueName, stale]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => router.push(ticketPath(ticket.venueId))}
    />
  );
}

interface TicketRowsProps {
  reopen: boolean;
}

export function TicketRows({ reopen }: TicketRowsProps): ReactNode {
  const held = useHeldTickets();
  const liveAt = held?.find(({ ticket }) => isLive(ticket.status))?.ticket.venueId;

  useEffect(() => {
    if (reopen && liveAt && !launch.ticketShown) router.push(ticketPath(liveAt));
  }, [reopen, liveAt]);

  return held?.map((each) => <TicketRow key={each.ticket.id} store={storeForTicket(each)} />);
}
