import type { PacedDoor } from '@vqc/models';
import { DOOR_PACE_WINDOW_MS } from '@vqc/models/limits';
import { sql } from 'kysely';
import type { VenueState } from '../../core/venue-state';
import { venueRows } from '../../db/queries';
import type { Db, DoorRow } from '../../db/tables';
import { doorViews } from '../../domain/count/doors';

export type Share = Pick<DoorRow, 'entries' | 'exits'>;

export const NO_SHARE: Share = { entries: 0, exits: 0 };

/** Each door's entries and exits from a time on, by device. */
export async function sharesSince(
  db: Db,
  venueId: string,
  at: number,
): Promise<Map<string, Share>> {
  const rows = await venueRows(db, 'events', venueId)
    .select([
      'deviceId',
      sql<number>`sum(case when delta > 0 then delta else 0 end)`.as('entries'),
      sql<number>`sum(case when delta < 0 then -delta else 0 end)`.as('exits'),
    ])
    .where('at', '>=', at)
    .where('kind', 'in', ['in', 'out', 'scan'])
    .where('undoneAt', 'is', null)
    .groupBy('deviceId')
    .execute();
  return new Map(rows.map(({ deviceId, ...share }) => [deviceId, share]));
}

export async function pacedDoors(db: Db, state: VenueState, now: number): Promise<PacedDoor[]> {
  const recent = await sharesSince(db, state.venue.id, now - DOOR_PACE_WINDOW_MS);
  return doorViews(state, now).map((door) => {
    const { entries, exits } = recent.get(door.deviceId) ?? NO_SHARE;
    return { ...door, recentPeople: entries + exits };
  });
}
