import { BOUNDS } from '@vqc/models/limits';
import { NIGHT_PAUSE_MS } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import type { DoorRow } from '../../db/tables';

const sameNames = new Intl.Collator('en', { sensitivity: 'accent' });

/** Only tonight's doors hold on to their names, so that a new phone can be "Front" tomorrow. */
export function isTonights(door: DoorRow, now: number): boolean {
  return door.counting + door.entries + door.exits > 0 || now - door.lastContactAt < NIGHT_PAUSE_MS;
}

export function isNameTaken({ state, now }: Draft, deviceId: string, name: string): boolean {
  return [...state.doors.values()].some(
    (other) =>
      other.deviceId !== deviceId &&
      isTonights(other, now) &&
      sameNames.compare(other.name ?? '', name) === 0,
  );
}

/** The name itself, or else "Front 2", "Front 3"… */
export function freeName(draft: Draft, deviceId: string, wanted: string): string {
  let name = wanted;
  for (let number = 2; isNameTaken(draft, deviceId, name); number += 1) {
    const suffix = ` ${number}`;
    name = [...wanted].slice(0, BOUNDS.doorName.max - suffix.length).join('') + suffix;
  }
  return name;
}
