import { array, type InferType, object, string } from 'yup';
import { instant, integer, pageQuery, text, words, yesNo } from './fields';

export const sessionRecordSchema = object({
  id: words,
  venueId: words,
  startedAt: instant,
  endedAt: instant,
  entries: integer,
  exits: integer,
  peak: integer,
  resetBy: words,
  /** How many were inside at the reset. */
  presentAtEnd: integer,
  /** A press or an undo reached it after it had ended. */
  amended: yesNo,
  name: words.nullable(),
  note: words.nullable(),
});
export type SessionRecord = InferType<typeof sessionRecordSchema>;

const rangeEdge = text({ min: 1, max: 40 });
export const rangeQuerySchema = object({ from: rangeEdge, to: rangeEdge });
export const sessionQuerySchema = rangeQuerySchema.shape(pageQuery);

export const sessionPageSchema = object({
  sessions: array(sessionRecordSchema).required(),
  next: string(),
});

export const analyticsSchema = object({
  occupancy: array(object({ at: instant, peak: integer })).required(),
  hours: array(object({ at: instant, entries: integer, exits: integer })).required(),
  sessions: array(sessionRecordSchema).required(),
});
export type Analytics = InferType<typeof analyticsSchema>;
