import type { CurvePoint } from '@vqc/models';
import { formatCount } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { useColors } from '@/hooks/use-colors';
import type { Room } from '../components/measured';
import { resolutionNames } from '../wording';
import { type Curve, peakOf } from './curve';
import { drawCurve } from './curve-drawing';
import { Frame } from './frame';

interface CurveGraphProps {
  curve: Curve;
  room: Room;
  pointedAt: CurvePoint | undefined;
  onPoint: (point: CurvePoint | undefined) => void;
}

export function describeCurve(curve: Curve): string {
  const peak = formatCount(peakOf(curve).point.peak);
  return `Graph of the most people inside per ${resolutionNames[curve.resolution]}, with a peak of ${peak}`;
}

export function CurveGraph({ curve, room, pointedAt, onPoint }: CurveGraphProps): ReactNode {
  const { plot, axis, inside, behind, over } = drawCurve(curve, room, useColors(), pointedAt);
  const pointAt = (share: number): CurvePoint | undefined =>
    curve.points.find(({ at }) => axis.tread(at, 0).right > share * plot.width);

  return (
    <Frame
      description={describeCurve(curve)}
      plot={plot}
      labels={axis.labels}
      onPoint={(share) => onPoint(share === null ? undefined : pointAt(share))}
      behind={behind}
      over={over}
      series={{ treads: inside }}
    />
  );
}
