// `setup` on a scratch root. Caddy and the server are real; what would change this machine is not.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { parseEnv } from 'node:util';
import { expect } from '@playwright/test';
import { setUp } from '../../apps/server/src/app/cli/setup';
import { LOOPBACK_NAMES, runCommand } from '../../apps/server/test/server-process';
import { root } from '../../scripts/lib/commands.js';
import { freePort } from '../../scripts/lib/ports.js';
import { programPath } from '../../scripts/lib/programs.js';
import { startDaemon } from './support/daemon';
import { engines } from './support/engines';
import { Phone } from './support/phone';
import { scratchFolder, test } from './support/scratch';
import { DOMAIN, httpsSite, OWNER, startCaddy } from './support/sites';
import { openSwitchboard } from './support/switchboard';

const NAME = 'virtual-queue-counter';
const OTHER_SITE = 'shop.example.com {\n\trespond "Shop"\n}\n';

/** A fresh server. Its stand-in programs note how they were called, and installing Caddy brings `caddyfile`. */
async function scratchMachine(later, caddyfile = OTHER_SITE) {
  const top = scratchFolder(later);
  const read = (path) => (existsSync(join(top, path)) ? readFileSync(join(top, path), 'utf8') : '');
  for (const folder of ['bin', 'etc/caddy', 'etc/systemd/system']) {
    mkdirSync(join(top, folder), { recursive: true });
  }
  writeFileSync(join(top, 'packaged'), caddyfile);
  const note = `echo "$(basename "$0") $*" >> calls`;
  const standIns = {
    systemctl: note,
    useradd: note,
    id: 'grep -qs useradd calls',
    'apt-get': `${note}; [ "$1" = update ] || { ln -s '${await programPath('caddy')}' bin/caddy; cp packaged etc/caddy/Caddyfile; }`,
  };
  for (const [name, script] of Object.entries(standIns)) {
    const text = `#!/bin/sh\nPATH=/usr/bin:/bin\ncd '${top}' || exit 1\n${script}\n`;
    writeFileSync(join(top, 'bin', name), text, { mode: 0o755 });
  }
  const port = await freePort();

  /** A unit's command and environment, as systemd would run it. */
  function unit(name) {
    const [, line] = /^ExecStart=(.*)/m.exec(read(`etc/systemd/system/${name}.service`));
    const env = parseEnv(read(`etc/${NAME}.env`).replace('=/var/', `=${top}/var/`));
    const words = line.replace(' /var/lib/', ` ${top}/var/lib/`).match(/"[^"]+"|\S+/g);
    return { command: words.map((word) => word.replaceAll('"', '')), env };
  }

  return {
    top,
    read,
    unit,
    async startServiceWhenAsked() {
      await expect.poll(() => read('calls')).toContain(`systemctl restart ${NAME}\n`);
      await startDaemon(later, unit(NAME).command, port, unit(NAME).env);
    },
    /** Gives all that it printed. */
    async setUp(answer) {
      const [{ env }, { log }] = [process, console];
      const lines = [];
      process.env = { PATH: join(top, 'bin'), HOME: top, PORT: `${port}` };
      console.log = (line) => lines.push(line);
      const machine = { root: top, packageDir: root, answers: Readable.from(answer) };
      await setUp({ domain: DOMAIN, email: OWNER }, machine).catch(({ message }) =>
        lines.push(message),
      );
      [process.env, console.log] = [env, log];
      return lines.join('\n');
    },
  };
}

test('setup shows what it would change, and changes nothing without a yes', async ({ later }) => {
  const machine = await scratchMachine(later);
  const before = readdirSync(machine.top, { recursive: true });
  for (const answer of ['n\n', '\n', '']) {
    expect(await machine.setUp(answer)).toMatch(
      /package caddy.*Add the user.*Caddyfile.*Nothing was changed\.$/s,
    );
  }
  expect(readdirSync(machine.top, { recursive: true })).toEqual(before);
});

test('setup ends with a link that signs the owner in over HTTPS, and a fresh one next time', async ({
  later,
}) => {
  const machine = await scratchMachine(later);
  const [first] = await Promise.all([machine.setUp('y\n'), machine.startServiceWhenAsked()]);
  const caddyfile = machine.read('etc/caddy/Caddyfile');
  const second = await machine.setUp('Yes\n');
  const [stale, fresh] = [first, second].map((output) => output.split('\n').at(-1));
  expect(fresh).toMatch(/^https:\/\/door\.example\.com\/\S+$/);
  expect(caddyfile).toContain(OTHER_SITE);
  expect(machine.read('etc/caddy/Caddyfile')).toBe(caddyfile);
  expect(machine.read('calls').match(/^(apt-get install|useradd)/gm)).toHaveLength(2);
  expect(machine.read('calls')).toMatch(/enable --now \S+-backup\.timer.*reload-or-restart caddy/s);

  const caddy = await startCaddy(later, join(machine.top, 'etc/caddy/Caddyfile'));
  const switchboard = await openSwitchboard(fresh, caddy.port);
  later(switchboard.close);
  const newWindow = await engines.Chromium(later, switchboard.address);
  const REFUSED = /This link cannot be used/;
  for (const [link, words] of [
    [stale, REFUSED],
    [fresh, /No venues yet/],
    [fresh, REFUSED],
  ]) {
    const phone = new Phone(await newWindow());
    await phone.open(link);
    await phone.shows(words);
  }

  const { command, env } = machine.unit(`${NAME}-backup`);
  expect(`${spawnSync(command[0], command.slice(1), { env }).stdout}`).toContain(
    '/backups/counter-',
  );
  const reach = { ...LOOPBACK_NAMES, PUBLIC_URL: `https://${DOMAIN}:${caddy.port}` };
  const check = async (changes) =>
    (await runCommand(['check'], { ...env, ...reach, ...changes })).output;
  const trusting = { NODE_EXTRA_CA_CERTS: caddy.authority };
  const findings = await check(trusting);
  for (const subject of ['Public address', 'HTTPS', 'WebSockets', 'Proxy', 'Last backup']) {
    expect(findings).toMatch(new RegExp(`^ok +${subject}`, 'm'));
  }
  expect(await check()).toMatch(/^FIX +HTTPS +No trusted certificate/m);
  expect(await check({ ...trusting, TRUST_PROXY: '' })).toMatch(/^FIX +Proxy/m);
});

test('setup leaves Caddy as it was when another site already has the domain', async ({ later }) => {
  const taken = OTHER_SITE.replace('shop.example.com', DOMAIN);
  const machine = await scratchMachine(later, taken);
  expect(await machine.setUp('y\n')).toMatch(/left as it was.*ambiguous site/s);
  expect(machine.read('etc/caddy/Caddyfile')).toBe(taken);
  expect(readdirSync(join(machine.top, 'etc/caddy'))).toEqual(['Caddyfile']);
  expect(machine.read('calls')).not.toContain('systemctl');
});

test('systemd finds no fault in the service, the backup or its timer', async ({ later }) => {
  const folder = scratchFolder(later);
  await runCommand(['setup', DOMAIN, OWNER, '--into', folder]);
  const files = [`${NAME}.service`, `${NAME}-backup.service`, `${NAME}-backup.timer`];
  const { status, output } = spawnSync('systemd-analyze', [
    'verify',
    ...files.map((name) => join(folder, name)),
  ]);
  expect(output.join('')).not.toContain(NAME);
  expect(status).toBe(0);
});

test("Caddy logs no guest's address, also while the server is down", async ({ later }) => {
  const site = await httpsSite(later);
  const env = { ...LOOPBACK_NAMES, NODE_EXTRA_CA_CERTS: site.authority };
  const visit = `fetch('${site.url}:${site.port}/j/ABC123').then(({ status }) => console.log(status))`;
  const statusOfVisit = () => Number(spawnSync(process.execPath, ['-e', visit], { env }).stdout);
  expect(statusOfVisit()).toBe(404);
  await site.server.program.stop();
  expect(statusOfVisit()).toBe(502);
  await site.server.start();
  expect(site.log()).not.toMatch(/remote_ip|ABC123/);
});
