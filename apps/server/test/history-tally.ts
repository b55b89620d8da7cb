import { HOUR_MS } from '@vqc/models/limits';
import { iso } from './history-scene';

const sum = (list, pick) => list.reduce((total, each) => total + Math.max(0, pick(each) || 0), 0);
const flow = (moves) => ({
  entries: sum(moves, (move) => move.counted),
  exits: sum(moves, (move) => -move.counted),
});

function moveOf({ id, at, kind, delta, presentAfter, undoneAt, deviceId, refused }) {
  const stands = undoneAt === null;
  if (kind === 'recount') return { at, recount: id, setTo: stands ? presentAfter : undefined };
  if (kind === 'undo') return [];
  return { at, deviceId, refused, undone: !stands, counted: stands ? delta : 0 };
}

/** The moves from the first of real counting to the last, as docs/history.md words it. */
function withoutStrays(active) {
  const spells = [];
  for (const [index, move] of active.entries()) {
    if (index === 0 || move.at - active[index - 1].at >= 4 * HOUR_MS) spells.push([]);
    spells.at(-1).push(move);
  }
  const sizeOf = (spell) =>
    Math.max(
      sum(spell, (move) => move.change),
      flow(spell).exits,
    );
  const busiest = Math.max(...spells.map(sizeOf));
  const isStray = (size) =>
    (size <= 5 && 2 * size <= busiest) || (size <= 25 && 10 * size < busiest);
  return spells.filter((spell) => busiest === 0 || !isStray(sizeOf(spell))).flat();
}

/** Every figure again, the slow way: each is summed from the start of time. */
export function naive({ events, resets, capacities }) {
  const made = [...resets.map((at) => ({ at, setTo: 0 })), ...events.flatMap(moveOf)].toSorted(
    (one, other) => one.at - other.at,
  );
  for (const [index, move] of made.entries()) {
    const before = made[index - 1]?.level ?? 0;
    move.level = move.setTo ?? before + (move.counted ?? 0);
    move.change = move.level - before;
  }
  const levelBefore = (at) => made.findLast((move) => move.at < at)?.level ?? 0;
  const capacityAt = (at) => capacities.findLast(([since]) => since <= at)[1];
  const within = (from, to) => made.filter(({ at }) => at >= from && at < to);
  const staysOver = (at) => levelBefore(at + 1) > capacityAt(at);

  function breachesAt(moments, closedAt) {
    const breaches = [];
    for (const [index, at] of moments.entries()) {
      const most = Math.max(levelBefore(at + 1), ...within(at, at + 1).map(({ level }) => level));
      if (most <= capacityAt(at)) continue;
      const to = staysOver(at) ? (moments[index + 1] ?? closedAt) : at;
      const open = breaches.at(-1)?.to === at ? breaches.pop() : { from: at, most };
      breaches.push({ from: open.from, to, most: Math.max(open.most, most) });
    }
    return breaches;
  }

  function session(from, to, isRunning) {
    const own = within(from, to);
    const peak = Math.max(0, ...own.map(({ level }) => level));
    const real = withoutStrays(
      own.filter((move) => move.counted || (move.recount && move.setTo >= 0)),
    );
    const [openedAt, lastPressAt] = [real[0]?.at ?? to, real.at(-1)?.at ?? to];
    const moments = [...new Set([...own.map(({ at }) => at), ...capacities.map(([at]) => at)])]
      .filter((at) => at >= openedAt && at < to)
      .sort((a, b) => a - b);

    const backWithin = moments.find((at) => at >= lastPressAt && !staysOver(at));
    const graceMs = backWithin || isRunning ? 4 * HOUR_MS : HOUR_MS;
    const closedAt = (backWithin ?? to) - lastPressAt < graceMs ? (backWithin ?? to) : lastPressAt;
    const breaches = breachesAt(
      moments.filter((at) => at <= closedAt),
      closedAt,
    );
    const overCapacityMs = sum(breaches, (breach) => breach.to - breach.from);
    return {
      totals: { ...flow(own), peak },
      night: { openedAt: iso(openedAt), closedAt: iso(closedAt), overCapacityMs },
      peakAt: peak ? iso(own.find(({ level }) => level === peak).at) : null,
      overCapacityMs,
      breaches: breaches.map((breach) => ({
        ...breach,
        from: iso(breach.from),
        to: iso(breach.to),
      })),
      undos: own.filter(({ undone }) => undone).length,
      recounts: own.filter(({ recount }) => recount).length,
      refusedExits: sum(own, (move) => move.refused),
      doorOf: (door) => flow(own.filter(({ deviceId }) => deviceId === door)),
    };
  }
  return {
    session,
    flowIn: (from, to) => flow(within(from, to)),
    peakIn: (from, to) =>
      Math.max(levelBefore(from), ...within(from, to).map(({ level }) => level)),
  };
}
