import type { QueueStatus } from '@vqc/models';
import { BOUNDS } from '@vqc/models/limits';
import { neverFits } from '@vqc/rules';
import { iso } from '../../core/time';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow } from '../../db/tables';
import { openBurstIds } from '../../domain/line/bursts';
import { lineFigures, lineTicketViews } from '../../domain/line/views';

const NEVER_FIT_SHOWN = 10;

function tooLargeParties({ venue, line }: VenueState): TicketRow[] {
  if (venue.maxCapacity >= BOUNDS.partySize.max) return [];
  return line.slice(0).filter((ticket) => neverFits(ticket, venue.maxCapacity));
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

export function queueStatus(state: VenueState): QueueStatus {
  return {
    ...lineFigures(state),
    neverFit: lineTicketViews(state, tooLargeParties(state).slice(0, NEVER_FIT_SHOWN)),
    bursts: liveBursts(state),
  };
}
