import { array, object } from 'yup';
import { typedCode, words } from '../fields';
import type { staffRoutes } from '../routes/staff';
import {
  acceptedPassSchema,
  inviteSchema,
  memberSchema,
  newPassSchema,
  passRequestSchema,
  passSchema,
  roleSchema,
} from '../staff';
import { venueSchema } from '../venue';
import { type CallSchemas, nothing } from './call';

const inviteCode = object({ code: typedCode.required() });

export const staffCalls = {
  listMembers: {
    summary: 'List members',
    reply: object({
      members: array(memberSchema).required(),
      /** The administrators through whom the venue has Pro. */
      proUserIds: array(words).required(),
    }),
  },
  changeRole: {
    summary: "Change a member's role",
    input: object({ role: roleSchema }),
    reply: memberSchema,
  },
  removeMember: { summary: 'Remove a member', reply: memberSchema },
  leaveVenue: { summary: 'Leave a venue', reply: nothing },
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
  listPasses: {
    summary: 'List live passes',
    reply: object({ passes: array(passSchema).required() }),
  },
  createPass: {
    summary: 'Make a pass for a door, a sensor or a display',
    input: newPassSchema,
    reply: passSchema,
  },
  removePass: { summary: 'Remove a pass', reply: nothing },
  acceptPass: {
    summary: "Trade a pass's code for a token, on one device",
    input: passRequestSchema,
    reply: acceptedPassSchema,
  },
} satisfies Record<keyof typeof staffRoutes, CallSchemas>;
