import type { Readable } from 'node:stream';
import type {
  CallName,
  Display,
  GuestVenue,
  InputOf,
  LateReply,
  ParamsOf,
  ReplyOf,
  routes,
} from '@vqc/models';
import type { Command, Write } from '../core/draft';
import type { VenueState } from '../core/venue-state';
import type { TokenRow } from '../db/tables';

/** The other end of a request. */
export interface Sender {
  /** Its address, or its /64 for IPv6. Keep it in memory only. */
  readonly network: string;
  /** Whether the limits on one network hold, which they do unless `RATE_LIMITS` is off. */
  readonly limited: boolean;
  /** It came through a proxy that `TRUST_PROXY` does not name. */
  readonly viaUntrustedProxy: boolean;
  /** Aborts once nobody waits for the answer. */
  readonly signal: AbortSignal;
}

export interface CsvFile {
  fileName: string;
  content: Readable;
}

export interface SignedCall {
  caller: TokenRow;
}

/** A call about the venue in its path, by someone whose role has been checked. */
export interface VenueCall extends SignedCall {
  /** Up to date for a GET. Other calls decide on their draft instead. */
  state: VenueState;
  /** Runs a command on the locked venue, and checks the caller's role again there. */
  write: Write;
  /** Like `write`, but with no further effect and the same outcome when the id comes again. */
  act: <T>(id: string | undefined, command: Command<T>) => Promise<T>;
}

interface ByAccess {
  anyone: unknown;
  guest: SignedCall;
  user: SignedCall;
  visitor: VenueCall;
  member: VenueCall;
  admin: VenueCall;
}

export type Call<Name extends CallName> = ByAccess[(typeof routes)[Name][2]] & {
  params: ParamsOf<Name>;
  input: InputOf<Name>;
  sender: Sender;
};

type Answer<Name extends CallName> =
  | (ReplyOf<Name> extends string ? CsvFile : ReplyOf<Name>)
  | (Name extends 'getVenue' ? GuestVenue | Display : never)
  | (Name extends 'press' | 'pressBatch' ? LateReply : never);

export type Handlers<Names extends CallName> = {
  [Name in Names]: (call: Call<Name>) => Promise<Answer<Name>>;
};
