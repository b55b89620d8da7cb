import { arrivalWindow, mayRunLate, ticketStage } from '@vqc/rules';
import type { HeldTicket } from '@vqc/stores/guest/guest';
import type { TicketStore } from '@vqc/stores/guest/ticket';
import { canTurnOnAlerts, mustStayOpen, type TicketState } from '@vqc/stores/guest/ticket-state';
import {
  describe,
  describeFreshness,
  describeKeepOpen,
  describeTicket,
  describeTimes,
  summarizeTicket,
  ticketNotices,
} from '@vqc/ui/ticket-wording';
import type { JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import { Button } from '@/components/button';
import { Freshness } from '@/components/freshness';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { useNow } from '@/hooks/use-now';
import { useTitle } from '@/hooks/use-title';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { words } from '@/lib/language';
import { CountdownRing } from './countdown-ring';
import { Place } from './place';
import { Stub } from './stub';
import { RunLate, SendOrLeave } from './ticket-actions';

interface LiveTicketProps {
  store: TicketStore;
  state: TicketState;
  held: HeldTicket;
}

export function LiveTicket({ store, state, held }: LiveTicketProps): JSX.Element {
  const now = useNow(store.now);
  const { ticket } = held;
  const stage = ticketStage(ticket, now);
  const standing = describeTicket(words, ticket, now);
  const times = describeTimes(words, ticket, now, state.clockOffsetMs);
  const notices = ticketNotices(words, ticket);
  const waiting = ticket.status === 'waiting';
  const green = stage === 'called';
  const keepOpen = mustStayOpen(state);
  useEffect(() => {
    if (stage !== 'overdue') scrollTo(0, 0);
  }, [stage]);
  useWakeLock(!waiting || (keepOpen && !times.lookAgainBy));
  useTitle(`${summarizeTicket(words, ticket, now)} · ${ticket.venueName}`);

  return (
    <Page green={green}>
      <header class="flex flex-wrap items-center justify-between gap-2 px-1">
        <h1 class="line-clamp-2 min-w-0 grow basis-[8rem] leading-tight">
          <bdi>{ticket.venueName}</bdi>
        </h1>
        <Freshness {...describeFreshness(words, state.contact, held.heardAt, now)} />
      </header>
      <div aria-live="assertive" class="contents">
        {green && (
          <section
            class="flex flex-wrap-reverse items-center justify-center gap-3 px-1"
            key={ticket.calledAt}
          >
            <div class="grow basis-[8rem]">
              <h2 class="font-display text-[min(1.875rem,9vw)]/tight">{standing.title}</h2>
              <p class="text-sm font-bold">{standing.advice}</p>
            </div>
            <div aria-live="off">
              <CountdownRing {...arrivalWindow(ticket, now)} />
            </div>
          </section>
        )}
        {!green && !waiting && <Notice {...standing} />}
      </div>
      {waiting && <Place standing={standing} ticket={ticket} {...times} />}
      {notices.map((notice) => (
        <Notice key={notice.icon} role="status" {...notice} />
      ))}
      <Stub compact={waiting || notices.length > 0} ticket={ticket} />
      {times.lookAgainBy && (
        <Button icon="calendar" onClick={store.remindMe}>
          {words.remindMe()}
        </Button>
      )}
      {mayRunLate(ticket, now) && <RunLate state={state} store={store} />}
      {keepOpen && (
        <Notice {...describeKeepOpen(words, state.access, times.lookAgainBy)}>
          {canTurnOnAlerts(state) && (
            <Button icon="bell" onClick={store.turnOnAlerts}>
              {words.turnOnAlerts()}
            </Button>
          )}
        </Notice>
      )}
      {!(state.stored && navigator.serviceWorker) && <Notice {...describe(words, 'screenshot')} />}
      <SendOrLeave key={ticket.id} state={state} store={store} />
    </Page>
  );
}
