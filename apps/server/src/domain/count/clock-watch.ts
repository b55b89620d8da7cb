import { SECOND_MS } from '@vqc/models/limits';

/** Less than this is drift, a leap second, or the difference between two servers. */
export const LEAST_JUMP_MS = 20 * SECOND_MS;
/** How well a device knows the server's clock. */
export const DEVICE_SLACK_MS = SECOND_MS;
const JUMPS_KEPT = 16;

export interface Jump {
  /** The last time that the clock showed before it. */
  from: number;
  by: number;
}

/** Notices when the system clock is set, by holding it against one that cannot be. */
export class ClockWatch {
  private jumps: Jump[] = [];
  private seen: { time: number; tick: number };
  /** The last time that the clock was put back. */
  lastSetBack?: Jump;

  constructor(private readonly now: () => number) {
    this.seen = { time: now(), tick: performance.now() };
  }

  look(): void {
    const before = this.seen;
    this.seen = { time: this.now(), tick: performance.now() };
    const by = Math.round(this.seen.time - before.time - (this.seen.tick - before.tick));
    if (Math.abs(by) < LEAST_JUMP_MS) return;
    const jump = { from: before.time, by };
    this.jumps = [...this.jumps, jump].slice(-JUMPS_KEPT);
    if (by < 0) this.lastSetBack = jump;
  }

  /**
   * A device's reading of this clock, put right for the jumps that it has not heard of. `latest`
   * is the same moment if its request took no time to arrive.
   */
  translate(reading: number, latest: number): number {
    return this.missedJumps(latest - reading).reduce(
      (at, { from, by }) => (at >= from + Math.min(0, by) ? at + by : at),
      reading,
    );
  }

  /** The newest jumps that explain most of a lag. What they leave is time in transit. */
  private missedJumps(lagMs: number): Jump[] {
    let missed: Jump[] = [];
    let shortest = Infinity;
    for (let first = this.jumps.length, transit = lagMs; first >= 0; first -= 1) {
      transit -= this.jumps[first]?.by ?? 0;
      if (transit < -DEVICE_SLACK_MS || transit > shortest - DEVICE_SLACK_MS) continue;
      shortest = transit;
      missed = this.jumps.slice(first);
    }
    return missed;
  }
}
