import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { calendarEntry } from './calendar-entry';

const at = Date.parse('2027-01-09T23:05:00Z');
const link = `https://line.example/j/K70M1X#ticket=${'a'.repeat(36)}&key=${'b'.repeat(43)}`;

test.each(['Bar; Grill, \\n END:VEVENT', `${'夜🌙'.repeat(30)}`])(
  'a calendar reads the time, the alarm, the link and the name %s',
  (body) => {
    const entry = calendarEntry('one', at, { title: 'Look at your ticket', body }, link);
    const event = ICAL.Component.fromString(entry).getFirstSubcomponent('vevent');
    expect(event.getFirstPropertyValue('dtstart').toJSDate().getTime()).toBe(at);
    expect(event.getFirstPropertyValue('description')).toBe(`${body} ${link}`);
    expect(event.getFirstPropertyValue('url')).toBe(link);
    expect(event.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger').toSeconds()).toBe(
      0,
    );
    for (const line of entry.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
  },
);
