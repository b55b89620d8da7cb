import type { SessionRow } from '../../db/tables';
import type { RecordedSession } from '../../domain/count/session-records';
import { type Capacities, capacityAt, readCapacities } from '../../domain/curve/capacities';
import { floorTo, QUARTER_MS } from '../../domain/curve/clock';
import type { TimeRange } from '../../domain/curve/event-pages';
import { keepHigher, levelBefore, type Quarter, readQuarters } from '../../domain/curve/quarters';
import { drawnLevel } from '../../domain/curve/walk';
import type { Scope } from './range';

/** The curve over a range, as sums per quarter hour. Outside the range nobody is inside. */
export interface Timeline extends TimeRange {
  /** Carried into the first of the quarters. */
  level: number;
  quarters: Quarter[];
  capacities: Capacities;
}

export type Figures = Pick<Quarter, 'entries' | 'exits' | 'peak' | 'capacity'>;

export async function readTimeline(scope: Scope, range: TimeRange): Promise<Timeline> {
  return {
    ...range,
    level: await levelBefore(scope, range.from),
    quarters: await readQuarters(scope, range),
    capacities: await readCapacities(scope.db, scope.venue.id),
  };
}

/** The whole quarter hours that hold two times and all between. Stored sums alone can cover those. */
export function quartersAround(first: number, last: number): TimeRange {
  return { from: floorTo(first, QUARTER_MS), to: floorTo(last, QUARTER_MS) + QUARTER_MS };
}

/** How many of the quarters begin before a time. */
function countBefore(quarters: Quarter[], at: number): number {
  let [low, high] = [0, quarters.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((quarters[middle] as Quarter).at < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** One session's part of a timeline, with nothing of a neighbour that shares a quarter hour with it. */
export function partOf(timeline: Timeline, { startedAt, endedAt }: SessionRow): Timeline {
  const { quarters } = timeline;
  const to = Math.min(timeline.to, endedAt ?? Infinity);
  return {
    from: Math.max(timeline.from, startedAt),
    to,
    level: startedAt < timeline.from ? timeline.level : 0,
    quarters: quarters.slice(countBefore(quarters, startedAt), countBefore(quarters, to)),
    capacities: timeline.capacities,
  };
}

/** The part in which a session was counting, without the count that it left standing. */
export function openPartOf(timeline: Timeline, session: RecordedSession): Timeline {
  const part = partOf(timeline, session);
  const { openedAt, closedAt } = session;
  return { ...part, from: Math.max(part.from, openedAt), to: Math.min(part.to, closedAt + 1) };
}

/** The figures of a period of whole quarter hours. Its peak includes the count carried in. */
export function figuresIn(timeline: Timeline, { from, to }: TimeRange): Figures {
  const { quarters, capacities } = timeline;
  const nearest = Math.max(timeline.from, Math.min(from, timeline.to - 1));
  const figures = { peak: 0, capacity: capacityAt(capacities, nearest), entries: 0, exits: 0 };
  if (to <= timeline.from || from >= timeline.to) return figures;

  const first = countBefore(quarters, from);
  figures.peak = drawnLevel(quarters[first - 1]?.level ?? timeline.level);
  for (const quarter of quarters.slice(first, countBefore(quarters, to))) {
    figures.entries += quarter.entries;
    figures.exits += quarter.exits;
    keepHigher(figures, quarter.peak, quarter.capacity);
  }
  return figures;
}
