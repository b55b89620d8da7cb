// Installs the product outside the checkout, as a user would, and runs the main job on the installed
// command. From a tarball, from the last commit's git URL, or with no name both ways.
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { fail, root, run, withProgress } from './lib/commands.js';

/**
 * Each installs into a folder, and gives the folder of the command.
 * @type {Record<string, (folder: string) => Promise<string>>}
 */
const WAYS = {
  /** By the Dockerfile's own build steps, which this tests too. */
  async tarball(folder) {
    const [, buildStage = ''] = (await readFile(join(root, 'Dockerfile'), 'utf8')).split(/^FROM /m);
    for (const [, step = ''] of buildStage.matchAll(/^RUN (.+)/gm)) {
      await run(['sh', '-c', step], { env: { ...process.env, PRODUCT: folder } });
    }
    return join(folder, 'bin');
  },

  async git(folder) {
    await mkdir(folder);
    await writeFile(join(folder, 'package.json'), '{}');
    await run(['npm', 'install', `git+${pathToFileURL(root)}`], { cwd: folder });
    return join(folder, 'node_modules/.bin');
  },
};

/**
 * @param {string} way
 * @param {string} scratch
 * @returns {Promise<void>}
 */
async function tryInstall(way, scratch) {
  const install = WAYS[way];
  if (!install) throw new Error(`There is no way "${way}". Choose tarball or git.`);
  const command = join(await install(join(scratch, way)), 'virtual-queue-counter');
  await run([command, '--version']);
  const mainJob = ['--config', 'hosting.config.ts', '--grep', 'main job in Chromium, over HTTPS'];
  await run(
    ['npm', '--prefix', 'e2e', 'test', '--', ...mainJob, '--output', `test-results/${way}`],
    {
      env: { ...process.env, TEST_COMMAND: command },
      stdio: 'inherit',
    },
  );
}

const ways = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(WAYS);
const scratch = await mkdtemp(join(tmpdir(), 'vqc-install-'));
await withProgress(`Trying the install from ${ways.join(' and ')}`, async () => {
  // Side by side, since each spends minutes on one core where the SQLite driver is compiled.
  const outcomes = await Promise.allSettled(ways.map((way) => tryInstall(way, scratch)));
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
})
  .finally(() => rm(scratch, { recursive: true, force: true }))
  .catch(fail);
