import { type AnyObjectSchema, type InferType, object, type Schema, string } from 'yup';
import { uuid, words } from '../fields';

export interface CallSchemas {
  summary: string;
  /** The query of a GET, and the body of any other call. */
  input?: AnyObjectSchema;
  /** A string schema stands for a CSV file. */
  reply: Schema;
  /** What a guest or a pass may be told instead. */
  otherReplies?: Schema[];
}

export const errorSchema = object({ code: words, message: words, field: string() });
export type ErrorReply = InferType<typeof errorSchema>;

export const nothing = object({});
/** What makes a repeat harmless. */
export const action = object({ id: uuid });
