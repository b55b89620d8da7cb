import { venueRows } from '../../db/queries';
import type { CapacityRow, Db } from '../../db/tables';

export type Capacities = Pick<CapacityRow, 'at' | 'maxCapacity'>[];

/** Oldest first. The first also holds for anything earlier. */
export function readCapacities(db: Db, venueId: string): Promise<Capacities> {
  return venueRows(db, 'capacities', venueId).select(['at', 'maxCapacity']).orderBy('at').execute();
}

export function capacityAt(capacities: Capacities, at: number): number {
  return (capacities.findLast((change) => change.at <= at) ?? capacities[0])?.maxCapacity ?? 0;
}
