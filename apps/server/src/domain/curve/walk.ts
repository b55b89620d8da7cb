import { venueRows } from '../../db/queries';
import type { Db, EventRow } from '../../db/tables';
import { capacityAt, readCapacities } from './capacities';
import { type EventSpan, eventPages } from './event-pages';

/** The curve just after a step. */
export interface Point {
  /**
   * The running sum, from 0 in each session. Events stored in format 1 can take it below 0, which
   * only `drawnLevel` hides, so that the sum still ends on the count.
   */
  level: number;
  capacity: number;
}

const COLUMNS = ['kind', 'delta', 'curveDelta', 'presentAfter', 'undoneAt'] as const;

export type CurveEvent<Column extends keyof EventRow = never> = Pick<
  EventRow,
  (typeof COLUMNS)[number] | Column | 'at' | 'version'
>;

/** What happens between events. It comes before those of its own millisecond. */
type Turn = { kind: 'reset'; at: number } | { kind: 'capacity'; at: number; maxCapacity: number };

export type Step<Column extends keyof EventRow = never> = CurveEvent<Column> | Turn;

export function isTurn(step: Step): step is Turn {
  return step.kind === 'reset' || step.kind === 'capacity';
}

export function drawnLevel(level: number): number {
  return Math.max(0, level);
}

/** The people whom a step counts in, or below 0 out. Corrections and undone presses count nobody. */
export function peopleOf(step: Step): number {
  if (isTurn(step) || step.kind === 'undo' || step.kind === 'recount') return 0;
  return step.undoneAt === null ? step.delta : 0;
}

/** A recount that has not been struck out. */
export function setsCount(step: Step): boolean {
  return step.kind === 'recount' && step.undoneAt === null;
}

/**
 * Walks a venue's curve on from `level`, in the order in which things were done. Every figure that
 * depends on the count at a past time is gathered by a `visit` of this walk, which reuses its point.
 */
export async function walkCurve<Column extends keyof EventRow>(
  db: Db,
  span: EventSpan & Pick<Point, 'level'>,
  columns: readonly Column[],
  visit: (step: Step<Column>, point: Point) => void,
): Promise<Point> {
  const { venueId, from, to } = span;
  const capacities = await readCapacities(db, venueId);
  const point = { level: span.level, capacity: capacityAt(capacities, from) };
  if (to <= from) return point;

  const resets = await venueRows(db, 'sessions', venueId)
    .select('startedAt as at')
    .where('startedAt', '>=', from)
    .where('startedAt', '<', to)
    .execute();
  const turns: Turn[] = [
    ...resets.map(({ at }) => ({ kind: 'reset' as const, at })),
    ...capacities.map((change) => ({ kind: 'capacity' as const, ...change })),
  ]
    .filter(({ at }) => at >= from && at < to)
    .sort((one, other) => one.at - other.at);

  let taken = 0;
  function takeTurnsThrough(at: number): void {
    for (let turn = turns[taken]; turn && turn.at <= at; turn = turns[++taken]) {
      if (turn.kind === 'reset') point.level = 0;
      else point.capacity = turn.maxCapacity;
      visit(turn, point);
    }
  }

  for await (const page of eventPages(db, span, [...COLUMNS, ...columns])) {
    for (const event of page) {
      takeTurnsThrough(event.at);
      point.level = setsCount(event) ? event.presentAfter : point.level + event.curveDelta;
      visit(event, point);
    }
  }
  takeTurnsThrough(to);
  return point;
}
