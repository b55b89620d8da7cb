import { type InferType, object } from 'yup';
import { instant, integer, mustBe, oneOf, text, words, yesNo } from './fields';

const EMAIL_PATTERN = /^\s*[^\s@,;:<>()[\]"\\]+[@＠][\p{L}\p{M}\p{N}.．-]+\s*$/u;
const email = text({ min: 3, max: 254 })
  .matches(EMAIL_PATTERN, mustBe('an address like name@example.com'))
  .required();

export const codeRequestSchema = object({ email });
export const verifyRequestSchema = object({ email, code: text({ min: 1, max: 40 }).required() });
export const signOutRequestSchema = object({ everywhere: yesNo.optional() });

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
export type PlanStatus = InferType<typeof planStatusSchema>;
