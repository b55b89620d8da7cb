import { NO_CONNECTION } from '@vqc/api';
import { cleanCode, isLive } from '@vqc/rules';
import { guestWords, joinNotices, lineFacts } from '@vqc/ui/ticket-wording';
import { Redirect, router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Mark } from '@/components/mark';
import { Screen } from '@/components/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/states';
import { Stepper } from '@/components/stepper';
import { Heading, Label, Prose } from '@/components/text';
import { ticketPath } from '@/lib/guest';
import { Facts } from './components/facts';
import { Notice } from './components/notice';
import { storeForCode } from './ticket-stores';

export function JoinScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const store = storeForCode(cleanCode(code));
  const state = useStore(store);
  const { line, held, codeUnknown, contact, busy } = state;
  const [chosenSize, setChosenSize] = useState(1);

  useFocusEffect(
    useCallback(() => {
      const stopWatching = store.watchLine();
      store.wake();
      return stopWatching;
    }, [store]),
  );

  if (held && isLive(held.ticket.status))
    return <Redirect href={ticketPath(held.ticket.venueId)} />;
  if (!line) {
    const offline = !codeUnknown && contact === 'offline';
    return (
      <Screen title={guestWords.findTitle} back="/">
        {codeUnknown && (
          <EmptyState
            icon="search"
            tone="wait"
            title={guestWords.unknownTitle}
            message={guestWords.unknownAdvice}
          >
            <Button
              label="Scan or type a code"
              variant="primary"
              onPress={() => router.dismissTo('/join')}
            />
          </EmptyState>
        )}
        {offline && <ErrorState error={NO_CONNECTION} onRetry={store.wake} />}
        {!codeUnknown && !offline && <LoadingState label={guestWords.finding} />}
      </Screen>
    );
  }

  const partySize = Math.min(chosenSize, line.maxPartySize);
  const joining = busy === 'joining';
  const action = line.accepting ? (
    <Button
      large
      variant="primary"
      icon="ticket"
      label={joining ? guestWords.joining : guestWords.join}
      busy={joining}
      onPress={() => store.join(partySize)}
    />
  ) : (
    <Button icon="reset" label={guestWords.checkAgain} onPress={store.readLine} />
  );
  return (
    <Screen title={guestWords.findTitle} back="/" footer={action}>
      <View className="grow justify-center gap-4">
        <View className="items-center gap-2 pb-2">
          <Mark size={64} />
          <Label className="pt-2">{guestWords.lineAt}</Label>
          <Heading size="3xl" className="max-w-full text-center">
            {line.name}
          </Heading>
        </View>
        {joinNotices(state).map((notice) => (
          <Notice key={notice.title} {...notice} />
        ))}
        <Card>
          <Facts facts={lineFacts(line)} />
        </Card>
        {line.accepting && line.maxPartySize > 1 && (
          <Card>
            <Stepper
              label={guestWords.partySize}
              hint={guestWords.partyHint(line.maxPartySize)}
              value={partySize}
              min={1}
              max={line.maxPartySize}
              onChange={setChosenSize}
            />
          </Card>
        )}
        {line.accepting && (
          <Prose tone="quiet" className="text-center">
            {guestWords.promise}
          </Prose>
        )}
      </View>
    </Screen>
  );
}
