import type { PatternHour, RangeQuery, WeekPattern } from '@vqc/models';
import { HOUR_MS } from '@vqc/models/limits';
import { addDays, venueDay } from '@vqc/rules';
import { giveWay } from '../../core/pages';
import { dayStart, periodsIn, wallTime } from '../../domain/curve/clock';
import type { TimeRange } from '../../domain/curve/event-pages';
import { nearestEventTime } from '../../domain/curve/look-ups';
import { keepHigher } from '../../domain/curve/quarters';
import { ALL_TIME, readRange, type Scope, visiblePart } from './range';
import { findSession, isCounted, sessionsIn, sorted } from './sessions';
import {
  type Figures,
  figuresIn,
  openPartOf,
  partOf,
  quartersAround,
  readTimeline,
  type Timeline,
} from './timeline';

const MOST_DAYS = 13 * 7;

/** The last 13 weeks of a range in which anything was counted. */
async function coveredPart({ db, venue }: Scope, range: TimeRange): Promise<TimeRange | null> {
  const last = await nearestEventTime(db, venue.id, '<', range.to);
  if (last < range.from) return null;
  const earliest = dayStart(addDays(venueDay(last, venue), 1 - MOST_DAYS), venue);
  return quartersAround(Math.max(range.from, earliest), last);
}

/** By its start, each hour in which the venue was counting. */
async function countedHours(scope: Scope, range: TimeRange): Promise<Map<number, Figures>> {
  const opened = sessionsIn(scope, { from: ALL_TIME.from, to: range.to });
  const sessions = await sorted(
    opened.where('closedAt', '>=', range.from).where(isCounted),
    {},
  ).execute();
  const running = await findSession(scope, scope.venue.sessionId);
  const timeline = await readTimeline(scope, range);
  await giveWay(scope.signal);

  const hours = new Map<number, Figures>();
  function add(part: Timeline, counts: (figures: Figures) => boolean): void {
    for (const hour of periodsIn('hour', part, scope.venue)) {
      const figures = figuresIn(part, hour);
      if (!counts(figures)) continue;
      const shared = hours.get(hour.from);
      if (shared) keepHigher(shared, figures.peak, figures.capacity);
      else hours.set(hour.from, figures);
    }
  }
  for (const session of sessions) add(openPartOf(timeline, session), () => true);
  add(partOf(timeline, running), ({ entries, exits }) => entries + exits > 0);
  return hours;
}

export async function readWeekPattern(scope: Scope, query: RangeQuery): Promise<WeekPattern> {
  const { venue } = scope;
  const range = await coveredPart(scope, visiblePart(readRange(query, scope), scope));
  const counted = range && (await countedHours(scope, range));
  if (!counted?.size) return { from: null, to: null, hours: [] };

  /** By hour of the week, which begins with the venue's Monday. */
  const sums: PatternHour[] = [];
  for (const [at, { peak, capacity }] of counted) {
    const ofDay = new Date(wallTime(at, venue.timeZone) - venue.dayStartHour * HOUR_MS);
    const weekday = ofDay.getUTCDay() || 7;
    const hour = (ofDay.getUTCHours() + venue.dayStartHour) % 24;
    const place = weekday * 24 + ofDay.getUTCHours();
    const sum = sums[place] ?? { weekday, hour, days: 0, peak: 0, percent: 0 };
    sums[place] = sum;
    sum.days += 1;
    sum.peak += peak;
    sum.percent += (100 * peak) / capacity;
  }
  return {
    from: venueDay(Math.min(...counted.keys()), venue),
    to: venueDay(Math.max(...counted.keys()), venue),
    hours: Object.values(sums).map((sum) => ({
      ...sum,
      peak: Math.round(sum.peak / sum.days),
      percent: Math.round(sum.percent / sum.days),
    })),
  };
}
