import type { AlertAccess, Ticket, TicketAlerts } from '@vqc/models';
import { alertNotice, type Notice, ticketNotice, vibrationFor } from './alert-wording';
import { calendarEntry } from './calendar-entry';
import { chime } from './chime';
import type { Words } from './guest-words';
import type { TicketLink } from './notification-click';

const CALL_NOTES_HZ = [784, 988, 1319, 0, 784, 988, 1319, 0, 784, 988, 1319];
const NUDGE_NOTES_HZ = [988, 784];

let tapped = false;
let lastTurn: Promise<unknown> = Promise.resolve();

/** Plain HTTP has no service workers, and Safari on iOS no notifications in a tab. */
function notificationAccess(): AlertAccess['notifications'] {
  if (!('Notification' in window && 'serviceWorker' in navigator)) return 'unavailable';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

/**
 * Notifications go through the service worker, because `new Notification` throws in Chrome on
 * Android. They take turns, so that withdrawing an old one cannot close its successor.
 */
async function withWorker(
  step: (worker: ServiceWorkerRegistration) => Promise<void>,
): Promise<void> {
  if (notificationAccess() !== 'granted') return;
  const turn = lastTurn.then(() => navigator.serviceWorker.ready).then(step);
  lastTurn = Promise.allSettled([turn]);
  await turn;
}

function notify(ticket: Ticket, { title, body }: Notice, path: string): Promise<void> {
  const data: TicketLink = {
    venueId: ticket.venueId,
    url: new URL(path, location.href).href,
    openedAt: performance.getEntriesByType('navigation')[0]?.name,
  };
  const options = {
    body,
    tag: ticket.venueId,
    renotify: true,
    requireInteraction: ticket.status === 'called',
    vibrate: vibrationFor(ticket),
    data,
  };
  return withWorker((worker) => worker.showNotification(title, options));
}

async function unlockSound(): Promise<void> {
  tapped = true;
  chime([]).catch(console.warn);
}

/** `pathOf` names the page that a tap on a notification leads to. */
export function createBrowserAlerts(
  words: () => Words,
  pathOf: (ticket: Ticket) => string,
): TicketAlerts {
  return {
    access: async () => ({ notifications: notificationAccess(), sound: tapped }),
    prepare: unlockSound,
    ask: async () => {
      unlockSound();
      if (notificationAccess() === 'unasked') await Notification.requestPermission();
    },
    raise: async (ticket, now) => {
      navigator.vibrate?.(vibrationFor(ticket));
      const notes = ticket.status === 'called' ? CALL_NOTES_HZ : NUDGE_NOTES_HZ;
      const notice = alertNotice(words(), ticket, now);
      await Promise.all([chime(notes), notify(ticket, notice, pathOf(ticket))]);
    },
    addToCalendar: (ticket, at, link = location.href) => {
      const notice = ticketNotice(words(), ticket, words().reminder());
      const entry = calendarEntry(`${ticket.id}-${ticket.lookAgainAt}`, at, notice, link);
      const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(entry)}`;
      Object.assign(document.createElement('a'), { href, download: 'ticket.ics' }).click();
    },
    withdraw: (ticket) =>
      withWorker(async (worker) => {
        for (const shown of await worker.getNotifications({ tag: ticket.venueId })) shown.close();
      }),
  };
}
