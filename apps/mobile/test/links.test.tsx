import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { heading, host, newOwner, ok, openApp, signIn, tap, type } from './support/app';

const openLine = () => newOwner({ queueOpen: true, queueBelowCapacity: true });

test.each([
  ["the server's", ({ link }) => link],
  ["the app's own", ({ code }) => `queuecounter://invite/${code}`],
])('%s invite link leads through Sign in to the venue', async (_kind, linkOf) => {
  const { api, venue } = await newOwner();
  openApp(linkOf(await ok(api.createInvite(venue, { role: 'staff' }))));
  await signIn((await host.signIn()).email);
  await tap('Join venue');
  await screen.findByRole('tab', { name: 'Counter' });
  expect(screen.queryByRole('tab', { name: 'Staff' })).toBeNull();
});

test.each([
  ["the server's", ({ joinUrl }) => joinUrl],
  ["the app's own", ({ joinCode }) => `queuecounter://j/${joinCode}`],
])('%s join link opens Customer Join', async (_kind, linkOf) => {
  const { venue } = await openLine();
  openApp(linkOf(venue));
  expect(await screen.findByRole('button', { name: 'Join line' })).toBeOnTheScreen();
});

test('links reach an app that is already open', async () => {
  const { api, venue } = await openLine();
  const listen = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
  const follow = (url) => act(() => listen.mock.lastCall[1]({ url }));
  openApp(null, await host.signIn());
  await heading('No venues yet');

  await follow((await ok(api.createInvite(venue, { role: 'staff' }))).link);
  await screen.findByRole('button', { name: 'Join venue' });
  await follow(venue.joinUrl);
  expect(await screen.findByRole('button', { name: 'Join line' })).toBeOnTheScreen();
});

test("Join a line scans a venue's poster, and no other QR", async () => {
  const { venue } = await openLine();
  openApp(null);
  await tap('Join a line');
  const camera = await screen.findByTestId('camera');
  fireEvent(camera, 'barcodeScanned', { data: 'WIFI:S:Guests;;' });
  await screen.findByText(/^That QR is not for a line/);
  // A camera reports a QR for as long as it is in view.
  await waitFor(() => {
    fireEvent(camera, 'barcodeScanned', { data: venue.joinUrl });
    expect(screen.getByRole('button', { name: 'Join line' })).toBeOnTheScreen();
  });
});

test('with the camera denied, Join a line takes a typed code', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  const { venue } = await openLine();
  openApp('/join');
  await heading('The camera is not available');
  await type('Venue code', venue.joinCode);
  await tap('Find the line');
  expect(await screen.findByRole('button', { name: 'Join line' })).toBeOnTheScreen();
});
