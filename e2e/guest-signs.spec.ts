import { startServerProcess } from '../apps/server/test/server-process';
import { expect, expectAccessible, newGuest, newVenue, OPEN_LINE, ok, readQr } from './support';
import { busyNight, button, heading, pickLanguage, guestTest as test } from './support/guests';

const TELEVISION = { width: 1280, height: 720 };
const AWKWARD_NAME = '<b>Wide</b> </script> '.padEnd(60, 'W');

test('the poster prints on one sheet of A4 or Letter', async ({ server, device }) => {
  const { venue } = await newVenue(server, { name: AWKWARD_NAME });
  const { page } = await device({ path: venue.posterUrl, viewport: { width: 800, height: 1100 } });
  await expect(page.getByText(AWKWARD_NAME)).toBeVisible();
  await expect(page.getByText(venue.joinCode, { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.emulateMedia({ media: 'print' });
  await expect(button(page, 'Print')).toBeHidden();
  await expect(page.getByText('Phones cannot open this')).toBeVisible();
  expect(await readQr(page)).toBe(venue.joinUrl);
  for (const format of ['A4', 'Letter']) {
    const pdf = (await page.pdf({ format })).toString('latin1');
    expect(pdf.match(/\/Type \/Page\b/g), format).toHaveLength(1);
  }
});

test('the board follows the line, a new join code and a restart', async ({ server, device }) => {
  const { owner, venue } = await newVenue(server, { ...OPEN_LINE, name: AWKWARD_NAME });
  const { page } = await device({ path: venue.boardUrl, viewport: TELEVISION });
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
  await expect(page.getByRole('list', { name: 'Also called' })).toHaveText(/#001.*#003/);
  await expect.poll(() => readQr(page)).toBe(joinUrl);
  expect(await page.evaluate('document.documentElement.scrollHeight')).toBe(720);
  await expectAccessible(page);
});

test('a board or poster that is unknown or does not load says so', async ({ server, device }) => {
  const { venue } = await newVenue(server);
  const { page } = await device();
  await page.route('**/assets/signs-*.js', (route) => route.abort(), { times: 1 });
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

test('the board shows the forecast, a hold, every called number, a lost signal and the end', async ({
  server,
  device,
  link,
}) => {
  const { owner, venue } = await busyNight(server);
  const { page } = await device({
    baseURL: link.url,
    path: new URL(venue.boardUrl).pathname,
    viewport: TELEVISION,
  });
  await expect(page.getByRole('main')).toContainText(/Your turn around \d+:\d\d/);
  await expect(page.getByText('Phones cannot open this')).toBeVisible();

  await ok(owner.api.changeVenue(venue, { groupSize: 1 }));
  for (let group = 0; group < 30; group++) await ok(owner.api.callGroup(venue));
  const notice = '<i>Rain</i>: wait under the arches '.repeat(4).trim();
  await ok(owner.api.changeQueue(venue, { held: true, notice }));
  for (const text of ['#030', '#001–#029', 'The line is on hold', notice]) {
    await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
  }

  // The socket closes, and the requests that follow hang.
  link.set('dead');
  link.set('stalled');
  await expect(page.getByText('These figures may be out of date.')).toBeVisible({
    timeout: 10_000,
  });
  await expect(page.getByText('Live', { exact: true })).toHaveCount(0);
  await expectAccessible(page);
  link.set('good');
  await ok(owner.api.endLine(venue));
  await expect(heading(page, 'The line has ended')).toBeVisible();
  await pickLanguage(page, '日本語');
  await expect(heading(page, '読み取って並ぶ')).toBeVisible();
  await ok(owner.api.changeBoardKey(venue));
  await expect(heading(page, 'このアドレスの案内板はありません')).toBeVisible();
});

test('on a LAN address the poster and the board ask guests onto the Wi-Fi', async ({ device }) => {
  const server = await startServerProcess({ PUBLIC_URL: 'http://192.168.1.20:3000' });
  try {
    const { venue } = await newVenue(server);
    const { page } = await device();
    await page.emulateMedia({ media: 'print' });
    for (const address of [venue.posterUrl, venue.boardUrl]) {
      await page.goto(server.url + new URL(address).pathname);
      await expect(page.getByText('this opens only on the same Wi-Fi')).toBeVisible();
    }
  } finally {
    await server.close();
  }
});
