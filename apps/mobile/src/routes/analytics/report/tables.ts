import type { Breach, Correction, Period, SessionReport } from '@vqc/models';
import { formatDelta } from '@vqc/ui/counter-words';
import { formatCount } from '@vqc/ui/format';
import { periodTable } from '../components/period-table';
import type { Column, TableProps } from '../components/table';
import { formatClock, formatDevice, formatMoment, formatPeriod, formatShortDay } from '../wording';
import { formatTimeOver, formerMember, type ReportInHand } from './facts';

type RowOf<List extends 'doors' | 'shifts' | 'silences'> = SessionReport[List][number];

const flowColumns: Column<RowOf<'doors'>>[] = [
  { title: 'Entries', figures: true, cell: ({ entries }) => formatCount(entries) },
  { title: 'Exits', figures: true, cell: ({ exits }) => formatCount(exits) },
];

function formatWhen(at: string, timeZone: string): string {
  return `${formatShortDay(at, timeZone)}\n${formatClock(at, timeZone)}`;
}

function spanColumns(timeZone: string): Column<{ from: string; to: string | null }>[] {
  return [
    { title: 'From', cell: ({ from }) => formatWhen(from, timeZone) },
    { title: 'To', cell: ({ to }) => (to ? formatWhen(to, timeZone) : 'Not\nback') },
  ];
}

export function breachTable({ breaches, timeZone }: ReportInHand): TableProps<Breach> {
  const length = ({ from, to, countingStopped }: Breach): string =>
    formatTimeOver(Date.parse(to) - Date.parse(from)) + (countingStopped ? '\nor more' : '');
  return {
    label: 'Times over capacity',
    rows: breaches,
    keyOf: ({ from }) => from,
    columns: [
      ...spanColumns(timeZone),
      { title: 'Length', cell: length },
      {
        title: 'Most',
        figures: true,
        cell: ({ most, capacity }) => `${formatCount(most)}\nof ${formatCount(capacity)}`,
        tone: () => 'stop',
      },
    ],
  };
}

export function periodsTable(report: ReportInHand): TableProps<Period> {
  const { periods, periodResolution, timeZone } = report;
  return periodTable(periods, periodResolution === 'day' ? 'Day' : 'Hour', (at) =>
    formatPeriod(at, periodResolution, timeZone),
  );
}

export function doorTable({ doors }: ReportInHand): TableProps<RowOf<'doors'>> {
  return {
    label: 'Entries per door',
    rows: doors,
    keyOf: ({ deviceId }) => deviceId,
    columns: [{ title: 'Door', wrapAt: 16, cell: formatDevice }, ...flowColumns],
  };
}

export function shiftTable({ shifts, timeZone }: ReportInHand): TableProps<RowOf<'shifts'>> {
  return {
    label: 'Who worked which door',
    rows: shifts,
    keyOf: ({ deviceId, author, from }) => [deviceId, author, from].join(),
    columns: [
      {
        title: 'Door, and who',
        wrapAt: 20,
        cell: (shift) => `${formatDevice(shift)}:\n${shift.author ?? formerMember}`,
      },
      ...spanColumns(timeZone),
    ],
  };
}

export function silenceTable({ silences, timeZone }: ReportInHand): TableProps<RowOf<'silences'>> {
  return {
    label: 'Silent doors',
    rows: silences,
    keyOf: ({ deviceId, from }) => [deviceId, from].join(),
    columns: [{ title: 'Door', wrapAt: 16, cell: formatDevice }, ...spanColumns(timeZone)],
  };
}

export function formatCorrection({ kind, delta, presentAfter }: Correction): string {
  const change = formatDelta(delta);
  return kind === 'undo' ? `Undo, ${change}` : `Recount to ${formatCount(presentAfter)}, ${change}`;
}

export function correctionTable(report: ReportInHand): TableProps<Correction> {
  const { corrections, session, timeZone } = report;
  function describe(correction: Correction): string {
    const late = session.endedAt && correction.at >= session.endedAt ? ', after the reset' : '';
    return `${formatCorrection(correction)}${late}\n${correction.author ?? formerMember}`;
  }
  return {
    label: 'Corrections',
    rows: corrections,
    keyOf: ({ id }) => id,
    columns: [
      { title: 'When', cell: ({ at }) => formatWhen(at, timeZone) },
      {
        title: 'What, and by whom',
        wrapAt: 24,
        cell: describe,
        struck: ({ struck }) =>
          struck &&
          `Struck out by ${struck.author ?? formerMember}, ${formatMoment(struck.at, timeZone)}: ${struck.reason}`,
      },
    ],
  };
}
