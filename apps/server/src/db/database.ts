import type { SelectQueryBuilder } from 'kysely';
import type { Rows } from './bulk';
import type { CommitScope, Found } from './opening';
import type { Db, Tables } from './tables';

/** What one process tells the others. Only a hint: each also looks for itself every second. */
export type Notice = { changed: string[] } | { signedOut: true };

/** A transaction's work failed, and none of it was kept. After any other error that is not known. */
export class RolledBack extends Error {
  static by(cause: unknown): never {
    throw new RolledBack('Rolled back', { cause });
  }
}

/** All that differs between SQLite and PostgreSQL. */
export interface Database {
  db: Db;
  /** Other server processes may write to it too. */
  shared: boolean;
  /** Holds the selected rows until the transaction ends. */
  locking: <Table extends keyof Tables, Row>(
    query: SelectQueryBuilder<Tables, Table, Row>,
  ) => SelectQueryBuilder<Tables, Table, Row>;
  /** One write transaction; wait for it before the next. What `work` returns is saved last. */
  transact: (scope: CommitScope, work: (trx: Db, found: Found) => Promise<Rows>) => Promise<void>;
  /** Within `transact`: the writes that every press needs, as cheaply as this database allows. */
  save: (rows: Rows) => Promise<void>;
  announce: (notice: Notice) => void;
  listen: (onNotice: (notice: Notice) => void) => void;
  close: () => Promise<void>;
}
