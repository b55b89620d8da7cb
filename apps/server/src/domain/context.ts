import type { Mirror } from '../core/mirror';
import type { Writer } from '../core/writer';
import type { Database } from '../db/database';
import type { Db } from '../db/tables';
import type { ClockWatch } from './count/clock-watch';
import type { Tokens } from './tokens';

export type Log = Record<'warn' | 'error', (details: object, message: string) => void>;

/** What every feature is given. */
export interface Context {
  database: Database;
  /** For reads. Writes go through `writer`, and inside it use its transaction. */
  db: Db;
  writer: Writer;
  mirror: Mirror;
  tokens: Tokens;
  now: () => number;
  clockWatch: ClockWatch;
  log: Log;
  publicUrl: () => string;
  /** The emails that may create venues and have Pro. Empty when anyone may sign up. */
  owners: readonly string[];
}
