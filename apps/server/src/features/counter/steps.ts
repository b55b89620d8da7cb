import type { VenueState } from '../../core/venue-state';
import type { CommitSteps } from '../../core/writer';
import { type ClockWatch, type Jump, LEAST_JUMP_MS } from '../../domain/count/clock-watch';
import { keepCheckpoint } from '../../domain/count/cover';
import { scratchOf } from '../../domain/count/scratch';
import { saveSession } from '../../domain/count/session-records';
import { countSetAt } from '../../domain/count/sessions';
import { saveSilences } from '../../domain/count/silences';
import { repairTimes } from './clock-repair';
import { closeLateDays } from './day-end';
import { isOfferInDoubt, renewOffer } from './offered-exits';
import { isReviewDue, reviewNight } from './pauses';

export function counterSteps(clockWatch: ClockWatch): CommitSteps {
  /** The last setting back of the clock that each venue in memory has been checked against. */
  const checked = new WeakMap<VenueState, Jump | null>();
  return {
    async before(draft) {
      clockWatch.look();
      const { lastSetBack } = clockWatch;
      const isAhead = countSetAt(draft) - draft.now >= LEAST_JUMP_MS;
      if (isAhead || checked.get(draft.state) !== (lastSetBack ?? null)) {
        await repairTimes(draft, lastSetBack);
        checked.set(draft.state, lastSetBack ?? null);
      }
      if (isReviewDue(draft)) await reviewNight(draft);
    },
    async after(draft) {
      const { amended, silences, oldestAt } = scratchOf(draft);
      const { closedAt } = draft.venue;
      if (closedAt !== null && oldestAt < closedAt) await closeLateDays(draft, closedAt);
      for (const session of amended.values()) await saveSession(draft, session);
      if (isOfferInDoubt(draft)) await renewOffer(draft);
      if (isReviewDue(draft)) await reviewNight(draft);
      if (silences.length > 0) await saveSilences(draft);
      keepCheckpoint(draft);
    },
  };
}
