import { venueRows } from '../../db/queries';
import type { Db, SessionRow } from '../../db/tables';
import type { EventSpan } from './event-pages';

/** The time of the venue's nearest event after, or before, a time. With none, it is infinitely far. */
export async function nearestEventTime(
  db: Db,
  venueId: string,
  side: '>' | '<',
  at: number,
): Promise<number> {
  const nearest = await venueRows(db, 'events', venueId)
    .select('at')
    .where('at', side, at)
    .orderBy('at', side === '>' ? 'asc' : 'desc')
    .limit(1)
    .executeTakeFirst();
  return nearest?.at ?? (side === '>' ? Infinity : -Infinity);
}

/** When the last recount of a span was made, struck ones aside. */
export async function lastRecountIn(db: Db, span: EventSpan): Promise<number | null> {
  const recount = await venueRows(db, 'events', span.venueId)
    .select('at')
    .where((event) => event.between('at', span.from, span.to - 1))
    .where('kind', '=', 'recount')
    .where('undoneAt', 'is', null)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return recount?.at ?? null;
}

/** The last session to have started at or before a time. */
export function sessionStartedBy(
  db: Db,
  venueId: string,
  at: number,
): Promise<SessionRow | undefined> {
  const earlier = venueRows(db, 'sessions', venueId).selectAll().where('startedAt', '<=', at);
  return earlier.orderBy('startedAt', 'desc').limit(1).executeTakeFirst();
}
