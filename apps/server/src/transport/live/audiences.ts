import type { Change, VenueState } from '../../core/venue-state';
import type { Context } from '../../domain/context';
import { BoardFeed } from './board-feed';
import { DisplayFeed } from './display-feed';
import { GuestFeed } from './guest-feed';
import { MemberFeed } from './member-feed';

export interface Audience {
  members: MemberFeed;
  guests: GuestFeed;
  boards: BoardFeed;
  displays: DisplayFeed;
  size: number;
}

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
    const audience = this.byVenue.get(venueId) ?? {
      members: new MemberFeed(context, state),
      guests: new GuestFeed(state),
      boards: new BoardFeed(context, state),
      displays: new DisplayFeed(context, state),
      size: 0,
    };
    const unsubscribe = subscribe(audience);
    audience.size += 1;
    this.byVenue.set(venueId, audience);
    return () => {
      unsubscribe();
      if (--audience.size === 0) this.byVenue.delete(venueId);
    };
  }

  publish(change: Change): void {
    const audience = this.byVenue.get(change.venue.id);
    audience?.guests.publish(change);
    audience?.members.publish(change);
    audience?.boards.publish();
    audience?.displays.publish();
  }
}
