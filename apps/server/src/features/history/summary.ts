import type { InputOf, Metric, SessionSummary, SessionSums } from '@vqc/models';
import { sql } from 'kysely';
import { iso } from '../../core/time';
import { chunks } from '../../db/bulk';
import { sessionRecord } from '../../domain/count/session-records';
import type { TimeRange } from '../../domain/curve/event-pages';
import { horizon, periodEarlier, readRange, type Scope, unlessHidden } from './range';
import { isCounted, sessionsIn, sorted, spanningInto } from './sessions';

const METRICS: Metric[] = ['entries', 'exits', 'peak'];
const RANKED = [...METRICS, 'mostOver'] as const;
const DEFAULT_BARS = 60;

async function sumsIn(scope: Scope, range: TimeRange): Promise<SessionSums> {
  return sessionsIn(scope, range)
    .where(isCounted)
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
  const { counter } = scope.state;
  const range = unlessHidden(readRange(query, scope), scope);
  const rows = await sorted(sessionsIn(scope, range), { order: 'asc' })
    .clearSelect()
    .select(['id', 'endedAt', ...RANKED])
    .$narrowType<{ mostOver: number }>()
    .execute();
  const sessionsPerBar = Math.max(1, Math.ceil(rows.length / (query.bars ?? DEFAULT_BARS)));
  const groups = [...chunks(rows, sessionsPerBar)].map((group) => ({
    lastEndedAt: iso(group.at(-1)?.endedAt ?? 0),
    ids: RANKED.flatMap((figure) => {
      const best = group.reduce((most, row) => (row[figure] >= most[figure] ? row : most));
      return figure === 'mostOver' && best.mostOver === 0 ? [] : best.id;
    }),
  }));

  const ids = [...new Set(groups.flatMap((group) => group.ids))];
  const picked = sorted(scope.db.selectFrom('sessions').where('id', 'in', ids), { order: 'asc' });
  const graphed = (ids.length > 0 ? await picked.execute() : []).map((row) =>
    sessionRecord(row, scope.venue),
  );

  // The earlier period ends where this one's records do, so half a week never meets a whole one.
  const earlier = periodEarlier(query, range, scope);
  const recordedTo = counter.entries > 0 ? scope.venue.sessionStartedAt : scope.now;
  const before = { from: earlier(range.from), to: Math.min(range.from, earlier(recordedTo)) };
  const comparable = query.from !== undefined && before.from >= horizon(scope);
  return {
    sums: await sumsIn(scope, range),
    sumsBefore: comparable ? await sumsIn(scope, before) : null,
    spanning: await spanningInto(scope, range),
    sessionsPerBar,
    bars: groups.map(({ lastEndedAt, ids: own }) => ({
      lastEndedAt,
      sessions: graphed.filter(({ id }) => own.includes(id)),
    })),
  };
}
