import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { describe, expect, test } from 'vitest';
import { historyHandlers } from '../src/features/history/handlers';
import { codeOf, iso, pluck, useHistoryServer } from './history-scene';
import { newGuest, newVenue, OPEN_LINE, ok } from './people';

const openVenue = useHistoryServer();

/** One night a day from 1 June, 22:00 to 03:00 UTC, with this many people in each. */
async function playNights(scene, crowds) {
  const sessions = [];
  for (const [night, crowd] of crowds.entries()) {
    const opens = Date.parse('2026-06-01T22:00Z') + night * DAY_MS;
    await scene.pressAt(opens, crowd);
    await scene.pressAt(opens + 3 * HOUR_MS, -1);
    sessions.push(await scene.resetAt(opens + 5 * HOUR_MS));
  }
  return sessions;
}

describe('a day', () => {
  test.each([
    ['2026-03-29', 23],
    ['2026-10-25', 25],
  ])('%s has %i hours in Berlin', async (date, hours) => {
    const scene = await openVenue(Date.parse(date) + 2 * DAY_MS, { timeZone: 'Europe/Berlin' });
    const day = await scene.day(date);
    expect([day.hours.length, day.occupancy.length]).toEqual([hours, 4 * hours]);
  });

  test('a door that was offline leaves no spike, and present_after stays as answered', async () => {
    const scene = await openVenue('2026-06-01T19:00Z');
    await scene.pressAt('2026-06-01T20:00Z', 10);
    await scene.pressAt('2026-06-01T20:50Z', 10);
    await scene.deliver({ kind: 'out', delta: -8, ageMs: 30 * MINUTE_MS }, 'basement');

    const { occupancy } = await scene.day('2026-06-01');
    expect(pluck(occupancy.slice(-4), 'peak')).toEqual([10, 10, 2, 12]);
    const { events } = await ok(scene.api.listEvents(scene.venue, { date: '2026-06-01' }));
    expect(pluck(events, 'presentAfter')).toEqual([10, 12, 20]);
    const { session, latePresses } = await scene.report(scene.venue.sessionId);
    expect([session.peak, latePresses]).toEqual([12, 1]);
  });

  test('a range that cannot be read says why', async () => {
    const { api, venue } = await openVenue('2026-06-01T12:00Z');
    const refusal = async (from, to) => (await api.getAnalytics(venue, { from, to }))[0]?.message;
    expect(await refusal('2026-02-30', '2026-03-01')).toMatch(/^from must be a date like/);
    expect(await refusal('2026-03-02', '2026-03-01')).toBe('to must not be before from');
    expect(await refusal('2026-03-01', '2026-04-03')).toMatch(/at most 32 days/);
    expect(await refusal('2026-03-01', '2026-04-02')).toBeUndefined();
    expect(await refusal('2026-06-01T10:00:00 02:00', '2026-06-01T11:00:00Z')).toBeUndefined();
  });
});

describe('sessions', () => {
  test('pages follow any sort, and a reset between two of them repeats nothing', async () => {
    const scene = await openVenue('2026-06-01T12:00Z');
    const sessions = await playNights(scene, [5, 9, 5, 2, 7]);
    const list = (query) => ok(scene.api.listSessions(scene.venue, { limit: 2, ...query }));

    const first = await list({});
    expect(first.sessions).toMatchObject([{ entries: 7, day: '2026-06-05' }, { entries: 2 }]);
    await scene.resetAt('2026-06-06T12:00Z');
    expect(pluck((await list({ cursor: first.next })).sessions, 'entries')).toEqual([5, 9]);

    const found = await list({ sort: 'peak', order: 'asc', holding: sessions[1].id });
    expect(found).toMatchObject({ offset: 4, total: 6, sessions: [{ peak: 7 }, { peak: 9 }] });
    expect(found.next).toBeUndefined();
    expect(await codeOf(scene.api.listSessions(scene.venue, { cursor: 'x' }))).toBe('bad_input');
  });

  test('the summary covers the whole range and the period before', async () => {
    const scene = await openVenue('2026-06-01T12:00Z', { dayStartHour: 6 });
    await playNights(scene, [1, 2, 3, 4, 20, 6, 7, 8]);
    const query = { from: '2026-06-05', to: '2026-06-08', bars: 2 };
    scene.setTime('2026-06-09T12:00Z');
    expect(await ok(scene.api.getSessionSummary(scene.venue, query))).toMatchObject({
      sums: { sessions: 4, entries: 41, exits: 4 },
      sumsBefore: { sessions: 4, entries: 10 },
      sessionsPerBar: 2,
      bars: [{ sessions: [{ entries: 20, capacity: 100 }, {}] }, { sessions: [{ entries: 8 }] }],
    });
  });

  test('compare lays the same weekday over by clock time, across a change of the clocks', async () => {
    const scene = await openVenue('2026-10-24T12:00Z', { timeZone: 'Europe/Berlin' });
    await scene.pressAt('2026-10-24T21:00+02:00', 4);
    await scene.pressAt('2026-10-24T22:00+02:00', 4);
    const earlier = await scene.resetAt('2026-10-24T22:30+02:00');
    await scene.pressAt('2026-10-30T22:00+01:00', 1);
    await scene.resetAt('2026-10-31T03:00+01:00');
    await scene.pressAt('2026-10-31T22:00+01:00', 9);
    const later = await scene.resetAt('2026-10-31T22:15+01:00');

    const { curve, previousOnWeekday } = await scene.report(later.id, { compare: earlier.id });
    expect(previousOnWeekday.id).toBe(earlier.id);
    expect(curve[0].at).toBe(iso('2026-10-31T21:00+01:00'));
    expect(pluck(curve, 'peak')).toEqual([0, 0, 0, 0, 9, 0]);
    expect(pluck(curve, 'compared')).toEqual([4, 4, 4, 4, 8, 8]);
  });

  test('a page lists who corrected and reset, and keeps its name through an amendment', async () => {
    const scene = await openVenue('2026-06-01T19:00Z');
    const { api, venue, owner } = scene;
    const slip = await scene.pressAt('2026-06-01T20:00Z', 3);
    await scene.deliver({ kind: 'undo', target: slip.id });
    scene.setTime('2026-06-01T21:00Z');
    await ok(api.recount(venue, { present: 40, deviceId: 'main' }));
    const { id: sessionId } = await scene.resetAt('2026-06-01T22:00Z');
    await ok(api.changeSession({ id: venue.id, sessionId }, { name: ' Halloween ', note: 'rain' }));
    await ok(api.changeSession({ id: venue.id, sessionId }, { note: '' }));
    await scene.deliver({ kind: 'in', delta: 2, ageMs: MINUTE_MS });

    const { email } = owner;
    expect(await scene.report(sessionId)).toMatchObject({
      session: { name: 'Halloween', note: null, amended: true, peak: 42, presentAtEnd: 42 },
      resetByEmail: email,
      corrections: [
        { kind: 'recount', presentAfter: 40, email },
        { kind: 'undo', delta: -3, email },
      ],
    });

    const stranger = await newVenue(scene.server);
    const elsewhere = { id: stranger.venue.id, sessionId };
    expect(await codeOf(stranger.owner.api.getSessionReport(elsewhere))).toBe('not_found');
    expect(await codeOf(stranger.owner.api.changeSession(elsewhere, { name: 'Mine' }))).toBe(
      'not_found',
    );
  });

  test('a page tells what became of its line', async () => {
    const scene = await openVenue('2026-06-01T20:00Z', { ...OPEN_LINE, groupSize: 1 });
    const { api, venue } = scene;
    const guests = [];
    while (guests.length < 5) guests.push(await newGuest(scene.server, venue));
    const [first, second, early, leaving] = guests;
    scene.setTime('2026-06-01T20:02Z');
    await ok(api.callGroup(venue));
    await ok(api.scan({ token: first.ticket.token }));
    scene.setTime('2026-06-01T20:10Z');
    await ok(api.callGroup(venue));
    await ok(api.markNoShow(venue, { ticketIds: [second.ticket.id] }));
    scene.setTime('2026-06-01T20:30Z');
    await ok(api.scan({ token: early.ticket.token, early: true }));
    await ok(leaving.api.leaveLine({ ticketId: leaving.ticket.id }));

    const { line, lineCost } = await scene.report(venue.sessionId);
    expect(lineCost.gaveUp).toBe(2);
    expect(line).toEqual({
      joined: 5,
      admitted: 2,
      noShows: 1,
      left: 1,
      expired: 0,
      medianWaitMs: 10 * MINUTE_MS,
      longestWaitMs: 30 * MINUTE_MS,
    });
  });
});

test('Free shows the last 7 days and exports nothing, and Pro opens what was kept', async () => {
  const scene = await openVenue('2026-06-01T12:00Z', {}, 'free');
  const { api, venue } = scene;
  const [old] = await playNights(scene, [9, 8, 7]);
  scene.setTime('2026-06-09T23:30Z');

  const { sessions } = await ok(api.listSessions(venue));
  expect(pluck(sessions, 'entries')).toEqual([7, 8]);
  const straddling = await scene.report(sessions[1].id);
  expect([straddling.shownFrom, straddling.curve[0].at]).toEqual(
    Array(2).fill(iso('2026-06-02T23:00Z')),
  );
  expect((await scene.day('2026-06-02')).hours).toHaveLength(1);
  const refused = [
    api.getAnalytics(venue, { from: '2026-06-01', to: '2026-06-01' }),
    api.listEvents(venue, { date: '2026-06-01' }),
    api.getSessionReport({ id: venue.id, sessionId: old.id }),
    api.getSessionReport({ id: venue.id, sessionId: sessions[0].id }, { compare: old.id }),
    api.exportEvents(venue),
    api.exportSessions(venue),
  ];
  for (const call of refused) expect(await codeOf(call)).toBe('plan_limit');
  expect((await ok(api.getSessionSummary(venue, { from: '2026-06-03' }))).sumsBefore).toBeNull();

  await scene.upgrade();
  expect((await ok(api.listSessions(venue))).total).toBe(3);
});

test('a file opens in a spreadsheet as it should', async () => {
  const scene = await openVenue('2026-06-01T12:00Z', { timeZone: 'America/St_Johns' });
  const { api, venue, server, owner } = scene;
  await scene.pressAt('2026-06-01T13:00Z', -1, 'a');
  await scene.pressAt('2026-06-01T13:01Z', 5, 'a');
  await scene.pressAt('2026-06-01T13:02Z', -3, 'b');
  await scene.pressAt('2026-06-01T13:03Z', 1, '@unnamed');
  await ok(api.changeDoor({ id: venue.id, deviceId: 'a' }, { name: 'Tür, Süd' }));
  await ok(api.changeDoor({ id: venue.id, deviceId: 'b' }, { name: '=1+1' }));

  const reply = await fetch(
    `${server.url}/venues/${venue.id}/export/events.csv?from=2026-06-01&to=2026-06-01`,
    {
      headers: { authorization: `Bearer ${owner.token}` },
    },
  );
  expect(reply.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(
    Buffer.from(await reply.arrayBuffer())
      .toString()
      .split('\r\n'),
  ).toEqual([
    '\uFEFFtimestamp,kind,delta,present_after,device',
    '2026-06-01T10:31:00.000-02:30,in,5,5,"Tür, Süd"',
    "2026-06-01T10:32:00.000-02:30,out,-3,2,'=1+1",
    "2026-06-01T10:33:00.000-02:30,in,1,3,'@unnamed",
    '',
  ]);
  for (const empty of [api.exportEvents(venue, { to: '2026-05-31' }), api.exportSessions(venue)]) {
    expect((await empty)[0]).toEqual({
      status: 404,
      code: 'no_data',
      message: 'No data for this period',
    });
  }
});

test('a venue that never resets gets right answers from a long session', async () => {
  const scene = await openVenue('2026-06-01T00:00Z');
  const { api, venue } = scene;
  // Each batch of 500 shares one millisecond and lets 2 more in than out.
  const batch = () =>
    Array.from({ length: 500 }, (_, index) => ({
      id: randomUUID(),
      ...(index < 251 ? { kind: 'in', delta: 1 } : { kind: 'out', delta: -1 }),
    }));
  for (let day = 0; day < 11; day += 1) {
    for (let hour = 8; hour < 18; hour += 1) {
      scene.setTime(Date.parse('2026-06-01') + day * DAY_MS + hour * HOUR_MS);
      await ok(api.pressBatch(venue, { deviceId: 'main', presses: batch() }));
    }
    if (day === 0) await ok(api.recount(venue, { present: 1000, deviceId: 'main' }));
  }
  await scene.sumUp();
  const carriedInto = async (date) => (await scene.day(date)).occupancy[0].peak;
  expect([await carriedInto('2026-06-07'), await carriedInto('2026-06-11')]).toEqual([1100, 1180]);

  scene.setTime('2026-06-12T00:00Z');
  const totals = async () => (await scene.report(venue.sessionId)).session;
  expect(await totals()).toMatchObject({ entries: 27_610, presentAtEnd: 1200 });
  await scene.pressAt('2026-06-12T01:00Z', 5);
  expect(await totals()).toMatchObject({ entries: 27_615, presentAtEnd: 1205 });
  await scene.deliver({ kind: 'in', delta: 7, ageMs: 5 * DAY_MS });
  expect(await totals()).toMatchObject({ entries: 27_622, presentAtEnd: 1212 });
  expect((await ok(api.exportEvents(venue))).trim().split('\r\n')).toHaveLength(55_004);
}, 180_000);

test('an abandoned request stops reading', async () => {
  const scene = await openVenue('2026-06-01T12:00Z');
  const { context } = scene.server.running;
  for (let batch = 0; batch < 3; batch += 1) {
    const presses = Array.from({ length: 500 }, () => ({ id: randomUUID(), kind: 'in', delta: 1 }));
    await ok(scene.api.pressBatch(scene.venue, { deviceId: 'main', presses }));
  }
  const state = await context.mirror.read(scene.venue.id);
  const sender = { signal: AbortSignal.abort() };
  const reading = historyHandlers(context).getAnalytics({ state, sender, input: {} });
  await expect(reading).rejects.toMatchObject({ code: 'abandoned' });
});
