import { array, type InferType, object } from 'yup';
import { instant, integer, oneOf, words } from '../fields';
import { listedSessionSchema } from './sessions';

export const periodSchema = object({
  at: instant,
  entries: integer,
  exits: integer,
  peak: integer,
});
export type Period = InferType<typeof periodSchema>;

export const curvePointSchema = object({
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
  sessions: array(listedSessionSchema).required(),
  /** Set when the plan hides the start of what was asked for: the time from which it is shown. */
  shownFrom: instant.optional(),
});
export type Analytics = InferType<typeof analyticsSchema>;

const listedEventSchema = object({
  id: words,
  at: instant,
  kind: oneOf(['in', 'out', 'scan', 'undo', 'recount']).required(),
  delta: integer,
  presentAfter: integer,
  /** The door's name, or else the device's id. */
  device: words,
  deviceId: words,
});
export type ListedEvent = InferType<typeof listedEventSchema>;

export const eventPageSchema = object({
  events: array(listedEventSchema).required(),
  offset: integer,
  total: integer,
});
