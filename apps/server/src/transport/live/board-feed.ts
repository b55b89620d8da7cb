import type { BoardEvent } from '@vqc/models';
import type { WebSocket } from 'ws';
import { signInRequired } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { Context } from '../../domain/context';
import { boardView } from '../../domain/line/views';
import { refuse, send } from './send';

/** Keeps a venue's now-calling boards up to date. */
export class BoardFeed {
  /** Each board, with the key that it showed and what it was last sent. */
  private readonly boards = new Map<WebSocket, { key: string; sent?: string }>();

  constructor(
    private readonly context: Context,
    private readonly state: VenueState,
  ) {}

  add(socket: WebSocket): () => void {
    this.boards.set(socket, { key: this.state.venue.boardKey });
    this.publish();
    return () => this.boards.delete(socket);
  }

  publish(): void {
    if (this.boards.size === 0) return;
    const board = boardView(this.state, this.context.publicUrl());
    const event: BoardEvent = { type: 'board', version: this.state.venue.lineVersion, ...board };
    const message = JSON.stringify(event);
    for (const [socket, screen] of this.boards) {
      if (screen.key !== this.state.venue.boardKey) refuse(socket, signInRequired());
      else if (screen.sent !== message) send(socket, message, 'staff');
      screen.sent = message;
    }
  }
}
