import { estimateWaitMin } from '@vqc/rules';
import type { Change, VenueState } from '../../core/venue-state';
import type { TicketRow } from '../../db/tables';
import { callTimesOf, positionOf, ticketView } from '../../domain/line/views';
import { frameOf, send, sendFrame, type WiredSocket } from './send';

interface Guest {
  socket: WiredSocket;
  ticket: TicketRow | undefined;
  /** This ticket's message, framed. A move overwrites only its end, once the socket has taken the last. */
  message: Buffer;
  /** The edition of the venue's details that `message` holds, or -1 if the ticket has changed. */
  edition: number;
  position: number | null;
  waitMin: number | null;
  sentAt: number;
}

/** How much of the line is visited before presses get their turn. */
const SLICE = 100;
const QUIET_MS = 1000;
const RETRY_MS = 50;
const NO_MESSAGE = Buffer.alloc(0);
/** Room for the longest figures. Spaces fill the rest, which JSON allows. */
const END_BYTES = 90;

/** Tells a venue's guests of their own tickets: changes of status first, then the line in order. */
export class GuestFeed {
  private readonly guests = new Map<string, Guest[]>();
  private readonly urgent = new Set<Guest>();
  /** The `seq` that the walk along the line goes on from, or null between walks. */
  private cursor: number | null = null;
  private walkAgain = false;
  private soonestRetry = Infinity;
  private working = false;
  private retry: NodeJS.Timeout | undefined;
  private details = '';
  private edition = 0;
  private callTimes: number[] = [];
  private lastSeq: number;

  constructor(private readonly state: VenueState) {
    this.lastSeq = state.venue.lastSeq;
    this.noteVenue();
  }

  /** Sends the guest's ticket now, and returns what ends the subscription. */
  add(socket: WiredSocket, customerId: string, ticket: TicketRow | undefined): () => void {
    const guest: Guest = {
      socket,
      ticket,
      message: NO_MESSAGE,
      edition: -1,
      position: null,
      waitMin: null,
      sentAt: 0,
    };
    this.guests.set(customerId, [...(this.guests.get(customerId) ?? []), guest]);
    this.tell(guest);
    return () => {
      const others = this.guests.get(customerId)?.filter((other) => other !== guest) ?? [];
      if (others.length > 0) this.guests.set(customerId, others);
      else this.guests.delete(customerId);
    };
  }

  publish({ tickets }: Change): void {
    // Joins at the back move nobody.
    const lineMoved = tickets.some((ticket) => ticket.seq <= this.lastSeq);
    this.lastSeq = this.state.venue.lastSeq;
    for (const ticket of tickets) {
      for (const guest of this.guestsOf(ticket)) {
        if (guest.ticket && guest.ticket.seq > ticket.seq) continue;
        guest.ticket = ticket;
        guest.edition = -1;
        this.urgent.add(guest);
      }
    }
    if (this.noteVenue() || lineMoved) this.walkAgain = true;
    this.start();
  }

  private guestsOf({ customerId }: TicketRow): Guest[] {
    return (customerId && this.guests.get(customerId)) || [];
  }

  /** Whether something other than the line itself has changed what guests see. */
  private noteVenue(): boolean {
    const { venue } = this.state;
    const details = `${venue.groupSize} ${venue.name}`;
    const callTimes = callTimesOf(venue);
    const changed = details !== this.details || String(callTimes) !== String(this.callTimes);
    if (details !== this.details) this.edition += 1;
    this.details = details;
    this.callTimes = callTimes;
    return changed;
  }

  private start(): void {
    if (!this.working && this.guests.size > 0) this.work();
  }

  private work(): void {
    if (this.urgent.size > 0) this.tellUrgent();
    else this.walk();
    this.working = this.urgent.size > 0 || this.cursor !== null || this.walkAgain;
    if (this.working) setImmediate(() => this.work());
  }

  private tellUrgent(): void {
    let left = SLICE;
    for (const guest of this.urgent) {
      this.urgent.delete(guest);
      this.tell(guest);
      if (--left === 0) return;
    }
  }

  private walk(): void {
    if (this.cursor === null && !this.walkAgain) return;
    if (this.cursor === null) {
      clearTimeout(this.retry);
      this.walkAgain = false;
      this.soonestRetry = Infinity;
    }
    const { line } = this.state;
    const now = performance.now();
    let position = line.aheadOf(this.cursor ?? 0);
    const tickets = line.slice(position, position + SLICE);
    for (const ticket of tickets) {
      position += 1;
      for (const guest of this.guestsOf(ticket)) this.tellIfMoved(guest, position, now);
    }

    const last = tickets[SLICE - 1];
    this.cursor = last ? last.seq + 1 : null;
    if (last || this.soonestRetry === Infinity) return;
    const again = (): void => {
      this.walkAgain = true;
      this.start();
    };
    this.retry = setTimeout(again, Math.max(RETRY_MS, this.soonestRetry - now)).unref();
  }

  private tellIfMoved(guest: Guest, position: number, now: number): void {
    const same = guest.position === position && guest.edition === this.edition;
    if (same && guest.waitMin === this.waitMinAt(position)) return;
    // A phone that has not taken its last message gets only the newest one, later.
    const dueAt = (guest.socket.bufferedAmount > 0 ? now : guest.sentAt) + QUIET_MS;
    if (dueAt <= now) this.tell(guest, position, now);
    else this.soonestRetry = Math.min(this.soonestRetry, dueAt);
  }

  private waitMinAt(position: number | null): number | null {
    return position && estimateWaitMin(position, this.state.venue.groupSize, this.callTimes);
  }

  private tell(
    guest: Guest,
    position = guest.ticket ? positionOf(this.state, guest.ticket) : null,
    now = performance.now(),
  ): void {
    const version = this.state.venue.lineVersion;
    if (!guest.ticket) {
      send(guest.socket, JSON.stringify({ type: 'ticket', version, ticket: null }), 'guest');
      return;
    }
    if (guest.edition !== this.edition) {
      const moving = { position: undefined, estimatedWaitMin: undefined, version: undefined };
      const ticket = { ...ticketView(this.state, guest.ticket), ...moving };
      const opening = JSON.stringify({ type: 'ticket', ticket }).slice(0, -2);
      guest.message = frameOf(opening + ' '.repeat(END_BYTES));
      guest.edition = this.edition;
    }
    guest.position = position;
    guest.waitMin = this.waitMinAt(position);
    guest.sentAt = now;
    const figures = `"position":${position},"estimatedWaitMin":${guest.waitMin},"version":${version}`;
    const end = `,${figures}},"version":${version}}`.padEnd(END_BYTES);
    guest.message.write(end, guest.message.length - END_BYTES, 'latin1');
    sendFrame(guest.socket, guest.message);
  }
}
