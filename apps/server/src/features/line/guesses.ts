import type { ScanResult } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../../core/refusals';

const MISSES_A_MINUTE = 30;

type Try = () => Promise<ScanResult>;

/** Keeps a member from guessing a ticket's last four. Typing a real ticket costs nothing. */
export function limitGuesses(now: () => number): (userId: string, check: Try) => ReturnType<Try> {
  const tallies = new LRUCache<string, { since: number; misses: number }>({ max: 50_000 });

  return async (userId, check) => {
    const known = tallies.get(userId);
    const isCurrent = known && Math.abs(now() - known.since) < MINUTE_MS;
    const tally = isCurrent ? known : { since: now(), misses: 0 };
    tallies.set(userId, tally);
    if (tally.misses >= MISSES_A_MINUTE) {
      throw new Refusal(429, 'too_fast', 'Too many wrong tries. Try again in 1 min.');
    }
    // Counted first, so that tries sent together cannot pass the limit.
    tally.misses += 1;
    const verdict = await check();
    if (verdict.reason !== 'unknown') tally.misses -= 1;
    return verdict;
  };
}
