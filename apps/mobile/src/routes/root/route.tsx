import '@/global.css';
import { DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ToastHost } from '@/components/toast-host';
import { useColors } from '@/hooks/use-colors';
import { device, loadStores } from '@/lib/stores';
import { loadFonts } from '@/platform/fonts';
import { watchForRelease } from '@/platform/offline-copy';
import { applyTheme } from '@/platform/theme';

SplashScreen.preventAutoHideAsync();
watchForRelease();

export function RootLayout(): ReactNode {
  const colors = useColors();
  const [ready, setReady] = useState(false);
  const theme = useStore(device, (settings) => settings.theme);

  useLayoutEffect(() => applyTheme(theme), [theme]);
  useEffect(() => {
    Promise.allSettled([loadFonts(), loadStores()]).then(() => {
      setReady(true);
      SplashScreen.hideAsync();
    });
  }, []);

  if (!ready) return null;
  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }}
    >
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </ThemeProvider>
  );
}
