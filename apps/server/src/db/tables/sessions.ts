import type { Bit } from './bit';

/** The running session has a row too, with no `endedAt`; its totals are in `counters` until then. */
export interface SessionRow {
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
}

export interface SessionTables {
  sessions: SessionRow;
}
