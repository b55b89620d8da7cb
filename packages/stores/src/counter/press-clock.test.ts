import { expect, test } from 'vitest';
import { ageMs, certainAgeMs } from './press-clock';

const HOUR = 3_600_000;
const made = { at: 1e12, wall: 1e12, tick: 500 };
const later = (at, wall, tick) => ({ at: made.at + at, wall: made.wall + wall, tick: 500 + tick });

test.each([
  ['nothing happened to the clocks', later(60_000, 60_000, 60_000)],
  ['the clock was put forward after it', later(60_000, 60_000 + HOUR, 60_000)],
  ['the clock was put back after it', later(60_000, 60_000 - HOUR, 60_000)],
  ['the clock was put back before it, while offline', later(60_000 + HOUR, 60_000, 60_000)],
  ['the phone slept', later(60_000, 60_000, 2000)],
])('a minute-old press is dated right when %s', (_, now) => {
  expect(ageMs(made, now)).toBe(60_000);
});

test("an earlier launch's press goes by the server's clock, and is never in the future", () => {
  const stored = { ...made, tick: null };
  expect(certainAgeMs(stored, later(60_000, 60_000, 0))).toBeNull();
  expect(ageMs(stored, later(60_000, -HOUR, 0))).toBe(60_000);
  expect(ageMs(stored, later(-HOUR, -HOUR, 0))).toBe(0);
});
