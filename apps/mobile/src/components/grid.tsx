import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { Path, Svg } from '@/platform/svg';

const cell = 40;

function offsets(length: number): number[] {
  return Array.from({ length: Math.ceil(length / cell) }, (_, index) => (index + 0.5) * cell + 0.5);
}

/** The faint, still grid behind a screen. */
export function Grid(): ReactNode {
  const { width, height } = useWindowDimensions();
  const colors = useColors();
  const lines = [
    ...offsets(width).map((x) => `M${x} 0V${height}`),
    ...offsets(height).map((y) => `M0 ${y}H${width}`),
  ];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Svg width={width} height={height}>
        <Path d={lines.join('')} stroke={colors.grid} />
      </Svg>
    </View>
  );
}
