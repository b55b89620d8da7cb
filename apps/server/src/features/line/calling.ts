import { MAX_TICKETS_AT_ONCE } from '@vqc/models/limits';
import { roomLeft, thoseWhoFit, withCall } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { refused } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow } from '../../db/tables';
import { callRoundsOf } from '../../domain/line/views';
import { newDeadline, requireNotHeld } from './hold';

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
    expiresAt: newDeadline(draft),
    atDoorAt: null,
    endedAt: null,
    expiryCause: null,
  });
}

/** Calls tickets from the front of the line. Only such calls set the pace of the estimate. */
export function callInTurn(draft: Draft, tickets: TicketRow[]): Promise<TicketRow[]> {
  draft.setVenue({ callRounds: JSON.stringify(withCall(callRoundsOf(draft.venue), draft.now)) });
  return callTickets(draft, tickets);
}

export function callNext(draft: Draft, onlyThoseWhoFit = false): Promise<TicketRow[]> {
  const { state, venue, now } = draft;
  requireNotHeld(draft);
  const front = state.line.callable(now, onlyThoseWhoFit ? MAX_TICKETS_AT_ONCE : venue.groupSize);
  if (front.length === 0) {
    const late = state.line.waiting > 0;
    throw refused('line_empty', late ? 'Everyone waiting is running late' : 'Nobody is waiting');
  }
  const tickets = onlyThoseWhoFit ? thoseWhoFit(front, roomIn(state)) : front;
  if (tickets.length === 0) throw refused('no_room', 'There is no room for the next party yet');
  return callInTurn(draft, tickets);
}

/** Calls tickets out of turn, late ones included. */
export function callChosen(draft: Draft, tickets: TicketRow[]): Promise<TicketRow[]> {
  requireNotHeld(draft);
  const gone = tickets.find(({ status }) => status !== 'waiting');
  if (gone) throw refused('wrong_status', `Ticket ${gone.number} is no longer waiting`);
  return callTickets(draft, tickets);
}
