import { sql } from 'kysely';
import type { Db, Tables } from './tables';

/** Well under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 500;

export function* chunks<Item>(items: readonly Item[], size = ROWS_PER_STATEMENT): Iterable<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** The columns that identify a row, for the tables whose rows a commit overwrites. */
const KEYS = {
  events: [],
  tickets: [],
  venues: ['id'],
  counters: ['venueId'],
  doors: ['venueId', 'deviceId'],
} as const;

export type SavedTable = keyof typeof KEYS;
/** Whole rows, of any number of venues. */
export type Rows = { [Table in SavedTable]?: readonly Tables[Table][] };

export function filledTables(rows: Rows): [SavedTable, readonly object[]][] {
  const tables = Object.entries(rows) as [SavedTable, readonly object[]][];
  return tables.filter(([, ofTable]) => ofTable.length > 0);
}

/**
 * The statement that saves the rows of `source`. Building it costs more than running it, so each
 * database does so once, with the source that it reads fastest.
 */
export function saveStatement(
  db: Db,
  table: SavedTable,
  columns: string[],
  source: string,
): string {
  const keys: readonly string[] = KEYS[table];
  const changed = columns.filter((column) => !keys.includes(column));
  const changes = Object.fromEntries(changed.map((name) => [name, sql.ref(`excluded.${name}`)]));
  return db
    .insertInto(table)
    .columns(columns as never[])
    .expression(sql.raw(source))
    .$if(keys.length > 0, (insert) =>
      insert.onConflict((same) => same.columns(KEYS[table]).doUpdateSet(changes)),
    )
    .compile().sql;
}
