import { STREAM_CLOSE_BASE } from '@vqc/models/routes';
import type { WebSocket } from 'ws';
import type { Refusal } from '../../core/refusals';

/** A device this far behind is better served by connecting again and getting the current state. */
const MAX_BUFFERED_BYTES = { staff: 1024 * 1024, guest: 8 * 1024 };

export function send(socket: WebSocket, message: string, to: 'staff' | 'guest'): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES[to]) socket.terminate();
  // For a string, Node would allocate memory at each write. A small buffer comes from its pool.
  if (socket.readyState === socket.OPEN) socket.send(Buffer.from(message), { binary: false });
}

export function refuse(
  socket: WebSocket,
  { status, code }: Pick<Refusal, 'status' | 'code'>,
): void {
  socket.close(STREAM_CLOSE_BASE + status, code);
}
