import type { Server } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { SECOND_MS } from '@vqc/models/limits';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import { asRefusal, Refusal, signInRequired } from '../../core/refusals';
import { chunks } from '../../db/bulk';
import type { Context } from '../../domain/context';
import type { Audiences } from './audiences';
import { refuse, send, type WiredSocket } from './send';
import { readSubscription, type Subscription } from './subscribe';

const STREAM_PATH = /^\/venues\/([^/]+)\/stream(?:\?|$)/;
const MAX_MESSAGE_BYTES = 1024;
const AUTH_WITHIN_MS = 10 * SECOND_MS;
const MAX_SOCKETS = { guest: 10, other: 200 };
export const SWEEP_EVERY_MS = 30 * SECOND_MS;
const MAX_MESSAGES_A_SWEEP = 120;
const GOING_AWAY = 1001;

interface Connection {
  /** Set by the first message, and done once the current state has been sent. */
  ready?: Promise<void>;
  subscription?: Subscription;
  leave?: () => void;
  authTimer?: NodeJS.Timeout;
  /** Since the last sweep. */
  messages: number;
  pinged: boolean;
}

function parse(data: RawData): unknown {
  try {
    return JSON.parse(String(data));
  } catch {
    throw new Refusal(400, 'bad_input', 'Expected JSON');
  }
}

/** Accepts the venues' sockets, holds them to their limits, and drops the dead. */
export class Streams {
  private readonly connections = new Map<WebSocket, Connection>();
  private readonly socketsByKey = new Map<string, number>();
  private readonly sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_MESSAGE_BYTES,
  });

  constructor(
    private readonly context: Context,
    private readonly audiences: Audiences,
    http: Server,
  ) {
    http.on('upgrade', (request, wire, head) => {
      const venueId = STREAM_PATH.exec(request.url ?? '')?.[1] ?? '';
      this.sockets.handleUpgrade(request, wire, head, (socket) =>
        this.accept(Object.assign(socket, { wire }), venueId),
      );
    });
  }

  get size(): number {
    return this.connections.size;
  }

  /** Pings the sockets that have said nothing, and drops those that ignored the last ping. */
  async sweep(): Promise<void> {
    for (const slice of chunks([...this.connections], 100)) {
      for (const [socket, connection] of slice) {
        if (connection.pinged) socket.terminate();
        connection.pinged = connection.messages === 0;
        connection.messages = 0;
        if (connection.pinged) socket.ping();
      }
      await setImmediate();
    }
    await this.closeSignedOut();
  }

  async closeSignedOut(): Promise<void> {
    for (const [socket, { subscription }] of this.connections) {
      const caller = subscription?.caller;
      if (caller?.kind !== 'user' || (await this.context.tokens.findByHash(caller.hash))) continue;
      refuse(socket, signInRequired());
    }
  }

  close(): void {
    this.sockets.close();
    for (const socket of this.connections.keys()) socket.close(GOING_AWAY, 'restarting');
  }

  terminate(): void {
    for (const socket of this.connections.keys()) socket.terminate();
  }

  private accept(socket: WiredSocket, venueId: string): void {
    const authTimer = setTimeout(refuse, AUTH_WITHIN_MS, socket, {
      status: 408,
      code: 'auth_timeout',
    });
    const connection: Connection = { authTimer, messages: 0, pinged: false };
    this.connections.set(socket, connection);
    socket.on('message', (data) => {
      this.receive(socket, connection, venueId, data).catch((error) =>
        refuse(socket, asRefusal(error)),
      );
    });
    socket.on('pong', () => {
      connection.pinged = false;
    });
    // ws has already closed the socket, with a code that says why.
    socket.on('error', () => {});
    socket.on('close', () => {
      clearTimeout(connection.authTimer);
      this.connections.delete(socket);
      connection.leave?.();
    });
  }

  private async receive(
    socket: WiredSocket,
    connection: Connection,
    venueId: string,
    data: RawData,
  ): Promise<void> {
    connection.pinged = false;
    if (++connection.messages > MAX_MESSAGES_A_SWEEP)
      throw new Refusal(429, 'too_fast', 'Too many messages');
    const message = parse(data);
    if (!connection.ready) {
      clearTimeout(connection.authTimer);
      connection.authTimer = undefined;
      connection.ready = this.subscribe(socket, connection, venueId, message);
      return connection.ready;
    }
    await connection.ready;
    if (Object(message).type !== 'ping') return;
    connection.subscription?.onPing?.();
    const to = connection.subscription?.caller?.kind === 'guest' ? 'guest' : 'staff';
    send(socket, `{"type":"pong","now":${this.context.now()}}`, to);
  }

  private async subscribe(
    socket: WiredSocket,
    connection: Connection,
    venueId: string,
    message: unknown,
  ): Promise<void> {
    const subscription = await readSubscription(this.context, venueId, message);
    if (socket.readyState !== socket.OPEN) return;
    const { key, state, caller } = subscription;
    if (
      (this.socketsByKey.get(key) ?? 0) >= MAX_SOCKETS[caller?.kind === 'guest' ? 'guest' : 'other']
    ) {
      throw new Refusal(429, 'too_many_sockets', 'Too many sockets');
    }
    const leave = this.audiences.join(this.context, state, (audience) =>
      subscription.addTo(audience, socket),
    );
    this.countSocket(key, 1);
    connection.subscription = subscription;
    connection.leave = () => {
      leave();
      this.countSocket(key, -1);
    };
  }

  private countSocket(key: string, change: number): void {
    const open = (this.socketsByKey.get(key) ?? 0) + change;
    if (open > 0) this.socketsByKey.set(key, open);
    else this.socketsByKey.delete(key);
  }
}
