import type { Duplex } from 'node:stream';
import { STREAM_CLOSE_BASE } from '@vqc/models/routes';
import { Sender, type WebSocket } from 'ws';
import type { Refusal } from '../../core/refusals';

/** A device this far behind is better served by connecting again and getting the current state. */
const MAX_BUFFERED_BYTES = { staff: 1024 * 1024, guest: 8 * 1024 };

const TEXT_FRAME = { fin: true, opcode: 1, mask: false } as const;

type Listener = keyof typeof MAX_BUFFERED_BYTES;

export interface WiredSocket extends WebSocket {
  /** The connection that it was upgraded from. */
  wire: Duplex;
}

function keepsUp(socket: WebSocket, listener: Listener): boolean {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES[listener]) socket.terminate();
  return socket.readyState === socket.OPEN;
}

export function send(socket: WebSocket, message: string, to: Listener): void {
  if (keepsUp(socket, to)) socket.send(message);
}

/** A message as it travels, which ends with the message's own last bytes. */
export function frameOf(message: string): Buffer {
  return Buffer.concat(Sender.frame(Buffer.from(message), TEXT_FRAME));
}

/**
 * Framing anew for each move of a line takes a quarter of the fan-out. Without compression ws queues
 * nothing, so this keeps its place among the socket's other messages.
 */
export function sendFrame(guest: WiredSocket, frame: Buffer): void {
  if (keepsUp(guest, 'guest')) guest.wire.write(frame);
}

export function refuse(
  socket: WebSocket,
  { status, code }: Pick<Refusal, 'status' | 'code'>,
): void {
  socket.close(STREAM_CLOSE_BASE + status, code);
}
