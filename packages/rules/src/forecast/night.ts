import type { Calling } from '@vqc/models';
import type { Summons } from '../calling';
import type { Traffic } from './stays';

/** A ticket that has stopped waiting: it was called, or it ended before its call. */
export interface PastTicket extends Omit<Summons, 'calledAt'> {
  joinedAt: number;
  calledAt: number | null;
}

export function wasCalled(ticket: PastTicket): ticket is PastTicket & Summons {
  return ticket.calledAt !== null;
}

/** All that a forecast is made from: a venue as it stood at one instant. */
export interface Night {
  at: number;
  /** By the minute, up to `at`. */
  traffic: Traffic;
  present: number;
  maxCapacity: number;
  groupSize: number;
  arrivalWindowMin: number;
  calling: Calling;
  /** The newest that had stopped waiting by `at`, as they were then. */
  tickets: readonly PastTicket[];
  /** When the party at the front of the line joined. */
  waitingSince: number | null;
}
