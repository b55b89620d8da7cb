import { ArraySchema, ObjectSchema, type Schema } from 'yup';
import { UUID_PATTERN } from './fields';

export type Json = Record<string, unknown>;

export function fieldsOf(schema: Schema | undefined): [string, Schema][] {
  return schema instanceof ObjectSchema
    ? Object.entries(schema.fields as Record<string, Schema>)
    : [];
}

/** A yup schema as JSON Schema. `nested` gives each field and item, or a reference to it. */
export function jsonSchemaOf(schema: Schema, nested: (part: Schema) => Json = jsonSchemaOf): Json {
  const { type, nullable, oneOf, tests, meta } = schema.describe();
  const params = Object.assign({}, ...tests.map((test) => test.params));
  const has = (name: string): boolean => tests.some((test) => test.name === name);
  const jsonType = has('integer') ? 'integer' : type.replace('mixed', 'object');
  const [least, most] = type === 'array' ? ['minItems', 'maxItems'] : ['minimum', 'maximum'];
  const fields = fieldsOf(schema);
  const required = fields.filter(([, field]) => !field.spec.optional).map(([name]) => name);
  return {
    type: nullable ? [jsonType, 'null'] : jsonType,
    ...meta,
    [least]: params.min,
    [most]: params.max,
    ...(has('datetime') && { format: 'date-time' }),
    ...(params.regex === UUID_PATTERN && { format: 'uuid' }),
    ...(oneOf.length > 0 && { enum: nullable ? [...oneOf, null] : oneOf }),
    ...(schema instanceof ArraySchema &&
      schema.innerType && { items: nested(schema.innerType as Schema) }),
    ...(required.length > 0 && { required }),
    ...(fields.length > 0 && {
      properties: Object.fromEntries(fields.map(([name, field]) => [name, nested(field)])),
    }),
  };
}
