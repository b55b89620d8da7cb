// The product's 12 acceptance checks, in Chromium against the real server. They fall short of their
// wording in three places:
// - 1 and 7 ask for "within 2 s". They allow 5 s, so that a busy machine does not fail them, and
//   hold no speed: bench/ measures that.
// - 9 moves the server's clock rather than wait five minutes.
// - 12 reads the file that a browser downloads. A phone's share sheet, and its vibration in 2, are
//   asserted on mocks in apps/mobile/test.
import { readFile } from 'node:fs/promises';
import { MINUTE_MS } from '@vqc/models';
import {
  count,
  expect,
  newGuest,
  newMember,
  newVenue,
  OPEN_LINE,
  ok,
  readQr,
  screenOf,
  test,
} from './support';
import { openCounter } from './support/counter';
import { heading, position, readTicketQr, ticketQr } from './support/guests';

const RED = 'rgb(255, 82, 51)';
const GREEN = 'rgb(61, 220, 132)';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const expectCount = (page, present) => expect(page.getByTestId('count')).toHaveText(`${present}`);

async function expectScan(page, title, colour) {
  const result = page.getByRole('dialog', { name: 'Scan result' });
  await expect(heading(result, title)).toBeVisible();
  await expect(result.getByTestId('verdict')).toHaveCSS('background-color', colour);
}

/** Half the time between polls. */
const BY_STREAM = { timeout: 5000 };

test('1. Counter sync', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  await server.run('plan', 'grant', owner.email);
  await ok(count(owner.api, venue, 10));
  const a = await openCounter(device, { owner: await newMember(server, owner, venue), venue });
  const b = await openCounter(device, { owner: await newMember(server, owner, venue), venue });
  await tab(a.page, 'Settings').click();
  await button(a.page, 'Increase step').click({ clickCount: 2 });
  await tab(a.page, 'Counter').click();

  await button(a.page, '+3 in').click();
  await Promise.all([a, b].map(({ figure }) => expect(figure).toHaveText('13', BY_STREAM)));
});

test('2. Capacity alert', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server, { maxCapacity: 20 });
  await ok(count(owner.api, venue, 20));
  const { page, vibrations } = await openCounter(device, { owner, venue });
  const circle = page.getByTestId('count-circle');
  await expect(circle).not.toHaveCSS('background-color', RED);

  await button(page, '+1 in').click();
  await expect(circle).toHaveCSS('background-color', RED);
  await expect.poll(() => vibrations.length).toBe(1);
  await button(page, '+1 in').click();
  // Another door's press shows only after the server's echo of both of these.
  await expect.poll(async () => (await ok(owner.api.getVenue(venue))).present).toBe(22);
  await ok(count(owner.api, venue, 1));
  await expectCount(page, 23);
  expect(vibrations).toHaveLength(1);
});

test('3. No negative count', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  const { page } = await openCounter(device, { owner, venue });
  await button(page, '−1 out').click();
  await expect(page.getByText('Already at 0')).toBeVisible();
  await expectCount(page, 0);
});

test('4. Reset history', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  await ok(count(owner.api, venue, 15));
  await ok(count(owner.api, venue, -5));
  const { page } = await openCounter(device, { owner, venue });
  await button(page, 'Reset').click();
  await button(page, 'Reset to 0').click();
  await expectCount(page, 0);

  await tab(page, 'Analytics').click();
  await tab(page, 'Sessions').click();
  await expect(page.getByRole('row', { name: /Entries 15, Exits 5,/ })).toHaveCount(1);
});

test('5. Button layout', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  const [a, b] = [
    await openCounter(device, { owner, venue }),
    await openCounter(device, { owner, venue }),
  ];
  const layout = () =>
    Promise.all(['+1 in', '−1 out'].map((name) => button(b.page, name).boundingBox()));
  const before = await layout();

  await tab(a.page, 'Settings').click();
  await choose(a.page, 'Horizontal');
  await choose(a.page, '+ only');
  await tab(a.page, 'Counter').click();
  await expect(button(a.page, '+1 in')).toBeVisible();
  await expect(button(a.page, '−1 out')).toBeHidden();

  await b.page.reload();
  await expect.poll(layout).toEqual(before);
});

const GUEST_CLIENTS = [
  { client: 'on the guest page', green: (page) => page.getByRole('main'), base: '' },
  { client: 'in the app', green: (page) => page.getByTestId('green'), base: '/app' },
];

for (const { client, green, base } of GUEST_CLIENTS) {
  async function joinLine(device, venue) {
    const { page } = await device({ path: `${base}/j/${venue.joinCode}` });
    await button(page, 'Join line').click();
    await expect(ticketQr(page)).toBeVisible();
    return page;
  }

  /** A guest who has been called, the QR on their screen, and a door at its Queue tab. */
  async function callGuest(server, device) {
    const { owner, venue } = await newVenue(server, { ...OPEN_LINE, arrivalWindowMin: 5 });
    const guest = await joinLine(device, venue);
    await ok(owner.api.callGroup(venue));
    await expect(heading(guest, 'It’s your turn')).toBeVisible();
    const qr = await readTicketQr(guest);
    const { page: door } = await openCounter(device, { owner, venue });
    await tab(door, 'Queue').click();
    return { guest, door, qr };
  }

  test(`6. Queue gating, ${client}`, async ({ server, device, camera }) => {
    const { owner, venue } = await newVenue(server, { maxCapacity: 5, queueOpen: true });
    const door = await device({ user: owner, path: screenOf(venue, 'queue') });
    await button(door.page, 'Venue QR').click();
    const sign = door.page.getByRole('img', { name: 'QR to join the line' });
    await expect.poll(() => readQr(sign)).toBe(venue.joinUrl);

    // A phone's own camera opens the guest page, and the app has a scanner.
    camera.show(venue.joinUrl);
    const { page } = await device({ path: base || venue.joinUrl });
    if (base) await button(page, 'Join a line').click();
    await expect(page.getByText('Queue not open — walk up to the entrance')).toBeVisible();
    await expect(button(page, 'Join line')).toBeHidden();

    await ok(count(owner.api, venue, 5));
    await page.reload();
    await button(page, 'Join line').click();
    await expect(position(page, 1)).toBeVisible();
  });

  test(`7. Group call, ${client}`, async ({ server, device }) => {
    const { owner, venue } = await newVenue(server, { ...OPEN_LINE, groupSize: 3 });
    const guests = [];
    while (guests.length < 4) guests.push(await joinLine(device, venue));
    await newGuest(server, venue);
    const { page } = await device({ user: owner, path: screenOf(venue, 'queue') });

    await page.getByRole('button', { name: 'Call next group' }).click();
    await Promise.all([
      ...guests
        .slice(0, 3)
        .map((guest) => expect(green(guest)).toHaveCSS('background-color', GREEN, BY_STREAM)),
      expect(position(guests[3], 1)).toBeVisible(BY_STREAM),
    ]);
  });

  test(`8. Admit by barcode, ${client}`, async ({ server, device, camera }) => {
    const { guest, door, qr } = await callGuest(server, device);
    camera.show(qr);
    await button(door, 'Scan').click();
    await expectScan(door, 'Admit #001', GREEN);
    await expect(heading(guest, 'You’re in')).toBeVisible();

    await door.reload();
    await expectScan(door, /already used/i, RED);
    await door.goto(door.url().replace(/scan$/, 'counter'));
    await expectCount(door, 1);
  });

  test(`9. Expiry, ${client}`, async ({ server, device, camera }) => {
    const { guest, door, qr } = await callGuest(server, device);
    await server.advance(5 * MINUTE_MS);
    await expect(heading(guest, 'Ticket expired')).toBeVisible();
    camera.show(qr);
    await button(door, 'Scan').click();
    await expectScan(door, 'Expired', RED);
  });
}

test('10. Revoke', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  const staff = await newMember(server, owner, venue);
  const door = await openCounter(device, { owner: staff, venue });
  const { page } = await device({ user: owner, path: screenOf(venue, 'staff') });

  await button(page, `Remove ${staff.email}`).click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(door.page.getByText('Access removed').first()).toBeVisible();
  await expect(button(door.page, '+1 in')).toBeHidden();
  expect((await count(staff.api, venue, 1))[0]).toMatchObject({
    status: 403,
    code: 'access_removed',
  });
});

test('11. Staff limits', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  const staff = await newMember(server, owner, venue);
  const { page } = await openCounter(device, { owner: staff, venue });
  await expect(page.getByRole('tab')).toHaveText([/Counter/i, /Queue/i, /Analytics/i, /Settings/i]);
  await tab(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: 'Both' })).toBeVisible();
  await expect(page.getByText(/^Plan$/i)).toBeHidden();

  const [refusal] = await staff.api.changeVenue(venue, { maxCapacity: 999 });
  expect(refusal).toMatchObject({ status: 403, code: 'admin_only' });
  expect((await ok(owner.api.getVenue(venue))).maxCapacity).toBe(venue.maxCapacity);
});

test('12. CSV export', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  await server.run('plan', 'grant', owner.email);
  for (const delta of [4, -1, 2]) await ok(count(owner.api, venue, delta));
  const { page } = await device({ user: owner, path: screenOf(venue, 'analytics') });
  const table = page.getByRole('table', { name: 'Events' });
  await expect(table.getByRole('row')).toHaveCount(4);

  // A browser downloads the file that a phone hands to its share sheet.
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export CSV').click(),
  ]);
  const lines = (await readFile(await download.path(), 'utf8')).trim().split(/\r?\n/);
  const titles = await table.getByRole('columnheader').allTextContents();
  expect(lines[0]).toBe('timestamp,kind,delta,present_after,device');
  expect(titles.map((title) => title.toLowerCase().replace(/\s/, '_')).join()).toBe(lines[0]);
  expect(lines).toHaveLength(4);
});
