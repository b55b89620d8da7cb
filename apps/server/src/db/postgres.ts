import { randomUUID } from 'node:crypto';
import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Notice } from './database';
import { openWriting } from './postgres-writing';
import type { Tables } from './tables';

const CHANNEL = 'virtual_queue_counter';
const RELISTEN_MS = 1000;
/** The default assumes a spinning disk, and scans a young table of events at every commit. */
const SET_UP = 'set random_page_cost = 1';

// Times, counts and sums all fit a double, and SQLite returns them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(url: string, onTrouble: (error: Error) => void): Database {
  const config: pg.ClientConfig = {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that stalls while it holds a venue must not stop the others for long.
    idle_in_transaction_session_timeout: 10_000,
  };
  const pool = new pg.Pool({ ...config, max: 9 });
  pool.on('error', onTrouble);
  // A borrowed connection that breaks fails its next query, which is where it is handled.
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool,
      onCreateConnection: async (connection) => {
        await connection.executeQuery(CompiledQuery.raw(SET_UP));
      },
    }),
  });
  const writing = openWriting(config, SET_UP, onTrouble);
  const sender = randomUUID();
  let listener: pg.Client | undefined;
  let relisten: NodeJS.Timeout | undefined;

  function listen(onNotice: (notice: Notice) => void): void {
    const client = new pg.Client(config);
    listener = client;
    function replace(error: Error): void {
      if (listener !== client) return;
      onTrouble(error);
      listener = undefined;
      client.end().catch(onTrouble);
      relisten = setTimeout(listen, RELISTEN_MS, onNotice);
    }
    client.on('error', replace);
    client.on('notification', ({ payload = '' }) => {
      const [from, notice]: [string, Notice] = JSON.parse(payload);
      if (from !== sender) onNotice(notice);
    });
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .catch(replace);
  }

  return {
    ...writing,
    db,
    shared: true,
    locking: (query) => query.forUpdate(),
    announce: (notice) => {
      const payload = JSON.stringify([sender, notice]);
      pool.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch(onTrouble);
    },
    listen,
    close: async () => {
      const last = listener;
      listener = undefined;
      clearTimeout(relisten);
      await Promise.all([last?.end(), writing.close(), db.destroy()]);
    },
  };
}
