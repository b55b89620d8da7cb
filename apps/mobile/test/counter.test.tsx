import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { palettes } from '@vqc/ui/palette';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AccessibilityInfo, Platform, Vibration } from 'react-native';
import { account, loadStores } from '@/lib/stores';
import { openNetworkLink } from '../../server/test/network-link';
import { newGuest } from '../../server/test/people';
import { host, newOwner, ok, openApp, serverUrl, tap, type } from './support/app';

async function openCounter(present) {
  const { user, api, venue } = await newOwner();
  const count = (delta) =>
    ok(api.press(venue, { delta, kind: delta > 0 ? 'in' : 'out', deviceId: 'side' }));
  await count(present);
  openApp(`/venues/${venue.id}/counter`, user);
  await screen.findByText('Live');
  const reaches = (figures) =>
    waitFor(async () => expect(await ok(api.getVenue(venue))).toMatchObject(figures));
  return { count, reaches };
}

test('vibrates once for each crossing while the Counter shows, and speaks the count', async () => {
  const buzz = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const { count, reaches } = await openCounter(20);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await tap('+1 in');
  await tap('+1 in');
  await reaches({ present: 22 });
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('22 inside, Over by 2'),
  );
  expect(screen.getByTestId('count-circle')).toHaveStyle({ backgroundColor: palettes.light.stop });
  expect(notificationAsync.mock.calls).toEqual([['error']]);
  expect(buzz.mock.calls).toEqual(Platform.OS === 'android' ? [[400]] : []);

  await count(-2);
  await screen.findByText('Full');
  await count(1);
  await screen.findByText('Over by 1');
  expect(notificationAsync).toHaveBeenCalledTimes(2);

  await tap('Settings', 'tab');
  await screen.findByLabelText('Door name');
  await count(-1);
  await count(5);
  await screen.findByText('Over by 5', { includeHiddenElements: true });
  expect(notificationAsync).toHaveBeenCalledTimes(2);
});

test('two thumbs each count once, on the key under them', async () => {
  const { reaches } = await openCounter(5);
  const layout = { x: 0, y: 0, width: 300, height: 300 };
  fireEvent(screen.getByTestId('pad'), 'layout', { nativeEvent: { layout } });
  const land = (...changedTouches) =>
    fireEvent(screen.getByTestId('touch-layer'), 'touchStart', { nativeEvent: { changedTouches } });
  const thumb = (identifier, timestamp, locationY) => ({
    identifier,
    timestamp,
    locationX: 50,
    locationY,
  });

  land(thumb(0, 1, 20), thumb(1, 1, 280));
  land(thumb(1, 1, 280));
  land(thumb(1, 2, 100), thumb(2, 2, -40));
  await reaches({ present: 6, sessionEntries: 7, sessionExits: 1 });
});

test('undoes, recounts and resets', async () => {
  const { reaches } = await openCounter(5);
  await tap('−1 out');
  await tap('Undo −1');
  await tap('Recount');
  await type('People inside', '12');
  await tap('Set the count');
  await reaches({ present: 12, sessionEntries: 5, sessionExits: 0 });
  await tap('Reset');
  await tap('Reset to 0');
  await screen.findByText('20 free');
  await tap('−1 out');
  await screen.findByText('Already at 0');
});

test('presses made with no signal outlast a forced quit, and count once', async () => {
  const link = await openNetworkLink(serverUrl);
  const { user, api, venue } = await newOwner();
  const launch = () => openApp(`/venues/${venue.id}/counter`, user);
  try {
    account.setState({ serverUrl: link.url });
    launch();
    await screen.findByText('Live');
    link.set('dead');
    for (const key of ['+1 in', '+1 in', '+1 in', '−1 out']) await tap(key);
    await screen.findByText('Offline — 4 pending');

    // Only what has reached the disk by now survives.
    const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    screen.unmount();
    account.setState({ user: null });
    await waitFor(async () =>
      expect(`${await AsyncStorage.getAllKeys()}`).not.toContain('vqc.venue.'),
    );
    await AsyncStorage.multiSet(disk);
    await loadStores();

    launch();
    await screen.findByText('Offline — 4 pending');
    expect(screen.getByTestId('count')).toHaveTextContent('2');
    link.set('good');
    await screen.findByText('Live');
    expect(await ok(api.getVenue(venue))).toMatchObject({ present: 2, sessionEntries: 3 });
  } finally {
    link.close();
  }
});

test('a forgotten reset is asked about, while the keys go on counting', async () => {
  const { user, api, venue } = await newOwner();
  await ok(api.press(venue, { delta: 15, kind: 'in', deviceId: 'side', ageMs: 20 * 3_600_000 }));
  openApp(`/venues/${venue.id}/counter`, user);
  await screen.findByText('Start a new night?');
  await tap('+1 in');
  await tap('Yes');
  await screen.findByText('19 free');
  expect((await ok(api.listSessions(venue))).sessions).toMatchObject([{ entries: 15 }]);
});

test('it tells of guests on their way, and of newcomers who walk past the line', async () => {
  const { user, api, venue } = await newOwner({ queueOpen: true, groupSize: 2 });
  await ok(api.press(venue, { delta: 20, kind: 'in', deviceId: 'side' }));
  for (let place = 0; place < 3; place += 1) await newGuest(host, venue);
  await ok(api.callGroup(venue));
  openApp(`/venues/${venue.id}/counter`, user);
  await screen.findByText('2 on their way');
  await tap('−1 out');
  await tap('Let them join');
  await screen.findByText('Queue open');
  expect(screen.queryByText(/walking past/)).toBeNull();
});
