import { expect, test } from 'vitest';
import { createSightings, OUT_OF_VIEW_MS, TURN_MS } from './sightings';

test('a QR held in view is one showing, and shown again it is another', () => {
  const sight = createSightings();
  const frames = Array.from({ length: 100 }, (_, frame) => frame * 300);
  expect(frames.filter((now) => sight('A', now, false))).toEqual([0]);
  expect(sight('A', 29_700 + OUT_OF_VIEW_MS + 1, false)).toBe(true);
});

test('of two in view, the second waits for the first to be put away', () => {
  const sight = createSightings();
  expect([sight('A', 0, false), sight('B', 0, false)]).toEqual([true, false]);
  expect([sight('A', 2000, false), sight('B', 2000, false)]).toEqual([false, false]);
  expect(sight('B', 2000 + TURN_MS, false)).toBe(true);
});

test('a pause delays a new QR, and does not make a held one new', () => {
  const sight = createSightings();
  expect(sight('A', 0, true)).toBe(false);
  expect(sight('A', 300, false)).toBe(true);
  for (const now of [2000, 4000, 6000]) sight('A', now, true);
  expect(sight('A', 6300, false)).toBe(false);
});
