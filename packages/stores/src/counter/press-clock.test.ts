import { expect, test } from 'vitest';
import { datingOf, momentOf, needsFreshClock } from './press-clock';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const HEARD = 1e12;
const MADE = HEARD + MINUTE;

/** A press made offline a minute after the server's last word, and sent `laterMs` after that. */
function dated({ wrongAtPress = 0, wrongAtSend = 0, slept = 0, restarted, laterMs = MINUTE }) {
  const wall = MADE + wrongAtPress;
  const made = momentOf({ at: wall, wall, tick: 0, sure: wrongAtPress === 0 }, HEARD);
  const at = MADE + laterMs;
  const now = { at, wall: at + wrongAtSend, tick: laterMs - slept, sure: true };
  return datingOf(restarted ? { ...made, tick: null } : made, now).madeAtMs;
}

const mishaps = [
  ['nothing happened to the clocks', {}],
  ['the clock was put forward after it', { wrongAtSend: HOUR }],
  ['the clock was put back after it', { wrongAtSend: -HOUR }],
  ['the clock was put forward before it', { wrongAtPress: HOUR, wrongAtSend: HOUR }],
  ['the clock was put back before it', { wrongAtPress: -HOUR, wrongAtSend: -HOUR }],
  ['the phone slept', { slept: 58_000 }],
];

test.each(mishaps)('a press is dated right when %s, also after a restart', (_, mishap) => {
  for (const laterMs of [MINUTE, 20 * HOUR]) {
    expect(dated({ ...mishap, laterMs })).toBe(MADE);
    expect(dated({ ...mishap, laterMs, restarted: true })).toBe(MADE);
  }
});

test("with no clock left to trust, a press stays by the server's last word", () => {
  expect(dated({ wrongAtPress: 24 * HOUR, restarted: true, laterMs: HOUR })).toBe(HEARD);
});

test('a press dated by a stalled answer is put right after a restart', () => {
  const clock = { at: MADE - 9000, wall: MADE, tick: 0, sure: false, doubtMs: 12_000 };
  const now = { at: MADE + MINUTE, wall: MADE + MINUTE, tick: 0, sure: true };
  const made = { ...momentOf(clock, HEARD), tick: null };
  expect(needsFreshClock(made, now)).toBe(true);
  expect(datingOf(made, now).madeAtMs).toBe(MADE);
});

test('the server is asked the time only when the device cannot vouch for it', () => {
  const clock = { at: MADE, wall: MADE, tick: 0, sure: true };
  const [made, unsure] = [momentOf(clock, HEARD), { ...clock, sure: false }];
  expect(needsFreshClock(made, unsure)).toBe(false);
  expect(needsFreshClock({ ...made, tick: null }, clock)).toBe(false);
  expect(needsFreshClock({ ...made, tick: null }, unsure)).toBe(true);
});
