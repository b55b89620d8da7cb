import { createDisplayStore, type DisplayState } from '@vqc/stores/account/display';
import { useEffect, useState } from 'preact/hooks';
import { onReturn } from '@/lib/on-return';
import { browserStorage } from '@/lib/storage';

export function useDisplay(code: string): DisplayState {
  const [store] = useState(() =>
    createDisplayStore(code, { baseUrl: () => location.origin }, browserStorage),
  );
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    const stops = [store.subscribe(setState), store.start(), onReturn(store.wake)];
    return () => {
      for (const stop of stops) stop();
    };
  }, [store]);
  return state;
}
