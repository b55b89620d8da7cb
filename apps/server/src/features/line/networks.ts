import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import { LRUCache } from 'lru-cache';
import type { Draft } from '../../core/draft';
import type { VenueState } from '../../core/venue-state';
import type { TicketRow } from '../../db/tables';
import type { Context } from '../../domain/context';
import { findBurst, withBurst } from '../../domain/line/bursts';

const TICKETS_PER_NETWORK = 500;
const BURST = { joins: 50, withinMs: 2 * MINUTE_MS };

/** One network's part in one line. */
interface Network {
  /** Stands for it in the database, should it cause a burst. */
  burstId: string;
  /** Its tickets. Those that have ended are dropped when it matters. */
  seqs: Set<number>;
  joinsUnderWay: number;
}

/** What a join needs to know of the network that it came from. */
export interface Origin {
  burstId: string;
  overLimit: boolean;
}

function liveTicketsOf({ line }: VenueState, network: Network): TicketRow[] {
  return [...network.seqs].flatMap((seq) => line.get(seq) ?? []);
}

function isOverLimit(state: VenueState, network: Network): boolean {
  const limit = Math.max(TICKETS_PER_NETWORK, state.venue.maxCapacity) - network.joinsUnderWay;
  if (network.seqs.size < limit) return false;
  for (const seq of network.seqs) {
    if (seq <= state.venue.lastSeq && !state.line.get(seq)) network.seqs.delete(seq);
  }
  return network.seqs.size >= limit;
}

function unmarkedBurst(state: VenueState, network: Network, now: number): TicketRow[] {
  const recent = liveTicketsOf(state, network).filter(
    ({ joinedAt }) => joinedAt > now - BURST.withinMs,
  );
  return recent.length < BURST.joins ? [] : recent.filter(({ burstId }) => burstId === null);
}

async function markBurst(draft: Draft, network: Network): Promise<void> {
  const { burstId } = network;
  const tickets = unmarkedBurst(draft.state, network, draft.now);
  if (tickets.length === 0 || findBurst(draft.venue, burstId)?.allowed) return;
  draft.setVenue({ bursts: withBurst(draft.venue, burstId, { allowed: false }) });
  await draft.changeTickets(tickets, { burstId });
}

/** Which networks hold which tickets. Addresses never leave this process's memory. */
export class Networks {
  private readonly known = new LRUCache<string, Network>({
    max: 100_000,
    // Long enough for a weekly club's own Wi-Fi to stay allowed.
    ttl: 8 * DAY_MS,
    updateAgeOnGet: true,
    memoMethod: () => ({ burstId: randomUUID(), seqs: new Set(), joinsUnderWay: 0 }),
  });

  constructor(private readonly context: Context) {}

  /** Runs a join from `address`, and marks its ticket if it is part of a burst. */
  async watch(
    state: VenueState,
    address: string,
    join: (origin?: Origin) => Promise<TicketRow>,
  ): Promise<TicketRow> {
    const { mirror, writer, now } = this.context;
    const venueId = state.venue.id;
    const network = this.known.memo(`${venueId} ${address}`);
    if (findBurst(state.venue, network.burstId)?.allowed) return join();

    const origin = { burstId: network.burstId, overLimit: isOverLimit(state, network) };
    network.joinsUnderWay += 1;
    const ticket = await join(origin).finally(() => {
      network.joinsUnderWay -= 1;
    });
    network.seqs.add(ticket.seq);

    const mayStartBurst = ticket.burstId === null && network.seqs.size >= BURST.joins;
    if (mayStartBurst && unmarkedBurst(await mirror.read(venueId), network, now()).length > 0) {
      await writer.run(venueId, (draft) => markBurst(draft, network));
    }
    return ticket;
  }
}
