import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { parseEnv } from 'node:util';
import { readSettings, type Settings } from '../../settings';
import { CADDYFILE, DATA_DIR, NAME, SETTINGS_FILE, UNIT_DIR } from './places';
import type { Site } from './site';
import { units } from './units';

export interface PlannedFile {
  /** Where it belongs on the server. */
  path: string;
  /** Makes its text from what it holds now. */
  revise: (current: string) => string;
  mode?: number;
}

export interface Plan {
  /** Those that the service will run with. */
  settings: Settings;
  /** Those that are this product's alone. */
  files: PlannedFile[];
  caddyfile: PlannedFile;
}

/** Taken from the environment of `setup` itself, when it has them. */
const PASSED_ON = ['PORT', 'SMTP_URL', 'MAIL_FROM'];
const NEW_SETTINGS = `# Settings of Virtual Queue Counter. "${NAME} --help" lists them all.
# After a change, run: systemctl restart ${NAME}
HOST=127.0.0.1
PORT=3000
TRUST_PROXY=127.0.0.1
DATA_DIR=${DATA_DIR}
`;
const SITE_START = `# ${NAME}: setup rewrites from here`;
const SITE_END = `# ${NAME}: to here`;

export function textOf(path: string): string {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

export function writePlanned({ revise, mode }: PlannedFile, path: string): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, revise(textOf(path)), { mode });
}

/** Puts `part` in place of what matches, or else at the end. The rest of the text stays. */
function withPart(text: string, earlier: RegExp, part: string): string {
  if (earlier.test(text)) return text.replace(earlier, () => part);
  return `${text.replace(/[^\n]$/, '$&\n')}${part}\n`;
}

function withSetting(text: string, [name, value]: [string, string | undefined]): string {
  if (!value) return text;
  // systemd and Node read both kinds of quotes alike, but not escapes within them.
  const quote = value.includes("'") ? '"' : "'";
  const written = /^[\w@+%=?&,.:/-]+$/.test(value) ? value : quote + value + quote;
  return withPart(text, new RegExp(`^${name}=.*`, 'gm'), `${name}=${written}`);
}

function withSite(caddyfile: string, domain: string, port: number): string {
  const site = `${SITE_START}
${domain} {
	header Strict-Transport-Security max-age=31536000
	reverse_proxy 127.0.0.1:${port}
	# Without this, Caddy logs the address of each guest whom it cannot put through.
	handle_errors {
		respond "The server is not answering. Try again in a moment." 502
	}
}
${SITE_END}`;
  return withPart(caddyfile, new RegExp(`${SITE_START}.*?${SITE_END}`, 's'), site);
}

/** `locate` says where a file of the server is found on this run. */
export function planSetup(site: Site, packageDir: string, locate: (path: string) => string): Plan {
  const current = textOf(locate(SETTINGS_FILE)) || NEW_SETTINGS;
  const owners = new Set(readSettings(parseEnv(current)).owners).add(site.email);
  const settingsText = Object.entries({
    PUBLIC_URL: `https://${site.domain}`,
    OWNERS: [...owners].join(),
    ...Object.fromEntries(PASSED_ON.map((name) => [name, process.env[name]?.trim()])),
  }).reduce(withSetting, current);
  const settings = readSettings(parseEnv(settingsText));

  const caddyfile: PlannedFile = {
    path: CADDYFILE,
    revise: (text) => withSite(text, site.domain, settings.port),
  };
  const unitFiles = Object.entries(units(packageDir)).map(
    ([name, text]): PlannedFile => ({ path: join(UNIT_DIR, name), revise: () => text }),
  );
  // The settings may hold the mail server's password.
  const settingsFile: PlannedFile = {
    path: SETTINGS_FILE,
    revise: () => settingsText,
    mode: 0o600,
  };
  return { settings, caddyfile, files: [settingsFile, ...unitFiles] };
}
