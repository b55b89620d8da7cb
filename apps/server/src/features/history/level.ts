import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db, SessionRow } from '../../db/tables';
import { sessionStartedBy } from '../../domain/count/sessions';
import { curveStartingAt, followCurve } from '../../domain/curve/curve';
import type { EventSpan } from '../../domain/curve/event-pages';
import { eventsIn } from './events';
import { ALL_TIME, type Scope } from './range';

/** The database adds up this many events in a few milliseconds. */
const ROWS_PER_SUM = 20_000;
const sumOfSteps = sql<number>`coalesce(sum("curveDelta"), 0)`;

/** The time of the event that lies one sum's worth of rows from an end of the span. */
async function oneSumFrom(
  db: Db,
  span: EventSpan,
  order: 'asc' | 'desc',
): Promise<number | undefined> {
  const found = eventsIn(db, span).select('at').orderBy('at', order).limit(1).offset(ROWS_PER_SUM);
  return (await found.executeTakeFirst())?.at;
}

/** The curve ends on the count, so near its end the quick way is to subtract what came since. */
async function levelFromEnd(
  db: Db,
  session: SessionRow,
  rest: EventSpan,
): Promise<number | undefined> {
  const since = eventsIn(db, rest).select(sumOfSteps.as('sum'));
  // One statement, so that no press can come between the count and the sum.
  const found = await db
    .selectFrom('venues')
    .innerJoin('counters', 'counters.venueId', 'venues.id')
    .select(sql<number>`present - ${since}`.as('level'))
    .where('venues.id', '=', session.venueId)
    .where('sessionId', '=', session.id)
    .where((where) =>
      where.or([where('recountedAt', 'is', null), where('recountedAt', '<', rest.from)]),
    )
    .executeTakeFirst();
  return found?.level;
}

/** Goes back a sum at a time, to the last recount or the start of the span. */
async function levelFromStart(db: Db, span: EventSpan): Promise<number> {
  let later = 0;
  for (let to = span.to; to > span.from; await setImmediate()) {
    const from = (await oneSumFrom(db, { ...span, to }, 'desc')) ?? span.from;
    const { sum, recountedAt } = await eventsIn(db, { ...span, from, to })
      .select([
        sumOfSteps.as('sum'),
        sql<number | null>`max(case when kind = 'recount' then at end)`.as('recountedAt'),
      ])
      .executeTakeFirstOrThrow();
    if (recountedAt !== null) {
      const { level } = await followCurve(db, span.venueId, curveStartingAt(recountedAt), to);
      return level + later;
    }
    later += sum;
    to = from;
  }
  return later;
}

/** The curve's running sum as it is carried into an instant, however long the session has run. */
export async function levelBefore({ db, venue }: Scope, at: number): Promise<number> {
  const session = await sessionStartedBy(db, venue.id, at - 1);
  if (!session) return 0;
  const before = { venueId: venue.id, from: session.startedAt, to: at };
  const rest = { ...before, from: at, to: ALL_TIME.to };
  const nearTheEnd =
    session.endedAt === null &&
    (await oneSumFrom(db, before, 'desc')) !== undefined &&
    (await oneSumFrom(db, rest, 'asc')) === undefined;
  return (
    (nearTheEnd ? await levelFromEnd(db, session, rest) : undefined) ?? levelFromStart(db, before)
  );
}
