import { type AxisLabel, type PlacedLabel, placeLabels, roundTicks } from './axes';
import { heightOf, overhang, type Plot } from './plot';

/** An SVG path in a plot's coordinates. The screen and the printed report draw the same ones. */
export interface Shape {
  testID: string;
  d: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: number[];
}

/** A value that holds from one place across the plot to another. */
export interface Tread {
  left: number;
  right: number;
  value: number;
}

export const dashes = { capacity: [6, 4], compared: [2, 3] };

export function isOver(point: { peak: number; capacity: number }): boolean {
  return point.peak > point.capacity;
}

function corners(treads: Tread[], plot: Plot): string[] {
  return treads.flatMap(({ left, right, value }) =>
    [left, right].map((x) => `${x.toFixed(1)} ${heightOf(value, plot).toFixed(1)}`),
  );
}

export function stairs(treads: Tread[], plot: Plot): string {
  return treads.length > 0 ? `M${corners(treads, plot).join('L')}` : '';
}

export function areaBetween(upper: Tread[], lower: Tread[], plot: Plot): string {
  const outline = [...corners(upper, plot), ...corners(lower, plot).reverse()];
  return outline.length > 0 ? `M${outline.join('L')}z` : '';
}

export function capacityLine(treads: Tread[], plot: Plot): Shape {
  const pen = { stroke: plot.colors.wait, strokeWidth: 1.5, strokeDasharray: dashes.capacity };
  return { testID: 'capacity-line', d: stairs(treads, plot), ...pen };
}

export interface Axes {
  ticks: number[];
  placed: PlacedLabel[];
  rules: Shape[];
}

export function axesOf(plot: Plot, labels: AxisLabel[]): Axes {
  const { width, height, axisWidth, letterWidth, colors } = plot;
  const ticks = roundTicks(plot.top);
  const placed = placeLabels(labels, { from: -axisWidth, to: width + overhang, letterWidth });
  const across = ticks
    .slice(1)
    .map((tick) => `M0 ${Math.round(heightOf(tick, plot)) + 0.5}H${width}`);
  const baseline = [`M0 ${height + 0.5}H${width}`, ...placed.map(({ x }) => `M${x} ${height}v5`)];
  const rules = [
    { testID: 'rules', d: across.join(''), stroke: colors.edge, strokeOpacity: 0.7 },
    { testID: 'baseline', d: baseline.join(''), stroke: colors.outline },
  ];
  return { ticks, placed, rules };
}
