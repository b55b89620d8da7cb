import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { newOwner, ok, openApp, tap } from './support/app';

jest.mock('../assets/sounds/admit.wav', () => 'admit.wav');
jest.mock('../assets/sounds/wait.wav', () => 'wait.wav');
jest.mock('../assets/sounds/stop.wav', () => 'stop.wav');

let played = [];

beforeEach(() => {
  jest.clearAllMocks();
  played = [];
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  createAudioPlayer.mockImplementation((sound) => ({
    seekTo: async () => {},
    play: () => played.push(sound),
  }));
});

async function newDoor() {
  const { user, api, venue } = await newOwner({ groupSize: 1 });
  const tickets = [await ok(api.issueTicket(venue)), await ok(api.issueTicket(venue))];
  const reaches = (figures) =>
    waitFor(async () => expect(await ok(api.getVenue(venue))).toMatchObject(figures));
  return { user, api, venue, tickets, reaches };
}

test('a door pass counts, calls, lights the torch and admits a no-show, all on Scan', async () => {
  const { api, venue, tickets, reaches } = await newDoor();
  const { code } = await ok(api.createPass(venue, { kind: 'door', name: 'Agency' }));
  openApp(`/pass/${code}`);
  await tap('Queue', 'tab');
  await tap('Scan');
  for (const key of ['+1 in', '+1 in', '−1 out']) await tap(key);
  await screen.findByText('1 of 20 inside');
  await tap(/^Call next group/);
  await reaches({ present: 1, calledPeople: 1 });

  await tap('Turn the torch on');
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);

  await ok(api.markNoShow(venue, { ticketIds: [tickets[0].id] }));
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: tickets[0].token });
  await tap('Admit anyway');
  await screen.findByText('That makes 2 of 20 inside.');
  await tap('Yes, admit');
  await screen.findByText('Admit #001');
  await reaches({ present: 2 });
});

test('a hardware scanner is heard on each screen, and each colour has its own signal', async () => {
  const { user, api, venue, tickets, reaches } = await newDoor();
  await ok(api.callGroup(venue));
  openApp(`/venues/${venue.id}/settings`, user);
  await tap('Hardware scanner', 'switch');

  async function scan({ token }, result) {
    const nativeEvent = { text: token.toLowerCase() };
    fireEvent(await screen.findByLabelText('Hardware scanner'), 'submitEditing', { nativeEvent });
    await screen.findByText(result);
    await tap('Next guest');
  }
  await tap('Counter', 'tab');
  await scan(tickets[0], 'Admit #001');
  await tap('Queue', 'tab');
  await scan(tickets[1], /^Not called yet/);
  await tap('Scan');
  await screen.findByTestId('camera');
  await scan(tickets[0], /^Already used at/);

  await reaches({ present: 1 });
  expect(played).toEqual(['admit.wav', 'wait.wav', 'stop.wav']);
  if (Platform.OS === 'ios') {
    expect(notificationAsync.mock.calls.flat()).toEqual(['success', 'warning', 'error']);
  } else {
    expect(Vibration.vibrate.mock.calls.flat()).toEqual([
      [0, 80],
      [0, 120, 120, 120],
      [0, 450, 120, 450],
    ]);
  }
});
