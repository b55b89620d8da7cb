import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal, Share } from 'react-native';
import { heading, newOwner, ok, openApp, tap, type } from './support/app';

test('an administrator makes a pass, shares it and removes it', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { user, api, venue } = await newOwner();
  openApp(`/venues/${venue.id}/staff`, user);
  await tap('New pass');
  await type('Pass name', 'Side');
  await type('Hours', 'all night');
  await tap('Create pass');
  await screen.findByText('Type a whole number from 1 to 744');
  await type('Hours', ' ٨ ');
  await tap('Create pass');
  await tap('Share pass');
  const [pass] = (await ok(api.listPasses(venue))).passes;
  expect(Math.round((Date.parse(pass.expiresAt) - Date.now()) / 3_600_000)).toBe(8);
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(pass.link) });

  await tap('Done');
  await tap('Remove Side');
  await heading('Remove this pass?');
  fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name: 'Remove' }));
  await waitFor(async () => expect(await ok(api.listPasses(venue))).toEqual({ passes: [] }));
});

test('a typed code lands on the Counter, is kept on the phone, and ends when it is removed', async () => {
  const { api, venue } = await newOwner();
  const pass = await ok(api.createPass(venue, { kind: 'door', name: 'Side' }));
  openApp('/');
  await tap('I have an invite');
  await type('Invite code', pass.code.toLowerCase().replace(/..../g, '$& '));
  await tap('Continue');
  await screen.findByText('20 free');
  expect(screen.queryByRole('tab', { name: 'Analytics' })).toBeNull();
  const { state } = JSON.parse(await AsyncStorage.getItem('vqc.account'));
  expect(state.pass).toMatchObject({ name: 'Side', venueId: venue.id });

  await ok(api.removePass({ id: venue.id, passId: pass.id }));
  await heading('Access removed');
  await tap('Done');
  await screen.findByRole('button', { name: 'I run a venue' });
});

test("a sensor's link gives its command", async () => {
  const { api, venue } = await newOwner();
  const { link } = await ok(api.createPass(venue, { kind: 'sensor', name: 'Gate' }));
  openApp(link);
  await tap('Get the command');
  await screen.findByText(new RegExp(`^curl .*/venues/${venue.id}/count `));
});
