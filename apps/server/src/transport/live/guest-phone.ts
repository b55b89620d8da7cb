import type { GuestEvent } from '@vqc/models';
import { SECOND_MS } from '@vqc/models/limits';
import { NO_TIMES, steadyTimes } from '@vqc/rules';
import type { WebSocket } from 'ws';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow } from '../../db/tables';
import { type Place, placeView, ticketView } from '../../domain/line/views';
import { send, sendBytes } from './send';

/** This many moves in a row are told at once. The allowance then comes back one move at a time. */
const MOVES_AT_ONCE = 12;
const NEAR_PLACES = 200;
const MS_PER_MOVE = { near: SECOND_MS, far: 15 * SECOND_MS };

const quoted = (time: string | null): string | null => time && `"${time}"`;

/** One guest's socket, and what it has been told. */
export class GuestPhone {
  private readonly told: Place = { position: null, estimatedWaitMin: null, ...NO_TIMES };
  /** The JSON of the ticket's other fields. Writing it anew would be a third of a move's cost. */
  private otherFields = '';
  private allowance = MOVES_AT_ONCE;
  private movedAt = 0;

  constructor(
    private readonly socket: WebSocket,
    private readonly state: VenueState,
    public ticket: TicketRow | undefined,
  ) {}

  tellAfresh(): void {
    const { socket, state, ticket } = this;
    if (!ticket) {
      const event: GuestEvent = { type: 'ticket', version: state.venue.lineVersion, ticket: null };
      send(socket, JSON.stringify(event), 'guest');
      return;
    }
    const { position, estimatedWaitMin, turnAt, lookAgainAt, version, ...others } = ticketView(
      state,
      ticket,
    );
    this.otherFields = JSON.stringify(others).slice(1, -1);
    this.tell(this.messageOf({ position, estimatedWaitMin, turnAt, lookAgainAt }));
  }

  /**
   * The message that the caller must now `tell`, unless there is no news or it has to wait. `now` is
   * the server's clock, and `elapsed` one that is never set.
   */
  newsAt(position: number, now: number, elapsed: number): Buffer | 'none' | 'later' {
    const { told, state } = this;
    if (told.position === null) return 'none';
    const place = placeView(state, position);
    const isSamePlace =
      told.position === position && told.estimatedWaitMin === place.estimatedWaitMin;
    if (isSamePlace && steadyTimes(told, place, now) === told) return 'none';

    const msPerMove = position > NEAR_PLACES ? MS_PER_MOVE.far : MS_PER_MOVE.near;
    const allowance = Math.min(
      MOVES_AT_ONCE,
      this.allowance + (elapsed - this.movedAt) / msPerMove,
    );
    // A phone that has not taken its last message gets only the newest one, later.
    if (allowance < 1 || this.socket.bufferedAmount > 0) return 'later';
    this.allowance = allowance - 1;
    this.movedAt = elapsed;
    return this.messageOf(place);
  }

  tell(message: Buffer): void {
    sendBytes(this.socket, message, 'guest');
  }

  private messageOf(place: Place): Buffer {
    const { position, estimatedWaitMin, turnAt, lookAgainAt } = Object.assign(this.told, place);
    const version = `"version":${this.state.venue.lineVersion}`;
    const figures = `"position":${position},"estimatedWaitMin":${estimatedWaitMin}`;
    const times = `"turnAt":${quoted(turnAt)},"lookAgainAt":${quoted(lookAgainAt)}`;
    const ticket = `{${version},${figures},${times},${this.otherFields}}`;
    return Buffer.from(`{"type":"ticket",${version},"ticket":${ticket}}`);
  }
}
