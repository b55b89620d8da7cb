import type { Plan } from '@vqc/models';
import { mayAdd } from '@vqc/rules';
import { DateTime } from 'luxon';
import { countRows, venueRows } from '../../db/queries';
import type { Db, UserRow, VenueRow } from '../../db/tables';

/** What is stored for a time that never comes. */
export const FOREVER = Date.UTC(9999, 0);

/** The part of a context that plans depend on. Inside a command, `db` is its transaction. */
export interface PlanSource {
  db: Db;
  owners: readonly string[];
  now: () => number;
}

type PlacedVenue = Pick<VenueRow, 'id' | 'timeZone'>;

/** When a user's Pro ends or ended, for a venue in this zone. Null if they never had it. */
export function proEndOf({ owners }: PlanSource, user: UserRow, zone: string): number | null {
  if (owners.includes(user.email)) return FOREVER;
  if (!user.proLastDay) return user.proUntil;
  const granted = DateTime.fromISO(user.proLastDay, { zone }).endOf('day');
  return Math.max(granted.toMillis(), user.proUntil ?? 0);
}

export function hasPro(source: PlanSource, user: UserRow, zone: string): boolean {
  return (proEndOf(source, user, zone) ?? 0) > source.now();
}

/** Always read from the database: `plan grant` changes it from another process. */
export async function proAdminsOf(source: PlanSource, venue: PlacedVenue): Promise<UserRow[]> {
  const admins = await venueRows(source.db, 'members', venue.id)
    .innerJoin('users', 'users.id', 'members.userId')
    .selectAll('users')
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .execute();
  return admins.filter((admin) => hasPro(source, admin, venue.timeZone));
}

/** A venue has Pro for as long as any of its administrators has. */
export async function venuePlan(source: PlanSource, venue: PlacedVenue): Promise<Plan> {
  return (await proAdminsOf(source, venue)).length > 0 ? 'pro' : 'free';
}

export function countVenuesHeld(db: Db, userId: string): Promise<number> {
  return countRows(db.selectFrom('venues').where('holderId', '=', userId));
}

/** Whether one more venue may count against this user's plan. */
export async function mayHoldAnother(
  source: PlanSource,
  user: UserRow,
  zone: string,
): Promise<boolean> {
  const plan = hasPro(source, user, zone) ? 'pro' : 'free';
  return mayAdd(plan, 'venues', await countVenuesHeld(source.db, user.id));
}
