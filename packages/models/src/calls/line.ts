import { object, string } from 'yup';
import { integer, words } from '../fields';
import { holdChangeSchema, holdSchema } from '../line-settings';
import * as queue from '../queue';
import type { lineRoutes } from '../routes/line';
import { action, type CallSchemas, nothing } from './call';

const endedTickets = object({ ended: integer });

export const lineCalls = {
  getLine: { summary: "Read a line's public figures", reply: queue.lineFiguresSchema },
  getBoard: { summary: 'Read the now-calling board', reply: queue.boardSchema },
  joinLine: {
    summary: 'Join a line, or get the ticket already held',
    input: queue.joinRequestSchema,
    reply: queue.ticketSchema,
  },
  getTicket: { summary: "Read one's own ticket", reply: queue.ticketSchema },
  leaveLine: { summary: 'Leave the line', reply: queue.ticketSchema },
  runLate: {
    summary: 'Give a call back, once, and keep the place',
    input: action,
    reply: queue.ticketSchema,
  },
  linkTicket: {
    summary: 'Make a link to this ticket; the key in its fragment is a token for that ticket alone',
    reply: object({ link: words }),
  },
  getQueue: {
    summary: "Read the line's forecast, and what needs staff's attention",
    reply: queue.queueStatusSchema,
  },
  changeQueue: {
    summary: 'Hold or resume the line, or change its notice',
    input: holdChangeSchema,
    reply: holdSchema,
  },
  listTickets: {
    summary: 'List live tickets in order',
    input: queue.ticketQuerySchema,
    reply: queue.ticketListSchema.shape({ version: integer, next: string() }),
  },
  issueTicket: {
    summary: 'Issue a ticket to someone with no phone',
    input: action.shape({ partySize: queue.partySize }),
    reply: queue.ticketSchema,
  },
  getPaperTicket: {
    summary: "Read a live paper ticket again, with its token; null for a guest's or an ended one",
    reply: object({ ticket: queue.ticketSchema.nullable().defined() }),
  },
  correctParty: {
    summary: 'Lower the size of an admitted party',
    input: action.shape({ partySize: queue.partySize.required() }),
    reply: queue.scanResultSchema,
  },
  callGroup: {
    summary: 'Call the next group, or up to 500 tickets that fit',
    input: queue.callRequestSchema,
    reply: queue.groupSchema,
  },
  markNoShow: {
    summary: 'Mark those of these tickets that are live as no-shows',
    input: queue.ticketActionSchema,
    reply: queue.ticketListSchema,
  },
  undoNoShow: {
    summary: 'Give no-shows their places back',
    input: queue.ticketActionSchema,
    reply: queue.ticketListSchema.shape({ leftOut: queue.leftOut }),
  },
  callAgain: {
    summary: 'Call no-show or expired tickets as a new group',
    input: queue.ticketActionSchema,
    reply: queue.groupSchema.shape({ leftOut: queue.leftOut }),
  },
  findPlace: {
    summary: 'Find the ticket that had a place before the line moved on',
    input: queue.placeQuerySchema,
    reply: object({ ticket: object({ seq: integer, number: integer }).nullable().defined() }),
  },
  removeRange: {
    summary: 'Remove a range of places from the line',
    input: queue.removeRangeSchema,
    reply: endedTickets,
  },
  removeBurst: {
    summary: 'Remove the tickets of a burst of joins from one network',
    input: action,
    reply: endedTickets,
  },
  allowBurst: { summary: 'Let the network behind a burst go on, without limit', reply: nothing },
  endLine: {
    summary: 'Close the queue and expire its tickets',
    input: action,
    reply: endedTickets,
  },
  scan: { summary: 'Admit by QR', input: queue.scanRequestSchema, reply: queue.scanResultSchema },
  scanManually: {
    summary: 'Admit by number and last four characters',
    input: queue.manualScanRequestSchema,
    reply: queue.scanResultSchema,
  },
} satisfies Record<keyof typeof lineRoutes, CallSchemas>;
