import { isLive } from '@vqc/rules';
import type { TicketStore } from '@vqc/stores/guest/ticket';
import { formatTicketNumber } from '@vqc/ui/format';
import { describeEnding, guestWords } from '@vqc/ui/ticket-wording';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState, LoadingState } from '@/components/states';
import { useHeldTickets } from '@/hooks/use-held-tickets';
import { launch } from '@/lib/guest';
import { LiveTicket } from './components/live-ticket';
import { storeForTicket } from './ticket-stores';

interface OpenTicketProps {
  store: TicketStore;
  joinCode: string;
}

function OpenTicket({ store, joinCode }: OpenTicketProps): ReactNode {
  const state = useStore(store);
  const { held, loaded } = state;
  if (!loaded) return null;
  if (!held) return <Redirect href={`/j/${joinCode}`} />;
  if (isLive(held.ticket.status)) return <LiveTicket store={store} state={state} held={held} />;

  const { advice, ...ending } = describeEnding(held.ticket);
  return (
    <Screen
      title={held.ticket.venueName}
      label={`Ticket ${formatTicketNumber(held.ticket.number)}`}
      back="/"
    >
      <View role="alert" aria-live="assertive" className="grow">
        <EmptyState {...ending} message={advice}>
          <Button label={guestWords.backToLine} onPress={() => router.replace(`/j/${joinCode}`)} />
        </EmptyState>
      </View>
    </Screen>
  );
}

export function TicketScreen(): ReactNode {
  const { venue } = useLocalSearchParams<{ venue?: string }>();
  const tickets = useHeldTickets();
  const held = tickets?.find(({ ticket }) => !venue || ticket.venueId === venue);

  useEffect(() => {
    launch.ticketShown = true;
  }, []);

  if (held) return <OpenTicket store={storeForTicket(held)} joinCode={held.joinCodes[0] ?? ''} />;
  return (
    <Screen title="Ticket" back="/">
      {!tickets && <LoadingState />}
      {tickets && (
        <EmptyState icon="ticket" title="No ticket yet" message="Scan a venue’s poster to get one.">
          <Button
            label={guestWords.findTitle}
            variant="primary"
            onPress={() => router.replace('/join')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
