import type { AlertAccess, Reminder, Ticket, TicketAlerts } from '@vqc/models';
import { alertNotice, type Notice, ticketNotice, vibrationFor } from '@vqc/ui/alert-wording';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { useWords } from '@/lib/guest-words';
import chimeSound from '../../assets/sounds/chime.wav';
import { playSound } from './sound';

const CHANNEL = 'turn';
const REMINDER = 'reminder:';

/** A reminder's cancellation must not overtake its scheduling. */
let lastReminder: Promise<unknown> = Promise.resolve();

Notifications.setNotificationHandler({
  // With the app open, the live position is better than a reminder.
  handleNotification: async ({ request }) => {
    const show = !request.identifier.startsWith(REMINDER);
    return {
      shouldShowBanner: show,
      shouldShowList: show,
      shouldPlaySound: show,
      shouldSetBadge: false,
    };
  },
});

async function access(): Promise<AlertAccess> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return { notifications: 'granted', sound: true };
  return { notifications: canAskAgain ? 'unasked' : 'denied', sound: true };
}

async function ask(): Promise<void> {
  // Android 13 shows its prompt only once a channel exists. iOS has no channels.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: useWords.getState().channel(),
    importance: Notifications.AndroidImportance.MAX,
  });
  await Notifications.requestPermissionsAsync();
}

async function notify(
  identifier: string,
  { venueId }: Ticket,
  notice: Notice,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  if ((await access()).notifications !== 'granted') return;
  const content = { ...notice, sound: true, data: { venueId } };
  await Notifications.scheduleNotificationAsync({ identifier, content, trigger });
}

function vibrate(onAndOff: number[]): void {
  // Android alternates pauses and buzzes. iOS buzzes for a fixed time, and takes only the pauses.
  const pauses = onAndOff.filter((_, index) => index % 2 === 1).map((pause) => pause + 400);
  Vibration.vibrate([0, ...(Platform.OS === 'ios' ? pauses : onAndOff)]);
}

async function replaceReminder(ticket: Ticket, reminder: Reminder | null): Promise<void> {
  const identifier = REMINDER + ticket.venueId;
  await Notifications.cancelScheduledNotificationAsync(identifier);
  if (!reminder) return Notifications.dismissNotificationAsync(identifier);
  const words = useWords.getState();
  const notice = reminder.chosen
    ? ticketNotice(words, ticket, words.reminder())
    : ticketNotice(words, ticket, words.near(), words.nearAdvice());
  await notify(identifier, ticket, notice, {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.ceil(reminder.delayMs / 1000),
    channelId: CHANNEL,
  });
}

export const ticketAlerts: TicketAlerts = {
  access,
  prepare: ask,
  ask,
  raise: async (ticket, now) => {
    vibrate(vibrationFor(ticket));
    const notice = alertNotice(useWords.getState(), ticket, now);
    await Promise.all([
      playSound(chimeSound),
      notify(ticket.venueId, ticket, notice, { channelId: CHANNEL }),
    ]);
  },
  withdraw: (ticket) => Notifications.dismissNotificationAsync(ticket.venueId),
  remind: (ticket, reminder) => {
    const replaced = lastReminder.then(() => replaceReminder(ticket, reminder));
    lastReminder = Promise.allSettled([replaced]);
    return replaced;
  },
};
