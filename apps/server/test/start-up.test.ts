import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { version } from '../../../package.json';
import { freePort } from '../../../scripts/lib/ports.js';
import { newVenue, ok } from './people';
import { startProgram } from './program';
import { clusterUrl, query, realServer } from './real-server';
import { COMMAND } from './server-process';

async function expectRefusal(env, pattern, args = ['serve']) {
  const program = startProgram([COMMAND, ...args], env);
  expect(await program.exited).toBeGreaterThan(0);
  expect(program.output().trim().split('\n')).toEqual([expect.stringMatching(pattern)]);
}

test('--help lists the commands and --version prints the release', async () => {
  const server = await realServer();
  const help = await server.run('--help');
  for (const command of ['serve', 'demo', 'setup', 'check', 'plan grant', 'backup', 'restore'])
    expect(help.output).toContain(command);
  expect(await server.run('--version')).toEqual({ code: 0, output: `${version}\n` });
});

test('a command with a missing word or a stray option is refused', async () => {
  for (const args of [['restore'], ['setup', 'door.example.com'], ['serve', '--keep', '3']]) {
    await expectRefusal({}, /--help/, args);
  }
});

test('a bad setting gets one line that names it', async () => {
  const server = await realServer();
  await server.program.stop();
  const mistakes = {
    PORT: 'eighty',
    PUBLIC_URL: 'door.example.com',
    DATABASE_URL: 'mysql://127.0.0.1/db',
    SMTP_URL: '127.0.0.1',
    OWNERS: 'ana@example.com; bo@example.com',
    TRUST_PROXY: 'my proxy',
    RATE_LIMITS: 'maybe',
    METRICS_PORT: '70000',
    LOG_LEVEL: 'loud',
  };
  for (const [name, value] of Object.entries(mistakes)) {
    await expectRefusal({ ...server.env, [name]: value }, name);
  }
  const nowhere = `postgres://127.0.0.1:${await freePort()}/db`;
  await expectRefusal({ ...server.env, DATABASE_URL: nowhere }, /database/);
});

test('a busy port gets one line', async () => {
  const { env } = await realServer();
  await expectRefusal({ ...env, DATA_DIR: join(env.DATA_DIR, 'other') }, env.PORT);
});

test.skipIf(clusterUrl)('a second server on the same folder is refused', async () => {
  const server = await realServer();
  await expectRefusal({ ...server.env, PORT: `${await freePort()}` }, /already using/);
  await newVenue(server);
});

test('a database from a newer release is refused untouched', async () => {
  const server = await realServer();
  const { owner, venue } = await newVenue(server);
  await server.program.stop();
  await query(server.env, `insert into kysely_migration values ('9999', '2999-01-01T00:00:00Z')`);
  const contents = () =>
    clusterUrl
      ? query(server.env, 'select * from kysely_migration, venues, counters')
      : readFileSync(join(server.env.DATA_DIR, 'counter.sqlite'), 'base64');
  const before = await contents();

  await expectRefusal(server.env, /newer release/);
  expect(await contents()).toEqual(before);

  await query(server.env, `delete from kysely_migration where name = '9999'`);
  await server.start();
  expect((await ok(owner.api.getVenue(venue))).name).toBe(venue.name);
});
