import type { CounterRow, Db, DoorRow, MemberRow, TicketRow, VenueRow } from '../db/tables';
import { LiveTickets } from './live-tickets';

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
}

/** Forgets the venues that nothing has used since the last call. */
export function dropUnused(states: Map<string, VenueState>): void {
  for (const [venueId, state] of states) {
    if (state.used) state.used = false;
    else states.delete(venueId);
  }
}

/** Reads what `known` lacks, or everything. `trx` must see the venue as it was at `counter`. */
export async function readChange(
  trx: Db,
  counter: CounterRow,
  known?: VenueState,
): Promise<Change> {
  const { venueId } = counter;
  const since = known?.counter.version ?? -1;
  const members = trx.selectFrom('members').selectAll().where('venueId', '=', venueId);
  const doors = trx.selectFrom('doors').selectAll().where('venueId', '=', venueId);
  const tickets = trx.selectFrom('tickets').selectAll().where('venueId', '=', venueId);
  const lineVersion = known?.venue.lineVersion;
  const venue = await trx
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', venueId)
    .executeTakeFirstOrThrow();
  const wanted = known
    ? tickets.where('version', '>', since)
    : tickets.where('endedAt', 'is', null);

  return {
    since,
    counter,
    venue,
    members: await members.where('version', '>', since).execute(),
    doors: await doors.where('version', '>', since).execute(),
    tickets: venue.lineVersion === lineVersion ? [] : await wanted.execute(),
  };
}
