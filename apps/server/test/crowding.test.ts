import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { apiAt, count, newGuest, newVenue, OPEN_LINE, ok } from './people';
import { clusterUrl, outcomeOf, rawStream, realServer } from './real-server';

const BEHIND_PROXY = { RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1' };

async function many(times, make) {
  const made = [];
  while (made.length < times) {
    const length = Math.min(50, times - made.length);
    made.push(
      ...(await Promise.all(Array.from({ length }, (_, index) => make(made.length + index)))),
    );
  }
  return made;
}

async function statusOf(url, address, body?) {
  const headers = { 'x-forwarded-for': address, 'content-type': 'application/json' };
  const reply = await fetch(url, {
    headers,
    ...(body && { method: 'POST', body: JSON.stringify(body) }),
  });
  await reply.arrayBuffer();
  return reply.status;
}

/** `open`, or the code that it was closed with. */
function connect({ url }, venue, token, headers = {}) {
  const socket = new WebSocket(`${url}/venues/${venue.id}/stream`, { headers });
  onTestFinished(() => socket.terminate());
  socket
    .on('error', () => {})
    .on('open', () => socket.send(JSON.stringify({ type: 'auth', token })));
  return new Promise((resolve) => socket.on('message', () => resolve('open')).on('close', resolve));
}

describe.runIf(process.platform === 'linux')('a machine at its limits', () => {
  test('guests beyond the open files poll, a door still gets in, and the log says once what to raise', async () => {
    const lower = `import{execSync}from'node:child_process';execSync('prlimit --nofile=512 --pid='+process.pid)`;
    const server = await realServer({
      NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(lower)}`,
    });
    const { owner, venue } = await newVenue(server, OPEN_LINE);
    const guests = await many(100, () => newGuest(server, venue));

    const outcomes = await Promise.all(
      Array.from({ length: 1000 }, (_, index) => connect(server, venue, guests[index % 100].token)),
    );
    const seated = outcomes.filter((outcome) => outcome === 'open').length;
    expect(seated).toBeGreaterThan(100);
    expect(seated).toBeLessThan(256);

    expect(await outcomeOf(await rawStream(server.url, venue, owner.token))).toBe('open');
    expect(await (await fetch(`${server.url}/health`)).json()).toMatchObject({ openFiles: 512 });
    expect((await ok(count(owner.api, venue, 1))).present).toBe(1);
    expect((await ok(guests[99].api.getVenueAsGuest(venue))).ticket.status).toBe('waiting');
    expect(server.program.output().match(/LimitNOFILE/g)).toHaveLength(1);
  });

  test.runIf(!clusterUrl)(
    '/health fails while the disk is full, and the log names the cause',
    async () => {
      const server = await realServer();
      const { owner, venue } = await newVenue(server);
      const limitFiles = (bytes) =>
        execFileSync('prlimit', [`--pid=${server.program.child.pid}`, `--fsize=${bytes}:`]);
      const health = async () => (await fetch(`${server.url}/health`)).status;
      limitFiles(statSync(join(server.env.DATA_DIR, 'counter.sqlite-wal')).size + 5000);

      expect((await count(owner.api, venue, 1))[0]).toMatchObject({ status: 503 });
      expect([await health(), await health()]).toEqual([503, 503]);
      expect(server.program.output()).toMatch(/SQLITE_(IOERR|FULL)/);
      expect(server.program.output()).not.toContain('cannot rollback');
      limitFiles('unlimited');
      expect(await health()).toBe(200);
    },
  );
});

describe('one network', () => {
  test('loads 3,000 guest pages a minute, counted by /64, and can then still open the app', async () => {
    const { url } = await realServer(BEHIND_PROXY);
    const statuses = await many(3000, (index) => statusOf(`${url}/j`, `2001:db8:0:1::${index}`));
    expect(new Set(statuses)).toEqual(new Set([200]));
    expect(await statusOf(`${url}/j`, '2001:db8:0:1:ffff::1')).toBe(429);
    expect(await statusOf(`${url}/j`, '2001:db8:0:2::1')).toBe(200);
    expect(await statusOf(`${url}/app`, '2001:db8:0:1::1')).not.toBe(429);
  });

  test('holds 500 sockets without a ticket, and any number with one', async () => {
    const server = await realServer(BEHIND_PROXY);
    const { venue } = await newVenue(server, OPEN_LINE);
    const onlooker = async (address) =>
      connect(server, venue, (await ok(apiAt(server.url).startGuest())).token, {
        'x-forwarded-for': address,
      });
    expect(new Set(await many(500, () => onlooker('192.0.2.1')))).toEqual(new Set(['open']));
    expect([await onlooker('192.0.2.1'), await onlooker('192.0.2.2')]).toEqual([4429, 'open']);
    const { token } = await newGuest(server, venue);
    expect(await connect(server, venue, token, { 'x-forwarded-for': '192.0.2.1' })).toBe('open');
  });

  test('stays limited after a crowd of 6,000 others has passed', async () => {
    const { url } = await realServer(BEHIND_PROXY);
    const guess = (address) =>
      statusOf(`${url}/passes/accept`, address, { code: 'x', deviceId: 'door' });
    await many(600, () => guess('192.0.2.1'));
    expect(await guess('192.0.2.1')).toBe(429);
    await many(6000, (index) => guess(`2001:db8:${index}::1`));
    expect(await guess('192.0.2.1')).toBe(429);
  });

  test('is everyone behind a proxy that is not trusted, which the log says once', async () => {
    const server = await realServer({ RATE_LIMITS: 'on' });
    const headers = { 'x-forwarded-for': '192.0.2.1' };
    const replies = await many(3, async () =>
      (await fetch(`${server.url}/health`, { headers })).json(),
    );
    expect(replies[0]).toMatchObject({ untrustedProxy: true });
    await expect.poll(() => server.program.output().match(/not trusted/g)).toHaveLength(1);
    expect(server.program.output()).not.toContain('192.0.2.1');
  });
});

test('with many doors a lone press is told at once, and a burst is merged up to its last count', async () => {
  const server = await realServer();
  const { owner, venue } = await newVenue(server);
  const streams = await many(50, () => rawStream(server.url, venue, owner.token));
  await Promise.all(streams.map(outcomeOf));
  const [{ socket, events }] = streams;
  const counts = () => events.filter(({ type }) => type === 'count').map(({ present }) => present);

  await ok(count(owner.api, venue, 1));
  // What was sent before the pong has arrived by then.
  socket.ping();
  await once(socket, 'pong');
  expect(counts()).toEqual([0, 1]);

  await many(100, () => ok(count(owner.api, venue, 1)));
  await expect.poll(() => counts().at(-1)).toBe(101);
  expect(counts().length).toBeLessThan(20);
});
