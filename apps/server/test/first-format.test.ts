import { readFileSync } from 'node:fs';
import { MINUTE_MS } from '@vqc/models/limits';
import { createVenueHub } from '@vqc/stores/counter/venue-hub';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { memoryStorage } from '../../../packages/stores/test/memory-storage';
// All that 1.1.0 stored on a door's phone which then lost its signal, and went on counting.
import phone from './fixtures/device-1.1.0.json';
// What 1.1.0 answered just before its database was dumped, and what its devices then held.
import release from './fixtures/release-1.1.0.json';
import { newDatabaseUrl, startTestServer } from './harness';
import { apiAt, count, newPerson, ok } from './people';
import { query } from './real-server';
import { scratchFolder } from './scratch-folder';

const STORED_PRESS = '00000000-0000-4000-8000-000000000001';

async function serverOn(dump, now) {
  const env = {
    DATA_DIR: scratchFolder(),
    DATABASE_URL: await newDatabaseUrl(),
    PUBLIC_URL: 'https://door.example.com',
  };
  const statements = readFileSync(new URL(`fixtures/${dump}`, import.meta.url), 'utf8');
  for (const statement of statements.trim().split(';\n')) await query(env, statement);
  const server = await startTestServer({ env, frozenAt: Date.parse(now) });
  onTestFinished(server.close);
  return server;
}

test('a database of the first format opens with its count, history, staff and line', async () => {
  const server = await serverOn('format-1.sql', '2026-01-09T23:30:00Z');
  const { api } = await newPerson(server, 'owner@example.com');
  const [venue] = (await ok(api.listVenues())).venues;
  expect(venue).toMatchObject({ name: 'Café Lantern', plan: 'pro', present: 7, waiting: 1 });
  expect((await ok(api.listSessions(venue))).sessions).toMatchObject([
    { entries: 15, exits: 5, peak: 15 },
  ]);
  expect((await ok(api.listMembers(venue))).members).toHaveLength(2);
  expect(await ok(api.callGroup(venue))).toMatchObject({ groupNo: 2, tickets: [{ number: 2 }] });
  await ok(count(api, venue, 6, STORED_PRESS));
  expect((await ok(count(api, venue, 1))).present).toBe(8);
});

describe('upgraded from 1.1.0 in the middle of a night', () => {
  const venue = { id: release.venueId };
  const upgraded = () => serverOn('release-1.1.0.sql', release.stoppedAt);

  test('the server answers all that 1.1.0 answered, to the same tokens', async () => {
    const server = await upgraded();
    for (const { token, path, reply } of release.replies) {
      const answer = await fetch(server.url + path, {
        headers: { authorization: `Bearer ${token}` },
      });
      if (typeof reply === 'string') {
        expect.soft(await answer.text(), path).toBe(reply);
        continue;
      }
      const { version: earlierVersion = 0, ...earlier } = reply;
      const { version = 0, ...current } = await answer.json();
      expect.soft(current, path).toMatchObject(earlier);
      expect.soft(version, path).toBeGreaterThanOrEqual(earlierVersion);
    }
  });

  test('a stored session gains its night', async () => {
    const owner = apiAt((await upgraded()).url, release.tokens.owner);
    expect((await ok(owner.listSessions(venue))).sessions).toMatchObject([
      {
        night: '2026-01-02',
        openedAt: expect.stringMatching(/^2026-01-02T(20:55|21:00)/),
        closedAt: expect.stringMatching(/^2026-01-02T22:40/),
      },
    ]);
  });

  test('the night goes on, and what devices send again counts once', async () => {
    const server = await upgraded();
    const [owner, staff] = [
      apiAt(server.url, release.tokens.owner),
      apiAt(server.url, release.tokens.staff),
    ];
    const { run, seq } = release.lastPress;
    expect((await ok(owner.getVenue(venue, { deviceId: 'main' }))).marks).toEqual({ [run]: seq });
    const again = { deviceId: 'main', presses: [release.lastPress] };
    expect((await ok(owner.pressBatch(venue, again))).present).toBe(15);
    expect((await ok(owner.reset(venue, { id: release.resetId }))).session.entries).toBe(23);
    expect(await ok(staff.scan({ token: release.usedQr }))).toMatchObject({ reason: 'used' });
    expect(await ok(staff.scan({ token: release.calledQr, deviceId: 'side' }))).toMatchObject({
      result: 'admit',
      present: 18,
    });

    await server.advance(10 * MINUTE_MS);
    expect(await ok(staff.callGroup(venue))).toMatchObject({
      groupNo: 4,
      tickets: [{ number: 7 }, { number: 8 }],
    });
    expect(await ok(owner.getVenue(venue))).toMatchObject({
      present: 18,
      calledPeople: 3,
      waiting: 1,
    });
    expect((await ok(owner.reset(venue))).session).toMatchObject({ entries: 18, peak: 18 });
  });

  test("a door's phone opens with its pending presses, which land at their own times", async () => {
    const server = await upgraded();
    await server.advance(5 * MINUTE_MS);
    vi.setSystemTime(server.now());
    onTestFinished(vi.useRealTimers);
    const items = new Map(
      Object.entries(phone).map(([key, value]) => [key, JSON.stringify(value)]),
    );
    const { token, userId } = phone['vqc.account'].state.user;
    const api = apiAt(server.url, token);
    const hub = createVenueHub({ api, storage: memoryStorage(items), userId, deviceId: 'side' });
    onTestFinished(hub.close);

    const { presses } = hub.open(venue.id);
    await presses.opened;
    expect(presses.getState()).toMatchObject({ present: 19, entries: 21 });
    expect(await presses.flush()).toBeNull();
    expect(await ok(api.getVenue(venue))).toMatchObject({ present: 19, sessionEntries: 21 });
    const { events } = await ok(api.listEvents(venue, { date: '2026-01-09' }));
    const secondsOn = ({ at }) => (Date.parse(at) - Date.parse(release.stoppedAt)) / 1000;
    expect(events.slice(-6).map(secondsOn)).toEqual([5, 10, 15, 20, 25, 30]);
  });

  test('a code and an invite from before still work, and a removed member stays out', async () => {
    const { url } = await upgraded();
    const { token } = await ok(
      apiAt(url).verifyCode({ email: 'new@example.com', code: release.signInCode }),
    );
    expect((await ok(apiAt(url, token).acceptInvite({ code: release.invite }))).role).toBe('admin');
    const [refusal] = await apiAt(url, release.tokens.removed).getVenue(venue);
    expect(refusal.code).toBe('access_removed');
  });
});
