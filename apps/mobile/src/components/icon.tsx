import { type IconName, iconPaths, iconStroke } from '@vqc/ui/icons';
import type { ReactNode } from 'react';
import { useColors } from '@/hooks/use-colors';
import { Path, Svg } from '@/platform/svg';
import type { Tone } from './tone';

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decoration only: whatever it means is also said in words. */
export function Icon({ name, tone = 'ink', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} style={unshrinking} {...iconStroke}>
      <Path d={iconPaths[name]} stroke={colors[tone]} />
    </Svg>
  );
}

const unshrinking = { flexShrink: 0 };
