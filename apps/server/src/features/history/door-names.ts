import type { Scope } from './range';

export async function readDoorNames({ db, venue }: Scope): Promise<Map<string, string | null>> {
  const doors = await db
    .selectFrom('doors')
    .select(['deviceId', 'name'])
    .where('venueId', '=', venue.id)
    .execute();
  return new Map(doors.map(({ deviceId, name }) => [deviceId, name]));
}
