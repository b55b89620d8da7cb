import type { Analytics, InputOf, RangeQuery, ReplyOf } from '@vqc/models';
import { DEFAULT_PAGE_SIZE } from '@vqc/models/limits';
import { iso } from '../../core/time';
import { sessionView } from '../../domain/count/session-records';
import { readCapacities } from './capacities';
import { periodStarts } from './clock';
import { CORRECTIONS, eventsIn } from './events';
import { levelBefore } from './level';
import { endOfNow, readDay, readShortRange, type Scope, visiblePart } from './range';
import { sessionsIn, sorted } from './sessions';
import { periodsOf, startTimeline, walk } from './timeline';

export async function readAnalytics(scope: Scope, query: RangeQuery): Promise<Analytics> {
  const asked = readShortRange(query, scope);
  const range = visiblePart(asked, scope);
  const { from } = range;
  const to = Math.min(range.to, endOfNow(scope));
  const capacities = await readCapacities(scope);
  const sessions = await sorted(sessionsIn(scope, range), {}).execute();
  const start = startTimeline(from, await levelBefore(scope, from), capacities);
  const line = await walk(
    scope,
    start,
    to,
    capacities,
    sessions.map(({ endedAt }) => endedAt),
  );
  const periods = (size: 'quarter' | 'hour') =>
    periodsOf(line, periodStarts[size](from, to, scope.venue), to);

  return {
    occupancy: periods('quarter').map(({ from: at, peak, capacity }) => ({
      at: iso(at),
      peak,
      capacity,
    })),
    hours: periods('hour').map(({ from: at, entries, exits }) => ({ at: iso(at), entries, exits })),
    sessions: sessions.map(sessionView),
    shownFrom: from > asked.from ? iso(from) : undefined,
  };
}

export async function readDoorNames({ db, venue }: Scope): Promise<Map<string, string | null>> {
  const doors = await db
    .selectFrom('doors')
    .select(['deviceId', 'name'])
    .where('venueId', '=', venue.id)
    .execute();
  return new Map(doors.map(({ deviceId, name }) => [deviceId, name]));
}

/** The rows of the day's CSV file. */
export async function listEvents(
  scope: Scope,
  query: InputOf<'listEvents'>,
): Promise<ReplyOf<'listEvents'>> {
  const { date, offset = 0, limit = DEFAULT_PAGE_SIZE } = query;
  const range = visiblePart(readDay(date, scope), scope);
  const listed = eventsIn(scope.db, { venueId: scope.venue.id, ...range }).where((event) =>
    event('delta', '<>', 0).or('kind', 'in', CORRECTIONS),
  );
  const rows = await listed
    .select(['id', 'at', 'kind', 'delta', 'presentAfter', 'deviceId'])
    .orderBy('at')
    .orderBy('version')
    .limit(limit)
    .offset(offset)
    .execute();
  const { total } = await listed
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const names = await readDoorNames(scope);
  const events = rows.map(({ at, deviceId, ...row }) => ({
    ...row,
    at: iso(at),
    device: names.get(deviceId) ?? deviceId,
  }));
  return { events, offset, total };
}
