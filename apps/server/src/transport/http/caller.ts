import type { CallName } from '@vqc/models';
import { type Access, routes } from '@vqc/models/routes';
import type { FastifyRequest } from 'fastify';
import { checkParams } from '../../core/input';
import { once } from '../../core/once';
import { notFound, Refusal, signInRequired } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { TokenRow } from '../../db/tables';
import { noteSeen } from '../../domain/access/last-seen';
import { accessRefusal, type Rank, requireMember, writeAs } from '../../domain/access/members';
import type { Context } from '../../domain/context';
import type { VenueCall } from '../../features/call';

const BEARER = /^Bearer +(\S+)$/i;

export async function identify(
  { tokens }: Context,
  request: FastifyRequest,
): Promise<TokenRow | null> {
  const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
  return (token && (await tokens.find(token))) || null;
}

function requireCaller(caller: TokenRow | null, access: Access): TokenRow {
  if (!caller) throw signInRequired();
  if (caller.kind === 'user') {
    if (access !== 'guest') return caller;
    throw new Refusal(403, 'guest_only', 'Guests are anonymous: use an anonymous token');
  }
  if (access === 'guest' || access === 'visitor') return caller;
  throw access === 'user' ? signInRequired() : notFound('Venue');
}

function venueCall(
  context: Context,
  name: CallName,
  caller: TokenRow,
  state: VenueState,
  rank: Rank,
): VenueCall {
  const write = writeAs(context.writer, state.venue.id, caller.ownerId, rank);
  return {
    caller,
    state,
    write,
    act: (id, command) => once(write, name, id, command),
  };
}

/** Lets the caller in or refuses them, and gives the handler what their standing allows. */
export async function admitCaller(
  context: Context,
  name: CallName,
  request: FastifyRequest,
): Promise<object> {
  const [method, , access] = routes[name];
  const caller = access === 'anyone' ? null : requireCaller(request.caller, access);
  const params = checkParams(request.params as Record<string, string>);
  const rank = access === 'admin' ? 'admin' : 'member';
  if (!caller || (access !== 'visitor' && access !== rank)) return { caller, params };

  const venueId = String(params.id);
  // A write is checked again under the lock, so a "yes" from memory is enough for now.
  let state = method === 'GET' ? undefined : context.mirror.peek(venueId);
  if (!state || accessRefusal(state, caller.ownerId, rank))
    state = await context.mirror.read(venueId);
  if (caller.kind === 'user')
    noteSeen(context, requireMember(state, caller.ownerId, rank), context.now());
  return Object.assign(venueCall(context, name, caller, state, rank), { params });
}
