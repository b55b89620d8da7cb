import { OUT_OF_VIEW_MS } from '@vqc/stores/line/sightings';
import { leave, openLine } from '../apps/server/test/queue-scene';
import { expect, expectAccessible, ok, screenOf, test } from './support';
import { button } from './support/queue-locators';
import { AMBER, enterByHand, expectResult, GREEN, RED } from './support/scan';

test('the scanner stays open from guest to guest, and asks once for each', async ({
  server,
  device,
  camera,
}) => {
  const line = await openLine(server, { groupSize: 2 });
  const [first, gone, , fourth] = await line.parties(1, 1, 1, 1);
  await line.call();
  await leave(gone);
  const { page } = await device({
    user: line.owner,
    path: screenOf(line.venue, 'queue'),
    colorScheme: 'light',
  });
  const asked: string[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST') asked.push(request.postDataJSON().token);
  });
  await page.getByRole('button', { name: 'Scan', exact: true }).click();
  await expect(page.getByLabel('Camera viewfinder')).toBeVisible();
  await expectAccessible(page);

  camera.show(first.ticket.token);
  const verdict = await expectResult(page, 'Admit #001', GREEN);
  await expect(verdict).toContainText('1 of 100 inside');
  expect(await verdict.boundingBox()).toMatchObject({ width: 390, height: 844 });
  // Green clears itself while the QR is still held up.
  await expect(verdict).toBeHidden();
  expect(asked).toEqual([first.ticket.token]);

  camera.show(fourth.ticket.token);
  await expectResult(page, 'Not called yet, position 2', AMBER);
  await expectAccessible(page);
  expect((await line.now()).present).toBe(1);
  await button(page, 'Admit early').click();
  await expectResult(page, 'Admit #004', GREEN);

  camera.show(gone.ticket.token);
  await expectResult(page, 'Left the line', RED);
  camera.show(line.venue.joinUrl);
  await expectResult(page, 'Invalid', RED);
  await expectAccessible(page);
  expect((await line.now()).present).toBe(2);
});

test('a lost reply is "No connection", its retry is green, and a second showing is red', async ({
  server,
  device,
  camera,
}) => {
  const line = await openLine(server);
  const { token } = (await line.join()).ticket;
  await line.call();
  const { page } = await device({
    user: line.owner,
    path: screenOf(line.venue, 'scan'),
    serviceWorkers: 'block',
  });
  await page.route(`${server.url}/scan`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  camera.show(token);
  await expectResult(page, 'No connection');
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expectResult(page, 'Admit #001', GREEN);

  const [door] = (await line.now()).doors;
  await ok(
    line.api.changeDoor({ id: line.venue.id, deviceId: `${door?.deviceId}` }, { name: 'Main' }),
  );
  await page.evaluate(`{
    const now = performance.now.bind(performance);
    performance.now = () => now() + ${OUT_OF_VIEW_MS};
  }`);
  await expectResult(page, /^Already used at \d\d:\d\d, Main$/, RED);
  expect((await line.now()).present).toBe(1);
});

test('a party is counted whole, and corrected when fewer came', async ({
  server,
  device,
  camera,
}) => {
  const line = await openLine(server, { maxCapacity: 3, maxPartySize: 6 });
  camera.show((await line.join(5)).ticket.token);
  await line.call();
  const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'scan') });

  const verdict = await expectResult(page, 'Admit #001', GREEN);
  await expect(verdict).toContainText('Party of 5');
  await expect(verdict).toContainText('5 of 3 inside, over capacity');
  await expectAccessible(page);
  await verdict.getByRole('button', { name: 'Fewer came' }).click();
  await expectAccessible(page);
  await button(page, 'Count 4').click();
  await expect(verdict).toBeHidden();

  await button(page, 'Fewer came').click();
  await button(page, 'Decrease people').click();
  await button(page, 'Count 2').click();
  await expect(page.getByText('2 of 3 inside')).toBeVisible();
});

for (const [situation, options, explanation] of [
  ['the camera is denied', { permissions: [] }, 'Camera access is off'],
  ['plain HTTP withholds the camera', { insecure: true }, 'only over HTTPS'],
] as const) {
  test(`when ${situation}, a ticket is entered by hand`, async ({ server, device }) => {
    const line = await openLine(server);
    const { token } = (await line.join()).ticket;
    await line.call();
    const { page, context } = await device({
      user: line.owner,
      path: screenOf(line.venue, 'scan'),
      ...options,
    });
    await expect(page.getByText(explanation)).toBeVisible();

    await enterByHand(page, 'one', 'AB');
    await expect(page.getByText('Use digits, like 42')).toBeVisible();
    await expect(page.getByText('The code needs 4 characters, and this has 2')).toBeVisible();
    await expectAccessible(page);

    await enterByHand(page, '2', token.slice(-4));
    await expectResult(page, 'Invalid', RED);
    await button(page, 'Next guest').click();
    await expect(page.getByLabel('Last four')).toHaveValue(token.slice(-4));

    await context.setOffline(true);
    await enterByHand(page, '#001', ` ${token.slice(-4).toLowerCase()}`);
    await expectResult(page, 'No connection');
    await context.setOffline(false);
    await button(page, 'Try again').click();
    await expectResult(page, 'Admit #001', GREEN);
    await expect(page.getByLabel('Last four')).toHaveValue('');
  });
}
