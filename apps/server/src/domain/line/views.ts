import type { Board, Hold, LineFigures, LineTicket, Ticket } from '@vqc/models';
import { type CallRound, estimateWaitMin, evenCallTimes, joinRefusal } from '@vqc/rules';
import { iso, isoOrNull } from '../../core/time';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow, VenueRow } from '../../db/tables';
import { forecastFor } from './forecast';
import { holdView } from './settings';

/** Worked out once for each state of a venue, rather than for each of its guests. */
const callTimes = new WeakMap<VenueRow, number[]>();

export function joinUrlOf(venue: VenueRow, publicUrl: string): string {
  return `${publicUrl}/j/${venue.joinCode}`;
}

export function callRoundsOf(venue: VenueRow): CallRound[] {
  return JSON.parse(venue.callRounds);
}

function waitMinAt(venue: VenueRow, position: number): number {
  if (!callTimes.has(venue)) callTimes.set(venue, evenCallTimes(callRoundsOf(venue)));
  return estimateWaitMin(position, venue.groupSize, callTimes.get(venue) ?? []);
}

export function positionOf(state: VenueState, ticket: TicketRow): number | null {
  return ticket.status === 'waiting' ? state.line.aheadOf(ticket.seq) + 1 : null;
}

export function lineTicketView(state: VenueState, ticket: TicketRow): LineTicket {
  const { id, venueId, number, seq, status, partySize, groupNo, expiryCause } = ticket;
  return {
    id,
    venueId,
    number,
    seq,
    status,
    partySize,
    joinedAt: iso(ticket.joinedAt),
    calledAt: isoOrNull(ticket.calledAt),
    groupNo,
    expiresAt: isoOrNull(ticket.expiresAt),
    atDoorAt: isoOrNull(ticket.atDoorAt),
    lateUntil: isoOrNull(ticket.lateUntil),
    endedAt: isoOrNull(ticket.endedAt),
    expiryCause,
    position: positionOf(state, ticket),
  };
}

export function lineTicketViews(state: VenueState, tickets: TicketRow[]): LineTicket[] {
  return tickets.map((ticket) => lineTicketView(state, ticket));
}

export type Place = Pick<Ticket, 'position' | 'estimatedWaitMin' | 'turnAt' | 'lookAgainAt'>;

/** All of a ticket that moves with the line. */
export function placeView(state: VenueState, position: number | null): Place {
  const { turnAt, lookAgainAt } = forecastFor(state, position);
  const estimatedWaitMin = position && waitMinAt(state.venue, position);
  return { position, estimatedWaitMin, turnAt, lookAgainAt };
}

type TicketVenue = Hold &
  Pick<Ticket, 'venueName' | 'groupSize' | 'arrivalWindowMin'> &
  Pick<VenueRow, 'lineEndedSeq'>;

/** All of a venue that its tickets depend on. When it changes, every guest must be told. */
export function ticketVenueView(venue: VenueRow): TicketVenue {
  const { name: venueName, groupSize, arrivalWindowMin, lineEndedSeq } = venue;
  return { ...holdView(venue), venueName, groupSize, arrivalWindowMin, lineEndedSeq };
}

export function ticketView(state: VenueState, ticket: TicketRow): Ticket {
  const shared = lineTicketView(state, ticket);
  const { lineEndedSeq, ...venue } = ticketVenueView(state.venue);
  return {
    ...shared,
    ...venue,
    ...placeView(state, shared.position),
    token: ticket.token,
    customerId: ticket.customerId,
    pushTarget: ticket.pushTarget,
    lineEnded: ticket.seq <= lineEndedSeq,
    version: state.venue.lineVersion,
  };
}

export function lineFigures(state: VenueState): LineFigures {
  const { venue, counter, line } = state;
  const refusal = joinRefusal({
    queueOpen: venue.queueOpen === 1,
    queueBelowCapacity: venue.queueBelowCapacity === 1,
    present: counter.present,
    maxCapacity: venue.maxCapacity,
    waiting: line.waiting,
    maxWaiting: venue.maxWaiting,
  });
  return {
    ...holdView(venue),
    venueId: venue.id,
    name: venue.name,
    accepting: !refusal,
    refusal,
    waiting: line.waiting,
    estimatedWaitMin: waitMinAt(venue, line.waiting + 1),
    turnAt: forecastFor(state, line.waiting + 1).turnAt,
    maxPartySize: venue.maxPartySize,
    lineEnded: venue.lineEnded === 1,
  };
}

export function boardView(state: VenueState, publicUrl: string): Board {
  const groups = new Map<number, Board['called'][number]>();
  for (const ticket of state.line.called().sort((a, b) => a.seq - b.seq)) {
    const groupNo = Number(ticket.groupNo);
    const group = groups.get(groupNo) ?? { groupNo, expiresAt: null, numbers: [] };
    if (ticket.atDoorAt === null) group.expiresAt ??= isoOrNull(ticket.expiresAt);
    group.numbers.push(ticket.number);
    groups.set(groupNo, group);
  }
  return {
    ...lineFigures(state),
    joinCode: state.venue.joinCode,
    joinUrl: joinUrlOf(state.venue, publicUrl),
    called: [...groups.values()].sort((a, b) => b.groupNo - a.groupNo),
  };
}
