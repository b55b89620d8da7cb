import { setImmediate } from 'node:timers/promises';
import { Refusal } from '../../core/refusals';
import type { Db, EventRow } from '../../db/tables';

const PAGE_SIZE = 1000;

export interface TimeRange {
  from: number;
  /** Excluded. */
  to: number;
}

export interface EventSpan extends TimeRange {
  venueId: string;
  /** Stops the reading once nobody waits for it. */
  signal?: AbortSignal;
}

type Ordered<Column extends keyof EventRow> = Pick<EventRow, Column | 'at' | 'version'>;

/** SQLite reads on the event loop, so a long reading lets other work have a turn between pages. */
export async function giveWay(signal?: AbortSignal): Promise<void> {
  await setImmediate();
  if (signal?.aborted) throw new Refusal(499, 'abandoned', 'Nobody waits for this answer');
}

/** A venue's events in the order in which they were made. */
export async function* eventPages<Column extends keyof EventRow>(
  db: Db,
  { venueId, from, to, signal }: EventSpan,
  columns: readonly Column[],
): AsyncGenerator<Ordered<Column>[]> {
  const selection = new Set<keyof EventRow>([...columns, 'at', 'version']);
  for (let last = { at: from, version: -1 }; ; await giveWay(signal)) {
    const page: Ordered<Column>[] = await db
      .selectFrom('events')
      .select([...selection])
      .where('venueId', '=', venueId)
      .where((event) =>
        event(event.refTuple('at', 'version'), '>', event.tuple(last.at, last.version)),
      )
      .where('at', '<', to)
      .orderBy('at')
      .orderBy('version')
      .limit(PAGE_SIZE)
      .execute();
    if (page.length > 0) yield page;
    const end = page[PAGE_SIZE - 1];
    if (!end) return;
    last = end;
  }
}

/** When the last recount of a span was made, struck ones aside. */
export async function lastRecountIn(db: Db, span: EventSpan): Promise<number | null> {
  const recount = await db
    .selectFrom('events')
    .select('at')
    .where('venueId', '=', span.venueId)
    .where((event) => event.between('at', span.from, span.to - 1))
    .where('kind', '=', 'recount')
    .where('undoneAt', 'is', null)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return recount?.at ?? null;
}
