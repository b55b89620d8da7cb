/** A session's running figures. Times are epoch milliseconds. */
export interface Tally {
  present: number;
  entries: number;
  exits: number;
  recountedAt: number | null;
}

export interface Applied {
  tally: Tally;
  /** The part of the change that took effect. */
  delta: number;
}

export const ALREADY_AT_ZERO = { code: 'already_at_zero', message: 'Already at 0' } as const;

/** A recount has already seen the people of any earlier press. */
function move(tally: Tally, delta: number, pressedAt: number): [present: number, delta: number] {
  if (tally.recountedAt !== null && pressedAt < tally.recountedAt) return [tally.present, delta];
  const present = Math.max(0, tally.present + delta);
  return [present, present - tally.present];
}

/** Applies a press made at `at`. A delta of 0 in the result means that it was refused. */
export function applyPress(tally: Tally, asked: number, at: number): Applied {
  const [present, delta] = move(tally, asked, at);
  const entries = tally.entries + Math.max(0, delta);
  const exits = tally.exits + Math.max(0, -delta);
  return { tally: { present, entries, exits, recountedAt: tally.recountedAt }, delta };
}

/** Takes back a press that was made at `pressedAt` and applied as `applied`. */
export function undoPress(tally: Tally, applied: number, pressedAt: number): Applied {
  const [present, delta] = move(tally, 0 - applied, pressedAt);
  const entries = tally.entries - Math.max(0, applied);
  const exits = tally.exits - Math.max(0, -applied);
  return { tally: { present, entries, exits, recountedAt: tally.recountedAt }, delta };
}

export type Fullness = 'free' | 'full' | 'over';

export function fullness(present: number, maxCapacity: number): Fullness {
  if (present > maxCapacity) return 'over';
  return present === maxCapacity ? 'full' : 'free';
}
