import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { programPath } from '../scripts/lib/programs.js';
import {
  expect,
  expectAccessible,
  newGuest,
  newVenue,
  ok,
  readQr,
  screenOf,
  test,
} from './support';
import { button, heading } from './support/by-name';
import { counterOn, expectLive } from './support/counter';
import { BLOCK_STORAGE } from './support/guests';

/** Makes a pass on the Staff screen, and reads its link from the QR as a phone would. */
async function makePass(page, kind, name) {
  await button(page, 'New pass').click();
  await page.getByRole('radio', { name: kind }).click();
  await page.getByLabel('Pass name').fill(name);
  await button(page, 'Create pass').dblclick();
  const qr = page.getByRole('img', { name: 'QR code of the pass' });
  await expect.poll(() => readQr(qr)).toBeTruthy();
  await expect(page.getByRole('dialog')).toContainText('Phones cannot open this');
  const link = await readQr(qr);
  await button(page, 'Done').click();
  return link;
}

test('two nights in a row run on a door pass, a sensor and a display', async ({
  server,
  device,
}) => {
  test.slow();
  // Whatever the hour, the venue's day ends 15 to 16 hours from now.
  const dayStartHour = (new Date().getUTCHours() + 16) % 24;
  const settings = { maxCapacity: 4, queueOpen: true, dailyClose: true, dayStartHour };
  const { owner, venue } = await newVenue(server, settings);
  await server.run('plan', 'grant', owner.email);
  const { page: office } = await device({ user: owner, path: screenOf(venue, 'staff') });

  const { page: screen } = await device({ path: await makePass(office, 'Display', 'Lobby') });
  const expectDisplay = (sign, inside) =>
    expect(screen.getByRole('main')).toContainText(`${sign}${inside} inside, of 4`);
  const { page: fitter } = await device({ path: await makePass(office, 'Sensor', 'Turnstile') });
  await button(fitter, 'Get the command').click();
  const command = await fitter.getByText(/^curl /).innerText();
  await programPath('curl');
  const turnstile = () => promisify(exec)(`${command} --noproxy '*' --fail`);
  const firstLink = await makePass(office, 'Door', 'Kim');
  const door = counterOn(await device({ path: firstLink, serviceWorkers: 'block' }));
  await expectLive(door.page);
  await expect(door.page.getByText(/Kim/).first()).toBeVisible();
  await expect(door.page.getByRole('tab')).toHaveText(['Counter', 'Queue', 'Settings']);
  await expectAccessible(office);

  await door.press(1, 1, 1);
  await expectDisplay('Come in', 3);
  await turnstile();
  await expectDisplay('Please wait', 4);
  await expect(door.figure).toHaveText('4');
  expect(await readQr(screen.getByRole('img', { name: /QR/ }))).toBe(venue.joinUrl);
  await expectAccessible(screen);
  await newGuest(server, venue);
  await door.page.getByRole('tab', { name: 'Queue' }).click();
  await door.page.getByRole('button', { name: /^Call next group/ }).click();
  await expect.poll(async () => (await ok(owner.api.getVenue(venue))).waiting).toBe(0);
  await door.page.getByRole('tab', { name: 'Counter' }).click();

  await server.advance(11 * HOUR_MS + 45 * MINUTE_MS);
  await expect(door.page.getByText(/This pass ends at/)).toBeVisible();
  await door.page.route('**/count/batch', (route) => route.abort());
  await door.press(-1);
  await door.context.clock.setSystemTime(Date.now() + 30 * MINUTE_MS);
  await server.advance(30 * MINUTE_MS);
  await expect(heading(door.page, 'This pass has ended')).toBeVisible();
  await expect(door.page.getByText('1 press not sent yet')).toBeVisible();
  await door.page.unrouteAll();
  await door.page.reload();
  await expectDisplay('Come in', 3);
  await expect(button(door.page, 'Done')).toBeVisible();

  await server.advance(12 * HOUR_MS);
  await expectDisplay('Come in', 0);
  await door.page.goto(await makePass(office, 'Door', 'Sam'));
  await expectLive(door.page);
  await door.press(1);
  await turnstile();
  await screen.reload();
  await expectDisplay('Come in', 2);
  await expect(door.page.getByText(/silent/)).toHaveCount(0);
  const { sessions } = await ok(owner.api.listSessions(venue));
  expect(sessions).toMatchObject([{ entries: 4, exits: 1, peak: 4 }]);

  for (const [name, page] of [
    ['Sam', door.page],
    ['Lobby', screen],
  ]) {
    await button(office, `Remove ${name}`).click();
    await button(office, 'Remove').click();
    await expect(heading(page, 'Access removed')).toBeVisible();
  }
});

test('a pass asks before signing anyone out, works on one phone, and opens nothing else', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const { link } = await ok(owner.api.createPass(venue, { kind: 'door', name: 'Side' }));
  const admin = await device({ user: owner, path: link });
  await expect(admin.page.getByText(`signs ${owner.email} out`)).toBeVisible();
  await expectAccessible(admin.page);
  await button(admin.page, 'Cancel').click();

  const { page } = await device();
  for (const path of [link, link, '/app', screenOf(venue, 'analytics'), screenOf(venue, 'staff')]) {
    await page.goto(path);
    await expect(page).toHaveURL(/\/counter$/);
    await expectLive(page);
  }
  const second = await device({ path: link });
  await expect(heading(second.page, 'This pass cannot be used')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await button(page, 'End the pass').click();
  await expect.poll(() => ok(owner.api.listPasses(venue))).toEqual({ passes: [] });
});

test('a display that has lost the server invites nobody in, and recovers by itself', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const { link } = await ok(owner.api.createPass(venue, { kind: 'display', name: 'Lobby' }));
  const { page } = await device({ path: new URL(link).pathname, insecure: true });
  await expect(page.getByRole('status')).toHaveText('Come in');
  await server.program.stop();
  await expect(page.getByRole('status')).toHaveText('Ask at the door');
  await expect(page.getByText(/^Not live since \d\d:\d\d/)).toBeVisible();
  await server.start();
  await expect(page.getByRole('status')).toHaveText('Come in');
});

test('a display that cannot store its pass says so, and leaves the pass for another', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const { link } = await ok(owner.api.createPass(venue, { kind: 'display', name: 'Lobby' }));
  const path = new URL(link).pathname;
  const { page, context } = await device();
  await context.addInitScript(BLOCK_STORAGE);
  await page.goto(path);
  await expect(page.getByRole('heading')).toHaveText('This browser cannot keep the pass');

  const other = await device({ path });
  await expect(other.page.getByRole('status')).toHaveText('Come in');
});
