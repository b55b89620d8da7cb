import type { LineTicket, QueueStatus } from '@vqc/models';
import { BOUNDS } from '@vqc/models/limits';
import { neverFits, roomAtDoors } from '@vqc/rules';
import { iso } from '../../core/time';
import type { VenueState } from '../../core/venue-state';
import type { Context } from '../../domain/context';
import { readTurnout } from '../../domain/forecast/past-tickets';
import { openBurstIds } from '../../domain/line/bursts';
import { lineFigures, lineTicketView } from '../../domain/line/views';

function tooLargeParty(state: VenueState): LineTicket | null {
  const { maxCapacity } = state.venue;
  if (maxCapacity >= BOUNDS.partySize.max) return null;
  const party = state.line.slice(0).find((ticket) => neverFits(ticket, maxCapacity));
  return party ? lineTicketView(state, party) : null;
}

function liveBursts({ venue, line }: VenueState): QueueStatus['bursts'] {
  const bursts = new Map(
    openBurstIds(venue).map((id) => [id, { id, tickets: 0, since: Infinity }]),
  );
  if (bursts.size === 0) return [];
  for (const { burstId, joinedAt } of line.called().concat(line.slice(0))) {
    const burst = burstId && bursts.get(burstId);
    if (!burst) continue;
    burst.tickets += 1;
    burst.since = Math.min(burst.since, joinedAt);
  }
  return [...bursts.values()]
    .filter(({ tickets }) => tickets > 0)
    .map((burst) => ({ ...burst, since: iso(burst.since) }));
}

export async function queueStatus({ db, now }: Context, state: VenueState): Promise<QueueStatus> {
  return {
    doorRoom: roomAtDoors(await readTurnout(db, state, now()), state.venue.arrivalWindowMin),
    ...lineFigures(state),
    neverFits: tooLargeParty(state),
    bursts: liveBursts(state),
  };
}
