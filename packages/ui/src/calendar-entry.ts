import type { Notice } from './alert-wording';

/** RFC 5545 allows a line 75 octets, one of them the space that continues it. */
function folded(line: string): string {
  return line.replace(/[^ -~]/.test(line) ? /.{18}(?=.)/gu : /.{74}(?=.)/g, '$&\r\n ');
}

function asText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\s/g, ' ');
}

function asTime(at: number): string {
  return new Date(at).toISOString().replace(/[-:]|\.\d+/g, '');
}

/** An iCalendar file of one short event, with an alarm as it starts. One `id` is one event. */
export function calendarEntry(
  id: string,
  at: number,
  { title, body }: Notice,
  link: string,
): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:Virtual Queue Counter',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${asTime(Date.now())}`,
    `DTSTART:${asTime(at)}`,
    'DURATION:PT5M',
    `SUMMARY:${asText(title)}`,
    `DESCRIPTION:${asText(`${body} ${link}`)}`,
    `URL:${link}`,
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${asText(title)}`,
    'TRIGGER:PT0S',
    'END:VALARM',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]
    .map(folded)
    .join('\r\n');
}
