import { isLive } from '@vqc/rules';
import type { TicketStore } from '@vqc/stores/guest/ticket';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { useTicketState } from '@/hooks/use-ticket-state';
import { words } from '@/lib/language';
import { Ending } from './components/ending';
import { Join } from './components/join';
import { LiveTicket } from './components/live-ticket';
import { Offer } from './components/offer';

interface LineRouteProps {
  code: string;
  store: TicketStore;
}

export function LineRoute({ code, store }: LineRouteProps): JSX.Element | null {
  const state = useTicketState(store);
  const [readEnding, setReadEnding] = useState<string | null>(null);
  const { held, offer, loaded } = state;
  const inLine = held !== null && isLive(held.ticket.status);
  const { lang } = words;
  useEffect(() => {
    navigator.serviceWorker?.register(`/j/service-worker.js?${lang}`).catch(console.warn);
  }, [lang]);

  if (!loaded) return null;
  if (offer?.ticket)
    return <Offer inLine={inLine} onAnswer={store.answerOffer} ticket={offer.ticket} />;
  if (inLine) return <LiveTicket held={held} state={state} store={store} />;
  if (held && !offer && held.ticket.endedAt !== readEnding) {
    const showLine = (): void => {
      setReadEnding(held.ticket.endedAt);
      store.readLine();
    };
    return <Ending onDone={showLine} ticket={held.ticket} />;
  }
  return <Join code={code} state={state} store={store} />;
}
