import { arrivalWindow, mayRunLate, ticketStage } from '@vqc/rules';
import type { HeldTicket } from '@vqc/stores/guest/guest';
import type { TicketStore } from '@vqc/stores/guest/ticket';
import { canTurnOnAlerts, mustStayOpen, type TicketState } from '@vqc/stores/guest/ticket-state';
import { lateQuestion, leaveQuestion } from '@vqc/ui/action-wording';
import {
  describe,
  describeFreshness,
  describeKeepOpen,
  describeTicket,
  describeTimes,
  summarizeTicket,
  ticketNotices,
} from '@vqc/ui/ticket-wording';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useEffect } from 'react';
import { View } from 'react-native';
import { Backdrop } from '@/components/backdrop';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { BackButton } from '@/components/header';
import { Screen } from '@/components/screen';
import { Heading, Prose } from '@/components/text';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { useNow } from '@/hooks/use-now';
import { useWords } from '@/lib/guest-words';
import { keepOfflineCopy } from '@/platform/offline-copy';
import { Call } from './call';
import { LanguagePicker } from './language';
import { Notice } from './notice';
import { Place } from './place';
import { Stub } from './stub';
import { ConfirmedAction, SendTicket } from './ticket-actions';

function StayAwake(): null {
  useKeepAwake();
  return null;
}

interface LiveTicketProps {
  store: TicketStore;
  state: TicketState;
  held: HeldTicket;
}

export function LiveTicket({ store, state, held }: LiveTicketProps): ReactNode {
  const words = useWords();
  const { ticket } = held;
  const { clockOffsetMs } = state;
  // A new clock is read at once, so that a correction does not wait for the next second.
  const now = useNow(useCallback(() => Date.now() + clockOffsetMs, [clockOffsetMs]));
  const stage = ticketStage(ticket, now);
  const standing = describeTicket(words, ticket, now);
  const times = describeTimes(words, ticket, now, clockOffsetMs);
  const notices = ticketNotices(words, ticket);
  const freshness = describeFreshness(words, state.contact, held.heardAt, now);
  const waiting = ticket.status === 'waiting';
  const green = stage === 'called';
  const keepOpen = mustStayOpen(state);
  const reminded = Boolean(held.remindAt) && state.access.notifications === 'granted';

  useEffect(() => {
    keepOfflineCopy();
  }, []);

  return (
    <Backdrop green={green}>
      <Screen bare title={`${summarizeTicket(words, ticket, now)} · ${ticket.venueName}`}>
        {green && <StatusBar style="inverted" />}
        {(!waiting || (keepOpen && !times.lookAgainBy)) && <StayAwake />}
        <View className="gap-3">
          <View className="flex-row flex-wrap items-center justify-end gap-3">
            <BackButton fallback="/" />
            <Heading
              level={1}
              numberOfLines={2}
              plain
              size="base"
              tone={green ? 'on-fill' : 'ink'}
              className="shrink grow basis-32"
            >
              {ticket.venueName}
            </Heading>
            <Badge label={freshness.text} tone={freshness.live ? 'live' : 'quiet'} />
          </View>
          {green && <Call standing={standing} {...arrivalWindow(ticket, now)} />}
          {!green && !waiting && <Notice {...standing} />}
          {waiting && <Place ticket={ticket} standing={standing} {...times} />}
          {notices.map((notice) => (
            <Notice key={notice.icon} {...notice} />
          ))}
          <Stub ticket={ticket} compact={waiting || notices.length > 0} />
          {times.lookAgainBy && !reminded && (
            <Button icon="calendar" label={words.remindMe()} onPress={store.remindMe} />
          )}
          {times.lookAgainBy && held.remindAt && (
            <Prose strong role="status" className="text-center">
              {reminded ? words.reminderSet({ time: times.lookAgainBy }) : words.reminderDenied()}
            </Prose>
          )}
          {mayRunLate(ticket, now) && (
            <ConfirmedAction
              {...lateQuestion(words, state)}
              icon="clock"
              onConfirm={store.runLate}
            />
          )}
          {keepOpen && (
            <Notice {...describeKeepOpen(words, state.access, times.lookAgainBy)}>
              {canTurnOnAlerts(state) && (
                <Button icon="bell" label={words.turnOnAlerts()} onPress={store.turnOnAlerts} />
              )}
            </Notice>
          )}
          {!state.stored && <Notice {...describe(words, 'screenshot')} />}
          <View className="flex-row flex-wrap gap-3">
            <SendTicket store={store} className="max-w-full grow" />
            <ConfirmedAction
              {...leaveQuestion(words, state)}
              className="max-w-full grow"
              onConfirm={store.leave}
            />
          </View>
          <LanguagePicker />
        </View>
      </Screen>
    </Backdrop>
  );
}
