/** A device's own two clocks, in milliseconds. */
export interface DeviceTime {
  /** The time of day, which anyone may set. */
  wall: number;
  /** Cannot be set, but may stop in sleep, and means nothing to another launch. */
  tick: number;
}

export interface ClockReading extends DeviceTime {
  /** The server's clock. */
  at: number;
  /** The server has answered promptly in this launch, and neither clock has slipped since. */
  sure: boolean;
  /** How far off `at` may be, because the answers that it rests on were slow. */
  doubtMs?: number;
}

export interface ServerClock {
  read: () => ClockReading;
  /** Call it as a question leaves, and what it returns with the time that the answer gives. */
  ask: () => (serverTime: number) => void;
  /** How far the server is ahead of the device. Store it for the next launch's `assume`. */
  offsetMs: () => number;
  /** Goes by a stored offset until the server first answers. */
  assume: (offsetMs: number) => void;
}

/** Two clocks that differ by no more than this agree. */
export const CLOCK_SLACK_MS = 1000;

export function createServerClock(
  readDevice = (): DeviceTime => ({ wall: Date.now(), tick: performance.now() }),
): ServerClock {
  let offsetMs = 0;
  let doubtMs = Infinity;
  let heard = readDevice();
  let questions = 0;
  let newestAnswered = 0;

  /**
   * An answer was stamped at some time in its round trip, so it corrects the clock only as far as
   * it proves it wrong. One that stalled proves little, and moves nothing.
   */
  function hear(asked: DeviceTime, serverTime: number): void {
    const now = readDevice();
    const tripMs = Math.max(now.wall - asked.wall, Math.ceil(now.tick - asked.tick));
    const allowed = (at: number): number => Math.min(Math.max(at, serverTime), serverTime + tripMs);
    const byWall = now.wall + offsetMs;
    const byTick = Math.round(heard.wall + offsetMs + now.tick - heard.tick);
    const near = [byWall, byTick].find((at) => Math.abs(allowed(at) - at) <= CLOCK_SLACK_MS);
    doubtMs = near ? Math.min(doubtMs + Math.abs(near - byTick), tripMs) : tripMs;
    offsetMs = allowed(near ?? serverTime) - now.wall;
    heard = now;
  }

  return {
    read: () => {
      const now = readDevice();
      const slipMs = Math.abs(now.wall - heard.wall - (now.tick - heard.tick));
      const sure = Math.max(slipMs, doubtMs) <= CLOCK_SLACK_MS;
      return { ...now, at: now.wall + offsetMs, sure, ...(doubtMs < Infinity && { doubtMs }) };
    },
    ask: () => {
      const asked = readDevice();
      const question = ++questions;
      return (serverTime) => {
        if (question < newestAnswered) return;
        newestAnswered = question;
        hear(asked, serverTime);
      };
    },
    offsetMs: () => offsetMs,
    assume: (storedMs) => {
      if (newestAnswered === 0) offsetMs = storedMs;
    },
  };
}
