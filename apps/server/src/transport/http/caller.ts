import type { CallName } from '@vqc/models';
import { type Route, routes } from '@vqc/models/routes';
import { PASS_GRACE_MS } from '@vqc/rules';
import type { FastifyRequest } from 'fastify';
import { checkParams } from '../../core/input';
import { once } from '../../core/once';
import { notFound, Refusal, signInRequired } from '../../core/refusals';
import type { TokenRow } from '../../db/tables';
import { noteSeen } from '../../domain/access/last-seen';
import { accessRefusal, beyondPass, requireMember, writeAs } from '../../domain/access/members';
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

function guestOnly(): Refusal {
  return new Refusal(403, 'guest_only', 'Guests are anonymous: use an anonymous token');
}

function requireCaller(caller: TokenRow | null, name: CallName): TokenRow {
  const route: Route = routes[name];
  const access = route[2];
  if (!caller) throw signInRequired();
  const { kind, scope } = caller;
  if (scope === 'ticket') {
    if (name === 'joinLine') throw guestOnly();
  } else if (scope && !route.includes(scope)) throw beyondPass(scope);

  if (kind === 'user') {
    if (access === 'guest') throw guestOnly();
    return caller;
  }
  if (access === 'guest' || access === 'visitor') return caller;
  throw access === 'user' ? signInRequired() : notFound('Venue');
}

/** Lets the caller in or refuses them, and gives the handler what their standing allows. */
export async function admitCaller(
  context: Context,
  name: CallName,
  request: FastifyRequest,
): Promise<object> {
  const [method, , access] = routes[name];
  const caller = access === 'anyone' ? null : requireCaller(request.caller, name);
  const params = checkParams(request.params as Record<string, string>);
  const rank = access === 'admin' ? 'admin' : 'member';
  if (!caller || (access !== 'visitor' && access !== rank)) return { caller, params };

  const venueId = String(params.id);
  const { ownerId } = caller;
  const graceMs = name === 'press' || name === 'pressBatch' ? PASS_GRACE_MS : 0;
  const now = context.now();
  // A write is checked again under the lock, so a "yes" from memory is enough for now.
  let state = method === 'GET' ? undefined : context.mirror.peek(venueId);
  if (!state || accessRefusal(state, ownerId, rank, now - graceMs))
    state = await context.mirror.read(venueId);
  if (caller.kind === 'user')
    noteSeen(context, requireMember(state, ownerId, rank, now - graceMs), now);

  const write = writeAs(context.writer, venueId, ownerId, rank, graceMs);
  const act: VenueCall['act'] = (id, command) => once(write, name, id, command);
  return { caller, state, write, act, params };
}
