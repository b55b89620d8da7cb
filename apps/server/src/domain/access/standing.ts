import type { Draft } from '../../core/draft';
import { Refusal } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import { venueRows } from '../../db/queries';
import type { MemberRow } from '../../db/tables';
import type { Context } from '../context';
import { signOffDoors } from '../count/doors';
import { activeMembers } from './members';
import { mayHoldAnother } from './plans';
import { readUser } from './users';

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

/** Ends a pass, or any membership of a venue that is being deleted. */
export async function revoke(draft: Draft, userId: string): Promise<void> {
  const member = draft.state.members.get(userId);
  if (member?.status !== 'active') return;
  await draft.putMember({ ...member, status: 'revoked', roleSince: draft.now });
  signOffDoors(draft, userId);
}

/** They know these codes, and could otherwise let themselves back in. */
async function withdrawCodes(draft: Draft, { venueId, userId }: MemberRow): Promise<void> {
  const { trx } = draft.commit;
  await trx
    .deleteFrom('invites')
    .where('venueId', '=', venueId)
    .where('createdBy', '=', userId)
    .execute();
  const unused = await venueRows(trx, 'passes', venueId)
    .select('id')
    .where('createdBy', '=', userId)
    .where('deviceId', 'is', null)
    .execute();
  for (const { id } of unused) await revoke(draft, id);
}

/** The venue goes to the longest-standing administrator whose plan has room for it. */
async function handOver(context: Context, draft: Draft): Promise<void> {
  const inCommit = { ...context, db: draft.commit.trx };
  const { name, timeZone } = draft.venue;
  for (const { userId } of admins(draft.state)) {
    if (await mayHoldAnother(inCommit, await readUser(inCommit, userId), timeZone)) {
      return draft.setVenue({ holderId: userId });
    }
  }
  const message = `${name} needs another administrator who has Pro or no venue of their own, since the free plan has 1 venue.`;
  throw new Refusal(403, 'plan_limit', message);
}

/** Changes a person's role, or removes them. The venue must have another administrator. */
export async function setStanding(
  context: Context,
  draft: Draft,
  before: MemberRow,
  changes: Partial<Pick<MemberRow, 'role' | 'status'>>,
): Promise<void> {
  const member = await draft.putMember({ ...before, ...changes, roleSince: draft.now });
  if (member.status === 'active' && member.role === 'admin') return;
  if (member.status === 'revoked') signOffDoors(draft, member.userId);
  await withdrawCodes(draft, member);
  if (draft.venue.holderId === member.userId) await handOver(context, draft);
}
