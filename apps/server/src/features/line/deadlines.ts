import { DAY_MS } from '@vqc/models/limits';
import { roundsLapseAt } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import type { TicketRow } from '../../db/tables';
import { callRoundsOf } from '../../domain/line/views';
import { mustWaitForRoom, waitByDoor } from './at-door';
import { expire } from './endings';
import { windowClock } from './hold';

const LONGEST_WAIT_MS = DAY_MS;

/** The called tickets whose time is not running: by the door, or on hold. */
function withoutDeadline({ venue, state }: Draft): TicketRow[] {
  return state.line.called().filter(({ expiresAt }) => venue.heldAt !== null || expiresAt === null);
}

async function closeWindows(draft: Draft): Promise<void> {
  const { state } = draft;
  const isOverdue = ({ expiresAt }: TicketRow): boolean =>
    expiresAt !== null && expiresAt <= windowClock(draft);
  // A party by the door is not at fault if others have taken the room that it was offered.
  const shutOut = [...state.line.atDoor].filter((ticket) => mustWaitForRoom(state, ticket));
  await waitByDoor(draft, shutOut.filter(isOverdue));
  await expire(draft, state.line.called().filter(isOverdue), 'window');
}

/** Runs before any command, so that none can act on a ticket whose time is up. */
export async function passDeadlines(draft: Draft): Promise<void> {
  const { venue, now } = draft;
  const { line } = draft.state;
  if (venue.dueAt === null || venue.dueAt > now) return;

  await closeWindows(draft);
  const isStale = (ticket: TicketRow): boolean => ticket.joinedAt + LONGEST_WAIT_MS <= now;
  if (line.slice(0, 1).some(isStale)) await expire(draft, line.slice(0).filter(isStale), 'day');
  await expire(draft, withoutDeadline(draft).filter(isStale), 'day');

  if (roundsLapseAt(callRoundsOf(venue)) <= now) draft.setLine({ callRounds: '[]' });
  const paused = Number(venue.autoCallPausedUntil) > now;
  draft.setVenue({ autoCallPausedUntil: paused ? venue.autoCallPausedUntil : null });
}

/** Stores the earliest deadline, which is how any process knows when to come back. */
export function noteNextDeadline(draft: Draft): void {
  if (!draft.venueChanged) return;
  const { venue, line } = draft.state;
  let dueAt = Math.min(
    (line.slice(0, 1)[0]?.joinedAt ?? Infinity) + LONGEST_WAIT_MS,
    roundsLapseAt(callRoundsOf(venue)),
    venue.autoCallPausedUntil ?? Infinity,
  );
  for (const { joinedAt } of withoutDeadline(draft))
    dueAt = Math.min(dueAt, joinedAt + LONGEST_WAIT_MS);
  if (venue.heldAt === null) {
    for (const { expiresAt } of line.called()) dueAt = Math.min(dueAt, expiresAt ?? Infinity);
    for (const { lateUntil } of line.late(draft.now)) dueAt = Math.min(dueAt, Number(lateUntil));
  }
  draft.setVenue({ dueAt: dueAt === Infinity ? null : dueAt });
}
