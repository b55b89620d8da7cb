import type { EventKind } from '@vqc/models';
import type { Bit } from './bit';

/** The counter's columns of a venue. */
export interface CounterColumns {
  sessionId: string;
  sessionStartedAt: number;
  recountedAt: number | null;
  /** When an exit was last refused. Only a change from before then can make room for one. */
  lastRefusedAt: number | null;
  offeredExits: number;
  /** How many of those are from before the last reset or recount, and when the oldest was made. */
  offeredPastExits: number;
  offeredSince: number | null;
  /** The last press before a pause, while "Start a new night?" waits for its answer. */
  pausedAt: number | null;
  /** When that was last answered with no. */
  pauseKeptAt: number | null;
  /** After a yes: a late press from before this time is still last night's. */
  lastNightUntil: number | null;
  /** When a pause may have begun, or a door's time may be up. */
  reviewAt: number | null;
  /** The last daily close, and the next. */
  closedAt: number | null;
  closesAt: number | null;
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
  /** The member or pass that last used it. */
  userId: string | null;
  name: string | null;
  /** In the running session. */
  entries: number;
  exits: number;
  lastContactAt: number;
  counting: Bit;
  /** When its own shift was ended. An open Counter does not sign it on again that night. */
  signedOffAt: number | null;
  /** JSON: for each recent run, its last press's `seq` and time. */
  marks: string;
  version: number;
}

/** A time in which a counting door was not heard. */
export interface SilenceRow {
  venueId: string;
  deviceId: string;
  from: number;
  to: number;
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
  /** The live count that the server answered with. For a recount, the number that it set. */
  presentAfter: number;
  deviceId: string;
  userId: string;
  /** People whose exit was refused, and how many of those may still be offered. */
  refused: number;
  refusedOpen: number;
  /** How many of them were let through at first, and refused when the past was corrected. */
  refusedLater?: number | null;
  undoneAt: number | null;
  /** It arrived a minute or more after it was made, or after a reset, a recount or its pass's end. */
  late: Bit;
}
