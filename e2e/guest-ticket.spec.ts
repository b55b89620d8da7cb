import { MINUTE_MS } from '@vqc/models';
import { PNG } from 'pngjs';
import {
  count,
  expect,
  expectAccessible,
  newGuest,
  newVenue,
  OPEN_LINE,
  ok,
  pressByKeyboard,
  readQr,
  tabTo,
  typeByKeyboard,
} from './support';
import {
  button,
  heading,
  joinLine,
  keptForOffline,
  position,
  RENDERERS,
  readTicketQr,
  guestTest as test,
  ticketQr,
} from './support/guests';

/** Counts notes, notifications and wake locks, and is as strict as Chrome on Android. */
const WATCH_DEVICE = `
  navigator.audioSession = { type: 'auto' };
  window.notes = 0;
  window.locks = 0;
  const start = OscillatorNode.prototype.start;
  OscillatorNode.prototype.start = function (at) { notes++; start.call(this, at); };
  navigator.wakeLock.request = async () => (locks++, { release: async () => locks-- });
  // Asking Chromium for its notifications while one is being shown can lose it, so they are noted.
  window.notices = [];
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
    await showNotification.call(this, title, options);
    notices.push(title);
  };
  window.Notification = new Proxy(Notification, { construct() { throw new TypeError('Illegal constructor'); } });
`;

const NOTIFICATIONS_SHOWING = `navigator.serviceWorker.ready
  .then((worker) => worker.getNotifications()).then(({ length }) => length)`;

/** No test can tap a real notification, and only a real tap may move a window, so moves are noted. */
async function tapNotification(context) {
  return context.serviceWorkers()[0].evaluate(async () => {
    const moves = [];
    WindowClient.prototype.focus = async () => moves.push('focus');
    clients.openWindow = async (url) => moves.push(url);
    const [notification] = await registration.getNotifications();
    const tap = new NotificationEvent('notificationclick', { notification });
    await new Promise((resolve) => dispatchEvent(Object.assign(tap, { waitUntil: resolve })));
    return moves;
  });
}

async function isGreen(page) {
  const { data } = PNG.sync.read(
    await page.screenshot({ clip: { x: 2, y: 400, width: 1, height: 1 } }),
  );
  return data[1] > 1.5 * data[0] && data[1] > 1.5 * data[2];
}

for (const [where, prefix] of RENDERERS) {
  test.describe(where, () => {
    const pathOf = (venue) => `${prefix}/j/${venue.joinCode}`;

    test('a guest waits, heads back, is called and gets in', async ({ server, device }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      for (let ahead = 0; ahead < 3; ahead++) await newGuest(server, venue);
      const { page, context, vibrations } = await device({ permissions: ['notifications'] });
      await context.addInitScript(WATCH_DEVICE);
      // The countdown must not care that this phone's clock is an hour behind.
      await server.advance(60 * MINUTE_MS);
      await page.goto(pathOf(venue));
      await expect(page.getByRole('main')).toContainText(
        /The Lantern.*Waiting3Estimated wait10 min/,
      );
      await expectAccessible(page);

      await joinLine(page);
      await expect(position(page, 4)).toBeVisible();
      await expect(page.getByRole('main')).toContainText(
        /10 minGroups ahead1.*#004.*Keep this screen open/,
      );
      await expect.poll(() => page.evaluate('locks')).toBe(1);
      const token = await readTicketQr(page);
      expect(token).toMatch(/^\w{32}$/);
      await expect(page.getByText(token.slice(-4), { exact: true })).toBeVisible();
      await expectAccessible(page);
      await page.emulateMedia({ colorScheme: 'light' });
      expect(await readTicketQr(page)).toBe(token);

      await ok(owner.api.callGroup(venue));
      await expect(heading(page, 'Head back now')).toBeVisible();
      await expect.poll(() => page.evaluate('notices')).toEqual(['Head back now']);
      await expect.poll(() => page.evaluate('notes')).toBe(2);
      expect(await page.evaluate('navigator.audioSession.type')).toBe('playback');
      await expectAccessible(page);
      expect(await isGreen(page)).toBe(false);

      await ok(owner.api.callGroup(venue));
      await expect(page.getByRole('timer')).toHaveText(/^(5:00|4:\d\d)$/);
      await expect(page.getByText('Group 2')).toBeVisible();
      await expect
        .poll(() => page.evaluate('notices'))
        .toEqual(['Head back now', 'It’s your turn']);
      await expect.poll(() => page.evaluate('notes')).toBeGreaterThan(2);
      expect(await page.evaluate(NOTIFICATIONS_SHOWING)).toBe(1);
      await expect.poll(() => vibrations).toHaveLength(2);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        expect([await isGreen(page), await readQr(page)]).toEqual([true, token]);
        await expectAccessible(page);
      }

      await ok(owner.api.scan({ token, venueId: venue.id }));
      await expect(heading(page, 'You’re in')).toBeVisible();
      await expect.poll(() => page.evaluate(NOTIFICATIONS_SHOWING)).toBe(0);
      await expect.poll(() => page.evaluate('locks')).toBe(0);
      await expectAccessible(page);
    });

    test('a tap on a notification brings the ticket forward, or opens it again', async ({
      server,
      device,
    }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      for (let ahead = 0; ahead < 3; ahead++) await newGuest(server, venue);
      const { page, context } = await device({ permissions: ['notifications'] });
      await context.addInitScript(WATCH_DEVICE);
      await page.goto(pathOf(venue));
      await joinLine(page);
      const ticketUrl = page.url();
      // The app hears a call on any screen, and must still lead to the ticket.
      if (prefix) await button(page, /^Back$/).click();
      await ok(owner.api.callGroup(venue));
      await expect.poll(() => page.evaluate('notices')).toHaveLength(1);
      expect(await tapNotification(context)).toEqual(['focus']);
      await expect(heading(page, 'Head back now')).toBeVisible();
      await expect.poll(() => page.evaluate(NOTIFICATIONS_SHOWING)).toBe(0);

      await ok(owner.api.callGroup(venue));
      await expect.poll(() => page.evaluate('notices')).toHaveLength(2);
      await page.close();
      expect(await tapNotification(context)).toEqual([ticketUrl]);
    });

    test('by keyboard alone, a guest finds the line, joins as a party and leaves', async ({
      server,
      device,
    }) => {
      const { owner, venue } = await newVenue(server, { ...OPEN_LINE, maxPartySize: 4 });
      const { page, context } = await device({ path: prefix ? '/app/join' : '/j' });
      await typeByKeyboard(page.getByLabel('Venue code'), venue.joinCode);
      await pressByKeyboard(button(page, /More people|Increase people/));
      await expectAccessible(page);
      await pressByKeyboard(button(page, 'Join line'));
      await expect(page.getByText('Party of 2')).toBeVisible();

      await pressByKeyboard(button(page, 'Leave line'));
      await tabTo(button(page, 'Keep my place'));
      await page.keyboard.press('Escape');
      await expect(button(page, 'Leave line')).toBeFocused();
      await context.route('**/leave', (route) => route.abort(), { times: 1 });
      await page.keyboard.press('Enter');
      await pressByKeyboard(button(page, 'Yes, leave'));
      await expect(page.getByRole('alert')).toContainText('No connection');
      await expectAccessible(page);
      await page.keyboard.press('Enter');
      await expect(heading(page, 'You left the line')).toBeVisible();
      expect((await ok(owner.api.getVenue(venue))).waiting).toBe(0);

      await context.setOffline(true);
      await pressByKeyboard(button(page, 'See the line'));
      await expect(page.getByText('No connection')).toBeVisible();
      await expectAccessible(page);
    });

    test('one ticket outlasts five taps, a closed tab and a new code', async ({
      server,
      device,
    }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      const { page, context } = await device({ path: pathOf(venue) });
      await button(page, 'Join line').evaluate((join) => {
        for (let tap = 0; tap < 5; tap++) join.click();
      });
      await expect(position(page, 1)).toBeVisible();
      await page.close();

      const changed = await ok(owner.api.changeJoinCode(venue));
      for (const poster of [venue, changed, venue]) {
        const tab = await context.newPage();
        await tab.goto(pathOf(poster));
        await expect(tab.getByText('#001')).toBeVisible();
      }
      expect((await ok(owner.api.getVenue(venue))).waiting).toBe(1);
    });

    test('the ticket reloads with no network, shows its age, and is right on waking', async ({
      server,
      device,
      link,
    }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      const { page } = await device({ baseURL: link.url, path: pathOf(venue) });
      await joinLine(page);
      const token = await readTicketQr(page);
      await keptForOffline(page);

      link.set('dead');
      // From here on no timer fires unless the test says so, as on a locked phone.
      await page.clock.install();
      await page.reload();
      await expect(page.getByText('Offline — updated')).toBeVisible();
      expect(await readTicketQr(page)).toBe(token);
      await expectAccessible(page);
      await page.clock.pauseAt(Date.now() + 10 * MINUTE_MS);
      await expect(page.getByText(/Offline — updated 1\d min ago/)).toBeVisible();

      await ok(owner.api.callGroup(venue));
      link.set('good');
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
      await expect(heading(page, 'It’s your turn')).toBeVisible();

      link.set('dead');
      await page.clock.fastForward(6 * MINUTE_MS);
      await expect(page.getByText('Time is up')).toBeVisible();
      await page.clock.resume();
      await expectAccessible(page);
      expect(await isGreen(page)).toBe(false);
    });

    test('leaving asks first, and every ending says what happened', async ({ server, device }) => {
      const { owner, venue } = await newVenue(server, OPEN_LINE);
      const { page } = await device({ path: pathOf(venue) });
      const endsWith = async (title) => {
        await expect(heading(page, title)).toBeVisible();
        await expect(ticketQr(page)).toHaveCount(0);
        await expectAccessible(page);
      };
      const rejoin = async () => {
        await button(page, 'See the line').click();
        await joinLine(page);
      };
      await joinLine(page);
      await button(page, 'Leave line').click();
      await button(page, 'Keep my place').click();
      expect((await ok(owner.api.getVenue(venue))).waiting).toBe(1);
      await button(page, 'Leave line').click();
      await button(page, 'Yes, leave').click();
      await endsWith('You left the line');

      await rejoin();
      const ticketIds = (await ok(owner.api.callGroup(venue))).tickets.map(({ id }) => id);
      await ok(owner.api.markNoShow(venue, { ticketIds }));
      await endsWith('Marked as a no-show');
      await ok(owner.api.callAgain(venue, { ticketIds }));
      await expect(heading(page, 'It’s your turn')).toBeVisible();
      await server.advance(5 * MINUTE_MS);
      await endsWith('Ticket expired');

      await rejoin();
      await ok(owner.api.removeRange(venue, { from: 1, to: 1 }));
      await endsWith('Removed from the line');
      await rejoin();
      await ok(owner.api.endLine(venue));
      await endsWith('The line has ended');
      await button(page, 'See the line').click();
      await expect(page.getByText('Queue not open — walk up to the entrance')).toBeVisible();
    });

    test('a refused guest can join as a party once the venue is full', async ({
      server,
      device,
    }) => {
      const name = '</script><!--<img src=x> $& "Bar"';
      const settings = { name, queueOpen: true, maxCapacity: 2, maxPartySize: 3 };
      const { owner, venue } = await newVenue(server, settings);
      const { page } = await device({ path: pathOf(venue), viewport: { width: 320, height: 568 } });
      await expect(heading(page, name)).toBeVisible();
      await expect(page.getByText('Queue not open — walk up to the entrance')).toBeVisible();
      await expect(button(page, 'Join line')).toHaveCount(0);
      await expectAccessible(page);

      await ok(count(owner.api, venue, 2));
      const more = button(page, /More people|Increase people/);
      await more.click();
      await more.click();
      await expect(more).toBeDisabled();
      await joinLine(page);
      await expect(page.getByText('Party of 3')).toBeVisible();
      expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
    });

    test('codes work as people type them', async ({ server, device }) => {
      const { venue } = await newVenue(server, OPEN_LINE);
      const sloppy = venue.joinCode.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');
      const { page } = await device();
      const find = async (typed) => {
        await page.goto(prefix ? '/app/join' : '/j');
        await page.getByLabel('Venue code').fill(typed);
        await page.keyboard.press('Enter');
      };
      for (const typed of [
        ` ${sloppy.slice(0, 3)} - ${sloppy.slice(3)}`,
        `${venue.joinUrl}?via=chat`,
      ]) {
        await find(typed);
        await expect(button(page, 'Join line')).toBeVisible();
      }
      await find('AB12');
      await expect(page.getByText('The code needs 6 characters, and this has 4')).toBeVisible();
      await expectAccessible(page);
      await find('ZZZZZZ');
      await expect(heading(page, 'No line has this code')).toBeVisible();
      await expectAccessible(page);
      await page.goto(`${prefix}/j/${sloppy}`);
      await expect(button(page, 'Join line')).toBeVisible();
    });
  });
}

test('someone who is signed in finds their ticket on the Venue list', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  const { page } = await device({ user: owner, path: '/app/ticket' });
  await expect(heading(page, 'No ticket yet')).toBeVisible();
  await expectAccessible(page);
  await page.goto(`/app/j/${venue.joinCode}`);
  await joinLine(page);
  await page.goto('/app/venues');
  await button(page, 'Your ticket #001').click();
  await expect(position(page, 1)).toBeVisible();
});

test('the app scans a poster, and returns to the ticket when reopened', async ({
  server,
  device,
  camera,
}) => {
  const { venue } = await newVenue(server, OPEN_LINE);
  const { page } = await device({ path: '/app' });
  camera.show('https://example.com/menu');
  await button(page, 'Join a line').click();
  await expect(page.getByText('That QR is not for a line')).toBeVisible();
  camera.show(venue.joinUrl);
  await joinLine(page);

  await page.goto('/app');
  await expect(position(page, 1)).toBeVisible();
  await button(page, /^Back$/).click();
  await button(page, 'Your ticket #001').click();
  await expect(position(page, 1)).toBeVisible();
});
