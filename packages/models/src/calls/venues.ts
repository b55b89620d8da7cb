import { array, object } from 'yup';
import { deviceId, uuid } from '../fields';
import { guestVenueSchema } from '../queue';
import type { venueRoutes } from '../routes/venues';
import { displaySchema } from '../staff';
import { newVenueSchema, venueChangeSchema, venueSchema } from '../venue';
import { type CallSchemas, errorSchema, nothing } from './call';

export const venueCalls = {
  listVenues: {
    summary: "List the user's venues",
    reply: object({
      venues: array(venueSchema).required(),
      /** Why creating one more would be refused, if it would. */
      createRefusal: errorSchema.optional(),
    }),
  },
  createVenue: {
    summary: 'Create a venue',
    input: newVenueSchema.shape({ id: uuid }),
    reply: venueSchema,
  },
  getVenue: {
    summary: "Read a venue; a guest gets only the line's figures and their ticket",
    input: object({ deviceId }),
    reply: venueSchema,
    otherReplies: [guestVenueSchema, displaySchema],
  },
  changeVenue: { summary: 'Change settings', input: venueChangeSchema, reply: venueSchema },
  changeJoinCode: { summary: 'Replace the join code', reply: venueSchema },
  changeBoardKey: { summary: "Replace the board's address", reply: venueSchema },
  deleteVenue: { summary: 'Delete a venue with its history', reply: nothing },
} satisfies Record<keyof typeof venueRoutes, CallSchemas>;
