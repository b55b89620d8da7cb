import type { Draft } from '../../core/draft';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow } from '../../db/tables';
import { newDeadline } from './hold';

function freePlaces({ venue, counter }: VenueState): number {
  return venue.maxCapacity - counter.present;
}

/** Calling ahead summons more people than fit, so the door guards the capacity instead. */
export function mustWaitForRoom(state: VenueState, ticket: TicketRow): boolean {
  return state.venue.callAhead === 1 && ticket.partySize > freePlaces(state);
}

/** They stay called, with no deadline until there is room. */
export async function waitByDoor(draft: Draft, tickets: TicketRow[]): Promise<void> {
  for (const ticket of tickets.filter(({ expiresAt }) => expiresAt !== null)) {
    const atDoorAt = ticket.atDoorAt ?? draft.now;
    await draft.changeTickets([ticket], { atDoorAt, expiresAt: null });
  }
}

/** Starts the arrival window again for the parties that now fit, in the order in which they came. */
export async function offerRoom(draft: Draft): Promise<void> {
  const { state } = draft;
  let free = freePlaces(state);
  if (free <= 0 || state.line.atDoor.size === 0) return;

  const parties = [...state.line.atDoor].sort((a, b) => Number(a.atDoorAt) - Number(b.atDoorAt));
  for (const { expiresAt, partySize } of parties) if (expiresAt !== null) free -= partySize;
  const fitting: TicketRow[] = [];
  for (const party of parties) {
    if (party.expiresAt !== null || party.partySize > free) continue;
    free -= party.partySize;
    fitting.push(party);
  }
  await draft.changeTickets(fitting, { expiresAt: newDeadline(draft) });
}
