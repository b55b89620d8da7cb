import { CODE_LENGTH, HOUR_MS } from '@vqc/models/limits';
import { hashOf, randomCode } from '../../core/secrets';
import type { Db } from '../../db/tables';

export const LINK_LIFETIME_HOURS = 24;

/** A link that signs this address in, once. It replaces any earlier one. */
export async function issueSignInLink(
  db: Db,
  email: string,
  publicUrl: string,
  now: number,
): Promise<string> {
  const key = randomCode(CODE_LENGTH.token);
  const fresh = { hash: hashOf(key), expiresAt: now + LINK_LIFETIME_HOURS * HOUR_MS };
  await db
    .insertInto('signInLinks')
    .values({ email, ...fresh })
    .onConflict((same) => same.column('email').doUpdateSet(fresh))
    .execute();
  // A browser keeps the fragment to itself, so the key reaches no log.
  return `${publicUrl}/app/sign-in-link#${key}`;
}

/** Resolves to the address that the link was for. */
export async function spendSignInLink(
  trx: Db,
  key: string,
  now: number,
): Promise<string | undefined> {
  const link = await trx
    .deleteFrom('signInLinks')
    .where('hash', '=', hashOf(key))
    .where('expiresAt', '>', now)
    .returning('email')
    .executeTakeFirst();
  return link?.email;
}
