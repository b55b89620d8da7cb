import { deviceId, UUID_PATTERN } from '@vqc/models';
import { type AnyObjectSchema, type InferType, ValidationError } from 'yup';
import { isSurelyValid } from './quick-check';
import { badInput, notFound, Refusal } from './refusals';

function check<Schema extends AnyObjectSchema>(
  schema: Schema,
  given: unknown,
  strict: boolean,
): InferType<Schema> {
  if (typeof given !== 'object' || given === null || Array.isArray(given)) {
    throw new Refusal(400, 'bad_input', 'Expected a JSON object');
  }
  // Only declared fields go on, so that no handler can store a stray one.
  const declared: Record<string, unknown> = {};
  for (const field in given) {
    if (Object.hasOwn(schema.fields, field)) declared[field] = given[field as keyof object];
  }
  if (strict && isSurelyValid(schema, declared)) return declared;
  try {
    return schema.validateSync(declared, { strict, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.path ?? '';
    // yup's own words for a wrong type quote the whole value.
    const isQuoting = error.message.includes('the final value was');
    throw badInput(field, isQuoting ? `${field} has the wrong type` : error.message);
  }
}

/** JSON has types of its own, so "3" is not taken for 3. */
export function checkBody<Schema extends AnyObjectSchema>(
  schema: Schema,
  body: unknown,
): InferType<Schema> {
  return check(schema, body, true);
}

export function checkQuery<Schema extends AnyObjectSchema>(
  schema: Schema,
  query: unknown,
): InferType<Schema> {
  return check(schema, query, false);
}

/** Puts a path's ids in their stored form. One that could not exist is a 404. */
export function checkParams(params: Record<string, string>): Record<string, string> {
  for (const name in params) {
    const value = String(params[name]);
    if (name === 'deviceId') {
      if (!deviceId.isValidSync(value)) throw notFound('Door');
    } else if (name === 'id' || name.endsWith('Id')) {
      if (!UUID_PATTERN.test(value)) throw notFound(name === 'id' ? 'Venue' : 'Record');
      params[name] = value.toLowerCase();
    }
  }
  return params;
}
