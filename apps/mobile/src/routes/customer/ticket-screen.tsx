import { isLive } from '@vqc/rules';
import type { TicketStore } from '@vqc/stores/guest/ticket';
import { formatTicketNumber } from '@vqc/ui/format';
import { describeEnding } from '@vqc/ui/ticket-wording';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState, LoadingState } from '@/components/states';
import { launch } from '@/lib/guest';
import { useWords } from '@/lib/guest-words';
import { LanguagePicker } from './components/language';
import { LiveTicket } from './components/live-ticket';
import { storeForTicket } from './ticket-stores';
import { useHeldTickets } from './use-held-tickets';

interface OpenTicketProps {
  store: TicketStore;
  joinCode: string;
}

function OpenTicket({ store, joinCode }: OpenTicketProps): ReactNode {
  const words = useWords();
  const state = useStore(store);
  const { held, loaded } = state;
  if (!loaded) return null;
  if (!held) return <Redirect href={`/j/${joinCode}`} />;
  if (isLive(held.ticket.status)) return <LiveTicket store={store} state={state} held={held} />;

  const { advice, ...ending } = describeEnding(words, held.ticket);
  return (
    <Screen
      plainTitle
      title={held.ticket.venueName}
      label={`${words.ticket()} ${formatTicketNumber(held.ticket.number)}`}
      back="/"
    >
      <View role="alert" aria-live="assertive" className="grow">
        <EmptyState {...ending} message={advice}>
          <Button label={words.backToLine()} onPress={() => router.replace(`/j/${joinCode}`)} />
        </EmptyState>
      </View>
      <LanguagePicker />
    </Screen>
  );
}

export function TicketScreen(): ReactNode {
  const words = useWords();
  const { venue } = useLocalSearchParams<{ venue?: string }>();
  const tickets = useHeldTickets();
  const held = tickets?.find(({ ticket }) => !venue || ticket.venueId === venue);

  useEffect(() => {
    launch.ticketShown = true;
  }, []);

  if (held) return <OpenTicket store={storeForTicket(held)} joinCode={held.joinCodes[0] ?? ''} />;
  return (
    <Screen title={words.ticket()} back="/">
      {!tickets && <LoadingState label={words.finding()} />}
      {tickets && (
        <EmptyState icon="ticket" title={words.noTicket()} message={words.noTicketAdvice()}>
          <Button
            label={words.findTitle()}
            variant="primary"
            onPress={() => router.replace('/join')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
