import { type NewVenue, newVenueSchema } from '@vqc/models';
import { cleanTyped } from '@vqc/rules';
import { ValidationError } from 'yup';

export type FieldName = keyof NewVenue;
/** The form's fields as typed. */
export type Draft = Record<FieldName, string>;
export type Problems = Partial<Draft>;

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

/** Reads `1200`, `1 200`, `1,200` and `١٢٠٠`. Anything else, such as `-5` or `2.5`, is NaN. */
function wholeNumberOf(typed: string): number {
  const digits = /[-−]/.test(typed) ? '' : cleanTyped(typed);
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(digits) ? Number(digits.replaceAll(',', '')) : Number.NaN;
}

/** Checks a draft by the schema that the server uses. */
export function readDraft(draft: Draft): [Problems, null] | [null, NewVenue] {
  const settings: NewVenue = {
    name: draft.name.trim(),
    maxCapacity: wholeNumberOf(draft.maxCapacity),
    groupSize: wholeNumberOf(draft.groupSize),
    arrivalWindowMin: wholeNumberOf(draft.arrivalWindowMin),
    maxPartySize: wholeNumberOf(draft.maxPartySize),
    timeZone: draft.timeZone.trim().replaceAll(' ', '_'),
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
