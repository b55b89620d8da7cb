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
import { holdSchema } from './line-settings';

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
  /** The end of the arrival window, once called. Null while it waits by the door for room. */
  expiresAt: instant.nullable(),
  /** When a scan told it to wait by the door of a full venue. */
  atDoorAt: instant.nullable(),
  /** Set once its guest has said that they are running late. Calls pass over it until then. */
  lateUntil: instant.nullable(),
  endedAt: instant.nullable(),
  expiryCause: expiryCause.nullable().defined(),
  /** Null unless it is waiting. */
  position: integer.nullable(),
});
export type LineTicket = InferType<typeof lineTicketSchema>;

/** A ticket as its holder sees it. */
export const ticketSchema = lineTicketSchema.concat(holdSchema).shape({
  token: words,
  customerId: words.nullable(),
  pushTarget: words.nullable(),
  venueName: words,
  groupSize: integer,
  arrivalWindowMin: integer,
  estimatedWaitMin: integer.nullable(),
  /** The forecast of its call. */
  turnAt: instant.nullable(),
  /** The time until which the phone can be put away. */
  lookAgainAt: instant.nullable(),
  /** Its line was ended, so it cannot be called again. */
  lineEnded: yesNo,
  /** The line's version, as on a guest's events. */
  version: integer,
});
export type Ticket = InferType<typeof ticketSchema>;

export const lineFiguresSchema = holdSchema.shape({
  venueId: words,
  name: words,
  accepting: yesNo,
  /** What a join would be refused with; null while accepting. */
  refusal: object({ code: words, message: words }).nullable().defined(),
  waiting: integer,
  /** For someone who joins now. */
  estimatedWaitMin: integer,
  turnAt: instant.nullable(),
  maxPartySize: integer,
  /** The line was ended, and has not been opened since. */
  lineEnded: yesNo,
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
  /** The groups that still have called tickets, newest first. */
  called: array(
    object({ groupNo: integer, expiresAt: instant.nullable(), numbers: array(integer).required() }),
  ).required(),
});
export type Board = InferType<typeof boardSchema>;

/** What the Queue manager shows beside the tickets. */
export const queueStatusSchema = lineFiguresSchema.shape({
  /** How many more people can be called now without outrunning the doors. */
  doorRoom: integer,
  /** The first waiting party that is larger than the venue. */
  neverFits: lineTicketSchema.nullable().defined(),
  /** Bursts of joins from one network, with how many of their tickets are live. */
  bursts: array(object({ id: words, tickets: integer, since: instant })).required(),
});
export type QueueStatus = InferType<typeof queueStatusSchema>;

export const partySize = wholeNumber(BOUNDS.partySize);
const ticketNumber = wholeNumber({ min: 1, max: 999_999_999 });
const place = wholeNumber({ min: 1, max: MAX_LINE_LENGTH });
const seq = wholeNumber({ min: 1, max: Number.MAX_SAFE_INTEGER });

export const joinRequestSchema = object({
  joinCode: typedCode.required(),
  partySize,
  pushTarget: text({ min: 1, max: 500 }).nullable(),
});

export const ticketQuerySchema = object({
  ...pageQuery,
  /** `missed` lists tonight's no-shows and lapsed calls instead, newest first, on one page. */
  status: oneOf(['waiting', 'called', 'missed']),
  /** Finds the newest tickets with this number instead, live or ended. */
  number: ticketNumber,
});

const ticketIds = array(uuid.required()).min(1).max(MAX_TICKETS_AT_ONCE);

export const callRequestSchema = object({
  id: uuid,
  /** Calls these waiting tickets, out of turn. */
  ticketIds,
  /** Stop at the first party that there is no room for, or at 500, rather than at the group size. */
  thoseWhoFit: flag,
});

export const ticketListSchema = object({ tickets: array(lineTicketSchema).required() });
export const groupSchema = ticketListSchema.shape({ groupNo: integer });
export type Group = InferType<typeof groupSchema>;

export const ticketActionSchema = object({
  id: uuid,
  ticketIds: ticketIds.required(),
});

const leftOutTicket = object({ ticketId: words, code: words, message: words });
export type LeftOut = InferType<typeof leftOutTicket>;
/** The chosen tickets that could not come back, and why. */
export const leftOut = array(leftOutTicket).required();

/** A place as it was at `version`, counted on from the ticket `afterSeq`. */
export const placeQuerySchema = object({
  place: place.required(),
  afterSeq: seq,
  version: wholeNumber({ min: 0, max: Number.MAX_SAFE_INTEGER }).required(),
});

export const removeRangeSchema = object({
  id: uuid,
  /** Places in the line, both included. */
  from: place,
  to: place,
  /** Instead of places, which shift as the line moves: the first and last ticket's `seq`. */
  fromSeq: seq,
  toSeq: seq,
});
export type RemoveRange = InferType<typeof removeRangeSchema>;

const scanOptions = { deviceId, id: uuid, early: flag, anyway: flag };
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
  reason: oneOf(['used', 'expired', 'left', 'noshow', 'unknown', 'full']),
  /** Whether `anyway` would admit it. */
  canAdmitAnyway: yesNo.optional(),
  ticketId: string(),
  number: integer.optional(),
  partySize: integer.optional(),
  position: integer.optional(),
  present: integer.optional(),
  /** With reason `used`: when, at which door, and the door's name if it has one. */
  usedAt: instant.optional(),
  usedDeviceId: string(),
  usedDoor: string(),
});
export type ScanResult = InferType<typeof scanResultSchema>;
