import { refused } from '../core/refusals';
import type { Db } from '../db/tables';
import { activeMembers, requireMember } from '../domain/access/members';
import { isLastAdmin, setStanding } from '../domain/access/standing';
import type { Context } from '../domain/context';
import { venueIdsOf } from '../domain/venue/lookup';
import { startDeletingVenue } from './delete-venue';

async function deleteRows(trx: Db, userId: string): Promise<void> {
  await trx.deleteFrom('tokens').where('ownerId', '=', userId).execute();
  await trx.deleteFrom('purchases').where('userId', '=', userId).execute();
  await trx.deleteFrom('users').where('id', '=', userId).execute();
}

/** The user leaves every venue, and those with no other member are deleted with their history. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const venueIds = await venueIdsOf(context.db, userId);
  const deletions = await context.writer.runAcross(venueIds, async (commit) => {
    const started: (() => Promise<void>)[] = [];
    for (const venueId of venueIds) {
      const draft = commit.draft(venueId);
      const member = requireMember(draft.state, userId, 'member', commit.now);
      if (activeMembers(draft.state).length === 1) {
        started.push(await startDeletingVenue(context, draft));
      } else if (isLastAdmin(draft.state, member)) {
        const message = `Make someone else an administrator of ${draft.venue.name} first`;
        throw refused('last_admin', message);
      } else await setStanding(context, draft, member, { status: 'revoked' });
    }
    await deleteRows(commit.trx, userId);
    return started;
  });
  context.tokens.announceSignOut();
  for (const finish of deletions) await finish();
}
