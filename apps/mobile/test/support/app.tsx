import { randomUUID } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createApi } from '@vqc/api';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { account } from '@/lib/stores';

export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

export const apiWith = (token) => createApi({ baseUrl: () => serverUrl, token: () => token });

/** The data of a call that must succeed. */
export async function ok(call) {
  const [error, data] = await call;
  if (error) throw new Error(error.message);
  return data;
}

/** A new account, with an `api` that acts as that person on another device. */
export async function newUser() {
  const email = `${randomUUID()}@example.com`;
  await ok(apiWith(null).requestCode({ email }));
  const user = await ok(apiWith(null).verifyCode({ email, code: '000000' }));
  return { user, api: apiWith(user.token) };
}

/** A new account and its venue. */
export async function newOwner(settings = {}) {
  const { user, api } = await newUser();
  const defaults = { name: 'The Cellar', maxCapacity: 20, groupSize: 3, arrivalWindowMin: 5 };
  const { id } = await ok(api.createVenue(defaults));
  return { user, api, venue: await ok(api.changeVenue({ id }, settings)) };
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
