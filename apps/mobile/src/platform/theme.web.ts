import type { Theme } from '@vqc/stores/account/device';
import { palettes } from '@vqc/ui/palette';
import { createStore } from 'zustand';

const DARK = '(prefers-color-scheme: dark)';
const look = createStore(() => ({
  theme: 'system' as Theme,
  systemIsDark: matchMedia(DARK).matches,
}));
// A query of its own: Chromium drops the event of one whose `matches` is read first.
matchMedia(DARK).addEventListener('change', ({ matches }) =>
  look.setState({ systemIsDark: matches }),
);

function overrides(theme: keyof typeof palettes): string {
  const colors = Object.entries(palettes[theme]).map(([name, hex]) => `--${name}:${hex};`);
  return `${colors.join('')}color-scheme:only ${theme}`;
}

export function applyTheme(theme: Theme): void {
  document.documentElement.style.cssText = theme === 'system' ? '' : overrides(theme);
  look.setState({ theme });
}

export function isDark(): boolean {
  const { theme, systemIsDark } = look.getState();
  return theme === 'system' ? systemIsDark : theme === 'dark';
}

export const watchTheme: (onChange: () => void) => () => void = look.subscribe;
