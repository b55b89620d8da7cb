import { CODE_LENGTH } from '@vqc/models/limits';
import { notFound, Refusal } from '../../core/refusals';
import { randomCode, readCode } from '../../core/secrets';
import type { Db } from '../../db/tables';

async function findVenueId(
  db: Db,
  column: 'joinCode' | 'boardKey',
  value: string,
): Promise<string | undefined> {
  const venue = await db
    .selectFrom('venues')
    .select('id')
    .where(column, '=', value)
    .executeTakeFirst();
  return venue?.id;
}

export async function venueIdOfJoinCode(db: Db, typed: string): Promise<string> {
  const venueId = await findVenueId(db, 'joinCode', readCode(typed, CODE_LENGTH.join));
  if (venueId) return venueId;
  throw new Refusal(404, 'not_found', 'No line has this code. Check it, or scan the poster again.');
}

export async function venueIdOfBoardKey(db: Db, key: string): Promise<string> {
  const venueId = await findVenueId(db, 'boardKey', readCode(key, CODE_LENGTH.boardKey));
  if (venueId) return venueId;
  throw notFound('Board');
}

export async function freeJoinCode(db: Db): Promise<string> {
  const code = randomCode(CODE_LENGTH.join);
  return (await findVenueId(db, 'joinCode', code)) ? freeJoinCode(db) : code;
}

/** The venues where a user is an active member, oldest first. */
export async function venueIdsOf(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('venues', 'venues.id', 'members.venueId')
    .select('venueId')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => row.venueId);
}
