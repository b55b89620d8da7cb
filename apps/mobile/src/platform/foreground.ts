import { AppState } from 'react-native';

export function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Calls back each time the app, or its browser tab, comes to the front. Returns the way to stop. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
