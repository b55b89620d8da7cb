// Compiles the guests' ICU messages to plain functions. Each module carries its language's plural
// rule, so a page loads no parser, and Hermes needs no Intl.PluralRules.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import MessageFormat from '@messageformat/core';
import { parse } from '@messageformat/parser';
import { build } from 'esbuild';

/** @typedef {Record<string, Record<string, string>>} Catalogue Messages by section and name. */

/** @type {typeof import('@messageformat/core/lib/compile-module').default} */
const compileModule = createRequire(import.meta.url)('@messageformat/core/compile-module');

const SOURCE = join(import.meta.dirname, '../src/messages');
/** The sections in each module, which is all that one kind of screen loads. */
const MODULES = { start: ['start'], line: ['line'], signs: ['signs'], app: ['line', 'app'] };

/**
 * @param {import('@messageformat/parser').Token[]} tokens
 * @returns {string[]}
 */
function placeholdersIn(tokens) {
  return tokens.flatMap((token) => [
    ...('arg' in token ? [token.arg] : []),
    ...('cases' in token ? token.cases.flatMap((each) => placeholdersIn(each.tokens)) : []),
  ]);
}

/**
 * @param {Catalogue} catalogue
 * @returns {string[]} Such as `line.turnAt {time}`.
 */
function signaturesOf(catalogue) {
  return Object.entries(catalogue).flatMap(([section, messages]) =>
    Object.entries(messages)
      .filter(([, message]) => message.trim())
      .map(([name, message]) => {
        const placeholders = [...new Set(placeholdersIn(parse(message)))].sort();
        return [`${section}.${name}`, ...placeholders.map((each) => `{${each}}`)].join(' ');
      }),
  );
}

/**
 * Throws unless a translation has exactly the English messages, with the same placeholders.
 * @param {string} language
 * @param {Catalogue} catalogue
 * @param {Catalogue} english
 * @returns {void}
 */
export function checkCatalogue(language, catalogue, english) {
  const [given, wanted] = [signaturesOf(catalogue), signaturesOf(english)];
  const faults = [
    ...wanted.filter((each) => !given.includes(each)).map((each) => `lacks ${each}`),
    ...given.filter((each) => !wanted.includes(each)).map((each) => `has a stray ${each}`),
  ];
  if (faults.length > 0) throw new Error(`${language}.json ${faults.join(', ')}`);
}

/**
 * @param {string} language
 * @returns {Promise<Catalogue>}
 */
async function readCatalogue(language) {
  return JSON.parse(await readFile(join(SOURCE, `${language}.json`), 'utf8'));
}

/**
 * Writes `MODULE/LANGUAGE.js` for each, and `app.js`, which loads the app's translations on demand.
 * @param {string} folder
 * @returns {Promise<void>}
 */
export async function compileMessages(folder) {
  const files = (await readdir(SOURCE)).filter((file) => file.endsWith('.json'));
  const languages = files.map((file) => basename(file, '.json'));
  const english = await readCatalogue('en');

  for (const language of languages) {
    const catalogue = await readCatalogue(language);
    checkCatalogue(language, catalogue, english);
    const builds = Object.entries(MODULES).map(([name, sections]) => {
      const messages = Object.assign({}, ...sections.map((section) => catalogue[section]));
      return build({
        stdin: {
          contents: compileModule(new MessageFormat(language), messages),
          resolveDir: SOURCE,
        },
        outfile: join(folder, name, `${language}.js`),
        bundle: true,
        minify: true,
        format: 'esm',
        charset: 'utf8',
        target: 'es2020',
      });
    });
    await Promise.all(builds);
  }

  const loaders = languages
    .filter((language) => language !== 'en')
    .map((language) => `${language}: () => import('./app/${language}.js')`);
  await writeFile(join(folder, 'app.js'), `export const loaders = { ${loaders.join(', ')} };\n`);
}
