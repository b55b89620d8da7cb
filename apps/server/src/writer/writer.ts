import { setImmediate } from 'node:timers/promises';
import type { Database } from '../db/database';
import type { Db } from '../db/tables';
import { Refusal } from '../errors';
import { type Change, dropUnused, readChange, VenueState } from '../venues/state';
import { Commit, readEvents } from './commit';
import type { Draft } from './draft';

export interface WriterHooks {
  now: () => number;
  /** Run for each locked venue before its first command, and after its last. */
  beforeCommands: (draft: Draft) => Promise<void>;
  afterCommands: (draft: Draft) => Promise<void>;
  onCommit: (changes: Change[], commands: number, seconds: number) => void;
}

interface Job {
  venueIds: readonly string[];
  eventIds: readonly string[];
  /** Runs the command, and returns what answers it once the commit is safe. */
  run: (commit: Commit) => Promise<() => void>;
  fail: (error: unknown) => void;
}

interface Locked {
  states: VenueState[];
  /** The writer's copies needed no catching up. */
  wereCurrent: boolean;
}

/** Bounds how long one commit holds the event loop, and the venues named in one notice. */
const MAX_COMMANDS = 128;
const MAX_PRESSES = 1000;

/**
 * Runs commands in the order in which they arrive. Those that come while a commit is under way
 * share the next, and none is answered or published until it is on disk.
 */
export class Writer {
  private readonly states = new Map<string, VenueState>();
  private readonly waiting: Job[] = [];
  private draining: Promise<void> | undefined;

  constructor(
    private readonly database: Database,
    private readonly hooks: WriterHooks,
  ) {}

  /** Runs a command on one locked venue. Events in `eventIds` are loaded for it if they exist. */
  run<T>(
    venueId: string,
    command: (draft: Draft) => T | Promise<T>,
    eventIds: readonly string[] = [],
  ): Promise<T> {
    return this.runAcross([venueId], (commit) => command(commit.draft(venueId)), eventIds);
  }

  /** Runs a command on several locked venues, or on none. */
  runAcross<T>(
    venueIds: readonly string[],
    command: (commit: Commit) => T | Promise<T>,
    eventIds: readonly string[] = [],
  ): Promise<T> {
    return new Promise<T>((resolve, fail) => {
      async function run(commit: Commit): Promise<() => void> {
        try {
          const outcome = await command(commit);
          return () => resolve(outcome);
        } catch (error) {
          if (error instanceof Refusal) return () => fail(error);
          throw error;
        }
      }
      this.waiting.push({ venueIds, eventIds, run, fail });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  dropUnused(): void {
    dropUnused(this.states);
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      // Lets the requests that have already arrived join in.
      await setImmediate();
      await this.commit(this.takeJobs());
    }
    this.draining = undefined;
  }

  private takeJobs(): Job[] {
    let presses = 0;
    const firstLeft = this.waiting.findIndex((job, index) => {
      presses += job.eventIds.length;
      return index > 0 && (index === MAX_COMMANDS || presses > MAX_PRESSES);
    });
    return this.waiting.splice(0, firstLeft < 0 ? this.waiting.length : firstLeft);
  }

  private async commit(jobs: Job[]): Promise<void> {
    const startedAt = performance.now();
    const venueIds = [...new Set(jobs.flatMap((job) => job.venueIds))];
    const eventIds = jobs.flatMap((job) => job.eventIds);
    // A second connection looks for repeats while the first takes the locks. Its answer holds if no
    // other process turns out to have written to these venues.
    const { db, shared } = this.database;
    const early = shared ? readEvents(db, eventIds).catch(() => null) : null;
    const answers: (() => void)[] = [];
    let changes: Change[];
    let inCommands = false;
    try {
      changes = await db.transaction().execute(async (trx) => {
        const { states, wereCurrent } = await this.lock(trx, venueIds);
        const commit = new Commit(this.database, trx, this.hooks.now(), states);
        inCommands = true;
        commit.rememberEvents((wereCurrent && (await early)) || (await readEvents(trx, eventIds)));
        for (const draft of commit.drafts.values()) await this.hooks.beforeCommands(draft);
        for (const job of jobs) answers.push(await job.run(commit));
        for (const draft of commit.drafts.values()) await this.hooks.afterCommands(draft);
        const saved = await commit.save();
        inCommands = false;
        return saved;
      });
    } catch (error) {
      for (const venueId of venueIds) this.states.delete(venueId);
      // One command may have spoilt it for the rest. A failed COMMIT is never tried again here:
      // it may have gone through, and only the sender's id makes a repeat harmless.
      if (inCommands && jobs.length > 1) for (const job of jobs) await this.commit([job]);
      else for (const job of jobs) job.fail(error);
      return;
    }
    this.hooks.onCommit(changes, jobs.length, (performance.now() - startedAt) / 1000);
    for (const answer of answers) answer();
  }

  /** Locks in id order, so that processes never deadlock, and catches up on their commits. */
  private async lock(trx: Db, venueIds: string[]): Promise<Locked> {
    const locked: Locked = { states: [], wereCurrent: true };
    if (venueIds.length === 0) return locked;
    const query = trx.selectFrom('counters').selectAll().where('venueId', 'in', venueIds);
    for (const counter of await this.database.locking(query.orderBy('venueId')).execute()) {
      let state = this.states.get(counter.venueId);
      locked.wereCurrent &&= state?.counter.version === counter.version;
      if (!state) state = new VenueState(await readChange(trx, counter));
      if (state.counter.version !== counter.version) {
        state.apply(await readChange(trx, counter, state));
      }
      state.used = true;
      this.states.set(counter.venueId, state);
      locked.states.push(state);
    }
    return locked;
  }
}
