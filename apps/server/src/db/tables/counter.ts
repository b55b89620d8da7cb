import type { EventKind } from '@vqc/models';
import type { Bit } from './bit';

/** The counter's columns of a venue. */
export interface CounterColumns {
  sessionId: string;
  sessionStartedAt: number;
  recountedAt: number | null;
  /** When the newest refused exit since the last reset or recount was made. */
  lastRefusedAt: number | null;
  offeredExits: number;
  historyVersion: number;
}

/** The part of a venue that every press rewrites, and the row that a commit locks. */
export interface CounterRow {
  venueId: string;
  version: number;
  present: number;
  entries: number;
  exits: number;
}

export interface DoorRow {
  venueId: string;
  deviceId: string;
  name: string | null;
  /** In the running session. */
  entries: number;
  exits: number;
  lastContactAt: number;
  counting: Bit;
  /** JSON: for each recent run, its last press's `seq` and time. */
  marks: string;
  version: number;
}

/** Ordered by (`at`, `version`). `at` is from its session's start to just before its end. */
export interface EventRow {
  id: string;
  venueId: string;
  sessionId: string;
  /** Order of arrival. */
  version: number;
  /** When it was made. */
  at: number;
  kind: EventKind;
  /** What was applied. An `out` with 0 is a refused press. For a recount, new count minus old. */
  delta: number;
  /** See `CurveStep`. */
  curveDelta: number;
  /** The live count that the server answered with. */
  presentAfter: number;
  deviceId: string;
  userId: string;
  /** People whose exit was refused, and how many of those may still be offered. */
  refused: number;
  refusedOpen: number;
  undoneAt: number | null;
  /** It arrived a minute or more after it was made, or after a reset or recount. */
  late: Bit;
}

export interface CounterTables {
  counters: CounterRow;
  doors: DoorRow;
  events: EventRow;
}
