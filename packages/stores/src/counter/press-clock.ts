import { CLOCK_SLACK_MS, type ClockReading } from '@vqc/api';
import { BOUNDS, MINUTE_MS } from '@vqc/models/limits';

/** One moment on every clock that a device has, each of which can mislead in its own way. */
export interface Moment {
  /** On the server's clock, but never before what the device had already seen or made. */
  at: number;
  wall: number;
  /** Null for a moment of another launch. */
  tick: number | null;
  /** The server's clock as the device read it, where that is not `at`. */
  read?: number;
  sure?: boolean;
  doubtMs?: number;
  /** The server's last word, which it certainly follows. */
  after?: number;
}

export interface Dating {
  ageMs: number;
  madeAtMs: number;
}

/** For a launch that never heard the server, and went by what an earlier one had stored. */
const STORED_OFFSET_DOUBT_MS = 5 * MINUTE_MS;

function agree(one: number, other: number): boolean {
  return Math.abs(one - other) <= CLOCK_SLACK_MS;
}

export function momentOf(clock: ClockReading, after: number, previous?: Moment): Moment {
  // Presses of different launches are put in order by time alone, so they must not share one.
  const earliest = previous ? previous.at + Number(previous.tick === null) : 0;
  const at = Math.max(clock.at, after, earliest);
  return { ...clock, at, after, ...(!agree(at, clock.at) && { read: clock.at, sure: false }) };
}

/** The device has neither slept nor had its clock set since. */
function isSteadySince(made: Moment, now: ClockReading): boolean {
  return made.tick !== null && agree(now.wall - made.wall, now.tick - made.tick);
}

/** A moment can be dated when two of these hold. */
export function needsFreshClock(made: Moment, now: ClockReading): boolean {
  return [made.sure, now.sure, isSteadySince(made, now)].filter(Boolean).length < 2;
}

/**
 * If the device's clock was set after the moment, its reading holds. If it was set before, its age
 * on that clock does. Mostly only one of them falls between the server's last word and `latest`.
 */
function likeliestTime(made: Moment, now: ClockReading, latest: number): number {
  const { read = made.at, after = 0, doubtMs = STORED_OFFSET_DOUBT_MS } = made;
  const earliest = after <= latest + CLOCK_SLACK_MS ? after : 0;
  const byAge = now.at - (now.wall - made.wall);
  const possible = [read, byAge].filter(
    (at) => earliest - CLOCK_SLACK_MS <= at && at <= latest + CLOCK_SLACK_MS,
  );
  if (possible.length === 0) return (made.tick === null && earliest) || latest;
  // A stalled answer explains the difference, with no need for any clock to have been set.
  if (possible.includes(byAge) && Math.abs(byAge - read) <= doubtMs) return byAge;
  const likeliest = Math.min(...possible);
  const isReadRight = made.sure || agree(read, latest) || agree(read, likeliest);
  return isReadRight && possible.includes(read) ? read : likeliest;
}

export function datingOf(made: Moment, now: ClockReading): Dating {
  const ticked = made.tick === null ? 0 : Math.floor(now.tick - made.tick);
  const latest = now.at - ticked;
  if (isSteadySince(made, now)) {
    return { ageMs: ticked, madeAtMs: made.sure || agree(made.at, latest) ? made.at : latest };
  }
  const madeAtMs = Math.max(0, likeliestTime(made, now, latest));
  // The server dates nothing later than its age allows, so that is the least that any clock gives.
  const ageMs = Math.min(BOUNDS.pressAgeMs.max, now.at - madeAtMs, now.wall - made.wall);
  return { ageMs: Math.max(ticked, ageMs), madeAtMs };
}
