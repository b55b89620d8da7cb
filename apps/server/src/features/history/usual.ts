import type { Resolution, SessionReport, Usual } from '@vqc/models';
import { DAY_MS } from '@vqc/models/limits';
import { daysBetween, venueDay } from '@vqc/rules';
import { iso } from '../../core/time';
import { type RecordedSession, sessionRecord } from '../../domain/count/session-records';
import { dayStart, daysLater, hourStart, periodsIn } from '../../domain/curve/clock';
import type { TimeRange } from '../../domain/curve/event-pages';
import { moved } from './graph';
import { median } from './median';
import { horizon, type Scope } from './range';
import { isCounted, sessionsIn, sorted } from './sessions';
import { figuresIn, openPartOf, quartersAround, readTimeline, type Timeline } from './timeline';
import type { WalkedSession } from './walked-session';

const MOST_NIGHTS = 8;
/** From this many nights on, the band leaves out the highest and the lowest. */
const NIGHTS_TO_TRIM = 5;
/** Over a year of nights, or a fortnight of a venue that resets every hour. */
const SESSIONS_SEARCHED = 400;

interface EarlierNight {
  daysAgo: number;
  /** One for each of its sessions. */
  parts: Timeline[];
}

/** The sessions of earlier nights on the same weekday, newest first, by how many days earlier. */
async function sameWeekday(scope: Scope, night: string): Promise<Map<number, RecordedSession[]>> {
  const range = { from: horizon(scope), to: dayStart(night, scope.venue) };
  const earlier = sorted(sessionsIn(scope, range).where(isCounted), {}).limit(SESSIONS_SEARCHED);
  const nights = new Map<number, RecordedSession[]>();
  for (const session of await earlier.execute()) {
    const daysAgo = daysBetween(venueDay(session.openedAt, scope.venue), night);
    if (nights.size === MOST_NIGHTS && !nights.has(daysAgo)) break;
    if (daysAgo % 7 === 0) nights.set(daysAgo, [...(nights.get(daysAgo) ?? []), session]);
  }
  return nights;
}

/** A quarter's entries are taken to be spread evenly from its first press to its last. */
function entriesBefore({ parts }: EarlierNight, time: number): number {
  return parts
    .flatMap(({ quarters }) => quarters)
    .reduce((sum, { at, lastAt, entries }) => {
      const share = (time - at) / (lastAt + 1 - at);
      return sum + entries * Math.max(0, Math.min(1, share));
    }, 0);
}

function bandOf(scope: Scope, nights: EarlierNight[], size: Resolution): Usual['band'] {
  const { timeZone } = scope.venue;
  const spans = nights.flatMap(({ daysAgo, parts }) =>
    parts.map((part) => moved(part, daysAgo, timeZone)),
  );
  const from = hourStart(Math.min(...spans.map((span) => span.from)), timeZone);
  const to = Math.max(...spans.map((span) => span.to));
  const trim = nights.length >= NIGHTS_TO_TRIM ? 1 : 0;

  function peakIn(period: TimeRange, { daysAgo, parts }: EarlierNight): number {
    const then = moved(period, -daysAgo, timeZone);
    return Math.max(...parts.map((part) => figuresIn(part, then).peak));
  }
  return periodsIn(size, { from, to }, scope.venue).map((period) => {
    const peaks = nights.map((night) => peakIn(period, night)).sort((one, next) => one - next);
    return { at: iso(period.from), low: peaks.at(trim) ?? 0, high: peaks.at(-1 - trim) ?? 0 };
  });
}

/** What earlier nights of a session's weekday were like, on its own clock. */
export async function readUsual(
  scope: Scope,
  { session, night, curve }: WalkedSession,
  size: Resolution,
): Promise<Pick<SessionReport, 'usual' | 'previousOnWeekday'>> {
  const { timeZone } = scope.venue;
  const found = await sameWeekday(scope, session.night);
  const [previous] = [...found.values()].flat();
  const previousOnWeekday = previous ? sessionRecord(previous, scope.venue) : null;
  const isNoNight = size === 'day' || (session.quiet && session.endedAt !== null);
  if (!previous || isNoNight) return { usual: null, previousOnWeekday };

  // An earlier session may have run for weeks. A day of it is read, or as much as this one has run.
  const longestMs = Math.max(DAY_MS, night.closedAt - night.openedAt);
  const nights: EarlierNight[] = [];
  for (const [daysAgo, sessions] of found) {
    const openedAt = Math.min(...sessions.map((each) => each.openedAt));
    const closedAt = Math.max(...sessions.map((each) => each.closedAt));
    const span = quartersAround(openedAt, Math.min(closedAt, openedAt + longestMs));
    const timeline = await readTimeline(scope, span);
    nights.push({ daysAgo, parts: sessions.map((each) => openPartOf(timeline, each)) });
  }

  const entries = nights.map((earlier) => {
    const by = (at: number): number =>
      entriesBefore(earlier, daysLater(at, -earlier.daysAgo, timeZone));
    return by(curve.to) - by(curve.from);
  });
  const band = bandOf(scope, nights, size);
  const usual = { nights: nights.length, entries: Math.round(median(entries) ?? 0), band };
  return { usual, previousOnWeekday };
}
