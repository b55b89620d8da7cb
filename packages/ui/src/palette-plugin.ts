import { type Palette, palettes } from './palette';

interface PluginApi {
  addBase: (rules: Record<string, object>) => void;
}

function asVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--${name}`, hex]));
}

/** A Tailwind plugin: one colour class per palette entry, which follows the device's theme. */
export default {
  handler({ addBase }: PluginApi): void {
    addBase({
      ':root': asVariables(palettes.light),
      '@media (prefers-color-scheme: dark)': { ':root': asVariables(palettes.dark) },
    });
  },
  config: {
    theme: {
      extend: {
        colors: Object.fromEntries(
          Object.keys(palettes.dark).map((name) => [name, `var(--${name})`]),
        ),
      },
    },
  },
};
