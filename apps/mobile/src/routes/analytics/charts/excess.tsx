import type { CurvePoint } from '@vqc/models';
import { type ReactNode, useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { heightOf, type Plot } from './plot';

interface ExcessProps {
  plot: Plot;
  points: CurvePoint[];
  /** Between two points. */
  gap: number;
}

export function isOver(point: Pick<CurvePoint, 'peak' | 'capacity'> | undefined): boolean {
  return point !== undefined && point.peak > point.capacity;
}

/** Paints the curve red wherever it is above the capacity. */
export function Excess({ plot, points, gap }: ExcessProps): ReactNode {
  const clipId = useId();
  const above = points.flatMap((point, index) => {
    if (!isOver(point) && !isOver(points[index + 1])) return [];
    return `M${index * gap} ${heightOf(point.capacity, plot)}h${gap}V-4h${-gap}z`;
  });
  if (above.length === 0) return null;
  const line = `M${points.map(({ peak }, index) => `${index * gap} ${heightOf(peak, plot)}`).join('L')}`;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={above.join('')} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path d={`${line}V${plot.height}H0z`} fill={plot.colors.stop} fillOpacity={0.4} />
        <Path
          d={line}
          fill="none"
          stroke={plot.colors.stop}
          strokeWidth={3.5}
          strokeLinejoin="round"
        />
      </G>
    </>
  );
}
