import type { Door } from '@vqc/models';
import { DAY_MS, DOOR_SILENT_AFTER_MS, SECOND_MS } from '@vqc/models/limits';
import { NIGHT_PAUSE_MS } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { refused } from '../../core/refusals';
import { iso } from '../../core/time';
import type { VenueState } from '../../core/venue-state';
import type { DoorRow } from '../../db/tables';
import { hasAccess } from '../access/members';
import type { Context } from '../context';
import { freeName, isTonights } from './door-names';
import { reviewBy } from './sessions';
import { endSilence, isDoorSilent } from './silences';

/** A member, or a pass, on one device. */
export interface DoorUser {
  deviceId: string;
  userId: string;
}

const CONTACT_SAVED_EVERY_MS = 10 * SECOND_MS;
/** Time for a door that is back to deliver its pending presses before anyone is called. */
const CATCH_UP_MS = 10 * SECOND_MS;
const DOORS_OF_A_MEMBER = { max: 600, withinMs: 30 * DAY_MS };

export function doorOf(draft: Draft, deviceId: string): DoorRow {
  return (
    draft.state.doors.get(deviceId) ?? {
      venueId: draft.venue.id,
      deviceId,
      userId: null,
      name: null,
      entries: 0,
      exits: 0,
      lastContactAt: draft.now,
      counting: 0,
      signedOffAt: null,
      marks: '[]',
      version: 0,
    }
  );
}

/** The door as this member's, unless they have too many. Nothing is saved yet. */
export function claimDoor(draft: Draft, { deviceId, userId }: DoorUser): DoorRow {
  const door = doorOf(draft, deviceId);
  if (door.userId === userId) return door;
  const { max, withinMs } = DOORS_OF_A_MEMBER;
  const own = [...draft.state.doors.values()].filter(
    (other) => other.userId === userId && draft.now - other.lastContactAt < withinMs,
  );
  if (own.length < max) return { ...door, userId };
  throw refused('too_many_doors', `One member can use ${max} doors. Keep a device's id the same.`);
}

function heardNow(draft: Draft, door: DoorRow): DoorRow {
  const { now } = draft;
  if (isDoorSilent(door, now)) {
    endSilence(draft, door);
    if (draft.venue.autoCall) draft.setVenue({ autoCallPausedUntil: now + CATCH_UP_MS });
  }
  const name =
    door.name && !isTonights(door, now) ? freeName(draft, door.deviceId, door.name) : door.name;
  return { ...door, name, lastContactAt: now };
}

/**
 * Saves a claimed door once its work is done. While it is `counting`, its silence is reported. A
 * sensor never is, since it speaks only when someone passes.
 */
export function saveDoor(draft: Draft, claimed: DoorRow, counting: boolean): DoorRow {
  const { entries, exits } = doorOf(draft, claimed.deviceId);
  const door = Object.assign(heardNow(draft, claimed), { entries, exits });
  const member = draft.state.members.get(door.userId ?? '');
  if (member && (member.passKind === 'sensor' || !hasAccess(member, draft.now))) door.counting = 0;
  else if (counting) {
    Object.assign(door, { counting: 1, signedOffAt: null });
    reviewBy(draft, Math.min(draft.now + NIGHT_PAUSE_MS, member?.expiresAt ?? Infinity));
  }
  return draft.putDoor(door);
}

export function signOff(draft: Draft, door: DoorRow): DoorRow {
  if (isDoorSilent(door, draft.now)) endSilence(draft, door);
  return draft.putDoor({ ...door, counting: 0 });
}

/** For someone who can no longer count: on every device, or on one. */
export function signOffDoors(draft: Draft, userId: string, deviceId?: string): void {
  for (const door of draft.state.doors.values()) {
    const isTheirs = door.userId === userId && (deviceId ?? door.deviceId) === door.deviceId;
    if (isTheirs && door.counting) signOff(draft, door);
  }
}

/** A name that one of tonight's doors has gets a number. */
export function nameDoor(draft: Draft, user: DoorUser, name: string): DoorRow {
  const door = claimDoor(draft, user);
  return saveDoor(draft, { ...door, name: freeName(draft, door.deviceId, name) }, false);
}

/** Records a sign of life that came with no press, without making anyone wait. */
export function noteContact(context: Context, state: VenueState, deviceId: string): void {
  const known = state.doors.get(deviceId);
  if (!known || Math.abs(context.now() - known.lastContactAt) < CONTACT_SAVED_EVERY_MS) return;
  context.writer
    .run(state.venue.id, (draft) => saveDoor(draft, doorOf(draft, deviceId), false))
    .catch((err: unknown) => context.log.warn({ err }, 'Door contact not saved'));
}

export function doorView({ members }: VenueState, door: DoorRow): Door {
  const { deviceId, name, entries, exits } = door;
  const lastContactAt = iso(door.lastContactAt);
  const sensor = members.get(door.userId ?? '')?.passKind === 'sensor' || undefined;
  return { deviceId, name, entries, exits, lastContactAt, counting: door.counting === 1, sensor };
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
    .map((door) => doorView(state, door));
}
