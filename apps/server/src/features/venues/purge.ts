import { deleteInSteps } from '../../core/in-steps';
import { venueRows } from '../../db/queries';
import type { Context } from '../../domain/context';

const SMALL_TABLES = [
  'sessions',
  'strikes',
  'doors',
  'silences',
  'invites',
  'passes',
  'capacities',
  'members',
  'counters',
] as const;

/** Erases all that is stored of a venue, in steps small enough for others to keep counting. */
export async function purgeVenue({ writer, mirror }: Context, id: string): Promise<void> {
  await deleteInSteps(writer, 'events', ['id', 'venueId'], ['venueId', '=', id]);
  await deleteInSteps(writer, 'actions', ['id', 'venueId'], ['venueId', '=', id]);
  await deleteInSteps(writer, 'tickets', ['id'], ['venueId', '=', id]);
  await deleteInSteps(writer, 'quarters', ['venueId', 'at'], ['venueId', '=', id]);
  await writer.runAcross([], async ({ trx }) => {
    const passes = venueRows(trx, 'passes', id).select('id');
    await trx.deleteFrom('tokens').where('ownerId', 'in', passes).execute();
    for (const table of SMALL_TABLES)
      await trx.deleteFrom(table).where('venueId', '=', id).execute();
    await trx.deleteFrom('venues').where('id', '=', id).execute();
  });
  await mirror.sync(id);
}

/** Finishes the deletion of venues whose last member has gone. */
export async function purgeAbandonedVenues(context: Context): Promise<void> {
  const { db } = context;
  const withMembers = db.selectFrom('members').select('venueId').where('status', '=', 'active');
  const abandoned = db.selectFrom('venues').select('id').where('id', 'not in', withMembers);
  for (const { id } of await abandoned.execute()) await purgeVenue(context, id);
}
