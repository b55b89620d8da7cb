import type { ReportedSession } from '@vqc/models';
import { NIGHT_PAUSE_MS } from '@vqc/rules';
import { LRUCache } from 'lru-cache';
import type { SessionRow } from '../../db/tables';
import { sessionRecord } from '../../domain/count/session-records';
import { type Curve, curveStartingAt, followCurve, UNSETTLED_MS } from '../../domain/curve/curve';
import type { TimeRange } from '../../domain/curve/event-pages';
import { type Night, nightOf } from '../../domain/curve/night';
import { drawnLevel, isTurn } from '../../domain/curve/walk';
import { addToLog, type DoorLog, emptyLog, LOGGED_COLUMNS, logWaiting } from './door-log';
import { type LineHistory, readLine } from './line-report';
import { endOfNow, horizon, type Scope } from './range';
import { findSession } from './sessions';
import { partOf, quartersAround, readTimeline, type Timeline } from './timeline';

interface Walk {
  curve: Curve;
  log: DoorLog;
}

/** A session, ended or running, with all that its events and tickets say. */
export interface WalkedSession extends Walk {
  row: SessionRow;
  session: ReportedSession;
  night: Night;
  /** As far as the plan shows it. */
  timeline: Timeline;
  line: LineHistory;
}

const EVENTS_WORTH_KEEPING = 2000;

/** The settled part of a long walk, to be taken up where it stopped. */
const longWalks = new LRUCache<string, Walk & { historyVersion: number }>({ max: 200 });

async function walkOn(scope: Scope, known: Walk, to: number, waits: TimeRange[]): Promise<Walk> {
  if (to <= known.curve.to) return known;
  const log = structuredClone(known.log);
  const ahead = waits.toReversed();
  const curve = await followCurve(scope.db, scope.venue.id, known.curve, to, {
    columns: LOGGED_COLUMNS,
    signal: scope.signal,
    see(step, before) {
      logWaiting(log, ahead, step.at, before);
      if (!isTurn(step)) addToLog(log, step);
    },
  });
  return { curve, log };
}

async function walkWhole(scope: Scope, row: SessionRow, waits: TimeRange[]): Promise<Walk> {
  const { historyVersion } = scope.venue;
  const end = row.endedAt ?? endOfNow(scope);
  const settledTo = Math.min(end, scope.now - UNSETTLED_MS);
  const kept = longWalks.get(row.id);
  const known =
    kept?.historyVersion === historyVersion && kept.curve.to <= settledTo
      ? kept
      : { curve: curveStartingAt(row.startedAt), log: emptyLog(row.startedAt) };
  const settled = await walkOn(scope, known, settledTo, waits);
  if (settled.log.events >= EVENTS_WORTH_KEEPING)
    longWalks.set(row.id, { ...settled, historyVersion });

  const { curve, log: untilLastStep } = await walkOn(scope, settled, end, waits);
  const log = { ...untilLastStep, waited: { ...untilLastStep.waited } };
  logWaiting(log, waits.toReversed(), end, curve);
  return { curve, log };
}

function runningView(scope: Scope, row: SessionRow, walk: Walk, night: Night): ReportedSession {
  const { curve, log } = walk;
  const shifts = [...log.shifts.values()].flat();
  const sofar = {
    entries: shifts.reduce((sum, shift) => sum + shift.entries, 0),
    exits: shifts.reduce((sum, shift) => sum + shift.exits, 0),
    peak: curve.peak,
    presentAtEnd: drawnLevel(curve.level),
  };
  const record = sessionRecord({ ...row, ...night, ...sofar, endedAt: curve.to }, scope.venue);
  return {
    ...record,
    endedAt: null,
    resetBy: null,
    openedAt: curve.spells.length > 0 ? record.openedAt : null,
    closedAt: curve.to - night.closedAt >= NIGHT_PAUSE_MS ? record.closedAt : null,
  };
}

export async function walkSession(scope: Scope, sessionId: string): Promise<WalkedSession> {
  const row = await findSession(scope, sessionId);
  const { endedAt } = row;
  const line = await readLine(scope, sessionId);
  const walk = await walkWhole(scope, row, line.waits);
  const night = nightOf(walk.curve, endedAt === null ? 'running' : 'ended');
  const session =
    endedAt === null
      ? runningView(scope, row, walk, night)
      : sessionRecord({ ...row, ...night, endedAt }, scope.venue);
  const shown = quartersAround(Math.max(row.startedAt, horizon(scope)), walk.curve.to);
  const timeline = partOf(await readTimeline(scope, shown), row);
  return { ...walk, row, session, night, timeline, line };
}
