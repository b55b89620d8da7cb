import { randomInt } from 'node:crypto';
import { CODE_LENGTH, MINUTE_MS } from '@vqc/models/limits';
import { hashOf } from '../../core/secrets';
import type { Db } from '../../db/tables';

/** How a person proves that an address is theirs. */
export interface SignInCodes {
  /** Replaces any earlier code for this address. */
  issue: (trx: Db, email: string, now: number) => Promise<string>;
  /** Resolves to where its owner finds it, in words to show them. */
  send: (email: string, code: string) => Promise<string>;
  spend: (trx: Db, email: string, code: string, now: number) => Promise<boolean>;
}

export const CODE_LIFETIME_MIN = 10;
const MAX_GUESSES = 5;

const issue: SignInCodes['issue'] = async (trx, email, now) => {
  const code = String(randomInt(1, 10 ** CODE_LENGTH.signIn)).padStart(CODE_LENGTH.signIn, '0');
  const expiresAt = now + CODE_LIFETIME_MIN * MINUTE_MS;
  const fresh = { hash: hashOf(code + email), guesses: 0, expiresAt };
  await trx
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((same) => same.column('email').doUpdateSet(fresh))
    .execute();
  return code;
};

/** Counts the guess before judging it, so that guesses sent together cannot pass the cap. */
const spend: SignInCodes['spend'] = async (trx, email, code, now) => {
  const open = await trx
    .updateTable('signInCodes')
    .set((row) => ({ guesses: row('guesses', '+', 1) }))
    .where('email', '=', email)
    .where('guesses', '<', MAX_GUESSES)
    .where('expiresAt', '>', now)
    .returning('hash')
    .executeTakeFirst();
  if (open?.hash !== hashOf(code + email)) return false;
  await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
  return true;
};

export function oneTimeCodes(send: SignInCodes['send']): SignInCodes {
  return { issue, send, spend };
}
