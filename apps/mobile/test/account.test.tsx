import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking, Modal, Platform, Share } from 'react-native';
import { account } from '@/lib/stores';
import { host, newOwner, ok, openApp, serverUrl, tap, type } from './support/app';

let mockLaunchUrl = null;
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `queuecounter://${path}`,
  getLinkingURL: () => mockLaunchUrl,
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));

const heading = (name) => screen.findByRole('heading', { name });

/** Each system has its own way to hand over the link that launched the app. */
function launchByLink(url) {
  mockLaunchUrl = url;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  openApp(undefined);
}

async function signIn(email) {
  await type('Email', email);
  await tap('Send code');
  await screen.findByText(/Type 000000/);
  await type('One-time code', '000 000');
  await tap('Sign in');
}

test('an owner signs in, creates a venue and lands on its Counter', async () => {
  openApp('/');
  await tap('I run a venue');
  await signIn(` New-${Platform.OS}@Example.com `);
  await tap('Create a venue');
  await type('Name', 'Dock');
  await type('Max capacity', '0');
  await tap('Create venue');
  await screen.findByText('Max capacity must be a whole number from 1 to 100000');
  await type('Max capacity', '1,200');
  await tap('Create venue');
  await screen.findByText('1,200 free');
});

test('Welcome changes the server, and only to one that answers', async () => {
  openApp('/');
  await tap(/^Server/);
  await type('Server address', 'not an address');
  await tap('Use this server');
  await screen.findByText(/^Type an address like/);
  expect(account.getState().serverUrl).toBeNull();

  await type('Server address', ` ${serverUrl.toUpperCase()}/app/ `);
  await tap('Use this server');
  await waitFor(() => expect(account.getState().serverUrl).toBe(serverUrl));
});

test('an invite goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { user, api, venue } = await newOwner();
  openApp(`/venues/${venue.id}/staff`, user);
  await tap('Invite');
  await tap('Create invite');
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
  const { invites } = await ok(api.listInvites(venue));
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(invites[0].link) });
});

test.each([
  ["the server's", ({ link }) => link],
  ["the app's own", ({ code }) => `queuecounter://invite/${code}`],
])('%s invite link leads through Sign in to the venue', async (_kind, linkOf) => {
  const { api, venue } = await newOwner();
  launchByLink(linkOf(await ok(api.createInvite(venue, { role: 'staff' }))));
  await signIn((await host.signIn()).email);
  await tap('Join venue');
  await screen.findByRole('tab', { name: 'Counter' });
  expect(screen.queryByRole('tab', { name: 'Staff' })).toBeNull();
});

test.each([
  ["the server's", ({ joinUrl }) => joinUrl],
  ["the app's own", ({ joinCode }) => `queuecounter://j/${joinCode}`],
])('%s join link opens Customer Join', async (_kind, linkOf) => {
  const { venue } = await newOwner({ queueOpen: true, queueBelowCapacity: true });
  launchByLink(linkOf(venue));
  expect(await screen.findByRole('button', { name: 'Join line' })).toBeOnTheScreen();
});

test('the back button closes a sheet, asks before dropping a form, and ends at the Counter', async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const back = () => act(async () => [...handlers].reverse().some((handler) => handler()));
  const { user, venue } = await newOwner();
  openApp(`/venues/${venue.id}/settings`, user);
  await tap(/^Edit venue/);
  await type('Name', 'Half typed');

  await back();
  await heading('Discard your changes?');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typed');

  await back();
  await tap('Discard');
  await heading('Settings');
  await back();
  await screen.findByRole('tab', { name: 'Counter', selected: true });
});
