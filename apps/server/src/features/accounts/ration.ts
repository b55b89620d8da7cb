import { MINUTE_MS } from '@vqc/models/limits';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../../core/refusals';
import type { Sender } from '../call';

interface Allowance {
  withinMs: number;
  most: number;
}

interface Use {
  at: number;
  network: string;
}

const EMAILS_KEPT = 50_000;

/**
 * Limits how often something is done for one email. A network gets half of each allowance, so a
 * stranger cannot use up what the owner needs.
 */
export class Ration {
  private readonly uses = new LRUCache<string, Set<Use>>({ max: EMAILS_KEPT });

  /** The longest allowance comes first. */
  constructor(private readonly allowances: [Allowance, ...Allowance[]]) {}

  /** Refuses a use too many. Returns what gives this one back. */
  take(email: string, { network, limited }: Sender, now: number): () => void {
    if (!limited) return () => {};
    const uses = this.uses.get(email) ?? new Set();
    for (const use of uses) if (now - use.at >= this.allowances[0].withinMs) uses.delete(use);

    for (const { withinMs, most } of this.allowances) {
      const recent = [...uses].filter(({ at }) => now - at < withinMs);
      const own = recent.filter((use) => use.network === network);
      const inTheWay = own.at(-most / 2) ?? recent.at(-most);
      if (!inTheWay) continue;
      const minutes = Math.ceil((inTheWay.at + withinMs - now) / MINUTE_MS);
      throw new Refusal(429, 'too_fast', `Too many tries. Try again in ${minutes} min.`);
    }
    const use = { at: now, network };
    this.uses.set(email, uses.add(use));
    return () => uses.delete(use);
  }
}
