import { type NewVenue, newVenueSchema } from '@vqc/models';
import { readWholeNumber } from '@vqc/rules';
import { ValidationError } from 'yup';
import { readZone } from './time-zones';

export type FieldName = Exclude<keyof NewVenue, 'dailyClose' | 'maxPartySize'>;
type Texts = Record<FieldName, string>;
/** The form's fields as typed. */
export type Draft = Texts & { dailyClose: boolean };
type Problems = Partial<Texts>;

/** Late enough for a night to be over, so that one which runs past midnight stays in one day. */
const USUAL_DAY_START_HOUR = 6;

export const fieldLabels: Texts = {
  name: 'Name',
  maxCapacity: 'Max capacity',
  groupSize: 'Group size',
  arrivalWindowMin: 'Arrival window',
  timeZone: 'Time zone',
  dayStartHour: 'Start of day',
};

export function draftOf(venue?: NewVenue): Draft {
  return {
    name: venue?.name ?? '',
    maxCapacity: String(venue?.maxCapacity ?? ''),
    groupSize: String(venue?.groupSize ?? 5),
    arrivalWindowMin: String(venue?.arrivalWindowMin ?? 10),
    timeZone: venue?.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    dayStartHour: String(venue?.dayStartHour ?? USUAL_DAY_START_HOUR),
    dailyClose: venue?.dailyClose ?? false,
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
    timeZone: readZone(draft.timeZone),
    dayStartHour: wholeNumberOf(draft.dayStartHour.replace(/[:.]00\s*$/, '')),
    dailyClose: draft.dailyClose,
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
