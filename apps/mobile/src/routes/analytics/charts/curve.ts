import type { Breach, CurvePoint, Resolution, Usual } from '@vqc/models';

export interface Curve {
  points: CurvePoint[];
  resolution: Resolution;
  timeZone: string;
  /** A session's exact times, which the drawing keeps to where its points are too coarse. */
  breaches?: Breach[];
  peakAt?: string | null;
  /** Its own line has no point after this, though the one it is compared with goes on. */
  until?: string;
  compared?: { name: string; peak: number };
  usual?: { name: string; band: Usual['band'] };
}

export function ownPoints({ points, until }: Curve): CurvePoint[] {
  return points.filter(({ at }, index) => index === 0 || !until || at <= until);
}

/** The highest point, and when in its period the peak came if that is known. */
export function peakOf({ points, peakAt }: Curve): { point: CurvePoint; exactlyAt?: string } {
  const point = points.reduce((highest, each) => (each.peak > highest.peak ? each : highest));
  const next = points[points.indexOf(point) + 1];
  const isWithin = peakAt && peakAt >= point.at && (!next || peakAt < next.at);
  return { point, exactlyAt: isWithin ? peakAt : undefined };
}
