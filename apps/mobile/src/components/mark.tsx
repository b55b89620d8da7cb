import { mark } from '@vqc/ui/mark';
import type { ReactNode } from 'react';
import { useColors } from '@/hooks/use-colors';
import { Path, Svg } from '@/platform/svg';

interface MarkProps {
  size: number;
}

export function Mark({ size }: MarkProps): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={mark.viewBox}>
      <Path d={mark.doorway} fill={colors.action} />
      <Path d={mark.line} fill={colors.live} />
    </Svg>
  );
}
