import { randomUUID } from 'node:crypto';
import type { SelectQueryBuilder } from 'kysely';
import type { Draft } from '../../core/draft';
import type { Db, SessionRow, Tables, VenueRow } from '../../db/tables';
import { scratchOf } from './scratch';

export type EndedSession = SessionRow & { endedAt: number };

type SessionStart = Pick<
  VenueRow,
  'sessionId' | 'sessionStartedAt' | 'recountedAt' | 'lastRefusedAt' | 'offeredExits'
>;

/** Stores a running session, and returns what its venue must then hold. */
export async function startSession(trx: Db, venueId: string, at: number): Promise<SessionStart> {
  const id = randomUUID();
  await trx
    .insertInto('sessions')
    .values({
      id,
      venueId,
      startedAt: at,
      entries: 0,
      exits: 0,
      peak: 0,
      presentAtEnd: 0,
      amended: 0,
    })
    .execute();
  return {
    sessionId: id,
    sessionStartedAt: at,
    recountedAt: null,
    lastRefusedAt: null,
    offeredExits: 0,
  };
}

function sessionsOf(db: Db, venueId: string): SelectQueryBuilder<Tables, 'sessions', SessionRow> {
  return db.selectFrom('sessions').selectAll().where('venueId', '=', venueId).limit(1);
}

/** The last session to have started at or before a time. */
export function sessionStartedBy(
  db: Db,
  venueId: string,
  at: number,
): Promise<SessionRow | undefined> {
  const earlier = sessionsOf(db, venueId).where('startedAt', '<=', at);
  return earlier.orderBy('startedAt', 'desc').executeTakeFirst();
}

/**
 * The ended session that a time before the running one falls in. The first session stretches back
 * to take in anything earlier; if that is the running one, there is nothing to return.
 */
export async function endedSessionAt(draft: Draft, at: number): Promise<EndedSession | undefined> {
  for (const session of scratchOf(draft).amended.values()) {
    if (session.startedAt <= at && at < session.endedAt) return session;
  }
  const { trx } = draft.commit;
  const row =
    (await sessionStartedBy(trx, draft.venue.id, at)) ??
    (await sessionsOf(trx, draft.venue.id).orderBy('startedAt').executeTakeFirstOrThrow());

  const startedAt = Math.min(row.startedAt, at);
  if (startedAt < row.startedAt) {
    await trx.updateTable('sessions').set({ startedAt }).where('id', '=', row.id).execute();
  }
  const { endedAt } = row;
  if (endedAt !== null)
    return { ...row, ...scratchOf(draft).amended.get(row.id), startedAt, endedAt };
  draft.setVenue({ sessionStartedAt: startedAt });
  return undefined;
}
