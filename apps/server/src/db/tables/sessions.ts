import type { Role } from '@vqc/models';
import type { Bit } from './bit';

/** The history's columns of a venue. */
export interface HistoryColumns {
  /** The rows of `quarters` are complete and true up to this time. Later ones are not read. */
  summedTo: number;
}

/** What an ended session's curve says of its night. */
export interface NightColumns {
  openedAt: number;
  closedAt: number;
  capacity: number;
  overCapacityMs: number;
  mostOver: number;
}

/** The running session has a row too, with no `endedAt`; its totals are in `counters` until then. */
export interface SessionRow extends Record<keyof NightColumns, number | null> {
  id: string;
  venueId: string;
  startedAt: number;
  endedAt: number | null;
  entries: number;
  exits: number;
  peak: number;
  presentAtEnd: number;
  recountedAt: number | null;
  resetBy: string | null;
  amended: Bit;
  name: string | null;
  note: string | null;
  /** The role of whoever wrote the note. */
  noteRole: Role | null;
}

/** The sums of a quarter hour in which the curve moved, or of a part of one. A reset begins a row. */
export interface QuarterRow {
  venueId: string;
  /** The times of its first and last step. */
  at: number;
  lastAt: number;
  entries: number;
  exits: number;
  /** The highest count after any of its steps, and the capacity then. */
  peak: number;
  capacity: number;
  /** The running sum after its last step. */
  level: number;
}

/** Who struck out a recount, and why. The recount's own `undoneAt` is set too. */
export interface StrikeRow {
  venueId: string;
  eventId: string;
  at: number;
  userId: string;
  reason: string;
}
