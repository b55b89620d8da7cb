import type { InputOf, Metric, SessionSummary, SessionSums } from '@vqc/models';
import { sql } from 'kysely';
import { iso } from '../../core/time';
import { chunks } from '../../db/bulk';
import type { TimeRange } from '../../domain/curve/event-pages';
import { highestCapacity, readCapacities } from './capacities';
import { horizon, periodEarlier, readRange, type Scope, visiblePart } from './range';
import { firstEntryAt, lastEntryAt, sessionsIn, sorted, toListed } from './sessions';

const METRICS: Metric[] = ['entries', 'exits', 'peak'];
const DEFAULT_BARS = 60;

async function sumsIn(
  scope: Scope,
  range: TimeRange,
  endedBy = Number.MAX_SAFE_INTEGER,
): Promise<SessionSums> {
  return sessionsIn(scope, range)
    .where('endedAt', '<=', endedBy)
    .select(({ fn }) => fn.countAll<number>().as('sessions'))
    .select(METRICS.map((metric) => sql<number>`coalesce(sum(${sql.ref(metric)}), 0)`.as(metric)))
    .executeTakeFirstOrThrow();
}

/**
 * When there are more sessions than bars, a bar stands for several and shows the highest. Every
 * figure in the graph is then still a row of the table, and no night over capacity is averaged away.
 */
export async function summarize(
  scope: Scope,
  query: InputOf<'getSessionSummary'>,
): Promise<SessionSummary> {
  const asked = readRange(query, scope);
  const range = visiblePart(asked, scope);
  const rows = await sorted(sessionsIn(scope, range), { order: 'asc' })
    .clearSelect()
    .select(['id', 'endedAt', ...METRICS])
    .execute();
  const sessionsPerBar = Math.max(1, Math.ceil(rows.length / (query.bars ?? DEFAULT_BARS)));
  const groups = [...chunks(rows, sessionsPerBar)].map((group) => ({
    lastEndedAt: iso(group.at(-1)?.endedAt ?? 0),
    ids: METRICS.map(
      (metric) => group.reduce((best, row) => (row[metric] >= best[metric] ? row : best)).id,
    ),
  }));

  const ids = [...new Set(groups.flatMap((group) => group.ids))];
  const picked = sorted(scope.db.selectFrom('sessions').where('id', 'in', ids), { order: 'asc' });
  const capacities = await readCapacities(scope);
  const graphed = (
    ids.length > 0 ? await picked.select([firstEntryAt, lastEntryAt]).execute() : []
  ).map((row) => ({
    ...toListed(row, scope),
    capacity: highestCapacity(capacities, row.firstEntryAt, row.lastEntryAt),
  }));

  // Compared with the range as it looked one period ago, so half a day never stands against a whole one.
  const earlier = periodEarlier(query, asked, scope);
  const before = { from: earlier(asked.from), to: asked.from };
  const comparable = query.from !== undefined && before.from >= horizon(scope);
  return {
    sums: await sumsIn(scope, range),
    sumsBefore: comparable ? await sumsIn(scope, before, earlier(scope.now)) : null,
    sessionsPerBar,
    bars: groups.map(({ lastEndedAt, ids: own }) => ({
      lastEndedAt,
      sessions: graphed.filter(({ id }) => own.includes(id)),
    })),
  };
}
