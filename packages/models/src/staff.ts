import { type InferType, object } from 'yup';
import {
  deviceId,
  instant,
  integer,
  oneOf,
  text,
  typedCode,
  uuid,
  wholeNumber,
  words,
  yesNo,
} from './fields';
import { BOUNDS } from './limits';
import { PASS_KINDS } from './routes/route';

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

const passKind = oneOf(PASS_KINDS);

export const newPassSchema = object({
  id: uuid,
  kind: passKind.required(),
  name: text(BOUNDS.passName).required(),
  /** For a door pass, from now. The other kinds last until they are removed. */
  hours: wholeNumber(BOUNDS.passHours),
});

const passFacts = object({
  id: words,
  kind: passKind.required(),
  name: words,
  expiresAt: instant.nullable(),
});

export const passSchema = passFacts.shape({
  /** Null, like `link`, once a device has taken it. */
  code: words.nullable(),
  link: words.nullable(),
  lastSeenAt: instant.nullable(),
});
export type Pass = InferType<typeof passSchema>;

export const passRequestSchema = object({
  code: typedCode.required(),
  deviceId: deviceId.required(),
  /** Refuses a pass of any other kind, and leaves its code unused. */
  kind: passKind,
});

export const acceptedPassSchema = passFacts.shape({ token: words, venueId: words });
export type AcceptedPass = InferType<typeof acceptedPassSchema>;

/** All that a display pass is told of its venue. */
export const displaySchema = object({
  id: words,
  name: words,
  version: integer,
  present: integer,
  sessionEntries: integer,
  sessionExits: integer,
  maxCapacity: integer,
  /** Whether one more fits, once the called guests have come. */
  hasRoom: yesNo,
  /** Null, like `joinUrl`, unless the line accepts people. */
  joinCode: words.nullable(),
  joinUrl: words.nullable(),
});
export type Display = InferType<typeof displaySchema>;
