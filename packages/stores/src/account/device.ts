import { v4 as uuid } from 'uuid';
import { createSavedStore, type DeviceStorage, type SavedStore } from '../saved';

export type Theme = 'system' | 'dark' | 'light';

export interface DeviceSettings {
  deviceId: string;
  showPlus: boolean;
  showMinus: boolean;
  orientation: 'vertical' | 'horizontal';
  step: number;
  theme: Theme;
  /** Whether the installed app listens for a hardware scanner. A browser always does. */
  hardwareScanner: boolean;
}

export type DeviceStore = SavedStore<DeviceSettings>;

export function createDeviceStore(storage: DeviceStorage): DeviceStore {
  const store = createSavedStore<DeviceSettings>('vqc.device', storage, {
    deviceId: '',
    showPlus: true,
    showMinus: true,
    orientation: 'vertical',
    step: 1,
    theme: 'system',
    hardwareScanner: false,
  });
  return {
    ...store,
    async load() {
      await store.load();
      if (!store.getState().deviceId) store.setState({ deviceId: uuid() });
    },
  };
}
