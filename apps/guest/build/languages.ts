import { readFileSync } from 'node:fs';
import type { Plugin } from 'vite';
import { directionOf, LANGUAGES } from '../../../packages/rules/src/languages.ts';

const COMPILED = new URL('../../../packages/ui/dist/', import.meta.url);
const read = (file: string): string => readFileSync(new URL(file, COMPILED), 'utf8');

/**
 * Writes a page for each language, which fetches its messages beside the script and not after it,
 * and tells the service worker which files to keep. Their hashes make each release replace it.
 */
export function languages(base: string): Plugin {
  return {
    name: 'languages',
    enforce: 'post',
    async generateBundle(_, bundle) {
      const { 'index.html': page, 'service-worker.js': worker } = bundle;
      if (page?.type !== 'asset' || worker?.type !== 'chunk') throw new Error('A part is missing');
      delete bundle['index.html'];
      const emit = (fileName: string, source: string): string =>
        this.emitFile({ type: 'asset', fileName, source });
      // One folder for all, so that a page finds any other language without a list of them.
      const folder = `assets/${read('.stamp').slice(0, 8)}`;

      for (const language of LANGUAGES) {
        for (const file of [`line/${language}.js`, `signs/${language}.js`]) {
          emit(`${folder}/${file}`, read(file));
        }
        const { default: start } = await import(new URL(`start/${language}.js`, COMPILED).href);
        const script = `<script id="words" type="module" src="${base}${folder}/line/${language}.js"></script>`;
        const html = String(page.source)
          .replace('lang="en"', `lang="${language}" dir="${directionOf(language)}"`)
          .replace('</head>', `${script}$&`)
          .replace(/\{(\w+)\}/g, (_, name) => start[name]())
          .replace(/\n\s*/g, '');
        emit(`${language}.html`, html);
      }

      const files = Object.keys(bundle).filter((name) => name.startsWith('assets/page-'));
      const addresses = [...files, `${folder}/line/LANGUAGE.js`].map((name) => base + name);
      worker.code = worker.code.replaceAll('PAGE_FILES', JSON.stringify(addresses));
    },
  };
}
