import type { FastifyBaseLogger } from 'fastify';
import type { SignInCodes } from './auth/codes';
import type { Tokens } from './auth/tokens';
import type { ReceiptVerifier } from './billing/verifier';
import type { Database } from './db/database';
import type { Db } from './db/tables';
import type { Mirror } from './venues/mirror';
import type { Writer } from './writer/writer';

/** What every feature is given. */
export interface Context {
  database: Database;
  /** For reads. Writes go through `writer`, and inside it use its transaction. */
  db: Db;
  writer: Writer;
  mirror: Mirror;
  tokens: Tokens;
  now: () => number;
  log: FastifyBaseLogger;
  publicUrl: () => string;
  codes: SignInCodes;
  verifier: ReceiptVerifier | null;
}
