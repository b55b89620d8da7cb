import type { Draft } from '../../core/draft';
import { prepareToStartFrom } from '../../domain/count/corrections';
import { noteRewrite } from '../../domain/count/ledger';
import { type RecordedSession, saveSession } from '../../domain/count/session-records';
import { startSession } from '../../domain/count/sessions';
import { readStretch } from '../../domain/count/stretch';
import { lastRecountIn } from '../../domain/curve/look-ups';
import { lineAfterReset } from '../../domain/line/settings';
import { NO_SHARE, type Share, sharesSince } from './door-shares';
import { renewOffer } from './offered-exits';

async function lastRecountBefore({ commit, venue }: Draft, at: number): Promise<number | null> {
  if (venue.recountedAt === null || venue.recountedAt < at) return venue.recountedAt;
  return lastRecountIn(commit.trx, { venueId: venue.id, from: venue.sessionStartedAt, to: at });
}

/** Gives the session that has just started all that has happened since its start. */
async function handOver(draft: Draft, endedId: string): Promise<void> {
  const { trx } = draft.commit;
  const { id, sessionId, sessionStartedAt, lastNumber } = draft.venue;
  await trx
    .updateTable('events')
    .set({ sessionId })
    .where('venueId', '=', id)
    .where('at', '>=', sessionStartedAt)
    .execute();
  const joined = await trx
    .selectFrom('tickets')
    .selectAll()
    .where('sessionId', '=', endedId)
    .where('joinedAt', '>', sessionStartedAt)
    .execute();
  await draft.changeTickets(joined, { sessionId });
  draft.setLine({ ...lineAfterReset(draft.state), ...(joined.length > 0 && { lastNumber }) });
}

/** Ends the running session at a time after its start. What was counted since begins the next, from 0. */
export async function endSession(
  draft: Draft,
  endedAt: number,
  resetBy: string | null,
): Promise<RecordedSession> {
  const since = await readStretch(draft, { at: endedAt - 1 });
  await prepareToStartFrom(draft, since, 0);
  noteRewrite(draft, endedAt, false);
  const shares = await sharesSince(draft.commit.trx, draft.venue.id, endedAt);
  const total = (figure: keyof Share): number =>
    [...shares.values()].reduce((sum, share) => sum + share[figure], 0);

  const { venue, counter, doors } = draft.state;
  const isRecountedSince = since.to < Infinity;
  const session = await saveSession(draft, {
    id: venue.sessionId,
    startedAt: venue.sessionStartedAt,
    endedAt,
    entries: counter.entries - total('entries'),
    exits: counter.exits - total('exits'),
    presentAtEnd: Math.max(0, since.level),
    recountedAt: await lastRecountBefore(draft, endedAt),
    resetBy,
  });
  const present = isRecountedSince ? counter.present : counter.present - since.level;
  draft.setCounter(present, total('entries'), total('exits'));
  draft.setVenue({
    ...(await startSession(draft.commit.trx, venue.id, endedAt)),
    recountedAt: isRecountedSince ? venue.recountedAt : null,
  });
  await handOver(draft, session.id);

  for (const door of doors.values()) {
    const share = shares.get(door.deviceId) ?? NO_SHARE;
    if (door.entries + door.exits > 0) draft.putDoor({ ...door, ...share });
  }
  await renewOffer(draft);
  return session;
}
