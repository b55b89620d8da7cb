import type { LineCost, LineReport, TicketStatus } from '@vqc/models';
import { pagesOf } from '../../core/pages';
import type { TicketRow } from '../../db/tables';
import type { TimeRange } from '../../domain/curve/event-pages';
import { median } from './median';
import type { Scope } from './range';

const TICKETS_PER_PAGE = 2000;
const COLUMNS = [
  'seq',
  'status',
  'joinedAt',
  'calledAt',
  'endedAt',
  'expiryCause',
  'turnAtJoining',
] as const;
type PastTicket = Pick<TicketRow, (typeof COLUMNS)[number]>;

export interface LineHistory {
  figures: LineReport;
  cost: Omit<LineCost, 'percentFull'>;
  /** The spans in which anyone was waiting, oldest first. */
  waits: TimeRange[];
}

function ticketPages({ db, signal }: Scope, sessionId: string): AsyncGenerator<PastTicket[]> {
  const tickets = db.selectFrom('tickets').select(COLUMNS).where('sessionId', '=', sessionId);
  const after = (last?: PastTicket): typeof tickets =>
    tickets.where('seq', '>', last?.seq ?? 0).orderBy('seq');
  return pagesOf(TICKETS_PER_PAGE, after, signal);
}

/** What became of the tickets that joined during a session. */
export async function readLine(scope: Scope, sessionId: string): Promise<LineHistory> {
  const counts = new Map<TicketStatus, number>();
  const waits: TimeRange[] = [];
  const waitsMs: number[] = [];
  const errorsMs: number[] = [];
  let [joined, stayedAway] = [0, 0];

  function add(ticket: PastTicket): void {
    const { status, joinedAt, calledAt, endedAt, turnAtJoining } = ticket;
    joined += 1;
    counts.set(status, (counts.get(status) ?? 0) + 1);
    if (status === 'expired' && ticket.expiryCause === 'window') stayedAway += 1;
    // A wait ends at the call, or at the door for someone admitted before it.
    const turnAt = calledAt ?? (status === 'admitted' ? endedAt : null);
    if (turnAt !== null) waitsMs.push(turnAt - joinedAt);
    if (calledAt !== null && turnAtJoining !== null)
      errorsMs.push(Math.abs(calledAt - turnAtJoining));

    const to = calledAt ?? endedAt ?? Infinity;
    const newest = waits.at(-1);
    if (newest && joinedAt <= newest.to) newest.to = Math.max(newest.to, to);
    else waits.push({ from: joinedAt, to });
  }
  for await (const page of ticketPages(scope, sessionId)) page.forEach(add);

  const countOf = (status: TicketStatus): number => counts.get(status) ?? 0;
  const figures = {
    joined,
    admitted: countOf('admitted'),
    noShows: countOf('noshow'),
    left: countOf('left'),
    expired: countOf('expired'),
    medianWaitMs: median(waitsMs),
    longestWaitMs: waitsMs.length > 0 ? waitsMs.reduce((most, ms) => Math.max(most, ms)) : null,
  };
  const cost = {
    gaveUp: countOf('left') + countOf('noshow') + stayedAway,
    medianForecastErrorMs: median(errorsMs),
  };
  return { figures, cost, waits };
}
