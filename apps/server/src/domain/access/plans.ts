import type { Plan } from '@vqc/models';
import { mayAdd } from '@vqc/rules';
import { DateTime } from 'luxon';
import { FOREVER } from '../../core/time';
import { countRows, venueRows } from '../../db/queries';
import type { Db, UserRow, VenueRow } from '../../db/tables';
import type { Context } from '../context';

type PlacedVenue = Pick<VenueRow, 'id' | 'timeZone'>;

/** When a user's Pro ends or ended, for a venue in this zone. Null if they never had it. */
export function proEndOf({ owners }: Context, user: UserRow, zone: string): number | null {
  if (owners.includes(user.email)) return FOREVER;
  if (!user.proLastDay) return user.proUntil;
  const granted = DateTime.fromISO(user.proLastDay, { zone }).endOf('day');
  return Math.max(granted.toMillis(), user.proUntil ?? 0);
}

function hasPro(context: Context, user: UserRow, zone: string): boolean {
  return (proEndOf(context, user, zone) ?? 0) > context.now();
}

/**
 * Always read from the database: `plan grant` changes it from another process. Inside a command,
 * give a context whose `db` is its transaction.
 */
export async function proAdminsOf(context: Context, venue: PlacedVenue): Promise<UserRow[]> {
  const admins = await venueRows(context.db, 'members', venue.id)
    .innerJoin('users', 'users.id', 'members.userId')
    .selectAll('users')
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .execute();
  return admins.filter((admin) => hasPro(context, admin, venue.timeZone));
}

/** A venue has Pro for as long as any of its administrators has. */
export async function venuePlan(context: Context, venue: PlacedVenue): Promise<Plan> {
  return (await proAdminsOf(context, venue)).length > 0 ? 'pro' : 'free';
}

export function countVenuesHeld(db: Db, userId: string): Promise<number> {
  return countRows(db.selectFrom('venues').where('holderId', '=', userId));
}

/** Whether one more venue may count against this user's plan. */
export async function mayHoldAnother(
  context: Context,
  user: UserRow,
  zone: string,
): Promise<boolean> {
  const plan = hasPro(context, user, zone) ? 'pro' : 'free';
  return mayAdd(plan, 'venues', await countVenuesHeld(context.db, user.id));
}
