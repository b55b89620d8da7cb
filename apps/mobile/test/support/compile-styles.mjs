import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import tailwind from '@tailwindcss/postcss';
import postcss from 'postcss';

const require = createRequire(import.meta.url);
const { compile } = require('react-native-css/compiler');

/** The app's classes as native styles, in JSON: what Metro puts into a phone's bundle. */
export async function compileStyles() {
  const from = 'src/global.css';
  const { css } = await postcss(tailwind({ optimize: true })).process(await readFile(from), {
    from,
  });
  return JSON.stringify(compile(css).stylesheet());
}
