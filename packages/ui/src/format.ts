import { MINUTE_MS } from '@vqc/models/limits';
import { dateFormat } from '@vqc/rules';

type Instant = string | number | Date;

const counts = new Intl.NumberFormat('en-US');
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Formats are kept, because making one costs far more than using it and lists use hundreds. */
function formatInstant(at: Instant, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const format = dateFormats.get(key) ?? dateFormat('en-GB', options);
  dateFormats.set(key, format);
  return format.format(new Date(at));
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `12,345` */
export function formatCount(count: number): string {
  return counts.format(count);
}

/** `1 person`, `2 people` */
export function formatQuantity(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** `#042` */
export function formatTicketNumber(number: number): string {
  return `#${String(number).padStart(3, '0')}`;
}

/** `#012–#020, #022` */
export function formatNumberRuns(numbers: number[]): string {
  return numbers
    .map((number, index) => {
      const label = formatTicketNumber(number);
      if (numbers[index - 1] !== number - 1) return index === 0 ? label : `, ${label}`;
      return numbers[index + 1] === number + 1 ? '' : `–${label}`;
    })
    .join('');
}

/** `23:05`, in the device's time zone unless one is given. */
export function formatTime(at: Instant, timeZone?: string): string {
  return formatInstant(at, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone });
}

/** `Sat 9 Jan` */
export function formatDay(at: Instant, timeZone?: string): string {
  return formatInstant(at, { weekday: 'short', day: 'numeric', month: 'short', timeZone });
}

/** `Sat` */
export function formatWeekday(at: Instant, timeZone?: string): string {
  return formatInstant(at, { weekday: 'short', timeZone });
}

/** `9 Jan 2027` */
export function formatDate(at: Instant, timeZone?: string): string {
  return formatInstant(at, { day: 'numeric', month: 'short', year: 'numeric', timeZone });
}

/** `Sat 9 Jan, 23:05` */
export function formatDayAndTime(at: Instant, timeZone?: string): string {
  return `${formatDay(at, timeZone)}, ${formatTime(at, timeZone)}`;
}

/** `45 min`, `2 h`, `2 h 5 min` */
export function formatMinutes(minutes: number): string {
  const whole = Math.max(0, Math.round(minutes));
  const hours = Math.floor(whole / 60);
  if (hours === 0) return `${whole} min`;
  if (whole % 60 === 0) return `${hours} h`;
  return `${hours} h ${whole % 60} min`;
}

/** `4:07`. Rounds up, so that `0:00` shows only once the time is over. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
}

/** `just now`, `5 min ago`, `3 h ago`, `2 days ago` */
export function formatAgo(at: Instant, now: number): string {
  const minutes = Math.floor((now - new Date(at).getTime()) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return `${formatQuantity(Math.floor(minutes / (24 * 60)), 'day')} ago`;
}
