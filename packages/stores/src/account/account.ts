import { type Api, isUnanswered, onSuccess, type Result } from '@vqc/api';
import type { AcceptedPass, SignIn } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { cleanEmail, cleanTyped, SIGN_IN_CODE_MINUTES } from '@vqc/rules';
import { createSavedStore, type DeviceStorage, type SavedStore } from '../saved';

export interface DoorPass extends Pick<AcceptedPass, 'venueId' | 'name'> {
  code: string;
  expiresAt: string;
}

/** A token that this device has given up, with the server that it belongs to. */
export interface Farewell {
  token: string;
  serverUrl: string | null;
}

export interface AccountState {
  /** A door pass has no email, and its own id as `userId`. */
  user: SignIn | null;
  /** Set while `user` is a door pass, and after the server has ended one. */
  pass: DoorPass | null;
  /** The server ended the last sign-in, rather than the person at this device. */
  expired: boolean;
  /** Saved, because a phone often reloads the page while its owner reads the mail. */
  awaitedCode: { email: string; notice: string; until: number } | null;
  /** Sign-outs that the server has not answered for yet. */
  farewells: Farewell[];
  /** An address chosen on this device, in place of the one the app was built with. */
  serverUrl: string | null;
}

export interface AccountStore extends SavedStore<AccountState> {
  requestCode: (email: string, invite?: string) => Promise<Result<object>>;
  signIn: (email: string, code: string) => Promise<Result<object>>;
  signInByLink: (key: string) => Promise<Result<object>>;
  takePass: (code: string, deviceId: string) => Promise<Result<object>>;
  /** Works offline too: the server is told as soon as it can be reached. */
  signOut: () => void;
  sendFarewells: () => Promise<void>;
  signOutEverywhere: () => Promise<Result<object>>;
  deleteAccount: () => Promise<Result<object>>;
  /** For a 401. A refusal of an older token leaves a newer sign-in alone, another tab's too. */
  expire: (token: string) => Promise<void>;
  /** Signs out as well, so that one server's token is never sent to another. */
  changeServer: (serverUrl: string) => void;
}

interface AccountNeeds {
  api: Api;
  storage: DeviceStorage;
  /** Signs out with a token that `api` no longer has. */
  sendFarewell: (farewell: Farewell) => Promise<Result<object>>;
}

export const ACCOUNT_KEY = 'vqc.account';
const NOBODY = { user: null, pass: null, expired: false, awaitedCode: null };
const RETRY_FAREWELLS_MS = MINUTE_MS / 4;

export function createAccountStore({ api, storage, sendFarewell }: AccountNeeds): AccountStore {
  const store = createSavedStore<AccountState>(ACCOUNT_KEY, storage, {
    ...NOBODY,
    farewells: [],
    serverUrl: null,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function sendFarewells(): Promise<void> {
    for (const farewell of store.getState().farewells) {
      const [error] = await sendFarewell(farewell);
      if (error && isUnanswered(error)) {
        clearTimeout(retry);
        retry = setTimeout(sendFarewells, RETRY_FAREWELLS_MS);
        continue;
      }
      store.setState(({ farewells }) => ({
        farewells: farewells.filter(({ token }) => token !== farewell.token),
      }));
    }
  }

  /** Ends the sign-in that this device has, if any, and puts `next` in its place. */
  function replaceUser(next: Partial<AccountState>): void {
    const { user, serverUrl, farewells } = store.getState();
    const ending = user ? [{ token: user.token, serverUrl }] : [];
    store.setState({ ...NOBODY, ...next, farewells: [...farewells, ...ending] });
    sendFarewells();
  }

  const becomeUser = (user: SignIn): void => replaceUser({ user });
  const becomeNobody = (): void => store.setState(NOBODY);
  const holds = (token: string): boolean => store.getState().user?.token === token;

  return {
    ...store,
    sendFarewells,
    requestCode(typed, invite) {
      const email = cleanEmail(typed);
      return onSuccess(api.requestCode({ email, invite }), ({ notice }) => {
        const until = Date.now() + SIGN_IN_CODE_MINUTES * MINUTE_MS;
        store.setState({ awaitedCode: { email, notice, until } });
      });
    },
    signIn: (email, code) =>
      onSuccess(api.verifyCode({ email, code: cleanTyped(code) }), becomeUser),
    signInByLink: (key) => onSuccess(api.verifyLink({ key }), becomeUser),
    takePass: (code, deviceId) =>
      onSuccess(
        api.acceptPass({ code, deviceId, kind: 'door' }),
        ({ token, id, venueId, name, expiresAt }) =>
          replaceUser({
            user: { token, userId: id, email: '' },
            pass: { code, venueId, name, expiresAt: String(expiresAt) },
          }),
      ),
    signOut: () => replaceUser({}),
    signOutEverywhere: () => onSuccess(api.signOut({ everywhere: true }), becomeNobody),
    deleteAccount: () => onSuccess(api.deleteAccount(), becomeNobody),
    async expire(token) {
      // A tab that was asleep has not heard of a newer sign-in yet.
      if (holds(token)) await store.load();
      if (holds(token)) store.setState({ user: null, expired: true });
    },
    changeServer: (serverUrl) => replaceUser({ serverUrl }),
  };
}
