// The development loop. Expo's server hot-reloads the app; the API server and the guest pages are
// rebuilt and restarted whenever their source changes.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, watch } from 'node:fs';
import { join } from 'node:path';
import { fail, root } from './lib/commands.js';
import { installDependencies } from './lib/dependencies.js';
import { buildParts } from './lib/parts.js';

const SETTLE_MS = 200;

let stopServer = async () => {};

/** @returns {Promise<void>} */
async function rebuildAndRestart() {
  await buildParts(['server', 'guest']);
  await stopServer();
  const command = ['bin/virtual-queue-counter.js', ...process.argv.slice(2)];
  const server = spawn(process.execPath, command, {
    cwd: root,
    env: { DATA_DIR: 'data/dev', CORS_ORIGIN: 'http://localhost:8081', ...process.env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(server, 'exit');
  stopServer = async () => {
    server.kill();
    await exited;
  };
}

await installDependencies().catch(fail);
let turn = rebuildAndRestart().catch(fail);
await turn;

/** @type {NodeJS.Timeout | undefined} */
let settling;
const packages = readdirSync(join(root, 'packages')).filter((name) => !name.startsWith('.'));
for (const workspace of [
  'apps/server',
  'apps/guest',
  ...packages.map((name) => `packages/${name}`),
]) {
  watch(join(root, workspace, 'src'), { recursive: true }, () => {
    clearTimeout(settling);
    settling = setTimeout(() => {
      turn = turn.then(rebuildAndRestart).catch((error) => console.error(error.message));
    }, SETTLE_MS);
  });
}

const mobile = join(root, 'apps/mobile');
const serverUrl = process.env.PUBLIC_URL ?? `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const expo = spawn(join(mobile, 'node_modules/.bin/expo'), ['start'], {
  cwd: mobile,
  env: {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
  },
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
await once(expo, 'exit');
await stopServer();
process.exit();
