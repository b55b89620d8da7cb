import {
  type ApiError,
  type ApiOptions,
  createApi,
  isUnanswered,
  type Result,
  type Stream,
} from '@vqc/api';
import type { Display, DisplayEvent } from '@vqc/models';
import { cleanCode } from '@vqc/rules';
import { v4 as uuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSavedStore, type DeviceStorage } from '../saved';
import { supersedes } from '../versions';

export interface DisplayState {
  display: Display | null;
  /** Null until the server has answered, or failed to. */
  live: boolean | null;
  /** When the server was last heard, on its own clock. */
  heardAt: number;
  /** Why this screen shows no count, and never will. `no-storage` leaves the code unused. */
  refusal: 'removed' | 'no-storage' | ApiError | null;
}

export interface DisplayStore extends StoreApi<DisplayState> {
  /** Keeps the count live until the returned function is called. */
  start: () => () => void;
  wake: () => void;
}

const RETRY_MS = 5000;

/** A screen with a display pass. It trades the code for a token once, and keeps that under the code. */
export function createDisplayStore(
  typedCode: string,
  options: Omit<ApiOptions, 'token'>,
  storage: DeviceStorage,
): DisplayStore {
  const code = cleanCode(typedCode);
  const pass = createSavedStore(`vqc.display:${code}`, storage, {
    deviceId: '',
    token: '',
    venueId: '',
  });
  const api = createApi({ ...options, token: () => pass.getState().token });
  const store = createStore<DisplayState>(() => ({
    display: null,
    live: null,
    heardAt: 0,
    refusal: null,
  }));
  let stream: Stream | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let streaming = false;
  let stopped = false;

  function stop(): void {
    stopped = true;
    clearTimeout(retry);
    stream?.close();
  }

  function refuse(refusal: DisplayState['refusal']): void {
    stop();
    store.setState({ display: null, refusal });
  }

  function heard(): void {
    store.setState({ live: true, heardAt: api.serverNow() });
  }

  function take(display: Display, heldWhenAsked?: number): void {
    if (supersedes(display, store.getState().display, heldWhenAsked)) store.setState({ display });
  }

  async function poll(): Promise<void> {
    const before = store.getState().display?.version;
    const reply: Result<unknown> = await api.getVenue({ id: pass.getState().venueId });
    const [error, display] = reply as Result<Display>;
    if (stopped) return;
    if (!error) {
      take(display, before);
      heard();
    } else if (error.code === 'access_removed' || error.code === 'bad_token') refuse('removed');
    else if (!streaming) store.setState({ live: false });
  }

  function onContact(connected: boolean): void {
    if (connected) heard();
    else if (streaming) store.setState({ live: false });
    streaming = connected;
  }

  function onEvent(event: DisplayEvent, heldWhenAsked: number): void {
    if (event.type === 'count') take(event, heldWhenAsked);
    else if (event.status === 'revoked') refuse('removed');
  }

  /** Saved before the code is sent: only this device may ask again if the reply is lost. */
  async function saveDeviceId(): Promise<void> {
    await pass.load();
    if (!pass.getState().deviceId) pass.setState({ deviceId: uuid() });
  }

  async function pair(): Promise<ApiError | null> {
    const { deviceId, token } = pass.getState();
    if (token) return null;
    const [error, taken] = await api.acceptPass({ code, deviceId, kind: 'display' });
    if (!error) pass.setState({ token: taken.token, venueId: taken.venueId });
    return error;
  }

  async function connect(): Promise<void> {
    const error = await pair();
    if (stopped) return;
    if (!error) {
      stream = api.openStream({ venueId: pass.getState().venueId, onEvent, onContact, poll });
    } else if (isUnanswered(error)) {
      store.setState({ live: false });
      retry = setTimeout(connect, RETRY_MS);
    } else refuse(error);
  }

  return {
    ...store,
    start() {
      saveDeviceId().then(connect, () => refuse('no-storage'));
      return stop;
    },
    wake: () => stream?.wake(),
  };
}
