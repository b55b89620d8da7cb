import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db, Tables } from './tables';

type VenueTable = {
  [Table in keyof Tables]: Tables[Table] extends { venueId: string } ? Table : never;
}[keyof Tables];

export type SelectFrom<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, object>;

/** Starts a query that sees only one venue's rows. */
export function venueRows<Table extends VenueTable>(
  db: Db,
  table: Table,
  venueId: string,
): SelectFrom<Table> {
  return (db.selectFrom(table) as SelectFrom<Table>).where(sql.ref('venueId'), '=', venueId);
}

export async function countRows<Table extends keyof Tables>(
  rows: SelectFrom<Table>,
): Promise<number> {
  const counted = rows.select(({ fn }) => fn.countAll<number>().as('count'));
  return (await counted.executeTakeFirstOrThrow()).count;
}
