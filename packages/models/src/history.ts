import { array, type InferType, number, object, string } from 'yup';
import {
  instant,
  integer,
  oneOf,
  pageQuery,
  text,
  uuid,
  wholeNumber,
  words,
  yesNo,
} from './fields';
import { BOUNDS } from './limits';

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

const listedSessionSchema = sessionRecordSchema.shape({
  /** The venue's day of its first press, as YYYY-MM-DD. A session starts at the reset before it. */
  day: words,
});
export type ListedSession = InferType<typeof listedSessionSchema>;

const sessionColumn = oneOf(['started', 'ended', 'entries', 'exits', 'peak']);
export type SessionColumn = NonNullable<InferType<typeof sessionColumn>>;
export type Metric = Exclude<SessionColumn, 'started' | 'ended'>;

const rangeEdge = text({ min: 1, max: 40 });
const offset = wholeNumber({ min: 0, max: 1_000_000_000 });
/** Set when the plan hides the start of what was asked for: the time from which it is shown. */
const shownFrom = instant.optional();

export const rangeQuerySchema = object({ from: rangeEdge, to: rangeEdge });
export type RangeQuery = InferType<typeof rangeQuerySchema>;

export const sortedRangeQuerySchema = rangeQuerySchema.shape({
  sort: sessionColumn,
  order: oneOf(['asc', 'desc']),
});
export type SortedRangeQuery = InferType<typeof sortedRangeQuerySchema>;

export const sessionQuerySchema = sortedRangeQuerySchema.shape({
  ...pageQuery,
  offset,
  /** Asks for the page that holds this session. */
  holding: uuid,
});
export type SessionQuery = InferType<typeof sessionQuerySchema>;

export const sessionPageSchema = object({
  sessions: array(listedSessionSchema).required(),
  offset: integer,
  total: integer,
  next: string(),
});
export type SessionPage = InferType<typeof sessionPageSchema>;

export const summaryQuerySchema = rangeQuerySchema.shape({
  /** The most bars that the graph has room for. */
  bars: wholeNumber({ min: 1, max: 200 }),
});

const sums = object({ sessions: integer, entries: integer, exits: integer, peak: integer });
export type SessionSums = InferType<typeof sums>;

const graphedSessionSchema = listedSessionSchema.shape({
  /** The highest in force between its first and last press. */
  capacity: integer,
});
export type GraphedSession = InferType<typeof graphedSessionSchema>;

export const sessionSummarySchema = object({
  sums,
  /** The same range one period earlier. Null when it has no start, or the plan hides it. */
  sumsBefore: sums.nullable().defined(),
  sessionsPerBar: integer,
  /** Oldest first. A bar holds those of its sessions with the most entries, exits and peak. */
  bars: array(
    object({ lastEndedAt: instant, sessions: array(graphedSessionSchema).required() }),
  ).required(),
});
export type SessionSummary = InferType<typeof sessionSummarySchema>;

export const sessionChangeSchema = object({
  /** An empty name or note removes it. */
  name: text(BOUNDS.sessionName),
  note: text(BOUNDS.sessionNote),
});

const periodSchema = object({ at: instant, entries: integer, exits: integer, peak: integer });
export type Period = InferType<typeof periodSchema>;

const curvePointSchema = object({
  at: instant,
  peak: integer,
  /** In force when the point's peak was reached. */
  capacity: integer,
  compared: integer.optional(),
});
export type CurvePoint = InferType<typeof curvePointSchema>;

export const analyticsSchema = object({
  occupancy: array(curvePointSchema.omit(['compared'])).required(),
  hours: array(periodSchema.omit(['peak'])).required(),
  sessions: array(sessionRecordSchema).required(),
  shownFrom,
});
export type Analytics = InferType<typeof analyticsSchema>;

export const eventQuerySchema = object({
  date: rangeEdge.required(),
  limit: pageQuery.limit,
  offset,
});

const listedEventSchema = object({
  id: words,
  at: instant,
  kind: oneOf(['in', 'out', 'scan', 'undo', 'recount']).required(),
  delta: integer,
  presentAfter: integer,
  /** The door's name, or else the device's id. */
  device: words,
});
export type ListedEvent = InferType<typeof listedEventSchema>;

export const eventPageSchema = object({
  events: array(listedEventSchema).required(),
  offset: integer,
  total: integer,
});

export const reportQuerySchema = object({
  /** A session whose curve is laid over this one's by clock time. */
  compare: uuid,
});

const correctionSchema = object({
  id: words,
  kind: oneOf(['undo', 'recount']).required(),
  at: instant,
  delta: integer,
  presentAfter: integer,
  /** Null once the account is deleted. */
  email: words.nullable(),
});
export type Correction = InferType<typeof correctionSchema>;

const lineReportSchema = object({
  joined: integer,
  admitted: integer,
  noShows: integer,
  left: integer,
  expired: integer,
  /** From joining to being called, or admitted early. Null if nobody was. */
  medianWaitMs: number().nullable().defined(),
  longestWaitMs: integer.nullable(),
});
export type LineReport = InferType<typeof lineReportSchema>;

const resolution = oneOf(['quarter', 'hour', 'day']).required();
export type Resolution = InferType<typeof resolution>;

const reportedSessionSchema = listedSessionSchema.shape({
  /** Null while it is running. */
  endedAt: instant.nullable(),
  resetBy: words.nullable(),
});

export const sessionReportSchema = object({
  session: reportedSessionSchema,
  resetByEmail: words.nullable(),
  firstPressAt: instant.nullable(),
  lastPressAt: instant.nullable(),
  peakAt: instant.nullable(),
  capacityAtPeak: integer,
  overCapacityMs: integer,
  /** The most people above the capacity then in force. */
  mostOver: integer,
  /** From the first press to the last, in steps that grow with the length of the session. */
  curve: array(curvePointSchema).required(),
  curveResolution: resolution,
  /** The hours, or for a long session the days, in which anyone came or went. */
  periods: array(periodSchema).required(),
  periodResolution: resolution,
  doors: array(
    object({ deviceId: words, name: words.nullable(), entries: integer, exits: integer }),
  ).required(),
  undos: integer,
  recounts: integer,
  /** The newest 100. */
  corrections: array(correctionSchema).required(),
  refusedExits: integer,
  latePresses: integer,
  line: lineReportSchema,
  compared: reportedSessionSchema.nullable().defined(),
  previousOnWeekday: listedSessionSchema.nullable().defined(),
  shownFrom,
});
export type SessionReport = InferType<typeof sessionReportSchema>;
