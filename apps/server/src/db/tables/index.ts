import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts';
import type { ActionRow } from './actions';
import type { CounterTables } from './counter';
import type { LineTables } from './line';
import type { SessionTables } from './sessions';
import type { StaffTables } from './staff';
import type { VenueTables } from './venues';

// Times are epoch milliseconds. A row's `version` is the venue's version at its last change, which
// is how a process finds what it has missed.

export type * from './accounts';
export type * from './actions';
export type * from './bit';
export type * from './counter';
export type * from './line';
export type * from './sessions';
export type * from './staff';
export type * from './venues';

export interface Tables
  extends AccountTables,
    VenueTables,
    StaffTables,
    CounterTables,
    SessionTables,
    LineTables {
  actions: ActionRow;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
