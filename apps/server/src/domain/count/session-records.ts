import type { ListedSession } from '@vqc/models';
import { type VenueClock, venueDay } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { iso } from '../../core/time';
import type { NightColumns, SessionRow } from '../../db/tables';
import { curveStartingAt, followCurve } from '../curve/curve';
import { nightOf } from '../curve/night';
import { forgetSumsFrom } from '../curve/quarters';
import { scratchOf } from './scratch';
import type { EndedSession } from './sessions';

export type RecordedSession = EndedSession & NightColumns;

/** Stores an ended session's totals, with its peak and night worked out afresh from its events. */
export async function saveSession(
  draft: Draft,
  session: Partial<SessionRow> & Pick<EndedSession, 'id' | 'startedAt' | 'endedAt'>,
): Promise<RecordedSession> {
  const trx = await draft.query();
  const { startedAt, endedAt, entries, exits, presentAtEnd, recountedAt, resetBy, amended } =
    session;
  const { settledCurve } = scratchOf(draft);
  const isOwn = settledCurve?.from === startedAt && settledCurve.to <= endedAt;
  const known = isOwn ? settledCurve : curveStartingAt(startedAt);
  const curve = await followCurve(trx, draft.venue.id, known, endedAt);
  const { breaches: _, ...night } = nightOf(curve, 'ended');
  forgetSumsFrom(draft, endedAt);
  draft.setVenue({ historyVersion: draft.venue.historyVersion + 1 });
  const row = await trx
    .updateTable('sessions')
    .set({ endedAt, entries, exits, presentAtEnd, recountedAt, resetBy, amended })
    .set({ peak: curve.peak, ...night })
    .where('id', '=', session.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...row, ...night, endedAt };
}

/** The night is not stored, so that it follows a change of the venue's zone or start of day. */
export function sessionRecord(session: RecordedSession, clock: VenueClock): ListedSession {
  const { id, venueId, entries, exits, peak, presentAtEnd, name, note } = session;
  const { capacity, overCapacityMs, mostOver } = session;
  const night = venueDay(session.openedAt, clock);
  return {
    id,
    venueId,
    startedAt: iso(session.startedAt),
    endedAt: iso(session.endedAt),
    entries,
    exits,
    peak,
    resetBy: session.resetBy ?? '',
    presentAtEnd,
    amended: session.amended === 1,
    name,
    note,
    openedAt: iso(session.openedAt),
    closedAt: iso(session.closedAt),
    night,
    day: night,
    quiet: entries + exits + peak === 0,
    capacity,
    overCapacityMs,
    mostOver,
  };
}
