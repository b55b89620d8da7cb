import type { AlertAccess, Ticket, TicketAlerts } from '@vqc/models';
import { alertNotice, vibrationFor } from './alert-wording';
import type { TicketLink } from './notification-click';

const CALL_NOTES_HZ = [784, 988, 1319, 0, 784, 988, 1319, 0, 784, 988, 1319];
const NUDGE_NOTES_HZ = [988, 784];
const NOTE_SECONDS = 0.18;
const LATEST_CHIME_MS = 2000;

let speaker: AudioContext | undefined;
let tapped = false;
let lastTurn: Promise<unknown> = Promise.resolve();

/** Plain HTTP has no service workers, and Safari on iOS no notifications in a tab. */
function notificationAccess(): AlertAccess['notifications'] {
  if (!('Notification' in window && 'serviceWorker' in navigator)) return 'unavailable';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

async function chime(notesHz: number[]): Promise<void> {
  speaker ??= new AudioContext();
  const dueAt = Date.now();
  // On a page that was never tapped this waits for the first tap, which may be far too late.
  await speaker.resume();
  if (Date.now() - dueAt > LATEST_CHIME_MS) return;

  for (const [index, frequency] of notesHz.entries()) {
    const start = speaker.currentTime + index * NOTE_SECONDS;
    const note = new OscillatorNode(speaker, { type: 'triangle', frequency });
    const volume = new GainNode(speaker);
    volume.gain.setValueAtTime(0.8, start).linearRampToValueAtTime(0, start + NOTE_SECONDS);
    note.connect(volume).connect(speaker.destination);
    note.start(start);
    note.stop(start + NOTE_SECONDS);
  }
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

function notify(ticket: Ticket, now: number, path: string): Promise<void> {
  const { title, body } = alertNotice(ticket, now);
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
export function createBrowserAlerts(pathOf: (ticket: Ticket) => string): TicketAlerts {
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
      await Promise.all([chime(notes), notify(ticket, now, pathOf(ticket))]);
    },
    withdraw: (ticket) =>
      withWorker(async (worker) => {
        for (const shown of await worker.getNotifications({ tag: ticket.venueId })) shown.close();
      }),
  };
}
