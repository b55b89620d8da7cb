import { formatCount } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Prose } from '@/components/text';
import { useLazyModule } from '@/hooks/use-lazy-module';
import { G, Path, Svg } from '@/platform/svg';
import type { AxisLabel } from './axes';
import { heightOf, overhang, type Plot } from './plot';
import type { SeriesProps } from './series';
import { axesOf, type Shape } from './shapes';

const loadLibrary = (): Promise<typeof import('./series')> => import('./series');

interface FrameProps {
  /** What a screen reader says in place of the drawing. */
  description: string;
  plot: Plot;
  labels: AxisLabel[];
  /** Drawn behind the series, and over it. */
  behind: Shape[];
  over: Shape[];
  series: Omit<SeriesProps, 'plot'>;
  /** Each is told the share of the plot's width that is left of the finger or the mouse. */
  onTap?: (share: number) => void;
  onPoint?: (share: number | null) => void;
}

/** The rules, axes and touch surface of a graph. */
export function Frame(props: FrameProps): ReactNode {
  const { description, plot, labels, behind, over, series, onTap, onPoint } = props;
  const { data: library, error, reload } = useLazyModule(loadLibrary);
  const { width, height, axisWidth, lineHeight, colors } = plot;
  const { ticks, placed, rules } = axesOf(plot, labels);
  const shareAt = (x: number): number => Math.max(0, Math.min(0.9999, x / width));

  const layer = (shapes: Shape[]): ReactNode => (
    <View className="absolute" style={{ top: -overhang, left: -overhang }}>
      <Svg width={width + 2 * overhang} height={height + 2 * overhang}>
        <G transform={`translate(${overhang} ${overhang})`}>
          {shapes
            .filter(({ d }) => d)
            .map((shape) => (
              <Path key={shape.testID} fill="none" {...shape} />
            ))}
        </G>
      </Svg>
    </View>
  );

  if (error) {
    return (
      <Banner icon="offline" message="The graph did not load. The table has its figures.">
        <Button label="Try again" onPress={reload} />
      </Banner>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ height: height + 1.5 * lineHeight + overhang }}
    >
      <View
        aria-hidden
        className="absolute"
        style={{ top: lineHeight / 2, left: axisWidth, width, height }}
      >
        {layer([...behind, ...rules])}
        {ticks.map((tick) => (
          <Prose
            key={tick}
            size="xs"
            tone="quiet"
            numberOfLines={1}
            className="absolute text-right"
            style={{
              top: heightOf(tick, plot) - lineHeight / 2,
              left: -axisWidth - overhang,
              width: axisWidth + 2,
            }}
          >
            {formatCount(tick)}
          </Prose>
        ))}
        {placed.map(({ text, left, width: labelWidth }) => (
          <Prose
            key={left}
            testID="axis-label"
            size="xs"
            tone="quiet"
            className="absolute text-center"
            style={{ top: height + overhang, left, width: labelWidth }}
          >
            {text}
          </Prose>
        ))}
        {library && <library.Series plot={plot} {...series} />}
        {!library && (
          <ActivityIndicator size="large" color={colors.live} className="absolute inset-0" />
        )}
        {layer(over)}
        <View
          testID="plot"
          className="web:cursor-pointer absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => onPoint?.(shareAt(nativeEvent.locationX))}
          onResponderMove={({ nativeEvent }) => onPoint?.(shareAt(nativeEvent.locationX))}
          onResponderRelease={({ nativeEvent }) => onTap?.(shareAt(nativeEvent.locationX))}
          onPointerMove={({ nativeEvent }) => onPoint?.(shareAt(nativeEvent.offsetX))}
          onPointerLeave={({ nativeEvent }) =>
            nativeEvent.pointerType === 'mouse' && onPoint?.(null)
          }
        />
      </View>
    </View>
  );
}
