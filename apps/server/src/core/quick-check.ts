import { fieldsOf, jsonSchemaOf } from '@vqc/models/json-schema';
import { Ajv } from 'ajv';
import { ArraySchema, type Schema, type TestContext } from 'yup';

type Check = (value: unknown, parent?: unknown) => boolean;

// Formats are left to the schema's own tests.
const ajv = new Ajv({ strict: false, validateFormats: false });
const checks = new WeakMap<Schema, Check>();

const resolve = <Value>(value: Value): Value => value;
const createError = (): false => false;

/** JSON Schema cannot say all that a schema's tests do, so they are called too, without yup around them. */
function testsOf(schema: Schema): Check {
  const tests = schema.tests.flatMap(({ OPTIONS }) => OPTIONS ?? []);
  const fields = fieldsOf(schema).map(([name, field]) => ({ name, passes: testsOf(field) }));
  const item =
    schema instanceof ArraySchema && schema.innerType && testsOf(schema.innerType as Schema);
  return (value, parent) => {
    const isAbsent = value === undefined || value === null;
    const context = { parent, resolve, createError } as unknown as TestContext;
    for (const { test, skipAbsent } of tests) {
      if (!(isAbsent && skipAbsent) && test.call(context, value, context) !== true) return false;
    }
    if (isAbsent) return true;
    if (item) return (value as unknown[]).every((each) => item(each, value));
    return fields.every(({ name, passes }) => passes(value[name as keyof object], value));
  };
}

/**
 * Says yes to JSON that yup would accept, ten times as fast. It is compiled from the yup schema, and
 * a no only means that yup must look, and find the words.
 */
export function isSurelyValid(schema: Schema, value: unknown): boolean {
  let check = checks.get(schema);
  if (!check) {
    const [hasShape, passesTests] = [ajv.compile(jsonSchemaOf(schema)), testsOf(schema)];
    check = (given) => hasShape(given) && passesTests(given);
    checks.set(schema, check);
  }
  return check(value);
}
