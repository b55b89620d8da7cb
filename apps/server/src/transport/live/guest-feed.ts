import type { WebSocket } from 'ws';
import type { Change, VenueState } from '../../core/venue-state';
import type { TicketRow, VenueRow } from '../../db/tables';
import type { Context } from '../../domain/context';
import { ticketVenueView } from '../../domain/line/views';
import { GuestPhone } from './guest-phone';

/** How much of the line is visited before presses get their turn. */
const SLICE = 64;
const RETRY_MS = 500;
const NOBODY: readonly GuestPhone[] = [];

class PhoneBook<Key> extends Map<Key, readonly GuestPhone[]> {
  enter(key: Key, phone: GuestPhone): void {
    this.set(key, (this.get(key) ?? NOBODY).concat(phone));
  }

  strike(key: Key, phone: GuestPhone): void {
    const others = this.get(key)?.filter((other) => other !== phone) ?? NOBODY;
    if (others.length > 0) this.set(key, others);
    else this.delete(key);
  }
}

/** Tells a venue's guests of their own tickets: changes of status first, then the line in order. */
export class GuestFeed {
  /** By the guest's id, or by the ticket's for those who came through its link. */
  private readonly phones = new PhoneBook<string>();
  /** By their ticket's `seq`, so that a walk along the line need not touch the tickets. */
  private readonly places = new PhoneBook<number>();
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
    this.phones.enter(holderId, phone);
    if (ticket) this.places.enter(ticket.seq, phone);
    phone.tellAfresh();
    return () => {
      this.phones.strike(holderId, phone);
      if (phone.ticket) this.places.strike(phone.ticket.seq, phone);
    };
  }

  /** Tells those whose own ticket has changed, or everyone if the venue has. */
  publish({ tickets, venue }: Change): void {
    for (const ticket of tickets) {
      for (const phone of this.phonesOf(ticket)) {
        if (phone.ticket && phone.ticket.seq > ticket.seq) continue;
        if (phone.ticket) this.places.strike(phone.ticket.seq, phone);
        this.places.enter(ticket.seq, phone);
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
    const seqs = line.seqs(position, position + SLICE);
    const outbox: [GuestPhone, Buffer][] = [];
    for (const seq of seqs) {
      position += 1;
      for (const phone of this.places.get(seq) ?? NOBODY) {
        const news = phone.newsAt(position, now, elapsed);
        if (news === 'later') this.retry ??= setTimeout(() => this.tellPlaces(), RETRY_MS).unref();
        else if (news !== 'none') outbox.push([phone, news]);
      }
    }
    // Each write pushes our code and data out of the processor's caches, so the writes come last.
    for (const [phone, news] of outbox) phone.tell(news);
    const last = seqs[SLICE - 1];
    this.cursor = last ? last + 1 : null;
  }
}
