import { refused } from '../core/refusals';
import type { Db } from '../db/tables';
import { activeMembers, requireMember } from '../domain/access/members';
import { isLastAdmin, setStanding } from '../domain/access/standing';
import type { Context } from '../domain/context';
import { venueIdsOf } from '../domain/venue/lookup';
import { finishClearing, startEndingLine } from '../features/line/clearing';
import { purgeAbandonedVenues } from '../features/venues/purge';

async function deleteRows(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('tokens').where('ownerId', '=', userId).execute();
  await trx.deleteFrom('purchases').where('userId', '=', userId).execute();
  await trx.deleteFrom('users').where('id', '=', userId).execute();
}

/** The user leaves every venue, and those with no other member are deleted with their history. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const venueIds = await venueIdsOf(context.db, userId);
  const closing = await context.writer.runAcross(venueIds, async (commit) => {
    const places = venueIds.map((venueId) => {
      const draft = commit.draft(venueId);
      const member = requireMember(draft.state, userId, 'member', commit.now);
      const alone = activeMembers(draft.state).length === 1;
      if (alone || !isLastAdmin(draft.state, member)) return { draft, member, alone };
      throw refused(
        'last_admin',
        `Make someone else an administrator of ${draft.venue.name} first`,
      );
    });
    const lines = [];
    for (const { draft, member, alone } of places) {
      if (alone) lines.push({ venueId: draft.venue.id, started: await startEndingLine(draft) });
      await setStanding(draft, member, { status: 'revoked' });
    }
    await deleteRows(commit.trx, userId);
    return lines;
  });
  context.tokens.announceSignOut();
  for (const { venueId, started } of closing)
    await finishClearing(context.writer, venueId, started);
  await purgeAbandonedVenues(context);
}
