import { type InferType, object } from 'yup';
import { instant, oneOf, words } from './fields';

export const roleSchema = oneOf(['admin', 'staff']).required();
export type Role = InferType<typeof roleSchema>;

export const memberSchema = object({
  id: words,
  venueId: words,
  userId: words,
  email: words,
  role: roleSchema,
  status: oneOf(['active', 'revoked']).required(),
  lastSeenAt: instant,
});
export type Member = InferType<typeof memberSchema>;

export const inviteSchema = object({
  code: words,
  link: words,
  venueId: words,
  role: roleSchema,
  createdBy: words,
  expiresAt: instant,
});
export type Invite = InferType<typeof inviteSchema>;
