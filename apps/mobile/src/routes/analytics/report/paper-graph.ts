import { formatCount } from '@vqc/ui/format';
import { palettes } from '@vqc/ui/palette';
import { asText } from '@/lib/html';
import type { Curve } from '../charts/curve';
import { curveKeys, drawCurve } from '../charts/curve-drawing';
import { describeCurve } from '../charts/curve-graph';
import { heightOf, overhang } from '../charts/plot';
import { axesOf, type Shape, stairs } from '../charts/shapes';

const room = { width: 680, letterWidth: 6.6, lineHeight: 15 };

function path({ testID: _, ...paint }: Partial<Shape>): string {
  const attributes = Object.entries({ fill: 'none', ...paint })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`);
  return `<path ${attributes.join(' ')}/>`;
}

/** The screen's graph and its legend, as markup in the light theme's inks. */
export function paperGraph(curve: Curve): string {
  const { plot, axis, inside, behind, over } = drawCurve(curve, room, palettes.light);
  const { ticks, placed, rules } = axesOf(plot, axis.labels);
  const own = { d: stairs(inside, plot), stroke: plot.colors.live, strokeWidth: 2.5 };
  const figures = ticks.map(
    (tick) =>
      `<text x="-6" y="${heightOf(tick, plot) + 4}" text-anchor="end">${formatCount(tick)}</text>`,
  );
  const times = placed.map(
    ({ text, left }) => `<text x="${left}" y="${plot.height + 18}">${text}</text>`,
  );
  const keys = curveKeys(curve, plot.colors).map(({ label, color, dashes, block }) => {
    const pen = { stroke: color, strokeWidth: block ? 8 : 2, strokeDasharray: dashes };
    return `<span><svg width="16" height="8">${path({ d: 'M0 4h16', ...pen })}</svg> ${asText(label)}</span>`;
  });
  const box = [-plot.axisWidth, -overhang, room.width + overhang, plot.height + 4 * overhang];
  return `<svg role="img" aria-label="${describeCurve(curve)}" viewBox="${box.join(' ')}" font-size="11">
${[...[...behind, ...rules, own, ...over].map(path), ...figures, ...times].join('')}
</svg>
<p class="keys">${keys.join('')}</p>`;
}
