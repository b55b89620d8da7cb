import type { GuestEvent, Ticket } from '@vqc/models';
import { SECOND_MS } from '@vqc/models/limits';
import { steadyTimes } from '@vqc/rules';
import type { WebSocket } from 'ws';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow } from '../../db/tables';
import { placeView, ticketView } from '../../domain/line/views';
import { send } from './send';

/** This many moves in a row are told at once. The allowance then comes back one move at a time. */
const MOVES_AT_ONCE = 12;
const NEAR_PLACES = 200;
const MS_PER_MOVE = { near: SECOND_MS, far: 15 * SECOND_MS };

/** One guest's socket, and what it has been told. */
export class GuestPhone {
  private told: Ticket | null = null;
  private allowance = MOVES_AT_ONCE;
  private movedAt = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly state: VenueState,
    public ticket: TicketRow | undefined,
  ) {}

  tellAfresh(): void {
    this.told = this.ticket ? ticketView(this.state, this.ticket) : null;
    this.send();
  }

  /**
   * False if there is news that has to wait. `now` is the server's clock, and `elapsed` one that is
   * never set.
   */
  tellPlace(position: number, now: number, elapsed: number): boolean {
    const { told, state } = this;
    if (told?.status !== 'waiting') return true;
    const place = placeView(state, position);
    const isSamePlace =
      told.position === position && told.estimatedWaitMin === place.estimatedWaitMin;
    if (isSamePlace && steadyTimes(told, place, now) === told) return true;

    const msPerMove = position > NEAR_PLACES ? MS_PER_MOVE.far : MS_PER_MOVE.near;
    const allowance = Math.min(
      MOVES_AT_ONCE,
      this.allowance + (elapsed - this.movedAt) / msPerMove,
    );
    // A phone that has not taken its last message gets only the newest one, later.
    if (allowance < 1 || this.socket.bufferedAmount > 0) return false;
    this.allowance = allowance - 1;
    this.movedAt = elapsed;
    Object.assign(told, place).version = state.venue.lineVersion;
    this.send();
    return true;
  }

  private send(): void {
    const event: GuestEvent = {
      type: 'ticket',
      version: this.state.venue.lineVersion,
      ticket: this.told,
    };
    send(this.socket, JSON.stringify(event), 'guest');
  }
}
