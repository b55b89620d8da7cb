import { MAX_TICKETS_AT_ONCE, MINUTE_MS } from '@vqc/models/limits';
import { callsInEstimate, roomLeft, thoseWhoFit } from '@vqc/rules';
import { isDoorSilent } from '../counter/doors';
import type { TicketRow } from '../db/tables';
import { refused } from '../errors';
import type { VenueState } from '../venues/state';
import type { Draft } from '../writer/draft';
import { callTimesOf } from './views';

/** With room for thousands, automatic calling rests between rounds so that presses get through. */
const ROUND = { groups: 50, restMs: 250 };

function roomIn({ venue, counter, line }: VenueState): number {
  return roomLeft(venue.maxCapacity, counter.present, line.calledPeople);
}

/** Calls tickets as one new group. Their deadline is fixed here. */
export function callTickets(draft: Draft, tickets: TicketRow[]): Promise<TicketRow[]> {
  const groupNo = draft.venue.lastGroupNo + 1;
  draft.setVenue({ lastGroupNo: groupNo });
  return draft.changeTickets(tickets, {
    status: 'called',
    groupNo,
    calledAt: draft.now,
    expiresAt: draft.now + draft.venue.arrivalWindowMin * MINUTE_MS,
    endedAt: null,
    expiryCause: null,
  });
}

export function callNext(draft: Draft, onlyThoseWhoFit = false): Promise<TicketRow[]> {
  const { state, venue, now } = draft;
  if (state.line.waiting === 0) throw refused('line_empty', 'Nobody is waiting');
  const room = Math.max(0, roomIn(state));
  const tickets = onlyThoseWhoFit
    ? thoseWhoFit(state.line.slice(0, Math.min(room, MAX_TICKETS_AT_ONCE)), room)
    : state.line.slice(0, venue.groupSize);
  if (tickets.length === 0) throw refused('no_room', 'There is no room for the next party yet');

  const callTimes = callsInEstimate([...callsInEstimate(callTimesOf(venue), now), now], now);
  draft.setVenue({ callTimes: JSON.stringify(callTimes) });
  return callTickets(draft, tickets);
}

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
