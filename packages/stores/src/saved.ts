import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** AsyncStorage in the app. */
export type DeviceStorage = StateStorage;

export interface SavedStore<State> extends StoreApi<State> {
  /** Reads what was saved. Await it before the first change, which would overwrite that. */
  load: () => Promise<void>;
}

/** A store that is written to the device with each change, as `{state, version}` under `key`. */
export function createSavedStore<State extends object>(
  key: string,
  storage: DeviceStorage,
  initial: State,
): SavedStore<State> {
  const store = createStore<State>()(
    persist(() => initial, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  return { ...store, load: async () => store.persist.rehydrate() };
}
