import { setImmediate } from 'node:timers/promises';
import { type Database, RolledBack } from '../db/database';
import type { CommitScope } from '../db/opening';
import type { CounterRow, Db } from '../db/tables';
import { Commit } from './commit';
import type { Command, Draft } from './draft';
import type { Mirror } from './mirror';
import { readChange, withLiveTickets } from './read-venue';
import { Refusal } from './refusals';
import { type Change, dropUnused, type VenueState } from './venue-state';

/** A feature's work on each locked venue: before the commit's first command, and after its last. */
export interface CommitSteps {
  before?: (draft: Draft) => Promise<void>;
  after?: (draft: Draft) => Promise<void>;
}

export interface WriterHooks {
  now: () => number;
  steps: CommitSteps[];
  /** Before a commit: lets the requests that have already arrived join in. */
  gather: () => Promise<void>;
  onCommit: (changes: Change[], commands: number, seconds: number) => void;
}

interface Job extends CommitScope {
  /** Runs the command, and returns what answers it once the commit is safe. */
  run: (commit: Commit) => Promise<() => void>;
  fail: (error: unknown) => void;
}

/** Bounds how long one commit holds the event loop, and the venues named in one notice. */
const MAX_COMMANDS = 128;
const MAX_PRESSES = 1000;

function scopeOf(jobs: Job[]): CommitScope {
  const venueIds = new Set<string>();
  const eventIds: string[] = [];
  for (const job of jobs) {
    for (const venueId of job.venueIds) venueIds.add(venueId);
    eventIds.push(...job.eventIds);
  }
  return { venueIds: [...venueIds], eventIds };
}

/**
 * Runs commands in the order in which they arrive. Those that come while a commit is under way
 * share the next, and none is answered or published until it is on disk. A command that fails or is
 * refused leaves nothing behind. One may be run twice, so it changes nothing but its draft.
 */
export class Writer {
  private readonly states = new Map<string, VenueState>();
  private readonly loads = new Map<string, Promise<void>>();
  private readonly waiting: Job[] = [];
  private draining: Promise<void> | undefined;
  /** How many commits could not be saved. */
  failures = 0;

  constructor(
    private readonly database: Database,
    private readonly mirror: Mirror,
    private readonly hooks: WriterHooks,
  ) {}

  /** Runs a command on one locked venue. Events in `eventIds` are loaded for it if they exist. */
  run<T>(venueId: string, command: Command<T>, eventIds: readonly string[] = []): Promise<T> {
    return this.runAcross([venueId], (commit) => command(commit.draft(venueId)), eventIds);
  }

  /** Runs a command on several locked venues, or on none. */
  runAcross<T>(
    venueIds: readonly string[],
    command: (commit: Commit) => T | Promise<T>,
    eventIds: readonly string[] = [],
  ): Promise<T> {
    const enqueue = (): Promise<T> => this.enqueue({ venueIds, eventIds }, command);
    const unread = venueIds.filter((id) => !this.states.has(id));
    if (unread.length === 0) return enqueue();
    // Read inside the commit, a long line would keep every other venue waiting.
    return Promise.all(unread.map((id) => this.load(id))).then(enqueue);
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  dropUnused(): void {
    dropUnused(this.states);
  }

  private load(venueId: string): Promise<void> {
    const { mirror, states, loads } = this;
    async function copyFromMirror(): Promise<void> {
      const state = await (mirror.peek(venueId) ?? (await mirror.sync(venueId)))?.copy();
      if (state && !states.has(venueId)) states.set(venueId, state);
    }
    const loading = loads.get(venueId) ?? copyFromMirror().finally(() => loads.delete(venueId));
    loads.set(venueId, loading);
    return loading;
  }

  private enqueue<T>(
    { venueIds, eventIds }: CommitScope,
    command: (commit: Commit) => T | Promise<T>,
  ): Promise<T> {
    return new Promise<T>((resolve, fail) => {
      async function run(commit: Commit): Promise<() => void> {
        const { writes } = commit;
        try {
          const outcome = await command(commit);
          return () => resolve(outcome);
        } catch (error) {
          if (error instanceof Refusal && commit.writes === writes) return () => fail(error);
          // Rolls back what it wrote. The commands that shared its commit are then run again.
          throw error;
        }
      }
      this.waiting.push({ venueIds, eventIds, run, fail });
      this.draining ??= this.drain();
    });
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await this.hooks.gather();
      // If some did, more have come while they were read, and one sync to disk serves them all.
      if (this.waiting.length > 1) await setImmediate();
      // A database that works elsewhere starts on the next commit while the last is answered here.
      do await this.commit(this.takeJobs());
      while (this.database.shared && this.waiting.length > 0);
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
    const scope = scopeOf(jobs);
    const answers: (() => void)[] = [];
    let changes: Change[] = [];
    try {
      await this.database.transact(scope, async (trx, { counters, events }) => {
        const states = await this.catchUp(trx, counters);
        const commit = new Commit(this.database, trx, this.hooks.now(), states);
        commit.rememberEvents(events);
        await this.runSteps('before', commit);
        for (const job of jobs) answers.push(await job.run(commit));
        await this.runSteps('after', commit);
        const finished = commit.finish();
        changes = finished.changes;
        return finished.rows;
      });
    } catch (error) {
      for (const venueId of scope.venueIds) this.states.delete(venueId);
      // One command may have spoilt it for the rest. A failed COMMIT is never tried again here:
      // it may have gone through, and only the sender's id makes a repeat harmless.
      const isUndone = error instanceof RolledBack;
      const cause = isUndone ? error.cause : error;
      if (!(cause instanceof Refusal)) this.failures += 1;
      if (isUndone && jobs.length > 1) for (const job of jobs) await this.commit([job]);
      else for (const job of jobs) job.fail(cause);
      return;
    }
    this.hooks.onCommit(changes, jobs.length, (performance.now() - startedAt) / 1000);
    for (const answer of answers) answer();
  }

  private async runSteps(when: keyof CommitSteps, { drafts }: Commit): Promise<void> {
    for (const draft of drafts.values()) {
      for (const steps of this.hooks.steps) await steps[when]?.(draft);
    }
  }

  /** Brings the writer's copies of the locked venues up to other processes' commits. */
  private async catchUp(trx: Db, counters: CounterRow[]): Promise<VenueState[]> {
    const states: VenueState[] = [];
    for (const counter of counters) {
      const state =
        this.states.get(counter.venueId) ??
        (await this.mirror.peek(counter.venueId)?.copy()) ??
        (await withLiveTickets(trx, await readChange(trx, counter)));
      if (state.counter.version !== counter.version) {
        state.apply(await readChange(trx, counter, state));
      }
      state.used = true;
      this.states.set(counter.venueId, state);
      states.push(state);
    }
    return states;
  }
}
