/** Something that really happened at a door, at its true time. */
export type Deed = { at: number } & ({ delta: number } | { present: number } | { ends: true });

export interface Night {
  entries: number;
  exits: number;
  present: number;
}

/** What one clicker would have shown, had everything been done on it. The last night is running. */
export function trueTally(deeds: Deed[]): Night[] {
  const nights: Night[] = [];
  let night: Night = { entries: 0, exits: 0, present: 0 };
  for (const deed of deeds.toSorted((a, b) => a.at - b.at)) {
    if ('ends' in deed) {
      nights.push(night);
      night = { entries: 0, exits: 0, present: 0 };
    } else if ('present' in deed) night.present = deed.present;
    else {
      const people = Math.max(deed.delta, -night.present);
      night[people > 0 ? 'entries' : 'exits'] += Math.abs(people);
      night.present += people;
    }
  }
  return [...nights, night];
}
