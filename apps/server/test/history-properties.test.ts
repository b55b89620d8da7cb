import { HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { iso, pluck, useHistoryServer } from './history-scene';
import { naive } from './history-tally';
import { ok } from './people';

const openVenue = useHistoryServer();
const QUARTER_MS = 15 * MINUTE_MS;

/** Each story opens a few hours before its zone's clocks change, if they ever do. */
const places = [
  ['Europe/Berlin', '2026-10-24T20:00:00Z'],
  ['Europe/Berlin', '2026-03-28T20:00:00Z'],
  ['America/Santiago', '2026-09-05T23:00:00Z'],
  ['America/Havana', '2026-11-01T00:00:00Z'],
  ['America/St_Johns', '2026-10-31T23:00:00Z'],
  ['Australia/Lord_Howe', '2026-04-04T10:00:00Z'],
  ['Asia/Kathmandu', '2026-06-01T14:00:00Z'],
];

const press = fc.record({
  does: fc.constant('press'),
  delta: fc.integer({ min: -12, max: 20 }).filter(Boolean),
  door: fc.constantFrom('main', 'side', 'basement'),
  ageMs: fc.oneof(fc.constant(0), fc.nat(4 * HOUR_MS)),
});
const action = fc.oneof(
  { weight: 12, arbitrary: press },
  { weight: 3, arbitrary: fc.record({ does: fc.constant('undo'), which: fc.nat(3) }) },
  fc.record({ does: fc.constant('recount'), present: fc.nat(40) }),
  fc.record({ does: fc.constant('strike'), which: fc.nat(1) }),
  fc.record({ does: fc.constant('reset') }),
  { weight: 3, arbitrary: fc.record({ does: fc.constant('sum up') }) },
  fc.record({ does: fc.constant('capacity'), maxCapacity: fc.integer({ min: 5, max: 50 }) }),
);
const pause = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 1, max: 2 * HOUR_MS }) },
  { weight: 6, arbitrary: fc.constantFrom(QUARTER_MS, 1) },
  fc.constant(9 * HOUR_MS),
);
const story = fc.array(fc.tuple(pause, action), { minLength: 10, maxLength: 45, size: 'max' });

/** Plays a story against the server, and returns it with the events that it left. */
async function play(scene, openedAt, steps) {
  const { api, venue } = scene;
  const log = { openedAt, now: openedAt, resets: [], capacities: [[-Infinity, 20]] };
  const stored = scene.server.running.context.db
    .selectFrom('events')
    .selectAll()
    .where('venueId', '=', venue.id)
    .orderBy('version');
  const pick = async (kinds, { which }) =>
    (await stored.execute()).filter(({ kind }) => kinds.includes(kind)).at(-1 - which);

  for (const [wait, step] of steps) {
    log.now += wait;
    const { now } = log;
    scene.setTime(now);
    if (step.does === 'press') {
      const { delta, ageMs, door } = step;
      await scene.deliver({ kind: delta > 0 ? 'in' : 'out', delta, ageMs }, door);
    } else if (step.does === 'undo') {
      const target = await pick(['in', 'out'], step);
      if (target) await scene.deliver({ kind: 'undo', target: target.id }, target.deviceId);
    } else if (step.does === 'strike') {
      const target = await pick(['recount'], step);
      if (target) await api.strikeRecount({ id: venue.id, eventId: target.id }, { reason: 'Typo' });
    } else if (step.does === 'recount') {
      await scene.recountAt(now, step.present);
    } else if (step.does === 'reset') {
      log.resets.push(Date.parse((await scene.resetAt(now)).endedAt));
    } else if (step.does === 'capacity') {
      await scene.changeAt(now, { maxCapacity: step.maxCapacity });
      log.capacities.push([now, step.maxCapacity]);
    } else await scene.sumUp();
  }
  return { ...log, events: await stored.execute() };
}

/** Every quarter around a story, with its day and hour read off the venue's wall clock. */
function wallQuarters({ openedAt, now }, timeZone, dayStartHour) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const quarters = [];
  let day = '';
  for (let at = openedAt - 36 * HOUR_MS; at <= now; at += QUARTER_MS) {
    const wall = Date.parse(`${format.format(at)}Z`);
    // A day that has begun does not end because the clocks go back.
    day = [day, iso(wall - dayStartHour * HOUR_MS).slice(0, 10)].sort()[1];
    quarters.push({ at, day, hour: `${iso(wall).slice(0, 13)} ${wall - at}` });
  }
  return quarters.filter((quarter) => quarter.day > quarters[0].day);
}

async function expectRangesToAddUp(scene, days) {
  const whole = await scene.summary();
  for (const [index, day] of days.slice(1).entries()) {
    const ranges = [
      { from: day, to: days.at(-1) },
      { from: days[0], to: days[index] },
    ];
    const [later, earlier] = await Promise.all(ranges.map(scene.summary));
    for (const [figure, total] of Object.entries(whole.sums)) {
      expect(later.sums[figure] + earlier.sums[figure]).toBe(total);
    }
    const lists = await Promise.all(ranges.map(scene.list));
    expect(lists.flat()).toEqual(await scene.list());
    expect(lists[0]).toEqual(lists.flat().filter(({ night }) => night >= day));
  }
}

test('graphs, tables, session pages and files equal a naive tally, and ranges add up', async () => {
  const check = async ([timeZone, opens], dayStartHour, steps) => {
    const scene = await openVenue(opens, { timeZone, dayStartHour, maxCapacity: 20 });
    const log = await play(scene, Date.parse(opens), steps);
    const expected = naive(log);

    const quarters = wallQuarters(log, timeZone, dayStartHour);
    for (const date of new Set(quarters.map(({ day }) => day))) {
      const own = quarters.filter(({ day }) => day === date);
      const hours = [...new Set(own.map(({ hour }) => hour))].map((name) =>
        own.filter(({ hour }) => hour === name),
      );
      expect(await scene.day(date)).toMatchObject({
        occupancy: own.map(({ at }) => ({
          at: iso(at),
          peak: expected.peakIn(at, at + QUARTER_MS),
        })),
        hours: hours.map((hour) => ({
          at: iso(hour[0].at),
          ...expected.flowIn(hour[0].at, hour.at(-1).at + QUARTER_MS),
        })),
      });
    }

    const { sessions } = await ok(scene.api.listSessions(scene.venue, { order: 'asc' }));
    const ids = [
      ...sessions.map(({ id }) => id),
      (await ok(scene.api.getVenue(scene.venue))).sessionId,
    ];
    const edges = [0, ...log.resets, log.now + 1];
    const totals = [];
    for (const [index, id] of ids.entries()) {
      const isRunning = index === sessions.length;
      const {
        totals: own,
        night,
        doorOf,
        ...facts
      } = expected.session(edges[index], edges[index + 1], isRunning);
      const report = await scene.report(id);
      expect(report).toMatchObject({ session: own, ...facts });
      expect(report.doors).toMatchObject(report.doors.map(({ deviceId }) => doorOf(deviceId)));
      if (!isRunning) expect([report.session, sessions[index]]).toMatchObject([night, night]);
      if (facts.peakAt >= night.openedAt && facts.peakAt <= night.closedAt) {
        expect(Math.max(...pluck(report.curve, 'peak'))).toBe(own.peak);
      }
      for (const parts of [report.doors, report.periods]) {
        expect(parts.reduce((sum, { entries }) => sum + entries, 0)).toBe(own.entries);
        expect(parts.reduce((sum, { exits }) => sum + exits, 0)).toBe(own.exits);
      }
      totals.push(own);
    }

    await expectRangesToAddUp(scene, [...new Set(pluck(quarters, 'day'))]);
    const ended = totals.slice(0, -1);
    expect(sessions).toMatchObject(ended);
    const { bars } = await ok(scene.api.getSessionSummary(scene.venue));
    expect(bars.flatMap((bar) => bar.sessions)).toMatchObject(ended);
    const [, file] = await scene.api.exportSessions(scene.venue, { order: 'asc' });
    const rows = file?.trim().split('\r\n').slice(1) ?? [];
    expect(rows.map((row) => row.split(',').slice(2).map(Number))).toEqual(
      ended.map(Object.values),
    );
  };
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...places), fc.constantFrom(0, 1, 2, 6), story, check),
    {
      seed: 4,
      numRuns: Number(process.env.HISTORY_RUNS ?? 40),
      endOnFailure: true,
    },
  );
}, 600_000);
