import type { Correction, SessionReport } from '@vqc/models';
import { formatDelta, formatDoor } from '@vqc/ui/counter-words';
import { formatCount } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { PagedTable } from '../components/paged-table';
import { Facts, type Stat } from '../components/stats';
import { formatLength, formatMoment, formatPeriod } from '../wording';

interface DetailProps {
  report: SessionReport;
}

const formerMember = 'A former member';

/** Facts in the order given, less those that have no value. */
function facts(values: Record<string, string | number | null>): Stat[] {
  return Object.entries(values).flatMap(([label, value]) => {
    if (value === null) return [];
    return { label, value: typeof value === 'number' ? formatCount(value) : value };
  });
}

export function RecordCard({ report }: DetailProps): ReactNode {
  const { startedAt, endedAt, presentAtEnd } = report.session;
  const timeZone = useVenue((venue) => venue.timeZone);
  const moment = (at: string | null): string | null => at && formatMoment(at, timeZone);
  const end = endedAt ? Date.parse(endedAt) : api.serverNow();
  const stats = facts({
    Started: moment(startedAt),
    'First press': moment(report.firstPressAt),
    Peak: moment(report.peakAt),
    'Last press': moment(report.lastPressAt),
    Ended: moment(endedAt),
    Length: formatLength(Math.max(0, end - Date.parse(startedAt))),
    'Reset by': endedAt && (report.resetByEmail ?? formerMember),
    [endedAt ? 'Inside at the reset' : 'Inside now']: presentAtEnd,
  });
  return (
    <Card label="Record">
      <Facts stats={stats} />
    </Card>
  );
}

export function DoorsCard({ report: { doors } }: DetailProps): ReactNode {
  if (doors.length === 0) return null;
  return (
    <Card label="Entries per door">
      <PagedTable
        label="Entries per door"
        size={8}
        rows={doors}
        keyOf={({ deviceId }) => deviceId}
        columns={[
          {
            title: 'Door',
            wrapAt: 16,
            cell: (door) => (door.deviceId ? formatDoor(door) : 'Scans at no door'),
          },
          { title: 'Entries', figures: true, cell: ({ entries }) => formatCount(entries) },
          { title: 'Exits', figures: true, cell: ({ exits }) => formatCount(exits) },
        ]}
      />
    </Card>
  );
}

export function LineCard({ report: { line } }: DetailProps): ReactNode {
  const wait = (ms: number | null): string | null => (ms === null ? null : formatLength(ms));
  const outcomes = {
    Admitted: line.admitted,
    'No-shows': line.noShows,
    Left: line.left,
    Expired: line.expired,
    'Median wait': wait(line.medianWaitMs),
    'Longest wait': wait(line.longestWaitMs),
  };
  return (
    <Card label="The line">
      <Facts stats={facts({ Joined: line.joined, ...(line.joined > 0 && outcomes) })} />
    </Card>
  );
}

function describe({ kind, delta, presentAfter }: Correction): string {
  const change = formatDelta(delta);
  return kind === 'undo' ? `Undo, ${change}` : `Recount to ${formatCount(presentAfter)}, ${change}`;
}

export function CorrectionsCard({ report }: DetailProps): ReactNode {
  const timeZone = useVenue((venue) => venue.timeZone);
  const stats = facts({
    Undos: report.undos,
    Recounts: report.recounts,
    'Refused exits': report.refusedExits,
    'Late presses': report.latePresses,
  });
  return (
    <Card label="Corrections">
      <Facts stats={stats} />
      {report.corrections.length > 0 && (
        <PagedTable
          label="Corrections"
          size={5}
          rows={report.corrections}
          keyOf={({ id }) => id}
          columns={[
            { title: 'When', cell: ({ at }) => formatPeriod(at, 'hour', timeZone) },
            {
              title: 'What, and by whom',
              wrapAt: 24,
              cell: (correction) => `${describe(correction)}\n${correction.email ?? formerMember}`,
            },
          ]}
        />
      )}
    </Card>
  );
}
