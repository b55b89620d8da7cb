import type { CurvePoint } from '@vqc/models';
import { formatCount } from '@vqc/ui/format';
import { palettes } from '@vqc/ui/palette';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Figure, Prose } from '@/components/text';
import { useColors } from '@/hooks/use-colors';
import { Measured, usualLetter } from '../components/measured';
import { PagedTable } from '../components/paged-table';
import type { Column } from '../components/table';
import { formatPeriod, resolutionNames } from '../wording';
import { CurveGraph, type CurveProps } from './curve-graph';
import { isOver } from './excess';
import { capacityKeys, Legend } from './legend';

/** Inside a card on the page that `paper.css` lays out. */
const paperRoom = { width: 920, ...usualLetter };
const rowsPerPage = 16;

interface OccupancyCardProps extends CurveProps {
  /** The name of the session whose figures are in `compared`. */
  comparedName?: string;
  /** Also draws the graph for paper, at its width and in its colours. */
  printable?: boolean;
  /** Buttons beside the one that shows the table. */
  children?: ReactNode;
}

export function OccupancyCard({
  comparedName,
  printable,
  children,
  ...curve
}: OccupancyCardProps): ReactNode {
  const { points, resolution, timeZone } = curve;
  const colors = useColors();
  const [pointedAt, setPointedAt] = useState<number | null>(null);
  const [tableShown, setTableShown] = useState(false);

  const peaks = points.map(({ peak }) => peak);
  const highest = peaks.indexOf(Math.max(...peaks));
  const marked = pointedAt !== null && pointedAt < points.length ? pointedAt : highest;
  const point = points[marked];
  if (!point) return null;

  const keysIn = (palette: typeof colors) => [
    { label: 'Inside', color: palette.live },
    ...(comparedName ? [{ label: comparedName, color: palette.action, dashes: [2, 3] }] : []),
    ...capacityKeys(points, palette),
  ];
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
  if (comparedName) {
    columns.push({
      title: 'Other',
      figures: true,
      cell: ({ compared = 0 }) => formatCount(compared),
    });
  }
  const label = `Most inside per ${resolutionNames[resolution]}`;

  return (
    <Card label={label}>
      <View className={clsx('gap-3', printable && 'screen-only')}>
        <View testID="curve-reading" className="flex-row flex-wrap items-baseline gap-x-2">
          <Figure tone={isOver(point) ? 'stop' : 'live'}>{formatCount(point.peak)}</Figure>
          {comparedName && (
            <Prose strong tone="action">
              {`vs ${formatCount(point.compared ?? 0)}`}
            </Prose>
          )}
          <Prose size="xs" tone="quiet">
            {formatPeriod(point.at, resolution, timeZone)}
          </Prose>
        </View>
        <Measured>
          {(room) => (
            <CurveGraph
              {...curve}
              room={room}
              colors={colors}
              marked={marked}
              onMark={setPointedAt}
            />
          )}
        </Measured>
        <Legend keys={keysIn(colors)} />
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
            rows={points}
            keyOf={({ at }) => at}
            columns={columns}
          />
        )}
      </View>
      {printable && (
        <View className="paper-only gap-2">
          <CurveGraph {...curve} room={paperRoom} colors={palettes.light} marked={highest} />
          <Legend keys={keysIn(palettes.light)} />
        </View>
      )}
    </Card>
  );
}
