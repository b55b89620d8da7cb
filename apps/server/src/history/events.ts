import { setImmediate } from 'node:timers/promises';
import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import type { Db, EventRow, Tables } from '../db/tables';
import type { Range } from './range';

export interface EventSpan extends Range {
  venueId: string;
}

/** SQLite reads on the event loop, and this many rows hold it for about a millisecond. */
const PAGE_ROWS = 1000;

export function eventsIn(
  db: Db,
  { venueId, from, to }: EventSpan,
): SelectQueryBuilder<Tables, 'events', object> {
  return db
    .selectFrom('events')
    .where('venueId', '=', venueId)
    .where('at', '>=', from)
    .where('at', '<', to);
}

/** A press that was refused whole changed nothing, and is no row of a table or a file. */
export const wasApplied = sql<SqlBool>`(delta <> 0 or kind in ('undo', 'recount'))`;

type Position = Pick<EventRow, 'at' | 'version'>;

/** A span's events in the order in which they were made. Other work runs between pages. */
export async function* eventPages<Column extends keyof EventRow>(
  db: Db,
  span: EventSpan,
  columns: readonly Column[],
  only: Expression<SqlBool> = sql.lit(true),
): AsyncGenerator<(Pick<EventRow, Column> & Position)[]> {
  let last: Position = { at: span.from, version: -1 };
  for (;;) {
    const page = (await eventsIn(db, { ...span, from: last.at })
      .select([...columns, 'at', 'version'])
      .where(sql<SqlBool>`(at, version) > (${last.at}, ${last.version})`)
      .where(only)
      .orderBy('at')
      .orderBy('version')
      .limit(PAGE_ROWS)
      .execute()) as (Pick<EventRow, Column> & Position)[];
    yield page;
    const next = page[PAGE_ROWS - 1];
    if (!next) return;
    last = next;
    await setImmediate();
  }
}
