import { MINUTE_MS } from '@vqc/models/limits';
import { drawnLevel, nextLevel } from '@vqc/rules';
import type { Db, EventRow } from '../../db/tables';
import { eventPages } from './event-pages';

/** The curve can change this far back without raising the venue's `historyVersion`, and no further. */
export const UNSETTLED_MS = 5 * MINUTE_MS;

export interface OpenRefusal extends Pick<EventRow, 'at' | 'version' | 'refusedOpen'> {
  /** The lowest that the curve goes from here to the next refusal. */
  lowest: number;
}

/** What the counter needs to know of a session's events from `from` to just before `to`. */
export interface Curve {
  from: number;
  to: number;
  level: number;
  peak: number;
  /** Refused exits since the last recount, and since the venue was last empty. */
  refusals: OpenRefusal[];
}

const COLUMNS = ['kind', 'curveDelta', 'presentAfter', 'refusedOpen'] as const;

export function curveStartingAt(at: number): Curve {
  return { from: at, to: at, level: 0, peak: 0, refusals: [] };
}

export async function followCurve(
  db: Db,
  venueId: string,
  known: Curve,
  to: number,
): Promise<Curve> {
  let { level, peak, refusals } = structuredClone(known);
  for await (const page of eventPages(db, { venueId, from: known.to, to }, COLUMNS)) {
    for (const event of page) {
      level = nextLevel(level, event);
      peak = Math.max(peak, drawnLevel(level));
      if (event.refusedOpen > 0) refusals.push({ ...event, lowest: level });
      const newest = refusals.at(-1);
      if (!newest) continue;
      if (level <= 0 || event.kind === 'recount') refusals = [];
      else newest.lowest = Math.min(newest.lowest, level);
    }
  }
  return { from: known.from, to, level, peak, refusals };
}
