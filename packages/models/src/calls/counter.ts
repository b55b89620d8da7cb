import { array, object } from 'yup';
import * as counter from '../counter';
import { deviceId, flag, integer, uuid } from '../fields';
import * as history from '../history';
import type { counterRoutes } from '../routes/counter';
import { action, type CallSchemas } from './call';

export const counterCalls = {
  press: {
    summary: 'Count people in or out',
    input: counter.pressRequestSchema,
    reply: object({ present: integer, version: integer }),
    otherReplies: [counter.lateReplySchema],
  },
  pressBatch: {
    summary: 'Deliver presses and undos in order',
    input: counter.batchRequestSchema,
    reply: counter.batchReplySchema,
    otherReplies: [counter.lateReplySchema],
  },
  recount: {
    summary: 'Set the number inside',
    input: counter.recountRequestSchema,
    reply: counter.countSchema,
  },
  settleExits: {
    summary: 'Apply or decline the offered exits',
    input: action.shape({ apply: flag.required(), deviceId }),
    reply: counter.countSchema,
  },
  reset: {
    summary: 'End the session and start at 0',
    input: action.shape({ sessionId: uuid, ...counter.datedFields }),
    reply: object({ session: history.sessionRecordSchema }),
  },
  answerNewNight: {
    summary: 'After a pause of 4 hours, end the session before the pause, or keep it going',
    input: action.shape({ start: flag.required(), deviceId }),
    reply: counter.countSchema,
  },
  listDoors: {
    summary: "List the running session's doors",
    reply: object({ doors: array(counter.pacedDoorSchema).required() }),
  },
  changeDoor: {
    summary: 'Name a door, or sign it on or off',
    input: counter.doorChangeSchema,
    reply: counter.doorSchema,
  },
} satisfies Record<keyof typeof counterRoutes, CallSchemas>;
