import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, newGuest, newVenue, OPEN_LINE, ok } from './support';
import {
  button,
  heading,
  joinLine,
  keptForOffline,
  position,
  RENDERERS,
  guestTest as test,
} from './support/guests';

/** Does to the page what Chrome's translator does. */
function translate() {
  const walker = document.createTreeWalker(document.querySelector('main'), NodeFilter.SHOW_TEXT);
  const texts = [];
  while (walker.nextNode()) texts.push(walker.currentNode);
  for (const text of texts) {
    text.replaceWith(Object.assign(document.createElement('font'), { textContent: text.data }));
  }
}

for (const [where, prefix] of RENDERERS) {
  test.describe(where, () => {
    const pathOf = (venue) => `${prefix}/j/${venue.joinCode}`;

    test('a ticket follows a server that was restored from a backup', async ({
      server,
      device,
    }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      const { page } = await device({ path: pathOf(venue) });
      await joinLine(page);
      const backup = join(server.env.DATA_DIR, 'copy.db');
      expect((await server.run('backup', backup)).code).toBe(0);
      for (let guest = 0; guest < 5; guest++) await newGuest(server, venue);
      await ok(owner.api.changeQueue(venue, { notice: 'After the backup' }));
      await expect(page.getByText('After the backup')).toBeVisible();

      await server.program.stop();
      expect((await server.run('restore', backup)).code).toBe(0);
      await server.start();
      await ok(owner.api.callGroup(venue));
      await expect(heading(page, 'It’s your turn')).toBeVisible();
      await expect(page.getByText('After the backup')).toHaveCount(0);
    });

    test('a ticket that the browser has translated goes on changing', async ({
      server,
      device,
    }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      for (let ahead = 0; ahead < 4; ahead++) await newGuest(server, venue);
      const { page } = await device({ path: pathOf(venue) });
      await joinLine(page);
      await page.evaluate(translate);
      await ok(owner.api.callGroup(venue));
      await expect(position(page, 2)).toHaveText(/^Position ?2$/);
      await expect(page.getByRole('heading', { level: 2 })).toHaveText('Head back now');
      await page.evaluate(translate);
      await ok(owner.api.callGroup(venue));
      await expect(heading(page, 'It’s your turn')).toBeVisible();
      await page.evaluate(translate);
      await expect(page.getByRole('timer')).not.toHaveText(
        await page.getByRole('timer').textContent(),
      );
    });

    test('a no-show hears that the line ended, and the poster leads to the next line', async ({
      server,
      device,
    }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      const { page, context } = await device({ path: pathOf(venue) });
      await joinLine(page);
      const ticketIds = (await ok(owner.api.callGroup(venue))).tickets.map(({ id }) => id);
      await ok(owner.api.markNoShow(venue, { ticketIds }));
      await expect(heading(page, 'Marked as a no-show')).toBeVisible();
      await ok(owner.api.endLine(venue));
      await expect(heading(page, 'The line has ended')).toBeVisible();

      await ok(owner.api.changeVenue(venue, OPEN_LINE));
      const rescanned = await context.newPage();
      await rescanned.goto(pathOf(venue));
      await joinLine(rescanned);
      await expect(position(rescanned, 1)).toBeVisible();
    });

    test('a guest who was away is told that the venue is gone', async ({ server, device }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      const { page, context } = await device({ path: pathOf(venue) });
      await joinLine(page);
      const address = page.url();
      await page.close();
      await ok(owner.api.deleteVenue(venue));
      const reopened = await context.newPage();
      await reopened.goto(address);
      await expect(heading(reopened, 'This venue has been deleted')).toBeVisible();
    });
  });
}

test('a proxy’s own page does not replace the ticket', async ({ server, device }) => {
  const { venue } = await newVenue(server, OPEN_LINE);
  const { page } = await device({ path: venue.joinUrl });
  await joinLine(page);
  await keptForOffline(page);
  await server.program.stop();
  let status = 0;
  const proxy = createServer((_, reply) =>
    reply.writeHead(status, { 'content-type': 'text/html' }).end('nginx'),
  );
  await once(proxy.listen(server.env.PORT, '127.0.0.1'), 'listening');
  try {
    for (status of [404, 200, 502]) {
      await page.reload();
      await expect(position(page, 1)).toBeVisible();
      await expect(page.getByText('Offline — updated')).toBeVisible();
    }
  } finally {
    proxy.close().closeAllConnections();
  }
});

test('Welcome shows how a held ticket stands, as it changes', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  for (let ahead = 0; ahead < 3; ahead++) await newGuest(server, venue);
  const { page } = await device({ path: `/app/j/${venue.joinCode}` });
  await joinLine(page);
  await button(page, /^Back$/).click();
  const row = button(page, 'Your ticket #004');
  await expect(row).toContainText('Position 4 · The Lantern');
  await ok(owner.api.callGroup(venue));
  await ok(owner.api.callGroup(venue));
  await expect(row).toContainText('It’s your turn');
  await ok(owner.api.endLine(venue));
  await expect(row).toContainText('The line has ended');
});
