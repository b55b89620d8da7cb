import type { Locator } from '@playwright/test';
import { openLine } from '../apps/server/test/queue-scene';
import { expect, newVenue, ok, screenOf, test } from './support';
import { openCounter } from './support/counter';
import { button, place, sheet, tab } from './support/queue-locators';
import { expectResult, fillTicket } from './support/scan';

/**
 * Taps twice on one spot, the second time after the first has had its whole effect. Animations,
 * which time the guard, stand still meanwhile, so that a busy machine makes no slow pair of it.
 */
async function doubleTap(control: Locator, firstTapDone: () => Promise<unknown>) {
  const page = control.page();
  await control.click({ trial: true });
  const box = await control.boundingBox();
  if (!box) throw new Error('The control is not showing');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await page.context().newCDPSession(page);
  await session.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.touchscreen.tap(x, y);
  await firstTapDone();
  await page.touchscreen.tap(x + 9, y - 9);
  await session.send('Animation.setPlaybackRate', { playbackRate: 1 });
}

test('the second tap on a sheet never lands on the pad, whose keys count every tap', async ({
  server,
  device,
}) => {
  const scene = await newVenue(server);
  const { page, figure, press } = await openCounter(device, scene);
  const closed = () => expect(page.getByRole('dialog')).toHaveCount(0);
  await doubleTap(button(page, '+1 in'), () => expect(figure).toHaveText('1'));
  await expect(figure).toHaveText('2');

  const field = page.getByLabel('People inside');
  await doubleTap(button(page, 'Recount'), () => expect(field).toBeFocused());
  await page.keyboard.type('50');
  await doubleTap(button(page, 'Set the count'), closed);
  await press(1);
  await expect(figure).toHaveText('51');

  await button(page, 'Reset').tap();
  await doubleTap(button(page, 'Reset to 0'), closed);
  await press(1);
  await expect
    .poll(() => ok(scene.owner.api.getVenue(scene.venue)))
    .toMatchObject({ present: 1, sessionEntries: 1 });
  await expect(page.getByText('Already at 0')).toBeHidden();

  await tab(page, 'Settings').tap();
  await button(page, 'Increase step').dblclick();
  await expect(page.getByRole('group', { name: 'Step' })).toContainText('3');
});

test('a double tap calls one group, issues one ticket and leaves a scan result up', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { groupSize: 1 });
  const [, , third] = await line.parties(1, 1, 1);
  const path = screenOf(line.venue, 'queue');
  const { page } = await device({ user: line.owner, path, permissions: [] });
  const isFirst = (number: string) => () => expect(place(page, 1)).toContainText(number);

  await isFirst('#001')();
  await doubleTap(button(page, 'Call next group'), isFirst('#002'));
  await place(page, 1).tap();
  await doubleTap(button(page, 'Mark no-show'), isFirst('#003'));
  await button(page, 'Paper ticket').tap();
  await doubleTap(button(page, 'Issue ticket'), () => button(page, 'Print slip').waitFor());
  await expect(page.getByRole('dialog')).toContainText('#004');
  await page.keyboard.press('Escape');

  await button(page, /^Scan$/).tap();
  const check = await fillTicket(page, '3', third.ticket.token.slice(-4));
  await doubleTap(check, () => expectResult(page, /^Not called yet/));
  await doubleTap(button(page, 'Admit early'), () => expectResult(page, 'Admit #003'));
  await expectResult(page, 'Admit #003');
  expect([await line.numbers('called'), await line.numbers('waiting')]).toEqual([[1], [4]]);
});

test('Back closes the sheet on top, and leaves the screen only when none is open', async ({
  server,
  device,
}) => {
  const line = await openLine(server);
  const { page, figure } = await openCounter(device, line);
  const dialogs = page.locator('[aria-modal]');
  const dial = await figure.elementHandle();
  await button(page, 'Reset').click();
  await expect(dialogs).toHaveCount(1);
  await page.goBack();
  await expect(dialogs).toHaveCount(0);
  await expect(page).toHaveURL(/counter$/);
  expect(await dial?.isVisible()).toBe(true);

  await tab(page, 'Queue').click();
  await button(page, 'Line settings').click();
  await button(page, /^End line$/).click();
  await expect(dialogs).toHaveCount(2);
  await page.goBack();
  await expect(dialogs).toHaveCount(1);
  await expect(sheet(page, 'Line settings')).toBeVisible();
  await page.waitForFunction('history.state.spare');
  await page.goBack();
  await expect(dialogs).toHaveCount(0);
  await expect(page).toHaveURL(/queue$/);

  // A sheet that was closed by its button costs no extra Back.
  await button(page, 'Find a ticket').click();
  await button(page, /^Close$/).click();
  await page.goBack();
  await expect(page).toHaveURL(/counter$/);
  await expect(figure).toBeVisible();
});
