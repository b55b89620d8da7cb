import { randomUUID } from 'node:crypto';
import {
  count,
  expect,
  expectAccessible,
  newMember,
  newVenue,
  ok,
  screenOf,
  test,
} from './support';
import { counterOn, expectLive, openCounter } from './support/counter';

const BATCHES = '**/count/batch';
const onServer = ({ owner, venue }) => expect.poll(() => ok(owner.api.getVenue(venue)));

test('counts once through lost replies, a reload and two tabs, on plain HTTP', async ({
  server,
  device,
}) => {
  const scene = await newVenue(server);
  const first = await openCounter(device, scene, { insecure: true });
  const { context, page } = first;
  expect(await page.evaluate('isSecureContext')).toBe(false);
  await context.route(BATCHES, async (route) => {
    await route.fetch({ url: server.url + new URL(route.request().url()).pathname });
    await route.abort();
  });
  await first.press(1, 1, 1);
  await onServer(scene).toMatchObject({ present: 3 });
  await expect(page.getByText('Offline — 3 pending')).toBeVisible();
  await expect(first.figure).toHaveText('3');

  const second = counterOn(first, await context.newPage());
  await second.page.goto(page.url());
  await second.press(1, 1);
  await page.reload();
  await first.press(1);
  await second.page.close();
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await expectLive(page);
  await expect(first.figure).toHaveText('6');
  await onServer(scene).toMatchObject({ present: 6, sessionEntries: 6 });
});

test('keeps a minus at 0 while offline, and says how many were refused', async ({
  server,
  device,
}) => {
  const scene = await newVenue(server, { maxCapacity: 1 });
  const { page, context, figure, circle, press, button } = await openCounter(device, scene);
  await context.setOffline(true);
  await press(-1, -1, -1, 1, 1);
  await expect(page.getByText('Offline — 5 pending')).toBeVisible();
  await expect(circle).toContainText(/ESTIMATE2Over by 1/);
  await expectAccessible(page);

  await ok(count(scene.owner.api, scene.venue, 1));
  await context.setOffline(false);
  await expect(page.getByText('3 presses refused: already at 0')).toBeVisible();
  await expectAccessible(page);
  await expect(figure).toHaveText('3');
  await onServer(scene).toMatchObject({ present: 3, sessionEntries: 3, sessionExits: 0 });
  await button('Dismiss refusals').tap();
  await expect(page.getByText(/refused|pending/)).toBeHidden();
});

test('dates a press right though the clock is changed, and amends its session', async ({
  server,
  device,
}) => {
  const scene = await newVenue(server);
  const { owner, venue } = scene;
  const { page, context, figure, press } = await openCounter(device, scene);
  await context.route(BATCHES, (route) => route.abort());
  await press(1, 1);
  await expect(page.getByText('Offline — 2 pending')).toBeVisible();
  await page.goto('about:blank');
  await server.advance(60_000);
  await ok(owner.api.reset(venue));

  await context.unrouteAll();
  await context.addInitScript('{ const { now } = Date; Date.now = () => now() - 3_600_000 }');
  await page.goto(screenOf(venue, 'counter'));
  await expect
    .poll(() => ok(owner.api.listSessions(venue)))
    .toMatchObject({ sessions: [{ entries: 2, amended: true }] });
  await expect(figure).toHaveText('0');
});

test('keeps presses through a 401 until the same person is back', async ({ server, device }) => {
  const scene = await newVenue(server);
  const { owner } = scene;
  const { page, context, press, button } = await openCounter(device, scene);
  await context.route(BATCHES, (route) => route.abort());
  await press(1, 1);
  await ok(owner.api.signOut({ everywhere: true }));
  await context.unrouteAll();

  await page.getByLabel('Email').fill(owner.email);
  const code = server.nextCode(owner.email);
  await button('Send code').tap();
  await page.getByLabel('One-time code').fill(await code);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: /The Lantern 2 inside/ })).toBeVisible();
});

test('finds a dead socket, polls, and never shows old figures as live', async ({
  server,
  device,
}) => {
  const scene = await newVenue(server);
  const { page, context } = await device({ user: scene.owner });
  let isDead = false;
  await context.routeWebSocket(/stream/, (socket) =>
    socket.connectToServer().onMessage((message) => isDead || socket.send(message)),
  );
  await context.clock.install();
  await page.goto(screenOf(scene.venue, 'counter'));
  await expectLive(page);

  isDead = true;
  await ok(count(scene.owner.api, scene.venue, 4));
  await context.clock.runFor(15_000);
  await expect(page.getByText('Delayed')).toBeVisible();
  await expect(page.getByTestId('count')).toHaveText('4');

  await server.program.stop();
  await context.clock.runFor(10_000);
  await expect(page.getByText('Offline — 0 pending')).toBeVisible();
  await server.start();
  isDead = false;
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await expectLive(page);
});

test('opens to its last Counter with no server', async ({ server, device }) => {
  const scene = await newVenue(server);
  const { page, context, figure, press } = await openCounter(device, scene);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const inspector = await context.newCDPSession(page);
  expect((await inspector.send('Page.getAppManifest')).errors).toEqual([]);
  await press(1);
  await onServer(scene).toMatchObject({ present: 1 });
  await server.program.stop();
  await press(1);
  await inspector.send('Network.clearBrowserCache');
  await page.goto('/');
  await press(1);
  await expect(figure).toHaveText('3');
  await expect(page.getByText('Offline — 2 pending')).toBeVisible();
  await server.start();
  await onServer(scene).toMatchObject({ present: 3 });
});

test('drops the venue and its presses when access is removed', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  const staff = await newMember(server, owner, venue);
  const { page, context, press } = await openCounter(device, { owner: staff, venue });
  await context.route(BATCHES, (route) => route.abort());
  await press(1);
  const { members } = await ok(owner.api.listMembers(venue));
  const { id: memberId } = members.find(({ userId }) => userId === staff.userId);
  await ok(owner.api.removeMember({ id: venue.id, memberId }));
  await expect(page.getByText('Access removed')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain(venue.id);
});

test('says that storage is full, and on a small screen keeps every notice in reach', async ({
  server,
  device,
}) => {
  const scene = await newVenue(server);
  const viewport = { width: 320, height: 640 };
  const { page, context, circle, press, button } = await openCounter(device, scene, { viewport });
  await page.evaluate(() => {
    document.documentElement.style.fontSize = '200%';
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await context.route(BATCHES, (route) => route.abort());
  await press(1, 1);
  const warning = page.getByRole('alert').filter({ hasText: 'Storage is full' });
  for (const part of [warning, circle]) await expect(part).toBeInViewport({ ratio: 0.99 });
  await button('1 more notice').tap();
  await expect(page.getByRole('dialog')).toContainText('Offline — 2 pending');
  await expectAccessible(page);

  await context.unrouteAll();
  await onServer(scene).toMatchObject({ present: 2 });
  await expect(warning).toHaveCount(0);
});

test('says when a venue is unknown, or cannot be reached for a first look', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const { page } = await device({ user: owner, path: screenOf({ id: randomUUID() }, 'counter') });
  await expect(page.getByText('Venue not found')).toBeVisible();
  await expectAccessible(page);

  await page.route(`${server.url}/venues/**`, (route) => route.abort());
  await page.goto(screenOf(venue, 'counter'));
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).tap();
  await expect(page.getByTestId('count')).toHaveText('0');
});
