import { v4 as uuid } from 'uuid';
import { createSavedStore, type DeviceStorage, type SavedStore } from '../saved';

export interface DeviceSettings {
  deviceId: string;
  showPlus: boolean;
  showMinus: boolean;
  orientation: 'vertical' | 'horizontal';
  step: number;
}

export type DeviceStore = SavedStore<DeviceSettings>;

export function createDeviceStore(storage: DeviceStorage): DeviceStore {
  const store = createSavedStore<DeviceSettings>('vqc.device', storage, {
    deviceId: '',
    showPlus: true,
    showMinus: true,
    orientation: 'vertical',
    step: 1,
  });
  return {
    ...store,
    async load() {
      await store.load();
      if (!store.getState().deviceId) store.setState({ deviceId: uuid() });
    },
  };
}
