import { array, boolean, type InferType, mixed, object, string } from 'yup';
import {
  deviceId,
  instant,
  integer,
  mustBe,
  oneOf,
  text,
  uuid,
  wholeNumber,
  words,
  yesNo,
} from './fields';
import { BOUNDS, MAX_BATCH_PRESSES } from './limits';

/**
 * A device numbers its presses 1, 2, 3… within a run: one tab or one launch of the app, at one
 * venue. A count includes exactly the presses whose `seq` is at most the mark of their `run`.
 */
export type Marks = Record<string, number>;

export const countSchema = object({
  version: integer,
  present: integer,
  sessionEntries: integer,
  sessionExits: integer,
  sessionId: words,
  sessionStartedAt: instant,
  /** The running session's last recount. Presses made before it do not move `present`. */
  recountedAt: instant.nullable(),
  /** Waiting tickets. */
  waiting: integer,
  /** People on called tickets. */
  calledPeople: integer,
  /** Refused exits that entries delivered since then would have allowed. */
  offeredExits: integer,
  /** How many of those are from before the last reset or recount, and so leave `present` alone. */
  offeredPastExits: integer.optional(),
  /** Set while "Start a new night?" waits for an answer: the last press before 4 hours with none. */
  pausedAt: instant.optional(),
  /** Rises when a session ends, is amended or is named. */
  historyVersion: integer,
  /** For the device that asked; empty if it did not say which it is. */
  marks: mixed<Marks>().required(),
});
export type Count = InferType<typeof countSchema>;

const delta = wholeNumber({ min: -BOUNDS.step.max, max: BOUNDS.step.max }).test(
  'direction',
  mustBe(`1 to ${BOUNDS.step.max} for kind in, and -1 to -${BOUNDS.step.max} for kind out`),
  (value, { parent }) => {
    if (parent.kind === 'in') return Number(value) > 0;
    return parent.kind !== 'out' || Number(value) < 0;
  },
);

/** When a press, a recount or a reset was made. With neither, it was made as it arrives. */
export const datedFields = {
  /** How long before the request was sent. */
  ageMs: wholeNumber(BOUNDS.pressAgeMs),
  /** The server's clock then, as the device knew it, in epoch milliseconds. */
  madeAtMs: wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }),
};

export const pressRequestSchema = object({
  delta: delta.required(),
  kind: oneOf(['in', 'out']).required(),
  deviceId: deviceId.required(),
  id: uuid,
  ...datedFields,
});

export const pressMarkSchema = object({
  run: uuid,
  seq: wholeNumber({ min: 1, max: Number.MAX_SAFE_INTEGER }),
});

export const batchPressSchema = pressMarkSchema.shape({
  id: uuid.required(),
  kind: oneOf(['in', 'out', 'undo']).required(),
  delta,
  /** For kind `undo`: the id of the press to take back. */
  target: uuid.test(
    'target',
    mustBe('the id of the press to undo'),
    (value, { parent }) => parent.kind !== 'undo' || value !== undefined,
  ),
  ...datedFields,
});
export type BatchPress = InferType<typeof batchPressSchema>;

const pressList = array()
  .typeError(mustBe('a list'))
  .max(MAX_BATCH_PRESSES, mustBe(`a list of at most ${MAX_BATCH_PRESSES}`))
  .required();

/** A batch before its presses are checked: each of those passes or fails alone. */
export const batchEnvelopeSchema = object({ deviceId: deviceId.required(), presses: pressList });
export const batchRequestSchema = batchEnvelopeSchema.shape({
  presses: pressList.of(batchPressSchema),
});

export const pressResultSchema = object({
  id: words.nullable(),
  ok: yesNo,
  /** What was applied: -5 at 3 gives -3, and a refusal 0. */
  delta: integer,
  /** The count straight after this press. */
  present: integer,
  code: string(),
  message: string(),
});
export type PressResult = InferType<typeof pressResultSchema>;

export const batchReplySchema = countSchema.shape({ results: array(pressResultSchema).required() });
export type BatchReply = InferType<typeof batchReplySchema>;

/** What a door pass that has run out is told of its presses, in place of any count. */
export const lateReplySchema = object({
  late: boolean<true>().required(),
  results: array(pressResultSchema.omit(['delta', 'present'])).required(),
});
export type LateReply = InferType<typeof lateReplySchema>;

export const recountRequestSchema = object({
  id: uuid,
  present: wholeNumber(BOUNDS.recount).required(),
  deviceId: deviceId.required(),
  ...datedFields,
});

export const doorSchema = object({
  deviceId: words,
  name: words.nullable(),
  /** In the running session. */
  entries: integer,
  exits: integer,
  lastContactAt: instant,
  /** True from a press, a scan or an opened Counter, until sign-off or the end of the night. */
  counting: yesNo,
  sensor: yesNo.optional(),
});
export type Door = InferType<typeof doorSchema>;

export const pacedDoorSchema = doorSchema.shape({
  /** People through this door, either way, in the last `DOOR_PACE_WINDOW_MS`. */
  recentPeople: integer,
});
export type PacedDoor = InferType<typeof pacedDoorSchema>;

export const doorChangeSchema = object({
  /** An empty name removes it. */
  name: text(BOUNDS.doorName),
  /** Signs the door off, or dismisses the notice of its silence for everyone. */
  signOff: yesNo.optional(),
  /** The device has opened its Counter, or put it away with nothing pending. */
  counterOpen: yesNo.optional(),
});

export type EventKind = 'in' | 'out' | 'scan' | 'undo' | 'recount';
