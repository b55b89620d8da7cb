import type { EventKind, ExpiryCause, Role, TicketStatus } from '@vqc/models';
import type { Kysely } from 'kysely';

// Times are epoch milliseconds. A row's `version` is the venue's version at its last change, which
// is how a process finds what it has missed.

/** SQLite cannot bind booleans. */
export type Bit = 0 | 1;

export interface UserRow {
  id: string;
  email: string;
  proUntil: number | null;
  createdAt: number;
}

export interface SignInCodeRow {
  email: string;
  hash: string;
  guesses: number;
  expiresAt: number;
}

export interface TokenRow {
  hash: string;
  kind: 'user' | 'guest';
  /** A user's id, or a guest's, which exists nowhere else but on their tickets. */
  ownerId: string;
  expiresAt: number;
}

export interface PurchaseRow {
  hash: string;
  userId: string;
  expiresAt: number;
}

export interface VenueRow {
  id: string;
  name: string;
  maxCapacity: number;
  groupSize: number;
  arrivalWindowMin: number;
  timeZone: string;
  dayStartHour: number;
  maxPartySize: number;
  queueOpen: Bit;
  queueBelowCapacity: Bit;
  autoCall: Bit;
  joinCode: string;
  boardKey: string;
  /** The user whose plan the venue has. */
  holderId: string;
  createdAt: number;

  sessionId: string;
  sessionStartedAt: number;
  recountedAt: number | null;
  /** When the newest refused exit since the last reset or recount was made. */
  lastRefusedAt: number | null;
  offeredExits: number;
  historyVersion: number;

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

/** The part of a venue that every press rewrites, and the row that a commit locks. */
export interface CounterRow {
  venueId: string;
  version: number;
  present: number;
  entries: number;
  exits: number;
}

export interface CapacityRow {
  venueId: string;
  /** When it took effect. The first one also holds for anything earlier. */
  at: number;
  maxCapacity: number;
}

export interface MemberRow {
  id: string;
  venueId: string;
  userId: string;
  role: Role;
  status: 'active' | 'revoked';
  roleSince: number;
  lastSeenAt: number;
  version: number;
}

export interface InviteRow {
  code: string;
  venueId: string;
  role: Role;
  createdBy: string;
  expiresAt: number;
  usedBy: string | null;
}

export interface DoorRow {
  venueId: string;
  deviceId: string;
  name: string | null;
  /** In the running session. */
  entries: number;
  exits: number;
  lastContactAt: number;
  counting: Bit;
  /** JSON: for each recent run, its last press's `seq` and time. */
  marks: string;
  version: number;
}

/** The running session has a row too, with no `endedAt`; its totals are in `counters` until then. */
export interface SessionRow {
  id: string;
  venueId: string;
  startedAt: number;
  endedAt: number | null;
  entries: number;
  exits: number;
  peak: number;
  presentAtEnd: number;
  recountedAt: number | null;
  resetBy: string | null;
  amended: Bit;
  name: string | null;
  note: string | null;
}

/** Ordered by (`at`, `version`). `at` is from its session's start to just before its end. */
export interface EventRow {
  id: string;
  venueId: string;
  sessionId: string;
  /** Order of arrival. */
  version: number;
  /** When it was made. */
  at: number;
  kind: EventKind;
  /** What was applied. An `out` with 0 is a refused press. For a recount, new count minus old. */
  delta: number;
  /** See `CurveStep`. */
  curveDelta: number;
  /** The live count that the server answered with. */
  presentAfter: number;
  deviceId: string;
  userId: string;
  /** People whose exit was refused, and how many of those may still be offered. */
  refused: number;
  refusedOpen: number;
  undoneAt: number | null;
  /** It arrived a minute or more after it was made, or after a reset or recount. */
  late: Bit;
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

/** The stored outcome of an action other than a press, whose outcome is its event. */
export interface ActionRow {
  id: string;
  venueId: string;
  kind: string;
  outcome: string;
  at: number;
}

export interface Tables {
  users: UserRow;
  signInCodes: SignInCodeRow;
  tokens: TokenRow;
  purchases: PurchaseRow;
  venues: VenueRow;
  counters: CounterRow;
  capacities: CapacityRow;
  members: MemberRow;
  invites: InviteRow;
  doors: DoorRow;
  sessions: SessionRow;
  events: EventRow;
  tickets: TicketRow;
  actions: ActionRow;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
