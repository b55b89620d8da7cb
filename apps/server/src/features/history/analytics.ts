import type { Analytics, RangeQuery } from '@vqc/models';
import { iso } from '../../core/time';
import { sessionRecord } from '../../domain/count/session-records';
import { periodsIn } from '../../domain/curve/clock';
import { endOfNow, readShortRange, type Scope, visiblePart } from './range';
import { sessionsIn, sorted } from './sessions';
import { figuresIn, readTimeline } from './timeline';

export async function readAnalytics(scope: Scope, query: RangeQuery): Promise<Analytics> {
  const asked = readShortRange(query, scope);
  const { from, to } = visiblePart(asked, scope);
  const timeline = await readTimeline(scope, { from, to: Math.min(to, endOfNow(scope)) });
  const sessions = await sorted(sessionsIn(scope, asked), {}).execute();

  return {
    occupancy: periodsIn('quarter', timeline, scope.venue).map((quarter) => {
      const { peak, capacity } = figuresIn(timeline, quarter);
      return { at: iso(quarter.from), peak, capacity };
    }),
    hours: periodsIn('hour', timeline, scope.venue).map((hour) => {
      const { entries, exits } = figuresIn(timeline, hour);
      return { at: iso(hour.from), entries, exits };
    }),
    sessions: sessions.map((session) => sessionRecord(session, scope.venue)),
    shownFrom: from > asked.from ? iso(from) : undefined,
  };
}
