import type { EventKind } from '@vqc/models';

/** What an event contributes to the occupancy curve. */
export interface CurveStep {
  kind: EventKind;
  /** The applied delta, less what an undo took back: an undo is dated at the press it names. */
  curveDelta: number;
  presentAfter: number;
}

/**
 * The running sum after one more event, taken in the order in which they were made. It starts at 0
 * in each session, and may dip below 0 when an exit was made before the entry that covered it:
 * only `drawnLevel` hides that, so that the sum still ends on the count.
 */
export function nextLevel(level: number, step: CurveStep): number {
  return step.kind === 'recount' ? step.presentAfter : level + step.curveDelta;
}

export function drawnLevel(level: number): number {
  return Math.max(0, level);
}
