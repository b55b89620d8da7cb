import type { IncomingMessage, Server } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { SECOND_MS } from '@vqc/models/limits';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import { asRefusal, Refusal, signInRequired } from '../../core/refusals';
import { chunks } from '../../db/bulk';
import type { Context } from '../../domain/context';
import { renewForecast } from '../../domain/line/forecast';
import type { Traffic } from '../traffic';
import type { Audiences } from './audiences';
import { refuse, send } from './send';
import { SocketLimits } from './socket-limits';
import { readSubscription, type Subscription } from './subscribe';

const STREAM_PATH = /^\/venues\/([^/]+)\/stream(?:\?|$)/;
const MAX_MESSAGE_BYTES = 1024;
const AUTH_WITHIN_MS = 10 * SECOND_MS;
/** Sockets that never say who they are must not pile up. */
const MANY_UNKNOWN = 500;
const AUTH_IN_A_CROWD_WITHIN_MS = 3 * SECOND_MS;
export const SWEEP_EVERY_MS = 30 * SECOND_MS;
const MAX_MESSAGES_A_SWEEP = 120;
const GOING_AWAY = 1001;

interface Connection {
  /** Set by the first message, and done once the current state has been sent. */
  ready?: Promise<void>;
  subscription?: Subscription;
  leave?: () => void;
  freePlace?: () => void;
  /** Since the last sweep. */
  messages: number;
  pinged: boolean;
}

function ignore(): void {}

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
  /** Those whose first message has not come. */
  private readonly unknown = new Map<
    WebSocket,
    { request: IncomingMessage; timer: NodeJS.Timeout }
  >();
  private readonly limits = new SocketLimits();
  private readonly sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_MESSAGE_BYTES,
  });

  constructor(
    private readonly context: Context,
    private readonly audiences: Audiences,
    private readonly traffic: Traffic,
    http: Server,
  ) {
    http.on('upgrade', (request, wire, head) => {
      // Nothing else listens while it waits its turn.
      wire.on('error', ignore);
      this.inTurn(request, () =>
        this.sockets.handleUpgrade(request, wire, head, (socket) => this.accept(socket, request)),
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

  private accept(socket: WebSocket, request: IncomingMessage): void {
    const withinMs = this.unknown.size < MANY_UNKNOWN ? AUTH_WITHIN_MS : AUTH_IN_A_CROWD_WITHIN_MS;
    const timer = setTimeout(refuse, withinMs, socket, { status: 408, code: 'auth_timeout' });
    const connection: Connection = { messages: 0, pinged: false };
    this.unknown.set(socket, { request, timer });
    this.connections.set(socket, connection);
    socket.on('message', (data) => {
      this.receive(socket, connection, data).catch((error) => refuse(socket, asRefusal(error)));
    });
    socket.on('pong', () => {
      connection.pinged = false;
    });
    // ws has already closed the socket, with a code that says why.
    socket.on('error', ignore);
    socket.on('close', () => {
      this.stopWaitingFor(socket);
      this.connections.delete(socket);
      connection.leave?.();
      connection.freePlace?.();
    });
  }

  /** Gives the request that opened a socket, if this is the first that is heard of it. */
  private stopWaitingFor(socket: WebSocket): IncomingMessage | undefined {
    const waiting = this.unknown.get(socket);
    clearTimeout(waiting?.timer);
    this.unknown.delete(socket);
    return waiting?.request;
  }

  private async receive(socket: WebSocket, connection: Connection, data: RawData): Promise<void> {
    connection.pinged = false;
    if (++connection.messages > MAX_MESSAGES_A_SWEEP)
      throw new Refusal(429, 'too_fast', 'Too many messages');
    const message = parse(data);
    const request = this.stopWaitingFor(socket);
    if (request) {
      connection.ready = this.inTurn(request, () =>
        this.subscribe(socket, connection, request, message),
      );
      return connection.ready;
    }
    await connection.ready;
    if (Object(message).type !== 'ping') return;
    connection.subscription?.onPing?.();
    const to = connection.subscription?.caller?.kind === 'guest' ? 'guest' : 'staff';
    send(socket, `{"type":"pong","now":${this.context.now()}}`, to);
  }

  private async subscribe(
    socket: WebSocket,
    connection: Connection,
    request: IncomingMessage,
    message: unknown,
  ): Promise<void> {
    const venueId = STREAM_PATH.exec(request.url ?? '')?.[1] ?? '';
    const subscription = await readSubscription(this.context, venueId, message);
    const { state, listener } = subscription;
    if (listener !== 'staff') await renewForecast(this.context, state);
    if (socket.readyState !== socket.OPEN) return;

    const { connections, limited, networkOf } = this.traffic;
    connection.freePlace = this.limits.take(subscription, limited ? networkOf(request) : undefined);
    if (listener === 'staff' || listener === 'screen') connections.keep(request.socket);
    else if (!connections.keepForGuest(request.socket))
      throw new Refusal(503, 'too_many_sockets', 'Too many sockets');
    connection.leave = this.audiences.join(this.context, state, (audience) =>
      subscription.addTo(audience, socket),
    );
    connection.subscription = subscription;
  }

  /** A door says so in its address, and passes the crowd. Saying it falsely gains nothing else. */
  private async inTurn(request: IncomingMessage, work: () => unknown): Promise<void> {
    await (request.url?.endsWith('?door') ? work() : this.traffic.handshakes.take(work));
  }
}
