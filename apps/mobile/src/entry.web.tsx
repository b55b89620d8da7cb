// The router's own entry, without its library for the page's head: 4 kB that nothing here uses.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';
import type { ReactNode } from 'react';

function App(): ReactNode {
  return <ExpoRoot context={ctx} />;
}

registerRootComponent(App);
