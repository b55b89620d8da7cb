import { NO_TIMES, type TurnTimes } from '@vqc/rules';
import type { VenueState } from '../../core/venue-state';
import type { Context } from '../context';

const forecasts = new WeakMap<VenueState, TurnTimes[]>();

/** As last renewed. `state` is the mirror's, and a place past the end is a newcomer's. */
export function forecastFor(state: VenueState, position: number | null): TurnTimes {
  return (position !== null && forecasts.get(state)?.[position - 1]) || NO_TIMES;
}

/** Resolves to whether any place's times may have changed. Never call it inside a command. */
export async function renewForecast(_context: Context, state: VenueState): Promise<boolean> {
  const isNew = !forecasts.has(state);
  if (isNew) forecasts.set(state, []);
  return isNew;
}

/** The venue as last committed, with its forecast renewed. */
export async function readWithForecast(context: Context, venueId: string): Promise<VenueState> {
  const state = await context.mirror.read(venueId);
  await renewForecast(context, state);
  return state;
}
