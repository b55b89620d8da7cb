import { chunks, insertAll, upsertAll } from '../db/bulk';
import type { Db, EventRow, TicketRow } from '../db/tables';
import { notFound } from '../errors';
import type { Change, VenueState } from '../venues/state';
import { Draft } from './draft';

/** One transaction, shared by every command that was waiting, whatever its venue. */
export class Commit {
  readonly drafts = new Map<string, Draft>();
  /** By id and venue: the events that commands asked for up front, and those added since. */
  private readonly events = new Map<string, EventRow>();
  private newEvents: EventRow[] = [];
  private newTickets: TicketRow[] = [];

  constructor(
    readonly trx: Db,
    readonly now: number,
    states: VenueState[],
  ) {
    for (const state of states) this.drafts.set(state.venue.id, new Draft(this, state));
  }

  draft(venueId: string): Draft {
    const draft = this.drafts.get(venueId);
    if (!draft) throw notFound('Venue');
    return draft;
  }

  async loadEvents(ids: readonly string[]): Promise<void> {
    for (const chunk of chunks(ids)) {
      const rows = await this.trx
        .selectFrom('events')
        .selectAll()
        .where('id', 'in', chunk)
        .execute();
      for (const event of rows) this.rememberEvent(event);
    }
  }

  findEvent(venueId: string, id: string): EventRow | undefined {
    return this.events.get(id + venueId);
  }

  addEvent(event: EventRow): void {
    this.newEvents.push(event);
    this.rememberEvent(event);
  }

  async changeEvent(event: EventRow, changes: Partial<EventRow>): Promise<void> {
    const trx = await this.flush();
    await trx
      .updateTable('events')
      .set(changes)
      .where('id', '=', event.id)
      .where('venueId', '=', event.venueId)
      .execute();
    this.rememberEvent({ ...event, ...changes });
  }

  addTicket(ticket: TicketRow): void {
    this.newTickets.push(ticket);
  }

  /** Writes the rows added so far, so that queries see them. */
  async flush(): Promise<Db> {
    const { newEvents, newTickets } = this;
    this.newEvents = [];
    this.newTickets = [];
    await insertAll(this.trx, 'events', newEvents);
    await insertAll(this.trx, 'tickets', newTickets);
    return this.trx;
  }

  /** Writes everything that is left, with one statement a table. */
  async save(): Promise<Change[]> {
    const trx = await this.flush();
    const drafts = [...this.drafts.values()];
    const changes = drafts.flatMap((draft) => draft.toChange() ?? []);
    const venues = drafts.filter((draft) => draft.venueChanged).map((draft) => draft.venue);
    const counters = changes.map((change) => change.counter);
    const doors = changes.flatMap((change) => change.doors);
    await upsertAll(trx, 'venues', venues);
    await upsertAll(trx, 'counters', counters);
    await upsertAll(trx, 'doors', doors);
    return changes;
  }

  private rememberEvent(event: EventRow): void {
    this.events.set(event.id + event.venueId, event);
  }
}
