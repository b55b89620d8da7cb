import { randomUUID } from 'node:crypto';
import { batchPressSchema, calls, routes, streamAuthSchema } from '@vqc/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isSurelyValid } from '../src/core/quick-check';

const ID = '0194a3c1-7b2e-7c11-8d3a-5f6e7a8b9c0d';
const PRESS = { id: ID, run: ID, seq: 1, kind: 'in', delta: 1, ageMs: 0 };
const VALUES = [
  ...[
    undefined,
    null,
    true,
    false,
    {},
    [],
    [ID],
    ['x'],
    [null],
    [PRESS],
    [{ ...PRESS, delta: -1 }],
  ],
  ...[0, 1, -1, 5, 21, -21, 1.5, 1e16, 1_800_000_000_000],
  ...['', ' ', '5', 'in', 'out', 'undo', 'auth', 'staff', 'door', 'a\u0000', '\u200b', 'ABCD'],
  ...['x'.repeat(301), 'fay@example.com', 'fay@gmailcom', 'Europe/Oslo', ID, ID.toUpperCase()],
];
const BODIES = [
  ...Object.entries(calls).flatMap(([name, { input }]) =>
    input && routes[name][0] !== 'GET' ? [[name, input]] : [],
  ),
  ['a press of a batch', batchPressSchema],
  ["a stream's first message", streamAuthSchema],
];

function accepts(schema, value) {
  try {
    return schema.isValidSync(value, { strict: true });
  } catch {
    // A test that reads its field's neighbours cannot judge the field alone.
    return true;
  }
}

test.each(BODIES)('the quick check of %s accepts nothing that yup refuses', (_, schema) => {
  const fields = Object.entries(schema.fields).map(([name, field]) => {
    const likely = VALUES.filter((value) => accepts(field, value));
    return [name, fc.constantFrom(...VALUES, ...Array(40).fill(likely).flat())];
  });
  fc.assert(
    fc.property(fc.record(Object.fromEntries(fields)), (drawn) => {
      const body = JSON.parse(JSON.stringify(drawn));
      return !isSurelyValid(schema, body) || schema.isValidSync(body, { strict: true });
    }),
    { seed: 7, numRuns: 400 },
  );
});

test('it accepts what the app sends, so that yup is not asked', () => {
  const undo = { ...PRESS, kind: 'undo', delta: undefined, target: randomUUID() };
  for (const press of [PRESS, { ...PRESS, kind: 'out', delta: -20 }, undo]) {
    expect(isSurelyValid(batchPressSchema, press)).toBe(true);
  }
});
