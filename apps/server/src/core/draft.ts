import { chunks } from '../db/bulk';
import type {
  CounterRow,
  Db,
  DoorRow,
  EventRow,
  MemberRow,
  TicketRow,
  VenueRow,
} from '../db/tables';
import type { Change, VenueState } from './venue-state';

/** What a draft needs of the transaction that it shares with other venues. */
export interface SharedCommit {
  trx: Db;
  now: number;
  /** Rises with every change, in memory or in the database. */
  writes: number;
  addEvent: (event: EventRow) => void;
  changeEvent: (event: EventRow, changes: Partial<EventRow>) => Promise<void>;
  addTicket: (ticket: TicketRow) => void;
  /** Writes the rows added so far, so that queries see them. */
  flush: () => Promise<Db>;
}

export type Command<T> = (draft: Draft) => T | Promise<T>;

/** Runs a command on one locked venue. Events in `eventIds` are loaded for it if they exist. */
export type Write = <T>(command: Command<T>, eventIds?: string[]) => Promise<T>;

export type Unversioned<Row> = Omit<Row, 'version'>;

/**
 * One locked venue during a commit. Its setters change the writer's own copy of the venue and note
 * what must be saved.
 */
export class Draft {
  private readonly since: number;
  private readonly savedVenue: VenueRow;
  private readonly members = new Map<string, MemberRow>();
  private readonly doors = new Map<string, DoorRow>();
  private readonly tickets = new Map<number, TicketRow>();
  /** By id: the events that commands asked for up front, and those added since. */
  readonly events = new Map<string, EventRow>();

  constructor(
    readonly commit: SharedCommit,
    readonly state: VenueState,
  ) {
    this.since = state.counter.version;
    this.savedVenue = state.venue;
  }

  get now(): number {
    return this.commit.now;
  }

  get venue(): VenueRow {
    return this.state.venue;
  }

  get venueChanged(): boolean {
    return this.state.venue !== this.savedVenue;
  }

  /** The transaction, with this commit's new events and tickets in it. */
  query(): Promise<Db> {
    return this.commit.flush();
  }

  /** Every count has a version of its own, which also orders the events. */
  setCounter(present: number, entries: number, exits: number): CounterRow {
    this.commit.writes += 1;
    const { venueId, version } = this.state.counter;
    this.state.counter = { venueId, version: version + 1, present, entries, exits };
    return this.state.counter;
  }

  setVenue(changes: Partial<VenueRow>): void {
    this.newVersion();
    this.state.venue = { ...this.state.venue, ...changes };
  }

  /** For a change that guests can see. */
  setLine(changes: Partial<VenueRow> = {}): void {
    this.setVenue({ ...changes, lineVersion: this.venue.lineVersion + 1 });
  }

  /** Takes a new copy of the door, and stamps it. */
  putDoor(door: DoorRow): DoorRow {
    door.version = this.newVersion();
    this.state.doors.set(door.deviceId, door);
    this.doors.set(door.deviceId, door);
    return door;
  }

  async putMember(changed: Unversioned<MemberRow>): Promise<MemberRow> {
    const member = { ...changed, version: this.newVersion() };
    const { role, status, roleSince, version } = member;
    await this.commit.trx
      .insertInto('members')
      .values(member)
      .onConflict((same) => same.column('id').doUpdateSet({ role, status, roleSince, version }))
      .execute();
    this.state.members.set(member.userId, member);
    this.members.set(member.userId, member);
    return member;
  }

  addTicket(issued: Unversioned<TicketRow>): TicketRow {
    this.setLine({ lastSeq: issued.seq, lastNumber: issued.number });
    const ticket = { ...issued, version: this.newVersion() };
    this.commit.addTicket(ticket);
    this.noteTickets([ticket]);
    return ticket;
  }

  async changeTickets(
    tickets: readonly TicketRow[],
    changes: Partial<TicketRow>,
  ): Promise<TicketRow[]> {
    if (tickets.length === 0) return [];
    this.setLine();
    const values = { ...changes, version: this.newVersion() };
    const trx = await this.query();
    for (const ids of chunks(tickets.map(({ id }) => id))) {
      await trx.updateTable('tickets').set(values).where('id', 'in', ids).execute();
    }
    const changed = tickets.map((ticket) => ({ ...ticket, ...values }));
    this.noteTickets(changed);
    return changed;
  }

  toChange(): Change | null {
    const { counter, venue } = this.state;
    if (counter.version === this.since) return null;
    return {
      since: this.since,
      counter,
      venue,
      members: [...this.members.values()],
      doors: [...this.doors.values()],
      tickets: [...this.tickets.values()],
    };
  }

  private noteTickets(tickets: TicketRow[]): void {
    this.state.line.apply(tickets);
    for (const ticket of tickets) this.tickets.set(ticket.seq, ticket);
  }

  private newVersion(): number {
    this.commit.writes += 1;
    const { version, present, entries, exits } = this.state.counter;
    return version > this.since ? version : this.setCounter(present, entries, exits).version;
  }
}
