import type { Member } from '@vqc/models';
import type { Draft } from '../../core/draft';
import { notFound, refused } from '../../core/refusals';
import { iso } from '../../core/time';
import type { Db, MemberRow } from '../../db/tables';
import { activeMembers } from '../../domain/access/members';
import { isLastAdmin, setStanding } from '../../domain/access/standing';
import type { Context } from '../../domain/context';
import type { Handlers } from '../call';

async function readMembers(db: Db, venueId: string): Promise<Member[]> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'venueId', 'userId', 'email', 'role', 'status', 'lastSeenAt'])
    .where('venueId', '=', venueId)
    .where('status', '=', 'active')
    .orderBy('email')
    .execute();
  return rows.map((row) => ({ ...row, lastSeenAt: iso(row.lastSeenAt) }));
}

async function changeMember(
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
  await setStanding(draft, member, changes);
  return { ...shown, ...changes };
}

export function memberHandlers({
  db,
}: Context): Handlers<'listMembers' | 'changeRole' | 'removeMember'> {
  return {
    listMembers: async ({ params }) => ({ members: await readMembers(db, params.id) }),
    changeRole: ({ write, params, input }) =>
      write((draft) => changeMember(draft, params.memberId, input)),
    removeMember: ({ write, params }) =>
      write((draft) => changeMember(draft, params.memberId, { status: 'revoked' })),
  };
}
