import type { Role } from '@vqc/models';

export interface MemberRow {
  id: string;
  venueId: string;
  userId: string;
  role: Role;
  status: 'active' | 'revoked';
  roleSince: number;
  lastSeenAt: number;
  version: number;
}

export interface InviteRow {
  code: string;
  venueId: string;
  role: Role;
  createdBy: string;
  expiresAt: number;
  usedBy: string | null;
}

export interface StaffTables {
  members: MemberRow;
  invites: InviteRow;
}
