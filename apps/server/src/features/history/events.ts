import type { InputOf, ReplyOf } from '@vqc/models';
import { DEFAULT_PAGE_SIZE } from '@vqc/models/limits';
import { iso } from '../../core/time';
import { countRows, venueRows } from '../../db/queries';
import type { EventRow } from '../../db/tables';
import { readDay, type Scope, visiblePart } from './range';

/** These are rows of a table or a file even when they changed nothing. A press refused whole is not. */
export const CORRECTIONS: readonly EventRow['kind'][] = ['undo', 'recount'];

/** The rows of the day's CSV file. */
export async function listEvents(
  scope: Scope,
  query: InputOf<'listEvents'>,
): Promise<ReplyOf<'listEvents'>> {
  const { date, offset = 0, limit = DEFAULT_PAGE_SIZE } = query;
  const { from, to } = visiblePart(readDay(date, scope), scope);
  const listed = venueRows(scope.db, 'events', scope.venue.id)
    .where('at', '>=', from)
    .where('at', '<', to)
    .where((event) => event('delta', '<>', 0).or('kind', 'in', CORRECTIONS));
  const rows = await listed
    .select(['id', 'at', 'kind', 'delta', 'presentAfter', 'deviceId'])
    .orderBy('at')
    .orderBy('version')
    .limit(limit)
    .offset(offset)
    .execute();
  const total = await countRows(listed);
  const events = rows.map((row) => ({
    ...row,
    at: iso(row.at),
    device: scope.state.doors.get(row.deviceId)?.name ?? row.deviceId,
  }));
  return { events, offset, total };
}
