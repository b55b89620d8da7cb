import type { Draft } from '../../core/draft';
import type { SessionRow } from '../../db/tables';
import type { Curve } from '../curve/curve';

/** What counting notes down during one commit, and settles at its end. */
export interface CountScratch {
  /** Ended sessions that this commit has changed, by id. */
  amended: Map<string, SessionRow & { endedAt: number }>;
  /** Something has happened that may change which refused exits can be offered. */
  offerInDoubt: boolean;
  /** The start of one session's curve, followed before the commit and still true. */
  settledCurve?: Curve;
}

const scratches = new WeakMap<Draft, CountScratch>();

export function scratchOf(draft: Draft): CountScratch {
  const scratch = scratches.get(draft) ?? { amended: new Map(), offerInDoubt: false };
  scratches.set(draft, scratch);
  return scratch;
}
