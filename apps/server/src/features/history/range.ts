import type { Plan, RangeQuery } from '@vqc/models';
import { DAY_MS, FREE_PLAN, HOUR_MS, MAX_ANALYTICS_DAYS } from '@vqc/models/limits';
import { addDays, daysBetween, venueDay } from '@vqc/rules';
import { DateTime } from 'luxon';
import { badInput, planLimit } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { Db, VenueRow } from '../../db/tables';
import { dayStart, daysLater, hourStart } from '../../domain/curve/clock';
import type { TimeRange } from '../../domain/curve/event-pages';

/** A venue as one request sees it. */
export interface Scope {
  db: Db;
  /** As it was when the request came. `state` moves on with each commit. */
  venue: VenueRow;
  state: VenueState;
  plan: Plan;
  now: number;
  /** Aborts once nobody waits for the answer. */
  signal: AbortSignal;
}

export const ALL_TIME: TimeRange = { from: -8.64e15, to: 8.64e15 };

const DATE = /^\d{4}-\d\d-\d\d$/;
const INSTANT = /^\d{4}-\d\d-\d\dT/;

function readEdge(field: string, typed: string, { venue }: Scope): TimeRange {
  // The + of an offset arrives as a space unless it was escaped.
  const text = typed.trim().replace(/ (?=\d\d:?\d\d$)/, '+');
  const time = DateTime.fromISO(text, { zone: venue.timeZone });
  if (!time.isValid || !(DATE.test(text) || INSTANT.test(text))) {
    throw badInput(
      field,
      `${field} must be a date like 2027-01-31 or an instant like 2027-01-31T20:00:00Z`,
    );
  }
  if (INSTANT.test(text)) return { from: time.toMillis(), to: time.toMillis() };
  if (time.year === 9999) return { from: time.toMillis(), to: ALL_TIME.to };
  return { from: dayStart(text, venue), to: dayStart(addDays(text, 1), venue) };
}

export function readDay(date: string, scope: Scope): TimeRange {
  if (!DATE.test(date.trim())) throw badInput('date', 'date must be a date like 2027-01-31');
  return readEdge('date', date, scope);
}

/** An end that is left out is open. A date's whole day is included. */
export function readRange({ from, to }: RangeQuery, scope: Scope): TimeRange {
  const start = from ? readEdge('from', from, scope) : ALL_TIME;
  const end = to ? readEdge('to', to, scope) : ALL_TIME;
  const backwards = end.to < start.from || (end.to === start.from && end.from < end.to);
  if (backwards) throw badInput('to', 'to must not be before from');
  return { from: start.from, to: end.to };
}

/** A range short enough to list by the quarter. With no ends it is today. */
export function readShortRange(query: RangeQuery, scope: Scope): TimeRange {
  const today = venueDay(scope.now, scope.venue);
  const to = query.to ?? today;
  const lastMoment = readEdge('to', to, scope).to - 1;
  const from = query.from ?? venueDay(lastMoment, scope.venue);
  const range = readRange({ from, to }, scope);
  // An hour's grace, for dates with a change of the clocks between them.
  const longest = MAX_ANALYTICS_DAYS * DAY_MS + (DATE.test(to) ? HOUR_MS : 0);
  if (readEdge('to', to, scope).from - range.from > longest) {
    throw badInput('to', `from and to must be at most ${MAX_ANALYTICS_DAYS} days apart`);
  }
  return range;
}

/** Just after the newest event. A session that was reset within its first millisecond runs ahead. */
export function endOfNow({ now, venue }: Scope): number {
  return Math.max(now, venue.sessionStartedAt, venue.recountedAt ?? now) + 1;
}

/** The time before which the plan hides the history. */
export function horizon({ plan, now, venue }: Scope): number {
  if (plan === 'pro') return ALL_TIME.from;
  return hourStart(now - FREE_PLAN.historyDays * DAY_MS, venue.timeZone);
}

/** Refuses a range that the plan hides altogether. */
export function unlessHidden(range: TimeRange, scope: Scope): TimeRange {
  if (range.to <= horizon(scope)) throw planLimit('history');
  return range;
}

export function visiblePart(range: TimeRange, scope: Scope): TimeRange {
  const { from, to } = unlessHidden(range, scope);
  return { from: Math.max(from, horizon(scope)), to };
}

/** Moves a time back by the length of a range: in whole days of the venue's clock for dates. */
export function periodEarlier(
  query: RangeQuery,
  range: TimeRange,
  scope: Scope,
): (at: number) => number {
  const { from = '', to = '' } = query;
  if (DATE.test(from) && DATE.test(to)) {
    return (at) => daysLater(at, -(daysBetween(from, to) + 1), scope.venue.timeZone);
  }
  const length = (query.to ? range.to : scope.now) - range.from;
  return (at) => at - length;
}
