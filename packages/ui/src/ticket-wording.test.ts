import { MINUTE_MS } from '@vqc/models/limits';
import english from '@vqc/ui/compiled/app/en';
import { expect, test } from 'vitest';
import { createWords } from './guest-words';
import {
  describeEnding,
  describeFreshness,
  describeTicket,
  describeTimes,
  waitingFacts,
} from './ticket-wording';

const words = createWords('en', english, ['en-GB']);
const called = { status: 'called', arrivalWindowMin: 10, expiresAt: '2027-01-09T23:10:00Z' };
const deadline = Date.parse(called.expiresAt);
const forecast = { turnAt: '2027-01-09T23:40:00', lookAgainAt: '2027-01-09T23:05:00' };
const lookAgainAt = Date.parse(forecast.lookAgainAt);

test.each([
  [3, 'Head back now', 'Next'],
  [4, 'You are in line', '1'],
  [9999, 'You are in line', '3,332'],
])('position %i in groups of three reads "%s"', (position, title, group) => {
  const ticket = { status: 'waiting', position, groupSize: 3, estimatedWaitMin: 5 };
  expect(describeTicket(words, ticket, 0).title).toBe(title);
  expect(waitingFacts(words, ticket)[1].value).toBe(group);
});

test('the front of the line is not told to head back while it can still be away', () => {
  const ticket = { status: 'waiting', position: 1, groupSize: 3, ...forecast };
  expect(describeTicket(words, ticket, lookAgainAt - 1).title).toBe('You are in line');
  expect(describeTicket(words, ticket, lookAgainAt).title).toBe('Head back now');
});

test.each([
  [-1, 0, { turn: 'Your turn: around 23:40.', lookAgainBy: '23:05' }],
  [-1, 0.3, { turn: 'Your turn: around 23:40.', lookAgainBy: '23:05' }],
  [-1, 7, { turn: 'Your turn: around 23:33.', lookAgainBy: '22:58' }],
  [0, 0, { turn: 'Your turn: around 23:40.', lookAgainBy: null }],
  [35, 0, { turn: 'Your turn: any moment now.', lookAgainBy: null }],
])('%d min after the time to look again, a phone %d min slow shows %o', (after, slow, times) => {
  expect(describeTimes(words, forecast, lookAgainAt + after * MINUTE_MS, slow * MINUTE_MS)).toEqual(
    times,
  );
});

test('a call stops being green at its deadline, even unheard, unless the line is held', () => {
  expect(describeTicket(words, called, deadline - 1).tone).toBe('admit');
  expect(describeTicket(words, called, deadline)).toMatchObject({
    tone: 'wait',
    title: 'Time is up',
  });
  const held = { ...called, held: true, heldAt: '2027-01-09T23:09:00Z' };
  expect(describeTicket(words, held, deadline).tone).toBe('admit');
});

test('no two endings give the same advice', () => {
  const endings = [
    ...['admitted', 'left', 'noshow'].map((status) => ({ status })),
    ...['window', 'day', 'line_ended', 'removed'].map((expiryCause) => ({
      status: 'expired',
      expiryCause,
    })),
  ];
  expect(new Set(endings.map((ticket) => describeEnding(words, ticket).advice)).size).toBe(7);
});

test('figures are live only while heartbeats arrive', () => {
  expect(describeFreshness(words, 'streaming', 0, 26_000).text).toBe('Live');
  expect(describeFreshness(words, 'streaming', 0, 180_000).text).toBe('Updated 3 min ago');
  expect(describeFreshness(words, 'offline', 0, 1000).text).toBe('Offline — updated just now');
});
