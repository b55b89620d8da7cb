import { expect, expectAccessible, newGuest, newVenue, OPEN_LINE, ok, readQr } from './support';
import {
  button,
  heading,
  joinLine,
  keptForOffline,
  position,
  guestTest as test,
} from './support/guests';
import { INSECURE_HOST } from './support/watch';

const AWKWARD_NAME = '<b>Wide</b> </script> '.padEnd(60, 'W');

for (const host of ['127.0.0.1', INSECURE_HOST]) {
  test(`a first visit to ${host} takes at most 50 kB, and Join waits for no call`, async ({
    server,
    device,
    link,
  }) => {
    const { venue } = await newVenue(server, OPEN_LINE);
    const { page } = await device({ permissions: [] });
    const calls = [];
    page.on(
      'request',
      (request) => request.resourceType() === 'fetch' && calls.push(request.url()),
    );
    await page.goto(`${link.url.replace('127.0.0.1', host)}/j/${venue.joinCode}`);
    await expect(button(page, 'Join line')).toBeVisible();
    expect(calls).toEqual([]);
    await page.evaluate('navigator.serviceWorker?.ready.then(() => {})');
    expect(link.received()).toBeGreaterThan(10_000);
    expect(link.received()).toBeLessThanOrEqual(50_000);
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

test('the poster prints on one sheet of A4 or Letter', async ({ server, device }) => {
  const { venue } = await newVenue(server, { name: AWKWARD_NAME });
  const { page } = await device({ path: venue.posterUrl, viewport: { width: 800, height: 1100 } });
  await expect(page.getByText(AWKWARD_NAME)).toBeVisible();
  await expect(page.getByText(venue.joinCode, { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.emulateMedia({ media: 'print' });
  await expect(button(page, 'Print')).toBeHidden();
  expect(await readQr(page)).toBe(venue.joinUrl);
  for (const format of ['A4', 'Letter']) {
    const pdf = (await page.pdf({ format })).toString('latin1');
    expect(pdf.match(/\/Type \/Page\b/g), format).toHaveLength(1);
  }
});

test('the board follows the line, a new join code and a restart', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server, { ...OPEN_LINE, name: AWKWARD_NAME });
  const { page } = await device({ path: venue.boardUrl, viewport: { width: 1280, height: 720 } });
  const called = page.getByRole('list', { name: 'Called numbers' }).getByRole('listitem');
  await expect(heading(page, AWKWARD_NAME)).toBeVisible();
  await expect(heading(page, 'Nobody is called yet')).toBeVisible();
  await expectAccessible(page);
  expect(await readQr(page)).toBe(venue.joinUrl);

  const guests = [];
  for (let place = 0; place < 7; place++) guests.push(await newGuest(server, venue));
  await ok(owner.api.callGroup(venue));
  await expect(called).toHaveText(['#001', '#002', '#003']);
  await expect(page.getByRole('main')).toContainText('Waiting 4Estimated wait 10 min');
  await ok(owner.api.scan({ token: guests[1].ticket.token, venueId: venue.id }));
  await expect(called).toHaveText(['#001', '#003']);

  await server.program.stop();
  await expect(page.getByText('Offline — updated')).toBeVisible();
  await expectAccessible(page);
  await server.start();
  await ok(owner.api.callGroup(venue));
  const { joinUrl } = await ok(owner.api.changeJoinCode(venue));
  await expect(called).toHaveText(['#004', '#005', '#006']);
  await expect(page.getByText('#001, #003')).toBeVisible();
  await expect.poll(() => readQr(page)).toBe(joinUrl);
  expect(await page.evaluate('document.documentElement.scrollHeight')).toBe(720);
  await expectAccessible(page);
});

test('a board or poster that is unknown or does not load says so', async ({ server, device }) => {
  const { venue } = await newVenue(server);
  const { page } = await device();
  await page.route('**/assets/route-*.js', (route) => route.abort(), { times: 1 });
  for (const [path, title] of [
    [venue.boardUrl, 'No connection'],
    ['/board/none', 'No board has this address'],
    ['/poster/ZZZZZZ', 'No poster has this code'],
  ]) {
    await page.goto(path);
    await expect(heading(page, title)).toBeVisible();
    await expectAccessible(page);
  }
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
