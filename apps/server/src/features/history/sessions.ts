import type { ListedSession, SessionPage, SessionQuery } from '@vqc/models';
import { DAY_MS, DEFAULT_PAGE_SIZE } from '@vqc/models/limits';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { badInput, notFound, planLimit } from '../../core/refusals';
import { countRows, type SelectFrom, venueRows } from '../../db/queries';
import type { SessionRow, Tables } from '../../db/tables';
import { type RecordedSession, sessionRecord } from '../../domain/count/session-records';
import type { TimeRange } from '../../domain/curve/event-pages';
import { ALL_TIME, horizon, readRange, type Scope, unlessHidden } from './range';

export type Sessions = SelectFrom<'sessions'>;
type Sorting = Pick<SessionQuery, 'sort' | 'order'>;

export const isCounted = sql<SqlBool>`entries + exits + peak > 0`;

function sessionsOf({ db, venue }: Scope): Sessions {
  return venueRows(db, 'sessions', venue.id);
}

/** The ended sessions that opened in a range, less those that closed before the plan's horizon. */
export function sessionsIn(scope: Scope, { from, to }: TimeRange): Sessions {
  return sessionsOf(scope)
    .where('startedAt', '<', to)
    .where('openedAt', '>=', from)
    .where('openedAt', '<', to)
    .where('closedAt', '>=', horizon(scope));
}

/** A session of this venue that the plan shows, ended or running. */
export async function findSession(scope: Scope, sessionId: string): Promise<SessionRow> {
  const row = await sessionsOf(scope).selectAll().where('id', '=', sessionId).executeTakeFirst();
  if (!row) throw notFound('Session');
  if (row.closedAt !== null && row.closedAt < horizon(scope)) throw planLimit('history');
  return row;
}

/** Sessions follow one another, so the order of their starts is also that of their ends. */
function sortKeys({ sort = 'ended' }: Sorting): (keyof SessionRow)[] {
  return sort === 'started' || sort === 'ended' ? ['startedAt', 'id'] : [sort, 'startedAt', 'id'];
}

export function sorted(
  sessions: Sessions,
  query: Sorting,
): SelectQueryBuilder<Tables, 'sessions', RecordedSession> {
  const ordered = sortKeys(query).reduce(
    (sofar, key) => sofar.orderBy(key, query.order ?? 'desc'),
    sessions,
  );
  return ordered.selectAll().$castTo<RecordedSession>();
}

/** A session of several days that opened before a range, and was still counting in it. */
export async function spanningInto(scope: Scope, range: TimeRange): Promise<ListedSession | null> {
  const earlier = sessionsIn(scope, { from: ALL_TIME.from, to: range.from });
  const row = await sorted(earlier, {}).limit(1).executeTakeFirst();
  const spans = row && row.closedAt >= Math.max(range.from, row.openedAt + DAY_MS);
  return spans ? sessionRecord(row, scope.venue) : null;
}

/** How many of these sessions the sort puts ahead of the one with this id. */
async function placeOf(
  scope: Scope,
  sessions: Sessions,
  query: SessionQuery,
  field: 'cursor' | 'holding',
): Promise<number> {
  const row = await sessionsOf(scope)
    .selectAll()
    .where('id', '=', query[field] ?? '')
    .executeTakeFirst();
  if (!row) throw badInput(field, `${field} must come from this venue's list of sessions`);
  const keys = sortKeys(query);
  const ahead = sql.raw(query.order === 'asc' ? '<' : '>');
  return countRows(
    sessions.where(
      sql<SqlBool>`(${sql.join(keys.map(sql.ref))}) ${ahead} (${sql.join(keys.map((key) => row[key]))})`,
    ),
  );
}

/** A cursor is the last session seen, so a reset between two pages repeats nothing. */
export async function listSessions(scope: Scope, query: SessionQuery): Promise<SessionPage> {
  const { limit = DEFAULT_PAGE_SIZE } = query;
  const range = unlessHidden(readRange(query, scope), scope);
  const inRange = sessionsIn(scope, range);
  const matching = query.without === 'quiet' ? inRange.where(isCounted) : inRange;
  let { offset = 0 } = query;
  if (query.cursor) offset = (await placeOf(scope, matching, query, 'cursor')) + 1;
  if (query.holding)
    offset = limit * Math.floor((await placeOf(scope, matching, query, 'holding')) / limit);

  const page = sorted(matching, query).clearSelect().select('id').limit(limit).offset(offset);
  const rows = await sorted(
    scope.db.selectFrom('sessions').where('id', 'in', page),
    query,
  ).execute();
  const total = await countRows(matching);
  const next = offset + limit < total ? rows.at(-1)?.id : undefined;
  const sessions = rows.map((row) => sessionRecord(row, scope.venue));
  return { sessions, spanning: await spanningInto(scope, range), offset, total, next };
}
