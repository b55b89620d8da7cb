import { venueDay } from '@vqc/rules';
import type { Draft } from '../core/draft';
import type { CommitSteps } from '../core/writer';
import type { VenueRow } from '../db/tables';
import type { Context } from '../domain/context';
import { LEAST_JUMP_MS } from '../domain/count/clock-watch';
import { dayStart } from '../domain/curve/clock';
import { closeCount, nextDayStart } from '../features/counter/day-end';
import { endedStretch, finishClearing, startEndingLine } from '../features/line/clearing';

const SETTINGS = ['dailyClose', 'timeZone', 'dayStartHour'] as const;

/** A close stays due until the last of its line has ended, which may take many commits. */
function isUnderWay({ closedAt, closesAt }: VenueRow): boolean {
  return closedAt !== null && closesAt !== null && closedAt >= closesAt;
}

function schedule(draft: Draft, closedAt: number | null): void {
  const closesAt = draft.venue.dailyClose ? nextDayStart(draft, draft.now) : null;
  draft.setVenue({ closedAt, closesAt });
}

async function close(draft: Draft, at: number): Promise<void> {
  const { rest } = await startEndingLine(draft);
  await closeCount(draft, at);
  // If the server was down for days, those had no presses and are closed too.
  const closedAt = Math.max(at, dayStart(venueDay(draft.now, draft.venue), draft.venue));
  if (rest) draft.setVenue({ closedAt });
  else schedule(draft, closedAt);
}

/** It runs under the venue's lock before any command, so it happens once, and none sees last night. */
export function dailyCloseSteps(): CommitSteps {
  const atStart = new WeakMap<Draft, VenueRow>();
  return {
    async before(draft) {
      const { venue, now } = draft;
      atStart.set(draft, venue);
      if (!venue.dailyClose) return;
      const closesAt = venue.closesAt ?? nextDayStart(draft, venue.createdAt);
      const isClockPutBack = (venue.closedAt ?? now) - now >= LEAST_JUMP_MS;
      if (closesAt <= now && !isUnderWay(venue)) await close(draft, closesAt);
      else if (venue.closesAt === null || isClockPutBack) schedule(draft, null);
    },
    async after(draft) {
      const before = atStart.get(draft);
      if (SETTINGS.some((name) => draft.venue[name] !== before?.[name])) schedule(draft, null);
    },
  };
}

/** Closes the venues where nobody has done anything since their hour, and ends their long lines. */
export async function closeDueDays({ db, writer, now }: Context): Promise<void> {
  const due = await db
    .selectFrom('venues')
    .select('id')
    .where('dailyClose', '=', 1)
    .where((venue) => venue('closesAt', 'is', null).or('closesAt', '<=', now()))
    .execute();
  // One by one, since many venues share an hour and other doors are still counting.
  for (const { id } of due) {
    const venue = await writer.run(id, (draft) => draft.venue);
    if (!isUnderWay(venue)) continue;
    await finishClearing(writer, id, { ended: 0, rest: endedStretch(venue) });
    await writer.run(id, (draft) => schedule(draft, draft.venue.closedAt));
  }
}
