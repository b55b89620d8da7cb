import { MINUTE_MS } from '@vqc/models/limits';
import { mean, quantile, sum } from '../averages';
import { peopleIn, type Summons, type Turnout, turnoutOf } from '../calling';
import { type Night, wasCalled } from './night';

/** How this venue turns room into calls. Counts are of people, and times in minutes. */
export interface Habits {
  turnout: Turnout;
  /** How long the place of someone who never comes stays taken. */
  lapseMin: number;
  /** The room that is left uncalled: so many people, and the exits of so many minutes. */
  slack: number;
  lagMin: number;
  /** The most who are called in a minute. */
  pace: number;
  /** What holds the line up. With `calls`, they go on whatever the count says. */
  limit: 'room' | 'doors' | 'calls';
}

interface Minute {
  room: number;
  exits: number;
  hadLine: boolean;
}

const RECENT_MIN = 30;
const ROUND_MS = MINUTE_MS / 2;
const USUAL = { pace: 20, byHandLagMin: 2.5 };

/** How things stood at the end of each recent minute, oldest first. */
function recentMinutes({ at, traffic, tickets, ...night }: Night): Minute[] {
  const minutes: Minute[] = [];
  let { present } = night;
  for (let ago = 0; ago < Math.min(RECENT_MIN, traffic.exits.length); ago += 1) {
    const then = at - ago * MINUTE_MS;
    let room = night.maxCapacity - present;
    let hadLine = (night.waitingSince ?? at) < then;
    for (const { joinedAt, calledAt, endedAt, partySize } of tickets) {
      if (joinedAt >= then || (endedAt ?? at) < then) continue;
      if (calledAt !== null && calledAt < then) room -= partySize;
      else hadLine = true;
    }
    const exits = traffic.exits.at(-1 - ago) ?? 0;
    minutes.unshift({ room, exits, hadLine });
    present += exits - (traffic.entries.at(-1 - ago) ?? 0);
  }
  return minutes;
}

/** People called a minute, from round to round. One gap far longer than the rest was a pause. */
function paceOfCalls(called: readonly Summons[], at: number): number | undefined {
  const recent = called.filter(({ calledAt }) => calledAt >= at - RECENT_MIN * MINUTE_MS);
  const [first = at, ...later] = recent.map(({ calledAt }) => calledAt).sort((a, b) => a - b);
  const people = peopleIn(recent.filter(({ calledAt }) => calledAt >= first + ROUND_MS));
  if (people === 0) return undefined;
  const gaps = later.map((time, index) => time - (later[index - 1] ?? first));
  const [longest = 0, next = 0] = gaps.sort((a, b) => b - a);
  const pause = longest > 3 * next && sum(gaps) - longest > 2 * MINUTE_MS ? longest - next : 0;
  return (people * MINUTE_MS) / (sum(gaps) - pause);
}

/** Null when there is room, and nothing yet shows how fast staff will fill it. */
export function habitsOf(night: Night, partySize: number): Habits | null {
  const { calling, maxCapacity } = night;
  const called = night.tickets.filter(wasCalled);
  const turnout = turnoutOf(called);
  const lapses = called.flatMap(({ calledAt, arrivedAt, endedAt }) =>
    arrivedAt === null && endedAt !== null ? (endedAt - calledAt) / MINUTE_MS : [],
  );
  const lapseMin = mean([...lapses, night.arrivalWindowMin]) as number;
  const { comeShare, walkMin, doorPace } = turnout;
  const lagMin = {
    hand: USUAL.byHandLagMin,
    auto: 0,
    ahead: -walkMin - (lapseMin * (1 - comeShare)) / comeShare,
  }[calling];

  const group = Math.min(maxCapacity, night.groupSize * partySize);
  const minutes = recentMinutes(night);
  const firstFull = minutes.findIndex(({ room, exits }) => room < group + exits + maxCapacity / 50);
  const full = firstFull < 0 ? [] : minutes.slice(firstFull).filter(({ hadLine }) => hadLine);
  const exitsPerMin = mean(full.map(({ exits }) => exits)) ?? 0;
  const usualSlack = calling === 'ahead' ? 0 : (group - 1) / 2;
  const rooms = full.map(({ room }) => room - lagMin * exitsPerMin);
  const slack = exitsPerMin * full.length > 2 * group ? quantile(rooms, 0.5) : undefined;
  const shared = { turnout, lapseMin, lagMin, slack: slack ?? usualSlack };

  const pace = paceOfCalls(called, night.at);
  const isOverfull = night.present > 1.1 * maxCapacity + group;
  if (pace && isOverfull && calling === 'hand') return { ...shared, pace, limit: 'calls' };
  const isWaiting = minutes.at(-1)?.hadLine ?? false;
  if (firstFull >= 0 || (calling !== 'hand' && !isWaiting)) {
    const most = Math.max(USUAL.pace, doorPace / comeShare, 2 * (pace ?? 0));
    return { ...shared, pace: most, limit: 'room' };
  }
  return pace ? { ...shared, pace, limit: 'doors' } : null;
}

/** The share of the waiting who give up each minute. */
export function givingUpOf({ tickets }: Night): number {
  const waitedMs = sum(tickets.map((it) => (it.calledAt ?? it.endedAt ?? 0) - it.joinedAt));
  const gaveUp = tickets.filter(({ calledAt }) => calledAt === null).length;
  // The extra minutes keep one early leaver from emptying the line.
  return gaveUp / (Math.max(0, waitedMs) / MINUTE_MS + 600);
}
