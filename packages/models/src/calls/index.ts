import type { AnyObjectSchema, InferType } from 'yup';
import type { CallName } from '../routes';
import { accountCalls } from './accounts';
import { type CallSchemas, nothing } from './call';
import { counterCalls } from './counter';
import { historyCalls } from './history';
import { lineCalls } from './line';
import { staffCalls } from './staff';
import { venueCalls } from './venues';

export { type CallSchemas, type ErrorReply, errorSchema } from './call';

export const calls = {
  health: { summary: 'Answer once the server can serve', reply: nothing },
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
