import type { Draft } from '../../core/draft';
import type { VenueState } from '../../core/venue-state';
import { countSetAt, ledgerNow } from './sessions';
import { lowsOf, readStretch, type Stretch } from './stretch';

/** The session's entries as a commit left them. None of those is dated after `at`. */
interface Checkpoint {
  at: number;
  entries: number;
}

/** A stretch that a commit's presses are working through, oldest first. */
interface Walk extends Stretch {
  lows: number[];
  /** The time reached, and how many steps lie behind it. */
  at: number;
  passed: number;
  /** What those presses have added to the count. */
  added: number;
}

const CHECKPOINTS_KEPT = 256;

const recent = new WeakMap<VenueState, { historyVersion: number; checkpoints: Checkpoint[] }>();
const walks = new WeakMap<Draft, Walk>();

function checkpointsOf({ state, venue: { historyVersion } }: Draft): Checkpoint[] {
  const known = recent.get(state);
  if (known?.historyVersion === historyVersion) return known.checkpoints;
  const checkpoints: Checkpoint[] = [];
  recent.set(state, { historyVersion, checkpoints });
  return checkpoints;
}

/** Call it as each commit ends. */
export function keepCheckpoint(draft: Draft): void {
  const checkpoints = checkpointsOf(draft);
  const { entries } = draft.state.counter;
  if (checkpoints.at(-1)?.entries === entries) return;
  if (checkpoints.push({ at: ledgerNow(draft), entries }) > CHECKPOINTS_KEPT) checkpoints.shift();
}

/** Nearly every exit is moments old, and the few who came in since cannot change its answer. */
function coverFromMemory(draft: Draft, at: number, people: number): number | undefined {
  const checkpoint = checkpointsOf(draft).findLast((each) => each.at <= at);
  if (!checkpoint || at < countSetAt(draft)) return undefined;
  const { present, entries } = draft.state.counter;
  const cameSince = entries - checkpoint.entries;
  if (cameSince === 0) return Math.min(people, present);
  return present - cameSince >= people ? people : undefined;
}

function walkTo(draft: Draft, at: number): Walk | undefined {
  const walk = walks.get(draft);
  if (!walk || at < walk.at || at >= walk.to) return undefined;
  while ((walk.steps[walk.passed]?.at ?? Infinity) <= at) walk.passed += 1;
  walk.at = at;
  return walk;
}

async function startWalk(draft: Draft, at: number): Promise<Walk> {
  const stretch = await readStretch(draft, { at });
  const walk = { ...stretch, lows: lowsOf(stretch), at, passed: 0, added: 0 };
  walks.set(draft, walk);
  return walk;
}

/** How many of `people` can have left at a time, without the count going below 0 then or since. */
export async function coveredExits(draft: Draft, at: number, people: number): Promise<number> {
  const known = coverFromMemory(draft, at, people);
  if (known !== undefined) return known;
  const { lows, passed, added } = walkTo(draft, at) ?? (await startWalk(draft, at));
  return Math.max(0, Math.min(people, Number(lows[passed]) + added));
}

/** Keeps the cover true after a press. */
export function moveCover(draft: Draft, at: number, delta: number): void {
  const walk = walkTo(draft, at);
  if (walk) walk.added += delta;
  else walks.delete(draft);
}

/** For any other change to the count. */
export function forgetCover(draft: Draft): void {
  walks.delete(draft);
  recent.delete(draft.state);
}
