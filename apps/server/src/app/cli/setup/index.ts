import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { access, constants } from 'node:fs/promises';
import { createServer } from 'node:net';
import { basename, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { openDatabase } from '../../../db/open';
import { issueSignInLink, LINK_LIFETIME_HOURS } from '../../../features/accounts/links';
import type { Settings } from '../../settings';
import { planSetup, writePlanned } from './files';
import { NAME, UNIT_DIR } from './places';
import type { Site } from './site';
import { stepsOf } from './steps';

export interface Machine {
  /** The top of its file system. */
  root: string;
  /** Where the product is installed. */
  packageDir: string;
  answers: NodeJS.ReadableStream;
}

async function agrees(answers: NodeJS.ReadableStream): Promise<boolean> {
  process.stdout.write('Go ahead? [y/N] ');
  const lines = createInterface({ input: answers, terminal: false });
  const [answer = ''] = await Promise.race([once(lines, 'line'), once(lines, 'close')]);
  lines.close();
  return /^y(es)?$/i.test(answer.trim());
}

/** Or Caddy would publish whatever listens there now. */
async function requireFreePort({ host, port }: Settings): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} is in use. Stop that program, or run setup with another PORT.`);
  });
  probe.close();
}

async function signInLink(settings: Settings, { domain, email }: Site): Promise<string> {
  const { db, close } = await openDatabase(settings, () => {});
  return issueSignInLink(db, email, `https://${domain}`, Date.now()).finally(close);
}

export async function setUp(site: Site, { root, packageDir, answers }: Machine): Promise<void> {
  const locate = (path: string): string => join(root, path);
  await access(locate(UNIT_DIR), constants.W_OK).catch(() => {
    throw new Error(
      'setup needs sudo, on a Debian or Ubuntu server. With --into FOLDER it only writes its files there.',
    );
  });
  const plan = planSetup(site, packageDir, locate);
  const { settings } = plan;
  const steps = await stepsOf(plan, locate);
  console.log(['This will:', ...steps.map(({ change }) => `  - ${change}`)].join('\n'));
  console.log(`Only ${settings.owners?.join(', ')} may then create venues.`);
  if (!(await agrees(answers))) throw new Error('Nothing was changed.');

  if (!existsSync(locate(`${UNIT_DIR}/${NAME}.service`))) await requireFreePort(settings);
  for (const [index, { change, run }] of steps.entries()) {
    console.log(`${index + 1}/${steps.length} ${change}`);
    await run();
  }
  const link = await signInLink({ ...settings, dataDir: locate(settings.dataDir) }, site);
  console.log(`
Done. If ${site.domain} does not open within a minute, "sudo ${NAME} check" says why.
This link signs ${site.email} in, once, within ${LINK_LIFETIME_HOURS} hours. Run setup again for a fresh one.

${link}`);
}

/** Writes the same files into one folder, and changes nothing else. */
export function writeSetup(site: Site, packageDir: string, folder: string): void {
  const locate = (path: string): string => resolve(folder, basename(path));
  const { files, caddyfile } = planSetup(site, packageDir, locate);
  for (const file of [...files, caddyfile]) {
    writePlanned(file, locate(file.path));
    console.log(`Wrote ${locate(file.path)}, which belongs at ${file.path}`);
  }
}
