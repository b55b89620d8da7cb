import { batchEnvelopeSchema, type CallName, type CallSchemas, calls } from '@vqc/models';
import { type Access, routes } from '@vqc/models/routes';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { AnyObjectSchema } from 'yup';
import type { Context } from '../context';
import type { TokenRow } from '../db/tables';
import { notFound, Refusal, signInRequired } from '../errors';
import { noteSeen } from '../staff/last-seen';
import { accessRefusal, type Rank, requireMember } from '../venues/access';
import type { VenueState } from '../venues/state';
import { once } from '../writer/once';
import type { Handlers, VenueCall } from './call';
import { checkBody, checkParams, checkQuery } from './input';
import type { Throttle } from './throttle';

const BEARER = /^Bearer +(\S+)$/i;

async function identify({ tokens }: Context, request: FastifyRequest): Promise<TokenRow | null> {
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
  const write: VenueCall['write'] = (command, eventIds) =>
    context.writer.run(
      state.venue.id,
      (draft) => {
        requireMember(draft.state, caller.ownerId, rank);
        return command(draft);
      },
      eventIds,
    );
  return {
    caller,
    state,
    write,
    act: (id, command) => write((draft) => once(draft, name, id, () => command(draft))),
  };
}

function inputSchemaOf(name: CallName): AnyObjectSchema | undefined {
  const { input }: CallSchemas = calls[name];
  return name === 'pressBatch' ? batchEnvelopeSchema : input;
}

/** Serves every route of the table: who is calling, may they, is the input sound, then the handler. */
export function serveCalls(
  app: FastifyInstance,
  context: Context,
  handlers: Handlers<CallName>,
  throttle: Throttle | null,
): void {
  app.decorateRequest('caller', null);
  for (const name of Object.keys(routes) as CallName[]) {
    const [method, url, access] = routes[name];
    const schema = inputSchemaOf(name);
    const handle = handlers[name] as (call: object) => Promise<unknown>;
    const rank = access === 'admin' ? 'admin' : 'member';
    const isAboutVenue = access === 'visitor' || access === rank;

    async function enterVenue(caller: TokenRow, venueId: string): Promise<VenueCall> {
      // A write is checked again under the lock, so a "yes" from memory is enough for now.
      let state = method === 'GET' ? undefined : context.mirror.peek(venueId);
      if (!state || accessRefusal(state, caller.ownerId, rank))
        state = await context.mirror.read(venueId);
      if (caller.kind === 'user')
        noteSeen(context, requireMember(state, caller.ownerId, rank), context.now());
      return venueCall(context, name, caller, state, rank);
    }

    async function handler(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
      if (access !== 'anyone') request.caller = await identify(context, request);
      if (throttle) await throttle.caller(request, reply);
      const caller = access === 'anyone' ? null : requireCaller(request.caller, access);
      const params = checkParams(request.params as Record<string, string>);
      const who = caller && isAboutVenue ? await enterVenue(caller, String(params.id)) : { caller };
      const input =
        schema &&
        (method === 'GET'
          ? checkQuery(schema, request.query)
          : checkBody(schema, request.body ?? {}));
      if (throttle) await throttle.call(name, request, reply);
      return handle(Object.assign(who, { params, input, reply }));
    }

    app.route({ method, url, handler });
  }
}
