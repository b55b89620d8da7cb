import type { Metric, ReportedSession, Resolution } from '@vqc/models';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { daysBetween } from '@vqc/rules';
import { formatDoor } from '@vqc/ui/counter-words';
import {
  formatCount,
  formatDate,
  formatDay,
  formatMinutes,
  formatQuantity,
  formatTime,
  formatWeekday,
} from '@vqc/ui/format';

/** Over a longer time, a day and a month would not say which year. */
export const mostDaysWithoutYear = 300;

export const metricNames: Record<Metric, string> = {
  entries: 'Entries',
  exits: 'Exits',
  peak: 'Peak',
};

export const resolutionNames: Record<Resolution, string> = {
  quarter: '15 minutes',
  hour: 'hour',
  day: 'day',
};

/** From Monday. */
export const weekdayNames = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** `06:00` */
export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** `9 Jan` */
export function formatShortDay(at: string | number, timeZone: string): string {
  return formatDate(at, timeZone).replace(/ \d+$/, '');
}

/** `Sat 9 Jan`, with its year once that is in doubt. Days are YYYY-MM-DD. */
export function formatVenueDay(day: string, today: string): string {
  const name = formatDay(day, 'UTC');
  return daysBetween(day, today) > mostDaysWithoutYear ? `${name} ${day.slice(0, 4)}` : name;
}

/** The time at which a session of several days closed. */
function lastOfDays({ openedAt, closedAt }: ReportedSession): string | null {
  const isLong = openedAt && closedAt && Date.parse(closedAt) - Date.parse(openedAt) >= DAY_MS;
  return isLong ? closedAt : null;
}

/** ` – Sun 10 Jan`, to follow the night of a session of several days. */
export function formatSpanEnd(session: ReportedSession, timeZone: string): string {
  const last = lastOfDays(session);
  return last ? ` – ${formatDay(last, timeZone)}` : '';
}

/** `22:00–02:00`, for a session that counted within one day. */
export function formatHours(session: ReportedSession, timeZone: string): string | null {
  const { openedAt, closedAt, quiet } = session;
  if (!openedAt || !closedAt || quiet || lastOfDays(session)) return null;
  return `${formatTime(openedAt, timeZone)}–${formatTime(closedAt, timeZone)}`;
}

/** `Sat 9 Jan · Halloween`, `Mon 4 Jan – Sun 10 Jan` */
export function formatSession(session: ReportedSession, today: string, timeZone: string): string {
  const days = formatVenueDay(session.night, today) + formatSpanEnd(session, timeZone);
  return [days, session.name].filter(Boolean).join(' · ');
}

/** A scan by a script may come from no device. */
export function formatDevice(door: { deviceId: string; name: string | null }): string {
  return door.deviceId ? formatDoor(door) : 'Scans at no door';
}

/** `463 entries, peak 250` */
export function formatTurnout({ entries, peak }: Record<Metric, number>): string {
  return `${formatQuantity(entries, 'entry', 'entries')}, peak ${formatCount(peak)}`;
}

/** `23:05`. When clocks go back, a time comes twice: `02:30 (1st)` and `02:30 (2nd)`. */
export function formatClock(at: string, timeZone: string): string {
  const time = formatTime(at, timeZone);
  const recurs = (shift: number): boolean => formatTime(Date.parse(at) + shift, timeZone) === time;
  // Lord Howe Island moves its clocks by half an hour.
  if (recurs(HOUR_MS) || recurs(HOUR_MS / 2)) return `${time} (1st)`;
  if (recurs(-HOUR_MS) || recurs(-HOUR_MS / 2)) return `${time} (2nd)`;
  return time;
}

/** `Sat 9 Jan, 23:05` */
export function formatMoment(at: string, timeZone: string): string {
  return `${formatDay(at, timeZone)}, ${formatClock(at, timeZone)}`;
}

/** The start of a quarter or an hour as `Sat 23:00`, and of a day as `9 Jan 2027`. */
export function formatPeriod(at: string, resolution: Resolution, timeZone: string): string {
  if (resolution === 'day') return formatDate(at, timeZone);
  return `${formatWeekday(at, timeZone)} ${formatClock(at, timeZone)}`;
}

/** `40 s`, `7 h 5 min`, `3 days 4 h` */
export function formatLength(ms: number): string {
  if (ms < MINUTE_MS) return `${Math.ceil(ms / 1000)} s`;
  const hours = Math.round(ms / HOUR_MS);
  if (hours < 48) return formatMinutes(ms / MINUTE_MS);
  const days = formatQuantity(Math.floor(hours / 24), 'day');
  return hours % 24 === 0 ? days : `${days} ${hours % 24} h`;
}

/** `+12%`, `−3%`, or null when there was nothing to change from. */
export function formatChange(value: number, before: number): string | null {
  if (!before) return null;
  const percent = Math.round((100 * (value - before)) / before);
  if (percent === 0) return '±0%';
  return `${percent > 0 ? '+' : '−'}${formatCount(Math.abs(percent))}%`;
}
