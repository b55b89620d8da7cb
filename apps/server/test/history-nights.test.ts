import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { describe, expect, test } from 'vitest';
import { codeOf, iso, pluck, useHistoryServer } from './history-scene';
import { newGuest, newVenue, ok } from './people';

const openVenue = useHistoryServer();
const openClub = (at = '2026-12-27T04:00Z', settings = {}, plan = 'pro') =>
  openVenue(at, { dayStartHour: 6, ...settings }, plan);

/** Saturdays from 21 November to 2 January, 22:00 to 02:00, with 40, 50 … 100 guests. */
async function playSeason() {
  const scene = await openClub('2026-11-15T04:00Z');
  for (let week = 0; week < 7; week += 1) {
    const opens = Date.parse('2026-11-21T22:00Z') + week * 7 * DAY_MS;
    await scene.pressAt(opens, 40 + 10 * week);
    await scene.pressAt(opens + 4 * HOUR_MS, -40 - 10 * week);
    await scene.resetAt(opens + 6 * HOUR_MS);
    await scene.upgrade();
  }
  return scene;
}

describe('a range', () => {
  test('holds the nights that belong to it, and no night is in two months', async () => {
    const scene = await playSeason();
    const december = { from: '2026-12-01', to: '2026-12-31' };
    expect(await scene.summary(december)).toMatchObject({
      sums: { sessions: 4, entries: 300 },
      sumsBefore: { sessions: 2, entries: 90 },
    });
    expect((await scene.list({ ...december, sort: 'entries' }))[0].night).toBe('2026-12-26');
    const november = await scene.list({ from: '2026-11-01', to: '2026-11-30' });
    expect(pluck(november, 'night')).toEqual(['2026-11-28', '2026-11-21']);
  });

  test('in which the venue was closed exports nothing', async () => {
    const { api, venue } = await playSeason();
    const closed = { from: '2026-12-21', to: '2026-12-24' };
    expect(await codeOf(api.exportSessions(venue, closed))).toBe('no_data');
    expect(await codeOf(api.exportNights(venue, closed))).toBe('no_data');
  });

  test('inside a session of several days points to it', async () => {
    const scene = await openClub();
    for (const day of [28, 29, 30, 31]) {
      await scene.pressAt(`2026-12-${day}T09:00Z`, day);
      await scene.pressAt(`2026-12-${day}T18:00Z`, -day);
    }
    const { id } = await scene.resetAt('2027-01-02T08:00Z');
    expect(await scene.list()).toMatchObject([
      { night: '2026-12-28', closedAt: iso('2026-12-31T18:00Z') },
    ]);
    expect(await scene.summary({ from: '2026-12-30', to: '2026-12-30' })).toMatchObject({
      sums: { sessions: 0 },
      spanning: { id },
    });
    expect((await scene.summary({ from: '2027-01-01' })).spanning).toBeNull();
  });
});

describe('a night', () => {
  test('is not moved by stray presses before or after it', async () => {
    const scene = await openClub();
    await scene.pressAt('2026-12-27T06:01Z', 1);
    await scene.pressAt('2026-12-27T06:02Z', -1);
    await scene.pressAt('2027-01-02T22:00Z', 30);
    await scene.pressAt('2027-01-03T02:00Z', -25);
    await scene.pressAt('2027-01-05T11:00Z', -2);
    const session = await scene.resetAt('2027-01-05T12:00Z');
    expect(session).toMatchObject({
      night: '2027-01-02',
      openedAt: iso('2027-01-02T22:00Z'),
      closedAt: iso('2027-01-03T02:00Z'),
    });
    const { curve, periods } = await scene.report(session.id);
    expect(curve[0].at).toBe(session.openedAt);
    expect(pluck(periods, 'exits')).toEqual([1, 0, 0, 0, 0, 25, 2]);
  });

  test("follows the venue's start of day and zone, also when they change", async () => {
    const scene = await openClub();
    await scene.pressAt('2027-01-03T00:05Z', 9);
    expect((await scene.resetAt('2027-01-03T04:00Z')).night).toBe('2027-01-02');
    const sunday = { from: '2027-01-03', to: '2027-01-03' };
    expect(await scene.list(sunday)).toEqual([]);
    await scene.changeAt('2027-01-03T12:00Z', { timeZone: 'Asia/Tokyo' });
    expect(await scene.list(sunday)).toMatchObject([{ night: '2027-01-03' }]);
  });

  test('opens earlier when a late door shows that it did', async () => {
    const scene = await openClub();
    await scene.pressAt('2027-01-02T22:00Z', 90);
    await scene.resetAt('2027-01-03T04:00Z');
    await scene.sumUp();
    await scene.deliver({ kind: 'in', delta: 20, ageMs: 7 * HOUR_MS }, 'basement');
    expect(await scene.list()).toMatchObject([
      { openedAt: iso('2027-01-02T21:00Z'), mostOver: 10 },
    ]);
    const { occupancy } = await scene.day('2027-01-02');
    expect(Math.max(...pluck(occupancy, 'peak'))).toBe(110);
  });

  test('with no presses is a quiet row, left out of the averages', async () => {
    const scene = await playSeason();
    await scene.resetAt('2027-01-06T12:00Z');
    expect((await scene.list())[0]).toMatchObject({ night: '2027-01-06', quiet: true });
    expect((await scene.list({ without: 'quiet' }))[0].night).toBe('2027-01-02');
    expect((await scene.summary()).sums).toMatchObject({ sessions: 7, entries: 490 });
  });

  test("leaves Free's 7 days by when it closed, however late its reset", async () => {
    const scene = await openClub('2026-12-20T12:00Z', {}, 'free');
    await scene.pressAt('2026-12-26T22:00Z', 10);
    const { id: sessionId } = await scene.resetAt('2027-01-02T20:00Z');
    scene.setTime('2027-01-07T22:00Z');
    expect(await scene.list()).toEqual([]);
    const report = scene.api.getSessionReport({ id: scene.venue.id, sessionId });
    expect(await codeOf(report)).toBe('plan_limit');
  });

  test('is worked out for a session that was stored without one', async () => {
    const scene = await playSeason();
    const before = await scene.list();
    const undated = { openedAt: null, closedAt: null, capacity: null, mostOver: null };
    await scene.server.running.context.db.updateTable('sessions').set(undated).execute();
    expect(await scene.list()).toEqual(before);
  });
});

describe('time over capacity', () => {
  test('ends when counting stopped, and says so', async () => {
    const scene = await openClub();
    await scene.pressAt('2027-01-02T23:40Z', 101);
    await scene.pressAt('2027-01-02T23:50Z', 4);
    scene.setTime('2027-01-03T00:10Z');
    expect((await scene.report(scene.venue.sessionId)).breaches).toMatchObject([
      { countingStopped: false, to: iso('2027-01-03T00:10:00.001Z') },
    ]);

    const { id } = await scene.resetAt('2027-01-03T14:00Z');
    expect(await scene.report(id)).toMatchObject({
      overCapacityMs: 10 * MINUTE_MS,
      breaches: [
        {
          from: iso('2027-01-02T23:40Z'),
          to: iso('2027-01-02T23:50Z'),
          most: 105,
          countingStopped: true,
        },
      ],
    });
  });

  test('does not come from a count left standing under a lowered capacity', async () => {
    const scene = await openClub(undefined, { maxCapacity: 10 });
    await scene.pressAt('2027-01-02T22:00Z', 9);
    await scene.pressAt('2027-01-03T01:00Z', -2);
    await scene.changeAt('2027-01-03T12:00Z', { maxCapacity: 5 });
    const never = { overCapacityMs: 0, mostOver: 0, breaches: [], session: { capacity: 10 } };
    expect(await scene.report(scene.venue.sessionId)).toMatchObject(never);
    const { id } = await scene.resetAt('2027-01-03T18:01Z');
    expect(await scene.report(id)).toMatchObject(never);
  });

  test('stays in the bar graph when the capacity is then raised', async () => {
    const scene = await openClub();
    await scene.pressAt('2027-01-02T22:00Z', 110);
    await scene.changeAt('2027-01-02T22:30Z', { maxCapacity: 120 });
    await scene.resetAt('2027-01-03T04:00Z');
    await scene.pressAt('2027-01-03T22:00Z', 118);
    await scene.resetAt('2027-01-04T04:00Z');
    expect((await scene.summary({ bars: 1 })).bars[0].sessions).toMatchObject([
      { peak: 110, capacity: 100, mostOver: 10, overCapacityMs: 30 * MINUTE_MS },
      { peak: 118, capacity: 120, mostOver: 0 },
    ]);
  });
});

test('nights.csv has one row a night, for one venue or for all with Pro', async () => {
  const scene = await openClub(undefined, { name: 'Keller', timeZone: 'Europe/Berlin' });
  const { api, venue } = scene;
  const line = { queueOpen: true, queueBelowCapacity: true };
  await scene.pressAt('2027-01-02T22:00:41.120+01:00', 104);
  await scene.changeAt('2027-01-02T22:10+01:00', line);
  const guests = [await newGuest(scene.server, venue), await newGuest(scene.server, venue)];
  await ok(api.scan({ token: guests[0].ticket.token, early: true }));
  await scene.pressAt('2027-01-02T22:30+01:00', -20);
  const { id: sessionId } = await scene.resetAt('2027-01-03T04:00+01:00');
  await ok(api.changeSession({ id: venue.id, sessionId }, { name: '=Party' }));
  await scene.resetAt('2027-01-03T05:00+01:00');

  const settings = { name: 'Roof', maxCapacity: 5, groupSize: 1, arrivalWindowMin: 5 };
  const roof = await ok(api.createVenue(settings));
  await ok(api.press(roof, { kind: 'in', delta: 2, deviceId: 'main' }));
  await ok(api.reset(roof));

  const local = { times: 'local' };
  const lines = async (call) => (await ok(call)).trim().split('\r\n');
  const ofKeller = [
    'venue,night,name,opened,closed,entries,exits,peak,capacity,minutes_over,joined,admitted',
    "Keller,2027-01-02,'=Party,2027-01-02 22:00:41,2027-01-02 22:30:00,105,20,105,100,30,2,1",
  ];
  expect(await lines(api.exportNights(venue, local))).toEqual(ofKeller);
  expect(await lines(api.exportAllNights(local))).toEqual([
    ...ofKeller,
    'Roof,2027-01-03,,2027-01-03 04:00:00,2027-01-03 04:00:00,2,0,2,5,0,0,0',
  ]);
  expect((await lines(api.exportEvents(venue, local)))[1]).toBe(
    '2027-01-02 22:00:41,in,20,20,main',
  );
  expect((await lines(api.exportSessions(venue, local)))[1]).toBe(
    '2027-01-03 04:00:00,2027-01-03 05:00:00,0,0,0',
  );
  const free = await newVenue(scene.server);
  expect(await codeOf(free.owner.api.exportAllNights())).toBe('plan_limit');
});
