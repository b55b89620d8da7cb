import { array, object } from 'yup';
import { typedCode, words } from '../fields';
import type { staffRoutes } from '../routes/staff';
import { inviteSchema, memberSchema, roleSchema } from '../staff';
import { venueSchema } from '../venue';
import { type CallSchemas, nothing } from './call';

const inviteCode = object({ code: typedCode.required() });

export const staffCalls = {
  listMembers: {
    summary: 'List members',
    reply: object({ members: array(memberSchema).required() }),
  },
  changeRole: {
    summary: "Change a member's role",
    input: object({ role: roleSchema }),
    reply: memberSchema,
  },
  removeMember: { summary: 'Remove a member', reply: memberSchema },
  listInvites: {
    summary: 'List open invites',
    reply: object({ invites: array(inviteSchema).required() }),
  },
  createInvite: {
    summary: 'Create an invite',
    input: object({ role: roleSchema }),
    reply: inviteSchema,
  },
  withdrawInvite: { summary: 'Withdraw an invite', reply: nothing },
  previewInvite: {
    summary: 'See where an invite leads',
    input: inviteCode,
    reply: object({ venueName: words, role: roleSchema }),
  },
  acceptInvite: { summary: 'Join a venue', input: inviteCode, reply: venueSchema },
} satisfies Record<keyof typeof staffRoutes, CallSchemas>;
