import type { Correction } from '@vqc/models';
import { NIGHT_PAUSE_MS } from '@vqc/rules';
import type { EventRow } from '../../db/tables';
import type { TimeRange } from '../../domain/curve/event-pages';
import { type CurveEvent, drawnLevel, type Point, peopleOf } from '../../domain/curve/walk';

export const LOGGED_COLUMNS = ['deviceId', 'userId', 'refused', 'late'] as const;
type LoggedEvent = CurveEvent<(typeof LOGGED_COLUMNS)[number]>;

/** One person's presses at one door, with no pause between them. */
export interface Shift extends Pick<EventRow, 'deviceId' | 'userId'> {
  first: number;
  last: number;
  entries: number;
  exits: number;
}

/** What a report tells of a session's events, besides its curve. */
export interface DoorLog {
  /** By device id. */
  shifts: Map<string, Shift[]>;
  /** When its recounts were made, and when its presses were undone, which may be after its end. */
  correctedAt: Record<Correction['kind'], Set<number>>;
  refusedExits: number;
  latePresses: number;
  events: number;
  /** The time up to `until` in which anyone waited, and that time weighted by how full it was. */
  waited: { until: number; ms: number; fullMs: number };
}

export function emptyLog(startedAt: number): DoorLog {
  return {
    shifts: new Map(),
    correctedAt: { undo: new Set(), recount: new Set() },
    refusedExits: 0,
    latePresses: 0,
    events: 0,
    waited: { until: startedAt, ms: 0, fullMs: 0 },
  };
}

function shiftOf({ shifts }: DoorLog, { deviceId, userId, at }: LoggedEvent): Shift {
  const ofDoor = shifts.get(deviceId) ?? [];
  const newest = ofDoor.findLast((shift) => shift.userId === userId);
  if (newest && at - newest.last < NIGHT_PAUSE_MS) return newest;
  const shift = { deviceId, userId, first: at, last: at, entries: 0, exits: 0 };
  shifts.set(deviceId, [...ofDoor, shift]);
  return shift;
}

export function addToLog(log: DoorLog, event: LoggedEvent): void {
  log.events += 1;
  if (event.kind === 'recount') log.correctedAt.recount.add(event.at);
  if (event.kind === 'recount' || event.kind === 'undo') return;
  if (event.undoneAt !== null) log.correctedAt.undo.add(event.undoneAt);
  log.refusedExits += event.refused;
  log.latePresses += event.late;

  const people = peopleOf(event);
  if (people === 0) return;
  const shift = shiftOf(log, event);
  shift.last = event.at;
  shift[people > 0 ? 'entries' : 'exits'] += Math.abs(people);
}

/** Lets time pass at one count. `waits` are the spans with anyone waiting, soonest last, to be popped. */
export function logWaiting({ waited }: DoorLog, waits: TimeRange[], to: number, at: Point): void {
  const from = waited.until;
  waited.until = to;
  // A line that nobody ended outlasts the counting, as does the count left standing.
  const isCounting = to - from < NIGHT_PAUSE_MS;
  for (let wait = waits.at(-1); wait && wait.from < to; wait = waits.at(-1)) {
    const ms = isCounting ? Math.max(0, Math.min(to, wait.to) - Math.max(from, wait.from)) : 0;
    waited.ms += ms;
    if (ms > 0) waited.fullMs += (ms * drawnLevel(at.level)) / at.capacity;
    if (wait.to > to) return;
    waits.pop();
  }
}
