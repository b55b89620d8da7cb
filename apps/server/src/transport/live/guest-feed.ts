import type { WebSocket } from 'ws';
import type { Change, VenueState } from '../../core/venue-state';
import type { TicketRow, VenueRow } from '../../db/tables';
import type { Context } from '../../domain/context';
import { ticketVenueView } from '../../domain/line/views';
import { GuestPhone } from './guest-phone';

/** How much of the line is visited before presses get their turn. */
const SLICE = 100;
const RETRY_MS = 500;
const NOBODY: readonly GuestPhone[] = [];

/** Tells a venue's guests of their own tickets: changes of status first, then the line in order. */
export class GuestFeed {
  /** By the guest's id, or by the ticket's for those who came through its link. */
  private readonly phones = new Map<string, GuestPhone[]>();
  private readonly urgent = new Set<GuestPhone>();
  /** The `seq` that the walk along the line goes on from, or null between walks. */
  private cursor: number | null = null;
  private walkAgain = false;
  private working = false;
  private retry: NodeJS.Timeout | undefined;
  private venue: VenueRow;

  constructor(
    private readonly context: Context,
    private readonly state: VenueState,
  ) {
    this.venue = state.venue;
  }

  /** Sends the guest's ticket now, and returns what ends the subscription. */
  add(socket: WebSocket, holderId: string, ticket: TicketRow | undefined): () => void {
    const phone = new GuestPhone(socket, this.state, ticket);
    this.phones.set(holderId, [...(this.phones.get(holderId) ?? []), phone]);
    phone.tellAfresh();
    return () => {
      const others = this.phones.get(holderId)?.filter((other) => other !== phone) ?? [];
      if (others.length > 0) this.phones.set(holderId, others);
      else this.phones.delete(holderId);
    };
  }

  /** Tells those whose own ticket has changed, or everyone if the venue has. */
  publish({ tickets, venue }: Change): void {
    for (const ticket of tickets) {
      for (const phone of this.phonesOf(ticket)) {
        if (phone.ticket && phone.ticket.seq > ticket.seq) continue;
        phone.ticket = ticket;
        this.urgent.add(phone);
      }
    }
    const shown = (row: VenueRow): string => JSON.stringify(ticketVenueView(row));
    if (venue !== this.venue && shown(venue) !== shown(this.venue)) {
      for (const phones of this.phones.values()) for (const phone of phones) this.urgent.add(phone);
    }
    this.venue = venue;
    this.start();
  }

  /** Tells each waiting guest whose place or times are no longer what they were told. */
  tellPlaces(): void {
    this.walkAgain = true;
    this.start();
  }

  private phonesOf({ id, customerId }: TicketRow): readonly GuestPhone[] {
    const own = (customerId && this.phones.get(customerId)) || NOBODY;
    return this.phones.get(id)?.concat(own) ?? own;
  }

  private start(): void {
    if (!this.working && this.phones.size > 0) this.work();
  }

  private work(): void {
    if (this.urgent.size > 0) this.tellUrgent();
    else if (this.cursor !== null || this.walkAgain) this.walk();
    this.working = this.urgent.size > 0 || this.cursor !== null || this.walkAgain;
    if (this.working) setImmediate(() => this.work());
  }

  private tellUrgent(): void {
    let left = SLICE;
    for (const phone of this.urgent) {
      this.urgent.delete(phone);
      phone.tellAfresh();
      if (--left === 0) return;
    }
  }

  private walk(): void {
    if (this.cursor === null) {
      clearTimeout(this.retry);
      this.retry = undefined;
      this.walkAgain = false;
    }
    const { line } = this.state;
    const [now, elapsed] = [this.context.now(), performance.now()];
    let position = line.aheadOf(this.cursor ?? 0);
    const tickets = line.slice(position, position + SLICE);
    for (const ticket of tickets) {
      position += 1;
      for (const phone of this.phonesOf(ticket)) {
        if (phone.tellPlace(position, now, elapsed)) continue;
        this.retry ??= setTimeout(() => this.tellPlaces(), RETRY_MS).unref();
      }
    }
    const last = tickets[SLICE - 1];
    this.cursor = last ? last.seq + 1 : null;
  }
}
