import type { CapacityRow } from '../../db/tables';
import type { Scope } from './range';

export type Capacities = Pick<CapacityRow, 'at' | 'maxCapacity'>[];

/** Oldest first. The first also holds for anything earlier. */
export async function readCapacities({ db, venue }: Scope): Promise<Capacities> {
  return db
    .selectFrom('capacities')
    .select(['at', 'maxCapacity'])
    .where('venueId', '=', venue.id)
    .orderBy('at')
    .execute();
}

export function capacityAt(capacities: Capacities, at: number): number {
  return (capacities.findLast((change) => change.at <= at) ?? capacities[0])?.maxCapacity ?? 0;
}

export function highestCapacity(capacities: Capacities, from: number, to: number): number {
  const changes = capacities.filter(({ at }) => at > from && at <= to);
  return Math.max(capacityAt(capacities, from), ...changes.map(({ maxCapacity }) => maxCapacity));
}
