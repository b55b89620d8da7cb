import { v7 as newId } from 'uuid';
import type { Draft } from '../../core/draft';
import { refused } from '../../core/refusals';
import { isDoorSilent } from '../../domain/count/doors';
import { countSetAt, logEvent } from '../../domain/count/ledger';
import { saveSession } from '../../domain/count/session-records';
import { type EndedSession, startSession } from '../../domain/count/sessions';

/** Now, or just after everything already counted, so that times alone tell before from after. */
async function boundary(draft: Draft): Promise<number> {
  const trx = await draft.query();
  const newest = await trx
    .selectFrom('events')
    .select('at')
    .where('venueId', '=', draft.venue.id)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return Math.max(draft.now, countSetAt(draft) + 1, (newest?.at ?? 0) + 1);
}

export async function recount(
  draft: Draft,
  author: { userId: string; deviceId: string },
  present: number,
): Promise<void> {
  const at = await boundary(draft);
  const before = draft.state.counter;
  draft.setCounter(present, before.entries, before.exits);
  logEvent(
    draft,
    { ...author, id: newId(), at },
    { kind: 'recount', delta: present - before.present },
  );
  draft.setVenue({ recountedAt: at, lastRefusedAt: null, offeredExits: 0 });
}

export async function reset(
  draft: Draft,
  userId: string,
  sessionId?: string,
): Promise<EndedSession> {
  const { venue, counter, doors, line } = draft.state;
  if (sessionId && sessionId.toLowerCase() !== venue.sessionId) {
    throw refused('session_ended', 'Another door has already reset this session');
  }

  const endedAt = await boundary(draft);
  const session = await saveSession(draft, venue.sessionId, {
    startedAt: venue.sessionStartedAt,
    endedAt,
    entries: counter.entries,
    exits: counter.exits,
    presentAtEnd: counter.present,
    recountedAt: venue.recountedAt,
    resetBy: userId,
  });
  draft.setCounter(0, 0, 0);
  draft.setVenue({
    ...(await startSession(draft.commit.trx, venue.id, endedAt)),
    autoCall: 0,
    lastNumber: 0,
    lastGroupNo: line.called().reduce((last, ticket) => Math.max(last, ticket.groupNo ?? 0), 0),
  });

  for (const door of [...doors.values()]) {
    if (!door.counting && !door.entries && !door.exits) continue;
    // A silent door may still be counting into the new session, so its notice stays.
    draft.putDoor({
      ...door,
      entries: 0,
      exits: 0,
      counting: isDoorSilent(door, draft.now) ? 1 : 0,
    });
  }
  return session;
}
