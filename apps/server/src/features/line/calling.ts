import { MAX_TICKETS_AT_ONCE, MINUTE_MS } from '@vqc/models/limits';
import { callsInEstimate, roomLeft, thoseWhoFit } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { refused } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow } from '../../db/tables';
import { callTimesOf } from '../../domain/line/views';

export function roomIn({ venue, counter, line }: VenueState): number {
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
