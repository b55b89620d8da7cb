import type { SelectQueryBuilder } from 'kysely';
import type { Db, EventRow, Tables } from '../../db/tables';
import type { EventSpan } from '../../domain/curve/event-pages';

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
