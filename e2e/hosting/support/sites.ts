import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect } from '@playwright/test';
import {
  runCommand,
  type ServerProcess,
  startServerProcess,
} from '../../../apps/server/test/server-process';
import { freePort } from '../../../scripts/lib/ports.js';
import { startDaemon } from './daemon';
import { type Later, scratchFolder } from './scratch';

export const DOMAIN = 'door.example.com';
export const OWNER = 'owner@example.com';

export interface Site {
  /** As people open it. */
  url: string;
  /** Where on loopback that address is to lead. */
  port: number;
  server: ServerProcess;
}

export interface Caddy {
  port: number;
  /** The file of the certificate that signs its own. */
  authority: string;
  log: () => string;
}

/** Serves a Caddyfile as it is, but on loopback, and with certificates from an authority of its own. */
export async function startCaddy(later: Later, caddyfile: string): Promise<Caddy> {
  const HOME = scratchFolder(later);
  const [port, httpPort] = await Promise.all([freePort(), freePort()]);
  const config = join(HOME, 'Caddyfile');
  writeFileSync(
    config,
    `{
	admin off
	local_certs
	skip_install_trust
	ocsp_stapling off
	default_bind 127.0.0.1
	https_port ${port}
	http_port ${httpPort}
	storage file_system ${HOME}
}
import ${caddyfile}
`,
  );
  const log = await startDaemon(later, ['caddy', 'run', '--config', config], port, { HOME });
  await expect.poll(log).toMatch(new RegExp(`certificate obtained.*${DOMAIN}`));
  return { port, log, authority: join(HOME, 'pki/authorities/local/root.crt') };
}

/** The server behind Caddy, with the settings and the Caddyfile that `setup` writes. */
export async function httpsSite(later: Later): Promise<Site & Caddy> {
  const folder = scratchFolder(later);
  await runCommand(['setup', DOMAIN, OWNER, '--into', folder], { PORT: `${await freePort()}` });
  const settings = parseEnv(readFileSync(join(folder, 'virtual-queue-counter.env'), 'utf8'));
  const server = await startServerProcess({
    ...settings,
    DATA_DIR: join(folder, 'data'),
    RATE_LIMITS: 'on',
  });
  later(server.close);
  return {
    url: `https://${DOMAIN}`,
    server,
    ...(await startCaddy(later, join(folder, 'Caddyfile'))),
  };
}

/** Under a name that browsers do not trust as they do localhost, so that they withhold several APIs. */
export async function lanSite(later: Later): Promise<Site> {
  const url = 'http://door.test:3000';
  const server = await startServerProcess({ PUBLIC_URL: url, RATE_LIMITS: 'on' });
  later(server.close);
  return { url, server, port: Number(server.env.PORT) };
}
