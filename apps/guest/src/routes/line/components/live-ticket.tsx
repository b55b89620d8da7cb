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
import type { JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import { Button } from '@/components/button';
import { Freshness } from '@/components/freshness';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { useNow } from '@/hooks/use-now';
import { useTitle } from '@/hooks/use-title';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { CountdownRing } from './countdown-ring';
import { LeaveLine } from './leave-line';
import { Place } from './place';
import { Stub } from './stub';

interface LiveTicketProps {
  store: TicketStore;
  state: TicketState;
  held: HeldTicket;
}

export function LiveTicket({ store, state, held }: LiveTicketProps): JSX.Element {
  const now = useNow(store.now);
  const { ticket } = held;
  const stage = ticketStage(ticket, now);
  const standing = describeTicket(ticket, now);
  const waiting = ticket.status === 'waiting';
  const keepOpen = mustStayOpen(state);
  const opensOffline = state.stored && 'serviceWorker' in navigator;
  useEffect(() => {
    if (stage !== 'overdue') scrollTo(0, 0);
  }, [stage]);
  useWakeLock(keepOpen || !waiting);
  useTitle(
    `${stage === 'waiting' ? `Position ${ticket.position}` : standing.title} · ${ticket.venueName}`,
  );

  return (
    <Page green={stage === 'called'}>
      <header class="flex flex-wrap items-center justify-between gap-2 px-1">
        <h1
          class="font-display line-clamp-2 min-w-0 flex-1 basis-[8rem] text-xl leading-tight"
          dir="auto"
        >
          {ticket.venueName}
        </h1>
        <Freshness {...describeFreshness(state.contact, held.heardAt, now)} />
      </header>
      <div aria-live="assertive" class="contents">
        {stage === 'called' && (
          <section
            class="flex flex-wrap-reverse items-center justify-center gap-3 px-1"
            key={ticket.calledAt}
          >
            <div class="grow basis-[8rem]">
              <h2 class="font-display text-[min(2.5rem,10vw)]/none">{standing.title}</h2>
              <p class="mt-2 text-sm font-bold">{standing.advice}</p>
            </div>
            <div aria-live="off">
              <CountdownRing {...arrivalWindow(ticket, now)} />
            </div>
          </section>
        )}
        {stage === 'overdue' && <Notice {...standing} />}
      </div>
      {waiting && <Place standing={standing} ticket={ticket} />}
      {keepOpen && (
        <Notice {...describeKeepOpen(state.access)}>
          {canTurnOnAlerts(state) && (
            <Button icon="bell" onClick={store.turnOnAlerts}>
              {guestWords.turnOnAlerts}
            </Button>
          )}
        </Notice>
      )}
      <Stub ticket={ticket} />
      {!opensOffline && <Notice {...screenshotAdvice} />}
      <LeaveLine
        busy={state.busy === 'leaving'}
        onLeave={store.leave}
        problem={state.problem?.message}
      />
    </Page>
  );
}
