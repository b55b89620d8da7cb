import type { Door, PacedDoor } from '@vqc/models';
import { DOOR_PACE_WINDOW_MS, DOOR_SILENT_AFTER_MS, SECOND_MS } from '@vqc/models/limits';
import { isSilent } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { iso } from '../../core/time';
import type { VenueState } from '../../core/venue-state';
import type { Db, DoorRow } from '../../db/tables';
import type { Context } from '../context';

const CONTACT_SAVED_EVERY_MS = 10 * SECOND_MS;
/** Time for a door that is back to deliver its pending presses before anyone is called. */
const CATCH_UP_MS = 10 * SECOND_MS;

export function doorOf(draft: Draft, deviceId: string): DoorRow {
  return (
    draft.state.doors.get(deviceId) ?? {
      venueId: draft.venue.id,
      deviceId,
      name: null,
      entries: 0,
      exits: 0,
      lastContactAt: draft.now,
      counting: 0,
      marks: '[]',
      version: 0,
    }
  );
}

export function isDoorSilent(door: DoorRow, now: number): boolean {
  return isSilent(door.counting === 1, door.lastContactAt, now);
}

/** Records a sign of life that came with no press, without making anyone wait. */
export function noteContact(context: Context, state: VenueState, deviceId: string): void {
  const known = state.doors.get(deviceId);
  if (!known || context.now() - known.lastContactAt < CONTACT_SAVED_EVERY_MS) return;
  context.writer
    .run(state.venue.id, (draft) => {
      const door = doorOf(draft, deviceId);
      if (draft.venue.autoCall && isDoorSilent(door, draft.now)) {
        draft.setVenue({ autoCallPausedUntil: draft.now + CATCH_UP_MS });
      }
      draft.putDoor({ ...door, lastContactAt: draft.now });
    })
    .catch((err: unknown) => context.log.warn({ err }, 'Door contact not saved'));
}

export function doorView(door: DoorRow): Door {
  const { deviceId, name, entries, exits } = door;
  const lastContactAt = iso(door.lastContactAt);
  return { deviceId, name, entries, exits, lastContactAt, counting: door.counting === 1 };
}

/** The doors that matter now: counting, with a part in this session, or in contact. */
export function doorViews(state: VenueState, now: number): Door[] {
  return [...state.doors.values()]
    .filter(
      (door) =>
        door.counting ||
        door.entries ||
        door.exits ||
        now - door.lastContactAt < DOOR_SILENT_AFTER_MS,
    )
    .sort((a, b) => (a.deviceId < b.deviceId ? -1 : 1))
    .map(doorView);
}

export async function pacedDoors(db: Db, state: VenueState, now: number): Promise<PacedDoor[]> {
  const rows = await db
    .selectFrom('events')
    .select(({ fn }) => ['deviceId', fn.sum<number>(fn('abs', ['delta'])).as('people')])
    .where('venueId', '=', state.venue.id)
    .where('at', '>=', now - DOOR_PACE_WINDOW_MS)
    .where('kind', 'in', ['in', 'out', 'scan'])
    .where('undoneAt', 'is', null)
    .groupBy('deviceId')
    .execute();
  const recent = new Map(rows.map((row) => [row.deviceId, row.people]));
  return doorViews(state, now).map((door) => ({
    ...door,
    recentPeople: recent.get(door.deviceId) ?? 0,
  }));
}
