import type { Palette } from '@vqc/ui/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';

export interface Plot {
  width: number;
  height: number;
  /** The value at the top edge. */
  top: number;
  colors: Palette;
}

export interface Bar {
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
    endSpacing: 0,
  };
}

interface SeriesProps {
  plot: Plot;
  bars?: Bar[];
  /** Evenly spaced from edge to edge. */
  line?: number[];
  secondLine?: number[];
}

const widestBar = 36;

function toPoints(values: number[]): { value: number }[] {
  return values.map((value) => ({ value }));
}

export default function Series({ plot, bars, line, secondLine }: SeriesProps): ReactNode {
  const { width, colors } = plot;
  const slot = width / (bars?.length ?? 1);
  const barWidth = Math.min(widestBar, slot * 0.72);
  const radius = Math.min(4, barWidth / 3);
  return (
    <View className="absolute" style={{ top: -headroom, width }}>
      {bars && (
        <BarChart
          {...bare(plot)}
          disablePress
          data={bars.map(({ value, color }) => ({ value, frontColor: color }))}
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={(slot - barWidth) / 2}
          minHeight={2}
          barBorderTopLeftRadius={radius}
          barBorderTopRightRadius={radius}
        />
      )}
      {line && (
        <LineChart
          {...bare(plot)}
          hideDataPoints
          areaChart1
          data={toPoints(line)}
          data2={secondLine && toPoints(secondLine)}
          spacing={width / (line.length - 1)}
          initialSpacing={0}
          color1={colors.live}
          thickness1={2.5}
          zIndex1={2}
          startFillColor1={colors.live}
          endFillColor1={colors.live}
          startOpacity1={0.38}
          endOpacity1={0.03}
          color2={colors.action}
          thickness2={2}
          strokeDashArray2={[2, 3]}
        />
      )}
    </View>
  );
}
