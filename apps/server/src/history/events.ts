import { setImmediate } from 'node:timers/promises';
import type { SelectQueryBuilder } from 'kysely';
import type { TimeRange } from '../counter/walk';
import { walkEvents } from '../counter/walk';
import type { Db, EventRow, Tables } from '../db/tables';

export interface EventSpan extends TimeRange {
  venueId: string;
}

export function eventsIn(
  db: Db,
  { venueId, from, to }: EventSpan,
): SelectQueryBuilder<Tables, 'events', object> {
  return db
    .selectFrom('events')
    .where('venueId', '=', venueId)
    .where('at', '>=', from)
    .where('at', '<', to);
}

/** These are rows of a table or a file even when they changed nothing. A press refused whole is not. */
export const CORRECTIONS: readonly EventRow['kind'][] = ['undo', 'recount'];

/** SQLite reads on the event loop, so presses get their turn between pages. */
export async function* eventPages<Column extends keyof EventRow>(
  db: Db,
  span: EventSpan,
  columns: readonly Column[],
): AsyncGenerator<Pick<EventRow, Column | 'at'>[]> {
  for await (const page of walkEvents(db, span.venueId, span, columns)) {
    yield page;
    await setImmediate();
  }
}
