import { deleteInSteps } from '../../core/in-steps';
import type { Context } from '../../domain/context';

const SMALL_TABLES = [
  'sessions',
  'doors',
  'invites',
  'passes',
  'capacities',
  'members',
  'counters',
] as const;

/** Deletes venues whose last member has gone, in steps small enough for others to keep counting. */
export async function purgeAbandonedVenues({ db, writer, mirror }: Context): Promise<void> {
  const withMembers = db
    .selectFrom('members')
    .select('venueId')
    .where('status', '=', 'active')
    .where('passKind', 'is', null);
  const abandoned = await db
    .selectFrom('venues')
    .select('id')
    .where('id', 'not in', withMembers)
    .execute();

  for (const { id } of abandoned) {
    await deleteInSteps(writer, 'events', ['id', 'venueId'], ['venueId', '=', id]);
    await deleteInSteps(writer, 'actions', ['id', 'venueId'], ['venueId', '=', id]);
    await deleteInSteps(writer, 'tickets', ['id'], ['venueId', '=', id]);
    await writer.runAcross([], async ({ trx }) => {
      for (const table of SMALL_TABLES)
        await trx.deleteFrom(table).where('venueId', '=', id).execute();
      await trx.deleteFrom('venues').where('id', '=', id).execute();
    });
    await mirror.sync(id);
  }
}
