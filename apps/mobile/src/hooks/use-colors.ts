import { type Palette, palettes } from '@vqc/ui/palette';
import { useColorScheme } from 'react-native';

/** The current theme's colours, for drawings and props that take no class. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
