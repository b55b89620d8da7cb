import { type NewVenue, newVenueSchema } from '@vqc/models';
import { readWholeNumber } from '@vqc/rules';
import { ValidationError } from 'yup';
import { readZone } from './time-zones';

export type FieldName = Exclude<keyof NewVenue, 'dailyClose'>;
/** The form's fields as typed. */
type Draft = Record<FieldName, string>;
type Problems = Partial<Draft>;

export const fieldLabels: Draft = {
  name: 'Name',
  maxCapacity: 'Max capacity',
  groupSize: 'Group size',
  arrivalWindowMin: 'Arrival window',
  maxPartySize: 'Max party size',
  timeZone: 'Time zone',
  dayStartHour: 'Start of day',
};

export function draftOf(venue?: NewVenue): Draft {
  return {
    name: venue?.name ?? '',
    maxCapacity: String(venue?.maxCapacity ?? ''),
    groupSize: String(venue?.groupSize ?? 5),
    arrivalWindowMin: String(venue?.arrivalWindowMin ?? 10),
    maxPartySize: String(venue?.maxPartySize ?? 1),
    timeZone: venue?.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    dayStartHour: String(venue?.dayStartHour ?? 0),
  };
}

/** NaN for anything else, which the schema then refuses in its own words. */
function wholeNumberOf(typed: string): number {
  return readWholeNumber(typed) ?? Number.NaN;
}

/** Checks a draft by the schema that the server uses. */
export function readDraft(draft: Draft): [Problems, null] | [null, NewVenue] {
  const settings: NewVenue = {
    name: draft.name.trim(),
    maxCapacity: wholeNumberOf(draft.maxCapacity),
    groupSize: wholeNumberOf(draft.groupSize),
    arrivalWindowMin: wholeNumberOf(draft.arrivalWindowMin),
    maxPartySize: wholeNumberOf(draft.maxPartySize),
    timeZone: readZone(draft.timeZone),
    dayStartHour: wholeNumberOf(draft.dayStartHour.replace(/:00\s*$/, '')),
  };
  try {
    return [null, newVenueSchema.validateSync(settings, { strict: true, abortEarly: false })];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems: Problems = {};
    for (const { path, message } of error.inner) {
      const field = path as FieldName;
      problems[field] ??= message.replace(field, fieldLabels[field]);
    }
    return [problems, null];
  }
}
