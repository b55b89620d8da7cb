import { later, openLine, read } from '../apps/server/test/queue-scene';
import { startServerProcess } from '../apps/server/test/server-process';
import { expect, expectAccessible, ok, screenOf, test } from './support';
import { button, figure, place, sheet, tab } from './support/queue-locators';

test('a door with a pass holds the line, passes over a late guest and calls one ticket', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { groupSize: 2 });
  const [late, called] = await line.parties(1, 1, 1, 1, 1, 1);
  await line.call();
  const pass = await ok(line.api.createPass(line.venue, { kind: 'door', name: 'Front' }));
  const { page } = await device({ viewport: { width: 360, height: 740 } });
  await page.goto(pass.link);
  await tab(page, 'Queue').click();

  await button(page, 'Hold and notice').click();
  await page.getByLabel('Notice to guests').fill('x'.repeat(141));
  await expect(page.getByText('141 characters: at most 140 fit')).toBeVisible();
  await page.getByLabel('Notice to guests').fill('<b>Rain</b>: back in ten');
  await expectAccessible(page);
  await button(page, 'Hold the line').click();
  await expect(page.getByText('Guests see: <b>Rain</b>: back in ten')).toBeVisible();
  await expect(button(page, /^Call next group/)).toBeDisabled();
  await expectAccessible(page);
  const timeLeft = await page.getByRole('timer').innerText();
  await server.advance(30 * 60_000);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(timeLeft);

  await button(page, 'Resume').click();
  await expect(button(page, 'Resume')).toBeHidden();
  await button(page, 'Clear the notice').click();
  await expect.poll(() => read(called)).toMatchObject({ status: 'called', notice: null });

  await ok(later(late));
  await expect(place(page, 1)).toHaveText(/#001Running late/);
  await button(page, /^Call next group/).click();
  await expect(figure(page, 'Group 2')).toContainText('#003#004');
  await place(page, 3).click();
  await expectAccessible(page);
  await button(page, 'Call this ticket').click();
  await expect(figure(page, 'Group 3')).toContainText('#006');
});

test('an administrator is asked once who may join, calls ahead and sees who fits', async ({
  server,
  device,
}) => {
  const line = await openLine(server, {
    queueOpen: false,
    queueBelowCapacity: undefined,
    maxCapacity: 4,
    maxPartySize: 6,
    groupSize: 2,
  });
  const path = screenOf(line.venue, 'queue');
  const { page } = await device({ user: line.owner, path, colorScheme: 'light' });
  await button(page, 'Open queue').click();
  await expectAccessible(page);
  await button(page, 'At any time').click();
  await expect.poll(line.now).toMatchObject({ queueOpen: true, queueBelowCapacity: true });
  await line.count(4);
  const [couple, trio] = await line.parties(2, 3, 6);
  await line.call();

  await button(page, 'Line settings').click();
  await page.getByRole('switch', { name: 'Call ahead' }).click();
  await expect(page.getByRole('switch', { name: 'Automatic calling' })).toBeChecked();
  await button(page, 'Cap the line').click();
  await page.getByLabel('Most waiting').fill('1,200');
  await button(page, 'Save').click();
  await expect(sheet(page, 'Line settings')).toContainText('At most 1,200 waiting');
  await expectAccessible(page);
  await button(page, 'Close').click();

  await expect(page.getByText('#003 is a party of 6 and can never fit')).toBeVisible();
  for (const party of [couple, trio]) await line.scan(party);
  await expect(figure(page, 'Waiting by the door')).toContainText('#001×2#002×3');
  await line.count(-2);
  await expect(figure(page, 'Fits now, scan again')).toContainText('#001×2');
  await expectAccessible(page);

  await ok(line.api.endLine(line.venue));
  await ok(line.api.reset(line.venue));
  await button(page, 'Open queue').click();
  await expect(page.getByText('Calling ahead')).toBeVisible();
});

test('a double tap acts once, and bringing guests back past the room asks first', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { maxCapacity: 10, groupSize: 4 });
  await line.fill(20);
  const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'queue') });
  // The second tap comes after the first has been answered, and lands on whatever is there by then.
  const doubleTap = (name: string | RegExp) => button(page, name).dblclick({ delay: 60 });
  await expect(place(page, 1)).toBeVisible();

  for (const group of [1, 2]) {
    await doubleTap(/^Call next group/);
    await expect(figure(page, `Group ${group}`)).toBeVisible();
  }
  await doubleTap('No-show for the rest of group 1');
  await expect(figure(page, 'Called 4')).toBeVisible();
  await line.call();
  await expect(figure(page, 'Room 2')).toBeVisible();
  await doubleTap(/^Undo$/);
  await expect(sheet(page, 'Not enough room')).toContainText('This calls 4 people, room for 2');
  await expectAccessible(page);
  await button(page, 'Cancel').click();

  await page.reload();
  for (const number of ['#001', '#002', '#003']) {
    await figure(page, 'Just missed').getByText(number).click();
    await doubleTap('Call again');
  }
  await expect(sheet(page, 'Not enough room')).toContainText('This calls 1 person, no room');
  await doubleTap('Call again anyway');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Paper ticket').click();
  await doubleTap('Issue ticket');
  await expect(sheet(page, 'Paper ticket')).toContainText('#021');
  await button(page, 'Done').click();
  expect(await line.now()).toMatchObject({ calledPeople: 11, waiting: 9 });

  await ok(line.api.reset(line.venue));
  await expect(figure(page, 'Just missed')).toBeHidden();
  await button(page, 'Find a ticket').click();
  await page.getByLabel('Ticket number').fill('4');
  await expect(page.getByText('There is no ticket #004 tonight')).toContainText('No-show');
});

test('500 called tickets fold into one row, and leave the line on the screen', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { maxCapacity: 500, groupSize: 50 });
  await line.fill(510);
  for (let calls = 0; calls < 10; calls++) await line.call();
  const path = screenOf(line.venue, 'queue');
  const { page } = await device({ user: line.owner, path, viewport: { width: 360, height: 640 } });
  await expect(button(page, '500 tickets called')).toBeVisible();
  await expect(place(page, 1)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await button(page, '500 tickets called').click();
  await figure(page, 'Group 1').getByText('35 more').click();
  await figure(page, 'Group 1').getByText('#050').click();
  await expect(sheet(page, 'Ticket')).toContainText('Called');
});

test('the Queue and a paper ticket show the forecast once the doors have a pace', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { maxCapacity: 1000, groupSize: 5 });
  const tickets = [];
  while (tickets.length < 160) tickets.push(await ok(line.api.issueTicket(line.venue)));
  for (let minute = 0; minute < 12; minute++) {
    await line.call();
    await server.advance(60_000);
    for (const ticket of tickets.splice(0, 5)) await line.scan({ ticket });
  }
  const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'queue') });
  await expect(page.getByText(/^A newcomer's turn: around \d\d:\d\d$/)).toBeVisible();
  await button(page, 'Paper ticket').click();
  await button(page, 'Issue ticket').click();
  await expect(page.getByText(/^Position 101, turn around \d\d:\d\d$/)).toBeVisible();
  await line.hold(true);
  await expect(page.getByText("A newcomer's turn")).toBeHidden();
});

const withRateLimits = test.extend({
  server: async ({ command }, use) => {
    const server = await startServerProcess({ RATE_LIMITS: 'on' }, command);
    await use(server);
    await server.close();
  },
});

withRateLimits(
  'an administrator removes one burst of joins, and lets the next go on',
  async ({ server, device }) => {
    const line = await openLine(server);
    await line.fill(2);
    const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'queue') });
    const notice = page.getByText('60 tickets came from one network');
    for (const [answer, waiting] of [
      ['Remove those tickets', 2],
      ['Let that network go on', 62],
    ] as const) {
      await Promise.all(Array.from({ length: 60 }, () => line.join()));
      await expect(notice).toBeVisible();
      await button(page, answer).click();
      await expect(notice).toBeHidden();
      await expect(figure(page, `Waiting ${waiting}`)).toBeVisible();
    }
  },
);
