import { openLine, read } from '../apps/server/test/queue-scene';
import { expect, expectAccessible, newMember, ok, readQr, screenOf, test } from './support';
import { button, figure, place, sheet } from './support/queue-locators';

test('an administrator is pointed to joining below capacity, and sets the line up', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { maxCapacity: 5, queueBelowCapacity: false });
  await line.count(5);
  await ok(line.api.changeDoor({ id: line.venue.id, deviceId: 'test-door' }, { name: 'Cellar' }));
  await line.parties(1, 1, 1, 1);
  const staff = await newMember(server, line.owner, line.venue);
  const path = screenOf(line.venue, 'queue');
  const { page } = await device({ user: line.owner, path });
  const { page: door } = await device({ user: staff, path });

  await line.count(-1);
  await expect(page.getByText('sent to the door, ahead of the line')).toBeVisible();
  await expect(figure(door, 'Room 1')).toBeVisible();
  await expect(button(door, /Line settings|Let them join/)).toHaveCount(0);

  await button(page, 'Let them join').click();
  await expect(button(page, 'Let them join')).toHaveCount(0);
  expect(await line.now()).toMatchObject({ queueBelowCapacity: true });
  await line.set({ queueBelowCapacity: false });
  await expect(button(page, 'Let them join')).toBeVisible();

  await button(page, 'Line settings').click();
  await page.getByRole('switch', { name: 'Automatic calling' }).click();
  await expect(page.getByRole('switch', { name: 'Allow joining below capacity' })).toBeChecked();
  await button(page, 'Increase largest party').click({ clickCount: 2 });
  await page.getByRole('switch', { name: 'Queue open' }).click();
  await expect.poll(line.now).toMatchObject({ maxPartySize: 3, queueOpen: false });
  await expectAccessible(page);

  await expect(door.getByText('Calling automatically')).toBeVisible();
  await line.count(-2);
  await expect(figure(door, 'Group 1')).toContainText('#001#002#003');
  await server.advance(61_000);
  await expect(door.getByText('Automatic calling waits while a door is silent')).toContainText(
    'Cellar',
  );
});

test('an administrator clears a flood, changes the code and ends the line', async ({
  server,
  device,
}) => {
  const line = await openLine(server);
  const guest = await line.join();
  await line.fill(700);
  const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'queue') });

  await button(page, 'Line settings').click();
  await button(page, 'Remove a range of places').click();
  await page.getByLabel('From place').fill('20');
  await page.getByLabel('To place').fill('2');
  await button(page, 'Remove tickets').click();
  await expect(page.getByText('Enter 20 or more')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('From place').fill('5');
  await line.call();
  await page.getByLabel('To place').fill('700');
  await expect(page.getByText('Tickets #005 to #700')).toBeVisible();
  await button(page, 'Remove 696 tickets').click();
  await expect(place(page, 1)).toContainText('#004');
  await expect(place(page, 2)).toContainText('#701');

  await button(page, 'Line settings').click();
  await button(page, 'Change the join code').click();
  await expectAccessible(page);
  await button(page, 'Change code').click();
  await button(page, 'Venue QR').click();
  const { joinUrl, joinCode } = await line.now();
  expect(joinCode).not.toBe(line.venue.joinCode);
  await expect
    .poll(() => readQr(page.getByRole('img', { name: 'QR to join the line' })))
    .toBe(joinUrl);
  await button(page, 'Close').click();

  await button(page, 'Line settings').click();
  await button(page, 'End line').click();
  await expectAccessible(page);
  await button(page, 'End line now').click();
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  expect((await read(guest)).expiryCause).toBe('line_ended');
});

test('the venue QR outlasts a failed load, and leads on to the poster and the board', async ({
  server,
  device,
}) => {
  const line = await openLine(server);
  const path = screenOf(line.venue, 'queue');
  const { page, context } = await device({ user: line.owner, path, serviceWorkers: 'block' });
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await page.route('**/*.js', (route) => route.abort());
  await button(page, 'Venue QR').click();
  await expect(sheet(page, 'Scan to join')).toContainText('No connection');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect
    .poll(() => readQr(page.getByRole('img', { name: 'QR to join the line' })))
    .toBe(line.venue.joinUrl);
  await expectAccessible(page);
  for (const [name, url] of [
    ['Poster', line.venue.posterUrl],
    ['Now-calling board', line.venue.boardUrl],
  ] as const) {
    const [opened] = await Promise.all([context.waitForEvent('page'), button(page, name).click()]);
    await expect(opened).toHaveURL(url);
    await opened.close();
  }
});

test('a paper ticket shows what to write down, also later, and its slip admits', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { name: '<b>Fish</b> & Chips', maxPartySize: 4 });
  const { page, context } = await device({ user: line.owner });
  await context.addInitScript(
    'window.print = () => (window.printed = printout.shadowRoot.innerHTML)',
  );
  await page.goto(screenOf(line.venue, 'queue'));
  await button(page, 'Paper ticket').click();
  await button(page, 'Increase party size').click();
  await expectAccessible(page);
  await button(page, 'Issue ticket').click();
  await button(page, 'Print slip').click();

  const printed = () => page.evaluate<string>('window.printed');
  await expect.poll(printed).toBeTruthy();
  const slip = await context.newPage();
  await slip.setContent(await printed());
  const token = String(await readQr(slip));
  await expect(slip.locator('body')).toContainText(
    `<b>Fish</b> & Chips #001 Party of 2 ${token.slice(-4)}`,
  );
  await expect(sheet(page, 'Paper ticket')).toContainText(`#001${token.slice(-4)}`);
  await expectAccessible(page);

  // A lost slip is found again from the line, where a guest's own ticket shows none.
  await button(page, 'Done').click();
  await line.join();
  await place(page, 1).click();
  await expect(sheet(page, 'Ticket')).toContainText(`#001${token.slice(-4)}Print slip`);
  await button(page, 'Close').click();
  await Promise.all([page.waitForResponse('**/paper'), place(page, 2).click()]);
  await expect(button(page, 'Print slip')).toBeHidden();

  expect(await ok(line.api.scan({ token, early: true }))).toMatchObject({
    result: 'admit',
    present: 2,
  });
});
