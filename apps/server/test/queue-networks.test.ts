import { MINUTE_MS } from '@vqc/models/limits';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './harness';
import { ok } from './people';
import { type LineScene, openLine } from './queue-scene';
import { rawStream } from './real-server';

const server = await startTestServer({ env: { RATE_LIMITS: 'on' }, frozenAt: Date.now() });
afterAll(() => server.close());

async function joinFrom({ venue }: LineScene, remoteAddress: string, host = server) {
  const post = (url: string, payload: object, headers = {}) =>
    host.running.app.inject({ method: 'POST', url, payload, headers, remoteAddress });
  const authorization = `Bearer ${(await post('/auth/anonymous', {})).json().token}`;
  const join = () => post('/queue/join', { joinCode: venue.joinCode }, { authorization });
  return { reply: await join(), again: join };
}

/** Joins a hundred at a time, and says how many got a ticket. */
async function flood(line: LineScene, address: string, guests: number, host = server) {
  let joined = 0;
  for (let left = guests; left > 0; left -= 100) {
    const some = Array.from({ length: Math.min(left, 100) }, () => joinFrom(line, address, host));
    joined += (await Promise.all(some)).filter(({ reply }) => reply.statusCode === 200).length;
  }
  return joined;
}

const burstsOf = async ({ api, venue }: LineScene) => (await ok(api.getQueue(venue))).bursts;

test('one network holds at most 500 live tickets in a line, or the capacity if that is more', async () => {
  const line = await openLine(server);
  const holder = await joinFrom(line, '2001:db8::1');
  expect(await flood(line, '2001:db8::2', 550)).toBe(499);
  const { reply } = await joinFrom(line, '2001:db8::3');
  expect([reply.statusCode, reply.json().code]).toEqual([429, 'network_limit']);
  expect((await holder.again()).json().number).toBe(1);
  expect(await flood(line, '2001:db8:0:1::1', 1)).toBe(1);
  expect(await flood(await openLine(server), '2001:db8::1', 1)).toBe(1);

  await ok(line.api.removeRange(line.venue, { from: 1, to: 5 }));
  expect(await flood(line, '2001:db8::2', 10)).toBe(5);
  await line.set({ maxCapacity: 520 });
  expect(await flood(line, '2001:db8::2', 30)).toBe(20);
});

test('with rate limits off, a network has no limit', async () => {
  const unlimited = await startTestServer();
  onTestFinished(unlimited.close);
  expect(await flood(await openLine(unlimited), '192.0.2.1', 510, unlimited)).toBe(510);
});

test('a burst is told of, and one step removes its tickets and no others', async () => {
  const line = await openLine(server);
  const { events } = await rawStream(server.url, line.venue, line.owner.token);
  await flood(line, '192.0.2.2', 2);
  await server.advance(10 * MINUTE_MS);
  await flood(line, '192.0.2.2', 40);
  await flood(line, '192.0.2.3', 2);
  expect(await burstsOf(line)).toEqual([]);
  await flood(line, '192.0.2.2', 160);
  await line.call();

  const [burst] = await burstsOf(line);
  expect(burst.tickets).toBe(200);
  await expect
    .poll(() => events.findLast(({ type }) => type === 'settings')?.burstIds)
    .toEqual([burst.id]);
  const stored = await Promise.all(
    (['venues', 'tickets'] as const).map((table) =>
      server.running.context.db.selectFrom(table).selectAll().execute(),
    ),
  );
  expect(JSON.stringify(stored)).not.toContain('192.0.2');

  const remove = () => ok(line.api.removeBurst({ id: line.venue.id, burstId: burst.id }));
  expect([await remove(), await remove()]).toEqual([{ ended: 200 }, { ended: 0 }]);
  expect(await line.numbers()).toEqual([1, 2, 43, 44]);
  expect(await flood(line, '192.0.2.2', 1)).toBe(1);
  expect((await line.now()).burstIds).toEqual([]);
});

test("10,000 guests on the venue's own Wi-Fi all get in line once it may go on", {
  timeout: 240_000,
}, async () => {
  const line = await openLine(server);
  await flood(line, '192.0.2.4', 100);
  const burst = { id: line.venue.id, burstId: (await burstsOf(line))[0].id };
  await ok(line.api.allowBurst(burst));
  expect(await ok(line.api.removeBurst(burst))).toEqual({ ended: 0 });

  await flood(line, '192.0.2.4', 9900);
  expect(await line.now()).toMatchObject({ waiting: 10_000, burstIds: [] });
});
