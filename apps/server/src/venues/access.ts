import type { MemberRow } from '../db/tables';
import { notFound, Refusal } from '../errors';
import type { VenueState } from './state';

export type Rank = 'member' | 'admin';

export function accessRefusal(state: VenueState, userId: string, needs: Rank): Refusal | null {
  const member = state.members.get(userId);
  if (!member) return notFound('Venue');
  if (member.status === 'revoked') return new Refusal(403, 'access_removed', 'Access removed');
  if (needs === 'member' || member.role === 'admin') return null;
  return new Refusal(403, 'admin_only', 'Only an administrator can do this');
}

export function requireMember(state: VenueState, userId: string, needs: Rank): MemberRow {
  const refusal = accessRefusal(state, userId, needs);
  if (refusal) throw refusal;
  return state.members.get(userId) as MemberRow;
}

export function activeMembers(state: VenueState): MemberRow[] {
  return [...state.members.values()].filter((member) => member.status === 'active');
}
