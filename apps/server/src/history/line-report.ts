import type { LineReport, TicketStatus } from '@vqc/models';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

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
    ])
    .groupBy('status')
    .execute();
  const countOf = (status: TicketStatus): number =>
    groups.find((group) => group.status === status)?.count ?? 0;
  const waits = groups.reduce((sum, group) => sum + group.waits, 0);

  async function nthLongest(index: number): Promise<number> {
    const longestFirst = tickets
      .select(waitMs.as('ms'))
      .where(waitMs, 'is not', null)
      .orderBy('ms', 'desc');
    return (await longestFirst.limit(1).offset(index).executeTakeFirst())?.ms ?? 0;
  }
  const middle = (waits - 1) / 2;
  return {
    joined: groups.reduce((sum, group) => sum + group.count, 0),
    admitted: countOf('admitted'),
    noShows: countOf('noshow'),
    left: countOf('left'),
    expired: countOf('expired'),
    medianWaitMs:
      waits > 0
        ? ((await nthLongest(Math.floor(middle))) + (await nthLongest(Math.ceil(middle)))) / 2
        : null,
    longestWaitMs: waits > 0 ? await nthLongest(0) : null,
  };
}
