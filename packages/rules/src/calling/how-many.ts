import { thoseWhoFit } from '../line';
import { peopleIn, type Turnout } from './turnout';

interface Party {
  partySize: number;
}

/** Until the doors have shown their pace: people for each minute of the arrival window, and at most. */
const OPENING = { perMin: 8, most: 70, perMinAway: 20, lastsMin: 5 };
/** The same, for what even the slowest door gets through. */
const SLOWEST = { perMin: 3, most: 40 };
/** A short wait at the door keeps it busy, and shows whether it could go faster. */
const DOOR_WAIT_MIN = { least: 0.1, most: 1.25 };
/** That wait shrinks as the slowest guests come within this of their deadline. */
const MARGIN_MIN = 1;
/** A large group is split once the doors have room for this many, or they would stand idle. */
const WORTH_A_CALL = 10;

/** A party larger than the empty venue. Automatic calling passes over it, so staff must be told. */
export function neverFits(party: Party, maxCapacity: number): boolean {
  return party.partySize > maxCapacity;
}

/** So few people that they may be called whatever the doors' pace. */
export function handful(arrivalWindowMin: number): number {
  return Math.min(SLOWEST.most, SLOWEST.perMin * arrivalWindowMin);
}

/** How many people may be on their way at once, if the doors are to admit them as they come. */
function mostComing(turnout: Turnout, arrivalWindowMin: number): number {
  const { doorPace, walkMin, quickestMin, slowestMin, scanningMin } = turnout;
  const spareMin = (arrivalWindowMin - slowestMin - MARGIN_MIN) / 2;
  const paced = doorPace * (walkMin + Math.max(DOOR_WAIT_MIN.least, Math.min(DOOR_WAIT_MIN.most, spareMin)));
  if (scanningMin >= OPENING.lastsMin) return Math.max(paced, handful(arrivalWindowMin));
  const opening = OPENING.most + OPENING.perMinAway * quickestMin;
  return Math.max(paced, Math.min(opening, OPENING.perMin * arrivalWindowMin));
}

/** How many more people can be called now without outrunning the doors. */
export function roomAtDoors(turnout: Turnout, arrivalWindowMin: number): number {
  const spare = mostComing(turnout, arrivalWindowMin) - turnout.coming;
  return Math.max(0, Math.floor(spare / Math.max(0.5, turnout.comeShare)));
}

/**
 * How many more people to call so that someone is at the door as each place comes free. `free` is
 * the capacity less those inside.
 */
export function roomAhead(turnout: Turnout, free: number, exitsPerMin: number): number {
  const leaving = exitsPerMin * turnout.walkMin;
  // Exits and arrivals are uneven, by about the root of their number.
  const cushion = 1.2 * Math.sqrt(leaving);
  return Math.round((free + leaving + cushion - turnout.coming) / Math.max(0.5, turnout.comeShare));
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
