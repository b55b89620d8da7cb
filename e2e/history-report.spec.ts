import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import { expect, expectAccessible, newVenue, ok, screenOf, test } from './support';
import { button, exportedLines, openSessions, rowsOf, stat } from './support/history';

/** A Pro club, with a clock that tests set by the time on its next Saturday night. */
async function openClub(server) {
  const { owner, venue } = await newVenue(server, { dayStartHour: 6 });
  await server.run('plan', 'grant', owner.email);
  const saturday = (Math.floor(Date.now() / DAY_MS) + 13 - new Date().getUTCDay()) * DAY_MS;
  let aheadMs = 0;
  async function goTo(time, week = 0) {
    const [hours, minutes] = time.split(':').map(Number);
    const at = saturday + week * 7 * DAY_MS + (60 * hours + minutes) * MINUTE_MS;
    const stepMs = Math.max(0, at - Date.now() - aheadMs);
    aheadMs += stepMs;
    await server.advance(stepMs);
  }
  const deviceId = '7d1c0a52-3b7e-4a55-9d0e-11aa22bb50e5';
  const deliver = (presses) => ok(owner.api.pressBatch(venue, { deviceId, presses }));
  async function countAt(time, people, week = 0) {
    await goTo(time, week);
    const press = { kind: people > 0 ? 'in' : 'out', delta: Math.sign(people) };
    return deliver(
      Array.from({ length: Math.abs(people) }, () => ({ id: randomUUID(), ...press })),
    );
  }
  async function resetAt(time, week = 0) {
    await goTo(time, week);
    return (await ok(owner.api.reset(venue))).session;
  }
  const pathOf = (sessionId) => screenOf(venue, `sessions/${sessionId}`);
  return { owner, venue, deviceId, deliver, countAt, resetAt, pathOf };
}

test("a night's graph and paper agree with its words, and a mistaken recount is struck out", async ({
  server,
  device,
}) => {
  const { owner, venue, deviceId, deliver, countAt, resetAt, pathOf } = await openClub(server);
  const { results } = await countAt('22:00', 130);
  await deliver(
    results.slice(50).map(({ id }) => ({ id: randomUUID(), kind: 'undo', target: id })),
  );
  for (const present of [1000, 50]) await ok(owner.api.recount(venue, { present, deviceId }));
  await countAt('23:40', 51);
  await countAt('23:50', 4);
  await countAt('24:05', -45);
  await countAt('26:00', -60);
  const { id } = await resetAt('28:00');

  const { page } = await device({ user: owner, path: pathOf(id) });
  await expect(stat(page, /^Peak, 1,000/)).toBeVisible();
  await button(page, 'Strike out a recount…').click();
  await page.getByRole('button', { name: 'Recount to 1,000' }).click();
  await button(page, 'Strike out').click();
  await expect(page.getByText('Say why the recount was a mistake.')).toBeVisible();
  await page.getByLabel('Reason').fill('A slip of the thumb');
  await button(page, 'Strike out').click();
  await expect(stat(page, 'Peak, 105, of 100 at 23:50')).toBeVisible();
  await expect(page.getByText('Recount to 1,000')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(rowsOf(page, 'Times over capacity')).toHaveText(/23:40.*00:05.*105/s);
  await expect(rowsOf(page, 'Who worked which door')).toContainText(`Door 50E5: ${owner.email}`);
  await expectAccessible(page);

  // The graph runs for 300 minutes from 22:00, and one more quarter holds the seconds of the test.
  const { width } = await page.getByTestId('plot').boundingBox();
  const minutesOf = async (name) => {
    const [x, wide] = await page
      .getByTestId(name)
      .evaluate((shape) => [shape.getBBox().x, shape.getBBox().width]);
    return [x, x + wide / 2, x + wide].map((place) => Math.round((315 * place) / width / 5) * 5);
  };
  expect(await minutesOf('excess')).toEqual([100, expect.anything(), 125]);
  expect((await minutesOf('curve-mark'))[1]).toBe(110);

  const pdf = (await page.pdf({ format: 'A4' })).toString('latin1');
  expect(pdf.match(/\/Type \/Page\b/g).length).toBeGreaterThan(1);
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('row', { name: /Undo, −1/ })).toHaveCount(80);
  for (const name of [/^Opened Sat .* 22:00/, /^Closed Sun .* 02:00/, 'Length 4 h', /the thumb/]) {
    await expect(page.getByRole('row', { name })).toBeVisible();
  }
  await expect(page.getByRole('img', { name: /^Graph of the most people/ })).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('tonight is set against earlier Saturdays, with or without a signal', async ({
  server,
  device,
}) => {
  const { owner, venue, countAt, resetAt } = await openClub(server);
  for (const week of [0, 1]) {
    await countAt('22:00', 3, week);
    await countAt('23:00', 1, week);
    await resetAt('28:00', week);
  }
  await countAt('22:10', 8, 2);

  const { page, context } = await openSessions(device, owner, venue);
  await expect(page.getByText('Fullest: Saturday 22:00, 5%')).toBeVisible();
  await button(page, 'Show figures').click();
  await expect(page.getByRole('row', { name: /^Hour 23:00.* Sat 4%/ })).toBeVisible();
  await expectAccessible(page);
  const [, newest] = await exportedLines(page, 'Export nights');
  expect(newest).toMatch(/^The Lantern,(.{10}),,\1 22:00:\d\d,\1 23:00:\d\d,4,0,4,100,0,0,0$/);

  await page.getByRole('button', { name: /Running session/ }).click();
  await expect(
    page.getByText('8 entries so far, against 3 by this time on a usual Saturday'),
  ).toBeVisible();
  await expect(page.getByTestId('usual-band')).toBeVisible();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Compare with Sat' }).click();
  await expect(page.getByText('The comparison will show once')).toBeVisible();
  await expect(stat(page, 'Entries, 8')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByTestId('curve-reading')).toContainText('8vs 4');
  await expect(stat(page, /^Peak, 8, .*\+100% on/)).toBeVisible();

  await button(page, 'Name and note').click();
  await page.getByLabel('Note', { exact: true }).fill('Busy');
  const { sessionId } = await ok(owner.api.getVenue(venue));
  await ok(owner.api.changeSession({ id: venue.id, sessionId }, { note: 'Rain' }));
  await button(page, 'Save').click();
  await expect(page.getByText('Someone else has changed this to “Rain”')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Busy')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(rowsOf(page, 'Events').first()).toContainText('Door 50E5');
  await page.route('**/analytics?from=*', () => {});
  await button(page, 'Day before').click();
  expect(await stat(page, 'Entries, 8').count()).toBe(0);
});
