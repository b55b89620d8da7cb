import type { Rows } from '../db/bulk';
import type { Database } from '../db/database';
import type { Db, EventRow, TicketRow } from '../db/tables';
import { Draft, type SharedCommit } from './draft';
import { notFound } from './refusals';
import type { Change, VenueState } from './venue-state';

/** One transaction, shared by every command that was waiting, whatever its venue. */
export class Commit implements SharedCommit {
  readonly drafts = new Map<string, Draft>();
  readonly trx: Db;
  writes = 0;
  private readonly newEvents: EventRow[] = [];
  private readonly newTickets: TicketRow[] = [];

  constructor(
    private readonly database: Database,
    trx: Db,
    readonly now: number,
    states: VenueState[],
  ) {
    this.trx = trx.withPlugin({
      transformQuery: ({ node }) => {
        if (node.kind !== 'SelectQueryNode') this.writes += 1;
        return node;
      },
      transformResult: async ({ result }) => result,
    });
    for (const state of states) this.drafts.set(state.venue.id, new Draft(this, state));
  }

  draft(venueId: string): Draft {
    const draft = this.drafts.get(venueId);
    if (!draft) throw notFound('Venue');
    return draft;
  }

  rememberEvents(events: readonly EventRow[]): void {
    for (const event of events) this.drafts.get(event.venueId)?.events.set(event.id, event);
  }

  addEvent(event: EventRow): void {
    this.writes += 1;
    this.newEvents.push(event);
    this.rememberEvents([event]);
  }

  async changeEvent(event: EventRow, changes: Partial<EventRow>): Promise<void> {
    const trx = await this.flush();
    await trx
      .updateTable('events')
      .set(changes)
      .where('id', '=', event.id)
      .where('venueId', '=', event.venueId)
      .execute();
    this.rememberEvents([{ ...event, ...changes }]);
  }

  addTicket(ticket: TicketRow): void {
    this.newTickets.push(ticket);
  }

  async flush(): Promise<Db> {
    await this.database.save(this.takeAdded());
    return this.trx;
  }

  /** What the commands have changed, and the rows of it that are still to be saved. */
  finish(): { changes: Change[]; rows: Rows } {
    const drafts = [...this.drafts.values()];
    const changes = drafts.flatMap((draft) => draft.toChange() ?? []);
    const rows = {
      ...this.takeAdded(),
      venues: drafts.filter((draft) => draft.venueChanged).map((draft) => draft.venue),
      counters: changes.map((change) => change.counter),
      doors: changes.flatMap((change) => change.doors),
    };
    return { changes, rows };
  }

  private takeAdded(): Rows {
    return { events: this.newEvents.splice(0), tickets: this.newTickets.splice(0) };
  }
}
