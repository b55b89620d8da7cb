import type { InputOf } from '@vqc/models';
import type { TokenRow } from '../../db/tables';
import { revoke } from '../../domain/access/standing';
import type { Context } from '../../domain/context';
import { signOffDoors } from '../../domain/count/doors';
import { venueIdsOf } from '../../domain/venue/lookup';

/** With no `deviceId`, all of this user's doors. */
async function signOffAtEachVenue(
  { db, writer }: Context,
  userId: string,
  deviceId?: string,
): Promise<void> {
  const venues = await db
    .selectFrom('members')
    .innerJoin('doors', 'doors.venueId', 'members.venueId')
    .select('members.venueId')
    .distinct()
    .where('members.userId', '=', userId)
    .where('doors.userId', '=', userId)
    .where('counting', '=', 1)
    .execute();
  for (const { venueId } of venues) {
    await writer.run(venueId, (draft) => signOffDoors(draft, userId, deviceId));
  }
}

/** Ends a sign-in, and signs off the doors that nobody can work any more. */
export async function signOut(
  context: Context,
  caller: TokenRow,
  { everywhere, deviceId }: InputOf<'signOut'>,
): Promise<void> {
  const { db, writer, tokens } = context;
  const { ownerId, scope } = caller;
  // A pass has only the one sign-in, so it ends too, and frees its place in the plan.
  for (const venueId of scope ? await venueIdsOf(db, ownerId) : []) {
    await writer.run(venueId, (draft) => revoke(draft, ownerId));
  }
  const column = everywhere ? 'ownerId' : 'hash';
  const another = await writer.runAcross([], async ({ trx }) => {
    await trx.deleteFrom('tokens').where(column, '=', caller[column]).execute();
    return trx
      .selectFrom('tokens')
      .select('hash')
      .where('ownerId', '=', ownerId)
      .limit(1)
      .executeTakeFirst();
  });
  tokens.announceSignOut();
  if (!another) await signOffAtEachVenue(context, ownerId);
  else if (deviceId) await signOffAtEachVenue(context, ownerId, deviceId);
}
