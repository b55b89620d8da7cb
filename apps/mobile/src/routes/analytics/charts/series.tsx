import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import type { Plot } from './plot';
import type { Tread } from './shapes';

interface Bar {
  value: number;
  color: string;
}

/** The library keeps this much room above the top value, and clips at its own edge. */
const headroom = 12;

/** The library draws the marks. Axes are the frame's, which measures its text. */
function bare({ width, height, top }: Plot) {
  return {
    width,
    height,
    maxValue: top,
    noOfSections: 1,
    yAxisExtraHeight: headroom,
    hideAxesAndRules: true,
    disableScroll: true,
    yAxisLabelWidth: 0,
    yAxisThickness: 0,
    xAxisThickness: 0,
    initialSpacing: 0,
    endSpacing: 0,
  };
}

export interface SeriesProps {
  plot: Plot;
  bars?: Bar[];
  treads?: Tread[];
}

const widestBar = 36;

/** A point's `spacing` is the way across to the next one. */
function toPoints(treads: Tread[]): { value: number; spacing: number }[] {
  return treads.flatMap(({ left, right, value }) => [
    { value, spacing: right - left },
    { value, spacing: 0 },
  ]);
}

export function Series({ plot, bars, treads }: SeriesProps): ReactNode {
  const { width, colors } = plot;
  // The library gives every graph the same id, and a hidden one would then blank the rest.
  const gradientId = useId();
  const slot = width / (bars?.length ?? 1);
  const barWidth = Math.min(widestBar, slot * 0.72);
  const radius = Math.min(4, barWidth / 3);
  return (
    <View
      className="absolute"
      style={{ top: (bars ? 0 : 1) - headroom, left: bars ? (slot - barWidth) / 2 : 0, width }}
    >
      {bars && (
        <BarChart
          {...bare(plot)}
          disablePress
          data={bars.map(({ value, color }) => ({ value, frontColor: color }))}
          barWidth={barWidth}
          spacing={slot - barWidth}
          minHeight={2}
          barBorderTopLeftRadius={radius}
          barBorderTopRightRadius={radius}
        />
      )}
      {treads && (
        <LineChart
          {...bare(plot)}
          hideDataPoints
          areaChart1
          data={toPoints(treads)}
          initialSpacing={treads[0]?.left}
          color1={colors.live}
          thickness1={2.5}
          areaGradientId={gradientId}
          areaGradientComponent={() => (
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.live} stopOpacity={0.38} />
              <Stop offset="1" stopColor={colors.live} stopOpacity={0.03} />
            </LinearGradient>
          )}
        />
      )}
    </View>
  );
}
