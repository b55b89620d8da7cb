import type { SessionReport } from '@vqc/models';
import { drawnLevel } from '@vqc/rules';
import { LRUCache } from 'lru-cache';
import { notFound, planLimit } from '../../core/refusals';
import type { SessionRow } from '../../db/tables';
import { UNSETTLED_MS } from '../../domain/curve/curve';
import type { Capacities } from './capacities';
import { endOfNow, horizon, type Scope } from './range';
import { firstEntryAt, toListed } from './sessions';
import { copyTimeline, startTimeline, type Timeline, walk } from './timeline';

export interface WalkedSession {
  row: SessionRow & { firstEntryAt: number };
  session: SessionReport['session'];
  line: Timeline;
}

const EVENTS_WORTH_KEEPING = 50_000;

/** For venues that never reset: the settled part of a long walk, to be taken up where it stopped. */
const longWalks = new LRUCache<string, { historyVersion: number; line: Timeline }>({
  maxSize: 500_000,
  sizeCalculation: ({ line }) => line.quarters.length,
});

async function walkWhole(scope: Scope, row: SessionRow, capacities: Capacities): Promise<Timeline> {
  const { historyVersion } = scope.venue;
  const end = row.endedAt ?? endOfNow(scope);
  const kept = longWalks.get(row.id);
  const line =
    kept?.historyVersion === historyVersion
      ? copyTimeline(kept.line)
      : startTimeline(row.startedAt, 0, capacities);
  await walk(scope, line, Math.min(end, scope.now - UNSETTLED_MS), capacities);
  if (line.events >= EVENTS_WORTH_KEEPING)
    longWalks.set(row.id, { historyVersion, line: copyTimeline(line) });
  return walk(scope, line, end, capacities);
}

/** A session of this venue that the plan shows, ended or running. */
export async function findSession(scope: Scope, sessionId: string): Promise<WalkedSession['row']> {
  const row = await scope.db
    .selectFrom('sessions')
    .selectAll()
    .select(firstEntryAt)
    .where('id', '=', sessionId)
    .where('venueId', '=', scope.venue.id)
    .executeTakeFirst();
  if (!row) throw notFound('Session');
  if (row.endedAt !== null && row.endedAt < horizon(scope)) throw planLimit('history');
  return row;
}

export async function walkSession(
  scope: Scope,
  sessionId: string,
  capacities: Capacities,
): Promise<WalkedSession> {
  const row = await findSession(scope, sessionId);
  const line = await walkWhole(scope, row, capacities);
  const listed = toListed({ ...row, endedAt: row.endedAt ?? line.at }, scope);
  if (row.endedAt !== null) return { row, line, session: listed };

  const doors = [...line.doors.values()];
  const sofar = {
    entries: doors.reduce((sum, door) => sum + door.entries, 0),
    exits: doors.reduce((sum, door) => sum + door.exits, 0),
    peak: line.peak,
    presentAtEnd: drawnLevel(line.level),
  };
  return { row, line, session: { ...listed, ...sofar, endedAt: null, resetBy: null } };
}
