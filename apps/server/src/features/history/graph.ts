import type { Resolution, SessionReport } from '@vqc/models';
import { DAY_MS, HOUR_MS } from '@vqc/models/limits';
import { daysBetween, NIGHT_PAUSE_MS } from '@vqc/rules';
import { iso } from '../../core/time';
import { daysLater, hourStart, periodsIn } from '../../domain/curve/clock';
import type { TimeRange } from '../../domain/curve/event-pages';
import { horizon, type Scope } from './range';
import { figuresIn } from './timeline';
import type { WalkedSession } from './walked-session';

/** From opening until an hour after closing, or until now while it is counting. */
function drawnSpan({ session, night, curve }: WalkedSession, scope: Scope): TimeRange {
  const from = Math.max(night.openedAt, horizon(scope));
  const to = session.closedAt ? Math.min(curve.to, night.closedAt + HOUR_MS) : curve.to;
  return { from, to: Math.max(from + 1, to) };
}

function resolutionFor({ from, to }: TimeRange): Resolution {
  if (to - from <= 3 * DAY_MS) return 'quarter';
  return to - from <= 14 * DAY_MS ? 'hour' : 'day';
}

/** A period at the same time on the venue's clock, some days later. */
export function moved({ from, to }: TimeRange, days: number, timeZone: string): TimeRange {
  const start = daysLater(from, days, timeZone);
  return { from: start, to: start + to - from };
}

/** By their nights, unless they open at much the same time on either side of the start of day. */
function daysApart(own: WalkedSession, other: WalkedSession): number {
  const apartMs = own.night.openedAt - other.night.openedAt;
  const nearest = Math.round(apartMs / DAY_MS);
  if (Math.abs(apartMs - nearest * DAY_MS) < NIGHT_PAUSE_MS) return nearest;
  return daysBetween(other.session.night, own.session.night);
}

/** A session's curve, and another's laid over it so that their clock times agree. */
export function drawCurve(
  scope: Scope,
  own: WalkedSession,
  other: WalkedSession | null,
): Pick<SessionReport, 'curve' | 'curveResolution'> {
  const { timeZone } = scope.venue;
  const days = other ? daysApart(own, other) : 0;
  let { from, to } = drawnSpan(own, scope);
  if (other) {
    const span = moved(drawnSpan(other, scope), days, timeZone);
    from = Math.min(from, span.from);
    to = Math.max(to, span.to);
  }

  const curveResolution = resolutionFor({ from, to });
  const periods = periodsIn(curveResolution, { from: hourStart(from, timeZone), to }, scope.venue);
  const curve = periods.map((period) => {
    const { peak, capacity } = figuresIn(own.timeline, period);
    const compared = other ? figuresIn(other.timeline, moved(period, -days, timeZone)) : undefined;
    return { at: iso(period.from), peak, capacity, compared: compared?.peak };
  });
  return { curve, curveResolution };
}

/** Stray presses get rows too, so that the rows add up to the session. */
export function listPeriods(
  scope: Scope,
  walked: WalkedSession,
): Pick<SessionReport, 'periods' | 'periodResolution'> {
  const { session, night, curve, timeline } = walked;
  const periodResolution = resolutionFor(drawnSpan(walked, scope)) === 'day' ? 'day' : 'hour';
  const [first, last] = [curve.spells[0], curve.spells.at(-1)];
  if (!first || !last) return { periods: [], periodResolution };

  const openUntil = session.closedAt ? Math.min(night.closedAt + 1, curve.to) : curve.to;
  const span = {
    from: Math.max(first.first, timeline.from),
    to: Math.max(last.last + 1, openUntil),
  };
  const periods = periodsIn(periodResolution, span, scope.venue).flatMap((period) => {
    const { entries, exits, peak } = figuresIn(timeline, period);
    const isOpen = period.to > night.openedAt && period.from < openUntil;
    return isOpen || entries + exits > 0 ? { at: iso(period.from), entries, exits, peak } : [];
  });
  return { periods, periodResolution };
}
