import { Refusal } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import type { Context } from '../../domain/context';
import { readWithForecast } from '../../domain/line/forecast';
import { boardView, joinUrlOf, lineFigures } from '../../domain/line/views';
import { venueIdOfBoardKey, venueIdOfJoinCode } from '../../domain/venue/lookup';
import type { PageSources } from './guest-pages';

export function pageSources(context: Context): PageSources {
  const { db, publicUrl } = context;

  async function show<T>(
    venueId: Promise<string>,
    view: (state: VenueState) => T,
  ): Promise<T | null> {
    try {
      return view(await readWithForecast(context, await venueId));
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }

  return {
    findLine: (code) => show(venueIdOfJoinCode(db, code), lineFigures),
    findPoster: (code) =>
      show(venueIdOfJoinCode(db, code), ({ venue }) => ({
        name: venue.name,
        joinCode: venue.joinCode,
        joinUrl: joinUrlOf(venue, publicUrl()),
      })),
    findBoard: (key) => show(venueIdOfBoardKey(db, key), (state) => boardView(state, publicUrl())),
  };
}
