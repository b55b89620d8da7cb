import { formatCount } from '@vqc/ui/format';
import type { Palette } from '@vqc/ui/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Prose } from '@/components/text';
import { Path, Svg } from '@/platform/svg';
import { dashes } from './shapes';

export interface Key {
  label: string;
  color: string;
  dashes?: number[];
  /** For an area rather than a line. */
  block?: boolean;
}

/** The capacity line, and the red of whatever rises above it. */
export function capacityKeys(
  points: { capacity: number }[],
  wentOver: boolean,
  colors: Palette,
): Key[] {
  const capacities = points.map(({ capacity }) => capacity);
  const ends = new Set([Math.min(...capacities), Math.max(...capacities)]);
  const label = `Capacity ${[...ends].map(formatCount).join('–')}`;
  const line = { label, color: colors.wait, dashes: dashes.capacity };
  if (!wentOver) return [line];
  return [line, { label: 'Over', color: colors.stop, block: true }];
}

interface LegendProps {
  keys: Key[];
}

export function Legend({ keys }: LegendProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {keys.map(({ label, color, dashes: pattern, block }) => (
        <View key={color} className="max-w-full flex-row items-center gap-1.5">
          <Svg aria-hidden width={16} height={8}>
            <Path
              d="M0 4h16"
              stroke={color}
              strokeWidth={block ? 8 : 2}
              strokeDasharray={pattern}
            />
          </Svg>
          <Prose size="xs" tone="quiet" className="shrink">
            {label}
          </Prose>
        </View>
      ))}
    </View>
  );
}
