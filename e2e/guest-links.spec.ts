import { expect, expectAccessible, newGuest, newVenue, OPEN_LINE, ok } from './support';
import {
  BLOCK_STORAGE,
  button,
  heading,
  joinLine,
  position,
  RENDERERS,
  readTicketQr,
  guestTest as test,
  ticketQr,
} from './support/guests';

async function linkedTicket(server, venue) {
  const { api, ticket } = await newGuest(server, venue);
  const { link } = await ok(api.linkTicket({ ticketId: ticket.id }));
  return { api, ticket, link };
}

test('with storage blocked the address keeps the place, through a reload and into another browser', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  const { page, context } = await device();
  await context.addInitScript(BLOCK_STORAGE);
  await page.goto(venue.joinUrl);
  await joinLine(page);
  const token = await readTicketQr(page);
  await expect(page).toHaveURL(/#ticket=.*&key=/);
  const link = page.url();
  expect(link).not.toContain(token);
  await page.reload();
  await expect(position(page, 1)).toBeVisible();
  await page.close();

  await ok(owner.api.changeJoinCode(venue));
  const other = await device({ path: link });
  await button(other.page, 'Use this ticket').click();
  expect(await readTicketQr(other.page)).toBe(token);
  await ok(owner.api.callGroup(venue));
  await expect(heading(other.page, 'It’s your turn')).toBeVisible();
});

test('over plain HTTP the link is shown, to be copied by hand', async ({ server, device }) => {
  const { venue } = await newVenue(server, OPEN_LINE);
  const { page } = await device({ insecure: true, path: `/j/${venue.joinCode}` });
  await joinLine(page);
  await button(page, 'Send my ticket').click();
  await expect(page.getByText(`${venue.joinUrl}#ticket=`)).toBeVisible();
  await expectAccessible(page);
});

for (const [where, prefix] of RENDERERS) {
  test.describe(where, () => {
    async function paste(page, link) {
      await page.goto(prefix ? '/app/join' : '/j');
      await page.getByLabel('Venue code').fill(link);
      await button(page, 'Find the line').click();
    }

    test('a sent ticket asks before it is used, and then stays', async ({ server, device }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      const sender = await device({ path: `${prefix}/j/${venue.joinCode}` });
      await joinLine(sender.page);
      await sender.page.evaluate(() => {
        navigator.share = async ({ url, text }) => Object.assign(window, { sent: url ?? text });
      });
      await button(sender.page, 'Send my ticket').click();
      await expect.poll(() => sender.page.evaluate('window.sent')).toContain(`${venue.joinUrl}#`);

      const { page } = await device();
      await paste(page, await sender.page.evaluate('sent'));
      await expect(heading(page, 'Ticket #001')).toBeVisible();
      await expect(ticketQr(page)).toHaveCount(0);
      await expectAccessible(page);
      await button(page, 'Use this ticket').click();
      await expect(position(page, 1)).toBeVisible();
      await page.goto(`${prefix}/j/${venue.joinCode}`);
      await button(page, 'Leave line').click();
      await button(page, 'Yes, leave').click();
      await expect(heading(sender.page, 'You left the line')).toBeVisible();

      await button(page, 'See the line').click();
      await joinLine(page);
      await expect(page.getByText('#002')).toBeVisible();
      expect((await ok(owner.api.getVenue(venue))).waiting).toBe(1);
    });

    test('a friend joins for themselves, also once the linked ticket is over', async ({
      server,
      device,
    }) => {
      const { venue } = await newVenue(server, OPEN_LINE);
      const { api, ticket, link } = await linkedTicket(server, venue);
      const { page } = await device();
      await paste(page, link);
      await button(page, 'Join for yourself').click();
      await joinLine(page);
      await expect(position(page, 2)).toBeVisible();
      expect(page.url()).not.toContain(ticket.id);

      await ok(api.leaveLine({ ticketId: ticket.id }));
      const latecomer = await device();
      await paste(latecomer.page, link);
      await expect(
        latecomer.page.getByText('The ticket in this link is no longer in line.'),
      ).toBeVisible();
      await joinLine(latecomer.page);
      await expect(latecomer.page.getByText('#003')).toBeVisible();
    });
  });
}
