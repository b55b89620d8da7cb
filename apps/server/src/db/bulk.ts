import { type Insertable, sql } from 'kysely';
import type { Db, Tables } from './tables';

/** Keeps the widest table's statement under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 500;

export function* chunks<Item>(items: readonly Item[], size = ROWS_PER_STATEMENT): Iterable<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  for (const chunk of chunks(rows)) await db.insertInto(table).values(chunk).execute();
}

const KEYS = {
  venues: ['id'],
  counters: ['venueId'],
  doors: ['venueId', 'deviceId'],
} as const;

/** Inserts whole rows, or overwrites those that are there, however many venues they belong to. */
export async function upsertAll<Table extends keyof typeof KEYS>(
  db: Db,
  table: Table,
  rows: readonly Tables[Table][],
): Promise<void> {
  const keys: readonly string[] = KEYS[table];
  const columns = Object.keys(rows[0] ?? {}).filter((column) => !keys.includes(column));
  const changes = Object.fromEntries(columns.map((name) => [name, sql.ref(`excluded.${name}`)]));
  for (const chunk of chunks<Tables[keyof typeof KEYS]>(rows)) {
    await db
      .insertInto<keyof typeof KEYS>(table)
      .values(chunk)
      .onConflict((conflict) => conflict.columns(KEYS[table]).doUpdateSet(changes))
      .execute();
  }
}
