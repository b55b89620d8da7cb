import { DAY_MS } from '@vqc/models/limits';
import { NIGHT_PAUSE_MS } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import type { DoorRow } from '../../db/tables';
import { LEAST_JUMP_MS } from '../../domain/count/clock-watch';
import { signOff } from '../../domain/count/doors';
import { isDoorSilent } from '../../domain/count/silences';
import { endSession } from './end-session';
import { endOfLastGap, eventTime } from './moments';

/** A venue that has counted for this long since a pause has answered by carrying on. */
const ASKED_FOR_MS = DAY_MS;

export const FURTHEST_REVIEW_MS = NIGHT_PAUSE_MS + LEAST_JUMP_MS;

export function isReviewDue({ venue: { reviewAt }, now }: Draft): boolean {
  return reviewAt !== null && (reviewAt <= now || reviewAt > now + FURTHEST_REVIEW_MS);
}

/** When the session's latest pause began, unless that one has been answered. */
async function findPause(draft: Draft): Promise<number | null> {
  const { sessionStartedAt, pauseKeptAt } = draft.venue;
  const resumedAt = await endOfLastGap((at) => eventTime(draft, '>', at), {
    from: Math.max(sessionStartedAt, draft.now - ASKED_FOR_MS),
    to: draft.now,
    gapMs: NIGHT_PAUSE_MS,
  });
  if (resumedAt === null) return null;
  const pausedAt = await eventTime(draft, '<', resumedAt);
  const isOpen = pausedAt >= sessionStartedAt && pausedAt + NIGHT_PAUSE_MS > (pauseKeptAt ?? 0);
  return isOpen ? pausedAt : null;
}

/**
 * A door is last night's once neither it nor any press has been heard for a pause. One whose pass
 * runs out stops then, unless it is silent and so may still hold presses.
 */
function countsUntil({ state, now }: Draft, door: DoorRow, lastPressAt: number): number {
  const passEndsAt = state.members.get(door.userId ?? '')?.expiresAt ?? Infinity;
  const nightEndsAt = Math.max(door.lastContactAt, lastPressAt) + NIGHT_PAUSE_MS;
  const endedInSilence = passEndsAt <= now && isDoorSilent(door, passEndsAt);
  return endedInSilence ? nightEndsAt : Math.min(nightEndsAt, passEndsAt);
}

/** Works out what time alone changes: whether to ask about a new night, and which doors have gone. */
export async function reviewNight(draft: Draft): Promise<void> {
  const lastPressAt = await eventTime(draft, '<');
  const times = [lastPressAt + NIGHT_PAUSE_MS];
  for (const door of draft.state.doors.values()) {
    if (!door.counting) continue;
    const until = countsUntil(draft, door, lastPressAt);
    if (until <= draft.now) signOff(draft, door);
    times.push(until);
  }
  const ahead = times.filter((time) => time > draft.now);
  const reviewAt = ahead.length > 0 ? Math.min(...ahead, draft.now + NIGHT_PAUSE_MS) : null;
  draft.setVenue({ reviewAt, pausedAt: await findPause(draft) });
}

/** The first door to answer answers for all. */
export async function answerPause(draft: Draft, userId: string, startAnew: boolean): Promise<void> {
  const { pausedAt } = draft.venue;
  if (pausedAt === null) return;
  if (!startAnew) return draft.setVenue({ pausedAt: null, pauseKeptAt: draft.now });
  const resumedAt = Math.min(draft.now, await eventTime(draft, '>', pausedAt));
  await endSession(draft, pausedAt + 1, userId);
  draft.setVenue({ lastNightUntil: Math.round((pausedAt + resumedAt) / 2) });
}
