/// <reference lib="webworker" />

/** What a ticket's notification carries. */
export interface TicketLink {
  venueId: string;
  url: string;
  /** Where its page was first opened. Chrome goes on calling the page that, wherever it moves. */
  openedAt: string | undefined;
}

async function showTicket(clients: Clients, link: TicketLink): Promise<void> {
  const pages = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  const page = pages.find(({ url }) => url === link.url || url === link.openedAt);
  // The app may be showing another screen.
  page?.postMessage(link);
  await (page?.focus() ?? clients.openWindow(link.url));
}

/** Makes a tap on a ticket's notification bring that ticket forward, or open it again. */
export function openTicketOnClick(worker: ServiceWorkerGlobalScope): void {
  worker.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(showTicket(worker.clients, event.notification.data));
  });
}
