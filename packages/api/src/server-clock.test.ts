import { expect, test } from 'vitest';
import { createServerClock } from './server-clock';

const HOUR = 3_600_000;

function phone(wrongByMs = 0) {
  const world = { time: 1e12, phoneAhead: wrongByMs, serverAhead: 0, slept: 0 };
  const clock = createServerClock(() => ({
    wall: world.time + world.phoneAhead,
    tick: world.time - 1e12 - world.slept,
  }));
  function exchange(thereMs = 0, backMs = 0) {
    const answer = clock.ask();
    world.time += thereMs;
    const stamp = world.time + world.serverAhead;
    world.time += backMs;
    answer(stamp);
  }
  return { world, clock, exchange, error: () => clock.read().at - world.time - world.serverAhead };
}

test.each([HOUR, -HOUR])('one prompt answer puts a phone right that is %i ms off', (wrongByMs) => {
  const { clock, exchange, error } = phone(wrongByMs);
  expect(clock.read().sure).toBe(false);
  exchange(20, 30);
  expect(error()).toBe(-30);
  expect(clock.read().sure).toBe(true);
});

test('an answer that stalled, either way, moves nothing', () => {
  const { clock, exchange, error } = phone(HOUR);
  exchange();
  exchange(12_000, 0);
  exchange(0, 12_000);
  expect([error(), clock.read().sure]).toEqual([0, true]);
});

test('a stalled first answer leaves it unsure, until a prompt one', () => {
  const { clock, exchange, error } = phone(HOUR);
  exchange(0, 9000);
  expect(clock.read().sure).toBe(false);
  exchange();
  expect([error(), clock.read().sure]).toEqual([0, true]);
});

test.each(['phoneAhead', 'slept'])('it is unsure from a slip (%s) to a prompt answer', (slip) => {
  const { world, clock, exchange, error } = phone();
  exchange();
  world[slip] += HOUR;
  expect(clock.read().sure).toBe(false);
  exchange(0, 5000);
  expect(error()).toBe(0);
  exchange();
  expect([error(), clock.read().sure]).toEqual([0, true]);
});

test("it follows the server's clock when that is set, and an overtaken answer does not undo that", () => {
  const { world, clock, exchange, error } = phone();
  const [overtaken, stamp] = [clock.ask(), world.time];
  world.serverAhead = HOUR;
  exchange();
  overtaken(stamp);
  expect(error()).toBe(0);
});

test('an answer vouches for nothing if the phone was set forward while it was on its way', () => {
  const { world, clock, exchange } = phone();
  exchange();
  const answer = clock.ask();
  world.phoneAhead = HOUR;
  answer(world.time);
  expect(clock.read().sure).toBe(false);
});

test('a stored offset holds only until the server answers', () => {
  const { clock, exchange, error } = phone(HOUR);
  clock.assume(-HOUR);
  expect(error()).toBe(0);
  exchange();
  clock.assume(0);
  expect(clock.offsetMs()).toBe(-HOUR);
});
