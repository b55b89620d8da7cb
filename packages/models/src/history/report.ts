import { array, type InferType, number, object } from 'yup';
import { instant, integer, oneOf, text, uuid, words, yesNo } from '../fields';
import { BOUNDS } from '../limits';
import { curvePointSchema, periodSchema } from './days';
import { listedSessionSchema } from './sessions';

export const reportQuerySchema = object({
  /** A session whose curve is laid over this one's by clock time. */
  compare: uuid,
});

export const strikeRequestSchema = object({ reason: text(BOUNDS.strikeReason).required() });

/** A member's email or a pass's name. Null once the account is deleted. */
const author = words.nullable();
const door = object({ deviceId: words, name: words.nullable() });
const doorFlow = door.shape({ entries: integer, exits: integer });

const breachSchema = object({
  from: instant,
  to: instant,
  /** The highest count. */
  most: integer,
  /** In force when the count was furthest above it. */
  capacity: integer,
  /** The count was still too high at `to`, when counting stopped. */
  countingStopped: yesNo,
});
export type Breach = InferType<typeof breachSchema>;

const correctionSchema = object({
  id: words,
  kind: oneOf(['undo', 'recount']).required(),
  at: instant,
  delta: integer,
  presentAfter: integer,
  author,
  /** Null for a pass, and once the account is deleted. */
  email: words.nullable(),
  /** Set on a recount that an administrator has struck out. */
  struck: object({ at: instant, author, reason: words }).nullable().defined(),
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

const lineCostSchema = object({
  /** Tickets that left the line, or did not come when called. */
  gaveUp: integer,
  /** The count in percent of the capacity, averaged over the time in which anyone waited. */
  percentFull: integer.nullable(),
  /** Between the call and the time forecast for it on joining. Null with no forecasts. */
  medianForecastErrorMs: number().nullable().defined(),
});
export type LineCost = InferType<typeof lineCostSchema>;

const usualSchema = object({
  /** How many earlier nights of this weekday it comes from. */
  nights: integer,
  /** Their median entries over the clock times that this session has run. */
  entries: integer,
  /** In the curve's steps, on this night's clock. It may reach beyond the curve at either end. */
  band: array(object({ at: instant, low: integer, high: integer })).required(),
});
export type Usual = InferType<typeof usualSchema>;

const resolution = oneOf(['quarter', 'hour', 'day']).required();
export type Resolution = InferType<typeof resolution>;

const reportedSessionSchema = listedSessionSchema.shape({
  /** Null while it is running. */
  endedAt: instant.nullable(),
  resetBy: words.nullable(),
  /** Null until a running session's first press. */
  openedAt: instant.nullable(),
  /** Null until a running session's counting has stopped. */
  closedAt: instant.nullable(),
});
export type ReportedSession = InferType<typeof reportedSessionSchema>;

export const sessionReportSchema = object({
  session: reportedSessionSchema,
  /** Only administrators may change a note that one of them wrote. */
  noteLocked: yesNo,
  resetByName: author,
  resetByEmail: words.nullable(),
  firstPressAt: instant.nullable(),
  lastPressAt: instant.nullable(),
  peakAt: instant.nullable(),
  capacityAtPeak: integer,
  overCapacityMs: integer,
  mostOver: integer,
  /** Each time over capacity, oldest first. */
  breaches: array(breachSchema).required(),
  /** From opening to closing, in steps that grow with the length of the session. */
  curve: array(curvePointSchema).required(),
  curveResolution: resolution,
  usual: usualSchema.nullable().defined(),
  /** Every hour, or in a long session day, from opening to closing, and any other with a press. */
  periods: array(periodSchema).required(),
  periodResolution: resolution,
  doors: array(doorFlow).required(),
  /** Who worked which door, from their first press to their last. */
  shifts: array(doorFlow.shape({ author, from: instant, to: instant })).required(),
  /** `to` is null for a door that has not been heard from since. */
  silences: array(door.shape({ from: instant, to: instant.nullable() })).required(),
  undos: integer,
  recounts: integer,
  /** Newest first. An undo is listed with the session of the press that it took back. */
  corrections: array(correctionSchema).required(),
  refusedExits: integer,
  latePresses: integer,
  line: lineReportSchema,
  lineCost: lineCostSchema,
  compared: reportedSessionSchema.nullable().defined(),
  previousOnWeekday: listedSessionSchema.nullable().defined(),
  /** Set when the plan hides the session's start: the time from which it is shown. */
  shownFrom: instant.optional(),
});
export type SessionReport = InferType<typeof sessionReportSchema>;
