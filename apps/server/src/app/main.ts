import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs, parseEnv } from 'node:util';
import { version } from '../../../../package.json';
import { backUp, backUpInto, restore } from './cli/backup';
import { check } from './cli/check';
import { grantPro } from './cli/grant';
import { serve } from './cli/serve';
import { setUp, writeSetup } from './cli/setup';
import { SETTINGS_FILE } from './cli/setup/places';
import { readSite } from './cli/setup/site';
import { demo } from './demo/command';
import { readSettings, type Settings } from './settings';

/** The bundle is dist/server/main.js. */
const PACKAGE_DIR = join(import.meta.dirname, '../..');

const HELP = `Usage: virtual-queue-counter [command]

  serve                               Run the server (the default)
  demo                                Run it in memory, with a sample venue and the code 000000
  setup DOMAIN EMAIL [--into FOLDER]  Go live on this Debian or Ubuntu server, or only write the files
  check                               Say what is right and what to mend, a line each
  plan grant EMAIL [--until DATE]     Give an account Pro
  backup FILE                         Copy the SQLite database, also while the server runs
  backup FOLDER --keep NUMBER         Add a dated copy to the folder, and keep the newest
  restore FILE                        Put a copy back, and keep the database that it replaces
  --help, --version

Settings come from the environment, and after setup from ${SETTINGS_FILE}:

  HOST, PORT           Where to listen (127.0.0.1, 3000)
  PUBLIC_URL           The base of QR codes and invite links
  DATA_DIR             The SQLite file's folder (./data)
  DATABASE_URL         PostgreSQL instead of SQLite
  SMTP_URL, MAIL_FROM  Mail for sign-in codes; without it they are printed
  OWNERS               Emails that may create venues and have Pro; others need an invite
  TRUST_PROXY          Addresses of proxies whose forwarded address is believed
  CORS_ORIGIN          Another site whose pages may call the API
  RATE_LIMITS          on or off (on)
  METRICS_PORT         Serve /metrics on this port
  LOG_LEVEL            silent, error, warn or info (warn)`;

/** Those of the service that `setup` installed, unless the environment names other data. */
async function serviceSettings(): Promise<Settings> {
  const { env } = process;
  if (env.DATA_DIR || env.DATABASE_URL || !existsSync(SETTINGS_FILE)) return readSettings(env);
  const installed = await readFile(SETTINGS_FILE, 'utf8').catch(() => {
    throw new Error(`Cannot read ${SETTINGS_FILE}. Run this with sudo, or set DATA_DIR.`);
  });
  return readSettings({ ...env, ...parseEnv(installed) });
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      until: { type: 'string' },
      into: { type: 'string' },
      keep: { type: 'string' },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const { until, into, keep } = values;
  const [command = 'serve', ...words] = positionals;
  const [first = '', second = ''] = words;
  const is = (name: string, wordCount: number, option?: keyof typeof values): boolean =>
    command === name &&
    words.length === wordCount &&
    [...words, ...Object.values(values)].every(Boolean) &&
    Object.keys(values).every((given) => given === option);

  if (is('serve', 0)) return serve(readSettings(process.env));
  if (is('demo', 0)) return demo(readSettings(process.env));
  if (is('setup', 2, 'into')) {
    const site = readSite(first, second);
    if (into) return writeSetup(site, PACKAGE_DIR, into);
    return setUp(site, { root: '/', packageDir: PACKAGE_DIR, answers: process.stdin });
  }
  if (is('check', 0)) return check(await serviceSettings());
  if (is('backup', 1)) return backUp(await serviceSettings(), first);
  if (is('backup', 1, 'keep') && keep) return backUpInto(await serviceSettings(), first, keep);
  if (is('restore', 1)) return restore(await serviceSettings(), first);
  if (is('plan', 2, 'until') && first === 'grant') {
    return grantPro(await serviceSettings(), second, until);
  }
  throw new Error(`"${process.argv.slice(2).join(' ')}" is not a whole command. See --help.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
