import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform, Share, Vibration } from 'react-native';
import '@/platform/system-links';
import { launch } from '@/lib/guest';
import { ticketStores } from '@/routes/customer/ticket-stores';
import { apiWith, heading, host, newOwner, ok, openApp, tap, type } from './support/app';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(() => []),
}));

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const [[tapNotification]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
const play = jest.fn();
/** What the phone has shown or will show, by identifier. */
const scheduled = new Map();

function answerPromptWith(status) {
  const permit = (now) =>
    Notifications.getPermissionsAsync.mockResolvedValue({
      canAskAgain: now !== 'denied',
      granted: now === 'granted',
    });
  permit('undetermined');
  Notifications.requestPermissionsAsync.mockImplementation(async () => permit(status));
}

function quitApp() {
  screen.unmount();
  for (const store of ticketStores.values()) store.close();
  ticketStores.clear();
  launch.ticketShown = false;
}

async function lineOf(length) {
  const { api, venue } = await newOwner({ queueOpen: true, queueBelowCapacity: true });
  for (let place = 0; place < length; place++) {
    const { token } = await ok(apiWith(null).startGuest());
    await ok(apiWith(token).joinLine({ joinCode: venue.joinCode }));
  }
  return { api, venue };
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduled.clear();
  getLocales.mockReturnValue([{ languageTag: 'en-GB' }]);
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  createAudioPlayer.mockReturnValue({ seekTo: async () => {}, play });
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduled.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    scheduled.delete(id),
  );
});

afterEach(() => {
  for (const store of ticketStores.values()) store.close();
});

test('a guest is reminded while locked, told to head back, and called', async () => {
  const { api, venue } = await lineOf(3);
  answerPromptWith('granted');
  openApp('/');
  await tap('Join a line');
  await type('Venue code', ` ${venue.joinCode.toLowerCase()} `);
  await tap('Find the line');
  await tap('Join line');
  await screen.findByLabelText('Position 4');
  await screen.findByText('Keep this screen open');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  await waitFor(() => expect(scheduled.size).toBe(1));
  const [reminder] = scheduled.values();
  expect(reminder).toMatchObject({
    content: { title: 'Your turn is near', sound: true },
    trigger: { type: 'timeInterval', seconds: 120, channelId: 'turn' },
  });
  expect(await handleNotification({ request: reminder })).toMatchObject({
    shouldShowBanner: false,
  });

  const titles = () => [...scheduled.values()].map(({ content }) => content.title);
  await ok(api.callGroup(venue));
  await heading('Head back now');
  await waitFor(() => expect(titles()).toEqual(['Head back now']));

  await tap('Back');
  await screen.findByLabelText('Venue code');
  await ok(api.callGroup(venue));
  await waitFor(() => expect(titles()).toEqual(['It’s your turn']));
  const [request] = scheduled.values();
  expect(request.content.body).toMatch(/^The Cellar, ticket #004\. Be at the entrance by \d+:\d\d/);
  expect(await handleNotification({ request })).toMatchObject({ shouldShowBanner: true });
  expect(play).toHaveBeenCalledTimes(2);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(Vibration.vibrate).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? [0, 600, 600, 600] : [0, 500, 200, 500, 200, 500, 200, 500],
  );

  tapNotification({ notification: { request } });
  await heading('It’s your turn');
  await screen.findByText(/^(5:00|4:\d\d)$/);
});

test('with notifications denied the screen says so, and a call still sounds', async () => {
  const { api, venue } = await lineOf(0);
  answerPromptWith('denied');
  openApp(`/j/${venue.joinCode}`);
  await tap('Join line');
  await screen.findByText('Notifications are off, so your call shows only here.');
  await ok(api.callGroup(venue));
  await screen.findByTestId('green');
  await waitFor(() => expect(play).toHaveBeenCalledTimes(1));
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a relaunch or a tapped reminder returns to the ticket, and leaving cancels the reminder', async () => {
  const { venue } = await lineOf(3);
  answerPromptWith('granted');
  openApp(`/j/${venue.joinCode}`);
  await tap('Join line');
  await screen.findByLabelText('Position 4');
  await waitFor(() => expect(scheduled.size).toBe(1));
  quitApp();

  // Someone who is signed in would otherwise start at their venues.
  const [request] = scheduled.values();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  openApp(null, await host.signIn());
  await screen.findByLabelText('Position 4');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  quitApp();

  openApp(null);
  await tap('Leave line');
  await tap('Yes, leave');
  await heading('You left the line');
  await waitFor(() => expect(scheduled.size).toBe(0));
});

test('"Remind me" schedules a notification for the time to look again, in the phone’s language', async () => {
  const { api, venue } = await lineOf(15);
  await ok(api.press(venue, { delta: 20, kind: 'in', deviceId: 'side', ageMs: 20 * 60_000 }));
  answerPromptWith('granted');
  getLocales.mockReturnValue([{ languageTag: 'fi-FI' }, { languageTag: 'de-AT' }]);
  openApp(`/j/${venue.joinCode}`);
  await tap('Jetzt anstellen');
  await tap('Erinnere mich');
  await screen.findByText(/^Erinnerung um \d+:\d\d$/);

  await waitFor(() =>
    expect([...scheduled.values()][0].content.title).toBe('Schau auf dein Ticket'),
  );
  const store = ticketStores.get(venue.joinCode);
  const dueInMs = Date.parse(store.getState().held.ticket.lookAgainAt) - store.now();
  expect(Math.abs([...scheduled.values()][0].trigger.seconds - dueInMs / 1000)).toBeLessThan(30);

  await tap('Sprache: Deutsch');
  await tap('العربية');
  await heading('أنت في الطابور');
});

test('a ticket is sent by its link, which opens it on another phone after a question', async () => {
  const { api, venue } = await lineOf(3);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  openApp(`/j/${venue.joinCode}`);
  await tap('Join line');
  await tap('Send my ticket');
  await waitFor(() => expect(share).toHaveBeenCalled());
  quitApp();
  await AsyncStorage.setItem('vqc.guest', '{"format":1,"token":null,"tickets":[]}');

  openApp(share.mock.calls[0][0].message);
  await heading('Ticket #004');
  await tap('Use this ticket');
  await screen.findByLabelText('Position 4');
  await ok(api.callGroup(venue));
  await ok(api.callGroup(venue));
  await tap('I’m running late');
  await tap('Yes, I’m running late');
  await heading('Your place is kept');
});
