import { MINUTE_MS } from '@vqc/models/limits';
import type { Db, EventRow } from '../../db/tables';
import { type Activity, noteActivity } from './night';
import { isTurn, type Point, type Step, setsCount, walkCurve } from './walk';

/** The curve can change this far back without raising the venue's `historyVersion`, and no further. */
export const UNSETTLED_MS = 5 * MINUTE_MS;

export interface OpenRefusal extends Pick<EventRow, 'at' | 'version' | 'refusedOpen'> {
  /** The lowest that the curve goes from here to the next refusal. */
  lowest: number;
}

/** What is known of a session from its events between `from` and just before `to`. */
export interface Curve extends Point, Activity {
  from: number;
  to: number;
  peak: number;
  /** When the peak was first reached, and the capacity then. */
  peakAt: number | null;
  capacityAtPeak: number;
  /** Refused exits since the last recount, and since the venue was last empty. */
  refusals: OpenRefusal[];
}

export function curveStartingAt(at: number): Curve {
  const point = { level: 0, capacity: 0 };
  const highest = { peak: 0, peakAt: null, capacityAtPeak: 0 };
  return { from: at, to: at, ...point, ...highest, refusals: [], stretches: [], excesses: [] };
}

function noteRefusal(curve: Curve, step: Step<'refusedOpen'>, level: number): void {
  if (isTurn(step)) return;
  const { at, version, refusedOpen } = step;
  if (refusedOpen > 0) curve.refusals.push({ at, version, refusedOpen, lowest: level });
  const newest = curve.refusals.at(-1);
  if (!newest) return;
  if (level <= 0 || setsCount(step)) curve.refusals = [];
  else newest.lowest = Math.min(newest.lowest, level);
}

/** For a caller who wants more of the same events. */
export interface Onlooker<Column extends keyof EventRow> {
  columns: readonly Column[];
  /** Is shown each step, with the curve as it was just before. */
  see: (step: Step<Column>, before: Point) => void;
  signal?: AbortSignal;
}

/** Follows a session's curve on to just before `to`. `known` stays as it is. */
export async function followCurve<Column extends keyof EventRow = never>(
  db: Db,
  venueId: string,
  known: Curve,
  to: number,
  onlooker?: Onlooker<Column>,
): Promise<Curve> {
  const curve = { ...structuredClone(known), to };
  const span = { venueId, from: known.to, to, level: known.level, signal: onlooker?.signal };
  const columns = ['refusedOpen' as const, ...(onlooker?.columns ?? [])];
  await walkCurve(db, span, columns, (step, point) => {
    const { level, capacity } = point;
    onlooker?.see(step, curve);
    noteRefusal(curve, step, level);
    noteActivity(curve, step, point, level - curve.level);
    if (level > curve.peak) {
      curve.peak = level;
      curve.peakAt = step.at;
    }
    if (curve.peakAt === null || curve.peakAt === step.at) curve.capacityAtPeak = capacity;
    curve.level = level;
    curve.capacity = capacity;
  });
  return curve;
}
