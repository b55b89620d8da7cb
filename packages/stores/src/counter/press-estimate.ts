import type { Count } from '@vqc/models';
import { applyPress, type Tally, undoPress } from '@vqc/rules';
import type { Moment } from './press-clock';

/** A press that can be taken back. */
export interface Undoable {
  id: string;
  /** What the server applied, or until it answers, what was asked. */
  delta: number;
  at: number;
}

/** A press or an undo that the server has not answered for. */
export type PendingPress = Moment & { id: string; run: string; seq: number } & PressAction;
export type PressAction = { delta: number; undoes?: undefined } | { undoes: Undoable };

/** The server's count, plus those of this device's presses that it does not include yet. */
export function estimate(count: Count, pending: readonly PendingPress[]): Tally {
  const sessionStartedAt = Date.parse(count.sessionStartedAt);
  let tally: Tally = {
    present: count.present,
    entries: count.sessionEntries,
    exits: count.sessionExits,
    recountedAt: count.recountedAt === null ? null : Date.parse(count.recountedAt),
  };
  // A minus near 0 applies less than it asked, and its undo gives back only that.
  const clipped = new Map<string, number>();

  for (const press of pending) {
    if (press.seq <= (count.marks[press.run] ?? 0)) continue;
    if ((press.undoes ?? press).at < sessionStartedAt) continue;
    if (press.undoes) {
      const { id, delta, at } = press.undoes;
      tally = undoPress(tally, clipped.get(id) ?? delta, at).tally;
      continue;
    }
    const applied = applyPress(tally, press.delta, press.at);
    if (applied.delta !== press.delta) clipped.set(press.id, applied.delta);
    tally = applied.tally;
  }
  return tally;
}

/** Judged by the capacity that holds now, so that lowering it is no crossing. */
export function crossesCapacity(before: number, after: number, maxCapacity: number): boolean {
  return before <= maxCapacity && after > maxCapacity;
}
