import { readFile } from 'node:fs/promises';
import {
  count,
  expect,
  expectAccessible,
  newMember,
  newPerson,
  newVenue,
  OPEN_LINE,
  ok,
  screenOf,
  test,
} from './support';
import { button, heading } from './support/by-name';
import { expectLive } from './support/counter';

test('the Venue list is live, and offline shows the last known figures as such', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server, { maxCapacity: 5 });
  const { page } = await device({ user: owner, path: '/app' });
  const card = page.getByRole('button', { name: venue.name });
  await expect(card).toContainText('Live');
  await ok(count(owner.api, venue, 7));
  await expect(card).toContainText('Over by 2');
  await server.program.stop();
  await expect(card).toContainText(/7inside.*Not live/);
  await expectAccessible(page);
});

test('a list of 200 venues takes one call, and a socket only for each card showing', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  await server.run('plan', 'grant', owner.email);
  const { maxCapacity, groupSize, arrivalWindowMin } = venue;
  const create = (name) =>
    ok(owner.api.createVenue({ name, maxCapacity, groupSize, arrivalWindowMin }));
  await Promise.all(Array.from({ length: 198 }, (_, index) => create(`Bar ${index}`)));
  const last = await create('Café Noir');

  const { page } = await device({ user: owner });
  const sockets = [];
  const calls = [];
  page.on('websocket', (socket) => sockets.push(socket));
  page.on('request', (request) => request.url() === `${server.url}/venues` && calls.push(request));
  const openSockets = () => sockets.filter((socket) => !socket.isClosed()).length;
  await page.goto('/app/venues');
  await expect(page.getByText('Live', { exact: true })).toHaveCount(8);
  await expectAccessible(page);
  expect([sockets.length, calls.length]).toEqual([8, 1]);

  await button(page, 'Next page of venues').click();
  await expect(page.getByText('9–16 of 200')).toBeVisible();
  await page.getByLabel('Find a venue').fill(' CAFE noir');
  await ok(count(owner.api, last, 7));
  await expect(page.getByRole('button', { name: last.name })).toContainText(/7inside.*Live/);
  await expect.poll(openSockets).toBe(1);
  await ok(count(owner.api, last, 2));
  await expect(page.getByRole('button', { name: last.name })).toContainText('9inside');
  await expect(page.getByTestId('total-inside')).toHaveText('9inside all 200 venues');
  await page.getByLabel('Find a venue').fill('nowhere');
  await expect(page.getByText('No venue of yours')).toBeVisible();
  expect(await page.evaluate("localStorage['vqc.venues']")).toContain('"present":9');

  await ok(owner.api.reset(last));
  const download = page.waitForEvent('download');
  await button(page, 'Export nights').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Café Noir');
});

test('a form asks before losing what was typed, and saves only what changed', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const { page } = await device({ user: owner, path: screenOf(venue, 'edit') });
  await page.getByLabel('Name').fill('Renamed');
  await button(page, 'Back').click();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await page.getByRole('button', { name: 'More settings' }).click();
  await page.getByRole('switch', { name: 'Close each day automatically' }).click();
  await page.getByLabel('Time zone').fill(' america / new york');
  await ok(owner.api.changeVenue(venue, { maxCapacity: 7 }));
  await button(page, 'Save').click();
  await expect(page.getByText('7 free')).toBeVisible();
  expect(await ok(owner.api.getVenue(venue))).toMatchObject({
    name: 'Renamed',
    maxCapacity: 7,
    timeZone: 'America/New_York',
    dailyClose: true,
  });
  page.on('dialog', () => {
    throw new Error('Nothing is unsaved');
  });
  await page.reload();
});

test("the browser's Back button asks too", async ({ server, device }) => {
  const { page, context } = await device({ user: await server.signIn(), path: '/app/venues' });
  await button(page, 'Create a venue').click();
  await page.getByLabel('Name').fill('Dock');
  // page.goBack would wait for a navigation that never comes.
  const browser = await context.newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await expect(heading(page, 'Discard your changes?')).toBeVisible();
  await expect(page).toHaveURL(/\/new$/);
  await button(page, 'Discard').click();
  await expect(heading(page, 'No venues yet')).toBeVisible();
  await expect(page).toHaveURL(/\/venues$/);
});

test('a form whose code cannot be fetched offers the way back', async ({ server, device }) => {
  const user = await newPerson(server);
  const { page } = await device({ user, path: '/app/venues', serviceWorkers: 'block' });
  await page.route('**/venue-form-*.js', (route) => route.abort());
  await button(page, 'Create a venue').click();
  await expect(button(page, 'Try again')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'No venues yet')).toBeVisible();
});

test('Create venue, corrected and sent again after a lost reply, makes one venue', async ({
  server,
  device,
}) => {
  const user = await newPerson(server);
  const { page } = await device({ user, path: '/app/venues/new', serviceWorkers: 'block' });
  await page.getByLabel('Name').fill('Dock');
  await page.getByLabel('Max capacity').fill('40');
  await expect(page.getByRole('textbox')).toHaveCount(4);
  await page.route(`${server.url}/venues`, (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Create venue').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await page.unrouteAll();
  await page.getByLabel('Max capacity').fill('45');
  await button(page, 'Create venue').click();
  await expect(page.getByText('45 free')).toBeVisible();
  expect((await ok(user.api.listVenues())).venues).toMatchObject([
    { maxCapacity: 45, dayStartHour: 6 },
  ]);
});

test('a board is shut out, a member leaves, and the venue is deleted by its name', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server, { ...OPEN_LINE, name: 'Café 22' });
  const member = await newMember(server, owner, venue);
  const { page } = await device({ user: owner, path: screenOf(venue, 'settings') });
  const board = await device({ path: venue.boardUrl });
  await button(page, 'Renew board address').click();
  await button(page, 'Renew address').click();
  await expect(board.page.getByText('No board has this address')).toBeVisible();

  const staff = await device({ user: member, path: screenOf(venue, 'settings') });
  await button(staff.page, 'Leave venue').click();
  await expect(button(staff.page, 'Delete venue')).toHaveCount(0);
  await button(staff.page.getByRole('dialog'), 'Leave venue').click();
  await expect(staff.page.getByText('You have left Café 22')).toBeVisible();
  await expect(heading(staff.page, 'No venues yet')).toBeVisible();

  const door = await device({ user: owner, path: screenOf(venue, 'counter') });
  const guest = await device({ path: venue.joinUrl });
  await button(guest.page, 'Join line').click();
  await Promise.all([
    expectLive(door.page),
    expect(button(guest.page, 'Leave line')).toBeVisible(),
  ]);
  await button(page, 'Delete venue').click();
  const confirm = button(page.getByRole('dialog'), 'Delete venue');
  await page.getByLabel('Venue name').fill('Café');
  await confirm.click();
  await expect(page.getByRole('alert')).toContainText('That is not its name');
  await expectAccessible(page);
  await page.getByLabel('Venue name').fill(' cafe 22');
  await confirm.click();
  await expect(page.getByText('Café 22 is deleted')).toBeVisible();
  await expect(heading(page, 'No venues yet')).toBeVisible();
  await expect(page.getByText('Access removed')).toHaveCount(0);
  await expect(heading(door.page, 'Access removed')).toBeVisible();
  await expect(guest.page.getByText(/line has ended/i).first()).toBeVisible();
});
