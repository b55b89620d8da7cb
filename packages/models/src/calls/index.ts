import { type AnyObjectSchema, type InferType, object } from 'yup';
import { integer, yesNo } from '../fields';
import type { CallName } from '../routes';
import { accountCalls } from './accounts';
import type { CallSchemas } from './call';
import { counterCalls } from './counter';
import { historyCalls } from './history';
import { lineCalls } from './line';
import { staffCalls } from './staff';
import { venueCalls } from './venues';

export { type CallSchemas, type ErrorReply, errorSchema } from './call';

const healthSchema = object({
  /** This request came through a proxy that `TRUST_PROXY` does not name. */
  untrustedProxy: yesNo,
  /** The process's limit, if it has one. */
  openFiles: integer.nullable(),
});

export const calls = {
  health: { summary: 'Answer once the server can serve', reply: healthSchema },
  ...accountCalls,
  ...venueCalls,
  ...counterCalls,
  ...historyCalls,
  ...lineCalls,
  ...staffCalls,
} satisfies Record<CallName, CallSchemas>;

export type InputOf<Name extends CallName> = (typeof calls)[Name] extends {
  input: infer Input extends AnyObjectSchema;
}
  ? InferType<Input>
  : Record<string, never>;

export type ReplyOf<Name extends CallName> = InferType<(typeof calls)[Name]['reply']>;
