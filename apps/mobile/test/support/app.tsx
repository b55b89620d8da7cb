import { randomUUID } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { Linking } from 'react-native';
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

/** Launches the whole app by a link, or by its icon given null. Signed in if a user is given. */
export function openApp(link, user = null) {
  account.setState({ user });
  const url = link?.startsWith('/') ? `queuecounter://${link}` : link;
  // Each system has its own way to hand the link over.
  getLinkingURL.mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  // Not renderRouter, whose fake timers would stall real sockets.
  return render(<ExpoRoot context={getMockContext('src/app')} />);
}

export const heading = (name) => screen.findByRole('heading', { name });

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn(email) {
  await type('Email', email);
  await tap('Send code');
  await screen.findByText(/Type 000000/);
  await type('One-time code', '000 000');
  await tap('Sign in');
}
