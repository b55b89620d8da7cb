import { type InferType, object } from 'yup';
import { deviceId, instant, integer, mustBe, oneOf, text, typedCode, words, yesNo } from './fields';

const ADDRESS = /^\s*[^\s@,;:<>()[\]"\\]+[@＠][\p{L}\p{M}\p{N}\p{Cf}.．-]+\s*$/u;
const DOTTED_DOMAIN = /[@＠][^.．]+([.．][^\s.．]+)+\s*$/;
const notAnAddress = mustBe('an address like name@example.com');
const email = text({ min: 3, max: 254 }).matches(ADDRESS, notAnAddress).required();

/** What a new account's address must be. An account that exists may have one like `me@localhost`. */
export const newEmail = email.matches(DOTTED_DOMAIN, notAnAddress).label('email');

export const codeRequestSchema = object({
  email,
  /** On a server with `OWNERS`, what lets a newcomer sign in. */
  invite: typedCode,
});
export const linkRequestSchema = object({ key: typedCode.required() });
export const verifyRequestSchema = object({ email, code: text({ min: 1, max: 40 }).required() });
export const signOutRequestSchema = object({
  everywhere: yesNo.optional(),
  /** The door to sign off. */
  deviceId,
});

/** `notice` says where the code went, in words to show. */
export const codeSentSchema = object({ notice: words });

export const tokenSchema = object({ token: words });
export const signInSchema = tokenSchema.shape({ userId: words, email: words });
export type SignIn = InferType<typeof signInSchema>;

export const planSchema = oneOf(['free', 'pro']).required();
export type Plan = InferType<typeof planSchema>;

export const planStatusSchema = object({
  plan: planSchema,
  /** When Pro ends or ended. Null if it never began or has no end. */
  proUntil: instant.nullable(),
  holderEmail: words,
  venuesHeld: integer,
  members: integer,
  /** False when the server has no receipt verifier. */
  purchasesAvailable: yesNo,
});
