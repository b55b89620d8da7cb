import type { Member } from '@vqc/models';
import type { Draft } from '../../core/draft';
import { notFound, refused } from '../../core/refusals';
import { iso } from '../../core/time';
import { venueRows } from '../../db/queries';
import type { Db, MemberRow } from '../../db/tables';
import { activeMembers, requireMember } from '../../domain/access/members';
import { proAdminsOf } from '../../domain/access/plans';
import { isLastAdmin, setStanding } from '../../domain/access/standing';
import type { Context } from '../../domain/context';
import type { Handlers } from '../call';

async function readMembers(db: Db, venueId: string): Promise<Member[]> {
  const rows = await venueRows(db, 'members', venueId)
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'venueId', 'userId', 'email', 'role', 'status', 'lastSeenAt'])
    .where('status', '=', 'active')
    .orderBy('email')
    .execute();
  return rows.map((row) => ({ ...row, lastSeenAt: iso(row.lastSeenAt) }));
}

export function memberHandlers(
  context: Context,
): Handlers<'listMembers' | 'changeRole' | 'removeMember' | 'leaveVenue'> {
  async function change(
    draft: Draft,
    memberId: string,
    changes: Pick<MemberRow, 'role'> | { status: 'revoked' },
  ): Promise<Member> {
    const member = activeMembers(draft.state).find(({ id }) => id === memberId);
    const members = await readMembers(draft.commit.trx, draft.venue.id);
    const shown = members.find(({ id }) => id === memberId);
    if (!member || !shown) throw notFound('Member');
    if ('role' in changes && changes.role === member.role) return shown;
    if (isLastAdmin(draft.state, member)) {
      throw refused('last_admin', 'A venue must keep at least one administrator');
    }
    await setStanding(context, draft, member, changes);
    return { ...shown, ...changes };
  }

  return {
    listMembers: async ({ state }) => ({
      members: await readMembers(context.db, state.venue.id),
      proUserIds: (await proAdminsOf(context, state.venue)).map(({ id }) => id),
    }),
    changeRole: ({ write, params, input }) =>
      write((draft) => change(draft, params.memberId, input)),
    removeMember: ({ write, params }) =>
      write((draft) => change(draft, params.memberId, { status: 'revoked' })),
    leaveVenue: ({ write, caller }) =>
      write(async (draft) => {
        const { id } = requireMember(draft.state, caller.ownerId, 'member', draft.now);
        await change(draft, id, { status: 'revoked' });
        return {};
      }),
  };
}
