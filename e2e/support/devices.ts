import type { BrowserContextOptions } from '@playwright/test';
import type { SignIn } from '@vqc/models';

/** Options for a browser in which this person has already signed in. */
export function signedIn(origin: string, { token, userId, email }: SignIn): BrowserContextOptions {
  const value = JSON.stringify({ state: { user: { token, userId, email } }, version: 1 });
  const origins = [{ origin, localStorage: [{ name: 'vqc.account', value }] }];
  return { storageState: { cookies: [], origins } };
}

/** The address of one of a venue's screens in the app. */
export function screenOf(venue: { id: string }, screen: string): string {
  return `/app/venues/${venue.id}/${screen}`;
}
