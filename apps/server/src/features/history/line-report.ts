import { setImmediate } from 'node:timers/promises';
import type { LineReport, TicketStatus } from '@vqc/models';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';

/** A wait ends at the call, or at the door for someone admitted before it. */
const waitMs = sql<number>`coalesce("calledAt", case when status = 'admitted' then "endedAt" end) - "joinedAt"`;

/** What became of the tickets that joined during a session. */
export async function reportLine(db: Db, sessionId: string): Promise<LineReport> {
  const tickets = db.selectFrom('tickets').where('sessionId', '=', sessionId);
  const groups = await tickets
    .select(({ fn }) => [
      'status',
      fn.countAll<number>().as('count'),
      fn.count<number>(waitMs).as('waits'),
      fn.max<number | null>(waitMs).as('longest'),
    ])
    .groupBy('status')
    .execute();
  const countOf = (status: TicketStatus): number =>
    groups.find((group) => group.status === status)?.count ?? 0;
  const waits = groups.reduce((sum, group) => sum + group.waits, 0);

  // A line of 50,000 takes SQLite a while, so presses get a turn between its two readings.
  await setImmediate();
  const middle = await tickets
    .select(waitMs.as('ms'))
    .where(waitMs, 'is not', null)
    .orderBy('ms')
    .limit(2 - (waits % 2))
    .offset(Math.max(0, Math.floor((waits - 1) / 2)))
    .execute();
  return {
    joined: groups.reduce((sum, group) => sum + group.count, 0),
    admitted: countOf('admitted'),
    noShows: countOf('noshow'),
    left: countOf('left'),
    expired: countOf('expired'),
    medianWaitMs: waits > 0 ? middle.reduce((sum, { ms }) => sum + ms, 0) / middle.length : null,
    longestWaitMs: waits > 0 ? Math.max(...groups.map(({ longest }) => longest ?? 0)) : null,
  };
}
