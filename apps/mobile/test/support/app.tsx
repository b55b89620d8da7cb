import { randomUUID } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { account } from '@/lib/stores';
import { apiAt, newVenue, ok } from '../../../server/test/people';

export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

export { ok };

export const apiWith = (token) => apiAt(serverUrl, token);

/** For the helpers that make people and venues. */
export const host = {
  url: serverUrl,
  async signIn(email = `${randomUUID()}@example.com`) {
    await ok(apiWith(null).requestCode({ email }));
    return ok(apiWith(null).verifyCode({ email, code: '000000' }));
  },
};

/** A new account and its venue, with an `api` that acts as that person on another device. */
export async function newOwner(settings = {}) {
  const { owner, venue } = await newVenue(host, {
    name: 'The Cellar',
    maxCapacity: 20,
    ...settings,
  });
  const { api, ...user } = owner;
  return { user, api, venue };
}

/** Launches the whole app as the system does for a link, signed in if a user is given. */
export function openApp(link, user = null) {
  account.setState({ user });
  // Not renderRouter, whose fake timers would stall real sockets.
  return render(<ExpoRoot context={getMockContext('src/app')} location={link} />);
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
