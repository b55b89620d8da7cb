import { randomUUID } from 'node:crypto';
import { NIGHT_PAUSE_MS, type Tally } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { venueRows } from '../../db/queries';
import type { CounterColumns, Db, SessionRow } from '../../db/tables';
import { sessionStartedBy } from '../curve/look-ups';
import { forgetSumsFrom } from '../curve/quarters';
import { scratchOf } from './scratch';

export type EndedSession = SessionRow & { endedAt: number };

const NEW_SESSION = { recountedAt: null, pausedAt: null, pauseKeptAt: null, lastNightUntil: null };

type SessionStart = Pick<
  CounterColumns,
  'sessionId' | 'sessionStartedAt' | keyof typeof NEW_SESSION
>;

/** The counter's columns of a new venue, besides those of its first session. */
export const NEW_COUNTER: Omit<CounterColumns, keyof SessionStart> = {
  lastRefusedAt: null,
  offeredExits: 0,
  offeredPastExits: 0,
  offeredSince: null,
  reviewAt: null,
  closedAt: null,
  closesAt: null,
  historyVersion: 0,
};

/** When the count was last set outright, by a reset or a recount. */
export function countSetAt({ venue }: Pick<Draft, 'venue'>): number {
  return venue.recountedAt ?? venue.sessionStartedAt;
}

/** The time for what is done now. A reset or recount can be dated a moment ahead of the clock. */
export function ledgerNow(draft: Draft): number {
  return Math.max(draft.now, countSetAt(draft));
}

export function tallyOf(draft: Draft, ended: EndedSession | undefined): Tally {
  if (ended) return { ...ended, present: ended.presentAtEnd };
  const { present, entries, exits } = draft.state.counter;
  return { present, entries, exits, recountedAt: draft.venue.recountedAt };
}

export function reviewBy(draft: Draft, at: number): void {
  if (at < (draft.venue.reviewAt ?? Infinity)) draft.setVenue({ reviewAt: at });
}

/** For each event of the running session. A late one may start a pause, or fill one. */
export function notePressTime(draft: Draft, at: number): void {
  const scratch = scratchOf(draft);
  scratch.oldestAt = Math.min(at, scratch.oldestAt);
  const { pausedAt } = draft.venue;
  const isInPause = pausedAt !== null && at < pausedAt + NIGHT_PAUSE_MS;
  reviewBy(draft, isInPause ? draft.now : at + NIGHT_PAUSE_MS);
}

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
  return { sessionId: id, sessionStartedAt: at, ...NEW_SESSION };
}

/**
 * The ended session that a time before the running one falls in. The first session stretches back
 * to take in anything earlier; if that is the running one, there is nothing to return.
 */
async function endedSessionAt(draft: Draft, at: number): Promise<EndedSession | undefined> {
  for (const session of scratchOf(draft).amended.values()) {
    if (session.startedAt <= at && at < session.endedAt) return session;
  }
  const { trx } = draft.commit;
  const sessions = venueRows(trx, 'sessions', draft.venue.id).selectAll();
  const row =
    (await sessionStartedBy(trx, draft.venue.id, at)) ??
    (await sessions.orderBy('startedAt').limit(1).executeTakeFirstOrThrow());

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

/** Last night was ended at its last known press, and a door that was offline has a later one. */
async function lengthenLastNight(draft: Draft, endedAt: number): Promise<EndedSession | undefined> {
  const { sessionId, sessionStartedAt } = draft.venue;
  const before = await endedSessionAt(draft, sessionStartedAt - 1);
  if (!before) return undefined;
  const lastNight = { ...before, endedAt };
  scratchOf(draft).amended.set(lastNight.id, lastNight);
  const { trx } = draft.commit;
  await trx
    .updateTable('sessions')
    .set({ startedAt: endedAt })
    .where('id', '=', sessionId)
    .execute();
  draft.setVenue({ sessionStartedAt: endedAt });
  forgetSumsFrom(draft, sessionStartedAt);
  return lastNight;
}

/** The ended session that something done at a time belongs to. Nothing means the running one. */
export function sessionAt(draft: Draft, at: number): Promise<EndedSession | undefined> | undefined {
  const { sessionStartedAt, lastNightUntil } = draft.venue;
  if (at < sessionStartedAt) return endedSessionAt(draft, at);
  return at < (lastNightUntil ?? at) ? lengthenLastNight(draft, at + 1) : undefined;
}
