/** How long people stay. Raised to `power`, stays are normal: 0 is log-normal, and 1/3 near gamma. */
export interface Stays {
  medianMin: number;
  /** Roughly the deviation, as a share of the median. */
  spread: number;
  power: number;
  /** The share who leave each minute however long they have been in, as for a taxi or a mistake. */
  strayShare: number;
}

/** People through the doors in each step of time, oldest first. */
export interface Traffic {
  entries: readonly number[];
  exits: readonly number[];
}

/** Exits beyond this many times those expected are a rush, which takes newcomers too. */
const RUSH = 3;

/** Minus the log of the share who stay this long, by Page's approximation of the normal curve. */
function wornOff({ medianMin, spread, power, strayShare }: Stays, minutes: number): number {
  if (minutes <= 0) return 0;
  const log = Math.log(minutes / medianMin);
  const z = (power === 0 ? log : Math.expm1(power * log) / power) / spread;
  const odds = 1.5976 * z + 0.070566 * z * z * z;
  return (odds > 30 ? odds : Math.log1p(Math.exp(odds))) + strayShare * minutes;
}

/** By whole steps since coming in: the chance that someone still inside leaves in that step. */
export function leavingChances(stays: Stays, stepMin: number, steps: number): Float64Array {
  const chances = new Float64Array(steps);
  for (let age = 0, before = 0; age < steps; age += 1) {
    const after = wornOff(stays, (age + 0.5) * stepMin);
    chances[age] = -Math.expm1(before - after);
    before = after;
  }
  return chances;
}

/** The people inside, by the step in which they came. Exits are anonymous, so these are estimates. */
export class Crowd {
  size = 0;
  private steps = 0;
  /** Everyone who came before this step has gone. */
  private oldest = 0;
  private readonly cohorts: Float64Array;

  constructor(private readonly chances: Float64Array) {
    this.cohorts = new Float64Array(chances.length);
  }

  copy(): Crowd {
    const copy = new Crowd(this.chances);
    copy.cohorts.set(this.cohorts);
    copy.size = this.size;
    copy.steps = this.steps;
    copy.oldest = this.oldest;
    return copy;
  }

  /** Plays a step that has happened. Returns how many exits these stays would have expected in it. */
  replay(entries: number, exits: number): number {
    const { cohorts, chances, steps } = this;
    const left = this.size + entries - exits;
    let expected = entries * (chances[0] as number);
    for (let came = this.oldest; came < steps; came += 1) {
      expected += (cohorts[came] as number) * (chances[steps - came] as number);
    }
    this.advance(entries, expected > 0 ? Math.min(RUSH, exits / expected) : 0);
    if (this.size - left > 1e-6) this.scaleTo(Math.max(0, left));
    return expected;
  }

  /** Plays a step in which people leave `haste` times as readily as usual. Returns its exits. */
  advance(entries: number, haste = 1): number {
    const { cohorts, chances, steps } = this;
    cohorts[steps] = entries;
    let exits = 0;
    for (let came = this.oldest; came <= steps; came += 1) {
      const inside = cohorts[came] as number;
      const chance = haste * (chances[steps - came] as number);
      const leaving = chance < 1 ? inside * chance : inside;
      cohorts[came] = inside - leaving;
      exits += leaving;
    }
    while (this.oldest < steps && (cohorts[this.oldest] as number) < 1e-6) this.oldest += 1;
    this.steps += 1;
    this.size += entries - exits;
    return exits;
  }

  scaleTo(size: number): void {
    if (this.size <= 0) return;
    const { cohorts } = this;
    const share = size / this.size;
    for (let came = this.oldest; came < this.steps; came += 1) {
      cohorts[came] = (cohorts[came] as number) * share;
    }
    this.size = size;
  }
}
