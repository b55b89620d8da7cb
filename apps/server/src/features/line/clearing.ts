import { MAX_TICKETS_AT_ONCE } from '@vqc/models/limits';
import type { Draft } from '../../core/draft';
import type { Writer } from '../../core/writer';
import type { TicketRow } from '../../db/tables';
import { expire } from './endings';

/** A stretch of the line that is to end, as it stood at `version`. */
interface Stretch {
  cause: 'removed' | 'line_ended';
  firstSeq: number;
  lastSeq: number;
  version: number;
}

/** Stored as the action's outcome, so that a retry finishes what a crash cut short. */
interface Clearing {
  ended: number;
  rest?: Stretch;
}

function ticketsIn({ state: { line } }: Draft, stretch: Stretch): TicketRow[] {
  const waiting = line.slice(line.aheadOf(stretch.firstSeq), line.aheadOf(stretch.lastSeq + 1));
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

export function startEndingLine(draft: Draft): Promise<Clearing> {
  const { lastSeq } = draft.venue;
  draft.setLine({ queueOpen: 0, autoCall: 0, lineEndedSeq: lastSeq, callTimes: '[]' });
  const { version } = draft.state.counter;
  return clearSome(draft, { cause: 'line_ended', firstSeq: 0, lastSeq, version });
}

/** Places count from 1, and both are included. */
export function startRemoving(draft: Draft, from: number, to: number): Promise<Clearing> {
  const { line, counter } = draft.state;
  const tickets = line.slice(from - 1, to);
  const [firstSeq, lastSeq] = [tickets[0]?.seq ?? 0, tickets.at(-1)?.seq ?? 0];
  return clearSome(draft, { cause: 'removed', firstSeq, lastSeq, version: counter.version });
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
