import type { Theme } from '@vqc/stores/account/device';
import { Appearance } from 'react-native';

export function applyTheme(theme: Theme): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}

export function isDark(): boolean {
  return Appearance.getColorScheme() === 'dark';
}

export function watchTheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}
