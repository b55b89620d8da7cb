import { HOUR_MS, MAX_LINE_LENGTH, MINUTE_MS } from '@vqc/models/limits';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { callsInEstimate, estimateWaitMin, joinRefusal, roomLeft, thoseWhoFit } from './line';

const NOT_OPEN = 'Queue not open — walk up to the entrance';
const full = {
  queueOpen: true,
  queueBelowCapacity: false,
  present: 20,
  maxCapacity: 20,
  waiting: 0,
};
const minutes = (...times: number[]) => times.map((time) => time * MINUTE_MS);

describe('joining', () => {
  test.each([
    [{}, undefined],
    [{ present: 21 }, undefined],
    [{ present: 19 }, NOT_OPEN],
    [{ present: 19, waiting: 7 }, `${NOT_OPEN}. 7 still waiting.`],
    [{ present: 0, queueBelowCapacity: true }, undefined],
    [{ queueOpen: false }, NOT_OPEN],
    [{ queueOpen: false, queueBelowCapacity: true }, NOT_OPEN],
  ])('a full venue with %o answers %s', (change, message) => {
    expect(joinRefusal({ ...full, ...change })?.message).toBe(message);
  });

  test('the last place is given and the next guest is told that the line is full', () => {
    expect(joinRefusal({ ...full, waiting: MAX_LINE_LENGTH - 1 })).toBeNull();
    expect(joinRefusal({ ...full, waiting: MAX_LINE_LENGTH })?.code).toBe('line_full');
  });
});

describe('room', () => {
  test('is capacity less those inside and those called', () => {
    expect(roomLeft(100, 90, 4)).toBe(6);
    expect(roomLeft(100, 99, 4)).toBe(-3);
  });

  test('those who fit are the longest front of the line that fits', () => {
    const line = fc.array(fc.record({ partySize: fc.integer({ min: 1, max: 20 }) }));
    const people = (tickets: { partySize: number }[]) =>
      tickets.reduce((sum, ticket) => sum + ticket.partySize, 0);
    const property = fc.property(line, fc.integer({ min: -5, max: 80 }), (tickets, room) => {
      const fitting = tickets.filter((_, index) => people(tickets.slice(0, index + 1)) <= room);
      expect(thoseWhoFit(tickets, room)).toEqual(fitting);
    });
    fc.assert(property, { seed: 5 });
  });
});

describe('the estimate', () => {
  test.each([
    ['five minutes a group before any call', 4, [], 10],
    ['five minutes a group after one call', 3, minutes(0), 5],
    ['the mean gap for each group up to the position', 7, minutes(0, 2, 6), 9],
    ['whole minutes, rounded up once', 7, minutes(0, 0.5), 2],
    ['no extra minute from a rounding error', 9, minutes(0, 0.1, 0.2, 1), 1],
  ])('is %s', (_, position, calls, expected) => {
    expect(estimateWaitMin(position, 3, calls)).toBe(expected);
  });

  test('uses the last five calls', () => {
    const calls = minutes(0, 30, 31, 32, 33, 34);
    expect(callsInEstimate(calls, 35 * MINUTE_MS)).toEqual(calls.slice(1));
  });

  test('forgets calls once the pause is over two hours', () => {
    const calls = minutes(-1, 0);
    expect(callsInEstimate(calls, 2 * HOUR_MS)).toEqual(calls);
    expect(callsInEstimate(calls, 2 * HOUR_MS + 1)).toEqual([]);
  });
});
