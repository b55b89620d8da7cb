import type { SelectQueryBuilder } from 'kysely';
import type { CounterRow, Db, EventRow, Tables } from './tables';

/** What a commit needs before its first command. */
export interface CommitScope {
  venueIds: readonly string[];
  eventIds: readonly string[];
}

export interface Found {
  /** Locked until the transaction ends. */
  counters: CounterRow[];
  /** Read under those locks. */
  events: EventRow[];
}

/** In id order, so that processes which lock them never deadlock. */
export function countersNamed(
  db: Db,
  venueIds: readonly string[],
): SelectQueryBuilder<Tables, 'counters', CounterRow> {
  return db.selectFrom('counters').selectAll().where('venueId', 'in', venueIds).orderBy('venueId');
}

export function eventsNamed(
  db: Db,
  ids: readonly string[],
): SelectQueryBuilder<Tables, 'events', EventRow> {
  return db.selectFrom('events').selectAll().where('id', 'in', ids);
}
