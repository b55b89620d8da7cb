import { drawnLevel, nextLevel } from '@vqc/rules';
import type { Db, EventRow } from '../db/tables';

const PAGE_SIZE = 1000;

export interface TimeRange {
  from: number;
  /** Excluded. */
  to: number;
}

type Ordered<Column extends keyof EventRow> = Pick<EventRow, Column | 'at' | 'version'>;

/** A venue's events in the order in which they were made, a page and a query at a time. */
export async function* walkEvents<Column extends keyof EventRow>(
  db: Db,
  venueId: string,
  range: TimeRange,
  columns: readonly Column[],
): AsyncGenerator<Ordered<Column>[]> {
  const selection = new Set<keyof EventRow>([...columns, 'at', 'version']);
  let last = { at: range.from, version: -1 };
  for (;;) {
    const page: Ordered<Column>[] = await db
      .selectFrom('events')
      .select([...selection])
      .where('venueId', '=', venueId)
      .where((event) =>
        event(event.refTuple('at', 'version'), '>', event.tuple(last.at, last.version)),
      )
      .where('at', '<', range.to)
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

export const CURVE_COLUMNS = ['kind', 'curveDelta', 'presentAfter'] as const;

/** The highest point of the curve over a whole session. */
export async function peakOf(db: Db, venueId: string, session: TimeRange): Promise<number> {
  let level = 0;
  let peak = 0;
  for await (const page of walkEvents(db, venueId, session, CURVE_COLUMNS)) {
    for (const event of page) {
      level = nextLevel(level, event);
      peak = Math.max(peak, drawnLevel(level));
    }
  }
  return peak;
}
