import type { LineColumns } from '../../db/tables';

/** Many joins from one network. Its id is random, and says nothing of the address. */
export interface Burst {
  id: string;
  /** An administrator has let the network go on. */
  allowed: boolean;
}

const BURSTS_KEPT = 50;

function burstsOf(line: LineColumns): Burst[] {
  return JSON.parse(line.bursts);
}

export function findBurst(line: LineColumns, id: string): Burst | undefined {
  return burstsOf(line).find((burst) => burst.id === id);
}

export function openBurstIds(line: LineColumns): string[] {
  return burstsOf(line).flatMap(({ id, allowed }) => (allowed ? [] : id));
}

/** The `bursts` column with this one put in, or with only its id, taken out. */
export function withBurst(line: LineColumns, id: string, burst?: Omit<Burst, 'id'>): string {
  const others = burstsOf(line).filter((other) => other.id !== id);
  return JSON.stringify(burst ? [...others, { id, ...burst }].slice(-BURSTS_KEPT) : others);
}

export function withoutOpenBursts(line: LineColumns): string {
  return JSON.stringify(burstsOf(line).filter(({ allowed }) => allowed));
}
