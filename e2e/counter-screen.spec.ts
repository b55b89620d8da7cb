import {
  count,
  expect,
  expectAccessible,
  newGuest,
  newVenue,
  OPEN_LINE,
  ok,
  test,
} from './support';
import { expectLive, openCounter } from './support/counter';
import { recordRenders } from './support/renders';

const RED = 'rgb(255, 82, 51)';

test('is red exactly while over, and vibrates once a crossing', async ({ server, device }) => {
  const scene = await newVenue(server, { maxCapacity: 3 });
  const { owner, venue } = scene;
  const [main, side] = [await openCounter(device, scene), await openCounter(device, scene)];
  const expectBoth = (text) =>
    Promise.all([main, side].map(({ circle }) => expect(circle).toContainText(text)));

  await main.press(1, 1);
  await expectBoth('1 free');
  await side.press(1);
  await expectBoth('Full');
  await expect(main.page.getByText('Queue closed')).toBeVisible();
  await expect(main.circle).not.toHaveCSS('background-color', RED);
  await expectAccessible(main.page);
  await main.press(1, 1);
  await expectBoth('Over by 2');
  await expect(side.circle).toHaveCSS('background-color', RED);
  await expectAccessible(side.page);
  await expect.poll(() => [main.vibrations.length, side.vibrations.length]).toEqual([1, 1]);

  await ok(count(owner.api, venue, -2));
  await expectBoth('Full');
  await ok(owner.api.changeVenue(venue, { maxCapacity: 2 }));
  await expect(main.circle).toHaveCSS('background-color', RED);

  await side.page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(side.page.getByLabel('Door name')).toBeVisible();
  await main.press(-1, 1);
  await expectBoth('6 entries');
  await expect.poll(() => [main.vibrations.length, side.vibrations.length]).toEqual([2, 1]);
});

test('loses no tap of two fast thumbs, and takes a keyboard', async ({ server, device }) => {
  const scene = await newVenue(server, { maxCapacity: 500 });
  const { page, context, figure, button } = await openCounter(device, scene);
  const touch = await context.newCDPSession(page);
  const boxes = [await button('+1 in').boundingBox(), await button('−1 out').boundingBox()];
  const thumbs = [0, 0, 1].map((key, id) => ({ id, x: 80 + id * 90, y: boxes[key].y + 40 }));
  for (let round = 0; round < 20; round += 1) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: thumbs });
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await button('+1 in').dblclick();
  await expect(figure).toHaveText('22');
  expect(await page.evaluate('[visualViewport.scale, String(getSelection())]')).toEqual([1, '']);

  for (const key of ['+', 'ArrowUp', 'ArrowRight', '-', 'ArrowDown', 'Enter', 'Space']) {
    await page.keyboard.press(key);
  }
  await expect(page.getByRole('status').filter({ hasText: 'INSIDE' })).toContainText('25');
  await button('Doors').tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('+');
  await expect
    .poll(() => ok(scene.owner.api.getVenue(scene.venue)))
    .toMatchObject({ present: 25, sessionEntries: 47, sessionExits: 22 });
  await expect(figure).toHaveText('25');
});

test('fills the thumb’s half with keys in every layout', async ({ server, device }) => {
  const { page, circle } = await openCounter(device, await newVenue(server, OPEN_LINE));
  const layouts = [
    { choices: ['Both', 'Vertical'], keys: 2 },
    { choices: ['Horizontal'], keys: 2 },
    { choices: ['− only'], keys: 1 },
  ];
  for (const { choices, keys } of layouts) {
    await page.getByRole('tab', { name: 'Settings' }).tap();
    for (const name of choices) await page.getByRole('radio', { name }).tap();
    await page.getByRole('tab', { name: 'Counter' }).tap();
    for (const [width, height, share] of [
      [320, 568, 0.25],
      // The header is above the keys here, to leave the other half room for a notice.
      [568, 320, 0.18],
      [1024, 768, 0.25],
    ]) {
      await page.setViewportSize({ width, height });
      const shown = page.getByTestId('pad').getByRole('button');
      await expect(shown).toHaveCount(keys);
      await expect(async () => {
        const boxes = await Promise.all((await shown.all()).map((key) => key.boundingBox()));
        const area = boxes.reduce((sum, box) => sum + box.width * box.height, 0);
        expect(area / (width * height)).toBeGreaterThan(share);
      }).toPass({ timeout: 15_000 });
      await expect(circle).toBeInViewport({ ratio: 0.99 });
    }
  }
});

test('stays awake, shows the line, and redraws only the count', async ({ server, device }) => {
  const scene = await newVenue(server, OPEN_LINE);
  const { page, figure } = await openCounter(device, scene);
  const takeRenders = await recordRenders(page);
  await page.addInitScript(`navigator.wakeLock.request = async () => {
    window.isAwake = true;
    return { release() {} };
  }`);
  await page.reload();
  await expectLive(page);
  expect(await page.evaluate('isAwake')).toBe(true);
  await newGuest(server, scene.venue);
  await expect(page.getByText('1 waiting')).toBeVisible();
  await expect(page.getByText('Queue open')).toBeVisible();

  await page.keyboard.press('+');
  await expect(figure).toHaveText('1');
  await takeRenders();
  await page.keyboard.press('+');
  await ok(count(scene.owner.api, scene.venue, 1));
  await expect(figure).toHaveText('3');
  expect(new Set(await takeRenders())).toEqual(new Set(['count-circle']));
});
