import type { SessionRecord } from '@vqc/models';
import type { Draft } from '../../core/draft';
import { iso } from '../../core/time';
import type { SessionRow } from '../../db/tables';
import { curveStartingAt, followCurve } from '../curve/curve';
import { scratchOf } from './scratch';
import type { EndedSession } from './sessions';

/** Stores an ended session's totals, with its peak worked out afresh from its events. */
export async function saveSession(
  draft: Draft,
  id: string,
  session: Omit<Partial<SessionRow>, 'id'> & Pick<EndedSession, 'startedAt' | 'endedAt'>,
): Promise<EndedSession> {
  const trx = await draft.query();
  const { startedAt, endedAt, entries, exits, presentAtEnd, recountedAt, resetBy, amended } =
    session;
  const { settledCurve } = scratchOf(draft);
  const known = settledCurve?.from === startedAt ? settledCurve : curveStartingAt(startedAt);
  const { peak } = await followCurve(trx, draft.venue.id, known, endedAt);
  draft.setVenue({ historyVersion: draft.venue.historyVersion + 1 });
  const row = await trx
    .updateTable('sessions')
    .set({ endedAt, entries, exits, peak, presentAtEnd, recountedAt, resetBy, amended })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...row, endedAt };
}

export async function saveAmendments(draft: Draft): Promise<void> {
  for (const session of scratchOf(draft).amended.values())
    await saveSession(draft, session.id, session);
}

export function sessionView(session: EndedSession): SessionRecord {
  const { id, venueId, entries, exits, peak, presentAtEnd, name, note } = session;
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
  };
}
