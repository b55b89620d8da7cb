import type { Context } from '../context';

const EVENTS_PER_COMMIT = 2000;
const VENUE_TABLES = [
  'tickets',
  'sessions',
  'actions',
  'doors',
  'invites',
  'capacities',
  'members',
  'counters',
] as const;

/** Deletes venues whose last member has gone, in steps small enough for others to keep counting. */
export async function purgeAbandonedVenues({ db, writer, mirror }: Context): Promise<void> {
  const withMembers = db.selectFrom('members').select('venueId').where('status', '=', 'active');
  const abandoned = await db
    .selectFrom('venues')
    .select('id')
    .where('id', 'not in', withMembers)
    .execute();

  for (const { id } of abandoned) {
    let gone = false;
    while (!gone) {
      gone = await writer.runAcross([], async ({ trx }) => {
        const some = trx.selectFrom('events').select(['id', 'venueId']).where('venueId', '=', id);
        const { numDeletedRows } = await trx
          .deleteFrom('events')
          .where((event) =>
            event(
              event.refTuple('id', 'venueId'),
              'in',
              some.limit(EVENTS_PER_COMMIT).$asTuple('id', 'venueId'),
            ),
          )
          .executeTakeFirstOrThrow();
        if (numDeletedRows) return false;
        for (const table of VENUE_TABLES)
          await trx.deleteFrom(table).where('venueId', '=', id).execute();
        await trx.deleteFrom('venues').where('id', '=', id).execute();
        return true;
      });
    }
    await mirror.sync(id);
  }
}
