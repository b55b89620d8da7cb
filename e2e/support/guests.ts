import { expect, type Locator, type Page } from '@playwright/test';
import { type NetworkLink, openNetworkLink } from '../../apps/server/test/network-link';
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
