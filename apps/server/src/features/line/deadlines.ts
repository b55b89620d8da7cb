import { DAY_MS } from '@vqc/models/limits';
import { CALL_PAUSE_MS, callsInEstimate } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { callTimesOf } from '../../domain/line/views';
import { expire } from './endings';

const LONGEST_WAIT_MS = DAY_MS;

/** Runs before any command, so that none can act on a ticket whose time is up. */
export async function passDeadlines(draft: Draft): Promise<void> {
  const { venue, now } = draft;
  const { line } = draft.state;
  if (venue.dueAt === null || venue.dueAt > now) return;

  const overdue = line.called().filter((ticket) => Number(ticket.expiresAt) <= now);
  await expire(draft, overdue, 'window');
  const stale = line.slice(0).filter((ticket) => ticket.joinedAt + LONGEST_WAIT_MS <= now);
  await expire(draft, stale, 'day');

  const callTimes = JSON.stringify(callsInEstimate(callTimesOf(venue), now));
  if (callTimes !== venue.callTimes) draft.setLine({ callTimes });
  const paused = Number(venue.autoCallPausedUntil) > now;
  draft.setVenue({ autoCallPausedUntil: paused ? venue.autoCallPausedUntil : null });
}

/** Stores the earliest deadline, which is how any process knows when to come back. */
export function noteNextDeadline(draft: Draft): void {
  if (!draft.venueChanged) return;
  const { venue, line } = draft.state;
  let dueAt = Math.min(
    (line.slice(0, 1)[0]?.joinedAt ?? Infinity) + LONGEST_WAIT_MS,
    (callTimesOf(venue).at(-1) ?? Infinity) + CALL_PAUSE_MS + 1,
    venue.autoCallPausedUntil ?? Infinity,
  );
  for (const ticket of line.called()) dueAt = Math.min(dueAt, Number(ticket.expiresAt));
  draft.setVenue({ dueAt: dueAt === Infinity ? null : dueAt });
}
