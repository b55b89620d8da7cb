// Runs after the web export: bundles the service worker with the list of files that it keeps.
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { build } from 'esbuild';

const folder = '../../dist/app';
// Not the QR decoder or pictures: scanning needs the server, and counting needs neither.
const KEPT = /\.(css|html|js|webmanifest|woff2)$/;
const NAMED_BY_CONTENT = /[0-9a-f]{32}\.\w+$/;

async function entryOf(file) {
  const url = `/app/${file.replaceAll(sep, '/')}`;
  // With no revision, the copy that the browser has just loaded is not downloaded again.
  if (NAMED_BY_CONTENT.test(file)) return { url, revision: null };
  const content = await readFile(join(folder, file));
  return { url, revision: createHash('sha256').update(content).digest('hex').slice(0, 16) };
}

const files = (await readdir(folder, { recursive: true })).filter((file) => KEPT.test(file));

await build({
  entryPoints: ['scripts/service-worker.js'],
  outfile: join(folder, 'sw.js'),
  bundle: true,
  minify: true,
  define: { 'self.APP_FILES': JSON.stringify(await Promise.all(files.sort().map(entryOf))) },
});
