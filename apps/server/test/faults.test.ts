import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { startBusyNight } from './busy-night';
import { apiAt, count, newVenue, OPEN_LINE, ok } from './people';
import { clusterUrl, outcomeOf, query, rawStream, realServer } from './real-server';

test('after 50 kills under load, every acknowledged press, join and admission is there once', async () => {
  const server = await realServer();
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  const night = startBusyNight([server.url], venue, owner.token);
  for (let kill = 0; kill < 50; kill++) {
    await night.progress();
    await server.program.stop('SIGKILL');
    await server.start();
  }
  await night.endAndAudit(server.env);
}, 600_000);

test('SIGTERM finishes the commits under way, closes sockets and exits cleanly', async () => {
  const server = await realServer();
  const { owner, venue } = await newVenue(server);
  const stream = await rawStream(server.url, venue, owner.token);
  await outcomeOf(stream);
  const presses = Array.from({ length: 200 }, () => count(owner.api, venue, 1));
  await Promise.race(presses);

  expect(await server.program.stop('SIGTERM')).toBe(0);
  expect(await stream.closed).toBe(1001);
  const acknowledged = (await Promise.all(presses)).filter(([error]) => !error);
  await server.start();
  expect((await ok(owner.api.getVenue(venue))).present).toBe(acknowledged.length);
});

test('a failed write is a 503 that is neither published nor kept, and its retry counts once', async () => {
  const server = await realServer();
  const { owner, venue } = await newVenue(server);
  const stream = await rawStream(server.url, venue, owner.token);
  await outcomeOf(stream);
  // Refuses the row part-way through the transaction.
  const [breakWrites, mendWrites] = clusterUrl
    ? [
        'alter table events add constraint refuse check (false) not valid',
        'alter table events drop constraint refuse',
      ]
    : [
        `create trigger refuse before insert on events begin select raise(rollback, 'full'); end`,
        'drop trigger refuse',
      ];

  await query(server.env, breakWrites);
  const id = randomUUID();
  expect((await count(owner.api, venue, 5, id))[0]).toMatchObject({ status: 503 });
  expect((await ok(owner.api.getVenue(venue))).present).toBe(0);

  await query(server.env, mendWrites);
  await ok(count(owner.api, venue, 1));
  expect((await ok(count(owner.api, venue, 5, id))).present).toBe(6);
  const published = () =>
    stream.events.filter(({ type }) => type === 'count').map(({ present }) => present);
  await expect.poll(published).toContain(6);
  expect(published()).not.toContain(5);
});

test.runIf(!clusterUrl && process.platform === 'linux')(
  'with no room on the disk, presses get a 503 and reads go on, until there is room again',
  async () => {
    const server = await realServer();
    const { owner, venue } = await newVenue(server);
    await ok(count(owner.api, venue, 2));
    // The system then refuses to let the log grow, as it does on a full disk.
    const limitFiles = (bytes) =>
      execFileSync('prlimit', [`--pid=${server.program.child.pid}`, `--fsize=${bytes}:`]);
    limitFiles(statSync(join(server.env.DATA_DIR, 'counter.sqlite-wal')).size + 5000);

    const ids = [randomUUID(), randomUUID(), randomUUID()];
    const pressAll = () => Promise.all(ids.map((id) => count(owner.api, venue, 5, id)));
    expect((await pressAll()).map(([error]) => error?.status)).toEqual([503, 503, 503]);
    expect((await ok(owner.api.getVenue(venue))).present).toBe(2);

    limitFiles('unlimited');
    await pressAll();
    await server.program.stop('SIGKILL');
    await server.start();
    expect((await ok(owner.api.getVenue(venue))).present).toBe(17);
    expect(await query(server.env, 'pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  },
);

test('a write that the database refuses fails alone among those that share its commit', async () => {
  const server = await realServer();
  const { owner, venue } = await newVenue(server);
  await query(
    server.env,
    clusterUrl
      ? 'alter table events add constraint refuse check (delta <> 13)'
      : `create trigger refuse before insert on events when new.delta = 13
         begin select raise(abort, 'no'); end`,
  );
  const deltas = [...Array(20).fill(1), 13, ...Array(20).fill(1)];
  const replies = await Promise.all(deltas.map((delta) => count(owner.api, venue, delta)));
  expect(replies.map(([error]) => error?.status)).toEqual(
    deltas.map((delta) => (delta === 13 ? 503 : undefined)),
  );
  expect((await ok(owner.api.getVenue(venue))).present).toBe(40);
});

test.skipIf(clusterUrl)('a backup of a busy server opens whole', async () => {
  const server = await realServer();
  const { owner, venue } = await newVenue(server, OPEN_LINE);
  const night = startBusyNight([server.url], venue, owner.token);
  await night.progress();
  const before = await ok(owner.api.getVenue(venue));
  const DATA_DIR = join(server.env.DATA_DIR, 'copy');
  mkdirSync(DATA_DIR);
  expect(await server.run('backup', join(DATA_DIR, 'counter.sqlite'))).toMatchObject({ code: 0 });
  await night.endAndAudit(server.env);

  expect(statSync(join(DATA_DIR, 'counter.sqlite')).mode & 0o777).toBe(0o600);
  expect(await query({ DATA_DIR }, 'pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  const copy = await realServer({ DATA_DIR });
  const { present } = await ok(apiAt(copy.url, owner.token).getVenue(venue));
  expect(present).toBeGreaterThanOrEqual(before.present);
  expect(await query({ DATA_DIR }, 'select id from events')).toHaveLength(present);
});
