import { type Compilable, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { filledTables, type Rows, saveStatement } from './bulk';
import { type Database, RolledBack } from './database';
import { countersNamed, eventsNamed } from './opening';
import type { Db, Tables } from './tables';

type Writing = Pick<Database, 'transact' | 'save' | 'close'>;
type Statement = [sql: string, parameters: string[]];

/**
 * The writer's own connection, which no crowd of readers can keep it waiting for. Statements are sent
 * without waiting for the one before, so a commit of presses takes two round trips.
 */
export function openWriting(
  config: pg.ClientConfig,
  setUp: string,
  onTrouble: (error: Error) => void,
): Writing {
  let client: pg.Client | undefined;

  function query<Row extends object>(
    sql: string,
    parameters: readonly unknown[] = [],
  ): Promise<pg.QueryResult<Row>> {
    if (!client) return Promise.reject(new Error('The database connection was lost'));
    return client.query<Row>(sql, [...parameters]);
  }

  const lent = { query, release: () => {} } as unknown as PostgresPoolClient;
  const pool = { connect: async () => lent, end: async () => {} };
  const trx: Db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  async function connect(): Promise<void> {
    const fresh = new pg.Client({ ...config, pipeline: true });
    fresh.on('error', (error) => {
      if (client !== fresh) return;
      onTrouble(error);
      close().catch(onTrouble);
    });
    await fresh.connect();
    client = fresh;
    await query(setUp);
  }

  async function close(): Promise<void> {
    const open = client;
    client = undefined;
    await open?.end();
  }

  async function rowsOf<Row extends object>(select: Compilable<Row>): Promise<Row[]> {
    const { sql, parameters } = select.compile();
    return (await query<Row>(sql, parameters)).rows;
  }

  const saveStatements = new Map<string, string>();
  /** One statement, however many tables and rows. */
  function saving(rows: Rows): Statement | undefined {
    const tables = filledTables(rows);
    if (tables.length === 0) return undefined;
    const key = String(tables.map(([table]) => table));
    let statement = saveStatements.get(key);
    if (!statement) {
      const parts = tables.map(([table, [example = {}]], index) => {
        const columns = Object.keys(example);
        const source = `select "${columns.join('", "')}" from json_populate_recordset(null::${table}, $${index + 1})`;
        return `saved_${table} as (${saveStatement(trx, table, columns, source)})`;
      });
      statement = `with ${parts} select`;
      saveStatements.set(key, statement);
    }
    return [statement, tables.map(([, ofTable]) => JSON.stringify(ofTable))];
  }

  async function save(rows: Rows): Promise<void> {
    const statement = saving(rows);
    if (statement) await query(...statement);
  }

  const transact: Writing['transact'] = async ({ venueIds, eventIds }, work) => {
    if (!client) await connect();
    let last: Statement | undefined;
    try {
      const [, counters, events] = await Promise.all([
        query('begin'),
        venueIds.length > 0 ? rowsOf(countersNamed(trx, venueIds).forUpdate()) : [],
        eventIds.length > 0 ? rowsOf(eventsNamed(trx, eventIds)) : [],
      ]);
      last = await work(trx, { counters, events }).then(saving).catch(RolledBack.by);
    } catch (error) {
      await query('rollback').catch(close);
      throw error;
    }
    // The server turns a COMMIT that follows a failed statement into a ROLLBACK.
    const [saved, { command }] = await Promise.all([
      last && query(...last).catch((error: unknown) => error),
      query('commit'),
    ]);
    if (command !== 'COMMIT') RolledBack.by(saved);
  };

  return { transact, save, close };
}
