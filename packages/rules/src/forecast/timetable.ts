import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import type { Outlook } from './outlook';
import { NO_TIMES, type TurnTimes } from './times';

/** A press that arrives a minute after it was made is marked late, so older minutes are settled. */
export function forecastInstant(now: number): number {
  return (Math.floor(now / MINUTE_MS) - 1) * MINUTE_MS;
}

/** Counted from the outlook's instant, which is up to two minutes ago. */
const SOONEST_MIN = { turn: 2, lookAgain: 5 };
/** Further off than this, times go by fives. */
const EXACT_WITHIN_MIN = 30;
const CAUTION = { deviations: 1.5, share: 0.8 };

/** When the calls reach this many people. Past the last minute they go on at their average pace. */
function minutesUntil(reach: readonly number[], people: number): number {
  let [low, high] = [0, reach.length - 1];
  const furthest = reach[high] as number;
  if (people > furthest) return (high * people) / furthest;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((reach[middle] as number) < people) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The times for a party, by how many people will have been called from `outlook.at` up to its call. */
export type Timetable = (people: number) => TurnTimes;

export function timetableOf(outlook: Outlook): Timetable {
  const { likely, hasty, trustedMin, clump } = outlook;
  const start = outlook.at / MINUTE_MS;
  const texts = new Map<number, string>();

  function timeIn(minutes: number, round: (value: number) => number): string {
    const step = minutes > EXACT_WITHIN_MIN ? 5 : 1;
    const minute = round((start + minutes) / step) * step;
    const text = texts.get(minute) ?? new Date(minute * MINUTE_MS).toISOString();
    texts.set(minute, text);
    return text;
  }

  return (people) => {
    const turnMin = Math.max(SOONEST_MIN.turn, minutesUntil(likely, people));
    if (turnMin * MINUTE_MS > DAY_MS) return NO_TIMES;
    const withLuck = people - CAUTION.deviations * Math.sqrt(clump * people);
    const awayMin = Math.min(
      trustedMin,
      CAUTION.share * Math.min(turnMin, minutesUntil(hasty, withLuck)),
    );
    return {
      turnAt: timeIn(turnMin, Math.round),
      lookAgainAt: awayMin < SOONEST_MIN.lookAgain ? null : timeIn(awayMin, Math.floor),
    };
  };
}
