import { sql } from 'kysely';
import type { Db, Tables } from '../db/tables';
import type { Writer } from './writer';

export const ROWS_PER_STEP = 500;

/**
 * Repeats a change of at most `ROWS_PER_STEP` rows until it finds fewer. Each is a commit of its
 * own, so doors keep counting through a festival's worth of rows.
 */
export async function inSteps(
  writer: Writer,
  changeSome: (trx: Db) => Promise<bigint | undefined>,
): Promise<void> {
  for (let changed = ROWS_PER_STEP; changed === ROWS_PER_STEP; ) {
    changed = Number(await writer.runAcross([], ({ trx }) => changeSome(trx)));
  }
}

/** `key` is the table's primary key. */
export function deleteInSteps<Table extends keyof Tables>(
  writer: Writer,
  table: Table,
  key: (keyof Tables[Table] & string)[],
  [column, operator, value]: [keyof Tables[Table] & string, '=' | '<=', string | number],
): Promise<void> {
  const [rows, keys] = [sql.table(table), sql.join(key.map(sql.ref))];
  const deletion = sql`delete from ${rows} where (${keys}) in (
    select ${keys} from ${rows} where ${sql.ref(column)} ${sql.raw(operator)} ${value}
    limit ${sql.lit(ROWS_PER_STEP)})`;
  return inSteps(writer, async (trx) => (await deletion.execute(trx)).numAffectedRows);
}
