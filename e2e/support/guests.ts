import { expect, type Locator, type Page } from '@playwright/test';
import { MINUTE_MS, type Venue } from '@vqc/models';
import { type NetworkLink, openNetworkLink } from '../../apps/server/test/network-link';
import {
  count,
  newGuest,
  newVenue,
  OPEN_LINE,
  ok,
  type Person,
} from '../../apps/server/test/people';
import type { ServerProcess } from '../../apps/server/test/server-process';
import { test as base } from './fixtures';
import { button } from './queue-locators';
import { readQr } from './read-qr';

/** Adds `link`, a way to the server that the test can break and measure. */
export const guestTest = base.extend<{ link: NetworkLink }>({
  link: async ({ server }, use) => {
    const link = await openNetworkLink(server.url);
    await use(link);
    link.close();
  },
});

export { button };
export const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name });
export const ticketQr = (page: Page): Locator => page.getByRole('img', { name: 'Ticket QR code' });
export const position = (page: Page, place: number): Locator =>
  page.getByRole('img', { name: `Position ${place}`, exact: true });

export async function joinLine(page: Page): Promise<void> {
  await button(page, 'Join line').click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
}

/** Waits until the page could open again with no network. */
export function keptForOffline(page: Page): Promise<void> {
  return expect.poll(() => page.evaluate('navigator.serviceWorker.controller !== null')).toBe(true);
}

/** The app draws its QR a moment after the rest of the ticket. */
export async function readTicketQr(page: Page): Promise<string | undefined> {
  await expect.poll(() => readQr(ticketQr(page))).toBeDefined();
  return readQr(ticketQr(page));
}

/** The two that draw a guest's screens, with what their addresses start with. */
export const RENDERERS = [
  ['guest page', ''],
  ['app', '/app'],
] as const;

export const SMALL_PHONE = { width: 360, height: 640 };

/** A full club with a long line, open for long enough to have a forecast. */
export async function busyNight(
  server: ServerProcess,
  name = 'The Lantern',
): Promise<{ owner: Person; venue: Venue }> {
  const night = await newVenue(server, { ...OPEN_LINE, name, maxCapacity: 60 });
  const { owner, venue } = night;
  for (let press = 0; press < 3; press++) await ok(count(owner.api, venue, 20));
  await Promise.all(Array.from({ length: 40 }, () => newGuest(server, venue)));
  await server.advance(20 * MINUTE_MS);
  return night;
}

export async function pickLanguage(page: Page, name: string): Promise<void> {
  if (!page.url().includes('/app/')) {
    await page.getByRole('combobox').selectOption({ label: name });
    return;
  }
  await button(page, /^Language/).click();
  await button(page, name).click();
}

/** An init script: the browser of someone who has blocked site data. */
export const BLOCK_STORAGE = `
  for (const name of ['localStorage', 'sessionStorage']) {
    Object.defineProperty(window, name, { get() { throw new DOMException('Denied', 'SecurityError'); } });
  }
`;
