import type { Database } from '../db/database';
import { readChange, readCounter, withLiveTickets } from './read-venue';
import { notFound } from './refusals';
import { type Change, dropUnused, type VenueState } from './venue-state';

interface Sync {
  done: Promise<VenueState | undefined>;
  /** Shared by everyone who asked after `done` had begun to read. */
  next?: Promise<VenueState | undefined>;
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
    const state = this.peek(venueId) ?? (await this.load(venueId));
    if (!state) return undefined;
    if ((await readCounter(this.database.db, venueId))?.version !== state.counter.version) {
      const change = await this.readSnapshot(venueId, state);
      if (!change) {
        this.states.delete(venueId);
        return undefined;
      }
      if (change.counter.version > state.counter.version) this.advance(state, change);
    }
    this.states.set(venueId, state);
    return state;
  }

  private async load(venueId: string): Promise<VenueState | undefined> {
    const rest = await this.readSnapshot(venueId);
    return rest && withLiveTickets(this.database.db, rest);
  }

  private readSnapshot(venueId: string, known?: VenueState): Promise<Change | undefined> {
    return this.database.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (trx) => {
        const counter = await readCounter(trx, venueId);
        return counter && readChange(trx, counter, known);
      });
  }

  private advance(state: VenueState, change: Change): void {
    state.apply(change);
    this.onChange(change);
  }
}
