import type { InputOf } from '@vqc/models';
import { cleanName, NIGHT_PAUSE_MS } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { Refusal } from '../../core/refusals';
import type { DoorRow } from '../../db/tables';
import { isNameTaken } from '../../domain/count/door-names';
import { claimDoor, type DoorUser, doorOf, saveDoor, signOff } from '../../domain/count/doors';
import { isDoorSilent } from '../../domain/count/silences';

function rename(draft: Draft, door: DoorRow, name: string): void {
  if (name && isNameTaken(draft, door.deviceId, name)) {
    throw new Refusal(409, 'name_taken', `Another door is already called ${name}`, 'name');
  }
  draft.putDoor({ ...door, name: name || null });
}

/**
 * A door whose Counter is open may lose its signal before its first press, so it counts as counting
 * from then. An administrator may only be looking, unless the device is known as a door.
 */
function openCounter(draft: Draft, user: DoorUser): void {
  const { name, marks, signedOffAt } = doorOf(draft, user.deviceId);
  const isDoor = draft.state.members.get(user.userId)?.role === 'staff' || name || marks !== '[]';
  const hasSignedOff = signedOffAt !== null && draft.now - signedOffAt < NIGHT_PAUSE_MS;
  if (isDoor && !hasSignedOff) saveDoor(draft, claimDoor(draft, user), true);
}

/** A door that has counted in this session stays on, since a pocketed phone comes out again. */
function closeCounter(draft: Draft, door: DoorRow): void {
  if (door.counting && door.entries + door.exits === 0) signOff(draft, door);
}

export function changeDoor(draft: Draft, user: DoorUser, change: InputOf<'changeDoor'>): DoorRow {
  const door = (): DoorRow => draft.state.doors.get(user.deviceId) ?? claimDoor(draft, user);
  if (change.name !== undefined) rename(draft, door(), cleanName(change.name));
  if (change.counterOpen === true) openCounter(draft, user);
  if (change.counterOpen === false) closeCounter(draft, door());
  if (change.signOff) {
    // Others dismiss a silent door, and that says nothing of whether its shift is over.
    const signedOffAt = isDoorSilent(door(), draft.now) ? null : draft.now;
    signOff(draft, { ...door(), signedOffAt });
  }
  return door();
}
