import { HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { iso, useHistoryServer } from './history-scene';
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
  fc.record({ does: fc.constant('reset') }),
  fc.record({ does: fc.constant('capacity'), maxCapacity: fc.integer({ min: 5, max: 50 }) }),
);
const pause = fc.oneof(
  fc.integer({ min: 1, max: 2 * HOUR_MS }),
  fc.constant(QUARTER_MS),
  fc.constant(1),
);
const story = fc.array(fc.tuple(pause, action), { minLength: 10, maxLength: 45, size: 'max' });

/** Plays a story against the server, and notes only what the doors were told. */
async function play(scene, openedAt, steps) {
  const { api, venue } = scene;
  const log = {
    openedAt,
    now: openedAt,
    moves: [],
    resets: [],
    capacities: [[Number.NEGATIVE_INFINITY, 20]],
  };
  for (const [wait, step] of steps) {
    log.now += wait;
    const { now, moves } = log;
    scene.setTime(now);
    if (step.does === 'press') {
      const { delta, ageMs, door } = step;
      const result = await scene.deliver({ kind: delta > 0 ? 'in' : 'out', delta, ageMs }, door);
      moves.push({
        id: result.id,
        at: now - ageMs,
        door,
        counted: result.delta,
        step: result.delta,
        refused: result.delta - delta,
      });
    } else if (step.does === 'undo') {
      const target = moves.filter(({ counted }) => counted).at(-1 - step.which);
      if (!target) continue;
      const result = await scene.deliver({ kind: 'undo', target: target.id }, target.door);
      Object.assign(target, { counted: 0, step: target.step + result.delta });
    } else if (step.does === 'recount') {
      await ok(api.recount(venue, { present: step.present, deviceId: 'main' }));
      moves.push({ at: now, setTo: step.present });
    } else if (step.does === 'reset') {
      await scene.resetAt(now);
      log.resets.push(now);
      moves.push({ at: now, setTo: 0, resets: true });
    } else {
      await ok(api.changeVenue(venue, { maxCapacity: step.maxCapacity }));
      log.capacities.push([now, step.maxCapacity]);
    }
  }
  return log;
}

/** Every figure again, the slow way: each is summed from the start of time. */
function naive({ moves, capacities }) {
  const made = moves.toSorted((one, other) => one.at - other.at);
  const levelAfter = (list) =>
    Math.max(
      0,
      list.reduce((level, move) => move.setTo ?? level + move.step, 0),
    );
  const levelBefore = (at) => levelAfter(made.filter((move) => move.at < at));
  const within = (from, to) => made.filter(({ at }) => at >= from && at < to);
  const levelAt = (move) => levelAfter(made.slice(0, made.indexOf(move) + 1));
  const sum = (list, pick) => list.reduce((total, move) => total + Math.max(0, pick(move) || 0), 0);
  const flow = (list) => ({
    entries: sum(list, (move) => move.counted),
    exits: sum(list, (move) => -move.counted),
  });

  function session(from, to) {
    const own = within(from, to);
    const peak = Math.max(0, ...own.map(levelAt));
    const turns = [...own.map(({ at }) => at), ...capacities.map(([at]) => at)]
      .filter((at) => at >= from && at < to)
      .sort((a, b) => a - b);
    const isOver = (at) => levelBefore(at + 1) > capacities.findLast(([since]) => since <= at)[1];
    return {
      totals: { ...flow(own), peak },
      peakAt: peak ? iso(own.find((move) => levelAt(move) === peak).at) : null,
      overCapacityMs: turns.reduce(
        (ms, at, index) => ms + (isOver(at) ? (turns[index + 1] ?? to) - at : 0),
        0,
      ),
      refusedExits: sum(own, (move) => move.refused),
      doorOf: (deviceId) => flow(own.filter(({ door }) => door === deviceId)),
    };
  }
  return {
    session,
    flowIn: (from, to) => flow(within(from, to)),
    peakIn: (from, to) => Math.max(levelBefore(from), ...within(from, to).map(levelAt)),
  };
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

test('graphs, tables, session pages and files all equal a naive recomputation', async () => {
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
      const { totals: own, doorOf, ...facts } = expected.session(edges[index], edges[index + 1]);
      const report = await scene.report(id);
      expect(report).toMatchObject({ session: own, ...facts });
      expect(report.doors).toMatchObject(report.doors.map(({ deviceId }) => doorOf(deviceId)));
      expect(Math.max(...report.curve.map(({ peak }) => peak))).toBe(own.peak);
      for (const parts of [report.doors, report.periods]) {
        expect(parts.reduce((sum, { entries }) => sum + entries, 0)).toBe(own.entries);
        expect(parts.reduce((sum, { exits }) => sum + exits, 0)).toBe(own.exits);
      }
      totals.push(own);
    }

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
