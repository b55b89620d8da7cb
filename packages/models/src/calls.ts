import { type AnyObjectSchema, array, type InferType, object, type Schema, string } from 'yup';
import * as account from './account';
import * as counter from './counter';
import { deviceId, flag, integer, text, typedCode, uuid, words } from './fields';
import * as history from './history';
import * as queue from './queue';
import type { CallName } from './routes';
import { inviteSchema, memberSchema, roleSchema } from './staff';
import { newVenueSchema, venueChangeSchema, venueSchema } from './venue';

export interface CallSchemas {
  summary: string;
  /** The query of a GET, and the body of any other call. */
  input?: AnyObjectSchema;
  /** A string schema stands for a CSV file. */
  reply: Schema;
}

export const errorSchema = object({ code: words, message: words, field: string() });
export type ErrorReply = InferType<typeof errorSchema>;

const nothing = object({});
const action = object({ id: uuid });
const inviteCode = object({ code: typedCode.required() });
const endedTickets = object({ ended: integer });

export const calls = {
  health: { summary: 'Answer once the server can serve', reply: nothing },

  requestCode: {
    summary: 'Send a sign-in code',
    input: account.codeRequestSchema,
    reply: account.codeSentSchema,
  },
  verifyCode: {
    summary: 'Trade a sign-in code for a token',
    input: account.verifyRequestSchema,
    reply: account.signInSchema,
  },
  startGuest: { summary: 'Get an anonymous token', reply: account.tokenSchema },
  signOut: {
    summary: 'End this sign-in, or all of them',
    input: account.signOutRequestSchema,
    reply: nothing,
  },
  deleteAccount: { summary: 'Delete the account and venues with no other member', reply: nothing },

  listVenues: {
    summary: "List the user's venues",
    reply: object({ venues: array(venueSchema).required() }),
  },
  createVenue: { summary: 'Create a venue', input: newVenueSchema, reply: venueSchema },
  getVenue: {
    summary: "Read a venue; a guest gets only the line's figures and their ticket",
    input: object({ deviceId }),
    reply: venueSchema,
  },
  changeVenue: { summary: 'Change settings', input: venueChangeSchema, reply: venueSchema },
  changeJoinCode: { summary: 'Replace the join code', reply: venueSchema },

  press: {
    summary: 'Count people in or out',
    input: counter.pressRequestSchema,
    reply: object({ present: integer, version: integer }),
  },
  pressBatch: {
    summary: 'Deliver presses and undos in order',
    input: counter.batchRequestSchema,
    reply: counter.batchReplySchema,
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
    input: action.shape({ sessionId: uuid }),
    reply: object({ session: history.sessionRecordSchema }),
  },
  listDoors: {
    summary: "List the running session's doors",
    reply: object({ doors: array(counter.pacedDoorSchema).required() }),
  },
  changeDoor: {
    summary: 'Name a door or sign it off',
    input: counter.doorChangeSchema,
    reply: counter.doorSchema,
  },

  listSessions: {
    summary: 'List ended sessions',
    input: history.sessionQuerySchema,
    reply: history.sessionPageSchema,
  },
  getSessionSummary: {
    summary: "Read a range's totals and the bars of its graph",
    input: history.summaryQuerySchema,
    reply: history.sessionSummarySchema,
  },
  getSessionReport: {
    summary: 'Read everything about one session',
    input: history.reportQuerySchema,
    reply: history.sessionReportSchema,
  },
  changeSession: {
    summary: 'Give a session a name and a note',
    input: history.sessionChangeSchema,
    reply: object({ name: words.nullable(), note: words.nullable() }),
  },
  listEvents: {
    summary: "List a day's events",
    input: history.eventQuerySchema,
    reply: history.eventPageSchema,
  },
  getAnalytics: {
    summary: 'Read occupancy per quarter and entries per hour',
    input: history.rangeQuerySchema,
    reply: history.analyticsSchema,
  },
  exportEvents: { summary: 'Export events', input: history.rangeQuerySchema, reply: words },
  exportSessions: {
    summary: 'Export sessions',
    input: history.sortedRangeQuerySchema,
    reply: words,
  },

  getLine: { summary: "Read a line's public figures", reply: queue.lineFiguresSchema },
  getBoard: { summary: 'Read the now-calling board', reply: queue.boardSchema },
  joinLine: {
    summary: 'Join a line, or get the ticket already held',
    input: queue.joinRequestSchema,
    reply: queue.ticketSchema,
  },
  getTicket: { summary: "Read one's own ticket", reply: queue.ticketSchema },
  leaveLine: { summary: 'Leave the line', reply: queue.ticketSchema },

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
    reply: queue.ticketListSchema,
  },
  callAgain: {
    summary: 'Call no-show or expired tickets as a new group',
    input: queue.ticketActionSchema,
    reply: queue.groupSchema,
  },
  removeRange: {
    summary: 'Remove a range of places from the line',
    input: queue.removeRangeSchema,
    reply: endedTickets,
  },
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

  listMembers: {
    summary: 'List members',
    reply: object({ members: array(memberSchema).required() }),
  },
  changeRole: {
    summary: "Change a member's role",
    input: object({ role: roleSchema }),
    reply: memberSchema,
  },
  removeMember: { summary: 'Remove a member', reply: memberSchema },
  listInvites: {
    summary: 'List open invites',
    reply: object({ invites: array(inviteSchema).required() }),
  },
  createInvite: {
    summary: 'Create an invite',
    input: object({ role: roleSchema }),
    reply: inviteSchema,
  },
  withdrawInvite: { summary: 'Withdraw an invite', reply: nothing },
  previewInvite: {
    summary: 'See where an invite leads',
    input: inviteCode,
    reply: object({ venueName: words, role: roleSchema }),
  },
  acceptInvite: { summary: 'Join a venue', input: inviteCode, reply: venueSchema },

  getPlan: { summary: "Read a venue's plan and its use", reply: account.planStatusSchema },
  verifyReceipt: {
    summary: "Verify an administrator's receipt and make them the venue's holder",
    input: object({ venueId: uuid.required(), receipt: text({ min: 1, max: 60_000 }).required() }),
    reply: object({ plan: account.planSchema }),
  },
} satisfies Record<CallName, CallSchemas>;

export type InputOf<Name extends CallName> = (typeof calls)[Name] extends {
  input: infer Input extends AnyObjectSchema;
}
  ? InferType<Input>
  : Record<string, never>;

export type ReplyOf<Name extends CallName> = InferType<(typeof calls)[Name]['reply']>;
