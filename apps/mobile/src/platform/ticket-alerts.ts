import type { AlertAccess, Ticket, TicketAlerts } from '@vqc/models';
import { alertNotice, type Notice, reminderNotice, vibrationFor } from '@vqc/ui/alert-wording';
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import chimeSound from '../../assets/sounds/chime.wav';

const CHANNEL = 'turn';
const REMINDER = 'reminder:';

let player: AudioPlayer | undefined;
/** A reminder's cancellation must not overtake its scheduling. */
let lastReminder: Promise<unknown> = Promise.resolve();

Notifications.setNotificationHandler({
  // With the app open, the live position is better than a reminder from the estimate.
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
    name: 'Your turn in line',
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

async function chime(): Promise<void> {
  // Until a mode is set, iOS mutes the chime with the ring switch and stops the guest's music.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  player ??= createAudioPlayer(chimeSound);
  await player.seekTo(0);
  player.play();
}

function vibrate(onAndOff: number[]): void {
  // Android alternates pauses and buzzes. iOS buzzes for a fixed time, and takes only the pauses.
  const pauses = onAndOff.filter((_, index) => index % 2 === 1).map((pause) => pause + 400);
  Vibration.vibrate([0, ...(Platform.OS === 'ios' ? pauses : onAndOff)]);
}

async function replaceReminder(ticket: Ticket, delayMs: number | null): Promise<void> {
  const identifier = REMINDER + ticket.venueId;
  await Notifications.cancelScheduledNotificationAsync(identifier);
  if (delayMs === null) return Notifications.dismissNotificationAsync(identifier);
  await notify(identifier, ticket, reminderNotice(ticket), {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.round(delayMs / 1000),
    channelId: CHANNEL,
  });
}

export const ticketAlerts: TicketAlerts = {
  access,
  prepare: ask,
  ask,
  raise: async (ticket, now) => {
    vibrate(vibrationFor(ticket));
    const notice = alertNotice(ticket, now);
    await Promise.all([chime(), notify(ticket.venueId, ticket, notice, { channelId: CHANNEL })]);
  },
  withdraw: (ticket) => Notifications.dismissNotificationAsync(ticket.venueId),
  remind: (ticket, delayMs) => {
    const replaced = lastReminder.then(() => replaceReminder(ticket, delayMs));
    lastReminder = Promise.allSettled([replaced]);
    return replaced;
  },
};
