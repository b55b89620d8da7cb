import { randomUUID } from 'node:crypto';
import { newEmail } from '@vqc/models';
import { cleanCode } from '@vqc/rules';
import { badInput } from '../../core/refusals';
import type { Db, UserRow } from '../../db/tables';
import type { Context } from '../../domain/context';
import { venueIdsOf } from '../../domain/venue/lookup';

export function ensureUser(db: Db, email: string, now: number): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({ id: randomUUID(), email, createdAt: now })
    .onConflict((same) => same.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function userIdOf(db: Db, email: string): Promise<string | undefined> {
  const user = db.selectFrom('users').select('id').where('email', '=', email);
  return (await user.executeTakeFirst())?.id;
}

/** Refuses a slip such as `fay@gmailcom`, unless an account already has that address. */
export async function requireSoundEmail(db: Db, email: string): Promise<void> {
  await newEmail.validate(email).catch(async ({ message }: Error) => {
    if (!(await userIdOf(db, email))) throw badInput('email', message);
  });
}

/** On a server with owners: an owner, a member of some venue, or someone with an open invite. */
export async function isWelcome(
  { db, owners, now }: Context,
  email: string,
  invite = '',
): Promise<boolean> {
  if (owners.length === 0 || owners.includes(email)) return true;
  const userId = await userIdOf(db, email);
  if (userId && (await venueIdsOf(db, userId)).length > 0) return true;
  const open = await db
    .selectFrom('invites')
    .select('code')
    .where('code', '=', cleanCode(invite))
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  return open !== undefined;
}
