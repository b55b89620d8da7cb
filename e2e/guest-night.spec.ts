import { readFile } from 'node:fs/promises';
import { MINUTE_MS } from '@vqc/models';
import {
  apiAt,
  count,
  expect,
  expectAccessible,
  newGuest,
  newVenue,
  OPEN_LINE,
  ok,
} from './support';
import {
  busyNight,
  button,
  heading,
  joinLine,
  position,
  RENDERERS,
  readTicketQr,
  SMALL_PHONE,
  guestTest as test,
  ticketQr,
} from './support/guests';

const TOKYO = new Intl.DateTimeFormat('en-GB', {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'Asia/Tokyo',
});

async function storedTicket(page) {
  const read = async () =>
    JSON.parse(await page.evaluate(() => localStorage['vqc.guest'])).tickets[0];
  await expect.poll(read).toHaveProperty('link');
  return read();
}

for (const [where, prefix] of RENDERERS) {
  test.describe(where, () => {
    const pathOf = (venue) => `${prefix}/j/${venue.joinCode}`;

    test('Join and the ticket tell when, on the phone’s clock, and a calendar reminds', async ({
      server,
      device,
    }) => {
      const { venue } = await busyNight(server);
      const { page } = await device({
        path: pathOf(venue),
        viewport: SMALL_PHONE,
        timezoneId: 'Asia/Tokyo',
      });
      await expect(page.getByRole('main')).toContainText(
        /Waiting40Your turnaround \d+:\d\dEstimated wait · 1 h 10 min/,
      );
      await joinLine(page);

      const { ticket, link } = await storedTicket(page);
      // This phone's clock is 20 minutes behind the server's.
      const [turnAt, lookAgainAt] = [ticket.turnAt, ticket.lookAgainAt].map(
        (at) => Date.parse(at) - 20 * MINUTE_MS,
      );
      const times = `Your turn: around ${TOKYO.format(turnAt)}. Look again by ${TOKYO.format(lookAgainAt)}.`;
      for (const part of [
        page.getByText(times),
        page.getByText('#041'),
        position(page, 41),
        ticketQr(page),
      ]) {
        await expect(part).toBeInViewport({ ratio: 1 });
      }
      expect(await readTicketQr(page)).toBe(ticket.token);
      await expect(page.getByText('Estimated wait')).toHaveCount(0);
      await expect(
        page.getByText(`Keep this screen open from ${TOKYO.format(lookAgainAt)}`),
      ).toBeVisible();
      await expectAccessible(page);

      const downloading = page.waitForEvent('download');
      await button(page, 'Remind me').click();
      const entry = (await readFile(await (await downloading).path(), 'utf8')).replaceAll(
        '\r\n ',
        '',
      );
      expect(entry).toContain(`URL:${link}\r\nBEGIN:VALARM`);
      const start = /DTSTART:(.*)/.exec(entry)[1].replace(/(....)(..)(..T..)(..)/, '$1-$2-$3:$4:');
      expect(Math.abs(Date.parse(start) - lookAgainAt)).toBeLessThan(MINUTE_MS / 2);
    });

    test('a hold and a notice show on Join and the ticket, and stop the countdown', async ({
      server,
      device,
    }) => {
      const notice = '<b>Rain</b> & wind: shelter under the arches. '.repeat(4).slice(0, 140);
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      await ok(owner.api.changeQueue(venue, { held: true, notice }));
      const { page } = await device({ viewport: SMALL_PHONE });
      await page.clock.install();
      await page.goto(pathOf(venue));
      await expect(page.getByText('The line is on hold')).toBeVisible();
      await expect(page.getByText(notice)).toBeVisible();
      await joinLine(page);
      await expect(heading(page, 'The line is on hold')).toBeVisible();
      await expect(page.getByText(notice)).toBeVisible();
      await expect(ticketQr(page)).toBeInViewport({ ratio: 1 });
      await expectAccessible(page);

      await ok(owner.api.changeQueue(venue, { held: false, notice: null }));
      await ok(owner.api.callGroup(venue));
      await ok(owner.api.changeQueue(venue, { held: true }));
      await expect(page.getByText('Your time to arrive stands still.')).toBeVisible();
      await expect(page.getByText(notice)).toHaveCount(0);
      const timeLeft = await page.getByRole('timer').textContent();
      await server.advance(10 * MINUTE_MS);
      await page.clock.fastForward(10 * MINUTE_MS);
      await expect(page.getByRole('timer')).toHaveText(timeLeft);

      await ok(owner.api.changeQueue(venue, { held: false }));
      await expect(page.getByText('The line is on hold')).toHaveCount(0);
      await expect(page.getByRole('timer')).toHaveText(/^4:\d\d$/);
      await expect(ticketQr(page)).toBeInViewport({ ratio: 1 });
    });

    test('a called guest can run late, once', async ({ server, device }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      const { page } = await device({ path: pathOf(venue) });
      await joinLine(page);
      await expect(button(page, 'I’m running late')).toHaveCount(0);
      await ok(owner.api.callGroup(venue));
      await button(page, 'I’m running late').dblclick();
      await expectAccessible(page);
      await button(page, 'Yes, I’m running late').click();
      await expect(heading(page, 'Your place is kept')).toBeVisible();
      await expect(position(page, 1)).toBeVisible();

      await server.advance(5 * MINUTE_MS);
      await ok(owner.api.callGroup(venue));
      await expect(heading(page, 'It’s your turn')).toBeVisible();
      await expect(button(page, 'I’m running late')).toHaveCount(0);
    });

    test('a guest who does not fit yet waits by the door, and is told when there is room', async ({
      server,
      device,
    }) => {
      const { owner, venue } = await newVenue(server, { ...OPEN_LINE, maxCapacity: 2 });
      const { page, vibrations } = await device({ path: pathOf(venue) });
      await joinLine(page);
      const token = await readTicketQr(page);
      await ok(owner.api.callGroup(venue));
      await expect.poll(() => vibrations).toHaveLength(1);
      await ok(count(owner.api, venue, 2));
      await ok(owner.api.changeVenue(venue, { callAhead: true }));
      await ok(owner.api.scan({ token, venueId: venue.id }));
      await expect(page.getByText('Full: wait by the door')).toBeVisible();
      await expect(page.getByRole('timer')).toHaveCount(0);
      expect(await readTicketQr(page)).toBe(token);

      await ok(count(owner.api, venue, -1));
      await expect(heading(page, 'It’s your turn')).toBeVisible();
      await expect.poll(() => vibrations).toHaveLength(2);
    });

    test('a party is fixed while it joins, and each refusal is in plain words', async ({
      server,
      device,
    }) => {
      const { owner, venue } = await newVenue(server, {
        ...OPEN_LINE,
        maxPartySize: 4,
        maxWaiting: 1,
      });
      const { page, context } = await device({ path: pathOf(venue) });
      const more = button(page, /More people|Increase people/);
      const stalled = new Promise((resolve) =>
        context.route('**/queue/join', resolve, { times: 1 }),
      );
      await more.click();
      await more.click();
      await button(page, 'Join line').click();
      await expect(more).toBeDisabled();
      await expect(button(page, /Fewer people|Decrease people/)).toBeDisabled();
      await ok(owner.api.changeVenue(venue, { maxPartySize: 2 }));
      await (await stalled).continue();
      await expect(page.getByText('A ticket here is for up to 2 people.')).toBeVisible();

      await newGuest(server, venue);
      await page.reload();
      await expect(page.getByText('The line is full. Try again in a few minutes.')).toBeVisible();
      await expect(button(page, 'Join line')).toHaveCount(0);
      expect((await ok(apiAt(server.url).getLine(venue))).waiting).toBe(1);
    });
  });
}
