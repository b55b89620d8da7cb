import { array, type InferType, object } from 'yup';
import { planSchema } from './account';
import { countSchema, doorSchema } from './counter';
import { deviceId, integer, oneOf, text, yesNo } from './fields';
import { boardSchema, ticketListSchema, ticketSchema } from './queue';
import { displaySchema, roleSchema } from './staff';
import { venueSettingsSchema } from './venue';

/** The first message. `token` is a bearer token or the key of the venue's board. */
export const streamAuthSchema = object({
  type: oneOf(['auth']).required(),
  token: text({ min: 1, max: 200 }).required(),
  /** Asks for this device's marks, and makes each ping count as contact from its door. */
  deviceId,
});
export type StreamAuth = InferType<typeof streamAuthSchema>;

export const streamEventSchemas = {
  count: countSchema.shape({ type: oneOf(['count']).required() }),
  settings: venueSettingsSchema.shape({ type: oneOf(['settings']).required(), version: integer }),
  doors: object({
    type: oneOf(['doors']).required(),
    version: integer,
    doors: array(doorSchema).required(),
  }),
  memberTickets: ticketListSchema.shape({
    type: oneOf(['ticket']).required(),
    version: integer,
    /** `tickets` is only the front of the line: drop what is held, and page the rest again. */
    restart: yesNo.optional(),
  }),
  guestTicket: object({
    type: oneOf(['ticket']).required(),
    version: integer,
    ticket: ticketSchema.nullable().defined(),
  }),
  board: boardSchema.shape({ type: oneOf(['board']).required(), version: integer }),
  display: displaySchema.shape({ type: oneOf(['count']).required() }),
  plan: object({ type: oneOf(['plan']).required(), plan: planSchema }),
  access: object({
    type: oneOf(['access']).required(),
    status: oneOf(['active', 'revoked']).required(),
    role: roleSchema,
  }),
  /** The answer to `{type: "ping"}`, with the server's clock in epoch milliseconds. */
  pong: object({ type: oneOf(['pong']).required(), now: integer }),
};

type EventNamed<Name extends keyof typeof streamEventSchemas> = InferType<
  (typeof streamEventSchemas)[Name]
>;

export type MemberEvent = EventNamed<'count' | 'settings' | 'doors' | 'memberTickets' | 'access'>;
export type GuestEvent = EventNamed<'guestTicket'>;
export type BoardEvent = EventNamed<'board'>;
export type DisplayEvent = EventNamed<'display' | 'access'>;
export type PlanEvent = EventNamed<'plan'>;
export type PongEvent = EventNamed<'pong'>;
