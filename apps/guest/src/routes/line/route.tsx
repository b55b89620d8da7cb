import { isLive } from '@vqc/rules';
import type { TicketStore } from '@vqc/stores/guest/ticket';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { useTicketState } from '@/hooks/use-ticket-state';
import { Ending } from './components/ending';
import { Join } from './components/join';
import { LiveTicket } from './components/live-ticket';

interface LineRouteProps {
  store: TicketStore;
}

export function LineRoute({ store }: LineRouteProps): JSX.Element | null {
  const state = useTicketState(store);
  const [readEnding, setReadEnding] = useState<string | null>(null);
  const { held, loaded } = state;

  if (!loaded) return null;
  if (held && isLive(held.ticket.status)) {
    return <LiveTicket held={held} state={state} store={store} />;
  }
  if (held && held.ticket.endedAt !== readEnding) {
    const showLine = (): void => {
      setReadEnding(held.ticket.endedAt);
      store.readLine();
    };
    return <Ending onDone={showLine} ticket={held.ticket} />;
  }
  return <Join state={state} store={store} />;
}
