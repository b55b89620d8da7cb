import type { Bit } from './bit';
import type { CounterColumns } from './counter';
import type { LineColumns } from './line';
import type { HistoryColumns } from './sessions';

export interface VenueRow extends CounterColumns, LineColumns, HistoryColumns {
  id: string;
  name: string;
  maxCapacity: number;
  groupSize: number;
  arrivalWindowMin: number;
  timeZone: string;
  dayStartHour: number;
  maxPartySize: number;
  dailyClose: Bit;
  joinCode: string;
  boardKey: string;
  /** The user whose plan the venue has. */
  holderId: string;
  createdAt: number;
}

export interface CapacityRow {
  venueId: string;
  /** When it took effect. The first one also holds for anything earlier. */
  at: number;
  maxCapacity: number;
}
