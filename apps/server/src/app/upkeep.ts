import { MINUTE_MS, SECOND_MS } from '@vqc/models/limits';
import { chunks } from '../db/bulk';
import { countersNamed } from '../db/opening';
import type { Context } from '../domain/context';
import { FURTHEST_REVIEW_MS } from '../features/counter/pauses';
import { catchUpHistory } from '../features/history/upkeep';
import type { Audiences } from '../transport/live/audiences';
import { type Streams, SWEEP_EVERY_MS } from '../transport/live/streams';
import { cleanUp } from './clean-up';
import { closeDueDays } from './daily-close';

const REVIEWS_PER_COMMIT = 20;

/** Any commit passes a venue's deadlines, so an empty one is all that it takes. */
async function passDueDeadlines({ db, writer, now }: Context): Promise<void> {
  const due = await db.selectFrom('venues').select('id').where('dueAt', '<=', now()).execute();
  await Promise.all(due.map(({ id }) => writer.run(id, () => {})));
}

/** The same for the counter. A review too far ahead was set by a clock that has been put back. */
async function reviewDueNights({ db, writer, now }: Context): Promise<void> {
  const due = await db
    .selectFrom('venues')
    .select('id')
    .where((venue) =>
      venue('reviewAt', '<=', now()).or('reviewAt', '>', now() + FURTHEST_REVIEW_MS),
    )
    .execute();
  for (const some of chunks(due, REVIEWS_PER_COMMIT)) {
    await writer.runAcross(
      some.map(({ id }) => id),
      () => {},
    );
  }
}

/** Finds commits of other processes whose notice was lost, as with a dropped connection. */
async function catchUp({ db, database, mirror }: Context, audiences: Audiences): Promise<void> {
  if (!database.shared) return;
  for (const venueIds of chunks(audiences.venueIds())) {
    const counters = await countersNamed(db, venueIds).execute();
    const behind = counters.filter(
      ({ venueId, version }) => mirror.peek(venueId)?.counter.version !== version,
    );
    await Promise.all(behind.map(({ venueId }) => mirror.sync(venueId)));
  }
}

function freeMemory({ mirror, writer }: Context, audiences: Audiences): void {
  for (const venueId of audiences.venueIds()) mirror.peek(venueId);
  mirror.dropUnused();
  writer.dropUnused();
}

export interface Upkeep {
  /** Does everything that is due by the clock, without waiting for its timer. */
  runNow: () => Promise<void>;
  stop: () => Promise<void>;
}

export function startUpkeep(context: Context, audiences: Audiences, streams: Streams): Upkeep {
  const chores: [everyMs: number, chore: () => Promise<void>][] = [
    [SECOND_MS / 10, async () => context.clockWatch.look()],
    [SECOND_MS / 2, () => passDueDeadlines(context)],
    [SECOND_MS / 2, () => closeDueDays(context)],
    [SECOND_MS / 2, () => reviewDueNights(context)],
    [SECOND_MS / 2, () => catchUpHistory(context, 450)],
    [SECOND_MS, () => catchUp(context, audiences)],
    [SWEEP_EVERY_MS, () => streams.sweep()],
    [MINUTE_MS, () => cleanUp(context)],
    [10 * MINUTE_MS, async () => freeMemory(context, audiences)],
  ];
  const running = new Map<unknown, Promise<void>>();
  const timers = chores.map(([everyMs, chore]) =>
    setInterval(() => {
      if (running.has(chore)) return;
      const run = chore().catch((error: Error) =>
        context.log.warn({ reason: error.message }, 'Upkeep failed'),
      );
      running.set(
        chore,
        run.finally(() => running.delete(chore)),
      );
    }, everyMs),
  );

  return {
    runNow: async () => {
      context.clockWatch.look();
      await closeDueDays(context);
      await passDueDeadlines(context);
      await reviewDueNights(context);
      await cleanUp(context);
    },
    stop: async () => {
      for (const timer of timers) clearInterval(timer);
      await Promise.all(running.values());
    },
  };
}
