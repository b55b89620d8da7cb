import { expect, expectAccessible, newVenue, OPEN_LINE, ok } from './support';
import {
  button,
  heading,
  joinLine,
  keptForOffline,
  position,
  readTicketQr,
  guestTest as test,
} from './support/guests';
import { INSECURE_HOST } from './support/watch';

for (const host of ['127.0.0.1', INSECURE_HOST]) {
  test(`a first visit to ${host} takes at most 35 kB, and Join waits for no call`, async ({
    server,
    device,
    link,
  }) => {
    const { venue } = await newVenue(server, OPEN_LINE);
    // The language with the largest file.
    const { page } = await device({ permissions: [], locale: 'uk-UA' });
    const calls = [];
    page.on(
      'request',
      (request) => request.resourceType() === 'fetch' && calls.push(request.url()),
    );
    await page.goto(`${link.url.replace('127.0.0.1', host)}/j/${venue.joinCode}`);
    await expect(button(page, 'Стати в чергу')).toBeVisible();
    expect(calls).toEqual([]);
    await page.evaluate('navigator.serviceWorker?.ready.then(() => {})');
    expect(link.received()).toBeGreaterThan(10_000);
    expect(link.received()).toBeLessThanOrEqual(35_000);
  });
}

test('over plain HTTP a guest is told what it cannot do, and is still called', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  const { page, vibrations } = await device({ insecure: true, path: `/j/${venue.joinCode}` });
  await joinLine(page);
  await expect(page.getByText('leave the screen on')).toBeVisible();
  await expect(page.getByText('Take a screenshot')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  // After a reload, sound needs a tap.
  await button(page, 'Turn on alerts').click();
  await expect(button(page, 'Turn on alerts')).toHaveCount(0);

  await ok(owner.api.callGroup(venue));
  await expect(page).toHaveTitle('It’s your turn · The Lantern');
  await expect.poll(() => vibrations).toHaveLength(1);

  await server.program.stop();
  await expect(page.getByText('Offline — updated')).toBeVisible();
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expect(heading(page, 'It’s your turn')).toBeVisible();
});

test('a reload that hangs still shows the ticket', async ({ server, device, link }) => {
  const { venue } = await newVenue(server, OPEN_LINE);
  const { page } = await device({ baseURL: link.url, path: `/j/${venue.joinCode}` });
  await joinLine(page);
  await keptForOffline(page);
  link.set('deaf');
  await page.reload({ waitUntil: 'commit' });
  await expect(position(page, 1)).toBeVisible();
  await expect(page.getByText(/updated just now/i)).toBeVisible();
});

test('addresses work as people type them, and a wrong code can be corrected', async ({
  server,
  device,
}) => {
  const { venue } = await newVenue(server, OPEN_LINE);
  const { page } = await device();
  for (const [path, title] of [
    [`/J/${venue.joinCode}`, 'The Lantern'],
    [`/j/${venue.joinCode.toLowerCase()}/?via=chat`, 'The Lantern'],
    ['/J', 'Join a line'],
    ['/J/', 'Join a line'],
    ['/j/', 'Join a line'],
    ['/jj', 'Join a line'],
    [`/Poster/${venue.joinCode}/`, 'Join the line'],
    [`${venue.boardUrl}/`, 'Nobody is called yet'],
    ['/j/ZZZZZY', 'No line has this code'],
  ]) {
    await page.goto(path);
    await expect(heading(page, title), path).toBeVisible();
  }
  await expect(page.getByLabel('Venue code')).toHaveValue('ZZZZZY');
});

test('the oldest browsers get a ticket, and older ones a sentence', async ({ server, device }) => {
  const { venue } = await newVenue(server, OPEN_LINE);
  const { page, context } = await device();
  await context.addInitScript(`
    delete Array.prototype.at, delete Array.prototype.findLast, delete Object.hasOwn;
    delete window.structuredClone, delete HTMLDialogElement.prototype.showModal;
  `);
  await page.goto(venue.joinUrl);
  await joinLine(page);
  await button(page, 'Leave line').click();
  await button(page, 'Yes, leave').click();
  await expect(heading(page, 'You left the line')).toBeVisible();

  await context.addInitScript('CSS.supports = () => false');
  await page.reload();
  await expect(page.getByText('no older than iOS 15 or Chrome 90')).toHaveCSS('opacity', '1');
});

test('the QR scans with no styles and under a forced dark mode', async ({ server, device }) => {
  const { venue } = await newVenue(server, OPEN_LINE);
  const { page, context } = await device({ path: venue.joinUrl, colorScheme: 'light' });
  await joinLine(page);
  const token = await readTicketQr(page);
  await page.evaluate(() => {
    for (const style of document.querySelectorAll('link, [name=color-scheme]')) style.remove();
  });
  const devtools = await context.newCDPSession(page);
  await devtools.send('Emulation.setAutoDarkModeOverride', { enabled: true });
  expect(await readTicketQr(page)).toBe(token);
});

test('only Safari 15 is given the wider policy that its scanner and sockets need', async ({
  server,
}) => {
  const policyFor = async (system) => {
    const headers = { 'user-agent': `Mozilla/5.0 (iPhone; CPU iPhone ${system} like Mac OS X)` };
    return (await fetch(`${server.url}/app`, { headers })).headers.get('content-security-policy');
  };
  expect(await policyFor('OS 15_4')).toContain(
    "script-src 'self' 'unsafe-eval';connect-src 'self' ws: wss:;",
  );
  expect(await policyFor('OS 16_0')).toContain(
    "script-src 'self' 'wasm-unsafe-eval';connect-src 'self';",
  );
});

test('files are cached by their hash, and a missing one is not answered with the app', async ({
  server,
}) => {
  const get = async (path) => {
    const reply = await fetch(server.url + path, { headers: { 'accept-encoding': 'br' } });
    const { status, url } = reply;
    return { status, url, text: await reply.text(), ...Object.fromEntries(reply.headers) };
  };
  const home = await get('/');
  expect(home).toMatchObject({ url: `${server.url}/app`, 'cache-control': 'no-cache' });
  expect((await get('/app/venues/any/counter')).text).toBe(home.text);

  for (const { text } of [home, await get('/j')]) {
    expect(await get(/src="([^"]+\.js)"/.exec(text)[1])).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
    });
  }
  for (const worker of ['/app/sw.js', '/j/service-worker.js']) {
    expect(await get(worker)).toMatchObject({ status: 200, 'cache-control': 'no-cache' });
  }
  for (const missing of [
    '/app/_expo/gone.js',
    '/app/gone.png',
    '/guest/assets/gone.js',
    '/guest/assets',
    '/guest/..%2fserver/main.js',
    '/j/ZZZZZZ',
    '/poster/ZZZZZZ',
    '/board/none',
  ]) {
    expect(await get(missing), missing).toMatchObject({ status: 404, 'cache-control': 'no-store' });
  }
});
