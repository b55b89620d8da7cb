import type { Api, Result } from '@vqc/api';
import type { LineTicket, Venue } from '@vqc/models';

type Placed = Pick<LineTicket, 'seq' | 'number'>;
type Found = Result<Placed | null>;

export interface TicketRange {
  first: Placed;
  last: Placed;
}

export interface PinnedPlaces {
  length: number;
  /** The tickets that had these two places. Null if the line was shorter. */
  between: (from: number, to: number) => Promise<Result<TicketRange | null>>;
}

/** The line's places as they are now, so that each means the same guest however the line moves on. */
export function pinPlaces(
  api: Api,
  venue: Pick<Venue, 'id' | 'waiting' | 'version'>,
  front: readonly LineTicket[],
): PinnedPlaces {
  const { id, version, waiting: length } = venue;
  const afterSeq = front.at(-1)?.seq;
  const further = new Map<number, Promise<Found>>();

  async function lookUp(place: number): Promise<Found> {
    const query = { place: place - front.length, afterSeq, version };
    const [error, found] = await api.findPlace({ id }, query);
    if (!error) return [null, found.ticket];
    further.delete(place);
    return [error, null];
  }

  async function at(place: number): Promise<Found> {
    if (place <= front.length) return [null, front[place - 1] ?? null];
    const found = further.get(place) ?? lookUp(place);
    further.set(place, found);
    return found;
  }

  async function between(from: number, to: number): Promise<Result<TicketRange | null>> {
    if (from < 1 || from > Math.min(to, length)) return [null, null];
    const [[firstError, first], [lastError, last]] = await Promise.all([
      at(from),
      at(Math.min(to, length)),
    ]);
    const error = firstError ?? lastError;
    return error ? [error, null] : [null, first && last ? { first, last } : null];
  }

  return { length, between };
}
