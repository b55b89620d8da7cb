import type { LineFigures } from '@vqc/models';
import { cleanCode, isLive } from '@vqc/rules';
import { createGuest } from '@vqc/stores/guest/guest';
import { localPush } from '@vqc/stores/guest/push';
import { createTicketStore, type TicketStore } from '@vqc/stores/guest/ticket';
import { createBrowserAlerts } from '@vqc/ui/browser-alerts';
import { words } from './language';
import { onReturn } from './on-return';
import { browserStorage } from './storage';

/**
 * The address carries the ticket, for a window that stores nothing or is about to be closed. The
 * tab's history remembers that the ticket is its own, and a copy of the address does not.
 */
function keepLinkInAddress(store: TicketStore): void {
  const openLink = (): unknown => store.openLink(location.href, history.state === location.hash);
  openLink();
  addEventListener('hashchange', openLink);
  store.subscribe(({ held, offer }, before) => {
    const hash = held?.link ? new URL(held.link).hash : '';
    // The stored ticket arrives just before the address is read.
    if (!before.loaded || offer || (hash === location.hash && hash === history.state)) return;
    history.replaceState(hash, '', location.pathname + location.search + hash);
  });
}

/** Connects this page's line to the browser, for as long as the page lives. */
export function openLine(typedCode: string, line?: LineFigures | null): TicketStore {
  const guest = createGuest({ baseUrl: () => location.origin, storage: browserStorage });
  const joinCode = cleanCode(typedCode);
  const store = createTicketStore({
    guest,
    joinCode,
    line,
    push: localPush,
    alerts: createBrowserAlerts(
      () => words,
      () => location.href,
    ),
  });
  onReturn(store.wake);
  keepLinkInAddress(store);

  addEventListener('beforeunload', (event) => {
    const { held, contact } = store.getState();
    // Plain HTTP has no service worker, so a reload now would leave an error page at the door.
    const stranded = contact === 'offline' && !navigator.serviceWorker?.controller;
    if (stranded && held && isLive(held.ticket.status)) event.preventDefault();
  });
  return store;
}
