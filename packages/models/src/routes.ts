/**
 * Who may make a call. `member` and `admin` are roles at the venue that the call is about;
 * `visitor` is a member or any guest.
 */
export type Access = 'anyone' | 'guest' | 'user' | 'visitor' | 'member' | 'admin';
export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

/** Every call of the API. `calls.ts` holds their schemas, so that this file needs no yup. */
export const routes = {
  health: ['GET', '/health', 'anyone'],

  requestCode: ['POST', '/auth/request-code', 'anyone'],
  verifyCode: ['POST', '/auth/verify', 'anyone'],
  startGuest: ['POST', '/auth/anonymous', 'anyone'],
  signOut: ['POST', '/auth/sign-out', 'user'],
  deleteAccount: ['DELETE', '/account', 'user'],

  listVenues: ['GET', '/venues', 'user'],
  createVenue: ['POST', '/venues', 'user'],
  getVenue: ['GET', '/venues/:id', 'visitor'],
  changeVenue: ['PATCH', '/venues/:id', 'admin'],
  changeJoinCode: ['POST', '/venues/:id/join-code', 'admin'],

  press: ['POST', '/venues/:id/count', 'member'],
  pressBatch: ['POST', '/venues/:id/count/batch', 'member'],
  recount: ['POST', '/venues/:id/recount', 'member'],
  settleExits: ['POST', '/venues/:id/offered-exits', 'member'],
  reset: ['POST', '/venues/:id/reset', 'member'],
  listDoors: ['GET', '/venues/:id/doors', 'member'],
  changeDoor: ['PATCH', '/venues/:id/doors/:deviceId', 'member'],

  listSessions: ['GET', '/venues/:id/sessions', 'member'],
  getSessionSummary: ['GET', '/venues/:id/session-summary', 'member'],
  getSessionReport: ['GET', '/venues/:id/sessions/:sessionId', 'member'],
  changeSession: ['PATCH', '/venues/:id/sessions/:sessionId', 'member'],
  listEvents: ['GET', '/venues/:id/events', 'member'],
  getAnalytics: ['GET', '/venues/:id/analytics', 'member'],
  exportEvents: ['GET', '/venues/:id/export/events.csv', 'member'],
  exportSessions: ['GET', '/venues/:id/export/sessions.csv', 'member'],

  getLine: ['GET', '/queue/:joinCode', 'anyone'],
  getBoard: ['GET', '/boards/:key', 'anyone'],
  joinLine: ['POST', '/queue/join', 'guest'],
  getTicket: ['GET', '/tickets/:ticketId', 'guest'],
  leaveLine: ['POST', '/tickets/:ticketId/leave', 'guest'],

  listTickets: ['GET', '/venues/:id/tickets', 'member'],
  issueTicket: ['POST', '/venues/:id/tickets', 'member'],
  getPaperTicket: ['GET', '/venues/:id/tickets/:ticketId/paper', 'member'],
  correctParty: ['POST', '/venues/:id/tickets/:ticketId/party', 'member'],
  callGroup: ['POST', '/venues/:id/queue/call', 'member'],
  markNoShow: ['POST', '/venues/:id/queue/no-show', 'member'],
  undoNoShow: ['POST', '/venues/:id/queue/undo-no-show', 'member'],
  callAgain: ['POST', '/venues/:id/queue/call-again', 'member'],
  removeRange: ['POST', '/venues/:id/queue/remove', 'admin'],
  endLine: ['POST', '/venues/:id/queue/end', 'admin'],
  scan: ['POST', '/scan', 'user'],
  scanManually: ['POST', '/venues/:id/scan', 'member'],

  listMembers: ['GET', '/venues/:id/members', 'admin'],
  changeRole: ['PATCH', '/venues/:id/members/:memberId', 'admin'],
  removeMember: ['DELETE', '/venues/:id/members/:memberId', 'admin'],
  listInvites: ['GET', '/venues/:id/invites', 'admin'],
  createInvite: ['POST', '/venues/:id/invites', 'admin'],
  withdrawInvite: ['DELETE', '/venues/:id/invites/:code', 'admin'],
  previewInvite: ['POST', '/invites/preview', 'user'],
  acceptInvite: ['POST', '/invites/accept', 'user'],

  getPlan: ['GET', '/venues/:id/plan', 'admin'],
  verifyReceipt: ['POST', '/billing/verify', 'user'],
} as const satisfies Record<string, readonly [Method, string, Access]>;

export type CallName = keyof typeof routes;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<Name extends CallName> = Record<ParamNames<(typeof routes)[Name][1]>, string>;

/** Every reply carries the server's clock here, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** A refused stream closes with this plus the HTTP status, and the error's code as its reason. */
export const STREAM_CLOSE_BASE = 4000;
