import { expect, test } from 'vitest';
import * as format from './format';

test('numbers', () => {
  expect(format.formatTicketNumber(42)).toBe('#042');
  expect(format.formatTicketNumber(10_000)).toBe('#10000');
  expect(format.formatQuantity(1, 'person', 'people')).toBe('1 person');
  expect(format.formatQuantity(1200, 'ticket')).toBe('1,200 tickets');
});

test('times are those of the given zone', () => {
  const at = '2027-01-09T23:05:00Z';
  expect(format.formatTime(at, 'Europe/Oslo')).toBe('00:05');
  expect(format.formatTime(at, 'Asia/Kathmandu')).toBe('04:50');
  expect(format.formatDate(at, 'Europe/Oslo')).toBe('10 Jan 2027');
  expect(format.formatDayAndTime(at, 'America/New_York')).toMatch(/^Sat,? 9 Jan, 18:05$/);
});

test('durations', () => {
  expect([0, 59.6, 125].map(format.formatMinutes)).toEqual(['0 min', '1 h', '2 h 5 min']);
  expect([-5, 1, 247_000].map(format.formatCountdown)).toEqual(['0:00', '0:01', '4:07']);
  expect([-1, 5, 180, 1440].map((minutes) => format.formatAgo(0, minutes * 60_000))).toEqual([
    'just now',
    '5 min ago',
    '3 h ago',
    '1 day ago',
  ]);
});

test('runs of numbers are joined, also across a restart at 1', () => {
  expect(format.formatNumberRuns([7, 8, 9, 11, 1, 2])).toBe('#007–#009, #011, #001–#002');
});
