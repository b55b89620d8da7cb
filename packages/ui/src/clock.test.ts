import { expect, onTestFinished, test, vi } from 'vitest';
import { followClock } from './clock';

test("readings come at once, then as each of that clock's own steps begins", () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => vi.useRealTimers());
  const readings = [];
  const stop = followClock(
    () => Date.now() + 59_300,
    (now) => readings.push(now),
    60_000,
  );
  vi.advanceTimersByTime(61_000);
  stop();
  vi.advanceTimersByTime(600_000);
  expect(readings).toEqual([59_300, 60_000, 120_000]);
});
