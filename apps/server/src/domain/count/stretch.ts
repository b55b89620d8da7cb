import type { Draft } from '../../core/draft';
import type { EventRow } from '../../db/tables';
import { forgetSumsFrom, levelBefore } from '../curve/quarters';
import { type CurveEvent, isTurn, setsCount, walkCurve } from '../curve/walk';
import { sessionAt, tallyOf } from './sessions';

/** An event's place in the order of making. With no version, the place after all at that time. */
export type Place = Pick<EventRow, 'at'> & Partial<Pick<EventRow, 'version'>>;

export interface Step extends CurveEvent<'refusedOpen'> {
  /** How far the count has risen from the stretch's start to just after this event. */
  rise: number;
}

/** As far as a change to the past is felt: from a place to the next recount or reset. */
export interface Stretch {
  /** The count at its start. */
  level: number;
  steps: Step[];
  /** When that recount or reset was. Infinity if the stretch ends in the live count. */
  to: number;
}

export async function readStretch(
  draft: Draft,
  { at, version = Infinity }: Place,
): Promise<Stretch> {
  const ended = await sessionAt(draft, at);
  const { present, recountedAt } = tallyOf(draft, ended);
  const db = await draft.query();
  // The count is worked back from the stretch's end, unless a recount has hidden that.
  const isRecounted = recountedAt !== null && recountedAt > at;
  if (isRecounted) for (const event of draft.events.values()) forgetSumsFrom(draft, event.at);
  const level = isRecounted ? await levelBefore({ db, venue: draft.venue }, at) : 0;

  const to = isRecounted ? recountedAt : (ended?.endedAt ?? Infinity);
  const stretch: Stretch = { level, steps: [], to };
  const span = { venueId: draft.venue.id, from: at, to: Math.min(to, Number.MAX_SAFE_INTEGER) };
  await walkCurve(db, { ...span, level }, ['refusedOpen'], (step, point) => {
    if (step.at === at && (isTurn(step) || step.version <= version)) stretch.level = point.level;
    else if (isTurn(step) || step.at >= stretch.to) return;
    else if (setsCount(step)) stretch.to = step.at;
    else stretch.steps.push(Object.assign(step, { rise: point.level - stretch.level }));
  });
  if (!isRecounted) stretch.level = present - (stretch.steps.at(-1)?.rise ?? 0);
  return stretch;
}

/** The lowest that the count goes from the stretch's start, then from just after each step. */
export function lowsOf({ level, steps }: Stretch): number[] {
  let lowest = Infinity;
  const levels = [level, ...steps.map(({ rise }) => level + rise)];
  for (let index = steps.length; index >= 0; index -= 1) {
    levels[index] = lowest = Math.min(lowest, Number(levels[index]));
  }
  return levels;
}

export function eventAt(draft: Draft, { at, version }: Step): Promise<EventRow> {
  return draft.commit.trx
    .selectFrom('events')
    .selectAll()
    .where((event) => event.and({ venueId: draft.venue.id, at, version }))
    .executeTakeFirstOrThrow();
}
