import type { Draft } from '../../core/draft';
import type { SessionRow, SilenceRow } from '../../db/tables';
import type { Curve } from '../curve/curve';

/** What counting notes down during one commit, and settles at its end. */
export interface CountScratch {
  /** Ended sessions that this commit has changed, by id. */
  amended: Map<string, SessionRow & { endedAt: number }>;
  /** The earliest change that may have made room for a refused exit. */
  offerInDoubtFrom: number;
  /** The earliest event added to the running session. */
  oldestAt: number;
  silences: SilenceRow[];
  /** The start of one session's curve, followed before the commit and still true. */
  settledCurve?: Curve;
}

const scratches = new WeakMap<Draft, CountScratch>();

export function scratchOf(draft: Draft): CountScratch {
  const known = scratches.get(draft);
  if (known) return known;
  const scratch = {
    amended: new Map(),
    offerInDoubtFrom: Infinity,
    oldestAt: Infinity,
    silences: [],
  };
  scratches.set(draft, scratch);
  return scratch;
}
