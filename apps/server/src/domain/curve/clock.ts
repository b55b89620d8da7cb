import type { FileQuery, Resolution } from '@vqc/models';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { addDays, type VenueClock, venueDay } from '@vqc/rules';
import { LRUCache } from 'lru-cache';
import { DateTime, IANAZone } from 'luxon';
import type { TimeRange } from './event-pages';

/** Every zone is a whole number of these from UTC, so quarters are the same everywhere. */
export const QUARTER_MS = 15 * MINUTE_MS;

export function floorTo(at: number, step: number): number {
  return Math.floor(at / step) * step;
}

type Offsets = (at: number) => number;

/** By zone and UTC day: the offset in minutes, or NaN if the clocks change on that day. */
const steadyOffsets = new LRUCache<string, number>({ max: 20_000 });

/** A zone's offset in milliseconds. A look-up is slow, so a day without a change needs only two. */
function offsetsOf(timeZone: string): Offsets {
  const zone = IANAZone.create(timeZone);
  let day = Number.NaN;
  let steady = Number.NaN;
  return (at) => {
    if (floorTo(at, DAY_MS) !== day) {
      day = floorTo(at, DAY_MS);
      const key = `${timeZone} ${day}`;
      steady = steadyOffsets.get(key) ?? steadyOffset(zone, day);
      steadyOffsets.set(key, steady);
    }
    return Math.round(Number.isNaN(steady) ? zone.offset(at) : steady) * MINUTE_MS;
  };
}

function steadyOffset(zone: IANAZone, day: number): number {
  const offset = zone.offset(day);
  return offset === zone.offset(day + DAY_MS) ? offset : Number.NaN;
}

/** What the venue's clock shows, as if it were UTC. */
export function wallTime(at: number, timeZone: string): number {
  return at + offsetsOf(timeZone)(at);
}

/** When the clocks go back, the same hour begins again. */
function beginsHour(quarter: number, offsetAt: Offsets): boolean {
  const before = offsetAt(quarter - 1);
  const offset = offsetAt(quarter);
  return offset !== before || (quarter + offset) % HOUR_MS === 0;
}

export function hourStart(at: number, timeZone: string): number {
  const offsetAt = offsetsOf(timeZone);
  const last = floorTo(at, QUARTER_MS);
  const quarters = [0, 1, 2, 3].map((back) => last - back * QUARTER_MS);
  return quarters.find((quarter) => beginsHour(quarter, offsetAt)) ?? last;
}

/** If its starting hour comes twice, a day begins at the first; if it is skipped, straight after. */
export function dayStart(day: string, { timeZone, dayStartHour }: VenueClock): number {
  const start = DateTime.fromISO(`${day}T${String(dayStartHour).padStart(2, '0')}:00`, {
    zone: timeZone,
  });
  return Math.min(...start.getPossibleOffsets().map((each) => each.toMillis()));
}

/** The same time on the venue's clock, some days later. */
export function daysLater(at: number, days: number, timeZone: string): number {
  const offsetAt = offsetsOf(timeZone);
  const later = at + days * DAY_MS;
  return later + offsetAt(at) - offsetAt(later);
}

type Starts = (from: number, to: number, clock: VenueClock) => number[];

const quarterStarts: Starts = (from, to) => {
  const first = floorTo(from, QUARTER_MS);
  const length = from < to ? Math.ceil((to - first) / QUARTER_MS) : 0;
  return Array.from({ length }, (_, index) => first + index * QUARTER_MS);
};

const hourStarts: Starts = (from, to, clock) => {
  if (from >= to) return [];
  const offsetAt = offsetsOf(clock.timeZone);
  return quarterStarts(hourStart(from, clock.timeZone), to, clock).filter(
    (quarter, index) => index === 0 || beginsHour(quarter, offsetAt),
  );
};

const dayStarts: Starts = (from, to, clock) => {
  const starts: number[] = [];
  for (let day = venueDay(from, clock); ; day = addDays(day, 1)) {
    const start = dayStart(day, clock);
    if (start >= to) return starts;
    starts.push(start);
  }
};

const periodStarts = { quarter: quarterStarts, hour: hourStarts, day: dayStarts };

/** Each quarter, hour or day of the venue's clock that has a part in a range. The last ends with it. */
export function periodsIn(
  size: Resolution,
  { from, to }: TimeRange,
  clock: VenueClock,
): TimeRange[] {
  const starts = periodStarts[size](from, to, clock);
  return starts.map((start, index) => ({ from: start, to: starts[index + 1] ?? to }));
}

/**
 * Writes `2027-01-09T23:05:41.000+01:00`, or for `local` `2027-01-09 23:05:41`. Luxon would take most
 * of a long export's time.
 */
export function timeWriter(timeZone: string, times: FileQuery['times']): (at: number) => string {
  const offsetAt = offsetsOf(timeZone);
  if (times === 'local') {
    return (at) => new Date(at + offsetAt(at)).toISOString().slice(0, 19).replace('T', ' ');
  }
  const suffixes = new Map<number, string>();
  return (at) => {
    const offset = offsetAt(at);
    const suffix =
      suffixes.get(offset) ??
      (offset < 0 ? '-' : '+') + new Date(Math.abs(offset)).toISOString().slice(11, 16);
    suffixes.set(offset, suffix);
    return new Date(at + offset).toISOString().slice(0, -1) + suffix;
  };
}
