import type { PongEvent, StreamAuth } from '@vqc/models';
import { STREAM_CLOSE_BASE } from '@vqc/models/routes';
import { backoffMs } from './backoff';
import type { ApiOptions } from './options';
import type { ServerClock } from './server-clock';

export interface StreamOptions<Event> {
  venueId: string;
  deviceId?: string;
  /** A board's key, sent in place of the bearer token. */
  boardKey?: string;
  /** The time between pings. A dead socket is found within this plus 8 seconds. */
  heartbeatMs?: number;
  /**
   * `heldWhenAsked` is for `supersedes`, and lets a connection's first state win. With
   * `heldVersion`, that state still yields to a reply that overtook it.
   */
  onEvent: (event: Event, heldWhenAsked: number) => void;
  heldVersion?: () => number | undefined;
  /** True with every message, a pong included, and false whenever the socket is lost. */
  onContact: (connected: boolean) => void;
  /**
   * Called as soon as the socket is lost, every 10 s until it is back, and on `wake`. A refusal
   * (401, access removed) shows in its reply, so the stream reports none of its own.
   */
  poll: () => void;
}

export interface Stream {
  /** Catches up now: for a return to the foreground or to the network. */
  wake: () => void;
  close: () => void;
}

const DEFAULT_HEARTBEAT_MS = 5000;
const ANSWER_WITHIN_MS = 8000;
const POLL_MS = 10_000;

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Keeps a venue's stream open until `close`, and polls while it cannot. */
export function openStream<Event>(
  api: ApiOptions,
  clock: ServerClock,
  options: StreamOptions<Event>,
): Stream {
  let socket: WebSocket | null = null;
  let failures = 0;
  let closed = false;
  let nextStep: Timer;
  let deadline: Timer;
  let polling: Timer;
  let heldAtOpening = 0;
  let typesHeard = new Set<string>();
  /** What takes the time from each ping's pong, oldest first. */
  let pings: ((serverTime: number) => void)[] = [];

  function expectAnswer(): void {
    deadline ??= setTimeout(lose, ANSWER_WITHIN_MS);
  }

  function stopWaiting(): void {
    clearTimeout(deadline);
    deadline = undefined;
  }

  function stopPolling(): void {
    clearInterval(polling);
    polling = undefined;
  }

  function ping(): void {
    clearTimeout(nextStep);
    pings.push(clock.ask());
    socket?.send('{"type":"ping"}');
    expectAnswer();
    nextStep = setTimeout(ping, options.heartbeatMs ?? DEFAULT_HEARTBEAT_MS);
  }

  function hangUp(): void {
    clearTimeout(nextStep);
    stopWaiting();
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function lose(close?: CloseEvent): void {
    hangUp();
    // A refusal will not mend in a moment.
    const refused = close !== undefined && close.code > STREAM_CLOSE_BASE;
    nextStep = setTimeout(connect, refused ? POLL_MS : backoffMs(failures++));
    const firstLoss = polling === undefined;
    polling ??= setInterval(options.poll, POLL_MS);
    options.onContact(false);
    if (firstLoss) options.poll();
  }

  function receive({ data }: MessageEvent<string>): void {
    stopWaiting();
    stopPolling();
    failures = 0;
    const event: PongEvent = JSON.parse(data);
    if (event.type === 'pong') pings.shift()?.(event.now);
    else options.onEvent(event as Event, typesHeard.has(event.type) ? 0 : heldAtOpening);
    typesHeard.add(event.type);
    if (!closed) options.onContact(true);
  }

  function connect(): void {
    hangUp();
    const address = `${api.baseUrl().replace(/^http/, 'ws')}/venues/${options.venueId}/stream`;
    // A door's socket goes ahead of a crowd of guests who are connecting.
    socket = new (api.WebSocket ?? WebSocket)(options.deviceId ? `${address}?door` : address);
    socket.onopen = () => {
      const token = options.boardKey ?? api.token() ?? '';
      const auth: StreamAuth = { type: 'auth', token, deviceId: options.deviceId };
      heldAtOpening = options.heldVersion?.() ?? Infinity;
      typesHeard = new Set();
      pings = [];
      socket?.send(JSON.stringify(auth));
      stopWaiting();
      ping();
    };
    socket.onmessage = receive;
    socket.onclose = lose;
    // A close follows every error.
    socket.onerror = () => {};
    expectAnswer();
  }

  connect();
  return {
    wake: () => {
      if (closed) return;
      failures = 0;
      if (socket && socket.readyState === socket.OPEN) ping();
      else connect();
      options.poll();
    },
    close: () => {
      closed = true;
      hangUp();
      stopPolling();
    },
  };
}
