import type { DisplayEvent } from '@vqc/models';
import type { WebSocket } from 'ws';
import type { VenueState } from '../../core/venue-state';
import { accessRemoved, hasAccess } from '../../domain/access/members';
import type { Context } from '../../domain/context';
import { displayView } from '../../domain/venue/views';
import { refuse, send } from './send';

interface Screen {
  passId: string;
  /** What it was last sent, apart from the version. */
  shown?: string;
}

function sendEvent(socket: WebSocket, event: DisplayEvent): void {
  send(socket, JSON.stringify(event), 'staff');
}

/** Keeps the screens that hold a display pass up to date. */
export class DisplayFeed {
  private readonly screens = new Map<WebSocket, Screen>();

  constructor(
    private readonly context: Context,
    private readonly state: VenueState,
  ) {}

  add(socket: WebSocket, passId: string): () => void {
    this.screens.set(socket, { passId });
    this.publish();
    return () => this.screens.delete(socket);
  }

  publish(): void {
    if (this.screens.size === 0) return;
    const display = displayView(this.state, this.context.publicUrl());
    const figures = JSON.stringify({ ...display, version: 0 });
    for (const [socket, screen] of this.screens) {
      if (!hasAccess(this.state.members.get(screen.passId), this.context.now())) {
        sendEvent(socket, { type: 'access', status: 'revoked', role: 'staff' });
        refuse(socket, accessRemoved());
      } else if (screen.shown !== figures) {
        screen.shown = figures;
        sendEvent(socket, { type: 'count', ...display });
      }
    }
  }
}
