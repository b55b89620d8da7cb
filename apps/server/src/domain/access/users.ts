import type { UserRow } from '../../db/tables';
import type { Context } from '../context';

/** Inside a command it holds the row, so that two servers cannot both give a user their last venue. */
export function readUser({ db, database }: Context, userId: string): Promise<UserRow> {
  return database
    .locking(db.selectFrom('users').selectAll().where('id', '=', userId))
    .executeTakeFirstOrThrow();
}
