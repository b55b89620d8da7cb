import rateLimit from '@fastify/rate-limit';
import type { CallName } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { cleanEmail } from '@vqc/rules';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../../core/refusals';
import type { TokenRow } from '../../db/tables';
import { CALL_LIMITS, type Limit } from './call-limits';

declare module 'fastify' {
  interface FastifyRequest {
    caller: TokenRow | null;
  }
}

// A whole line may share one carrier's address, and a whole staff one account.
const PUBLIC: Limit = { per: 'address', max: 120_000, timeWindow: MINUTE_MS };
const GUEST: Limit = { per: 'caller', max: 300, timeWindow: MINUTE_MS };
const USER: Limit = { per: 'caller', max: 12_000, timeWindow: MINUTE_MS };

/** Counts are kept in memory only, so no address is ever stored. */
const KEYS_KEPT = 50_000;
const KEY_GENERATORS = {
  address: {},
  caller: { keyGenerator: (request: FastifyRequest): string => String(request.caller?.ownerId) },
  email: {
    keyGenerator: (request: FastifyRequest): string =>
      cleanEmail((request.body as { email: string }).email),
  },
};

export interface Throttle {
  /** Counts every request, also one that is about to be refused for its token or its input. */
  caller: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
  /** A call's own limits, some of which go by its checked input. */
  call: (name: CallName, request: FastifyRequest, reply: FastifyReply) => Promise<void>;
}

export async function createThrottle(app: FastifyInstance): Promise<Throttle> {
  await app.register(rateLimit, { global: false, cache: KEYS_KEPT });
  const meters = new Map(
    [PUBLIC, GUEST, USER, ...Object.values(CALL_LIMITS).flat()].map((limit) => {
      const { per, max, timeWindow } = limit;
      return [limit, app.createRateLimit({ max, timeWindow, ...KEY_GENERATORS[per] })];
    }),
  );

  async function hold(
    limits: Limit[],
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<void> {
    for (const limit of limits) {
      const reading = await meters.get(limit)?.(request);
      if (!reading || reading.isAllowed || !reading.isExceeded) continue;
      reply.header('retry-after', reading.ttlInSeconds);
      const minutes = Math.max(1, Math.ceil(reading.ttl / MINUTE_MS));
      throw new Refusal(429, 'too_fast', `Too many tries. Try again in ${minutes} min.`);
    }
  }

  const general = { nobody: [PUBLIC], guest: [GUEST], user: [USER] };
  return {
    caller: (request, reply) => hold(general[request.caller?.kind ?? 'nobody'], request, reply),
    call: (name, request, reply) => hold(CALL_LIMITS[name] ?? [], request, reply),
  };
}
