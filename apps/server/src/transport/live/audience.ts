import { SECOND_MS } from '@vqc/models/limits';
import type { Change, VenueState } from '../../core/venue-state';
import type { Context } from '../../domain/context';
import { renewForecast } from '../../domain/line/forecast';
import { BoardFeed } from './board-feed';
import { DisplayFeed } from './display-feed';
import { GuestFeed } from './guest-feed';
import { MemberFeed } from './member-feed';
import { paced } from './pace';

/** The forecast moves with the clock and the count, also while the line stands still. */
const RENEW_EVERY_MS = 10 * SECOND_MS;
const SCREEN_GAP_MS = 100;

/** Everyone who is listening to one venue on this process. */
export class Audience {
  readonly members: MemberFeed;
  readonly guests: GuestFeed;
  readonly boards: BoardFeed;
  readonly displays: DisplayFeed;
  size = 0;
  private lastSeq: number;
  private readonly renewal = setInterval(() => this.tellPlaces(), RENEW_EVERY_MS).unref();
  private readonly tellScreens = paced(
    () => {
      this.boards.publish();
      this.displays.publish();
    },
    () => SCREEN_GAP_MS,
  );

  constructor(
    private readonly context: Context,
    private readonly state: VenueState,
  ) {
    this.members = new MemberFeed(context, state);
    this.guests = new GuestFeed(context, state);
    this.boards = new BoardFeed(context, state);
    this.displays = new DisplayFeed(context, state);
    this.lastSeq = state.venue.lastSeq;
  }

  publish(change: Change): void {
    this.guests.publish(change);
    this.members.publish(change);
    this.tellScreens();
    // Joins at the back move nobody.
    if (change.tickets.some(({ seq }) => seq <= this.lastSeq)) this.tellPlaces();
    this.lastSeq = change.venue.lastSeq;
  }

  close(): void {
    clearInterval(this.renewal);
  }

  private async tellPlaces(): Promise<void> {
    await renewForecast(this.context, this.state).catch((error: Error) =>
      this.context.log.warn({ reason: error.message }, 'Forecast not renewed'),
    );
    this.guests.tellPlaces();
    this.tellScreens();
  }
}
