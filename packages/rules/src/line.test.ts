import { MAX_LINE_LENGTH, MINUTE_MS } from '@vqc/models/limits';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  type CallRound,
  estimateWaitMin,
  evenCallTimes,
  joinRefusal,
  readTicketLink,
  roomLeft,
  thoseWhoFit,
  ticketLinkOf,
  withCall,
} from './line';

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

  const waitAfter = (calls: number[], groups: number) =>
    estimateWaitMin(groups * 5, 5, evenCallTimes(calls.reduce<CallRound[]>(withCall, [])));
  const burst = (atMin: number, groups: number, apartMs = 2000) =>
    Array.from({ length: groups }, (_, call) => atMin * MINUTE_MS + call * apartMs);

  test.each([
    ['goes by the last five calls', minutes(0, 30, 31, 32, 33, 34), 40],
    ['stays at the default after a first round', burst(0, 6), 200],
    ['stays at the default after calls in one instant', burst(0, 6, 0), 200],
    ['shares the time since the round before', [...burst(0, 5), ...burst(10, 5)], 80],
    ['mixes rounds of different sizes', [0, ...burst(12, 3, 0), ...burst(16, 2, 0)], 120],
    ['follows steady calls 20 seconds apart', burst(0, 13, 20_000), 14],
    ['takes calls 30 seconds apart one by one', burst(0, 2, 30_000), 20],
    ['spans a pause of two hours', minutes(0, 120), 4800],
    ['forgets calls before a longer pause', minutes(0, 1, 121.1), 200],
    ['forgets calls that a clock set back puts in the future', minutes(60, 61, 2), 200],
  ])('for the fortieth group %s', (_, calls, expected) => {
    expect(waitAfter(calls, 40)).toBe(expected);
  });
});

test("a ticket's link gives back its ticket and key", () => {
  const held = { ticketId: crypto.randomUUID(), key: 'a-B_9' };
  expect(readTicketLink(ticketLinkOf('https://door.example/j/ABC123', held))).toEqual(held);
  expect(readTicketLink('https://door.example/j/ABC123')).toBeNull();
});
