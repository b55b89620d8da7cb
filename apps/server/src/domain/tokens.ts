import { DAY_MS, SECOND_MS } from '@vqc/models/limits';
import { LRUCache } from 'lru-cache';
import { nanoid } from 'nanoid';
import { hashOf } from '../core/secrets';
import { FOREVER } from '../core/time';
import type { Writer } from '../core/writer';
import type { Database } from '../db/database';
import type { Db, TokenRow } from '../db/tables';

/** How long a token lasts without use. */
const LIFETIME_MS = { user: 90 * DAY_MS, guest: 7 * DAY_MS };
/** A sign-out empties every process's cache. This bounds the delay if that notice is lost. */
const CACHE_MS = 5 * SECOND_MS;

export class Tokens {
  private readonly cache = new LRUCache<string, TokenRow>({
    max: 20_000,
    ttl: CACHE_MS,
    ttlResolution: 100,
  });
  private signOuts = 0;

  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly now: () => number,
    private readonly onSignOut: () => void,
  ) {}

  async issue(
    trx: Db,
    kind: TokenRow['kind'],
    ownerId: string,
    scope: TokenRow['scope'] = null,
  ): Promise<string> {
    const token = nanoid(43);
    // A pass ends with its membership, however long a turnstile has stood idle.
    const expiresAt = kind === 'user' && scope ? FOREVER : this.now() + LIFETIME_MS[kind];
    await trx
      .insertInto('tokens')
      .values({ hash: hashOf(token), kind, scope, ownerId, expiresAt })
      .execute();
    return token;
  }

  async find(token: string): Promise<TokenRow | undefined> {
    const cached = this.cache.get(token);
    if (cached && cached.expiresAt > this.now()) return cached;

    const signOutsBefore = this.signOuts;
    const row = await this.findByHash(hashOf(token));
    if (row && this.signOuts === signOutsBefore) this.cache.set(token, row);
    return row;
  }

  /** Asks the database, and renews a token that is in use once a day. */
  async findByHash(hash: string): Promise<TokenRow | undefined> {
    const now = this.now();
    const row = await this.database.db
      .selectFrom('tokens')
      .selectAll()
      .where('hash', '=', hash)
      .where('expiresAt', '>', now)
      .executeTakeFirst();
    if (!row) return undefined;

    const expiresAt = now + LIFETIME_MS[row.kind];
    if (expiresAt - row.expiresAt < DAY_MS) return row;
    await this.writer.runAcross([], ({ trx }) =>
      trx.updateTable('tokens').set({ expiresAt }).where('hash', '=', hash).execute(),
    );
    return { ...row, expiresAt };
  }

  /** Call after deleting tokens, so that no process goes on honouring them. */
  announceSignOut(): void {
    this.database.announce({ signedOut: true });
    this.forgetAll();
  }

  forgetAll(): void {
    this.signOuts += 1;
    this.cache.clear();
    this.onSignOut();
  }
}
