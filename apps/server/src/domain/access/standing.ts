import type { Draft } from '../../core/draft';
import type { VenueState } from '../../core/venue-state';
import type { MemberRow } from '../../db/tables';
import { activeMembers } from './members';

/** Longest-standing first. */
function admins(state: VenueState): MemberRow[] {
  return activeMembers(state)
    .filter((member) => member.role === 'admin')
    .sort((a, b) => a.roleSince - b.roleSince || a.version - b.version);
}

export function isLastAdmin(state: VenueState, member: MemberRow): boolean {
  const [first, second] = admins(state);
  return first?.id === member.id && !second;
}

/** Changes a role or revokes. Who stops being an administrator loses their invites and the plan. */
export async function setStanding(
  draft: Draft,
  before: MemberRow,
  changes: Partial<Pick<MemberRow, 'role' | 'status'>>,
): Promise<MemberRow> {
  const member = await draft.putMember({ ...before, ...changes, roleSince: draft.now });
  if (member.status === 'active' && member.role === 'admin') return member;

  await draft.commit.trx
    .deleteFrom('invites')
    .where('venueId', '=', member.venueId)
    .where('createdBy', '=', member.userId)
    .execute();
  const [successor] = admins(draft.state);
  if (successor && draft.venue.holderId === member.userId) {
    draft.setVenue({ holderId: successor.userId });
  }
  return member;
}
