import { expect, test } from 'vitest';
import { describeEnding, describeFreshness, describeTicket, waitingFacts } from './ticket-wording';

const called = {
  status: 'called',
  calledAt: '2027-01-09T23:00:00Z',
  expiresAt: '2027-01-09T23:10:00Z',
};
const deadline = Date.parse(called.expiresAt);

test.each([
  [3, 'Head back now', 'Next'],
  [4, 'You are in line', '1'],
  [9999, 'You are in line', '3,332'],
])('position %i in groups of three reads "%s"', (position, title, group) => {
  const ticket = { status: 'waiting', position, groupSize: 3, estimatedWaitMin: 5 };
  expect(describeTicket(ticket, 0).title).toBe(title);
  expect(waitingFacts(ticket)[1].value).toBe(group);
});

test('a call stops being green at its deadline, even unheard', () => {
  expect(describeTicket(called, deadline - 1).tone).toBe('admit');
  expect(describeTicket(called, deadline)).toMatchObject({ tone: 'wait', title: 'Time is up' });
});

test('no two endings give the same advice', () => {
  const endings = [
    ...['admitted', 'left', 'noshow'].map((status) => ({ status })),
    ...['window', 'day', 'line_ended', 'removed'].map((expiryCause) => ({
      status: 'expired',
      expiryCause,
    })),
  ];
  expect(new Set(endings.map((ticket) => describeEnding(ticket).advice)).size).toBe(7);
});

test('figures are live only while heartbeats arrive', () => {
  expect(describeFreshness('streaming', 0, 26_000).text).toBe('Live');
  expect(describeFreshness('streaming', 0, 180_000).text).toBe('Updated 3 min ago');
  expect(describeFreshness('offline', 0, 1000).text).toBe('Offline — updated just now');
});
