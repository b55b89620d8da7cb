import { type Palette, palettes } from '@vqc/ui/palette';
import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { watchTheme } from '@/platform/theme';

function currentPalette(): Palette {
  return Appearance.getColorScheme() === 'dark' ? palettes.dark : palettes.light;
}

/** The current theme's colours, for drawings and props that take no class. */
export function useColors(): Palette {
  // In a browser, useColorScheme subscribes anew on each render and can miss a change.
  return useSyncExternalStore(watchTheme, currentPalette);
}
