import rateLimit from '@fastify/rate-limit';
import type { CallName } from '@vqc/models';
import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import { cleanEmail } from '@vqc/rules';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { TokenRow } from '../db/tables';
import { Refusal } from '../errors';

declare module 'fastify' {
  interface FastifyRequest {
    caller: TokenRow | null;
  }
}

interface Limit {
  per: 'address' | 'caller' | 'email';
  max: number;
  timeWindow: number;
}

// A whole line may share one carrier's address, and a whole staff one account.
const PUBLIC: Limit = { per: 'address', max: 120_000, timeWindow: MINUTE_MS };
const GUEST: Limit = { per: 'caller', max: 300, timeWindow: MINUTE_MS };
const USER: Limit = { per: 'caller', max: 12_000, timeWindow: MINUTE_MS };
const INVITE_GUESSES: Limit[] = [
  { per: 'caller', max: 20, timeWindow: 10 * MINUTE_MS },
  { per: 'address', max: 600, timeWindow: 10 * MINUTE_MS },
];

const EXTRA_LIMITS: Partial<Record<CallName, Limit[]>> = {
  requestCode: [
    { per: 'address', max: 100, timeWindow: 10 * MINUTE_MS },
    { per: 'email', max: 8, timeWindow: 10 * MINUTE_MS },
    { per: 'email', max: 40, timeWindow: DAY_MS },
  ],
  verifyCode: [{ per: 'address', max: 500, timeWindow: 10 * MINUTE_MS }],
  startGuest: [{ per: 'address', max: 30_000, timeWindow: 5 * MINUTE_MS }],
  previewInvite: INVITE_GUESSES,
  acceptInvite: INVITE_GUESSES,
  scanManually: [{ per: 'caller', max: 30, timeWindow: MINUTE_MS }],
};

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
    [PUBLIC, GUEST, USER, ...Object.values(EXTRA_LIMITS).flat()].map((limit) => {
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
    call: (name, request, reply) => hold(EXTRA_LIMITS[name] ?? [], request, reply),
  };
}
