import { randomInt } from 'node:crypto';
import { CODE_LENGTH, MINUTE_MS } from '@vqc/models/limits';
import { SIGN_IN_CODE_MINUTES } from '@vqc/rules';
import { hashOf } from '../../core/secrets';
import type { Db, SignInCodeRow } from '../../db/tables';

/** When, and from where, a code is asked for or tried. */
interface Occasion {
  now: number;
  network: string;
}

/** How a person proves that an address is theirs. */
export interface SignInCodes {
  issue: () => Promise<string>;
  /** Resolves to where its owner finds it, in words to show them. */
  send: (email: string, code: string) => Promise<string>;
  spend: (trx: Db, email: string, code: string, occasion: Occasion) => Promise<boolean>;
}

/**
 * Guesses at one code. A phone may change network on its way to the mailbox, so other networks get
 * some of them, but never so many that whoever asked is left with none.
 */
const MAX_GUESSES = { all: 5, strangers: 3, oneStranger: 2 };

/** Tells networks apart, yet is too short to give one away: 16,000 IPv4 addresses share each tag. */
function tagOf(email: string, network: string): string {
  return hashOf(`${email} ${network}`).slice(0, 3);
}

/** Replaces the code that this network last asked for, and leaves those of other networks good. */
export async function keepCode(
  trx: Db,
  email: string,
  code: string,
  { now, network }: Occasion,
): Promise<void> {
  const expiresAt = now + SIGN_IN_CODE_MINUTES * MINUTE_MS;
  const fresh = { hash: hashOf(code + email), guesses: 0, strangers: '[]', expiresAt };
  await trx
    .insertInto('signInCodes')
    .values({ email, asker: tagOf(email, network), ...fresh })
    .onConflict((same) => same.columns(['email', 'asker']).doUpdateSet(fresh))
    .execute();
}

/** Counts a guess against a code, unless this network has none left at it. */
async function takeGuess(trx: Db, row: SignInCodeRow, tag: string): Promise<boolean> {
  const strangers: string[] = JSON.parse(row.strangers);
  if (tag !== row.asker) strangers.push(tag);
  const isAllowed =
    row.guesses < MAX_GUESSES.all &&
    strangers.length <= MAX_GUESSES.strangers &&
    strangers.filter((each) => each === tag).length <= MAX_GUESSES.oneStranger;
  if (!isAllowed) return false;
  const { numUpdatedRows } = await trx
    .updateTable('signInCodes')
    .set({ guesses: row.guesses + 1, strangers: JSON.stringify(strangers) })
    .where('email', '=', row.email)
    .where('asker', '=', row.asker)
    // Another server may have taken the same guess since the row was read.
    .where('guesses', '=', row.guesses)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

const spend: SignInCodes['spend'] = async (trx, email, code, { now, network }) => {
  const open = await trx
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .where('expiresAt', '>', now)
    .orderBy('asker')
    .execute();
  for (const row of open) {
    const counts = await takeGuess(trx, row, tagOf(email, network));
    if (!counts || row.hash !== hashOf(code + email)) continue;
    await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
    return true;
  }
  return false;
};

async function issue(): Promise<string> {
  return String(randomInt(1, 10 ** CODE_LENGTH.signIn)).padStart(CODE_LENGTH.signIn, '0');
}

export function oneTimeCodes(send: SignInCodes['send']): SignInCodes {
  return { issue, send, spend };
}
