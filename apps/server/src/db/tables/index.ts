import type { Kysely } from 'kysely';
import type { PurchaseRow, SignInCodeRow, SignInLinkRow, TokenRow, UserRow } from './accounts';
import type { ActionRow } from './actions';
import type { CounterRow, DoorRow, EventRow, SilenceRow } from './counter';
import type { TicketRow } from './line';
import type { QuarterRow, SessionRow, StrikeRow } from './sessions';
import type { InviteRow, MemberRow, PassRow } from './staff';
import type { CapacityRow, VenueRow } from './venues';

// Times are epoch milliseconds. A row's `version` is the venue's version at its last change, which
// is how a process finds what it has missed.

export type * from './accounts';
export type * from './actions';
export type * from './bit';
export type * from './counter';
export type * from './line';
export type * from './sessions';
export type * from './staff';
export type * from './venues';

export interface Tables {
  users: UserRow;
  signInCodes: SignInCodeRow;
  signInLinks: SignInLinkRow;
  tokens: TokenRow;
  purchases: PurchaseRow;
  venues: VenueRow;
  capacities: CapacityRow;
  members: MemberRow;
  invites: InviteRow;
  passes: PassRow;
  counters: CounterRow;
  doors: DoorRow;
  events: EventRow;
  silences: SilenceRow;
  sessions: SessionRow;
  quarters: QuarterRow;
  strikes: StrikeRow;
  tickets: TicketRow;
  actions: ActionRow;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
