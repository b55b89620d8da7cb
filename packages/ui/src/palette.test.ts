import { describe, expect, test } from 'vitest';
import { palettes } from './palette';

function luminance(hex) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = Number.parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0.05);
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));
const hues = ['action', 'live', 'admit', 'wait', 'stop'];
const surfaces = ['ground', 'card', 'raised'];
const textPairs = [
  ...['ink', 'quiet', ...hues].flatMap((text) => surfaces.map((surface) => [text, surface])),
  ...hues.flatMap((hue) => ['ink', 'quiet', hue].map((text) => [text, `${hue}-soft`])),
  ...[...hues, 'quiet'].map((fill) => ['on-fill', fill]),
  ['ink', 'chosen'],
  ['quiet', 'chosen'],
];

describe.each(Object.entries(palettes))('%s theme', (_name, palette) => {
  test('text meets WCAG AA on every surface it is used on', () => {
    expect(textPairs.filter(([a, b]) => contrast(palette[a], palette[b]) < 4.5)).toEqual([]);
  });

  test('the outline of a control stands out from every surface', () => {
    expect(surfaces.filter((name) => contrast(palette.outline, palette[name]) < 3)).toEqual([]);
  });
});
