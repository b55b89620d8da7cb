import { type Palette, palettes } from '@vqc/ui/palette';
import { useSyncExternalStore } from 'react';
import { isDark, watchTheme } from '@/platform/theme';

/** The current theme's colours, for drawings and props that take no class. */
export function useColors(): Palette {
  return useSyncExternalStore(watchTheme, isDark) ? palettes.dark : palettes.light;
}
