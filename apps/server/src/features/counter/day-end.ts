import { addDays, venueDay } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { signOff } from '../../domain/count/doors';
import { dayStart } from '../../domain/curve/clock';
import { endSession } from './end-session';
import { eventTime } from './moments';

export function nextDayStart({ venue }: Draft, at: number): number {
  return dayStart(addDays(venueDay(at, venue), 1), venue);
}

function firstPressAt(draft: Draft): Promise<number> {
  return eventTime(draft, '>', draft.venue.sessionStartedAt - 1);
}

/** The counter's part of the daily close. A day with no presses makes no record. */
export async function closeCount(draft: Draft, at: number): Promise<void> {
  if ((await firstPressAt(draft)) < at) await endSession(draft, at, null);
  for (const door of draft.state.doors.values()) if (door.counting) signOff(draft, door);
}

/** Gives a record to each day that seemed to have no presses when it was closed. */
export async function closeLateDays(draft: Draft, closedAt: number): Promise<void> {
  for (let first = await firstPressAt(draft); first < closedAt; first = await firstPressAt(draft)) {
    await endSession(draft, Math.min(closedAt, nextDayStart(draft, first)), null);
  }
}
