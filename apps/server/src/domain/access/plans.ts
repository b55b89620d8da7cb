import type { Plan } from '@vqc/models';
import { planAt } from '@vqc/rules';
import type { Db, VenueRow } from '../../db/tables';

/** What `plan grant` stores for Pro with no end. */
export const FOREVER = Date.UTC(9999, 0);

/** Always read from the database: `plan grant` changes it from another process. */
export async function planOf(db: Db, venue: VenueRow, now: number): Promise<Plan> {
  const holder = await db
    .selectFrom('users')
    .select('proUntil')
    .where('id', '=', venue.holderId)
    .executeTakeFirst();
  return planAt(holder?.proUntil ?? null, now);
}

export async function countVenuesHeld(db: Db, userId: string): Promise<number> {
  const venues = await db
    .selectFrom('venues')
    .select('id')
    .where('holderId', '=', userId)
    .execute();
  return venues.length;
}
