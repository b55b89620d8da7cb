import type { Resolution, SessionReport } from '@vqc/models';
import { DAY_MS, HOUR_MS } from '@vqc/models/limits';
import { iso } from '../../core/time';
import type { TimeRange } from '../../domain/curve/event-pages';
import { daysLater, hourStart, periodStarts } from './clock';
import { horizon, type Scope } from './range';
import { figuresBetween, periodsOf, type Timeline } from './timeline';
import type { WalkedSession } from './walked-session';

/** A session begins at the reset before it, which may be days before its doors open. */
function activeSpan({ row, line }: WalkedSession, scope: Scope): TimeRange {
  const last = line.lastPressAt ?? row.startedAt;
  const earliest = horizon(scope);
  const from = Math.max(line.firstPressAt ?? row.startedAt, earliest);
  return { from, to: Math.max(from + 1, Math.min(line.at, Math.max(last, earliest) + HOUR_MS)) };
}

function resolutionFor(lengthMs: number): Resolution {
  if (lengthMs <= 3 * DAY_MS) return 'quarter';
  return lengthMs <= 14 * DAY_MS ? 'hour' : 'day';
}

function highTime({ peakAt, origin }: Timeline): number {
  return peakAt ?? origin;
}

/** A session's curve, and another's laid over it so that their clock times agree. */
export function drawCurve(
  scope: Scope,
  own: WalkedSession,
  other: WalkedSession | null,
): Pick<SessionReport, 'curve' | 'curveResolution'> {
  const { timeZone } = scope.venue;
  // Counted between the peaks, since two nights may open on different sides of midnight.
  const daysApart = other ? Math.round((highTime(own.line) - highTime(other.line)) / DAY_MS) : 0;
  let { from, to } = activeSpan(own, scope);
  const earliest = horizon(scope);
  if (other) {
    const span = activeSpan(other, scope);
    from = Math.min(from, daysLater(span.from, daysApart, timeZone));
    to = Math.max(to, daysLater(span.to, daysApart, timeZone));
  }

  const curveResolution = resolutionFor(to - from);
  const starts = periodStarts[curveResolution](hourStart(from, timeZone), to, scope.venue);
  const visible = (line: Timeline, start: number, end: number) =>
    figuresBetween(line, Math.max(start, earliest), end);
  const curve = starts.map((start, index) => {
    const end = starts[index + 1] ?? to;
    const { peak, capacity } = visible(own.line, start, end);
    if (!other) return { at: iso(start), peak, capacity };
    const then = daysLater(start, -daysApart, timeZone);
    return {
      at: iso(start),
      peak,
      capacity,
      compared: visible(other.line, then, then + end - start).peak,
    };
  });
  return { curve, curveResolution };
}

export function listPeriods(
  scope: Scope,
  walked: WalkedSession,
): Pick<SessionReport, 'periods' | 'periodResolution'> {
  const { from, to } = activeSpan(walked, scope);
  const periodResolution = resolutionFor(to - from) === 'day' ? 'day' : 'hour';
  const [, ...later] = periodStarts[periodResolution](from, to, scope.venue);
  const periods = periodsOf(walked.line, [hourStart(from, scope.venue.timeZone), ...later], to)
    .filter(({ entries, exits }) => entries + exits > 0)
    .map(({ from: at, entries, exits, peak }) => ({ at: iso(at), entries, exits, peak }));
  return { periods, periodResolution };
}
