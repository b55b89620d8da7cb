import { array, type InferType, object, string } from 'yup';
import { instant, integer, text, words, yesNo } from '../fields';
import { BOUNDS } from '../limits';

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
  /** A press, an undo or a struck recount changed it after it had ended. */
  amended: yesNo,
  name: words.nullable(),
  note: words.nullable(),
});
export type SessionRecord = InferType<typeof sessionRecordSchema>;

export const listedSessionSchema = sessionRecordSchema.shape({
  /** The stretch in which it was really counting. Both are its end if it never was. */
  openedAt: instant,
  closedAt: instant,
  /** The venue's day at `openedAt`, as YYYY-MM-DD. */
  night: words,
  /** The same as `night`. */
  day: words,
  /** Nobody was counted. */
  quiet: yesNo,
  /** In force when it was furthest over capacity, or else at its peak. */
  capacity: integer,
  overCapacityMs: integer,
  /** The most people above the capacity then in force. */
  mostOver: integer,
});
export type ListedSession = InferType<typeof listedSessionSchema>;

/** A session of several days that belongs to a night before the range, and counts on into it. */
const spanning = listedSessionSchema.nullable().defined();

export const sessionPageSchema = object({
  sessions: array(listedSessionSchema).required(),
  spanning,
  offset: integer,
  total: integer,
  next: string(),
});
export type SessionPage = InferType<typeof sessionPageSchema>;

/** Quiet sessions are left out. */
const sums = object({ sessions: integer, entries: integer, exits: integer, peak: integer });
export type SessionSums = InferType<typeof sums>;

export const sessionSummarySchema = object({
  sums,
  /** The same range one period earlier. Null when it has no start, or the plan hides it. */
  sumsBefore: sums.nullable().defined(),
  spanning,
  sessionsPerBar: integer,
  /** Oldest first. A bar holds its sessions with the most entries, exits, peak and people over. */
  bars: array(
    object({ lastEndedAt: instant, sessions: array(listedSessionSchema).required() }),
  ).required(),
});
export type SessionSummary = InferType<typeof sessionSummarySchema>;

export const sessionChangeSchema = object({
  /** An empty name or note removes it. */
  name: text(BOUNDS.sessionName),
  note: text(BOUNDS.sessionNote),
  /** What the sender last saw. If someone has saved another since, the change is refused. */
  nameWas: text(BOUNDS.sessionName),
  noteWas: text(BOUNDS.sessionNote),
});
export type SessionChange = InferType<typeof sessionChangeSchema>;

const patternHourSchema = object({
  /** Of the venue's day: 1 is Monday, and 7 Sunday. */
  weekday: integer,
  /** On the venue's clock. */
  hour: integer,
  /** The days on which the venue was counting in this hour. */
  days: integer,
  /** The most inside, averaged over those days: in people, and in percent of the capacity. */
  peak: integer,
  percent: integer,
});
export type PatternHour = InferType<typeof patternHourSchema>;

export const weekPatternSchema = object({
  /** The first and last of the venue's days that it covers. Null with no hours. */
  from: words.nullable(),
  to: words.nullable(),
  hours: array(patternHourSchema).required(),
});
export type WeekPattern = InferType<typeof weekPatternSchema>;
