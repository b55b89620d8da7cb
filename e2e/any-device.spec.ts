import { openLine } from '../apps/server/test/queue-scene';
import { expect, expectAccessible, ok, readQr, screenOf, test } from './support';
import { counterOn, expectLive } from './support/counter';
import { button, place, tab } from './support/queue-locators';
import { expectResult } from './support/scan';

/** What Safari 15.4 lacks, with a wake lock that needs a tap and time zones from before 2022. */
const OLD_IPHONE = `{
  for (const name of ['toSorted', 'toReversed', 'toSpliced', 'with']) delete Array.prototype[name];
  for (const name of ['map', 'filter', 'toArray', 'find', 'some']) delete Iterator.prototype[name];
  delete Object.groupBy, delete Map.groupBy, delete Promise.withResolvers, delete URL.canParse;
  delete AbortSignal.timeout, delete AbortSignal.any, delete Document.prototype.adoptedStyleSheets;
  delete window.navigation, delete window.requestIdleCallback, delete URL.parse;
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(Format, [locale, options]) {
      if (/Kyiv|Kiev/.test(options?.timeZone)) throw new RangeError('invalid time zone');
      return new Format(locale, options);
    },
  });
  let tapped = false;
  addEventListener('pointerup', () => (tapped = true), true);
  navigator.wakeLock.request = async () => {
    if (!tapped) throw new DOMException('', 'NotAllowedError');
    window.awake = true;
    return { released: false, release() {} };
  };
}`;

/** No Google services, so no barcode formats, and a camera with a torch. */
const BARE_ANDROID = `{
  window.BarcodeDetector = class {
    static getSupportedFormats = async () => [];
    detect = async () => [];
  };
  MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true });
  MediaStreamTrack.prototype.applyConstraints = async ({ advanced }) => {
    window.torch = advanced[0].torch;
  };
}`;

test('an old iPhone stays awake after a tap, and opens each tab in an unknown time zone', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { timeZone: 'Europe/Kyiv' });
  await line.parties(1, 1, 1, 1);
  await line.call();
  const { page, press } = counterOn(await device({ user: line.owner }));
  await page.addInitScript(OLD_IPHONE);
  await page.goto(screenOf(line.venue, 'counter'));
  await expectLive(page);
  await expect(page.getByText('This browser is too old')).toBeHidden();
  expect(await page.evaluate('window.awake')).toBeUndefined();
  await press(1);
  await page.waitForFunction('window.awake');

  await tab(page, 'Queue').click();
  await expect(place(page, 1)).toContainText(/\d\d:\d\d/);
  await tab(page, 'Analytics').click();
  await expect(page.getByRole('table').first()).toBeVisible();
  for (const name of ['Staff', 'Settings']) {
    await tab(page, name).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
  // Anything smaller zooms the page.
  for (const field of await page.locator('input').all()) {
    await expect(field).toHaveCSS('font-size', '16px');
  }
});

test('a browser that knows no cascade layers gets a sentence', async ({ device }) => {
  const { page } = await device({ serviceWorkers: 'block' });
  await page.route('**/app/', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('@layer', '@unknown') });
  });
  await page.goto('/app/');
  await expect(page.getByText('needs iOS 15.4, Chrome 100 or newer')).toBeInViewport();
});

test('with no barcode formats the camera still reads, lights its torch and outlasts a call', async ({
  server,
  device,
  camera,
}) => {
  const line = await openLine(server);
  const [first, second] = await line.parties(1, 1);
  await line.call();
  const { page } = await device({ user: line.owner });
  await page.addInitScript(BARE_ANDROID);
  await page.goto(screenOf(line.venue, 'scan'));
  await button(page, 'Turn the torch on').click();
  await page.waitForFunction('window.torch === true');
  await button(page, 'Turn the torch off').click();
  await page.waitForFunction('window.torch === false');
  camera.show(first.ticket.token);
  await expectResult(page, 'Admit #001');

  await page.evaluate(`document.querySelector('video').srcObject.getTracks()[0].stop()`);
  camera.show(second.ticket.token);
  await expectResult(page, 'Admit #002');
});

test('a QR takes no colour from any style, and a slip prints alone with no frame', async ({
  server,
  device,
}) => {
  const line = await openLine(server);
  const path = screenOf(line.venue, 'queue');
  const { page } = await device({ user: line.owner, path, forcedColors: 'active' });
  await button(page, 'Venue QR').click();
  await page.addStyleTag({
    content: '[role=img], [role=img] * { fill: #000 !important; background: #000 !important }',
  });
  await expect.poll(() => readQr(page)).toBe(line.venue.joinUrl);
  await page.keyboard.press('Escape');

  await button(page, 'Paper ticket').click();
  await button(page, 'Issue ticket').click();
  await page.evaluate('window.print = () => { window.printed = true }; 0');
  await button(page, 'Print slip').click();
  await page.waitForFunction('window.printed');
  await page.emulateMedia({ media: 'print', forcedColors: 'none' });
  await expect(page.getByText('Show this at the entrance when')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
  const token = String(await readQr(page));
  expect(await ok(line.api.scan({ token }))).toMatchObject({ number: 1 });
});

test('settings stored by release 1.1.0 open whole, and a chosen theme outlasts a reload', async ({
  server,
  device,
}) => {
  const line = await openLine(server);
  const { page } = await device({ user: line.owner, path: '/health' });
  const state = {
    deviceId: 'old',
    showPlus: true,
    showMinus: false,
    orientation: 'horizontal',
    step: 4,
  };
  await page.evaluate(
    (value) => localStorage.setItem('vqc.device', value),
    JSON.stringify({ state, version: 1 }),
  );
  await page.goto(screenOf(line.venue, 'settings'));
  const radio = (name: string) => page.getByRole('radio', { name });
  for (const name of ['+ only', 'Horizontal', 'System']) await expect(radio(name)).toBeChecked();

  async function expectInk(ink: string) {
    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', ink);
    await expect(button(page, 'Increase step').locator('path')).toHaveCSS('stroke', ink);
  }
  const [onDark, onLight] = ['rgb(232, 223, 245)', 'rgb(42, 24, 64)'];
  await expectInk(onDark);
  await radio('Light').click();
  await expectInk(onLight);
  await page.reload();
  await expectInk(onLight);
  await expectAccessible(page);
  await radio('System').click();
  await expectInk(onDark);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectInk(onLight);
  await radio('Dark').click();
  await expectInk(onDark);
  expect(JSON.parse(await page.evaluate(`localStorage['vqc.device']`)).state).toMatchObject(state);
});
