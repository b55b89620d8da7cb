import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { account } from '@/lib/stores';
import { newOwner, ok, openApp, serverUrl, signIn, tap, type } from './support/app';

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

test('an invite goes to the share sheet, and says so if that fails', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { user, api, venue } = await newOwner();
  openApp(`/venues/${venue.id}/staff`, user);
  await tap('Invite');
  await tap('Create invite');
  await waitFor(() => expect(share).toHaveBeenCalledTimes(1));
  const { invites } = await ok(api.listInvites(venue));
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(invites[0].link) });

  share.mockRejectedValue(new Error('No activity found'));
  await tap('Share invite');
  await screen.findByText(/^Could not share/);
});

test('a venue is deleted after its name is typed', async () => {
  const { user, api, venue } = await newOwner();
  openApp(`/venues/${venue.id}/settings`, user);
  await tap('Delete venue');
  await type('Venue name', 'the cellar');
  fireEvent(screen.getByLabelText('Venue name'), 'submitEditing');
  await screen.findByText('No venues yet');
  expect(await ok(api.listVenues())).toEqual({ venues: [] });
});
