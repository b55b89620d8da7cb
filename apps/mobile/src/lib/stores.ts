import '@/platform/random';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Api, createApi } from '@vqc/api';
import { createAccountStore } from '@vqc/stores/account';
import { createDeviceStore } from '@vqc/stores/device';
import { createVenueListStore } from '@vqc/stores/venue-list';
import { builtServerUrl } from '@/platform/server-url';

export function serverUrl(): string {
  return account.getState().serverUrl ?? builtServerUrl;
}

/** The signed-in person's calls. */
export const api: Api = createApi({
  baseUrl: serverUrl,
  token: () => account.getState().user?.token ?? null,
  onUnauthorized: (token) => account.expire(token),
});

export const account = createAccountStore(api, AsyncStorage);
export const device = createDeviceStore(AsyncStorage);
export const venueList = createVenueListStore({ api, storage: AsyncStorage, account });

/** The root layout shows no screen until this is done. */
export async function loadStores(): Promise<void> {
  await Promise.all([account.load(), device.load(), venueList.load()]);
}
