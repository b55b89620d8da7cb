import type { Board, LineFigures, LineTicket, Ticket } from '@vqc/models';
import { estimateWaitMin, joinRefusal } from '@vqc/rules';
import { iso, isoOrNull } from '../../core/time';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow, VenueRow } from '../../db/tables';

const GROUPS_ON_BOARD = 20;

export function joinUrlOf(venue: VenueRow, publicUrl: string): string {
  return `${publicUrl}/j/${venue.joinCode}`;
}

export function callTimesOf(venue: VenueRow): number[] {
  return JSON.parse(venue.callTimes);
}

export function positionOf(state: VenueState, ticket: TicketRow): number | null {
  return ticket.status === 'waiting' ? state.line.aheadOf(ticket.seq) + 1 : null;
}

function lineTicketView(state: VenueState, ticket: TicketRow): LineTicket {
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
    endedAt: isoOrNull(ticket.endedAt),
    expiryCause,
    position: positionOf(state, ticket),
  };
}

export function lineTicketViews(state: VenueState, tickets: TicketRow[]): LineTicket[] {
  return tickets.map((ticket) => lineTicketView(state, ticket));
}

export function ticketView(state: VenueState, ticket: TicketRow): Ticket {
  const { venue } = state;
  const shared = lineTicketView(state, ticket);
  return {
    ...shared,
    token: ticket.token,
    customerId: ticket.customerId,
    pushTarget: ticket.pushTarget,
    venueName: venue.name,
    groupSize: venue.groupSize,
    estimatedWaitMin:
      shared.position && estimateWaitMin(shared.position, venue.groupSize, callTimesOf(venue)),
    version: venue.lineVersion,
  };
}

export function lineFigures({ venue, counter, line }: VenueState): LineFigures {
  const refusal = joinRefusal({
    queueOpen: venue.queueOpen === 1,
    queueBelowCapacity: venue.queueBelowCapacity === 1,
    present: counter.present,
    maxCapacity: venue.maxCapacity,
    waiting: line.waiting,
  });
  return {
    venueId: venue.id,
    name: venue.name,
    accepting: !refusal,
    refusal,
    waiting: line.waiting,
    estimatedWaitMin: estimateWaitMin(line.waiting + 1, venue.groupSize, callTimesOf(venue)),
    maxPartySize: venue.maxPartySize,
  };
}

export function boardView(state: VenueState, publicUrl: string): Board {
  const groups = new Map<number, Board['called'][number]>();
  for (const ticket of state.line.called().sort((a, b) => a.seq - b.seq)) {
    const groupNo = Number(ticket.groupNo);
    const group = groups.get(groupNo) ?? {
      groupNo,
      expiresAt: iso(Number(ticket.expiresAt)),
      numbers: [],
    };
    group.numbers.push(ticket.number);
    groups.set(groupNo, group);
  }
  return {
    ...lineFigures(state),
    joinCode: state.venue.joinCode,
    joinUrl: joinUrlOf(state.venue, publicUrl),
    called: [...groups.values()].sort((a, b) => b.groupNo - a.groupNo).slice(0, GROUPS_ON_BOARD),
  };
}
