import { cleanCode, isLive } from '@vqc/rules';
import { joinNotices, lineFacts } from '@vqc/ui/join-wording';
import { Redirect, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Mark } from '@/components/mark';
import { Screen } from '@/components/screen';
import { Stepper } from '@/components/stepper';
import { Heading, Label, Prose } from '@/components/text';
import { ticketPath } from '@/lib/guest';
import { useWords } from '@/lib/guest-words';
import { serverUrl } from '@/lib/stores';
import { Facts } from './components/facts';
import { LanguagePicker } from './components/language';
import { NoLine } from './components/no-line';
import { Notice } from './components/notice';
import { Offer } from './components/offer';
import { storeForCode } from './ticket-stores';

export function JoinScreen(): ReactNode {
  const words = useWords();
  const { code, '#': fragment } = useLocalSearchParams<{ code: string; '#'?: string }>();
  const store = storeForCode(cleanCode(code));
  const state = useStore(store);
  const { line, held, offer, busy } = state;
  const [chosenSize, setChosenSize] = useState(1);
  const [fragmentRead, setFragmentRead] = useState('');

  useFocusEffect(
    useCallback(() => {
      const stopWatching = store.watchLine();
      store.wake();
      return stopWatching;
    }, [store]),
  );

  // A ticket's link must be looked at before any ticket that the device holds is shown.
  useEffect(() => {
    if (!fragment) return;
    store.openLink(`${serverUrl()}/j/${code}#${fragment}`).then(() => setFragmentRead(fragment));
  }, [store, code, fragment]);

  const inLine = held !== null && isLive(held.ticket.status);
  const linkPending = Boolean(fragment) && fragment !== fragmentRead;
  if (offer?.ticket)
    return <Offer ticket={offer.ticket} inLine={inLine} onAnswer={store.answerOffer} />;
  if (inLine && !linkPending) return <Redirect href={ticketPath(held.ticket.venueId)} />;
  if (!line || offer || linkPending) {
    return (
      <Screen title={words.findTitle()} back="/">
        <NoLine state={state} onRetry={store.wake} />
      </Screen>
    );
  }

  const { facts, footnote } = lineFacts(words, line, state.clockOffsetMs);
  const partySize = Math.min(chosenSize, line.maxPartySize);
  const joining = busy === 'joining';
  const action = line.accepting ? (
    <Button
      large
      variant="primary"
      icon="ticket"
      label={joining ? words.joining() : words.join()}
      busy={joining}
      onPress={() => store.join(partySize)}
    />
  ) : (
    <Button icon="reset" label={words.checkAgain()} onPress={store.readLine} />
  );
  return (
    <Screen title={words.findTitle()} back="/" footer={action}>
      <View className="grow justify-center gap-4">
        <View className="items-center gap-2 pb-2">
          <Mark size={64} />
          <Label className="pt-2">{words.lineAt()}</Label>
          <Heading plain size="3xl" className="max-w-full text-center">
            {line.name}
          </Heading>
        </View>
        {joinNotices(words, state).map((notice) => (
          <Notice key={notice.icon} {...notice} />
        ))}
        <Card>
          <View className="flex-row">
            <Facts facts={facts} />
          </View>
          {footnote && (
            <Prose size="xs" tone="quiet" className="text-center">
              {footnote}
            </Prose>
          )}
        </Card>
        {line.accepting && line.maxPartySize > 1 && (
          <Card>
            <Stepper
              label={words.partySize()}
              hint={words.partyHint({ count: line.maxPartySize })}
              decreaseLabel={words.decreaseParty()}
              increaseLabel={words.increaseParty()}
              disabled={joining}
              value={partySize}
              min={1}
              max={line.maxPartySize}
              onChange={setChosenSize}
            />
          </Card>
        )}
        {line.accepting && (
          <Prose tone="quiet" className="text-center">
            {words.promise()}
          </Prose>
        )}
        <LanguagePicker />
      </View>
    </Screen>
  );
}
