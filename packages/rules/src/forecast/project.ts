import { MINUTE_MS } from '@vqc/models/limits';
import { peopleIn } from '../calling';
import type { Habits } from './habits';
import { type Night, wasCalled } from './night';
import { Crowd, leavingChances, type Stays } from './stays';

export const HORIZON_MIN = 240;

/** Who is inside now, if people stay like this. */
export function crowdOf({ traffic, present }: Night, stays: Stays): Crowd {
  const crowd = new Crowd(leavingChances(stays, 1, traffic.entries.length + HORIZON_MIN));
  for (const [minute, entries] of traffic.entries.entries()) {
    crowd.replay(entries, traffic.exits[minute] ?? 0);
  }
  crowd.scaleTo(present);
  return crowd;
}

/** Shares people between the two whole minutes around a time. */
function schedule(byMinute: Float64Array, minute: number, people: number): void {
  const before = Math.floor(minute);
  if (before + 1 >= byMinute.length) return;
  byMinute[before] = (byMinute[before] ?? 0) + people * (before + 1 - minute);
  byMinute[before + 1] = (byMinute[before + 1] ?? 0) + people * (minute - before);
}

/** Plays the night forward, and returns how many people are called in each coming minute. */
export function projectCalls(night: Night, crowd: Crowd, habits: Habits): number[] {
  const { comeShare, walkMin, coming } = habits.turnout;
  const arriving = new Float64Array(HORIZON_MIN);
  const lapsing = new Float64Array(HORIZON_MIN);

  const calledNow = night.tickets.filter(wasCalled).filter(({ endedAt }) => endedAt === null);
  let called = peopleIn(calledNow);
  schedule(arriving, walkMin / 2, coming);
  for (const { calledAt, partySize } of calledNow) {
    const leftMin = habits.lapseMin - (night.at - calledAt) / MINUTE_MS;
    schedule(lapsing, Math.max(0, leftMin), partySize * (1 - coming / called));
  }

  let atDoor = 0;
  let exits = 0;
  return Array.from({ length: HORIZON_MIN }, (_, minute) => {
    atDoor += arriving[minute] ?? 0;
    const free = Math.max(0, night.maxCapacity - crowd.size + exits);
    const entries = night.calling === 'ahead' ? Math.min(atDoor, free) : atDoor;
    atDoor -= entries;
    called -= entries + (lapsing[minute] ?? 0);
    exits = crowd.advance(entries);

    const room = night.maxCapacity - crowd.size - called - habits.slack - habits.lagMin * exits;
    const calls = habits.limit === 'calls' ? habits.pace : Math.max(0, Math.min(habits.pace, room));
    called += calls;
    schedule(arriving, minute + Math.max(1, walkMin), calls * comeShare);
    schedule(lapsing, minute + Math.max(1, habits.lapseMin), calls * (1 - comeShare));
    return calls;
  });
}
