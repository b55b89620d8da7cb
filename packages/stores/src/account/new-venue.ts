import type { Api, Result } from '@vqc/api';
import type { NewVenue, Venue } from '@vqc/models';
import { v4 as uuid } from 'uuid';

/** For one form: however often it is sent, it makes one venue, with the settings last given. */
export function createVenueOnce(api: Api): (settings: NewVenue) => Promise<Result<Venue>> {
  const id = uuid();
  let tries = 0;
  return async (settings) => {
    tries += 1;
    const [error, venue] = await api.createVenue({ ...settings, id });
    if (error) return [error, null];
    // An earlier try may have made it, and the form may have been edited since.
    return tries > 1 ? api.changeVenue(venue, settings) : [null, venue];
  };
}
