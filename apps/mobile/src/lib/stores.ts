import '@/platform/random';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Api, createApi } from '@vqc/api';
import { ACCOUNT_KEY, createAccountStore } from '@vqc/stores/account/account';
import { createDeviceStore } from '@vqc/stores/account/device';
import { createVenueListStore } from '@vqc/stores/account/venue-list';
import { createVenueHub, type VenueHub } from '@vqc/stores/counter/venue-hub';
import { onForeground } from '@/platform/foreground';
import { onNetworkChange } from '@/platform/network';
import { onOtherTabSaved } from '@/platform/other-tabs';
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

export const account = createAccountStore({
  api,
  storage: AsyncStorage,
  sendFarewell: (farewell) =>
    createApi({
      baseUrl: () => farewell.serverUrl ?? builtServerUrl,
      token: () => farewell.token,
    }).signOut({ deviceId: device.getState().deviceId }),
});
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
      isPass: account.getState().pass !== null,
    },
    // A pass has no list of venues.
    account.getState().pass ? undefined : venueList.refresh,
  );
  return hub;
}

function wake(): void {
  if (account.getState().user) venueHub().wake();
}

function catchUp(): void {
  wake();
  account.sendFarewells();
}

account.subscribe((now, before) => {
  if (now.user?.userId === before.user?.userId) return;
  hub?.signOut();
  hub = null;
});

/** The root layout shows no screen until this is done. */
export async function loadStores(): Promise<void> {
  await Promise.all([account.load().then(venueList.load), device.load()]);
  // From here on, pending presses are delivered whichever screen is showing.
  catchUp();
  account.subscribe(wake);
  onForeground(catchUp);
  onNetworkChange(catchUp);
  onOtherTabSaved(ACCOUNT_KEY, account.load);
}
