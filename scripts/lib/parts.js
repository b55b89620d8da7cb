import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { pnpm, root, run, withProgress } from './commands.js';
import { buildMessages } from './messages.js';
import { whenChanged } from './stamps.js';

const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf|wasm|webmanifest)$/;
const COMMON_INPUTS = ['package.json', 'pnpm-lock.yaml', 'scripts/lib/parts.js'];

/**
 * Writes a .br and a .gz beside each web file, so the server never compresses one itself.
 * @param {string} folder
 * @returns {Promise<void>}
 */
async function writeCompressedTwins(folder) {
  // Plain HTTP gets no Brotli, and Zopfli's gzip is 3% smaller than zlib's.
  const { gzipAsync } = await import('@gfx/zopfli');
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile() && COMPRESSIBLE.test(entry.name));
  await Promise.all(
    files.map(async ({ parentPath, name }) => {
      const path = join(parentPath, name);
      const content = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${path}.gz`, await gzipAsync(content, { numiterations: 1 }));
    }),
  );
}

/**
 * @param {string} workspace
 * @param {string} folder Where that workspace's own build script writes.
 * @returns {Promise<void>}
 */
async function buildWeb(workspace, folder) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  await run([...pnpm, '--dir', workspace, 'run', 'build'], { env });
  await writeCompressedTwins(folder);
}

/**
 * @param {string} folder
 * @returns {Promise<void>}
 */
async function bundleServer(folder) {
  // Imported late: on a fresh clone this file loads before anything is installed.
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: ['apps/server/src/app/main.ts'],
    outdir: folder,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3'],
    // The CommonJS libraries in the bundle call require() for Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
    logLevel: 'silent',
  });
}

/**
 * @typedef {object} Part
 * @property {string} label
 * @property {string[]} inputs
 * @property {unknown} [settings]
 * @property {(folder: string) => Promise<void>} build
 */

/** @type {Record<string, Part>} */
const PARTS = {
  server: {
    label: 'Building the server',
    inputs: ['apps/server', 'packages/models', 'packages/rules'],
    build: bundleServer,
  },
  guest: {
    label: 'Building the guest pages',
    inputs: ['apps/guest', 'packages'],
    build: (folder) => buildWeb('apps/guest', folder),
  },
  app: {
    label: 'Building the app (a minute or two)',
    inputs: ['apps/mobile', 'packages'],
    settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
    build: (folder) => buildWeb('apps/mobile', folder),
  },
};

/**
 * Builds the named parts, or all of them, into dist/, passing over those that are up to date.
 * @param {string[]} [names]
 * @returns {Promise<void>}
 */
export async function buildParts(names = []) {
  await buildMessages();
  const known = Object.keys(PARTS);
  for (const name of names.length > 0 ? names : known) {
    const part = PARTS[name];
    if (!part) throw new Error(`There is no part "${name}". Choose from ${known.join(', ')}.`);
    const folder = join('dist', name);
    const inputs = [...COMMON_INPUTS, ...part.inputs];
    await whenChanged({ folder, inputs, settings: part.settings }, () =>
      withProgress(part.label, async () => {
        await rm(join(root, folder), { recursive: true, force: true });
        await part.build(join(root, folder));
      }),
    );
  }
}
