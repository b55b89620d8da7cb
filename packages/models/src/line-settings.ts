import { type InferType, object } from 'yup';
import { flag, integer, yesNo } from './fields';

/** What an administrator may change of how a line is run. */
export const lineChangeFields = { queueOpen: flag, queueBelowCapacity: flag, autoCall: flag };

export const lineSettingsSchema = object({
  maxPartySize: integer,
  queueOpen: yesNo,
  queueBelowCapacity: yesNo,
  autoCall: yesNo,
});
export type LineSettings = InferType<typeof lineSettingsSchema>;
