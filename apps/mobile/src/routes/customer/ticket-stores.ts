import AsyncStorage from '@react-native-async-storage/async-storage';
import { createGuest, type HeldTicket } from '@vqc/stores/guest/guest';
import { localPush } from '@vqc/stores/guest/push';
import { createTicketStore, type TicketStore } from '@vqc/stores/guest/ticket';
import { serverUrl } from '@/lib/stores';
import { onForeground } from '@/platform/foreground';
import { onNetworkChange } from '@/platform/network';
import { ticketAlerts } from '@/platform/ticket-alerts';

/** Apart from any signed-in account: a ticket is never linked to an email. */
export const guest = createGuest({ baseUrl: serverUrl, storage: AsyncStorage });

/** Stores outlive their screens, so a call is heard wherever in the app its guest is. */
export const ticketStores = new Map<string, TicketStore>();

export function storeForCode(joinCode: string): TicketStore {
  const store =
    ticketStores.get(joinCode) ??
    createTicketStore({ guest, joinCode, push: localPush, alerts: ticketAlerts });
  ticketStores.set(joinCode, store);
  return store;
}

export function storeForTicket({ joinCodes }: HeldTicket): TicketStore {
  return storeForCode(joinCodes[0] ?? '');
}

function wakeAll(): void {
  for (const store of ticketStores.values()) store.wake();
}

onForeground(wakeAll);
onNetworkChange(wakeAll);
guest.read().then(({ tickets }) => tickets.forEach(storeForTicket));
