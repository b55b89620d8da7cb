import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './database';
import { openNotices } from './postgres-notices';
import { openWriting } from './postgres-writing';
import type { Db, Tables } from './tables';

/** A process that stalls while it holds a venue must not stop the others for long. */
const LOCK_HELD_MS = 10_000;
/** After a failover a connection may only fall silent, which TCP takes a quarter of an hour to see. */
const ANSWER_WITHIN_MS = LOCK_HELD_MS + 2000;
/** The default assumes a spinning disk, and scans a young table of events at every commit. */
const SET_UP = 'set random_page_cost = 1';

// Times, counts and sums all fit a double, and SQLite returns them as numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function configOf(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    idle_in_transaction_session_timeout: LOCK_HELD_MS,
  };
}

function openPool(config: pg.PoolConfig, onTrouble: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool(config);
  pool.on('error', onTrouble);
  // A borrowed connection that breaks fails its next query, which is where it is handled.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** pg's own `query_timeout` would put the stuck connection back into the pool. */
function endSilentLoans(pool: pg.Pool, onTrouble: (error: Error) => void): void {
  const deadlines = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    const end = (): unknown => client.end().catch(onTrouble);
    deadlines.set(client, setTimeout(end, ANSWER_WITHIN_MS));
  });
  pool.on('release', (_, client) => clearTimeout(deadlines.get(client)));
}

/** One connection with no limit on time, as a migration needs. */
export function openForMigration(url: string, onTrouble: (error: Error) => void): Db {
  const pool = openPool({ ...configOf(url), max: 1 }, onTrouble);
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function openPostgres(url: string, onTrouble: (error: Error) => void): Database {
  const config = configOf(url);
  const pool = openPool({ ...config, max: 9 }, onTrouble);
  endSilentLoans(pool, onTrouble);

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool,
      onCreateConnection: async (connection) => {
        await connection.executeQuery(CompiledQuery.raw(SET_UP));
      },
    }),
  });
  const writing = openWriting({ ...config, query_timeout: ANSWER_WITHIN_MS }, SET_UP, onTrouble);
  const notices = openNotices(config, pool, onTrouble);

  return {
    ...writing,
    ...notices,
    db,
    shared: true,
    locking: (query) => query.forUpdate(),
    close: async () => {
      await Promise.all([notices.close(), writing.close(), pool.end()]);
    },
  };
}
