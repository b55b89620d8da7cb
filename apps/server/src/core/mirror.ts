import type { Database } from '../db/database';
import type { CounterRow, Db } from '../db/tables';
import { notFound } from './refusals';
import { type Change, dropUnused, readChange, VenueState } from './venue-state';

interface Sync {
  done: Promise<VenueState | undefined>;
  /** Shared by everyone who asked after `done` had begun to read. */
  next?: Promise<VenueState | undefined>;
}

function readCounter(db: Db, venueId: string): Promise<CounterRow | undefined> {
  return db.selectFrom('counters').selectAll().where('venueId', '=', venueId).executeTakeFirst();
}

/** Venues as last committed: what replies and streams are made from. */
export class Mirror {
  private readonly states = new Map<string, VenueState>();
  private readonly syncs = new Map<string, Sync>();

  constructor(
    private readonly database: Database,
    private readonly onChange: (change: Change) => void,
  ) {}

  /** The venue as this process last saw it, which another process may have changed since. */
  peek(venueId: string): VenueState | undefined {
    const state = this.states.get(venueId);
    if (state) state.used = true;
    return state;
  }

  /** The venue with every commit acknowledged before this call, by any process. */
  async read(venueId: string): Promise<VenueState> {
    const current = this.database.shared ? undefined : this.peek(venueId);
    const state = current ?? (await this.sync(venueId));
    if (!state) throw notFound('Venue');
    return state;
  }

  /** Takes in a commit of this process, and goes to the database if others came before it. */
  async accept(change: Change): Promise<void> {
    const { venueId, version } = change.counter;
    const state = this.states.get(venueId);
    if (state && state.counter.version >= version) return;
    if (state && state.counter.version >= change.since) this.advance(state, change);
    else if (state || this.syncs.has(venueId)) await this.sync(venueId);
  }

  /** Catches up with the database. Resolves to nothing for a venue that does not exist. */
  sync(venueId: string): Promise<VenueState | undefined> {
    const running = this.syncs.get(venueId);
    if (running) {
      const again = (): Promise<VenueState | undefined> => this.sync(venueId);
      running.next ??= running.done.then(again, again);
      return running.next;
    }
    const done = this.catchUp(venueId).finally(() => this.syncs.delete(venueId));
    this.syncs.set(venueId, { done });
    return done;
  }

  dropUnused(): void {
    dropUnused(this.states);
  }

  private async catchUp(venueId: string): Promise<VenueState | undefined> {
    const { db } = this.database;
    const known = this.peek(venueId);
    if (known && (await readCounter(db, venueId))?.version === known.counter.version) return known;

    const change = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (trx) => {
        const counter = await readCounter(trx, venueId);
        return counter && readChange(trx, counter, known);
      });
    if (!change) {
      this.states.delete(venueId);
      return undefined;
    }
    const state = known ?? new VenueState(change);
    this.states.set(venueId, state);
    if (change.counter.version > state.counter.version) this.advance(state, change);
    return state;
  }

  private advance(state: VenueState, change: Change): void {
    state.apply(change);
    this.onChange(change);
  }
}
