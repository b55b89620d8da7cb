import { globalAgent } from 'node:http';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openCounter, press } from './counter-scene';
import { newDatabaseUrl, startTestServer } from './harness';
import { apiAt, count, newGuest, OPEN_LINE, ok } from './people';

/** A venue at 22:00 UTC, on a clock of its own. */
async function openAt(day, change, env) {
  const server = await startTestServer({ frozenAt: Date.parse(`${day}T21:50Z`), env });
  onTestFinished(server.close);
  return { server, ...(await openCounter(server, change)) };
}

describe('"Start a new night?"', () => {
  async function forgetToReset() {
    const scene = await openAt('2027-01-08', OPEN_LINE);
    await scene.send('main', press(20), press(-5));
    await scene.server.advance(20 * HOUR_MS);
    const answer = (start) => ok(scene.api.answerNewNight(scene.venue, { start }));
    return { ...scene, answer };
  }

  test('is asked after 4 hours with no press, and never of a session with none', async () => {
    const { server, send, read } = await openAt('2027-01-08');
    await server.advance(DAY_MS);
    await send('main', press(1));
    await server.advance(3 * HOUR_MS);
    await send('main', press(1));
    await server.advance(4 * HOUR_MS - 1);
    expect((await read()).pausedAt).toBeUndefined();
    await server.advance(1);
    expect((await read()).pausedAt).toBe('2027-01-10T01:00:00.000Z');
  });

  test('yes ends the old session before the pause, once for all doors', async () => {
    const { server, venue, send, tally, sessions, report, answer } = await forgetToReset();
    await newGuest(server, venue);
    await send('main', press(-1), press(4));
    expect((await send('side', press(-1))).pausedAt).toBeDefined();

    const replies = await Promise.all([answer(true), answer(true)]);
    expect(replies.map(({ pausedAt }) => pausedAt)).toEqual([undefined, undefined]);
    expect(await tally()).toEqual([3, 4, 1]);
    expect(await sessions()).toMatchObject([
      { entries: 20, exits: 5, presentAtEnd: 15, endedAt: '2027-01-08T22:00:00.001Z' },
    ]);
    expect((await newGuest(server, venue)).ticket.number).toBe(2);
    expect((await report()).line.joined).toBe(2);
  });

  test('yes keeps a recount made since the pause', async () => {
    const { api, venue, tally, sessions, answer } = await forgetToReset();
    await ok(api.recount(venue, { present: 7, deviceId: 'main' }));
    await answer(true);
    expect(await tally()).toEqual([7, 0, 0]);
    expect(await sessions()).toMatchObject([{ presentAtEnd: 15 }]);
  });

  test("after a yes, an offline door's later presses of last night are still last night's", async () => {
    const { send, tally, sessions, answer } = await forgetToReset();
    await answer(true);
    await send(
      'side',
      press(3, { ageMs: 19 * HOUR_MS }),
      press(-18, { ageMs: 18 * HOUR_MS }),
      press(2, { ageMs: HOUR_MS }),
    );
    expect(await sessions()).toMatchObject([{ entries: 23, exits: 23, amended: true }]);
    expect(await tally()).toEqual([2, 2, 0]);
  });

  test('no keeps the count, and is not asked again until another pause', async () => {
    const { server, send, read, answer } = await forgetToReset();
    await answer(false);
    await send('main', press(1));
    await server.advance(3 * HOUR_MS);
    await send('main', press(1));
    await server.advance(3 * HOUR_MS);
    expect(await read()).not.toHaveProperty('pausedAt');
    await server.advance(HOUR_MS);
    expect(await read()).toMatchObject({ present: 17, pausedAt: '2027-01-09T21:00:00.000Z' });
  });

  test('is withdrawn when an offline door shows that there was no pause', async () => {
    const { send, read } = await forgetToReset();
    await send(
      'side',
      ...[17, 14, 11, 8, 5, 2].map((hours) => press(1, { ageMs: hours * HOUR_MS })),
    );
    expect(await read()).not.toHaveProperty('pausedAt');
  });
});

describe('the daily close', () => {
  const DAILY = { ...OPEN_LINE, dailyClose: true, dayStartHour: 6 };

  test('resets at the start of day, ends the tickets and signs the doors off', async () => {
    const { server, venue, send, read, sessions } = await openAt('2027-01-08', DAILY);
    const guest = await newGuest(server, venue);
    await send('main', press(12));
    await server.advance(8 * HOUR_MS - MINUTE_MS);
    expect((await send('main', press(-2))).present).toBe(10);

    await server.advance(31 * MINUTE_MS);
    expect(await read()).toMatchObject({ present: 0, waiting: 0, queueOpen: false, doors: [] });
    expect((await ok(guest.api.getTicket({ ticketId: guest.ticket.id }))).status).toBe('expired');
    expect((await send('side', press(5, { ageMs: HOUR_MS }), press(1))).present).toBe(1);
    expect(await sessions()).toMatchObject([
      { entries: 17, exits: 2, endedAt: '2027-01-09T06:00:00.000Z', amended: true },
    ]);
  });

  test.each([
    ['forward', '2027-03-27', '2027-03-28T04:00:00.000Z'],
    ['back', '2027-10-30', '2027-10-31T05:00:00.000Z'],
  ])(
    'keeps its hour when the clocks go %s, though the server was down for days',
    async (_, day, endedAt) => {
      const { server, send, sessions } = await openAt(day, { ...DAILY, timeZone: 'Europe/Oslo' });
      await send('main', press(3));
      await server.running.upkeep.stop();
      server.running.upkeep.runNow = async () => {};
      await server.advance(3 * DAY_MS);
      await server.restart();
      globalAgent.destroy();
      expect((await send('main', press(1))).present).toBe(1);
      expect(await sessions()).toMatchObject([{ entries: 3, endedAt }]);
    },
  );

  test('makes no record of a day with no presses, until a late one shows that it had some', async () => {
    const { server, send, tally, sessions } = await openAt('2027-01-08', DAILY);
    for (const _day of [1, 2]) await server.advance(DAY_MS);
    expect(await sessions()).toEqual([]);
    await send('side', press(4, { ageMs: 2 * DAY_MS }), press(2, { ageMs: DAY_MS }), press(1));
    expect(await tally()).toEqual([1, 1, 0]);
    expect(await sessions()).toMatchObject([
      { entries: 2, endedAt: '2027-01-10T06:00:00.000Z' },
      { entries: 4, endedAt: '2027-01-09T06:00:00.000Z' },
    ]);
  });

  test('follows a change of its hour, and stops when it is turned off', async () => {
    const { server, api, venue, send, tally } = await openAt('2027-01-08', DAILY);
    await send('main', press(3));
    await ok(api.changeVenue(venue, { dayStartHour: 2 }));
    await server.advance(4 * HOUR_MS);
    await send('main', press(1));
    await ok(api.changeVenue(venue, { dailyClose: false }));
    await server.advance(2 * DAY_MS);
    expect(await tally()).toEqual([1, 1, 0]);
  });

  test('ends a line that is too long for one commit', async () => {
    const { server, api, venue, send, read, sessions } = await openAt('2027-01-08', DAILY);
    for (let round = 0; round < 11; round += 1) {
      await Promise.all(Array.from({ length: 50 }, () => ok(api.issueTicket(venue))));
    }
    await server.advance(DAY_MS);
    expect((await read()).waiting).toBe(0);
    await send('main', press(1));
    await server.advance(DAY_MS);
    expect(await sessions()).toHaveLength(1);
  });

  test.runIf(process.env.TEST_DATABASE_URL)('happens once with several servers', async () => {
    const env = { DATABASE_URL: await newDatabaseUrl() };
    const { server, owner, venue, send, tally, sessions } = await openAt('2027-01-08', DAILY, env);
    const other = await startTestServer({ frozenAt: server.now(), env });
    onTestFinished(other.close);
    await send('main', press(3));
    await Promise.all([server.advance(9 * HOUR_MS), other.advance(9 * HOUR_MS)]);
    await ok(count(apiAt(other.url, owner.token), venue, 1));
    expect([await tally(), await sessions()]).toMatchObject([[1, 1, 0], [{ entries: 3 }]]);
  });
});
