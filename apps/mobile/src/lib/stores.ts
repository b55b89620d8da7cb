import '@/platform/random';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Api, createApi } from '@vqc/api';
import { createAccountStore } from '@vqc/stores/account/account';
import { createDeviceStore } from '@vqc/stores/account/device';
import { createVenueListStore } from '@vqc/stores/account/venue-list';
import { createVenueHub, type VenueHub } from '@vqc/stores/counter/venue-hub';
import { onForeground } from '@/platform/foreground';
import { onNetworkChange } from '@/platform/network';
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
export const venueList = createVenueListStore({
  api,
  storage: AsyncStorage,
  account,
  onRemoved: (venueId) => venueHub().open(venueId).venue.remove(),
});

let hub: VenueHub | null = null;

/** The signed-in person's open venues and pending presses. */
export function venueHub(): VenueHub {
  hub ??= createVenueHub(
    {
      api,
      storage: AsyncStorage,
      userId: account.getState().user?.userId ?? 'nobody',
      deviceId: device.getState().deviceId,
    },
    venueList.refresh,
  );
  return hub;
}

function wake(): void {
  if (account.getState().user) venueHub().wake();
}

account.subscribe((now, before) => {
  if (now.user?.userId === before.user?.userId) return;
  hub?.signOut();
  hub = null;
});

/** The root layout shows no screen until this is done. */
export async function loadStores(): Promise<void> {
  await Promise.all([account.load(), device.load(), venueList.load()]);
  // From here on, pending presses are delivered whichever screen is showing.
  wake();
  account.subscribe(wake);
  onForeground(wake);
  onNetworkChange(wake);
}
