import { MAX_TICKETS_AT_ONCE } from '@vqc/models/limits';
import { handful, neverFits, peopleIn, thoseToCall } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import type { TicketRow } from '../../db/tables';
import { silentDoors } from '../../domain/count/silences';
import { measuredLimits, plainLimits } from './auto-call-limits';
import { callInTurn, callTickets } from './calling';

/** With room for thousands, automatic calling rests between rounds so that presses get through. */
const ROUND = { groups: 50, restMs: 250 };

/** The next group, without the parties that never fit. */
function nextGroup({ state, venue, now }: Draft): TicketRow[] {
  for (let count = venue.groupSize; ; count *= 2) {
    const front = state.line.callable(now, count);
    const group = front.filter((party) => !neverFits(party, venue.maxCapacity));
    const isAll = front.length < count || count >= MAX_TICKETS_AT_ONCE;
    if (isAll || group.length >= venue.groupSize) return group.slice(0, venue.groupSize);
  }
}

async function thoseWithRoom(draft: Draft, group: TicketRow[]): Promise<TicketRow[]> {
  const { state, venue } = draft;
  const fitting = thoseToCall(group, plainLimits(draft));
  const mayCallMore = venue.callAhead === 1 && fitting.length < group.length;
  const mayCrowdDoors =
    fitting.length > 0 &&
    state.line.calledPeople + peopleIn(fitting) > handful(venue.arrivalWindowMin);
  return mayCallMore || mayCrowdDoors ? thoseToCall(group, await measuredLimits(draft)) : fitting;
}

/** Calls for as long as the venue and its doors have room, by a count that can be trusted. */
export async function callAutomatically(draft: Draft): Promise<void> {
  const { state, venue, now } = draft;
  if (!venue.autoCall || venue.autoCallPausedUntil !== null || state.line.waiting === 0) return;
  const groups = Math.min(ROUND.groups, Math.floor(MAX_TICKETS_AT_ONCE / venue.groupSize));
  for (let called = 0; called < groups; called += 1) {
    const group = nextGroup(draft);
    const tickets = await thoseWithRoom(draft, group);
    if (tickets.length === 0 || silentDoors(state, now).length > 0) return;
    // The plain estimate times whole groups, so parts of groups count once in each group's worth.
    const isGroup =
      tickets.length === group.length || tickets.some(({ seq }) => seq % venue.groupSize === 0);
    await (isGroup ? callInTurn : callTickets)(draft, tickets);
  }
  draft.setVenue({ autoCallPausedUntil: now + ROUND.restMs });
}
