import type { CurvePoint } from '@vqc/models';
import { formatCount, formatTime } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Figure, Prose } from '@/components/text';
import { useColors } from '@/hooks/use-colors';
import { Measured } from '../components/measured';
import { PagedTable } from '../components/paged-table';
import type { Column } from '../components/table';
import { formatPeriod, resolutionNames } from '../wording';
import { type Curve, peakOf } from './curve';
import { curveKeys } from './curve-drawing';
import { CurveGraph } from './curve-graph';
import { Legend } from './legend';
import { isOver } from './shapes';
import { stepsOf } from './time-axis';

const rowsPerPage = 16;

function columnsOf({ resolution, timeZone, compared, usual }: Curve): Column<CurvePoint>[] {
  const columns: Column<CurvePoint>[] = [
    { title: 'From', cell: ({ at }) => formatPeriod(at, resolution, timeZone) },
    {
      title: 'Inside',
      figures: true,
      cell: ({ peak }) => formatCount(peak),
      tone: (row) => (isOver(row) ? 'stop' : 'ink'),
    },
    { title: 'Capacity', figures: true, cell: ({ capacity }) => formatCount(capacity) },
  ];
  function usualAt({ at }: CurvePoint): string {
    const { low = 0, high = 0 } = usual?.band.find((point) => point.at === at) ?? {};
    return [...new Set([low, high])].map(formatCount).join('–');
  }
  if (compared) {
    columns.push({ title: 'Other', figures: true, cell: (row) => formatCount(row.compared ?? 0) });
  } else if (usual) columns.push({ title: 'Usual', figures: true, cell: usualAt });
  return columns;
}

interface ReadingProps {
  curve: Curve;
  pointedAt: CurvePoint | undefined;
}

/** The point under the finger. With none it is the peak, beside the other session's own peak. */
function Reading({ curve, pointedAt }: ReadingProps): ReactNode {
  const { resolution, timeZone, compared } = curve;
  const peak = peakOf(curve);
  const point = pointedAt ?? peak.point;
  const exactlyAt = pointedAt ? undefined : peak.exactlyAt;
  const end = formatTime(Date.parse(point.at) + stepsOf[resolution].stepMs, timeZone);
  const when = formatPeriod(exactlyAt ?? point.at, resolution, timeZone);
  return (
    <View testID="curve-reading" className="flex-row flex-wrap items-baseline gap-x-2">
      <Figure tone={isOver(point) ? 'stop' : 'live'}>{formatCount(point.peak)}</Figure>
      {compared && (
        <Prose
          strong
          tone="action"
        >{`vs ${formatCount(pointedAt?.compared ?? compared.peak)}`}</Prose>
      )}
      <Prose size="xs" tone="quiet">
        {!pointedAt && 'peak, '}
        {exactlyAt || resolution === 'day' ? when : `${when}–${end}`}
      </Prose>
    </View>
  );
}

interface OccupancyCardProps {
  curve: Curve;
  /** Below the graph. */
  notes?: ReactNode;
  /** Buttons beside the one that shows the table. */
  children?: ReactNode;
}

export function OccupancyCard({ curve, notes, children }: OccupancyCardProps): ReactNode {
  const colors = useColors();
  const [pointedTime, setPointedTime] = useState<string>();
  const [tableShown, setTableShown] = useState(false);
  if (curve.points.length === 0) return null;
  const pointedAt = curve.points.find(({ at }) => at === pointedTime);
  const label = `Most inside per ${resolutionNames[curve.resolution]}`;

  return (
    <Card label={label}>
      <Reading curve={curve} pointedAt={pointedAt} />
      <Measured>
        {(room) => (
          <CurveGraph
            curve={curve}
            room={room}
            pointedAt={pointedAt}
            onPoint={(point) => setPointedTime(point?.at)}
          />
        )}
      </Measured>
      <Legend keys={curveKeys(curve, colors)} />
      {notes}
      <View className="flex-row flex-wrap gap-2">
        {children}
        <Button
          label={tableShown ? 'Hide table' : 'Show table'}
          className="grow"
          onPress={() => setTableShown(!tableShown)}
        />
      </View>
      {tableShown && (
        <PagedTable
          label={label}
          size={rowsPerPage}
          rows={curve.points}
          keyOf={({ at }) => at}
          columns={columnsOf(curve)}
        />
      )}
    </Card>
  );
}
