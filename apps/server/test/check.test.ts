import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { join } from 'node:path';
import { DAY_MS } from '@vqc/models/limits';
import { expect, onTestFinished, test } from 'vitest';
import { checkOpenFiles } from '../src/app/cli/check/machine';
import { clusterUrl, realServer } from './real-server';
import { scratchFolder } from './scratch-folder';
import { LOOPBACK_NAMES, runCommand } from './server-process';

/** Each line's verdict and words, by its subject. */
function findingsOf({ output }) {
  const lines = output
    .trim()
    .split('\n')
    .map((line) => line.split(/ {2,}/));
  return Object.fromEntries(
    lines.map(([verdict, subject, words]) => [subject, `${verdict} ${words}`]),
  );
}

/** A proxy that says whom it forwards for, and knows nothing of WebSockets. */
async function plainProxy(server) {
  const proxy = createServer((incoming, outgoing) => {
    const headers = { 'x-forwarded-for': '127.9.9.9' };
    request(server.url + incoming.url, { headers }, (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers)),
    )
      .on('error', () => outgoing.writeHead(502).end())
      .end();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());
  const PUBLIC_URL = `http://door.example.com:${proxy.address().port}`;
  return async () =>
    findingsOf(await runCommand(['check'], { ...server.env, ...LOOPBACK_NAMES, PUBLIC_URL }));
}

test.skipIf(clusterUrl)('on a laptop, check says what stands before going live', async () => {
  const server = await realServer();
  const outcome = await server.run('check');
  expect(outcome.code).toBe(1);
  expect(findingsOf(outcome)).toEqual({
    'Public address': expect.stringMatching(/^FIX Phones cannot reach .*HOST=0.0.0.0/),
    HTTPS: expect.stringMatching(/^FIX .*setup DOMAIN EMAIL/),
    WebSockets: expect.stringMatching(/^ok/),
    Proxy: expect.stringMatching(/^ok/),
    Mail: expect.stringMatching(/^note .*SMTP_URL/),
    'Open files': expect.stringMatching(/may open \d+|no limit/),
    'Free disk': expect.stringMatching(/\d GB is free/),
    'Last backup': expect.stringMatching(/^FIX None .*backup FILE/),
  });

  await server.run('backup', join(scratchFolder(), 'copy.sqlite'));
  expect(findingsOf(await server.run('check'))['Last backup']).toBe('ok Made 0 h ago.');
  await server.advance(2 * DAY_MS);
  expect(findingsOf(await server.run('check'))['Last backup']).toMatch(/^FIX Made 48 h ago/);
});

test('check finds a proxy that drops WebSockets, and a server that has stopped behind it', async () => {
  const server = await realServer({ TRUST_PROXY: '127.0.0.1' });
  const check = await plainProxy(server);
  expect(await check()).toMatchObject({
    'Public address': expect.stringMatching(/^ok/),
    WebSockets: expect.stringMatching(/^FIX .*Upgrade/),
    Proxy: expect.stringMatching(/^ok/),
  });
  await server.program.stop();
  expect(await check()).toMatchObject({
    'Public address': expect.stringMatching(/^FIX .*502. Start the server/),
    WebSockets: expect.stringMatching(/^note Not tried/),
  });
});

test('check finds that TRUST_PROXY names another address than the proxy has', async () => {
  const check = await plainProxy(await realServer({ TRUST_PROXY: '127.0.0.2' }));
  expect((await check()).Proxy).toMatch(/^FIX It is not trusted.*TRUST_PROXY/);
});

test('1,024 open files are too few for a long line', () => {
  expect(checkOpenFiles({ openFiles: 1024 })).toEqual([
    'FIX',
    expect.stringMatching(/1024.*LimitNOFILE/),
  ]);
  expect(checkOpenFiles({ openFiles: 65_536 })[0]).toBe('ok');
});
