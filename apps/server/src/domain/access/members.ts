import { randomUUID } from 'node:crypto';
import type { PassKind, Role } from '@vqc/models';
import type { Unversioned, Write } from '../../core/draft';
import { notFound, Refusal } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { Writer } from '../../core/writer';
import type { MemberRow } from '../../db/tables';

export type Rank = 'member' | 'admin';

export function newMember(
  venueId: string,
  userId: string,
  role: Role,
  now: number,
): Unversioned<MemberRow> {
  return {
    id: randomUUID(),
    venueId,
    userId,
    role,
    status: 'active',
    roleSince: now,
    lastSeenAt: now,
    passKind: null,
    expiresAt: null,
  };
}

export function accessRemoved(message = 'Access removed'): Refusal {
  return new Refusal(403, 'access_removed', message);
}

export function beyondPass(kind: PassKind): Refusal {
  return new Refusal(403, 'admin_only', `A ${kind} pass cannot do this`);
}

/** Neither removed nor, for a door pass, run out. */
export function hasAccess(member: MemberRow | undefined, now: number): boolean {
  return member?.status === 'active' && now < (member.expiresAt ?? Infinity);
}

/** When this caller's door pass ran out. Null for one that has not, and for anyone else. */
export function passEndedAt(state: VenueState, userId: string, now: number): number | null {
  const expiresAt = state.members.get(userId)?.expiresAt ?? Infinity;
  return expiresAt <= now ? expiresAt : null;
}

export function accessRefusal(
  state: VenueState,
  userId: string,
  needs: Rank,
  now: number,
): Refusal | null {
  const member = state.members.get(userId);
  if (!member) return notFound('Venue');
  if (member.status === 'revoked') return accessRemoved();
  if (!hasAccess(member, now)) return accessRemoved('This pass has ended');
  if (needs === 'member' || member.role === 'admin') return null;
  return new Refusal(403, 'admin_only', 'Only an administrator can do this');
}

export function requireMember(
  state: VenueState,
  userId: string,
  needs: Rank,
  now: number,
): MemberRow {
  const refusal = accessRefusal(state, userId, needs, now);
  if (refusal) throw refusal;
  return state.members.get(userId) as MemberRow;
}

/**
 * Runs commands on a locked venue, and checks the member's role there. A door pass is let through
 * for `graceMs` after it has run out.
 */
export function writeAs(
  writer: Writer,
  venueId: string,
  userId: string,
  needs: Rank,
  graceMs = 0,
): Write {
  return (command, eventIds) =>
    writer.run(
      venueId,
      (draft) => {
        requireMember(draft.state, userId, needs, draft.now - graceMs);
        return command(draft);
      },
      eventIds,
    );
}

/** The people of a venue, without its passes. */
export function activeMembers(state: VenueState): MemberRow[] {
  return [...state.members.values()].filter(
    ({ status, passKind }) => status === 'active' && !passKind,
  );
}

/** What the plan counts as members: people, and live door and sensor passes. */
export function countSeats(state: VenueState, now: number): number {
  return [...state.members.values()].filter(
    (member) => hasAccess(member, now) && member.passKind !== 'display',
  ).length;
}
