import type { ListedSession, Metric, SessionSummary } from '@vqc/models';

/** Of equals, the newest. */
export function highest(sessions: ListedSession[], metric: Metric): ListedSession {
  return sessions.reduce((best, session) => (session[metric] >= best[metric] ? session : best));
}

/** Among peaks, a night over capacity comes before a higher one that had the room. */
export function shownIn(sessions: ListedSession[], metric: Metric): ListedSession {
  const over = sessions.filter(({ mostOver }) => metric === 'peak' && mostOver > 0);
  return highest(over.length > 0 ? over : sessions, metric);
}

/** The bar that stands for a session, or -1 if it is not in the graph's range. */
export function barOf(session: ListedSession, { bars }: SessionSummary): number {
  const own = bars.findIndex(({ sessions }) => sessions.some(({ id }) => id === session.id));
  return own >= 0 ? own : bars.findIndex(({ lastEndedAt }) => lastEndedAt >= session.endedAt);
}
