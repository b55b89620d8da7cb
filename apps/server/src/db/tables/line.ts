import type { Calling, ExpiryCause, TicketStatus } from '@vqc/models';
import type { Bit } from './bit';

/** The line's columns of a venue. */
export interface LineColumns {
  queueOpen: Bit;
  queueBelowCapacity: Bit;
  /** Whether anyone has chosen `queueBelowCapacity` yet. */
  gateChosen: Bit;
  autoCall: Bit;
  callAhead: Bit;
  /** What was last chosen. A reset or "End line" may stop automatic calling, but leaves this. */
  usualCalling: Calling;
  maxWaiting: number | null;
  /** When the present hold began. */
  heldAt: number | null;
  notice: string | null;

  lineVersion: number;
  lastSeq: number;
  lastNumber: number;
  lastGroupNo: number;
  /** The line was ended, and has not been opened since. */
  lineEnded: Bit;
  /** Tickets up to this `seq` were there when the line was ended. */
  lineEndedSeq: number;
  /** JSON: the rounds of group calls that the wait estimate uses. */
  callRounds: string;
  /** JSON: bursts of joins from one network. */
  bursts: string;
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
  /** Null on a called ticket that waits by the door for room. */
  expiresAt: number | null;
  /** When a scan first told it to wait by the door. */
  atDoorAt: number | null;
  /** Calls pass over it until then. It stays set, since a guest may be late only once. */
  lateUntil: number | null;
  /** The forecast of its call when it joined, if there was one. */
  turnAtJoining: number | null;
  /** The burst of joins that it came in. */
  burstId: string | null;
  endedAt: number | null;
  expiryCause: ExpiryCause | null;
  /** The event that counted it in. */
  scanEventId: string | null;
  version: number;
}
