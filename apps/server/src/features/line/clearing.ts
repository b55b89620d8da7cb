import type { RemoveRange } from '@vqc/models';
import { MAX_TICKETS_AT_ONCE } from '@vqc/models/limits';
import type { Draft } from '../../core/draft';
import { badInput } from '../../core/refusals';
import type { Writer } from '../../core/writer';
import type { TicketRow, VenueRow } from '../../db/tables';
import { findBurst, withBurst } from '../../domain/line/bursts';
import { endedLine } from '../../domain/line/settings';
import { expire } from './endings';

/** A stretch of the line that is to end, as it stood at `version`. */
interface Stretch {
  cause: 'removed' | 'line_ended';
  firstSeq: number;
  lastSeq: number;
  version: number;
  /** Only the tickets of this burst, called ones included. */
  burstId?: string;
}

/** Stored as the action's outcome, so that a retry finishes what a crash cut short. */
interface Clearing {
  ended: number;
  rest?: Stretch;
}

function ticketsIn({ state: { line } }: Draft, stretch: Stretch): TicketRow[] {
  const waiting = line.slice(line.aheadOf(stretch.firstSeq), line.aheadOf(stretch.lastSeq + 1));
  if (stretch.burstId)
    return [...line.called(), ...waiting].filter(({ burstId }) => burstId === stretch.burstId);
  if (stretch.cause === 'removed')
    return waiting.filter(({ version }) => version <= stretch.version);
  return [...waiting, ...line.called().filter(({ seq }) => seq <= stretch.lastSeq)];
}

/** Goes from the back, so that nobody seems to move up just before their ticket ends. */
async function clearSome(draft: Draft, stretch: Stretch): Promise<Clearing> {
  const tickets = ticketsIn(draft, stretch);
  await expire(draft, tickets.slice(-MAX_TICKETS_AT_ONCE), stretch.cause);
  return {
    ended: tickets.length,
    rest: tickets.length > MAX_TICKETS_AT_ONCE ? stretch : undefined,
  };
}

/** All that was in the line when it was last ended, whatever has changed since. */
export function endedStretch({ lineEndedSeq }: VenueRow): Stretch {
  return { cause: 'line_ended', firstSeq: 0, lastSeq: lineEndedSeq, version: 0 };
}

export function startEndingLine(draft: Draft): Promise<Clearing> {
  draft.setLine(endedLine(draft.venue));
  return clearSome(draft, endedStretch(draft.venue));
}

/** Places count from 1, and both ends are included. */
function seqsOf({ state }: Draft, { from, to, fromSeq, toSeq }: RemoveRange): [number, number] {
  if (fromSeq && toSeq) {
    if (toSeq < fromSeq) throw badInput('toSeq', 'toSeq must not be less than fromSeq');
    return [fromSeq, toSeq];
  }
  if (!from || !to) throw badInput(from ? 'to' : 'from', 'Give from and to, or fromSeq and toSeq');
  if (to < from) throw badInput('to', 'to must not be less than from');
  const tickets = state.line.slice(from - 1, to);
  return [tickets[0]?.seq ?? 0, tickets.at(-1)?.seq ?? 0];
}

export function startRemoving(draft: Draft, range: RemoveRange): Promise<Clearing> {
  const [firstSeq, lastSeq] = seqsOf(draft, range);
  const { version } = draft.state.counter;
  return clearSome(draft, { cause: 'removed', firstSeq, lastSeq, version });
}

/** A burst that another administrator has already answered is left as it is. */
export async function startRemovingBurst(draft: Draft, burstId: string): Promise<Clearing> {
  const { venue, counter } = draft.state;
  if (findBurst(venue, burstId)?.allowed !== false) return { ended: 0 };
  draft.setVenue({ bursts: withBurst(venue, burstId) });
  const whole = { firstSeq: 0, lastSeq: venue.lastSeq, version: counter.version };
  return clearSome(draft, { cause: 'removed', ...whole, burstId });
}

export async function finishClearing(
  writer: Writer,
  venueId: string,
  started: Clearing,
): Promise<{ ended: number }> {
  for (let { rest } = started; rest; ) {
    const stretch = rest;
    ({ rest } = await writer.run(venueId, (draft) => clearSome(draft, stretch)));
  }
  return { ended: started.ended };
}
