import { pagesOf } from '../../core/pages';
import { venueRows } from '../../db/queries';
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

/** A venue's events in the order in which they were made. */
export function eventPages<Column extends keyof EventRow>(
  db: Db,
  { venueId, from, to, signal }: EventSpan,
  columns: readonly Column[],
): AsyncGenerator<Ordered<Column>[]> {
  const selection = new Set<keyof EventRow>([...columns, 'at', 'version']);
  const events = venueRows(db, 'events', venueId)
    .select([...selection])
    .where('at', '<', to);
  const after = ({ at, version }: Ordered<never> = { at: from, version: -1 }): typeof events =>
    events
      .where((event) => event(event.refTuple('at', 'version'), '>', event.tuple(at, version)))
      .orderBy('at')
      .orderBy('version');
  return pagesOf<Ordered<Column>>(PAGE_SIZE, after, signal);
}
