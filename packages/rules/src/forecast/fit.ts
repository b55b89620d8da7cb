import { sum } from '../averages';
import { Crowd, leavingChances, type Stays, type Traffic } from './stays';

interface Shape extends Omit<Stays, 'medianMin'> {
  /** How likely it is before anything is known. */
  odds: number;
}

interface Candidate {
  stays: Stays;
  /** The log of how likely it is, given the night so far. */
  score: number;
}

const FEW_STRAYS = 0.00002;
const SOME_STRAYS = 0.0008;

const SHAPES: Shape[] = (
  [
    [0.1, 0, FEW_STRAYS, 0.3],
    [0.17, 0, FEW_STRAYS, 0.6],
    [0.25, 0, FEW_STRAYS, 1.5],
    [0.32, 0, FEW_STRAYS, 3],
    [0.4, 0, FEW_STRAYS, 3],
    [0.5, 0, FEW_STRAYS, 2],
    [0.65, 0, FEW_STRAYS, 0.7],
    [0.3, 1 / 3, FEW_STRAYS, 1],
    [0.42, 1 / 3, FEW_STRAYS, 1],
    [0.6, 1 / 3, FEW_STRAYS, 0.6],
    [1.1, 1 / 3, FEW_STRAYS, 0.2],
    [0.3, 1, FEW_STRAYS, 0.6],
    [0.25, 0, SOME_STRAYS, 0.5],
    [0.4, 0, SOME_STRAYS, 0.8],
  ] as const
).map(([spread, power, strayShare, odds]) => ({ spread, power, strayShare, odds }));

/** Logs of the median stay in minutes: the range tried, and what is assumed at first. */
const MEDIAN = { least: Math.log(3), most: Math.log(900), usual: Math.log(70), doubt: 0.65 };
const TRIES = 10;
const MOST_STEPS = 48;
/** Habits change through a day, so older exits count for less. */
const MEMORY_MIN = 150;
/** No shape is exact, so even thousands of exits may be off by this share. */
const MISFIT = 0.06;
/** The lower, the less one step that breaks the pattern counts. */
const TOLERANCE = 8;

function inSteps(perMinute: readonly number[], stepMin: number): number[] {
  const steps: number[] = [];
  for (let end = perMinute.length; end > 0; end -= stepMin) {
    steps.unshift(sum(perMinute.slice(Math.max(0, end - stepMin), end)));
  }
  return steps;
}

/** The Poisson deviance of a step's exits, for people who leave in parties, with a heavy tail. */
function surprise(exits: number, expected: number, clump: number): number {
  const likely = expected + 1e-6;
  const deviance = 2 * (likely - exits + (exits > 0 ? exits * Math.log(exits / likely) : 0));
  const scaled = deviance / (clump + MISFIT ** 2 * exits);
  return ((TOLERANCE + 1) / 2) * Math.log1p(scaled / TOLERANCE);
}

function scorerOf(traffic: Traffic, clump: number): (stays: Stays) => number {
  const stepMin = Math.ceil(traffic.entries.length / MOST_STEPS) || 1;
  const entries = inSteps(traffic.entries, stepMin);
  const exits = inSteps(traffic.exits, stepMin);
  const fading = Math.exp(-stepMin / MEMORY_MIN);
  return (stays) => {
    const crowd = new Crowd(leavingChances(stays, stepMin, entries.length));
    const misfit = exits.reduce(
      (before, left, step) =>
        before * fading + surprise(left, crowd.replay(entries[step] ?? 0, left), clump),
      0,
    );
    return -misfit - ((Math.log(stays.medianMin) - MEDIAN.usual) / MEDIAN.doubt) ** 2 / 2;
  };
}

/** Tries medians across a range, and again more finely for as long as only a few of them hold up. */
function candidatesOf(
  shape: Shape,
  scoreOf: (stays: Stays) => number,
  [least, most]: [number, number],
): Candidate[] {
  const { spread, power, strayShare, odds } = shape;
  const gap = (most - least) / TRIES;
  const tried = Array.from({ length: TRIES }, (_, index): Candidate => {
    const stays = { medianMin: Math.exp(least + (index + 0.5) * gap), spread, power, strayShare };
    return { stays, score: scoreOf(stays) + Math.log(odds * gap) };
  });
  const best = Math.max(...tried.map(({ score }) => score));
  const holdsUp = tried.map(({ score }) => score > best - 5);
  const [first, last] = [holdsUp.indexOf(true), holdsUp.lastIndexOf(true)];
  if (last - first >= TRIES / 2 || gap < 0.04) return tried;
  return candidatesOf(shape, scoreOf, [least + (first - 0.5) * gap, least + (last + 1.5) * gap]);
}

/**
 * Stays that would explain the night so far, each as likely as the next. Their differences are the
 * doubt that is left. `clump` is the size of the party that the average person is in.
 */
export function plausibleStays(traffic: Traffic, clump: number, count: number): Stays[] {
  const scoreOf = scorerOf(traffic, clump);
  const candidates = SHAPES.flatMap((shape) =>
    candidatesOf(shape, scoreOf, [MEDIAN.least, MEDIAN.most]),
  ).sort((a, b) => a.stays.medianMin - b.stays.medianMin);
  const best = Math.max(...candidates.map(({ score }) => score));
  const total = sum(candidates.map(({ score }) => Math.exp(score - best)));

  const picked: Stays[] = [];
  let share = 0;
  for (const { stays, score } of candidates) {
    share += Math.exp(score - best) / total;
    while (picked.length + 0.5 < share * count) picked.push(stays);
  }
  return picked;
}
