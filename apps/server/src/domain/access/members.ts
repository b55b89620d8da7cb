import type { Command } from '../../core/draft';
import { notFound, Refusal } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { Writer } from '../../core/writer';
import type { MemberRow } from '../../db/tables';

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

/** Runs commands on a locked venue, and checks the member's role there. */
export function writeAs(
  writer: Writer,
  venueId: string,
  userId: string,
  needs: Rank,
): <T>(command: Command<T>, eventIds?: string[]) => Promise<T> {
  return (command, eventIds) =>
    writer.run(
      venueId,
      (draft) => {
        requireMember(draft.state, userId, needs);
        return command(draft);
      },
      eventIds,
    );
}

export function activeMembers(state: VenueState): MemberRow[] {
  return [...state.members.values()].filter((member) => member.status === 'active');
}
