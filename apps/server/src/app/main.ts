import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '../../../../package.json';
import { copySqlite } from '../db/sqlite';
import { grantPro } from './cli/grant';
import { serve } from './cli/serve';
import { demo } from './demo/command';
import { readSettings, type Settings } from './settings';

const HELP = `Usage: virtual-queue-counter [command]

  serve                            Run the server (the default)
  demo                             Run it in memory, with a sample venue and the code 000000
  plan grant EMAIL [--until DATE]  Give an account Pro
  backup FILE                      Copy the SQLite database, also while the server runs
  --help, --version

Settings come from the environment:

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

function backup(settings: Settings, file: string): void {
  if (settings.databaseUrl) throw new Error('backup copies SQLite. For PostgreSQL, use pg_dump.');
  // The copy holds members' emails and every live ticket's QR.
  process.umask(0o077);
  copySqlite(settings.dataDir, resolve(file));
  console.log(`Saved a copy in ${resolve(file)}`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      until: { type: 'string' },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const settings = readSettings(process.env);
  const [command = 'serve', first, second, extra] = positionals;
  if (command === 'serve' && !first) return serve(settings);
  if (command === 'demo' && !first) return demo(settings);
  if (command === 'backup' && first && !second) return backup(settings, first);
  if (command === 'plan' && first === 'grant' && second && !extra) {
    return grantPro(settings, second, values.until);
  }
  throw new Error(`"${positionals.join(' ')}" is not a whole command. See --help.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
