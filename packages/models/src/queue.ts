import { array, type InferType, object, string } from 'yup';
import {
  deviceId,
  flag,
  instant,
  integer,
  oneOf,
  pageQuery,
  text,
  typedCode,
  uuid,
  wholeNumber,
  words,
  yesNo,
} from './fields';
import { BOUNDS, MAX_LINE_LENGTH, MAX_TICKETS_AT_ONCE } from './limits';

const ticketStatus = oneOf(['waiting', 'called', 'admitted', 'noshow', 'left', 'expired']);
export type TicketStatus = NonNullable<InferType<typeof ticketStatus>>;

/** Why a ticket expired: its arrival window, 24 hours of waiting, "End line" or a removed range. */
const expiryCause = oneOf(['window', 'day', 'line_ended', 'removed']);
export type ExpiryCause = NonNullable<InferType<typeof expiryCause>>;

/** A ticket as members see it: no token, and nothing about its guest. */
export const lineTicketSchema = object({
  id: words,
  venueId: words,
  number: integer,
  /** Order of joining at this venue. It never restarts. */
  seq: integer,
  status: ticketStatus.required(),
  partySize: integer,
  joinedAt: instant,
  calledAt: instant.nullable(),
  groupNo: integer.nullable(),
  /** The end of the arrival window, once called. */
  expiresAt: instant.nullable(),
  endedAt: instant.nullable(),
  expiryCause: expiryCause.nullable().defined(),
  /** Null unless it is waiting. */
  position: integer.nullable(),
});
export type LineTicket = InferType<typeof lineTicketSchema>;

/** A ticket as its holder sees it. */
export const ticketSchema = lineTicketSchema.shape({
  token: words,
  customerId: words.nullable(),
  pushTarget: words.nullable(),
  venueName: words,
  groupSize: integer,
  estimatedWaitMin: integer.nullable(),
  /** The line's version, as on a guest's events. */
  version: integer,
});
export type Ticket = InferType<typeof ticketSchema>;

export const lineFiguresSchema = object({
  venueId: words,
  name: words,
  accepting: yesNo,
  /** What a join would be refused with; null while accepting. */
  refusal: object({ code: words, message: words }).nullable().defined(),
  waiting: integer,
  /** For someone who joins now. */
  estimatedWaitMin: integer,
  maxPartySize: integer,
});
export type LineFigures = InferType<typeof lineFiguresSchema>;

export const guestVenueSchema = lineFiguresSchema.shape({
  version: integer,
  /** The guest's newest ticket here, live or ended. */
  ticket: ticketSchema.nullable().defined(),
});
export type GuestVenue = InferType<typeof guestVenueSchema>;

export const boardSchema = lineFiguresSchema.shape({
  joinCode: words,
  joinUrl: words,
  /** The 20 newest groups that still have called tickets, newest first. */
  called: array(
    object({ groupNo: integer, expiresAt: instant, numbers: array(integer).required() }),
  ).required(),
});
export type Board = InferType<typeof boardSchema>;

export const partySize = wholeNumber(BOUNDS.partySize);
const ticketNumber = wholeNumber({ min: 1, max: 999_999_999 });
const place = wholeNumber({ min: 1, max: MAX_LINE_LENGTH }).required();

export const joinRequestSchema = object({
  joinCode: typedCode.required(),
  partySize,
  pushTarget: text({ min: 1, max: 500 }).nullable(),
});

export const ticketQuerySchema = object({
  ...pageQuery,
  status: oneOf(['waiting', 'called']),
  /** Finds the newest tickets with this number instead, live or ended. */
  number: ticketNumber,
});

export const callRequestSchema = object({
  id: uuid,
  /** Stop at the first party that there is no room for, or at 500, rather than at the group size. */
  thoseWhoFit: flag,
});

export const ticketListSchema = object({ tickets: array(lineTicketSchema).required() });
export const groupSchema = ticketListSchema.shape({ groupNo: integer });
export type Group = InferType<typeof groupSchema>;

export const ticketActionSchema = object({
  id: uuid,
  ticketIds: array(uuid.required()).min(1).max(MAX_TICKETS_AT_ONCE).required(),
});

export const removeRangeSchema = object({
  id: uuid,
  /** Places in the line, both included. */
  from: place,
  to: place,
});

const scanOptions = { deviceId, id: uuid, early: flag };
export const scanRequestSchema = object({
  ...scanOptions,
  /** Whatever the QR held. */
  token: string().typeError('token must be text').required(),
  venueId: uuid,
});
export const manualScanRequestSchema = object({
  ...scanOptions,
  number: ticketNumber.required(),
  lastFour: text({ min: 1, max: 20 }).required(),
});

export const scanResultSchema = object({
  result: oneOf(['admit', 'not-called', 'invalid']).required(),
  reason: oneOf(['used', 'expired', 'left', 'noshow', 'unknown']),
  ticketId: string(),
  number: integer.optional(),
  partySize: integer.optional(),
  position: integer.optional(),
  present: integer.optional(),
  /** With reason `used`: when, and the door's name if it has one. */
  usedAt: instant.optional(),
  usedDoor: string(),
});
export type ScanResult = InferType<typeof scanResultSchema>;
