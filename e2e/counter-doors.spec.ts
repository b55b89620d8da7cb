import { randomUUID } from 'node:crypto';
import {
  count,
  expect,
  expectAccessible,
  newGuest,
  newVenue,
  OPEN_LINE,
  ok,
  screenOf,
  signedIn,
} from './support';
import { openCounter } from './support/counter';
import { guestTest as test } from './support/guests';

const BATCHES = '**/count/batch';

test('shows each door, and warns of a silent one until dismissed', async ({
  server,
  device,
  link,
}) => {
  const scene = await newVenue(server, OPEN_LINE);
  await newGuest(server, scene.venue);
  const main = await openCounter(device, scene);
  const cellar = {
    ...signedIn(link.url, scene.owner),
    path: link.url + screenOf(scene.venue, 'counter'),
  };
  const basement = await openCounter(device, scene, cellar);
  const side = await openCounter(device, scene, cellar);
  await basement.press(1, 1, 1, -1);
  await basement.button('Doors').tap();
  await basement.page.getByLabel('Door name').fill('Basement');
  await basement.button('Save door name').tap();

  await main.button('Doors').tap();
  const card = main.page.getByRole('group', { name: 'Basement' });
  await expect(card).toContainText('Last contact just nowCountingIn3Out1Per min0.8');
  await expectAccessible(main.page);
  await main.button('Close').tap();

  await side.press(1);
  await side.button('Doors').tap();
  await side.button('Sign off this door').tap();
  await expect(side.page.getByText(/^Signed off/)).toBeVisible();
  link.set('dead');
  await expect(basement.page.getByText('Not live')).toBeVisible();
  await server.advance(4 * 60_000);
  const warning = 'Basement silent for 4 min: the count may be off';
  await expect(main.page.getByText(/silent/)).toHaveText([warning]);

  await expectAccessible(main.page);
  await main.button('Reset').tap();
  await expect(main.page.getByRole('dialog')).toContainText(
    new RegExp(`Inside3Waiting1Entries4.*End the line too.*${warning}`),
  );
  await expectAccessible(main.page);
  await main.button('Cancel').tap();
  await main.button('Dismiss').tap();
  await expect(main.page.getByText(warning)).toBeHidden();
});

test('offers the exits that an offline door’s entries would have allowed', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const { page, figure, press, button } = await openCounter(device, { owner, venue });
  await server.advance(120_000);
  await press(-1, -1);
  await expect(page.getByText('Already at 0', { exact: true })).toBeVisible();
  await expect
    .poll(() => page.evaluate('Object.keys(localStorage).join()'))
    .not.toContain('vqc.presses');
  const presses = [{ id: randomUUID(), kind: 'in', delta: 5, ageMs: 60_000 }];
  await ok(owner.api.pressBatch(venue, { deviceId: 'basement', presses }));

  await expect(page.getByText('2 refused exits can now be applied')).toBeVisible();
  await button('Review exits').tap();
  await expectAccessible(page);
  await button('Apply 2 exits').tap();
  await expect(figure).toHaveText('3');
  await expect(page.getByText(/refused exits/)).toBeHidden();
});

test('undoes offline, and sends pending presses before a recount or reset', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  await ok(count(owner.api, venue, 10));
  const { page, context, figure, press, button } = await openCounter(device, { owner, venue });
  await context.route(BATCHES, (route) => route.abort());
  await press(1, 1);
  await button('Undo +1').tap();
  await expect(figure).toHaveText('11');
  await expect(button('Undo')).toBeDisabled();

  await button('Recount').tap();
  await page.getByLabel('People inside').fill('-40');
  await button('Set the count').tap();
  await expect(page.getByText(/^Enter a whole number/)).toBeVisible();
  await page.getByLabel('People inside').fill(' ４0 ');
  await button('Set the count').tap();
  await expect(page.getByText('No connection')).toBeVisible();
  await expectAccessible(page);
  await context.unrouteAll();
  await button('Set the count').tap();
  await expect(figure).toHaveText('40');

  await context.route(BATCHES, (route) => route.abort());
  await press(-1);
  await button('Reset').tap();
  await button('Reset to 0').tap();
  await expect(page.getByText('No connection')).toBeVisible();
  await context.unrouteAll();
  await button('Reset to 0').tap();
  await expect(figure).toHaveText('0');
  await expect(button('Undo')).toBeDisabled();
  expect((await ok(owner.api.listSessions(venue))).sessions).toMatchObject([
    { entries: 11, exits: 1, presentAtEnd: 39, amended: false },
  ]);
});

test('a reset confirmed just after another door’s makes no second record', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const { page, figure, button } = await openCounter(device, { owner, venue });
  await button('Reset').tap();
  await ok(owner.api.reset(venue));
  await ok(count(owner.api, venue, 2));
  await button('Reset to 0').tap();
  await expect(page.getByText('Another door has just reset the counter')).toBeVisible();
  await expect(figure).toHaveText('2');
  expect((await ok(owner.api.listSessions(venue))).sessions).toHaveLength(1);
});
