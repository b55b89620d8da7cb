import { array, type InferType, object } from 'yup';
import { planSchema } from './account';
import { countSchema, doorSchema } from './counter';
import { flag, instant, integer, mustBe, text, wholeNumber, words, yesNo } from './fields';
import { BOUNDS } from './limits';
import { lineChangeFields, lineSettingsSchema } from './line-settings';
import { roleSchema } from './staff';
import { isKnownZone } from './time-zone';

export const newVenueSchema = object({
  name: text(BOUNDS.venueName).required(),
  maxCapacity: wholeNumber(BOUNDS.maxCapacity).required(),
  groupSize: wholeNumber(BOUNDS.groupSize).required(),
  arrivalWindowMin: wholeNumber(BOUNDS.arrivalWindowMin).required(),
  timeZone: text({ min: 1, max: 64 }).test('zone', mustBe('a zone like Europe/Oslo'), (zone) =>
    isKnownZone(zone?.trim()),
  ),
  /** The hour of the venue's clock at which its day begins. */
  dayStartHour: wholeNumber(BOUNDS.dayStartHour),
  /** The server ends the night at that hour. */
  dailyClose: flag,
  /** 1 turns party sizes off. */
  maxPartySize: wholeNumber(BOUNDS.partySize),
});
export type NewVenue = InferType<typeof newVenueSchema>;

export const venueChangeSchema = newVenueSchema.partial().shape(lineChangeFields);
export type VenueChange = InferType<typeof venueChangeSchema>;

export const venueSettingsSchema = lineSettingsSchema.shape({
  id: words,
  name: words,
  maxCapacity: integer,
  groupSize: integer,
  arrivalWindowMin: integer,
  timeZone: words,
  dayStartHour: integer,
  dailyClose: yesNo,
  joinCode: words,
  /** What the venue's QR holds. */
  joinUrl: words,
  posterUrl: words,
  boardUrl: words,
  createdAt: instant,
});
export type VenueSettings = InferType<typeof venueSettingsSchema>;

export const venueSchema = venueSettingsSchema
  .concat(countSchema)
  .shape({ role: roleSchema, plan: planSchema, doors: array(doorSchema).required() });
export type Venue = InferType<typeof venueSchema>;
