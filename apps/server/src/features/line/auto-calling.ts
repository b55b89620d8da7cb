import { MAX_TICKETS_AT_ONCE } from '@vqc/models/limits';
import { thoseWhoFit } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { isDoorSilent } from '../../domain/count/doors';
import { callNext, roomIn } from './calling';

/** With room for thousands, automatic calling rests between rounds so that presses get through. */
const ROUND = { groups: 50, restMs: 250 };

/** Calls for as long as a whole group, or all who remain, fit in a count that can be trusted. */
export async function callAutomatically(draft: Draft): Promise<void> {
  const { state, venue, now } = draft;
  if (!venue.autoCall || venue.autoCallPausedUntil !== null) return;
  if ([...state.doors.values()].some((door) => isDoorSilent(door, now))) return;
  const groups = Math.min(ROUND.groups, Math.floor(MAX_TICKETS_AT_ONCE / venue.groupSize));
  for (let called = 0; called < groups; called += 1) {
    const group = state.line.slice(0, venue.groupSize);
    if (group.length === 0 || thoseWhoFit(group, roomIn(state)).length < group.length) return;
    await callNext(draft);
  }
  draft.setVenue({ autoCallPausedUntil: now + ROUND.restMs });
}
