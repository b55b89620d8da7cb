import { NO_TIMES, type TurnTimes } from '@vqc/rules';
import type { VenueState } from '../../core/venue-state';
import type { Context } from '../context';
import { VenueForecast } from '../forecast/venue-forecast';

const forecasts = new WeakMap<VenueState, VenueForecast>();

/** As last renewed. `state` is the mirror's, and a place past the end is a newcomer's. */
export function forecastFor(state: VenueState, position: number | null): TurnTimes {
  return (position !== null && forecasts.get(state)?.timesAt(position)) || NO_TIMES;
}

/** Resolves to whether any place's times may have changed. Never call it inside a command. */
export function renewForecast(context: Context, state: VenueState): Promise<boolean> {
  const forecast = forecasts.get(state) ?? new VenueForecast(context, state);
  forecasts.set(state, forecast);
  return forecast.renew();
}

/** The venue as last committed, with its forecast renewed. */
export async function readWithForecast(context: Context, venueId: string): Promise<VenueState> {
  const state = await context.mirror.read(venueId);
  await renewForecast(context, state);
  return state;
}
