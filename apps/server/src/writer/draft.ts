import type { Curve } from '../counter/curve';
import { chunks } from '../db/bulk';
import type {
  CounterRow,
  Db,
  DoorRow,
  EventRow,
  MemberRow,
  SessionRow,
  TicketRow,
  VenueRow,
} from '../db/tables';
import type { Change, VenueState } from '../venues/state';
import type { Commit } from './commit';

type Unversioned<Row> = Omit<Row, 'version'>;

/**
 * One locked venue during a commit. Its setters change the writer's own copy of the venue and note
 * what must be saved, so a command has to make all its checks before it calls the first of them.
 */
export class Draft {
  private readonly since: number;
  private readonly savedVenue: VenueRow;
  private readonly members = new Map<string, MemberRow>();
  private readonly doors = new Map<string, DoorRow>();
  private readonly tickets = new Map<number, TicketRow>();
  /** By id: the events that commands asked for up front, and those added since. */
  readonly events = new Map<string, EventRow>();
  /** Ended sessions that this commit has changed, by id. */
  readonly amended = new Map<string, SessionRow & { endedAt: number }>();
  /** Something has happened that may change which refused exits can be offered. */
  offerInDoubt = false;
  /** The start of one session's curve, followed before the commit and still true. */
  headStart: Curve | undefined;

  constructor(
    readonly commit: Commit,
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
    const { version, present, entries, exits } = this.state.counter;
    return version > this.since ? version : this.setCounter(present, entries, exits).version;
  }
}
