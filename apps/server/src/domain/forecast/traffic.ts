import { MINUTE_MS } from '@vqc/models/limits';
import { type Traffic, tonightSince } from '@vqc/rules';
import type { VenueState } from '../../core/venue-state';
import type { Db } from '../../db/tables';
import { eventPages } from '../curve/event-pages';

/** A venue's entries and exits in each minute before `at`, and how many were inside then. */
export interface TrafficRead extends Traffic {
  at: number;
  present: number;
  /** The minutes hold for as long as this does. */
  history: string;
}

export function historyOf({ venue }: VenueState): string {
  return `${venue.sessionId} ${venue.historyVersion} ${venue.recountedAt}`;
}

/** Reads only the minutes that `known` lacks. `at` is a whole minute. */
export async function readTraffic(
  db: Db,
  state: VenueState,
  at: number,
  known?: TrafficRead,
): Promise<TrafficRead> {
  const { venue, counter } = state;
  const history = historyOf(state);
  const since = tonightSince(venue.sessionStartedAt, at);
  const length = Math.max(0, Math.ceil((at - since) / MINUTE_MS));
  const kept = known?.history === history && known.at <= at ? known : undefined;
  const newMinutes = (at - (kept?.at ?? at)) / MINUTE_MS;
  const carried = (minutes: readonly number[] = []): number[] =>
    Array.from(
      { length },
      (_, index) => minutes[minutes.length + newMinutes - length + index] ?? 0,
    );
  const [entries, exits] = [carried(kept?.entries), carried(kept?.exits)];

  let { present } = counter;
  const from = Math.max(since, kept?.at ?? since);
  const span = { venueId: venue.id, from, to: Number.MAX_SAFE_INTEGER };
  for await (const page of eventPages(db, span, ['kind', 'delta', 'curveDelta'])) {
    for (const event of page) {
      // A head count that finds more people is the first that is known of them.
      const delta = event.kind === 'recount' ? Math.max(0, event.delta) : event.curveDelta;
      const minute = length + Math.floor((event.at - at) / MINUTE_MS);
      const side = delta > 0 ? entries : exits;
      if (minute < length) side[minute] = (side[minute] ?? 0) + Math.abs(delta);
      else if (event.version <= counter.version) present -= delta;
    }
  }
  return { at, history, entries, exits, present: Math.max(0, present) };
}
