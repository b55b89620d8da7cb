import { appendFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSite } from '../src/app/cli/setup/site';
import { units } from '../src/app/cli/setup/units';
import { scratchFolder } from './scratch-folder';
import { runCommand } from './server-process';

const OTHER_SITE = 'shop.example.com {\n\trespond "Shop"\n}';

function setupFolder() {
  const folder = scratchFolder();
  const read = (name) => readFileSync(join(folder, name), 'utf8');
  return {
    folder,
    read,
    settings: () => parseEnv(read('virtual-queue-counter.env')),
    setup: (domain, email, env) => runCommand(['setup', domain, email, '--into', folder], env),
  };
}

test('--into writes the service, the Caddyfile, the settings and the nightly backup', async () => {
  const { folder, read, settings, setup } = setupFolder();
  expect(await setup('https://Door.Example.com/app', ' Ana@Example.com')).toMatchObject({
    code: 0,
  });

  expect(settings()).toMatchObject({
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://door.example.com',
    OWNERS: 'ana@example.com',
    TRUST_PROXY: '127.0.0.1',
  });
  expect(statSync(join(folder, 'virtual-queue-counter.env')).mode & 0o777).toBe(0o600);
  expect(read('virtual-queue-counter.service').split('\n')).toEqual(
    expect.arrayContaining(['User=virtual-queue-counter', 'Restart=always', 'LimitNOFILE=262144']),
  );
  expect(read('virtual-queue-counter-backup.service')).toMatch(/ backup \S+ --keep 14$/m);
  expect(read('virtual-queue-counter-backup.timer')).toContain('OnCalendar=');
  expect(read('Caddyfile')).toMatch(/^door\.example\.com \{$.*reverse_proxy 127\.0\.0\.1:3000/ms);
});

test("another run keeps the operator's settings, the owners and other sites", async () => {
  const { folder, read, settings, setup } = setupFolder();
  writeFileSync(join(folder, 'Caddyfile'), OTHER_SITE);
  const mail = {
    SMTP_URL: 'smtps://door:pa$&s@127.0.0.1',
    MAIL_FROM: '"Bar #1" <door@example.com>',
  };
  await setup('old.example.com', 'ana@example.com', { ...mail, PORT: '3100' });
  appendFileSync(join(folder, 'virtual-queue-counter.env'), 'LOG_LEVEL=info');
  appendFileSync(join(folder, 'Caddyfile'), OTHER_SITE.replace('shop', 'blog'));

  await setup('door.example.com', "o'neil@example.com");
  expect(settings()).toMatchObject({
    ...mail,
    LOG_LEVEL: 'info',
    PUBLIC_URL: 'https://door.example.com',
    OWNERS: "ana@example.com,o'neil@example.com",
  });
  expect(read('Caddyfile').match(/^\w+(?=\.example\.com \{)/gm)).toEqual(['shop', 'door', 'blog']);
  expect(read('Caddyfile')).toContain(OTHER_SITE);
  expect(read('Caddyfile')).toContain('127.0.0.1:3100');
});

test('a domain is taken as people paste it', () => {
  const pasted = {
    'door.example.com': [
      ' DOOR.example.com. ',
      'HTTP://door.example.com/j/ABC?x#y',
      'door.example.com:443/',
      'ｄｏｏｒ。example.com\u200b',
    ],
    'xn--tr-xka.example.com': ['Tür.example.com'],
  };
  for (const [domain, forms] of Object.entries(pasted)) {
    for (const form of forms) expect(readSite(form, 'ana@example.com').domain).toBe(domain);
  }
});

test('what is no domain or no email is refused, and nothing is written', async () => {
  const mistakes = [
    'localhost',
    '127.0.0.1',
    '[::1]',
    '*.example.com',
    'door.example.com:8443',
    'ana@example.com',
    'a.example.com\nb.example.com',
    'door.example.com {',
    'door..example.com',
  ];
  for (const domain of mistakes) {
    expect(() => readSite(domain, 'ana@example.com'), domain).toThrow(/domain|port/);
  }
  const { folder, setup } = setupFolder();
  expect(await setup('door.example.com', 'ana@example.com\nPORT=1')).toEqual({
    code: 1,
    output: expect.stringMatching(/name@example.com/),
  });
  expect(readdirSync(folder)).toEqual([]);
});

test('the service can read a product that is installed in a home folder', () => {
  const service = units('/root/100% mine/node_modules/virtual-queue-counter')[
    'virtual-queue-counter.service'
  ];
  expect(service).toContain('BindReadOnlyPaths="/root/100%% mine/node_modules"\n');
  expect(service).toMatch(/ "\/root\/100%% mine\/.*\.js" serve\n/);
});
