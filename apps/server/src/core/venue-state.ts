import { setImmediate } from 'node:timers/promises';
import { chunks } from '../db/bulk';
import type { CounterRow, DoorRow, MemberRow, TicketRow, VenueRow } from '../db/tables';
import { LiveTickets } from './live-tickets';

const COPIED_AT_ONCE = 2000;

/** The rows of a venue that changed after version `since`. Rows are replaced, never mutated. */
export interface Change {
  since: number;
  counter: CounterRow;
  venue: VenueRow;
  members: MemberRow[];
  doors: DoorRow[];
  tickets: TicketRow[];
}

/** What is kept in memory of one venue. The database can always rebuild it. */
export class VenueState {
  counter: CounterRow;
  venue: VenueRow;
  /** By user id. */
  readonly members = new Map<string, MemberRow>();
  /** By device id. */
  readonly doors = new Map<string, DoorRow>();
  readonly line = new LiveTickets();
  used = true;

  constructor(whole: Change) {
    this.counter = whole.counter;
    this.venue = whole.venue;
    this.apply(whole);
  }

  apply(change: Change): void {
    this.counter = change.counter;
    this.venue = change.venue;
    for (const member of change.members) this.members.set(member.userId, member);
    for (const door of change.doors) this.doors.set(door.deviceId, door);
    this.line.apply(change.tickets);
  }

  /** A state of its own, as this one is now. Presses get their turn while a long line is copied. */
  async copy(): Promise<VenueState> {
    const { counter, venue, members, doors, line } = this;
    const rows = { counter, venue, members: [...members.values()], doors: [...doors.values()] };
    const [tickets = [], ...pages] = chunks(line.called().concat(line.slice(0)), COPIED_AT_ONCE);
    const state = new VenueState({ ...rows, since: -1, tickets });
    for (const page of pages) state.line.apply(await setImmediate(page));
    return state;
  }
}

/** Forgets the venues that nothing has used since the last call. */
export function dropUnused(states: Map<string, VenueState>): void {
  for (const [venueId, state] of states) {
    if (state.used) state.used = false;
    else states.delete(venueId);
  }
}
