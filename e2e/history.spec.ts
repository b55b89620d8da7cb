import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@vqc/models/limits';
import {
  count,
  expect,
  expectAccessible,
  newPerson,
  newVenue,
  ok,
  pressByKeyboard,
  screenOf,
  test,
  typeByKeyboard,
} from './support';
import {
  button,
  desktop,
  expectLabelsApart,
  exportedLines,
  openSessions,
  rowsOf,
  stat,
  tapPlot,
} from './support/history';

test('a reset on another device appears live, and Free says what it keeps', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const { page, context } = await openSessions(device, owner, venue);
  await expect(page.getByText('No sessions here')).toBeVisible();
  await expect(page.getByText(/Older sessions are kept/)).toHaveCount(0);
  await expectAccessible(page);

  await ok(count(owner.api, venue, 15));
  await ok(count(owner.api, venue, -5));
  await expect(page.getByRole('button', { name: /Running session/ })).toContainText('10 inside');
  await ok(owner.api.reset(venue));
  await expect(rowsOf(page, 'Sessions').getByRole('cell')).toHaveText([/:/, /:/, '15', '5', '15']);
  await expectLabelsApart(page);
  await expectAccessible(page);

  await button(page, 'Export CSV').click();
  await expect(page.getByText('CSV export is part of Pro.')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText(/These figures may be out of date/)).toBeVisible();
  await expect(rowsOf(page, 'Sessions')).toHaveCount(1);
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(page.getByText(/These figures may be out of date/)).toBeHidden();

  await server.advance(DAY_MS);
  await ok(owner.api.reset(venue));
  await page.reload();
  await expect(rowsOf(page, 'Sessions').first()).toHaveAccessibleName(/, quiet:/);
  await expect(stat(page, 'Average, 15')).toBeVisible();
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByText('Nothing counted')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: '15 entries, peak 15' }).click();
  await expect(stat(page, 'Exits, 5')).toBeVisible();

  await server.advance(7 * DAY_MS);
  await page.reload();
  await expect(page.getByText(/Older sessions are kept/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await expect(page.getByText('No sessions here')).toBeVisible();
  await expect(page.getByText(/Older sessions are kept/)).toBeVisible();
});

test('without its charts Analytics keeps its tables, and fetches them again', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  await ok(count(owner.api, venue, 3));
  const { page } = await device({ user: owner, serviceWorkers: 'block' });
  await page.route('**/series-*.js', (route) => route.abort(), { times: 1 });
  await page.goto(screenOf(venue, 'analytics'));
  await expect(page.getByText('The graph did not load')).toBeVisible();
  await expect(rowsOf(page, 'Events')).toHaveCount(1);
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expect(page.getByRole('img', { name: /^Graph/ }).locator('linearGradient')).toBeAttached();
});

test('with large text the date keeps two rows, and turning a tablet keeps what was typed', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const viewport = { width: 320, height: 640 };
  const { page } = await device({ user: owner, path: screenOf(venue, 'analytics'), viewport });
  await page.evaluate("document.documentElement.style.fontSize = '200%'");
  const topOf = async (target) => (await target.boundingBox()).y;
  await expect(page.getByText('Scroll sideways')).toBeVisible();
  expect(await topOf(button(page, 'Day before'))).toBe(await topOf(button(page, 'Day after')));
  expect((await page.getByLabel('Date').boundingBox()).width).toBe(288);

  await page.setViewportSize({ width: 1024, height: 768 });
  await page.getByRole('tab', { name: 'Sessions' }).click();
  await button(page, 'Name and note').click();
  await page.getByLabel('Name', { exact: true }).fill('Halloween');
  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(page.getByText('Within capacity')).toHaveCount(0);
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Halloween');
});

test("Today follows the venue's clock, and exports the rows that it lists", async ({
  server,
  device,
}) => {
  // Berlin's clocks go back on the last Sunday of October.
  const sunday = new Date(Date.UTC(new Date().getUTCFullYear() + 1, 9, 31));
  sunday.setUTCDate(31 - sunday.getUTCDay());
  await server.advance(sunday.getTime() + 10.5 * HOUR_MS - Date.now());
  const { owner, venue } = await newVenue(server, { timeZone: 'Europe/Berlin' });
  await server.run('plan', 'grant', owner.email);
  const presses = Array.from({ length: 30 }, (_, index) => ({
    id: randomUUID(),
    kind: 'in',
    delta: 1,
    ageMs: (index < 10 ? 10 : 9) * HOUR_MS,
  }));
  await ok(owner.api.pressBatch(venue, { deviceId: 'door', presses }));

  const path = screenOf(venue, 'analytics');
  const { page } = await device({ user: owner, path, timezoneId: 'America/Los_Angeles' });
  const hours = rowsOf(page, 'Entries per hour');
  await expect(hours.nth(2).getByRole('cell')).toHaveText(['02:00 (1st)', '10', '0', '10']);
  await expect(hours.nth(3).getByRole('cell')).toHaveText(['02:00 (2nd)', '20', '0', '30']);
  await ok(count(owner.api, venue, -2));
  await expect(page.getByText('31 rows')).toBeVisible();
  await button(page, 'Next page of Events').click();
  await expect(rowsOf(page, 'Events')).toHaveCount(6);
  await expectAccessible(page);

  const [header, ...rows] = await exportedLines(page);
  expect(header).toBe('\uFEFFtimestamp,kind,delta,present_after,device');
  expect(rows).toHaveLength(31);

  await page.getByLabel('Date').fill(new Date(sunday - 2 * DAY_MS).toISOString().slice(0, 10));
  await expect(page.getByText('Nothing counted')).toBeVisible();
  await button(page, 'Export CSV').click();
  await expect(page.getByText('No data for this period')).toBeVisible();
});

test('among 1,000 sessions, a bar finds its row and a row its bar', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server);
  for (let night = 0; night < 1000; night += 1) {
    if (night % 100 === 3) await ok(count(owner.api, venue, night === 3 ? 20 : 2));
    if (night % 100 === 0) await server.advance(DAY_MS / 2);
    await ok(owner.api.reset(venue));
  }
  const { page } = await openSessions(device, owner, venue, {
    viewport: { width: 320, height: 640 },
  });
  await expect(stat(page, 'Total, 38, 10 sessions')).toBeVisible();
  await expect(page.getByText('Each bar is the highest of 25 sessions.')).toBeVisible();
  await expectLabelsApart(page);

  await tapPlot(page, 0.01);
  await expect(page.getByRole('row', { selected: true })).toHaveAccessibleName(/Entries 20,/);
  await expect(page.getByText('991–1,000 of 1,000')).toBeVisible();

  await button(page, 'Sort by Entries').click();
  await expect(rowsOf(page, 'Sessions').first()).toHaveAccessibleName(/Entries 20,/);
  await rowsOf(page, 'Sessions').nth(1).press('Enter');
  await expect(page.getByTestId('bar-reading').getByText('2', { exact: true })).toBeVisible();
  expect((await page.getByTestId('chosen-bar').boundingBox()).x).toBeGreaterThan(180);
});

test.describe('the sample venue', () => {
  test.use({ command: 'demo' });

  async function openSample(server, device, options) {
    const owner = await newPerson(server, 'demo@example.com');
    const [venue] = (await ok(owner.api.listVenues())).venues;
    return { owner, venue, ...(await openSessions(device, owner, venue, options)) };
  }

  test('by keyboard alone, ranges, sorting, the graph and the file agree', async ({
    server,
    device,
  }) => {
    const { page, owner, venue } = await openSample(server, device, { colorScheme: 'light' });
    await expect(stat(page, /^Change, [+−±]\d+%/)).toBeVisible();
    await pressByKeyboard(page.getByRole('radio', { name: 'All' }));
    const { sessions } = await ok(owner.api.listSessions(venue));
    const total = sessions.reduce((sum, { entries }) => sum + entries, 0).toLocaleString('en');
    await expect(stat(page, `Total, ${total}, ${sessions.length} sessions`)).toBeVisible();

    await pressByKeyboard(page.getByRole('radio', { name: 'Peak' }));
    await expect(page.getByTestId('capacity-line')).toBeVisible();
    await expect(page.getByText('Capacity 220–250')).toBeVisible();
    await pressByKeyboard(button(page, 'Sort by Peak'));
    const highest = Math.max(...sessions.map(({ peak }) => peak));
    await expect(rowsOf(page, 'Sessions').first()).toHaveAccessibleName(
      new RegExp(`Peak ${highest}$`),
    );
    await expectAccessible(page);

    const [header, ...rows] = await exportedLines(page);
    expect(header).toBe('\uFEFFstarted,ended,entries,exits,peak');
    expect(rows).toHaveLength(sessions.length);
    expect(rows[0]).toMatch(new RegExp(`,${highest}$`));

    await pressByKeyboard(button(page, 'Next page of Sessions'));
    await expect(page.getByText(/^11–/)).toBeVisible();
    await pressByKeyboard(rowsOf(page, 'Sessions').nth(1));
    await page.keyboard.press('Enter');
    await pressByKeyboard(button(page, 'Show table'));
    await expect(rowsOf(page, 'Most inside per 15 minutes').first()).toBeVisible();
    await pressByKeyboard(button(page, 'Back'));

    await pressByKeyboard(page.getByRole('radio', { name: 'Dates' }));
    const from = page.getByLabel('From', { exact: true });
    const untouched = await from.inputValue();
    await typeByKeyboard(page.getByLabel('To', { exact: true }), '12202020');
    await expect(page.getByText('From is after To.')).toBeVisible();
    await expect(from).toHaveValue(untouched);
    await from.fill('2020-12-01');
    await expect(page).toHaveURL(/from=2020-12-01/);
    await page.reload();
    await expect(from).toHaveValue('2020-12-01');
    await expect(page.getByText('No sessions here')).toBeVisible();
    await expectAccessible(page);
  });

  test('beside the list, a session is named and compared', async ({ server, device }) => {
    const { page } = await openSample(server, device, desktop);
    await page.getByRole('radio', { name: 'All' }).click();
    await button(page, 'Sort by Peak').click();
    await page
      .getByRole('row', { name: /Birthday party/ })
      .first()
      .click();
    await expect(page.getByText('Went over capacity')).toBeVisible();
    await expect(stat(page, /^Over capacity, \d+ min, by up to \d+$/)).toBeVisible();
    await expect(rowsOf(page, 'Entries per door')).toHaveCount(3);
    await expect(stat(page, 'Reset by, demo@example.com')).toBeVisible();
    await expect(stat(page, /^Median wait, \d/)).toBeVisible();

    await button(page, 'Name and note').click();
    await page.getByLabel('Name', { exact: true }).fill('Halloween');
    await page.getByLabel('Note', { exact: true }).fill('Rain. '.repeat(80));
    // As when a tablet's keyboard opens and closes.
    for (const size of [{ width: 1200, height: 400 }, desktop.viewport]) {
      await page.setViewportSize(size);
      await expect
        .poll(async () => (await page.getByRole('dialog').boundingBox()).height)
        .toBe(size.height);
    }
    await button(page, 'Close').click();
    await expect(page.getByText('Your changes are not saved.')).toBeVisible();
    await expectAccessible(page);
    const asked = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    await (await asked).dismiss();
    await button(page, 'Save').click();
    await expect(page.getByRole('row', { name: /Halloween/ })).toBeVisible();

    const weekday = (await page.getByRole('row', { selected: true }).innerText()).slice(0, 3);
    await page.getByRole('button', { name: `Compare with ${weekday}` }).click();
    await expect(page.getByTestId('curve-reading')).toContainText(/vs [1-9]/);
    await button(page, 'Show table').click();
    await expect(rowsOf(page, 'Most inside per 15 minutes').first().getByRole('cell')).toHaveText([
      new RegExp(`^${weekday} 2[01]:00$`),
      /\d/,
      /2[25]0/,
      /\d/,
    ]);
    await expectAccessible(page);
  });

  test('on a phone a row opens its page, and charts load only with Analytics', async ({
    server,
    device,
  }) => {
    const owner = await newPerson(server, 'demo@example.com');
    const [venue] = (await ok(owner.api.listVenues())).venues;
    const { page } = await device({
      user: owner,
      path: screenOf(venue, 'counter'),
      serviceWorkers: 'block',
    });
    const chartsLoaded = () =>
      page.evaluate(() =>
        performance.getEntriesByType('resource').some(({ name }) => name.includes('/series-')),
      );
    await expect(page.getByTestId('count')).toBeVisible();
    expect(await chartsLoaded()).toBe(false);

    await page.getByRole('tab', { name: 'Analytics' }).click();
    await expect.poll(chartsLoaded).toBe(true);
    await page.getByRole('tab', { name: 'Sessions' }).click();
    await rowsOf(page, 'Sessions').nth(2).click();
    await rowsOf(page, 'Sessions').nth(2).click();
    await expect(page).toHaveURL(/\/sessions\/[\w-]{36}/);
    await button(page, 'Compare…').click();
    const other = page
      .getByRole('dialog')
      .getByRole('button', { name: /entries, peak/ })
      .first();
    await other.waitFor();
    await expectAccessible(page);
    await other.click();
    await expect(button(page, 'Stop comparing')).toBeVisible();
    await page.reload();
    await expect(page.getByTestId('compared-line')).toBeVisible();
    await expect(rowsOf(page, 'Entries per hour').first()).toContainText('21:00');
    await expectAccessible(page);
  });
});
