import { arrivalWindow, ticketStage } from '@vqc/rules';
import type { HeldTicket } from '@vqc/stores/guest/guest';
import type { TicketStore } from '@vqc/stores/guest/ticket';
import { canTurnOnAlerts, mustStayOpen, type TicketState } from '@vqc/stores/guest/ticket-state';
import {
  describeFreshness,
  describeKeepOpen,
  describeTicket,
  guestWords,
  screenshotAdvice,
} from '@vqc/ui/ticket-wording';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Backdrop } from '@/components/backdrop';
import { Badge } from '@/components/badge';
import { Button, IconButton } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { goBack } from '@/components/header';
import { Screen } from '@/components/screen';
import { Heading } from '@/components/text';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { useNow } from '@/hooks/use-now';
import { keepOfflineCopy } from '@/platform/offline-copy';
import { Call } from './call';
import { Notice } from './notice';
import { Place } from './place';
import { Stub } from './stub';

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
  const { ticket, clockOffsetMs } = held;
  // A new clock is read at once, so that a correction does not wait for the next second.
  const now = useNow(useCallback(() => Date.now() + clockOffsetMs, [clockOffsetMs]));
  const [confirming, setConfirming] = useState(false);
  const stage = ticketStage(ticket, now);
  const standing = describeTicket(ticket, now);
  const freshness = describeFreshness(state.contact, held.heardAt, now);
  const waiting = ticket.status === 'waiting';
  const green = stage === 'called';
  const keepOpen = mustStayOpen(state);

  useEffect(() => {
    keepOfflineCopy();
  }, []);

  return (
    <Backdrop green={green}>
      <Screen bare title={`${standing.title} · ${ticket.venueName}`}>
        {green && <StatusBar style="inverted" />}
        {(keepOpen || !waiting) && <StayAwake />}
        <View className="flex-row flex-wrap items-center justify-end gap-3">
          <IconButton icon="back" label="Back" onPress={() => goBack('/')} />
          <Heading
            level={1}
            numberOfLines={2}
            size="xl"
            tone={green ? 'on-fill' : 'ink'}
            className="shrink grow basis-32"
          >
            {ticket.venueName}
          </Heading>
          <Badge label={freshness.text} tone={freshness.live ? 'live' : 'quiet'} />
        </View>
        {green && <Call standing={standing} {...arrivalWindow(ticket, now)} />}
        {stage === 'overdue' && <Notice {...standing} />}
        {waiting && <Place ticket={ticket} standing={standing} />}
        {keepOpen && (
          <Notice {...describeKeepOpen(state.access)}>
            {canTurnOnAlerts(state) && (
              <Button icon="bell" label={guestWords.turnOnAlerts} onPress={store.turnOnAlerts} />
            )}
          </Notice>
        )}
        <Stub ticket={ticket} />
        {!state.stored && <Notice {...screenshotAdvice} />}
        <Button icon="leave" label={guestWords.leave} onPress={() => setConfirming(true)} />
        <ConfirmSheet
          danger
          visible={confirming}
          title={guestWords.leaveTitle}
          message={guestWords.leaveWarning}
          confirmLabel={guestWords.leaveConfirm}
          cancelLabel={guestWords.stay}
          busy={state.busy === 'leaving'}
          error={state.problem ? `${guestWords.stillInLine} ${state.problem.message}` : undefined}
          onConfirm={store.leave}
          onClose={() => setConfirming(false)}
        />
      </Screen>
    </Backdrop>
  );
}
