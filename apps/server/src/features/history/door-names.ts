import { venueRows } from '../../db/queries';
import type { Scope } from './range';

export async function readDoorNames({ db, venue }: Scope): Promise<Map<string, string | null>> {
  const doors = await venueRows(db, 'doors', venue.id).select(['deviceId', 'name']).execute();
  return new Map(doors.map(({ deviceId, name }) => [deviceId, name]));
}
