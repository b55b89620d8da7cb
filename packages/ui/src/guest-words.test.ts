import { chooseLanguage, LANGUAGES } from '@vqc/rules';
import { expect, onTestFinished, test, vi } from 'vitest';
import { checkCatalogue } from '../scripts/compile-messages.js';
import { createWords } from './guest-words';
import german from './messages/de.json';
import english from './messages/en.json';

const wordsIn = async (language, locales = []) =>
  createWords(language, (await import(`../dist/app/${language}.js`)).default, locales);

test.each([
  [['fi-FI', 'sv;q=0.8', 'en'], 'sv'],
  [[null, ' ZH-Hant-TW'], 'zh'],
  [['kok-IN'], 'en'],
  [['../de'], 'de'],
  [[], 'en'],
])('a device that asks for %j gets %s', (tags, language) => {
  expect(chooseLanguage(tags)).toBe(language);
});

test.each([
  [{ join: '' }, 'lacks line.join'],
  [{ turnAt: 'Du bist bald dran.' }, 'lacks line.turnAt {time}'],
  [{ jion: 'Anstellen' }, 'has a stray line.jion'],
])('a translation with %o stops the build', (change, fault) => {
  const changed = { ...german, line: { ...german.line, ...change } };
  expect(() => checkCatalogue('de', changed, english)).toThrow(`de.json ${fault}`);
});

test('every language counts by its own rules without Intl.PluralRules, as on Hermes', async () => {
  vi.stubGlobal('Intl', { NumberFormat: Intl.NumberFormat, DateTimeFormat: Intl.DateTimeFormat });
  onTestFinished(vi.unstubAllGlobals);
  const parties = {};
  for (const language of LANGUAGES) {
    const words = await wordsIn(language);
    parties[language] = [2, 5, 12].map((count) => words.party({ count }));
    expect(parties[language][2]).toContain('12');
  }
  expect(parties.pl).toEqual(['2 osoby', '5 osób', '12 osób']);
  expect(parties.ar).toEqual(['شخصان', '5 أشخاص', '12 شخصًا']);
});

test.each([
  ['en', ['en-US'], /^11:40\sPM$/],
  ['en', ['en-GB'], /^23:40$/],
  ['en', ['fi-FI'], /^23:40$/],
  ['de', ['en-US'], /^23:40$/],
  ['ar', ['ar-EG'], /^11:40\sم$/],
])('in %s, a phone set to %j writes a time as %s', async (language, locales, time) => {
  expect((await wordsIn(language, locales)).clockTime('2027-01-09T23:40:00', 0)).toMatch(time);
});
