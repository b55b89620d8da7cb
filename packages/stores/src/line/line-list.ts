import type { LineTicket } from '@vqc/models';
import { MAX_TICKETS_AT_ONCE } from '@vqc/models/limits';
import { roomLeft, thoseWhoFit } from '@vqc/rules';

export interface LineList {
  called: LineTicket[];
  /** The front of the line with no gaps, so a ticket's position is its index plus 1. */
  waiting: LineTicket[];
  /** The `seq` up to which `waiting` is complete: Infinity once it holds the whole line. */
  heldThrough: number;
  /** The latest no-shows and lapsed calls, newest first. */
  missed: LineTicket[];
}

export interface CalledGroup {
  groupNo: number;
  expiresAt: number;
  tickets: LineTicket[];
}

export const EMPTY_LINE: LineList = { called: [], waiting: [], heldThrough: 0, missed: [] };
export const MISSED_KEPT = 100;

function isMissed({ status, expiryCause }: LineTicket): boolean {
  return status === 'noshow' || expiryCause === 'window';
}

const inJoinOrder = (a: LineTicket, b: LineTicket): number => a.seq - b.seq;
const latestEndFirst = (a: LineTicket, b: LineTicket): number =>
  Date.parse(b.endedAt ?? '') - Date.parse(a.endedAt ?? '') || inJoinOrder(a, b);

/** Puts the new state of some tickets in. A part that they do not touch keeps its identity. */
export function withTickets(list: LineList, changed: readonly LineTicket[]): LineList {
  const ids = new Set(changed.map((ticket) => ticket.id));

  function update(
    held: LineTicket[],
    belongs: (ticket: LineTicket) => boolean,
    arrange: (tickets: LineTicket[]) => LineTicket[],
  ): LineTicket[] {
    const kept = held.filter((ticket) => !ids.has(ticket.id));
    const added = changed.filter(belongs);
    if (added.length === 0 && kept.length === held.length) return held;
    return arrange([...added, ...kept]);
  }

  const { heldThrough } = list;
  const sort = (tickets: LineTicket[]): LineTicket[] => tickets.sort(inJoinOrder);
  return {
    heldThrough,
    called: update(list.called, ({ status }) => status === 'called', sort),
    waiting: update(list.waiting, (t) => t.status === 'waiting' && t.seq <= heldThrough, sort),
    missed: update(list.missed, isMissed, (tickets) =>
      tickets.sort(latestEndFirst).slice(0, MISSED_KEPT),
    ),
  };
}

/** Whether a no-show's call still stands, so that an undo turns its ticket green again. */
export function isStillDue({ calledAt, expiresAt }: LineTicket, now: number): boolean {
  return calledAt !== null && (expiresAt === null || Date.parse(expiresAt) > now);
}

export function isRunningLate({ status, lateUntil }: LineTicket, now: number): boolean {
  return status === 'waiting' && lateUntil !== null && Date.parse(lateUntil) > now;
}

/** The called parties that found the venue full, in the order in which they came. */
export function partiesByDoor(
  called: readonly LineTicket[],
  freePlaces: number,
): Record<'fitting' | 'waiting', LineTicket[]> {
  const parties = called
    .filter(({ atDoorAt }) => atDoorAt !== null)
    .sort((a, b) => Date.parse(a.atDoorAt ?? '') - Date.parse(b.atDoorAt ?? ''));
  const fits = (party: LineTicket): boolean =>
    party.expiresAt !== null && party.partySize <= freePlaces;
  return { fitting: parties.filter(fits), waiting: parties.filter((party) => !fits(party)) };
}

/** The groups that are on their way to the door, the one with least time left first. */
export function calledGroups(called: readonly LineTicket[]): CalledGroup[] {
  const groups = new Map<string, CalledGroup>();
  for (const ticket of called.filter(({ atDoorAt }) => atDoorAt === null)) {
    const key = `${ticket.groupNo} ${ticket.expiresAt}`;
    const group = groups.get(key) ?? {
      groupNo: ticket.groupNo ?? 0,
      expiresAt: Date.parse(ticket.expiresAt ?? ''),
      tickets: [],
    };
    group.tickets.push(ticket);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => a.expiresAt - b.expiresAt || a.groupNo - b.groupNo);
}

export interface NextCall {
  room: number;
  /** What "Call next group" would take. */
  group: LineTicket[];
  groupFits: boolean;
  /** What "Call those who fit" would take, of the tickets that are held. */
  fitting: LineTicket[];
}

interface RoomFigures {
  maxCapacity: number;
  present: number;
  calledPeople: number;
  groupSize: number;
}

export function nextCall(callable: readonly LineTicket[], venue: RoomFigures): NextCall {
  const room = roomLeft(venue.maxCapacity, venue.present, venue.calledPeople);
  const group = callable.slice(0, venue.groupSize);
  const fitting = thoseWhoFit(callable.slice(0, MAX_TICKETS_AT_ONCE), room);
  return { room, group, groupFits: fitting.length >= group.length, fitting };
}
