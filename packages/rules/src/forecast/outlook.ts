import { MINUTE_MS } from '@vqc/models/limits';
import { mean, quantile, sum } from '../averages';
import { plausibleStays } from './fit';
import { givingUpOf, type Habits, habitsOf } from './habits';
import { type Night, wasCalled } from './night';
import { crowdOf, HORIZON_MIN, projectCalls } from './project';
import type { Stays } from './stays';

/** How far down the line the calls will have reached, in people, at each minute from `at`. */
export interface Outlook {
  at: number;
  likely: number[];
  /** If everything goes as fast as it plausibly can. */
  hasty: number[];
  /** The longest that anyone may be sent away, on what has been seen so far. */
  trustedMin: number;
  /** The size of the party that the average person is in. */
  clump: number;
}

/** A night, and what it has shown of its guests and its staff. */
export interface FittedNight extends Night {
  openMin: number;
  clump: number;
  habits: Habits;
  stays: Stays[];
}

const FUTURES = 11;
const LEAST_OPEN_MIN = 5;

/** Drops the quiet before the doors opened, and lets in at the start whoever no press accounts for. */
function sinceOpening(night: Night): Night {
  const { traffic, present } = night;
  const unexplained = Math.max(0, present + sum(traffic.exits) - sum(traffic.entries));
  const strays = (sum(traffic.entries) + sum(traffic.exits)) / 500;
  let passed = 0;
  const start = traffic.entries.findIndex((entries, minute) => {
    passed += entries + (traffic.exits[minute] ?? 0);
    return passed > strays;
  });
  if (start < 0) return { ...night, traffic: { entries: [], exits: [] } };
  const before = sum(traffic.entries.slice(0, start + 1)) - sum(traffic.exits.slice(0, start));
  const entries = [Math.max(0, before + unexplained), ...traffic.entries.slice(start + 1)];
  return { ...night, traffic: { entries, exits: traffic.exits.slice(start) } };
}

/** More no-shows, no room left uncalled, and doors that speed up. */
function hurried(habits: Habits, openMin: number): Habits {
  const { comeShare, evidence, doorPace } = habits.turnout;
  const doubt = Math.sqrt((comeShare * (1 - comeShare)) / evidence);
  return {
    ...habits,
    turnout: { ...habits.turnout, comeShare: Math.max(0, comeShare - doubt) },
    slack: Math.min(0, habits.slack),
    lagMin: Math.min(0, habits.lagMin),
    pace: Math.max(habits.pace, doorPace) * (1.25 + 4 / openMin),
  };
}

/** Each call reaches further down the line as it is now, the more of those ahead have given up. */
function reachOf(calls: readonly number[], givingUp: number): number[] {
  const reach = [0];
  for (const [minute, people] of calls.entries()) {
    reach.push((reach[minute] ?? 0) + people * Math.exp(givingUp * minute));
  }
  return reach;
}

/** Null when there is too little to go on. */
export function fitNight(whole: Night): FittedNight | null {
  const night = sinceOpening(whole);
  const { at, tickets, traffic } = night;
  const firstCallAt = tickets.filter(wasCalled).reduce((min, it) => Math.min(min, it.calledAt), at);
  const openMin = Math.max(traffic.entries.length, (at - firstCallAt) / MINUTE_MS);
  const partySize = mean(tickets.map((ticket) => ticket.partySize)) ?? 1;
  const habits = openMin >= LEAST_OPEN_MIN && habitsOf(night, partySize);
  if (!habits) return null;

  const clump = (mean(tickets.map((ticket) => ticket.partySize ** 2)) ?? 1) / partySize;
  return { ...night, openMin, clump, habits, stays: plausibleStays(traffic, clump, FUTURES) };
}

export function outlookOf(night: FittedNight): Outlook {
  const { at, openMin, clump, habits } = night;
  const crowds = night.stays.map((stays) => crowdOf(night, stays));
  const givingUp = givingUpOf(night);
  function across(ways: Habits, share: number): number[] {
    const futures = crowds.map((it) => reachOf(projectCalls(night, it.copy(), ways), givingUp));
    return Array.from({ length: HORIZON_MIN + 1 }, (_, minute) => {
      const reached = futures.map((reach) => reach[minute] ?? 0);
      return quantile(reached, share) ?? 0;
    });
  }
  return {
    at,
    likely: across(habits, 0.5),
    hasty: across(hurried(habits, openMin), 1),
    trustedMin: 2 * openMin,
    clump,
  };
}
