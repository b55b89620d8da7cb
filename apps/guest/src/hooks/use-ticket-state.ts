import type { TicketStore } from '@vqc/stores/guest/ticket';
import type { TicketState } from '@vqc/stores/guest/ticket-state';
import { useLayoutEffect, useState } from 'preact/hooks';

export function useTicketState(store: TicketStore): TicketState {
  const [state, setState] = useState(store.getState);
  useLayoutEffect(() => store.subscribe((next) => setState(next)), [store]);
  return state;
}
