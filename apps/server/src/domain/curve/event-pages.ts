import { setImmediate } from 'node:timers/promises';
import type { Db, EventRow } from '../../db/tables';

const PAGE_SIZE = 1000;

export interface TimeRange {
  from: number;
  /** Excluded. */
  to: number;
}

export interface EventSpan extends TimeRange {
  venueId: string;
}

type Ordered<Column extends keyof EventRow> = Pick<EventRow, Column | 'at' | 'version'>;

/**
 * A venue's events in the order in which they were made. SQLite reads on the event loop, so other
 * work gets its turn between pages.
 */
export async function* eventPages<Column extends keyof EventRow>(
  db: Db,
  { venueId, from, to }: EventSpan,
  columns: readonly Column[],
): AsyncGenerator<Ordered<Column>[]> {
  const selection = new Set<keyof EventRow>([...columns, 'at', 'version']);
  for (let last = { at: from, version: -1 }; ; await setImmediate()) {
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
