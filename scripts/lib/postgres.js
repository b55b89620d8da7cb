import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { run } from './commands.js';
import { freePort } from './ports.js';
import { findOrInstall, findProgram, isRoot } from './programs.js';

const DEBIAN_RELEASES = '/usr/lib/postgresql';

/** @returns {Promise<string>} The folder of PostgreSQL's programs, which Debian keeps off PATH. */
async function programFolder() {
  const server = await findOrInstall({
    debianPackage: 'postgresql',
    advice: 'PostgreSQL was not found. Install it, and put the folder that holds initdb on PATH.',
    find: () => {
      const releases = existsSync(DEBIAN_RELEASES) ? readdirSync(DEBIAN_RELEASES) : [];
      const folders = releases.map((release) => join(DEBIAN_RELEASES, release, 'bin'));
      return findProgram(['postgres'], folders.reverse());
    },
  });
  return dirname(await realpath(server));
}

/** @returns {{ uid: number, gid: number } | undefined} PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (!isRoot) return undefined;
  const [uid = 0, gid = 0] = ['-u', '-g'].map((flag) =>
    Number(execFileSync('id', [flag, 'nobody'])),
  );
  return { uid, gid };
}

/**
 * @typedef {object} Cluster
 * @property {string} url The address of its first database.
 * @property {() => Promise<string>} createDatabase Makes an empty database and gives its address.
 * @property {() => Promise<void>} stop Drops every connection and keeps the data.
 * @property {() => Promise<void>} start Starts it again on the same port.
 * @property {() => Promise<void>} close Stops it and deletes its data.
 */

/**
 * Starts a throwaway PostgreSQL cluster on loopback, with synced commits as in production.
 * @returns {Promise<Cluster>}
 */
export async function startPostgres() {
  const programs = await programFolder();
  const folder = await mkdtemp(join(tmpdir(), 'vqc-postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const asUser = { ...user, cwd: folder };
  const port = await freePort();
  const address = `postgres://postgres@127.0.0.1:${port}`;
  const init = [
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  ];
  await run([join(programs, 'initdb'), ...init, folder], asUser);

  let databases = 0;
  let stop = async () => {};

  /** @returns {Promise<void>} */
  async function start() {
    const flags = ['-D', folder, '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-N', '300'];
    const server = spawn(join(programs, 'postgres'), flags, {
      ...asUser,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    const fastShutdown = () => server.kill('SIGINT');
    process.once('exit', fastShutdown);
    const exited = once(server, 'exit').then(() => process.off('exit', fastShutdown));
    stop = async () => {
      fastShutdown();
      await exited;
    };
    let log = '';
    for await (const line of createInterface(server.stderr)) {
      if (line.includes('ready to accept connections')) {
        setImmediate(() => server.stderr.resume());
        return;
      }
      log += `${line}\n`;
    }
    throw new Error(`${log}PostgreSQL did not start.`);
  }

  await start();
  return {
    url: `${address}/postgres`,
    start,
    stop: () => stop(),
    async createDatabase() {
      const name = `scratch_${++databases}`;
      await run([join(programs, 'createdb'), `--maintenance-db=${address}/postgres`, name]);
      return `${address}/${name}`;
    },
    async close() {
      await stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
