import type { ExpiryCause, TicketStatus } from '@vqc/models';
import type { Bit } from './bit';

/** The line's columns of a venue. */
export interface LineColumns {
  queueOpen: Bit;
  queueBelowCapacity: Bit;
  autoCall: Bit;

  lineVersion: number;
  lastSeq: number;
  lastNumber: number;
  lastGroupNo: number;
  /** Tickets up to this `seq` were there when the line was ended. */
  lineEndedSeq: number;
  /** JSON: the times of the group calls that the wait estimate uses. */
  callTimes: string;
  autoCallPausedUntil: number | null;
  /** The line's next deadline. */
  dueAt: number | null;
}

export interface TicketRow {
  id: string;
  venueId: string;
  /** The session in which it joined. */
  sessionId: string;
  seq: number;
  number: number;
  /** Null on a paper ticket, and from a day after the ticket ends. */
  customerId: string | null;
  token: string;
  status: TicketStatus;
  partySize: number;
  pushTarget: string | null;
  joinedAt: number;
  calledAt: number | null;
  groupNo: number | null;
  expiresAt: number | null;
  endedAt: number | null;
  expiryCause: ExpiryCause | null;
  /** The event that counted it in. */
  scanEventId: string | null;
  version: number;
}

export interface LineTables {
  tickets: TicketRow;
}
