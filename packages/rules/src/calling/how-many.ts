import { thoseWhoFit } from '../line';
import { peopleIn, type Turnout } from './turnout';

interface Party {
  partySize: number;
}

/** For each minute of the arrival window, and at most: what even a slow door gets through. */
const HANDFUL = { perMin: 3, most: 40 };
/** The same for a usual door, with more for each minute that even the quickest guest takes. */
const OPENING = { perMin: 8, most: 70, perMinAway: 20 };
/** The minutes of scanning that give a rough pace, and one to go by alone. */
const PACE_KNOWN_MIN = { roughly: 2, well: 5 };
/** A short wait at the door keeps it busy, and shows whether it could go faster. */
const DOOR_WAIT_MIN = { least: 0.35, most: 1.25 };
/** A large group is split once the doors have room for this many, or they would stand idle. */
const WORTH_A_CALL = 10;

/** A party larger than the empty venue. Automatic calling passes over it, so staff must be told. */
export function neverFits(party: Party, maxCapacity: number): boolean {
  return party.partySize > maxCapacity;
}

/** So few people that they may be called whatever the doors' pace. */
export function handful(arrivalWindowMin: number): number {
  return Math.min(HANDFUL.most, HANDFUL.perMin * arrivalWindowMin);
}

function comingAtOpening(turnout: Turnout, arrivalWindowMin: number): number {
  const { doorPace, quickestMin, scanningMin } = turnout;
  if (scanningMin >= PACE_KNOWN_MIN.well) return 0;
  const perMin = Math.min(
    OPENING.perMin,
    scanningMin < PACE_KNOWN_MIN.roughly ? Infinity : 0.7 * doorPace,
  );
  return Math.min(OPENING.most + OPENING.perMinAway * quickestMin, perMin * arrivalWindowMin);
}

/** By Little's law. The wait at the door shrinks as the slowest guests near their deadline. */
function comingAtPace(
  { doorPace, walkMin, slowestMin }: Turnout,
  arrivalWindowMin: number,
): number {
  const spareMin = (arrivalWindowMin - slowestMin - 1) / 2;
  return (
    doorPace * (walkMin + Math.max(DOOR_WAIT_MIN.least, Math.min(DOOR_WAIT_MIN.most, spareMin)))
  );
}

/** How many to call for this many to come. */
function withNoShows(people: number, { comeShare }: Turnout): number {
  return people / Math.max(0.5, comeShare);
}

/** How many more people can be called now without outrunning the doors. */
export function roomAtDoors(turnout: Turnout, arrivalWindowMin: number): number {
  const most = Math.max(
    handful(arrivalWindowMin),
    comingAtOpening(turnout, arrivalWindowMin),
    comingAtPace(turnout, arrivalWindowMin),
  );
  return Math.max(0, Math.floor(withNoShows(most - turnout.coming, turnout)));
}

/**
 * How many more people to call so that someone is at the door as each place comes free. `free` is
 * the capacity less those inside.
 */
export function roomAhead(turnout: Turnout, free: number, exitsPerMin: number): number {
  const leaving = exitsPerMin * turnout.walkMin;
  // Exits and arrivals are uneven, by about the root of their number.
  const cushion = 1.2 * Math.sqrt(leaving);
  return Math.round(withNoShows(free + leaving + cushion - turnout.coming, turnout));
}

export interface CallLimits {
  maxCapacity: number;
  /** People that the venue has room for, and that its doors have. */
  room: number;
  doorRoom: number;
  callAhead: boolean;
}

/** Whom automatic calling takes from the next group. It waits for room for all, if that can come. */
export function thoseToCall<T extends Party>(group: readonly T[], limits: CallLimits): T[] {
  const fitting = thoseWhoFit(group, limits.room);
  const canWait = !limits.callAhead && peopleIn(group) <= limits.maxCapacity;
  if (canWait && fitting.length < group.length) return [];
  if (limits.doorRoom < Math.min(peopleIn(fitting), WORTH_A_CALL)) return [];
  return thoseWhoFit(fitting, Math.max(limits.doorRoom, fitting[0]?.partySize ?? 0));
}
