import { readFileSync } from 'node:fs';
import { HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import {
  count,
  expect,
  expectAccessible,
  newGuest,
  newMember,
  newVenue,
  ok,
  screenOf,
  signedIn,
} from './support';
import { counterOn, openCounter } from './support/counter';
import { guestTest as test } from './support/guests';

test('a forgotten reset is asked about on every door, and one answer serves all', async ({
  server,
  device,
}) => {
  const scene = await newVenue(server);
  const { owner, venue } = scene;
  await ok(count(owner.api, venue, 15));
  await server.advance(20 * HOUR_MS);
  const [main, side] = [await openCounter(device, scene), await openCounter(device, scene)];
  await expect(side.page.getByText('Start a new night?')).toBeVisible();
  await side.press(1, 1);
  await expect(main.figure).toHaveText('17');
  await expectAccessible(main.page);

  await main.button('Yes').tap();
  await expect(side.figure).toHaveText('2');
  await expect(side.page.getByText('Start a new night?')).toBeHidden();
  expect((await ok(owner.api.listSessions(venue))).sessions).toMatchObject([{ entries: 15 }]);
});

test('the Counter tells of guests on their way, and of newcomers who walk past the line', async ({
  server,
  device,
}) => {
  const scene = await newVenue(server, { maxCapacity: 10, queueOpen: true });
  const { owner, venue } = scene;
  await ok(count(owner.api, venue, 10));
  for (let place = 0; place < 4; place += 1) await newGuest(server, venue);
  await ok(owner.api.callGroup(venue));
  const landscape = { viewport: { width: 740, height: 360 } };
  const { page, press, circle, button } = await openCounter(device, scene, landscape);
  await press(-1, -1);
  await expect(circle).toContainText('2 free3 on their way');
  await expect(page.getByText('Newcomers are walking past the line')).toBeInViewport({ ratio: 1 });

  await button('Let them join').tap();
  await expect(page.getByText(/walking past/)).toBeHidden();
  expect((await newGuest(server, venue)).ticket.position).toBe(2);
});

test('a door that loses its signal before its first press is reported, and an owner at home is not', async ({
  server,
  device,
  link,
}) => {
  const scene = await newVenue(server);
  const staff = await newMember(server, scene.owner, scene.venue);
  const main = await openCounter(device, scene);
  const path = link.url + screenOf(scene.venue, 'counter');
  for (const person of [scene.owner, staff]) {
    await openCounter(device, scene, { ...signedIn(link.url, person), path });
  }
  await expect
    .poll(async () => (await ok(staff.api.listDoors(scene.venue))).doors)
    .toMatchObject([{ counting: true }]);
  link.set('dead');
  await server.advance(2 * MINUTE_MS);
  await expect(main.page.getByText(/silent/)).toHaveText([/silent for 2 min/]);
});

test('a phone that release 1.1.0 left with pending presses opens whole, with no server', async ({
  server,
  device,
}) => {
  const stored = JSON.parse(
    readFileSync(
      new URL('../apps/server/test/fixtures/device-1.1.0.json', import.meta.url),
      'utf8',
    ),
  );
  const localStorage = Object.entries(stored).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  const phone = await device({
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    serviceWorkers: 'block',
  });
  await phone.context.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await phone.context.routeWebSocket(/stream/, (socket) => socket.close());
  const { page, figure, button } = counterOn(phone);
  await page.goto('/app');
  await expect(page.getByText('Offline — 6 pending')).toBeVisible();
  await expect(figure).toHaveText('19');
  await button('+2 in').tap();
  await expect(figure).toHaveText('21');
  for (const name of ['Queue', 'Analytics', 'Settings']) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
});
