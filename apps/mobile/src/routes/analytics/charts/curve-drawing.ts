import type { CurvePoint } from '@vqc/models';
import type { Palette } from '@vqc/ui/palette';
import type { Room } from '../components/measured';
import { type Curve, ownPoints, peakOf } from './curve';
import { capacityKeys, type Key } from './legend';
import { type Piece, piecesOf } from './pieces';
import { heightOf, type Plot, plotFor } from './plot';
import {
  areaBetween,
  capacityLine,
  dashes,
  isOver,
  type Shape,
  stairs,
  type Tread,
} from './shapes';
import { type TimeAxis, timeAxisOf } from './time-axis';

export interface CurveDrawing {
  plot: Plot;
  axis: TimeAxis;
  inside: Tread[];
  behind: Shape[];
  over: Shape[];
}

const markRadius = 5.5;

function markAt(x: number, point: CurvePoint, plot: Plot): Shape {
  const { colors } = plot;
  const arc = `a${markRadius} ${markRadius} 0 1 0`;
  return {
    testID: 'curve-mark',
    d: `M${x - markRadius} ${heightOf(point.peak, plot)}${arc} ${2 * markRadius} 0${arc} ${-2 * markRadius} 0`,
    fill: isOver(point) ? colors.stop : colors.live,
    stroke: colors.card,
    strokeWidth: 2,
  };
}

function usualBand({ usual }: Curve, { tread }: TimeAxis, plot: Plot): Shape {
  const edge = (side: 'low' | 'high'): Tread[] =>
    (usual?.band ?? []).map((point) => tread(point.at, point[side]));
  const { quiet } = plot.colors;
  const paint = { fill: quiet, fillOpacity: 0.22, stroke: quiet, strokeOpacity: 0.45 };
  return { testID: 'usual-band', d: areaBetween(edge('high'), edge('low'), plot), ...paint };
}

function comparedLine({ points, compared }: Curve, { tread }: TimeAxis, plot: Plot): Shape {
  const treads = compared ? points.map((point) => tread(point.at, point.compared ?? 0)) : [];
  const pen = { stroke: plot.colors.action, strokeWidth: 2, strokeDasharray: dashes.compared };
  return { testID: 'compared-line', d: stairs(treads, plot), ...pen };
}

/** The red of whatever is over, and the capacity across the whole plot. */
function againstCapacity(inside: Piece[], plot: Plot): Shape[] {
  const { stop } = plot.colors;
  const above = inside
    .filter(({ value, capacity }) => value > capacity)
    .map((piece) => areaBetween([piece], [{ ...piece, value: piece.capacity }], plot));
  const limits = inside.map(({ left, right, capacity }, index) => ({
    left: index === 0 ? 0 : left,
    right: index === inside.length - 1 ? plot.width : right,
    value: capacity,
  }));
  return [
    { testID: 'excess', d: above.join(''), fill: stop, stroke: stop, strokeWidth: 3 },
    capacityLine(limits, plot),
  ];
}

/** The peak is marked, unless another point is pointed at. */
export function drawCurve(
  curve: Curve,
  room: Room,
  colors: Palette,
  pointedAt?: CurvePoint,
): CurveDrawing {
  const highest = Math.max(
    ...curve.points.flatMap(({ peak, capacity, compared = 0 }) => [peak, capacity, compared]),
    ...(curve.usual?.band ?? []).map(({ high }) => high),
  );
  const plot = plotFor(room, highest, colors);
  const axis = timeAxisOf(curve, plot);
  const inside = piecesOf(curve, axis);

  const peak = peakOf(curve);
  const marked = pointedAt ?? peak.point;
  const { left, right } = axis.tread(marked.at, marked.peak);
  const x = !pointedAt && peak.exactlyAt ? axis.xOf(peak.exactlyAt) : (left + right) / 2;
  return {
    plot,
    axis,
    inside,
    behind: [usualBand(curve, axis, plot)],
    over: [
      comparedLine(curve, axis, plot),
      ...againstCapacity(inside, plot),
      markAt(x, marked, plot),
    ],
  };
}

export function curveKeys(curve: Curve, colors: Palette): Key[] {
  const { breaches, compared, usual } = curve;
  const own = ownPoints(curve);
  const wentOver = breaches ? breaches.length > 0 : own.some(isOver);
  return [
    { label: 'Inside', color: colors.live },
    ...(compared ? [{ label: compared.name, color: colors.action, dashes: dashes.compared }] : []),
    ...(usual ? [{ label: usual.name, color: colors.outline, block: true }] : []),
    ...capacityKeys([...own, ...(breaches ?? [])], wentOver, colors),
  ];
}
