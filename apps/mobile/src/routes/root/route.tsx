import '@/global.css';
import { DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ToastHost } from '@/components/toast-host';
import { useColors } from '@/hooks/use-colors';
import { loadStores } from '@/lib/stores';
import { loadFonts } from '@/platform/fonts';

SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactNode {
  const colors = useColors();
  const [ready, setReady] = useState(false);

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
