import { array, object } from 'yup';
import { deviceId } from '../fields';
import type { venueRoutes } from '../routes/venues';
import { newVenueSchema, venueChangeSchema, venueSchema } from '../venue';
import type { CallSchemas } from './call';

export const venueCalls = {
  listVenues: {
    summary: "List the user's venues",
    reply: object({ venues: array(venueSchema).required() }),
  },
  createVenue: { summary: 'Create a venue', input: newVenueSchema, reply: venueSchema },
  getVenue: {
    summary: "Read a venue; a guest gets only the line's figures and their ticket",
    input: object({ deviceId }),
    reply: venueSchema,
  },
  changeVenue: { summary: 'Change settings', input: venueChangeSchema, reply: venueSchema },
  changeJoinCode: { summary: 'Replace the join code', reply: venueSchema },
} satisfies Record<keyof typeof venueRoutes, CallSchemas>;
