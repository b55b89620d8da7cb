import type { Api, Result } from '@vqc/api';
import type { LineTicket } from '@vqc/models';

type Found = Result<LineTicket | undefined>;

export interface TicketRange {
  first: LineTicket;
  last: LineTicket;
}

export interface PinnedPlaces {
  length: number;
  /** The tickets that had these two places. Null if nobody is left there. */
  between: (from: number, to: number) => Promise<Result<TicketRange | null>>;
}

/** The line's places as they are now, so that each means the same guest however the line moves on. */
export function pinPlaces(
  api: Api,
  venue: { id: string; waiting: number },
  front: readonly LineTicket[],
): PinnedPlaces {
  const { id, waiting: length } = venue;
  const cursor = front.at(-1)?.seq.toString();
  const further = new Map<number, Promise<Found>>();

  /** Counts on from the last ticket that is held, which calls at the front do not disturb. */
  async function lookUp(place: number): Promise<Found> {
    const query = { status: 'waiting', cursor, skip: place - front.length - 1, limit: 1 } as const;
    const [error, page] = await api.listTickets({ id }, query);
    if (!error) return [null, page.tickets[0]];
    further.delete(place);
    return [error, null];
  }

  async function at(place: number): Promise<Found> {
    if (place <= front.length) return [null, front[place - 1]];
    const found = further.get(place) ?? lookUp(place);
    further.set(place, found);
    return found;
  }

  async function between(from: number, to: number): Promise<Result<TicketRange | null>> {
    if (from < 1 || from > Math.min(to, length)) return [null, null];
    const [[firstError, first], [lastError, last = front.at(-1)]] = await Promise.all([
      at(from),
      at(Math.min(to, length)),
    ]);
    const error = firstError ?? lastError;
    return error ? [error, null] : [null, first && last ? { first, last } : null];
  }

  return { length, between };
}
