import { isSilent } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import type { VenueState } from '../../core/venue-state';
import { chunks } from '../../db/bulk';
import { venueRows } from '../../db/queries';
import type { Db, DoorRow } from '../../db/tables';
import type { TimeRange } from '../curve/event-pages';
import { scratchOf } from './scratch';

export interface Silence {
  deviceId: string;
  from: number;
  /** Null while it lasts. */
  to: number | null;
}

export function isDoorSilent(door: DoorRow, now: number): boolean {
  return isSilent(door.counting === 1, door.lastContactAt, now);
}

/** The doors that may hold presses which the count lacks. */
export function silentDoors(state: VenueState, now: number): DoorRow[] {
  return [...state.doors.values()].filter((door) => isDoorSilent(door, now));
}

/** Call it as a silent door is heard again or signed off. */
export function endSilence(draft: Draft, { venueId, deviceId, lastContactAt }: DoorRow): void {
  scratchOf(draft).silences.push({ venueId, deviceId, from: lastContactAt, to: draft.now });
}

export async function saveSilences(draft: Draft): Promise<void> {
  for (const rows of chunks(scratchOf(draft).silences.splice(0))) {
    await draft.commit.trx.insertInto('silences').values(rows).execute();
  }
}

/** The silences that have a part in a range, oldest first. */
export async function silencesIn(
  db: Db,
  state: VenueState,
  range: TimeRange,
  now: number,
): Promise<Silence[]> {
  const lasting = silentDoors(state, now)
    .map(({ deviceId, lastContactAt }) => ({ deviceId, from: lastContactAt, to: null }))
    .filter(({ from }) => from < range.to);
  const ended = await venueRows(db, 'silences', state.venue.id)
    .select(['deviceId', 'from', 'to'])
    .where('to', '>', range.from)
    .where('from', '<', range.to)
    .execute();
  return [...ended, ...lasting].sort((a, b) => a.from - b.from);
}
