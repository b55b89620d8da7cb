import { DAY_MS, HOUR_MS } from '@vqc/models/limits';

export interface VenueClock {
  timeZone: string;
  dayStartHour: number;
}

/** A device that does not know the zone keeps to its own, which at the door is the venue's. */
export function dateFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: undefined });
  }
}

const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClock(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClocks.get(timeZone) ??
    dateFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
    });
  wallClocks.set(timeZone, format);
  return format;
}

function utcDay(at: number): string {
  return new Date(at).toISOString().slice(0, 10);
}

/** The venue's day at an instant, as YYYY-MM-DD. Until its starting hour, it is the day before. */
export function venueDay(at: number, { timeZone, dayStartHour }: VenueClock): string {
  const parts = wallClock(timeZone).formatToParts(at);
  const read = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
  const wall = Date.UTC(read('year'), read('month') - 1, read('day'), read('hour'));
  return utcDay(wall - dayStartHour * HOUR_MS);
}

export function addDays(day: string, days: number): string {
  return utcDay(Date.parse(day) + days * DAY_MS);
}

export function daysBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY_MS;
}
