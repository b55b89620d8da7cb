import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { expect, newVenue, screenOf, signedIn, test } from './support';
import { counterOn } from './support/counter';

const built = (file) => readFile(new URL(`../dist/app/${file}`, import.meta.url), 'utf8');

test('moves to a new release when reopened or hidden, never under a thumb', async ({
  server,
  device,
}) => {
  const { owner, venue } = await newVenue(server);
  const [html, worker] = [await built('index.html'), await built('sw.js')];
  const revision = createHash('md5').update(html).digest('hex');
  // A screen's code that only the first release has.
  const [entry, dropped] = /\{url:"([^"]+\/sign-in-\w+\.js)",revision:null\},/.exec(worker);
  const files = (release) => ({
    '/app/index.html': ['text/html', html.replace('<html', `<html data-release="${release}"`)],
    '/app/sw.js': ['text/javascript', worker.replace(revision, release).replace(entry, '')],
    [dropped]: ['text/plain', 'gone'],
  });

  // Playwright cannot replace a worker's script, so a proxy plays the upgraded server.
  let released = {};
  const proxy = createServer((asked, reply) => {
    const [type, body] = released[asked.url] ?? [];
    if (body)
      return reply
        .writeHead(200, { 'content-type': type, 'service-worker-allowed': '/' })
        .end(body);
    const { method, headers } = asked;
    const onward = request(server.url + asked.url, { method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
    );
    asked.pipe(onward.on('error', () => reply.destroy()));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  try {
    const origin = `http://127.0.0.1:${proxy.address().port}`;
    const { page, press, figure } = counterOn(await device(signedIn(origin, owner)));
    await page.goto(origin + screenOf(venue, 'counter'));
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await press(1);

    async function releaseWhileCounting(name) {
      released = files(name);
      await page.evaluate(
        () =>
          new Promise((resolve) => {
            navigator.serviceWorker.addEventListener('controllerchange', () => resolve());
            document.dispatchEvent(new Event('visibilitychange'));
          }),
      );
      await press(1);
      await expect(page.locator('html')).not.toHaveAttribute('data-release', name);
    }

    await releaseWhileCounting('second');
    const code = await page.evaluate(
      async (url) => (await fetch(url, { cache: 'no-store' })).text(),
      dropped,
    );
    expect(code).toBe(await built(dropped.replace('/app/', '')));
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
    await press(1);

    await releaseWhileCounting('third');
    await page.evaluate(() => {
      Object.defineProperty(document, 'hidden', { value: true });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(page.locator('html')).toHaveAttribute('data-release', 'third');
    await expect(figure).toHaveText('4');
    expect(await page.evaluate(() => caches.keys())).toEqual([
      expect.stringContaining('second'),
      expect.stringContaining('third'),
    ]);
  } finally {
    proxy.close();
    proxy.closeAllConnections();
  }
});
