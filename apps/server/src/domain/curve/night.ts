import { HOUR_MS } from '@vqc/models/limits';
import { NIGHT_PAUSE_MS } from '@vqc/rules';
import type { NightColumns } from '../../db/tables';
import { type Point, peopleOf, type Step, setsCount } from './walk';

/** A reset this soon after the last press comes from someone who is still at the door. */
const PROMPT_RESET_MS = HOUR_MS;
/** In people: a spell is a few stray presses up to the first, and can be up to the second. */
const STRAY = { always: 5, atMost: 25 };

/** Presses and recounts with no pause between them. */
interface Spell {
  first: number;
  last: number;
  raised: number;
  exits: number;
}

/** Time above one capacity. A new spell begins another, so that strays can be left out. */
interface Excess {
  from: number;
  to: number | null;
  most: number;
  capacity: number;
}

export interface Activity {
  spells: Spell[];
  excesses: Excess[];
}

export interface NightBreach extends Excess {
  to: number;
  mostOver: number;
  countingStopped: boolean;
}

export interface Night extends NightColumns {
  breaches: NightBreach[];
}

/** Returns whether the step begins a spell. */
function noteSpell(spells: Spell[], step: Step, change: number): boolean {
  const people = peopleOf(step);
  if (step.kind === 'reset' || (change === 0 && people === 0 && !setsCount(step))) return false;
  const newest = spells.at(-1);
  const begins = !newest || step.at - newest.last >= NIGHT_PAUSE_MS;
  const spell = begins ? { first: step.at, last: step.at, raised: 0, exits: 0 } : newest;
  if (begins) spells.push(spell);
  spell.last = step.at;
  spell.raised += Math.max(0, change);
  spell.exits += Math.max(0, -people);
  return begins;
}

export function noteActivity(activity: Activity, step: Step, point: Point, change: number): void {
  const { level, capacity } = point;
  const beginsSpell = noteSpell(activity.spells, step, change);
  const newest = activity.excesses.at(-1);
  if (newest?.to === null) {
    if (level > capacity && capacity === newest.capacity && !beginsSpell) {
      newest.most = Math.max(newest.most, level);
      return;
    }
    newest.to = step.at;
  }
  if (level > capacity) activity.excesses.push({ from: step.at, to: null, most: level, capacity });
}

function withoutStrays(spells: Spell[]): Spell[] {
  const sizeOf = ({ raised, exits }: Spell): number => Math.max(raised, exits);
  const busiest = Math.max(...spells.map(sizeOf));
  return spells.filter((spell) => {
    const size = sizeOf(spell);
    if (size === busiest || size > STRAY.atMost) return true;
    return size > STRAY.always ? size >= busiest / 10 : size > busiest / 2;
  });
}

/** Joins the excesses that follow on from one another. One with no end lasts to `overUntil`. */
function breachesOf(excesses: Excess[], closedAt: number, overUntil: number): NightBreach[] {
  const breaches: NightBreach[] = [];
  for (const { from, to, most, capacity } of excesses) {
    const ending = {
      to: Math.min(to ?? overUntil, closedAt),
      countingStopped: (to ?? overUntil) > closedAt,
    };
    const worst = { capacity, mostOver: most - capacity };
    const before = breaches.at(-1);
    if (before?.to === from) {
      Object.assign(before, ending, worst.mostOver > before.mostOver && worst);
      before.most = Math.max(before.most, most);
    } else breaches.push({ from, most, ...worst, ...ending });
  }
  return breaches;
}

/**
 * The stretch in which a session was really counting, and its time over capacity within that. A count
 * left standing after the last press says nothing of who was inside.
 */
export function nightOf(
  curve: Activity & { to: number; capacityAtPeak: number },
  state: 'ended' | 'running',
): Night {
  const counting = withoutStrays(curve.spells);
  const openedAt = counting[0]?.first ?? curve.to;
  const lastPressAt = counting.at(-1)?.last ?? curve.to;
  const excesses: Excess[] = [];
  for (const excess of curve.excesses) {
    const { from } = excess;
    const goesOn = from === excesses.at(-1)?.to && from - lastPressAt < NIGHT_PAUSE_MS;
    if (from >= openedAt && (from <= lastPressAt || goesOn)) excesses.push(excess);
  }

  // An excess outlasts the last press if it soon ends by itself: by a new capacity, or the reset.
  const last = excesses.at(-1);
  const overUntil = last ? Math.max(lastPressAt, last.to ?? curve.to) : lastPressAt;
  const soonMs = last?.to === null && state === 'ended' ? PROMPT_RESET_MS : NIGHT_PAUSE_MS;
  const closedAt = overUntil - lastPressAt < soonMs ? overUntil : lastPressAt;

  const counted = excesses.filter(({ from }) => from <= closedAt);
  const breaches = breachesOf(counted, closedAt, state === 'ended' ? Infinity : curve.to);
  const { capacity, mostOver } = breaches.reduce(
    (worst, breach) => (breach.mostOver > worst.mostOver ? breach : worst),
    { capacity: curve.capacityAtPeak, mostOver: 0 },
  );
  const overCapacityMs = breaches.reduce((sum, { from, to }) => sum + to - from, 0);
  return { openedAt, closedAt, capacity, overCapacityMs, mostOver, breaches };
}
