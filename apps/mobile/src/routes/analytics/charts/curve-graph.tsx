import type { CurvePoint, Resolution } from '@vqc/models';
import { formatCount, formatTime, formatWeekday } from '@vqc/ui/format';
import type { Palette } from '@vqc/ui/palette';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { Room } from '../components/measured';
import { formatShortDay, resolutionNames } from '../wording';
import { marksPerLabel } from './axes';
import { CapacityLine } from './capacity-line';
import { Excess, isOver } from './excess';
import { Frame } from './frame';
import { heightOf, plotFor } from './plot';

interface TimeAxis {
  letters: number;
  /** Points between labels, so that they fall on round times. */
  strides: number[];
  name: (at: string, timeZone: string) => string;
}

const timeAxes: Record<Resolution, TimeAxis> = {
  quarter: { letters: 5, strides: [1, 2, 4, 8, 12, 16, 24, 32, 48], name: formatTime },
  hour: {
    letters: 9,
    strides: [6, 12, 24, 48, 72, 96, 168],
    name: (at, timeZone) => `${formatWeekday(at, timeZone)} ${formatTime(at, timeZone)}`,
  },
  day: { letters: 7, strides: [1, 2, 7, 14, 28], name: formatShortDay },
};

export interface CurveProps {
  points: CurvePoint[];
  resolution: Resolution;
  timeZone: string;
  /** For a session that is still running: its line stops here, though the one it is compared with goes on. */
  until?: string;
}

interface CurveGraphProps extends CurveProps {
  room: Room;
  colors: Palette;
  /** The index of the point that is marked. */
  marked: number;
  onMark?: (index: number | null) => void;
}

export function CurveGraph(props: CurveGraphProps): ReactNode {
  const { points, resolution, timeZone, until, room, colors, marked, onMark } = props;
  const highest = Math.max(
    ...points.flatMap(({ peak, capacity, compared = 0 }) => [peak, capacity, compared]),
  );
  const plot = plotFor(room, highest, colors);
  const gap = plot.width / points.length;

  const { letters, strides, name } = timeAxes[resolution];
  const least = marksPerLabel(letters, room.letterWidth, gap);
  const stride = strides.find((each) => each >= least) ?? least;
  const labels = points.flatMap(({ at }, index) =>
    index % stride === 0 ? { text: name(at, timeZone), x: index * gap } : [],
  );

  // A point stands at the start of its period, and the last one holds to the end of its own.
  const drawn = [...points, ...points.slice(-1)];
  const own = drawn.filter(({ at }) => !until || at <= until);
  const comparing = points.some(({ compared }) => compared !== undefined);
  const peak = Math.max(...points.map((point) => point.peak));
  const mark = points[marked];

  return (
    <Frame
      description={`Graph of the most people inside per ${resolutionNames[resolution]}, with a peak of ${formatCount(peak)}`}
      room={room}
      plot={plot}
      labels={labels}
      onPoint={(share) =>
        onMark?.(
          share === null ? null : Math.min(points.length - 1, Math.round(share * points.length)),
        )
      }
      behind={<Path d={`M${marked * gap} 0V${plot.height}`} stroke={colors.outline} />}
      over={
        <>
          <Excess plot={plot} points={own} gap={gap} />
          <CapacityLine plot={plot} capacities={points.map(({ capacity }) => capacity)} />
          {mark && (
            <Circle
              cx={marked * gap}
              cy={heightOf(mark.peak, plot)}
              r={5.5}
              fill={isOver(mark) ? colors.stop : colors.live}
              stroke={colors.card}
              strokeWidth={2}
            />
          )}
        </>
      }
      series={{
        gap,
        line: own.map((point) => point.peak),
        secondLine: comparing ? drawn.map(({ compared = 0 }) => compared) : undefined,
      }}
    />
  );
}
