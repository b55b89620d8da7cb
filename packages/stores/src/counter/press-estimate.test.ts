import { expect, test } from 'vitest';
import { crossesCapacity, estimate } from './press-estimate';

const count = (change) => ({
  present: 3,
  sessionEntries: 3,
  sessionExits: 0,
  sessionStartedAt: new Date(1000).toISOString(),
  recountedAt: null,
  marks: {},
  ...change,
});
const press = (seq, delta, at = 5000) => ({ id: `p${seq}`, run: 'a', seq, delta, at });
const undo = (seq, undoes) => ({ id: `p${seq}`, run: 'a', seq, at: 9000, undoes });

test('adds only the presses above their own run’s mark', () => {
  const pending = [press(1, 2), press(2, 4), { ...press(1, 8), run: 'b' }];
  expect(estimate(count({ marks: { a: 1 } }), pending)).toMatchObject({ present: 15, entries: 15 });
});

test('an undo gives back only what a minus applied', () => {
  const minus = press(1, -5);
  expect(estimate(count(), [minus])).toMatchObject({ present: 0, exits: 3 });
  expect(estimate(count(), [minus, undo(2, minus)])).toMatchObject({ present: 3, exits: 0 });
});

test('a press from before the reset, and its undo, leave the count alone', () => {
  const old = press(1, 2, 999);
  expect(estimate(count(), [old])).toMatchObject({ present: 3, entries: 3 });
  expect(estimate(count(), [undo(2, old)])).toMatchObject({ present: 3, entries: 3 });
});

test('a press from before a recount adds an entry but no person', () => {
  const recounted = count({ recountedAt: new Date(6000).toISOString() });
  expect(estimate(recounted, [press(1, 2)])).toMatchObject({ present: 3, entries: 5 });
});

test.each([
  [20, 21, true],
  [18, 23, true],
  [19, 20, false],
  [21, 22, false],
  [21, 20, false],
])('from %i to %i at a capacity of 20 is a crossing: %s', (before, after, crosses) => {
  expect(crossesCapacity(before, after, 20)).toBe(crosses);
});
