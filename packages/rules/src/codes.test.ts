import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  CODE_ALPHABET,
  cleanCode,
  cleanEmail,
  cleanTyped,
  codeProblem,
  readWholeNumber,
} from './codes';

test.each([
  'K70M1X',
  'k70m1x',
  ' K70 M1X\n',
  'k7o-mlx',
  'K7O–MIX',
  'Ｋ７０Ｍ１Ｘ',
  'K٧٠M۱X',
  '\u200eK70\u00a0M1X',
  'https://door.example/j/K70M1X',
  'Join us: https://door.example/app/j/k70m1x/?from=poster#top',
  'door.example/poster/K70M1X',
])('%j is read as K70M1X', (typed) => {
  expect(cleanCode(typed)).toBe('K70M1X');
});

test('digits of any script keep their values', () => {
  expect(cleanTyped('०१२३४ ५६७८९')).toBe('0123456789');
});

test('cleaning leaves every code that can be issued as it is', () => {
  const code = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 6, maxLength: 6 });
  const property = fc.property(code, (issued) => {
    expect(cleanCode(issued.toLowerCase())).toBe(issued);
    expect(codeProblem(issued, 6)).toBeNull();
  });
  fc.assert(property, { seed: 5 });
});

test('no two characters of a code look alike', () => {
  expect(CODE_ALPHABET).not.toMatch(/[ILOU]/);
  expect(new Set(CODE_ALPHABET).size).toBe(32);
});

test('a code that cannot exist is refused with the cause', () => {
  expect(codeProblem('K70M1', 6)).toBe('The code needs 6 characters, and this has 5');
  expect(codeProblem(cleanCode('к70M1X'), 6)).toContain('“К”');
});

test('an email is the same in any case and with stray spaces', () => {
  expect(cleanEmail(' Owner@Example.COM ')).toBe('owner@example.com');
});

test('a whole number is read as people type it, and nothing else is', () => {
  expect([' 1200', '1 200', '1,200', '١٢٠٠', '１２００'].map(readWholeNumber)).toEqual(
    Array(5).fill(1200),
  );
  for (const typed of ['', '-5', '–5', '10-20', '2.5', '1,20', '1e3']) {
    expect(readWholeNumber(typed), typed).toBeNull();
  }
});
