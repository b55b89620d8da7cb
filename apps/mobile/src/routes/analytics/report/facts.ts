import type { Metric, SessionReport } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { formatCount, formatDay, formatQuantity } from '@vqc/ui/format';
import type { ComponentProps } from 'react';
import type { Badge } from '@/components/badge';
import type { Curve } from '../charts/curve';
import type { Stat } from '../components/stats';
import {
  formatChange,
  formatClock,
  formatLength,
  formatMoment,
  formatSession,
  formatShortDay,
  formatSpanEnd,
  metricNames,
  weekdayNames,
} from '../wording';

/** A report and where it is read. The screen and the paper take all their words from one. */
export interface ReportInHand extends SessionReport {
  venueName: string;
  timeZone: string;
  today: string;
  now: number;
}

export const formerMember = 'A former member';

/** Facts in the order given, less those that have no value. */
function facts(values: Record<string, string | number | null | false>): Stat[] {
  return Object.entries(values).flatMap(([label, value]) => {
    if (value === null || value === false) return [];
    return { label, value: typeof value === 'number' ? formatCount(value) : value };
  });
}

/** `Sat 9 Jan 2027` */
export function formatNight({ session, timeZone }: ReportInHand): string {
  const { night } = session;
  return `${formatDay(night, 'UTC')} ${night.slice(0, 4)}${formatSpanEnd(session, timeZone)}`;
}

export function formatTimeOver(ms: number): string {
  return ms < MINUTE_MS ? formatLength(ms) : `${formatCount(Math.ceil(ms / MINUTE_MS))} min`;
}

export function verdicts({ session, mostOver }: ReportInHand): ComponentProps<typeof Badge>[] {
  const badges = [
    mostOver === 0 && ({ tone: 'admit', icon: 'check', label: 'Within capacity' } as const),
    mostOver > 0 && ({ tone: 'stop', icon: 'warning', label: 'Went over capacity' } as const),
    !session.endedAt && ({ tone: 'live', icon: 'clock', label: 'Still running' } as const),
    session.amended && ({ tone: 'wait', icon: 'edit', label: 'Amended after the reset' } as const),
  ];
  return badges.filter((badge) => badge !== false);
}

export function headlineStats(report: ReportInHand): Stat[] {
  const { session, peakAt, capacityAtPeak, overCapacityMs, mostOver, timeZone } = report;
  // Half a night says little beside a whole one, so the running session is compared only on request.
  const isWhole = session.endedAt && !session.quiet;
  const other = report.compared ?? (isWhole ? report.previousOnWeekday : null);
  function against(metric: Metric, detail?: string): Stat {
    const change = other && formatChange(session[metric], other[metric]);
    const hints = [detail, other && change && `${change} on ${formatShortDay(other.night, 'UTC')}`];
    const hint = hints.filter(Boolean).join(', ') || null;
    return { label: metricNames[metric], value: formatCount(session[metric]), hint };
  }
  const capacity = `of ${formatCount(capacityAtPeak)}`;
  return [
    against('entries'),
    against('exits'),
    against('peak', peakAt ? `${capacity} at ${formatClock(peakAt, timeZone)}` : capacity),
    mostOver > 0
      ? {
          label: 'Over capacity',
          value: formatTimeOver(overCapacityMs),
          hint: `by up to ${formatCount(mostOver)}`,
          tone: 'stop',
        }
      : { label: 'Over capacity', value: '0 min' },
  ];
}

export function stoppedNotice({ breaches, timeZone }: ReportInHand): string | null {
  const last = breaches.at(-1);
  if (!last?.countingStopped) return null;
  return `Counting stopped at ${formatClock(last.to, timeZone)} with the count still over capacity. The time over ends there, and may have been longer.`;
}

export function recordFacts(report: ReportInHand): Stat[] {
  const { firstPressAt, lastPressAt, timeZone, now } = report;
  const { openedAt, closedAt, endedAt, resetBy, presentAtEnd, quiet } = report.session;
  const moment = (at: string | null): string | null => at && formatMoment(at, timeZone);
  const end = closedAt ? Date.parse(closedAt) : now;
  const counting = {
    'First stray press': firstPressAt !== openedAt && moment(firstPressAt),
    Opened: moment(openedAt),
    Peak: moment(report.peakAt),
    Closed: moment(closedAt),
    Length: openedAt && formatLength(Math.max(0, end - Date.parse(openedAt))),
    'Last stray press': lastPressAt && closedAt && lastPressAt > closedAt && moment(lastPressAt),
  };
  return facts({
    ...(!quiet && counting),
    Reset: moment(endedAt),
    'Reset by': endedAt && (resetBy ? (report.resetByName ?? formerMember) : 'The daily close'),
    [endedAt ? 'Inside at the reset' : 'Inside now']: presentAtEnd,
  });
}

export function lineFacts({ line, lineCost }: ReportInHand): Stat[] {
  const length = (ms: number | null): string | null => (ms === null ? null : formatLength(ms));
  const outcomes = {
    Admitted: line.admitted,
    'No-shows': line.noShows,
    Left: line.left,
    Expired: line.expired,
    'Gave up in all': lineCost.gaveUp,
    'Median wait': length(line.medianWaitMs),
    'Longest wait': length(line.longestWaitMs),
    'Full while people waited': lineCost.percentFull !== null && `${lineCost.percentFull}%`,
    'Forecast typically off by': length(lineCost.medianForecastErrorMs),
  };
  return facts({ Joined: line.joined, ...(line.joined > 0 && outcomes) });
}

export function correctionFacts(report: ReportInHand): Stat[] {
  return facts({
    Undos: report.undos,
    Recounts: report.recounts,
    'Refused exits': report.refusedExits,
    'Late presses': report.latePresses,
  });
}

function weekdayOf({ session }: ReportInHand): string | undefined {
  return weekdayNames.at(new Date(session.night).getUTCDay() - 1);
}

/** `212 entries so far, against 189 by this time on a usual Saturday (+12%).` */
export function againstUsual(report: ReportInHand): string | null {
  const { session, usual } = report;
  if (!usual) return null;
  const entries = formatQuantity(session.entries, 'entry', 'entries');
  const [own, by] = session.endedAt ? [entries, ''] : [`${entries} so far`, ' by this time'];
  const change = formatChange(session.entries, usual.entries);
  return `${own}, against ${formatCount(usual.entries)}${by} on a usual ${weekdayOf(report)}${change ? ` (${change})` : ''}.`;
}

export function curveOf(report: ReportInHand): Curve {
  const { session, breaches, peakAt, compared, usual, timeZone, today, now } = report;
  return {
    points: report.curve,
    resolution: report.curveResolution,
    timeZone,
    breaches,
    peakAt,
    until: session.closedAt ?? new Date(now).toISOString(),
    ...(compared && {
      compared: { name: formatSession(compared, today, timeZone), peak: compared.peak },
    }),
    ...(usual && {
      usual: {
        name: `Usual ${weekdayOf(report)}, from ${formatQuantity(usual.nights, 'night')}`,
        band: usual.band,
      },
    }),
  };
}

export function footnote({ timeZone }: ReportInHand): string {
  return `Times are the venue's (${timeZone}), and go by when each press was made.`;
}
