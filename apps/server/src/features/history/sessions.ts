import type { ListedSession, SessionPage, SessionQuery, SortedRangeQuery } from '@vqc/models';
import { DEFAULT_PAGE_SIZE } from '@vqc/models/limits';
import { venueDay } from '@vqc/rules';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { badInput } from '../../core/refusals';
import type { SessionRow, Tables } from '../../db/tables';
import { sessionView } from '../../domain/count/session-records';
import type { EndedSession } from '../../domain/count/sessions';
import type { TimeRange } from '../../domain/curve/event-pages';
import { ALL_TIME, readRange, type Scope, visiblePart } from './range';

type Sessions = SelectQueryBuilder<Tables, 'sessions', object>;

/** The ended sessions that have a part in a range. */
export function sessionsIn({ db, venue }: Scope, { from, to }: TimeRange): Sessions {
  return db
    .selectFrom('sessions')
    .where('venueId', '=', venue.id)
    .where('startedAt', '<', to)
    .where('endedAt', '>=', from);
}

/** Sessions follow one another, so the order of their starts is also that of their ends. */
function sortKeys({ sort = 'ended' }: SortedRangeQuery): (keyof SessionRow)[] {
  return sort === 'started' || sort === 'ended' ? ['startedAt', 'id'] : [sort, 'startedAt', 'id'];
}

export function sorted(
  sessions: Sessions,
  query: SortedRangeQuery,
): SelectQueryBuilder<Tables, 'sessions', EndedSession> {
  const ordered = sortKeys(query).reduce(
    (sofar, key) => sofar.orderBy(key, query.order ?? 'desc'),
    sessions,
  );
  return ordered.selectAll().$castTo<EndedSession>();
}

/** When the first or the last person of each session came in. Without entries, its start. */
function entryTime(order: 'asc' | 'desc') {
  return sql<number>`coalesce((
    select at from events
    where events."venueId" = sessions."venueId" and at >= sessions."startedAt"
      and at < coalesce(sessions."endedAt", ${sql.lit(ALL_TIME.to)})
      and kind in ('in', 'scan') and "undoneAt" is null
    order by at ${sql.raw(order)} limit 1
  ), sessions."startedAt")`;
}

export const firstEntryAt = entryTime('asc').as('firstEntryAt');
export const lastEntryAt = entryTime('desc').as('lastEntryAt');

export function toListed(
  row: EndedSession & { firstEntryAt: number },
  { venue }: Scope,
): ListedSession {
  return { ...sessionView(row), day: venueDay(row.firstEntryAt, venue) };
}

async function countOf(sessions: Sessions): Promise<number> {
  const counted = sessions.select(({ fn }) => fn.countAll<number>().as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
}

/** How many of these sessions the sort puts ahead of the one with this id. */
async function placeOf(
  scope: Scope,
  sessions: Sessions,
  query: SessionQuery,
  field: 'cursor' | 'holding',
): Promise<number> {
  const row = await sessionsIn(scope, ALL_TIME)
    .selectAll()
    .where('id', '=', query[field] ?? '')
    .executeTakeFirst();
  if (!row) throw badInput(field, `${field} must come from this venue's list of sessions`);
  const keys = sortKeys(query);
  const ahead = sql.raw(query.order === 'asc' ? '<' : '>');
  return countOf(
    sessions.where(
      sql<SqlBool>`(${sql.join(keys.map(sql.ref))}) ${ahead} (${sql.join(keys.map((key) => row[key]))})`,
    ),
  );
}

/** A cursor is the last session seen, so a reset between two pages repeats nothing. */
export async function listSessions(scope: Scope, query: SessionQuery): Promise<SessionPage> {
  const { limit = DEFAULT_PAGE_SIZE } = query;
  const matching = sessionsIn(scope, visiblePart(readRange(query, scope), scope));
  let { offset = 0 } = query;
  if (query.cursor) offset = (await placeOf(scope, matching, query, 'cursor')) + 1;
  if (query.holding)
    offset = limit * Math.floor((await placeOf(scope, matching, query, 'holding')) / limit);

  const page = sorted(matching, query).clearSelect().select('id').limit(limit).offset(offset);
  const rows = await sorted(scope.db.selectFrom('sessions').where('id', 'in', page), query)
    .select(firstEntryAt)
    .execute();
  const total = await countOf(matching);
  const next = offset + limit < total ? rows.at(-1)?.id : undefined;
  return { sessions: rows.map((row) => toListed(row, scope)), offset, total, next };
}
