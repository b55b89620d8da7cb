import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './commands.js';

/** Installed, generated and test files, none of which reaches a build. */
const NOT_AN_INPUT = /^(node_modules|dist|test|ios|android|\..*|.*\.d\.ts|.*\.test\.tsx?)$/;

/**
 * @param {string} path A file or folder, relative to the root.
 * @returns {string[]}
 */
function inputFiles(path) {
  if (!statSync(join(root, path)).isDirectory()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap((name) => inputFiles(join(path, name)));
}

/**
 * Does the work unless the last run that finished in `folder` had the same inputs.
 * @param {{ folder: string, inputs: string[], settings?: unknown }} target
 * @param {() => Promise<void>} work
 * @returns {Promise<void>}
 */
export async function whenChanged({ folder, inputs, settings = null }, work) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of inputs.flatMap(inputFiles)) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  const digest = hash.digest('hex');
  const stamp = join(root, folder, '.stamp');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await work();
  writeFileSync(stamp, digest);
}
