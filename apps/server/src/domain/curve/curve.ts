import { MINUTE_MS } from '@vqc/models/limits';
import type { Db, EventRow } from '../../db/tables';
import { type Activity, noteActivity } from './night';
import { type Point, type Step, walkCurve } from './walk';

/** The curve can change this far back without raising the venue's `historyVersion`, and no further. */
export const UNSETTLED_MS = 5 * MINUTE_MS;

/** What is known of a session from its events between `from` and just before `to`. */
export interface Curve extends Point, Activity {
  from: number;
  to: number;
  peak: number;
  /** When the peak was first reached, and the capacity then. */
  peakAt: number | null;
  capacityAtPeak: number;
}

export function curveStartingAt(at: number): Curve {
  const point = { level: 0, capacity: 0 };
  const highest = { peak: 0, peakAt: null, capacityAtPeak: 0 };
  return { from: at, to: at, ...point, ...highest, spells: [], excesses: [] };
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
  await walkCurve(db, span, onlooker?.columns ?? [], (step, point) => {
    const { level, capacity } = point;
    onlooker?.see(step, curve);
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
