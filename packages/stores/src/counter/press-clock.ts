import { BOUNDS } from '@vqc/models/limits';

/** One moment on three clocks, each of which can mislead in its own way. */
export interface Moment {
  /** The server's clock as the device knew it: wrong if the device's was set since last contact. */
  at: number;
  /** The device's clock, which anyone may set. */
  wall: number;
  /** A clock that cannot be set, but may stop in sleep and means nothing to another launch. */
  tick: number | null;
}

const AGREEMENT_MS = 1000;

/** How long ago a press was made, if the device's own two clocks agree on it. */
export function certainAgeMs(made: Moment, now: Moment): number | null {
  if (made.tick === null || now.tick === null) return null;
  const ticked = now.tick - made.tick;
  return Math.abs(now.wall - made.wall - ticked) <= AGREEMENT_MS ? ticked : null;
}

function likeliestAgeMs(made: Moment, now: Moment): number {
  const byServer = now.at - made.at;
  if (made.tick === null || now.tick === null) return byServer;
  // A sleep or a change of the clock spoils one of the three, and the other two outvote it.
  const ticked = now.tick - made.tick;
  const [, median = 0] = [byServer, now.wall - made.wall, ticked].sort((a, b) => a - b);
  return Math.max(ticked, median);
}

/** Unless the age is certain, `now.at` must come from a fresh answer of the server. */
export function ageMs(made: Moment, now: Moment): number {
  const age = certainAgeMs(made, now) ?? likeliestAgeMs(made, now);
  return Math.min(BOUNDS.pressAgeMs.max, Math.max(0, Math.floor(age)));
}
