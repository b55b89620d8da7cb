export type Signal = 'admit' | 'wait' | 'stop';

/** Milliseconds of buzz and pause in turn: one short, two short, and two long. */
export const buzzes: Record<Signal, number[]> = {
  admit: [80],
  wait: [120, 120, 120],
  stop: [450, 120, 450],
};
