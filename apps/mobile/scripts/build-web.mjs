// Exports the app for browsers, shrinks it, and adds the service worker that keeps it on a device.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, transform } from 'esbuild';
import { minify } from 'rolldown/utils';
import { getManifest } from 'workbox-build';

const FOLDER = '../../dist/app';
const SCRIPTS = join(FOLDER, '_expo/static/js/web');
/** The oldest browsers that staff may use. `.browserslistrc` names them for the styles. */
const target = ['ios15.4', 'safari15.4', 'chrome100', 'firefox100'];

/** Metro minifies module by module. A whole file at once gets like names, and compresses better. */
async function shrink(file) {
  const lowered = await transform(await readFile(file, 'utf8'), {
    target,
    sourcefile: file,
    charset: 'utf8',
    logOverride: { 'unsupported-regexp': 'error' },
    // esbuild wants the newest Unicode for these, and the app uses only its old classes.
    supported: { 'regexp-unicode-property-escapes': true },
  });
  const { code, errors } = await minify(file, lowered.code, { compress: { target } });
  assert.deepEqual(errors, []);
  await writeFile(file, code);
}

execFileSync('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', FOLDER], {
  stdio: 'inherit',
  // Tree shaking, and exports without getters, take 15 kB off the first load. So no `export let`.
  env: {
    ...process.env,
    EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
    EXPO_UNSTABLE_TREE_SHAKING: '1',
    EXPO_UNSTABLE_LIVE_BINDINGS: '0',
  },
});
await Promise.all((await readdir(SCRIPTS)).map((name) => shrink(join(SCRIPTS, name))));

const { manifestEntries, warnings } = await getManifest({
  globDirectory: FOLDER,
  // Not the QR decoder or pictures: scanning needs the server, and counting needs neither.
  globPatterns: ['**/*.{css,html,js,webmanifest,woff2}'],
  modifyURLPrefix: { '': '/app/' },
  // The copy that the browser has just loaded is then not downloaded again.
  dontCacheBustURLsMatching: /[0-9a-f]{32}\.\w+$/,
});
assert.deepEqual(warnings, []);

await build({
  entryPoints: ['scripts/service-worker.js'],
  outfile: join(FOLDER, 'sw.js'),
  bundle: true,
  minify: true,
  target,
  define: { 'self.APP_FILES': JSON.stringify(manifestEntries) },
});
