import { openLine, read } from '../apps/server/test/queue-scene';
import { expect, expectAccessible, ok, screenOf, test } from './support';
import { button, figure, place, sheet } from './support/queue-locators';

test('a door opens the queue, sees guests join, and calls with and without room', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { queueOpen: false, maxCapacity: 10, maxPartySize: 4 });
  const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'queue') });
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open queue').click();
  await expect(page.getByText('The queue is closed')).toBeHidden();

  await line.count(6);
  await line.parties(1, 2, 3, 1, 1, 1);
  await expect(place(page, 3)).toHaveText(/#003 ×3\d\d:\d\d/);
  await expect(page.getByText('Next group is 6 people, room for 4')).toBeVisible();

  await button(page, 'Call those who fit').click();
  await expect(figure(page, 'Group 1')).toContainText('#001#002×2');
  await expect(page.getByRole('timer')).toHaveText(/^(5:00|4:\d\d)$/);
  await expect(figure(page, 'Room 1')).toBeVisible();
  await expect(page.getByText('10 capacity − 6 inside − 3 called')).toBeVisible();
  await expect(button(page, 'Call those who fit')).toBeHidden();

  await button(page, 'Call next group').click();
  await expect(figure(page, 'Group 2')).toContainText('#003×3#004#005');
  await expect(figure(page, 'Room −4')).toBeVisible();
  await expect(place(page, 1)).toContainText('#006');
  await expectAccessible(page);
});

test('calling more than a group asks first', async ({ server, device }) => {
  const line = await openLine(server, { maxCapacity: 7 });
  await line.fill(9);
  const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'queue') });
  await button(page, 'Call those who fit').click();
  await expect(page.getByText('This calls up to 7 people at once')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Call them').click();
  await expect(place(page, 1)).toContainText('#008');

  // With room for exactly the next group, a second button would do the same.
  await line.set({ maxCapacity: 9 });
  await expect(figure(page, 'Room 2')).toBeVisible();
  await expect(button(page, 'Call those who fit')).toBeHidden();
});

test('a call with no connection says so, and its retry calls one group', async ({
  server,
  device,
}) => {
  const line = await openLine(server);
  await line.fill(9);
  const { page } = await device({
    user: line.owner,
    path: screenOf(line.venue, 'queue'),
    serviceWorkers: 'block',
  });
  const loseReply = () =>
    page.route('**/queue/call', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await loseReply();
  await button(page, 'Call next group').click();
  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Call next group').click();
  await expect(page.getByText('Called group 1: 3 tickets')).toBeVisible();
  expect(await line.numbers('called')).toEqual([1, 2, 3]);

  await loseReply();
  await button(page, 'Call next group').click();
  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await server.advance(60_000);
  await button(page, 'Call next group').click();
  await expect(page.getByText('Your last try did call group 2')).toBeVisible();
});

test('a line that did not load says so, and catches up after an action with the stream blocked', async ({
  server,
  device,
}) => {
  const line = await openLine(server);
  await line.fill(5);
  const { page } = await device({ user: line.owner, serviceWorkers: 'block' });
  await page.routeWebSocket(/stream/, (socket) => socket.close());
  await page.route('**/tickets?*', (route) => route.abort());
  await page.goto(screenOf(line.venue, 'queue'));
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();
  await expectAccessible(page);

  await page.unrouteAll();
  await button(page, 'Call next group').click();
  await expect(place(page, 1)).toContainText('#004');
});

test('no-shows are undone or called again, until their guest rejoins', async ({
  server,
  device,
}) => {
  const line = await openLine(server);
  const [first, second, third, fourth] = await line.parties(1, 1, 1, 1, 1);
  await line.call();
  await line.scan(first);
  const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'queue') });

  await place(page, 1).click();
  await button(page, 'Mark no-show').click();
  await expect(place(page, 1)).toContainText('#005');
  await button(page, /^Undo$/).click();
  await expect(place(page, 1)).toContainText('#004');
  expect((await read(fourth)).position).toBe(1);

  await button(page, 'No-show for the rest of group 1').click();
  await expect(page.getByText('No-show: 2 tickets')).toBeVisible();
  await expectAccessible(page);
  await figure(page, 'Just missed').getByText('#002').click();
  await button(page, 'Call again').click();
  await expect(figure(page, 'Group 2')).toContainText('#002');

  await ok(third.api.joinLine({ joinCode: line.venue.joinCode }));
  await figure(page, 'Just missed').getByText('#003').click();
  await button(page, 'Undo no-show').click();
  await expect(sheet(page, 'Ticket')).toContainText('its guest has joined again');
  await expectAccessible(page);
  await button(page, 'Close').click();

  await server.advance(5 * 60_000);
  await figure(page, 'Just missed').getByText('#002').click();
  await expect(sheet(page, 'Ticket')).toContainText('Did not arrive in time');
  await button(page, 'Call again').click();
  await expect.poll(async () => (await read(second)).groupNo).toBe(3);

  await figure(page, 'Group 3').getByText('#002').click();
  await line.scan(second);
  await expect(sheet(page, 'Ticket')).toContainText('Admitted');
  await expect(button(page, 'Mark no-show')).toBeHidden();
});

test('a line of 10,000 is paged, drawn a screenful at a time, live and searchable', async ({
  server,
  device,
}) => {
  const line = await openLine(server);
  await line.fill(10_000);
  const { page } = await device({ user: line.owner, viewport: { width: 1024, height: 768 } });
  const pages: string[] = [];
  page.on('request', (request) => request.url().includes('cursor=') && pages.push(request.url()));
  await page.goto(screenOf(line.venue, 'queue'));
  await expect(figure(page, 'Waiting 10,000')).toBeVisible();
  await expect(place(page, 1)).toBeVisible();
  expect(pages).toEqual([]);

  const list = page.getByRole('region', { name: 'The line' });
  const rowHeight =
    Number((await place(page, 2).boundingBox())?.y) -
    Number((await place(page, 1).boundingBox())?.y);
  await expect(async () => {
    await list.evaluate((element, top) => {
      element.scrollTop = top;
    }, 700 * rowHeight);
    await expect(place(page, 705)).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId(/^place-/).count()).toBeLessThan(150);
  await line.call();
  await expect(place(page, 705)).toContainText('#708');

  await button(page, 'Find a ticket').click();
  await page.getByLabel('Ticket number').fill('#9,876');
  await expect(sheet(page, 'Find a ticket')).toContainText('Position 9,873');
  await line.call();
  await expect(sheet(page, 'Find a ticket')).toContainText('Position 9,870');
  await expectAccessible(page);
  await page.getByLabel('Ticket number').fill('10001');
  await expect(page.getByText('There is no ticket #10001.')).toBeVisible();
});

test('at 320 points with text at 200%, the line and the main actions stay in reach', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { maxCapacity: 2 });
  await line.fill(5);
  const { page } = await device({
    user: line.owner,
    path: screenOf(line.venue, 'queue'),
    viewport: { width: 320, height: 640 },
    colorScheme: 'light',
  });
  await page.evaluate("document.documentElement.style.fontSize = '200%'");
  for (const name of [/^Call next group/, /^Scan$/]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(button(page, /^Call next group/)).toContainText('3 people, room for 2');
  const list = await page.getByRole('region', { name: 'The line' }).boundingBox();
  expect(list?.height).toBeGreaterThan(640 * 0.7);
  const tabLabel = page.getByRole('tab').getByText('Analytics');
  await expect(tabLabel).toHaveCSS('font-size', /^1[1-9]/);
  await expectAccessible(page);
  await place(page, 2).click();
  await expect(sheet(page, 'Ticket')).toContainText('#002');
});

test('with the server gone, the line and the scanner say so', async ({ server, device }) => {
  const line = await openLine(server);
  await line.fill(2);
  const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'queue') });
  await button(page, /^Scan$/).click();
  await expect(page.getByLabel('Camera viewfinder')).toBeVisible();
  await server.program.stop();
  await expect(page.getByText('No connection. Tickets cannot be checked.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(page.getByText('No connection. The line may have moved.')).toBeVisible();
  await expect(place(page, 2)).toContainText('#002');
  await expectAccessible(page);
});
