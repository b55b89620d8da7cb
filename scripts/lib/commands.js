import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** @type {{ packageManager: string }} */
const { packageManager } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

/** The workspace's own pnpm release, so that Node is all a machine needs. */
export const pnpm = ['npx', '--yes', packageManager];

/**
 * Runs a command from the repository's root. Its output is shown only if it fails, unless
 * `options.stdio` says otherwise.
 * @param {string[]} command
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export async function run([program = '', ...args], options = {}) {
  const child = spawn(program, args, { cwd: root, stdio: ['ignore', 'pipe', 'pipe'], ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => {
      output += text;
    });
  }
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${output}"${[program, ...args].join(' ')}" failed.`);
}

/**
 * Shows that slow work is going on, and how long it took.
 * @param {string} label
 * @param {() => Promise<void>} work
 * @returns {Promise<void>}
 */
export async function withProgress(label, work) {
  const startedAt = Date.now();
  process.stderr.write(`${label} `);
  const dots = setInterval(() => process.stderr.write('.'), 3000);
  try {
    await work();
    process.stderr.write(` done in ${Math.ceil((Date.now() - startedAt) / 1000)} s`);
  } finally {
    clearInterval(dots);
    process.stderr.write('\n');
  }
}

/**
 * Ends a script with the failure's message rather than a stack trace.
 * @param {Error} error
 * @returns {never}
 */
export function fail(error) {
  console.error(error.message);
  process.exit(1);
}
