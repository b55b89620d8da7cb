import { formatCount } from '@vqc/ui/format';
import type { Palette } from '@vqc/ui/palette';
import type { Room } from '../components/measured';
import { roundTicks } from './axes';

export interface Plot extends Room {
  /** The room for figures on its left. */
  axisWidth: number;
  height: number;
  /** The value at the top edge. */
  top: number;
  colors: Palette;
}

/** Marks may reach this far outside the plot. */
export const overhang = 8;

export function plotFor(room: Room, highest: number, colors: Palette): Plot {
  const top = roundTicks(highest).at(-1) ?? 1;
  const axisWidth = Math.ceil(formatCount(top).length * room.letterWidth) + overhang;
  const height = Math.max(room.width > 400 ? 210 : 170, 6 * room.lineHeight);
  return { ...room, width: room.width - axisWidth, axisWidth, height, top, colors };
}

export function heightOf(value: number, { height, top }: Plot): number {
  return height * (1 - value / top);
}
