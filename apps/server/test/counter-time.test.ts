import { randomUUID } from 'node:crypto';
import { globalAgent } from 'node:http';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { afterAll, describe, expect, test } from 'vitest';
import { openCounter, press, undo } from './counter-scene';
import { startTestServer } from './harness';
import { codeOf, ok } from './people';

const server = await startTestServer();
afterAll(server.close);

const ago = (minutes) => ({ ageMs: minutes * MINUTE_MS });

describe('a late minus', () => {
  test('made in an empty venue takes nobody who came in later', async () => {
    const { send, tally } = await openCounter(server);
    await send('a', press(10));
    const { results } = await send('b', press(-1, ago(3)), press(-1, ago(2)), press(-1, ago(0.5)));
    expect(results.map(({ code }) => code)).toEqual(Array(3).fill('already_at_zero'));
    expect(await tally()).toEqual([10, 10, 0]);
  });

  test('counts out only those who were inside then and have not left since', async () => {
    const { send, tally } = await openCounter(server);
    await send('a', press(5, ago(9)), press(-3, ago(5)), press(10, ago(1)));
    await send('b', press(-4, ago(8)), press(2, ago(4)), press(-3, ago(3)));
    expect(await tally()).toEqual([10, 17, 7]);
  });

  test('from before a recount makes no more exits than there were entries', async () => {
    const { api, venue, send, tally } = await openCounter(server);
    await send('a', press(2, ago(9)));
    await ok(api.recount(venue, { present: 30, deviceId: 'a' }));
    await send('b', press(-5, ago(5)));
    expect(await tally()).toEqual([30, 2, 2]);
  });
});

test('an undo refuses the exit of its people, and a repeat of that exit is answered as at first', async () => {
  const { send, tally, doors } = await openCounter(server);
  const [plus, minus] = [press(3), press(-2)];
  await send('a', press(1), plus);
  const first = await send('b', minus);
  await send('a', press(5), undo(plus));
  expect(await tally()).toEqual([5, 6, 1]);
  expect(await doors()).toMatchObject([{ entries: 6 }, { exits: 1 }]);
  expect((await send('b', minus)).results).toEqual(first.results);
});

describe('exits refused while a door was offline', () => {
  test.each(['before', 'after'])('are offered when it is back %s the reset', async (when) => {
    const { api, venue, send, read, tally, sessions } = await openCounter(server);
    await send('a', press(-10, ago(2)));
    if (when === 'before') await send('b', press(10, ago(5)));
    await ok(api.reset(venue));
    await send('a', press(4));
    if (when === 'after') await send('b', press(10, ago(5)));
    expect(await read()).toMatchObject({ offeredExits: 10, offeredPastExits: 10 });

    expect((await ok(api.settleExits(venue, { apply: true }))).offeredExits).toBe(0);
    expect(await sessions()).toMatchObject([{ entries: 10, exits: 10, presentAtEnd: 0 }]);
    expect(await tally()).toEqual([4, 4, 0]);
  });

  test('are offered again when they lose their room and get it back', async () => {
    const { send } = await openCounter(server);
    await send('a', press(-1, ago(8)));
    expect((await send('b', press(1, ago(9)))).offeredExits).toBe(1);
    await server.advance(5 * MINUTE_MS);
    expect((await send('a', press(-1))).offeredExits).toBe(0);
    expect((await send('c', press(1, ago(2)))).offeredExits).toBe(1);
  });
});

describe('a correction that was on its way', () => {
  test('sets the count as of its own time, unless a newer recount has', async () => {
    const { api, venue, send, tally } = await openCounter(server);
    await send('b', press(6));
    await ok(api.recount(venue, { present: 20, deviceId: 'a', ...ago(2) }));
    expect(await tally()).toEqual([26, 6, 0]);
    await ok(api.recount(venue, { present: 50, deviceId: 'c', ...ago(4) }));
    expect(await tally()).toEqual([26, 6, 0]);
  });

  test('resets as of its own time, and leaves later presses to the new session', async () => {
    const { api, venue, send, tally, sessions, doors } = await openCounter(server);
    await send('a', press(9, ago(8)));
    await send('b', press(-2, ago(3)), press(6, ago(2)), press(-1, ago(1)));
    await ok(api.reset(venue, ago(5)));
    expect(await sessions()).toMatchObject([{ entries: 9, exits: 0, peak: 9, presentAtEnd: 9 }]);
    expect(await tally()).toEqual([5, 6, 1]);
    expect(await doors()).toMatchObject([{ entries: 0 }, { entries: 6, exits: 1 }]);
    expect(await codeOf(api.reset(venue, ago(6)))).toBe('session_ended');
  });
});

describe("the server's clock runs an hour ahead, and is put right", () => {
  test.each([
    ['while it runs', async () => {}],
    ['over a restart', () => server.restart().then(() => globalAgent.destroy())],
  ])('%s: a recount holds, and nothing stays dated in the future', async (_, meanwhile) => {
    const { api, venue, send, tally, read } = await openCounter(server);
    const run = randomUUID();
    await server.advance(HOUR_MS);
    await send('a', press(1, { run, seq: 1 }));
    await meanwhile();
    await server.advance(-HOUR_MS);

    await ok(api.recount(venue, { present: 25, deviceId: 'a' }));
    await send('b', press(5, ago(5)));
    expect(await tally()).toEqual([25, 6, 0]);
    await send('a', press(1, { run, seq: 2 }));
    expect(await tally()).toEqual([26, 7, 0]);
    const { db } = server.running.context;
    const events = await db
      .selectFrom('events')
      .selectAll()
      .where('venueId', '=', venue.id)
      .execute();
    const contacts = (await read()).doors.map((door) => Date.parse(door.lastContactAt));
    expect(Math.max(...events.map(({ at }) => at), ...contacts)).toBeLessThan(server.now() + 1000);
  });

  test('a reset made meanwhile goes back to its true time', async () => {
    const { api, venue, send, tally, sessions } = await openCounter(server);
    await send('a', press(3, ago(5)));
    const resetAt = server.now();
    await server.advance(HOUR_MS);
    await ok(api.reset(venue));
    await server.advance(4 * MINUTE_MS);
    await server.advance(-HOUR_MS);

    await send('b', press(2, ago(6)), press(4, ago(2)));
    expect(await tally()).toEqual([4, 4, 0]);
    const [ended] = await sessions();
    expect(ended.entries).toBe(5);
    expect(Math.abs(Date.parse(ended.endedAt) - resetAt)).toBeLessThan(MINUTE_MS);
  });
});

test('a clock that is years behind rewrites no history, and presses still count', async () => {
  const own = await startTestServer();
  const { api, venue, send, tally, sessions } = await openCounter(own);
  await send('a', press(3));
  await own.advance(2 * DAY_MS);
  await ok(api.reset(venue));
  const before = await sessions();
  await own.advance(-3000 * DAY_MS);
  await send('a', press(2, ago(1)));
  await own.advance(3000 * DAY_MS);
  expect([await tally(), await sessions()]).toEqual([[2, 2, 0], before]);
  await own.close();
});

test("an age of years counts now and moves no session's start, but a new venue takes a log of days", async () => {
  const { venue, send, read } = await openCounter(server);
  const reply = await send('a', press(1, { ageMs: 3000 * DAY_MS }), press(1, { madeAtMs: 5 }));
  expect(reply).toMatchObject({ present: 2, sessionStartedAt: venue.sessionStartedAt });
  await send('a', press(1, { ageMs: 5 * DAY_MS }));
  expect(server.now() - Date.parse((await read()).sessionStartedAt)).toBeGreaterThanOrEqual(
    5 * DAY_MS,
  );
});
