import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  type DialectAdapter,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { filledTables, type Rows, type SavedTable, saveStatement } from './bulk';
import { type Database, RolledBack } from './database';
import { countersNamed, eventsNamed } from './opening';
import { withQuickRows } from './sqlite-statement';
import type { Tables } from './tables';

export const DATA_FILE = 'counter.sqlite';
export const LOCK_FILE = 'server.lock';

/** SQLite can roll back a failed migration, though Kysely assumes otherwise. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new TransactionalAdapter();
  }
}

/** Opens the folder's database, or with no folder one that lives in memory. */
export function openSqlite(dataDir?: string): Database {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Sqlite(dataDir ? join(dataDir, DATA_FILE) : ':memory:');
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  // On macOS a plain sync stops at the drive's cache.
  file.pragma('fullfsync = ON');
  file.pragma('secure_delete = FAST');
  // A statement that changes many rows keeps a journal, which would otherwise be a file.
  file.pragma('temp_store = MEMORY');
  file.pragma('wal_autocheckpoint = 4000');

  const statements = new LRUCache<string, SqliteStatement>({
    max: 1000,
    maxSize: 1_000_000,
    sizeCalculation: (_, sql) => sql.length,
    // Taking the write lock up front makes a commit wait for `plan grant` instead of failing.
    memoMethod: (sql) => withQuickRows(file.prepare(sql === 'begin' ? 'begin immediate' : sql)),
  });
  // On a full disk SQLite has rolled back by itself. A second rollback would fail, and hide why.
  const prepare = (sql: string): SqliteStatement =>
    statements.memo(sql === 'rollback' && !file.inTransaction ? 'select 1' : sql);
  const db = new Kysely<Tables>({
    dialect: new Dialect({ database: { prepare, close: () => file.close() } }),
  });

  const savers = new Map<SavedTable, (row: object) => void>();
  function saverOf(table: SavedTable, example: object): (row: object) => void {
    const columns = Object.keys(example);
    const places = `values (${columns.map(() => '?')})`;
    const statement = file.prepare(saveStatement(db, table, columns, places));
    const saver = (row: object): void =>
      void statement.run(...columns.map((name) => row[name as keyof object]));
    savers.set(table, saver);
    return saver;
  }

  /** There is one connection, so these run in the transaction that is under way. */
  async function save(rows: Rows): Promise<void> {
    for (const [table, ofTable] of filledTables(rows)) {
      for (const row of ofTable) (savers.get(table) ?? saverOf(table, row))(row);
    }
  }

  return {
    db,
    shared: false,
    locking: (query) => query,
    transact: ({ venueIds, eventIds }, work) =>
      db.transaction().execute(async (trx) => {
        const counters = await countersNamed(trx, venueIds).execute();
        const events = await eventsNamed(trx, eventIds).execute();
        await work(trx, { counters, events }).then(save).catch(RolledBack.by);
      }),
    save,
    announce: () => {},
    listen: () => {},
    close: () => db.destroy(),
  };
}

/** Keeps other servers off a folder until released. The system frees it if the process dies. */
export function claimFolder(
  dataDir: string,
  advice = 'Stop it, or set DATABASE_URL to share PostgreSQL.',
): () => void {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataDir, LOCK_FILE), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError) || error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(`Another server is already using ${dataDir}. ${advice}`);
  }
  return () => lock.close();
}
