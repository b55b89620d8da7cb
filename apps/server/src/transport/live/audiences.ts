import type { Change, VenueState } from '../../core/venue-state';
import type { Context } from '../../domain/context';
import { Audience } from './audience';

/** Who is listening to each venue on this process. */
export class Audiences {
  private readonly byVenue = new Map<string, Audience>();

  has(venueId: string): boolean {
    return this.byVenue.has(venueId);
  }

  venueIds(): string[] {
    return [...this.byVenue.keys()];
  }

  /** `subscribe` adds a socket to one feed. Returns what removes it again. */
  join(
    context: Context,
    state: VenueState,
    subscribe: (audience: Audience) => () => void,
  ): () => void {
    const venueId = state.venue.id;
    const audience = this.byVenue.get(venueId) ?? new Audience(context, state);
    const unsubscribe = subscribe(audience);
    audience.size += 1;
    this.byVenue.set(venueId, audience);
    return () => {
      unsubscribe();
      if (--audience.size > 0) return;
      audience.close();
      this.byVenue.delete(venueId);
    };
  }

  publish(change: Change): void {
    this.byVenue.get(change.venue.id)?.publish(change);
  }
}
