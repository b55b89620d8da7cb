import type { Marks } from '@vqc/models';
import type { DoorRow } from '../../db/tables';

type Mark = [seq: number, at: number];
/** For each run, oldest first: its last press that the server has answered, and that one's time. */
export type Runs = Map<string, Mark>;

const RUNS_KEPT = 16;

export function readRuns(door: DoorRow | undefined): Runs {
  return new Map(door && JSON.parse(door.marks));
}

export function storeRuns(runs: Runs): string {
  return JSON.stringify([...runs].slice(-RUNS_KEPT));
}

/**
 * Raises a run's mark and dates its press. Requests differ in how long they travel, so a press is
 * never dated before the one that it followed, unless a wrong clock put that one in the future.
 */
export function advanceRun(runs: Runs, run: string, [seq, at]: Mark, now: number): number {
  const [lastSeq, lastAt] = runs.get(run) ?? [0, at];
  if (seq <= lastSeq) return at;
  const dated = lastAt > now ? at : Math.max(at, lastAt);
  runs.delete(run);
  runs.set(run, [seq, dated]);
  return dated;
}

export function marksView(door: DoorRow | undefined): Marks {
  return Object.fromEntries([...readRuns(door)].map(([run, [seq]]) => [run, seq]));
}
