import { boolean, type NumberSchema, number, type StringSchema, string } from 'yup';
import { BOUNDS, type Bounds } from './limits';

type Message = (params: { path: string }) => string;

export function mustBe(what: string): Message {
  return ({ path }) => `${path} must be ${what}`;
}

/** One test rather than yup's three: their number is most of what checking a press costs. */
export function wholeNumber({ min, max }: Bounds): NumberSchema<number | undefined> {
  const message = mustBe(`a whole number from ${min} to ${max}`);
  return number()
    .typeError(message)
    .test({
      name: 'integer',
      message,
      params: { min, max },
      skipAbsent: true,
      test: (value = min) => Number.isInteger(value) && value >= min && value <= max,
    });
}

/** Control characters other than tab and line breaks, and halves of a surrogate pair. */
const UNPRINTABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Anything but spaces, zero-width characters, lone accents and the blank of Braille. */
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{M}\u2800]/u;

/** Text that a person types. Its length counts characters, without the spaces around it. */
export function text({ min, max }: Bounds): StringSchema<string | undefined> {
  const message = mustBe(min > 0 ? `${min} to ${max} characters` : `at most ${max} characters`);
  return string()
    .typeError(mustBe('text'))
    .meta({ minLength: min, maxLength: max })
    .test('text', (value, context) => {
      if (typeof value !== 'string') return true;
      const { length } = [...value.trim()];
      if (length < min || length > max) return context.createError({ message });
      if (UNPRINTABLE.test(value)) {
        return context.createError({ message: mustBe('free of control characters') });
      }
      if (length === 0 || VISIBLE.test(value)) return true;
      return context.createError({ message: mustBe('more than invisible characters') });
    });
}

export function oneOf<T extends string>(values: readonly T[]): StringSchema<T | undefined> {
  const message = mustBe(`one of ${values.join(', ')}`);
  return string<T>().typeError(message).oneOf(values, message);
}

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const uuid = string().typeError(mustBe('a UUID')).matches(UUID_PATTERN, mustBe('a UUID'));
export const flag = boolean().typeError(mustBe('true or false'));
export const deviceId = text({ min: 1, max: 100 });
/** Long enough for a pasted link. */
export const typedCode = text({ min: 1, max: 300 });

export const pageQuery = {
  cursor: text({ min: 1, max: 200 }),
  limit: wholeNumber(BOUNDS.pageSize),
};

// The fields below describe replies.
export const integer = number().integer().required();
export const instant = string().datetime().required();
export const words = string().defined();
export const yesNo = boolean().required();
