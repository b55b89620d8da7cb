import type { SelectQueryBuilder } from 'kysely';
import type { Rows } from './bulk';
import type { Db, Tables } from './tables';

/** What one process tells the others. Only a hint: each also looks for itself every second. */
export type Notice = { changed: string[] } | { signedOut: true };

/** All that differs between SQLite and PostgreSQL. */
export interface Database {
  db: Db;
  /** Other server processes may write to it too. */
  shared: boolean;
  /** Holds the selected rows until the transaction ends. */
  locking: <Table extends keyof Tables, Row>(
    query: SelectQueryBuilder<Tables, Table, Row>,
  ) => SelectQueryBuilder<Tables, Table, Row>;
  /** The writes that every press needs, as cheaply as this database allows. */
  save: (trx: Db, rows: Rows) => Promise<void>;
  announce: (notice: Notice) => void;
  listen: (onNotice: (notice: Notice) => void) => void;
  close: () => Promise<void>;
}
