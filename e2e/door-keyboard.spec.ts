import { openLine } from '../apps/server/test/queue-scene';
import {
  expect,
  expectSheetByKeyboard,
  newVenue,
  ok,
  pressByKeyboard,
  screenOf,
  tabTo,
  test,
} from './support';
import { openCounter } from './support/counter';
import { button, figure, place, sheet } from './support/queue-locators';

test('counts, undoes, recounts, resets and sets the step by keyboard', async ({
  server,
  device,
}) => {
  const scene = await newVenue(server);
  const { page, figure: count } = await openCounter(device, scene, { hasTouch: false });
  await pressByKeyboard(button(page, '+1 in'));
  await page.keyboard.press('Space');
  await pressByKeyboard(button(page, '−1 out'));
  await pressByKeyboard(button(page, 'Undo −1'));
  await expect(count).toHaveText('2');

  await expectSheetByKeyboard(button(page, 'Doors'), 'Doors');
  await expectSheetByKeyboard(button(page, 'Recount'), 'Recount');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('People inside')).toBeFocused();
  await page.keyboard.type('12\n');
  await expect(count).toHaveText('12');
  await expect(button(page, 'Recount')).toBeFocused();

  await expectSheetByKeyboard(button(page, 'Reset'), 'Reset the counter?');
  await page.keyboard.press('Space');
  await pressByKeyboard(button(page, 'Reset to 0'));
  await expect(count).toHaveText('0');
  expect((await ok(scene.owner.api.listSessions(scene.venue))).sessions).toHaveLength(1);

  await pressByKeyboard(page.getByRole('tab', { name: 'Settings' }), 'Space');
  await pressByKeyboard(page.getByRole('radio', { name: '+ only' }), 'Space');
  await pressByKeyboard(button(page, 'Increase step'));
  await pressByKeyboard(page.getByRole('tab', { name: 'Counter' }));
  await expect(page.getByTestId('pad').getByRole('button')).toHaveAccessibleName('+2 in');
});

test('calls a group, opens its sheets and admits a guest by keyboard', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { groupSize: 1 });
  const [first] = await line.parties(1, 1);
  const path = screenOf(line.venue, 'queue');
  const { page } = await device({ user: line.owner, path, hasTouch: false, permissions: [] });
  await expectSheetByKeyboard(place(page, 1), 'Ticket');
  await pressByKeyboard(button(page, 'Call next group'));
  await expect(figure(page, 'Group 1')).toContainText('#001');
  await expectSheetByKeyboard(button(page, 'Find a ticket'), 'Find a ticket');
  await expectSheetByKeyboard(button(page, 'Venue QR'), 'Scan to join');
  await expectSheetByKeyboard(button(page, 'Paper ticket'), 'Paper ticket');

  await pressByKeyboard(button(page, 'Line settings'));
  await pressByKeyboard(page.getByRole('switch', { name: 'Queue open' }), 'Space');
  await expect.poll(line.now).toMatchObject({ queueOpen: false });
  // Escape closes only the sheet on top.
  await expectSheetByKeyboard(button(page, /^End line$/), 'End the line?');
  await expect(sheet(page, 'Line settings')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Line settings')).toBeFocused();

  await pressByKeyboard(button(page, /^Scan$/));
  await tabTo(page.getByLabel('Ticket number'));
  await page.keyboard.type(`1\n${first.ticket.token.slice(-4)}\n`);
  await expect(sheet(page, 'Scan result')).toContainText('Admit #001');
  await page.keyboard.press('Escape');
  await tabTo(page.getByLabel('Ticket number'));
  await page.keyboard.type('1');
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${first.ticket.token.slice(-4)}\n`);
  await expect(sheet(page, 'Scan result')).toContainText('Already used');
  await pressByKeyboard(button(page, 'Next guest'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
