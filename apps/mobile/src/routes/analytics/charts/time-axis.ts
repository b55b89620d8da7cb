import type { Resolution } from '@vqc/models';
import { DAY_MS, HOUR_MS } from '@vqc/models/limits';
import { formatTime, formatWeekday } from '@vqc/ui/format';
import { formatShortDay } from '../wording';
import { type AxisLabel, marksPerLabel } from './axes';
import type { Curve } from './curve';
import type { Plot } from './plot';
import type { Tread } from './shapes';

interface Steps {
  stepMs: number;
  letters: number;
  /** Steps between labels, so that they fall on round times. */
  strides: number[];
  name: (at: number, timeZone: string) => string;
}

export const stepsOf: Record<Resolution, Steps> = {
  quarter: {
    stepMs: HOUR_MS / 4,
    letters: 5,
    strides: [1, 2, 4, 8, 12, 16, 24, 32, 48],
    name: formatTime,
  },
  hour: {
    stepMs: HOUR_MS,
    letters: 9,
    strides: [6, 12, 24, 48, 72, 96, 168],
    name: (at, timeZone) => `${formatWeekday(at, timeZone)} ${formatTime(at, timeZone)}`,
  },
  day: {
    stepMs: DAY_MS,
    letters: 7,
    strides: [1, 2, 7, 14, 28],
    // After the clocks go back, whole days from a midnight end an hour short of the next.
    name: (at, timeZone) => formatShortDay(at + HOUR_MS, timeZone),
  },
};

export interface TimeAxis {
  labels: AxisLabel[];
  xOf: (at: string) => number;
  /** A value that holds for the period that begins at a time. */
  tread: (at: string, value: number) => Tread;
}

export function timeAxisOf({ points, usual, resolution, timeZone }: Curve, plot: Plot): TimeAxis {
  const { stepMs, letters, strides, name } = stepsOf[resolution];
  const times = [...points, ...(usual?.band ?? [])].map(({ at }) => Date.parse(at));
  const first = Math.min(...times);
  const steps = (Math.max(...times) - first) / stepMs + 1;
  const gap = plot.width / steps;
  const xOf = (at: string): number => (gap * (Date.parse(at) - first)) / stepMs;

  const least = marksPerLabel(letters, plot.letterWidth, gap);
  const stride = strides.find((each) => each >= least) ?? least;
  const labels = Array.from({ length: Math.ceil(steps / stride) }, (_, index) => ({
    text: name(first + index * stride * stepMs, timeZone),
    x: index * stride * gap,
  }));
  return { labels, xOf, tread: (at, value) => ({ left: xOf(at), right: xOf(at) + gap, value }) };
}
