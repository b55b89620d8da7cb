// Draws the README's picture from the demo's sample venue.
import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { SAMPLE_EMAIL } from '../apps/server/src/app/demo/seed';
import { root } from '../scripts/lib/commands.js';
import { expect, newPerson, ok, screenOf, test } from './support';

/** Long enough for a chart or a sheet to finish moving. */
const SETTLE_MS = 1000;

async function picture(page: Page, sign: Locator): Promise<Buffer> {
  await expect(sign.first()).toBeVisible();
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

function sideBySide(phones: Buffer[]): string {
  const style = 'width: 300px; border-radius: 24px; border: 1px solid #5b4276';
  const images = phones.map(
    (png) => `<img style="${style}" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  return `<main style="display: inline-flex; gap: 16px">${images.join('')}</main>`;
}

test.use({ command: 'demo' });

test('pictures', async ({ server, device }) => {
  const owner = await newPerson(server, SAMPLE_EMAIL);
  const [venue] = (await ok(owner.api.listVenues())).venues;
  const { page } = await device({ user: owner, path: screenOf(venue, 'counter') });
  const counter = await picture(page, page.getByText('Live', { exact: true }));

  const { page: guest } = await device({
    path: `/j/${venue.joinCode}`,
    permissions: ['notifications'],
  });
  await guest.getByRole('button', { name: 'Join line' }).click();
  const ticket = await picture(guest, guest.getByRole('img', { name: 'Ticket QR code' }));

  await page.getByRole('tab', { name: 'Queue' }).click();
  const queue = await picture(page, page.getByTestId('place-1'));

  await page.getByRole('tab', { name: 'Analytics' }).click();
  await page.getByRole('tab', { name: 'Sessions' }).click();
  const sessions = await picture(page, page.getByRole('table', { name: 'Sessions' }));

  const { page: sheet } = await device({
    viewport: { width: 1400, height: 800 },
    colorScheme: 'light',
  });
  await sheet.setContent(sideBySide([counter, queue, ticket, sessions]));
  await sheet
    .locator('main')
    .screenshot({ path: join(root, 'docs/pictures/overview.png'), omitBackground: true });
});
