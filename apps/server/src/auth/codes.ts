import { CODE_LENGTH, MINUTE_MS, STAND_IN_CODE } from '@vqc/models/limits';
import { customAlphabet } from 'nanoid';
import type { Db } from '../db/tables';
import { hashOf } from '../secrets';

const LIFETIME_MS = 10 * MINUTE_MS;
const MAX_GUESSES = 5;

const randomDigits = customAlphabet('0123456789', CODE_LENGTH.signIn);

/** Replaces any earlier code for this address. */
export async function issueCode(trx: Db, email: string, now: number): Promise<string> {
  let code = randomDigits();
  while (code === STAND_IN_CODE) code = randomDigits();
  const fresh = { hash: hashOf(code + email), guesses: 0, expiresAt: now + LIFETIME_MS };
  await trx
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((same) => same.column('email').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Counts the guess before judging it, so that guesses sent together cannot pass the cap. */
export async function spendCode(
  trx: Db,
  email: string,
  code: string,
  now: number,
): Promise<boolean> {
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
}
