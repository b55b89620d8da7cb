import { createHash } from 'node:crypto';

export interface Chance {
  /** A whole number from 0 up to, but not including, `limit`. */
  below(limit: number): number;
  pick<Item>(items: readonly Item[]): Item | undefined;
}

/** The same seed gives the same draws. */
export function chanceOf(seed: number): Chance {
  let draws = 0;
  const below = (limit: number): number =>
    createHash('sha256').update(`${seed}:${draws++}`).digest().readUInt32BE() % limit;
  return { below, pick: (items) => items[below(items.length || 1)] };
}
