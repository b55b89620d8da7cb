import type { Readable } from 'node:stream';
import type { CallName, GuestVenue, InputOf, ParamsOf, ReplyOf, routes } from '@vqc/models';
import type { FastifyReply } from 'fastify';
import type { TokenRow } from '../db/tables';
import type { VenueState } from '../venues/state';
import type { Draft } from '../writer/draft';

export type Command<T> = (draft: Draft) => T | Promise<T>;

export interface SignedCall {
  caller: TokenRow;
}

/** A call about the venue in its path, by someone whose role has been checked. */
export interface VenueCall extends SignedCall {
  /** Up to date for a GET. Other calls decide on their draft instead. */
  state: VenueState;
  /** Runs a command on the locked venue, and checks the caller's role again there. */
  write: <T>(command: Command<T>, eventIds?: string[]) => Promise<T>;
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
  reply: FastifyReply;
};

type Answer<Name extends CallName> =
  | (ReplyOf<Name> extends string ? Readable : ReplyOf<Name>)
  | (Name extends 'getVenue' ? GuestVenue : never);

export type Handlers<Names extends CallName> = {
  [Name in Names]: (call: Call<Name>) => Promise<Answer<Name>>;
};
