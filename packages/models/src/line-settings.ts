import { array, type InferType, object } from 'yup';
import { flag, instant, integer, oneOf, text, wholeNumber, words, yesNo } from './fields';
import { BOUNDS, MAX_LINE_LENGTH } from './limits';

/** What an administrator may change of how a line is run. */
export const lineChangeFields = {
  queueOpen: flag,
  queueBelowCapacity: flag,
  autoCall: flag,
  callAhead: flag,
  /** Null lifts the cap. */
  maxWaiting: wholeNumber({ min: 1, max: MAX_LINE_LENGTH }).nullable(),
};

/** What any member may change. An empty or null notice takes it down. */
export const holdChangeSchema = object({ held: flag, notice: text(BOUNDS.lineNotice).nullable() });
export type HoldChange = InferType<typeof holdChangeSchema>;

export const holdSchema = object({
  held: yesNo,
  /** While held, a called ticket's time left stands at `expiresAt` minus this. */
  heldAt: instant.nullable(),
  notice: words.nullable(),
});
export type Hold = InferType<typeof holdSchema>;

const calling = oneOf(['hand', 'auto', 'ahead']).required();
export type Calling = InferType<typeof calling>;

export const lineSettingsSchema = holdSchema.shape({
  maxPartySize: integer,
  queueOpen: yesNo,
  queueBelowCapacity: yesNo,
  /** Whether anyone has chosen `queueBelowCapacity` yet. */
  gateChosen: yesNo,
  autoCall: yesNo,
  callAhead: yesNo,
  /** The last way of calling that was chosen. Opening the queue goes back to it. */
  usualCalling: calling,
  maxWaiting: integer.nullable(),
  /** Tickets up to this `seq` belong to a line that was ended. */
  lineEndedSeq: integer,
  /** Bursts of joins from one network that await an administrator's answer. */
  burstIds: array(words).required(),
});
export type LineSettings = InferType<typeof lineSettingsSchema>;
