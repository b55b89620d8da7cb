import { randomUUID } from 'node:crypto';
import type { Db, UserRow } from '../../db/tables';

export function ensureUser(db: Db, email: string, now: number): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({ id: randomUUID(), email, proUntil: null, createdAt: now })
    .onConflict((same) => same.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}
