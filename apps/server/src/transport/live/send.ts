import { STREAM_CLOSE_BASE } from '@vqc/models/routes';
import type { WebSocket } from 'ws';
import type { Refusal } from '../../core/refusals';

/** A device this far behind is better served by connecting again and getting the current state. */
const MAX_BUFFERED_BYTES = { staff: 1024 * 1024, guest: 8 * 1024 };

type Listener = keyof typeof MAX_BUFFERED_BYTES;

export function sendBytes(socket: WebSocket, message: Buffer, to: Listener): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES[to]) socket.terminate();
  if (socket.readyState === socket.OPEN) socket.send(message, { binary: false });
}

export function send(socket: WebSocket, message: string, to: Listener): void {
  // For a string, Node would allocate memory at each write. A small buffer comes from its pool.
  sendBytes(socket, Buffer.from(message), to);
}

export function refuse(
  socket: WebSocket,
  { status, code }: Pick<Refusal, 'status' | 'code'>,
): void {
  socket.close(STREAM_CLOSE_BASE + status, code);
}
