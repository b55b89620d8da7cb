import type { Api, Result } from '@vqc/api';
import type { SignIn } from '@vqc/models';
import { cleanEmail, cleanTyped } from '@vqc/rules';
import { createSavedStore, type DeviceStorage, type SavedStore } from '../saved';

export interface AccountState {
  user: SignIn | null;
  /** The server ended the last sign-in, rather than the person at this device. */
  expired: boolean;
  /** An address chosen on this device, in place of the one the app was built with. */
  serverUrl: string | null;
}

export interface AccountStore extends SavedStore<AccountState> {
  signIn: (email: string, code: string) => Promise<Result<SignIn>>;
  /** Works offline too: the device forgets the token whether or not the server hears of it. */
  signOut: () => void;
  signOutEverywhere: () => Promise<Result<object>>;
  deleteAccount: () => Promise<Result<object>>;
  /** For a 401. A late refusal of an older token leaves a newer sign-in alone. */
  expire: (token: string) => void;
  /** Signs out as well, so that one server's token is never sent to another. */
  changeServer: (serverUrl: string) => void;
}

export function createAccountStore(api: Api, storage: DeviceStorage): AccountStore {
  const store = createSavedStore<AccountState>('vqc.account', storage, {
    user: null,
    expired: false,
    serverUrl: null,
  });

  async function leaveAfter(call: Promise<Result<object>>): Promise<Result<object>> {
    const result = await call;
    if (!result[0]) store.setState({ user: null, expired: false });
    return result;
  }

  return {
    ...store,
    async signIn(email, code) {
      const result = await api.verifyCode({ email: cleanEmail(email), code: cleanTyped(code) });
      if (!result[0]) store.setState({ user: result[1], expired: false });
      return result;
    },
    signOut() {
      api.signOut();
      store.setState({ user: null, expired: false });
    },
    signOutEverywhere: () => leaveAfter(api.signOut({ everywhere: true })),
    deleteAccount: () => leaveAfter(api.deleteAccount()),
    expire(token) {
      if (store.getState().user?.token === token) store.setState({ user: null, expired: true });
    },
    changeServer: (serverUrl) => store.setState({ serverUrl, user: null, expired: false }),
  };
}
