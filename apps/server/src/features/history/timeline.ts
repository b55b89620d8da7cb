import { drawnLevel, nextLevel } from '@vqc/rules';
import type { EventRow } from '../../db/tables';
import { eventPages } from '../../domain/curve/event-pages';
import { type Capacities, capacityAt } from './capacities';
import { floorTo, QUARTER_MS } from './clock';
import { CORRECTIONS } from './events';
import type { Scope } from './range';

export interface Flow {
  entries: number;
  exits: number;
}

export interface Figures extends Flow {
  peak: number;
  /** In force when the peak was reached. */
  capacity: number;
}

/** All that the history shows of a stretch of events, from one walk over them. */
export interface Timeline {
  /** The start of `quarters[0]`. */
  origin: number;
  /** Everything before this has been walked. */
  at: number;
  level: number;
  capacity: number;
  quarters: Figures[];
  peak: number;
  peakAt: number | null;
  capacityAtPeak: number;
  overCapacityMs: number;
  mostOver: number;
  firstPressAt: number | null;
  lastPressAt: number | null;
  doors: Map<string, Flow>;
  undos: number;
  recounts: number;
  /** When the newest corrections were made. */
  correctedAt: number[];
  refusedExits: number;
  latePresses: number;
  events: number;
}

const CORRECTIONS_LISTED = 100;
const COLUMNS = [
  'kind',
  'delta',
  'curveDelta',
  'presentAfter',
  'deviceId',
  'refused',
  'undoneAt',
  'late',
] as const;
type Step = Pick<EventRow, (typeof COLUMNS)[number] | 'at'>;

/** What happens between events: a new capacity, or without one a reset. */
interface Turn {
  at: number;
  maxCapacity?: number;
}

export function startTimeline(at: number, level: number, capacities: Capacities): Timeline {
  const capacity = capacityAt(capacities, at);
  return {
    origin: floorTo(at, QUARTER_MS),
    at,
    level,
    capacity,
    quarters: [{ peak: drawnLevel(level), capacity, entries: 0, exits: 0 }],
    peak: 0,
    peakAt: null,
    capacityAtPeak: capacity,
    overCapacityMs: 0,
    mostOver: 0,
    firstPressAt: null,
    lastPressAt: null,
    doors: new Map(),
    undos: 0,
    recounts: 0,
    correctedAt: [],
    refusedExits: 0,
    latePresses: 0,
    events: 0,
  };
}

/** A copy that can be walked further. Only the last quarter can still change. */
export function copyTimeline({ quarters, ...rest }: Timeline): Timeline {
  return {
    ...structuredClone(rest),
    quarters: [...quarters.slice(0, -1), ...structuredClone(quarters.slice(-1))],
  };
}

/** Lets time pass, carrying the count into each new quarter up to the one that holds `through`. */
function pass(line: Timeline, until: number, through = until): Figures {
  const { level, capacity, quarters, origin } = line;
  if (level > capacity) line.overCapacityMs += until - line.at;
  line.at = until;
  while (origin + quarters.length * QUARTER_MS <= through) {
    quarters.push({ peak: drawnLevel(level), capacity, entries: 0, exits: 0 });
  }
  return quarters[quarters.length - 1] as Figures;
}

function noteLevel(line: Timeline, quarter: Figures): void {
  const { capacity } = line;
  const level = drawnLevel(line.level);
  if (level > quarter.peak || (level === quarter.peak && capacity < quarter.capacity)) {
    quarter.peak = level;
    quarter.capacity = capacity;
  }
  if (line.peak === 0) line.capacityAtPeak = capacity;
  if (level > line.peak) {
    line.peak = level;
    line.peakAt = line.at;
    line.capacityAtPeak = capacity;
  }
  line.mostOver = Math.max(line.mostOver, level - capacity);
}

function takeTurn(line: Timeline, { at, maxCapacity }: Turn): void {
  const quarter = pass(line, at);
  if (maxCapacity === undefined) line.level = 0;
  else line.capacity = maxCapacity;
  noteLevel(line, quarter);
}

function takeStep(line: Timeline, step: Step): void {
  const { at, kind, delta } = step;
  const quarter = pass(line, at);
  const before = line.level;
  line.level = nextLevel(before, step);
  noteLevel(line, quarter);

  const corrects = CORRECTIONS.includes(kind);
  const counts = !corrects && delta !== 0 && step.undoneAt === null;
  if (counts || line.level !== before) {
    line.firstPressAt ??= at;
    line.lastPressAt = at;
  }
  if (corrects) {
    line[kind === 'undo' ? 'undos' : 'recounts'] += 1;
    if (line.correctedAt.push(at) > CORRECTIONS_LISTED) line.correctedAt.shift();
    return;
  }
  line.refusedExits += step.refused;
  line.latePresses += step.late;
  if (!counts) return;
  const door = line.doors.get(step.deviceId) ?? { entries: 0, exits: 0 };
  line.doors.set(step.deviceId, door);
  const way = delta > 0 ? 'entries' : 'exits';
  door[way] += Math.abs(delta);
  quarter[way] += Math.abs(delta);
}

/** Walks a timeline on to just before `to`. */
export async function walk(
  { db, venue }: Scope,
  line: Timeline,
  to: number,
  capacities: Capacities,
  resets: number[] = [],
): Promise<Timeline> {
  if (to <= line.at) return line;
  // Soonest last, to be popped. A turn comes before the events of its own millisecond.
  const turns: Turn[] = [...resets.map((at) => ({ at })), ...capacities]
    .filter(({ at }) => at >= line.at && at < to)
    .sort((one, other) => one.at - other.at)
    .reverse();
  function takeTurnsThrough(at: number): void {
    while ((turns.at(-1)?.at ?? to) <= at) takeTurn(line, turns.pop() as Turn);
  }

  for await (const page of eventPages(db, { venueId: venue.id, from: line.at, to }, COLUMNS)) {
    for (const step of page) {
      takeTurnsThrough(step.at);
      takeStep(line, step);
    }
    line.events += page.length;
  }
  takeTurnsThrough(to - 1);
  pass(line, to, to - 1);
  return line;
}

/** The quarters from one time to another as one period. Outside the timeline nobody is inside. */
export function figuresBetween({ origin, quarters }: Timeline, from: number, to: number): Figures {
  const indexAt = (at: number): number => Math.max(0, Math.ceil((at - origin) / QUARTER_MS));
  const first = indexAt(from);
  const { capacity } = quarters[Math.min(first, quarters.length - 1)] as Figures;
  const figures = { peak: 0, capacity, entries: 0, exits: 0 };
  for (const quarter of quarters.slice(first, indexAt(to))) {
    figures.entries += quarter.entries;
    figures.exits += quarter.exits;
    if (quarter.peak <= figures.peak) continue;
    figures.peak = quarter.peak;
    figures.capacity = quarter.capacity;
  }
  return figures;
}

/** The figures of consecutive periods, the last of which ends at `to`. */
export function periodsOf(
  line: Timeline,
  starts: number[],
  to: number,
): (Figures & { from: number; to: number })[] {
  return starts.map((from, index) => {
    const end = starts[index + 1] ?? to;
    return { from, to: end, ...figuresBetween(line, from, end) };
  });
}
