import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import type { CallName } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../../core/refusals';
import type { TokenRow } from '../../db/tables';
import type { Networks } from '../network';
import { CALL_LIMITS, type Limit } from './call-limits';

declare module 'fastify' {
  interface FastifyRequest {
    caller: TokenRow | null;
  }
}

// A whole line may share one carrier's address, and a whole staff one account.
const CALLERS = {
  nobody: { per: 'address', max: 120_000, timeWindow: MINUTE_MS },
  guest: { per: 'caller', max: 300, timeWindow: MINUTE_MS },
  user: { per: 'caller', max: 60_000, timeWindow: MINUTE_MS },
} satisfies Record<string, Limit>;

// Counted apart, so that guests on the venue's Wi-Fi cannot keep staff from loading the app.
const LOADS = {
  guestPage: { per: 'address', max: 3000, timeWindow: MINUTE_MS },
  guestFile: { per: 'address', max: 20_000, timeWindow: MINUTE_MS },
  app: { per: 'address', max: 9000, timeWindow: MINUTE_MS },
} satisfies Record<string, Limit>;

/** Counts are kept in memory only, so no address is ever stored. */
const KEYS_KEPT = 200_000;

type Hold = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

export interface Throttle {
  /** Counts every request, also one that is about to be refused for its token or its input. */
  caller: Hold;
  calls: Partial<Record<CallName, Hold[]>>;
  loads: Record<keyof typeof LOADS, Hold>;
}

function mapValues<Key extends string, From, To>(
  record: Partial<Record<Key, From>>,
  change: (value: From) => To,
): Record<Key, To> {
  const entries = Object.entries(record).map(([key, value]) => [key, change(value as From)]);
  return Object.fromEntries(entries);
}

export async function createThrottle(app: FastifyInstance, networks: Networks): Promise<Throttle> {
  await app.register(rateLimit, { global: false });

  function holdTo({ per, max, timeWindow }: Limit): Hold {
    // A limiter does not inherit the plugin's `cache`.
    const options: RateLimitOptions = {
      max,
      timeWindow,
      cache: KEYS_KEPT,
      keyGenerator: ({ raw, caller }) =>
        per === 'address' ? networks.networkOf(raw) : String(caller?.ownerId),
    };
    const meter = app.createRateLimit(options);
    return async (request, reply) => {
      const reading = await meter(request);
      if (reading.isAllowed || !reading.isExceeded) return;
      reply.header('retry-after', reading.ttlInSeconds);
      const minutes = Math.max(1, Math.ceil(reading.ttl / MINUTE_MS));
      throw new Refusal(429, 'too_fast', `Too many tries. Try again in ${minutes} min.`);
    };
  }

  // Calls that name the same limit share its count.
  const callLimits = [...new Set(Object.values(CALL_LIMITS).flat())];
  const holds = new Map(callLimits.map((limit) => [limit, holdTo(limit)]));
  const callers = mapValues(CALLERS, holdTo);
  return {
    caller: (request, reply) => callers[request.caller?.kind ?? 'nobody'](request, reply),
    calls: mapValues(CALL_LIMITS, (limits) => limits.flatMap((limit) => holds.get(limit) ?? [])),
    loads: mapValues(LOADS, holdTo),
  };
}
