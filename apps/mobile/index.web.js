// The router's own entry adds a manager of <head>, which no screen uses.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
// The way to the Counter comes with the first script, and not in four more round trips.
import './src/app/_layout';
import './src/app/venues/[id]/_layout';
import './src/app/venues/[id]/(tabs)/_layout';
import './src/app/venues/[id]/(tabs)/counter';

const routes = require.context('./src/app', true, /\.tsx$/, 'lazy');

// Exported, or Fast Refresh would not see new routes.
export function App() {
  return <ExpoRoot context={routes} />;
}

registerRootComponent(App);
