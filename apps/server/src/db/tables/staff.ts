import type { PassKind, Role } from '@vqc/models';

/** A pass is a member too: staff with no account, whose `id` and `userId` are both the pass's id. */
export interface MemberRow {
  id: string;
  venueId: string;
  userId: string;
  role: Role;
  status: 'active' | 'revoked';
  roleSince: number;
  /** 0 for a pass that has made no call yet. */
  lastSeenAt: number;
  /** Null for a person. */
  passKind: PassKind | null;
  /** When a door pass runs out. */
  expiresAt: number | null;
  version: number;
}

/** What a pass has besides its membership, which it outlives so that reports can name it. */
export interface PassRow {
  id: string;
  venueId: string;
  name: string;
  code: string;
  createdBy: string;
  /** The device that took the code. */
  deviceId: string | null;
}

export interface InviteRow {
  code: string;
  venueId: string;
  role: Role;
  createdBy: string;
  expiresAt: number;
  usedBy: string | null;
}
