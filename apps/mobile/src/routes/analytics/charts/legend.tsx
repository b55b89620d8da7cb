import { formatCount } from '@vqc/ui/format';
import type { Palette } from '@vqc/ui/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Prose } from '@/components/text';
import { capacityDashes } from './capacity-line';
import { isOver } from './excess';

interface Key {
  label: string;
  color: string;
  dashes?: number[];
  dot?: boolean;
}

/** The capacity line, and the red of whatever rises above it. */
export function capacityKeys(points: { peak: number; capacity: number }[], colors: Palette): Key[] {
  const capacities = points.map(({ capacity }) => capacity);
  const ends = new Set([Math.min(...capacities), Math.max(...capacities)]);
  const label = `Capacity ${[...ends].map(formatCount).join('–')}`;
  const line = { label, color: colors.wait, dashes: capacityDashes };
  if (!points.some(isOver)) return [line];
  return [line, { label: 'Over', color: colors.stop, dot: true }];
}

interface LegendProps {
  keys: Key[];
}

export function Legend({ keys }: LegendProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {keys.map(({ label, color, dashes, dot }) => (
        <View key={color} className="max-w-full flex-row items-center gap-1.5">
          <Svg aria-hidden width={dot ? 8 : 16} height={8}>
            {dot && <Circle cx={4} cy={4} r={4} fill={color} />}
            {!dot && <Path d="M0 4h16" stroke={color} strokeWidth={2} strokeDasharray={dashes} />}
          </Svg>
          <Prose size="xs" tone="quiet" className="shrink">
            {label}
          </Prose>
        </View>
      ))}
    </View>
  );
}
