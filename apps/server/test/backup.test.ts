import { spawnSync } from 'node:child_process';
import { chownSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { isRoot } from '../../../scripts/lib/programs.js';
import { count, newVenue, ok } from './people';
import { clusterUrl, realServer } from './real-server';
import { scratchFolder } from './scratch-folder';
import { COMMAND } from './server-process';

/** A venue with 12 inside, and a backup from when it had 5. */
async function backedUpVenue() {
  const server = await realServer();
  const { owner, venue } = await newVenue(server);
  await ok(count(owner.api, venue, 5));
  const copy = join(scratchFolder(), 'last night.sqlite');
  expect(await server.run('backup', copy)).toMatchObject({ code: 0 });
  await ok(count(owner.api, venue, 7));
  const present = async () => (await ok(owner.api.getVenue(venue))).present;
  return { server, copy, present };
}

const failure = (pattern) => ({ code: 1, output: expect.stringMatching(pattern) });

describe.skipIf(clusterUrl)('on SQLite', () => {
  test('a backup that runs out of room leaves nothing, and can be tried again', async () => {
    const { server } = await backedUpVenue();
    const folder = scratchFolder();
    const copy = join(folder, 'copy.sqlite');
    const cramped = ['-c', 'ulimit -f 64 && exec "$@"', '-', process.execPath, COMMAND];
    const { status, stderr } = spawnSync('/bin/sh', [...cramped, 'backup', copy], {
      env: server.env,
    });
    expect({ code: status, output: `${stderr}` }).toEqual(failure(/No copy was saved/));
    expect(readdirSync(folder)).toEqual([]);

    expect(await server.run('backup', copy)).toMatchObject({ code: 0 });
    expect(await server.run('backup', copy)).toEqual(failure(/already exists/));
    expect(readdirSync(folder)).toEqual(['copy.sqlite']);
  });

  test('the nightly backup keeps the last 14, and deletes none when it fails', async () => {
    const { server } = await backedUpVenue();
    const folder = scratchFolder();
    const earlier = Array.from(
      { length: 15 },
      (_, day) => `counter-2020-01-${day + 10}T05-30-00-000Z.sqlite`,
    );
    for (const name of [...earlier, 'notes.txt']) writeFileSync(join(folder, name), 'kept');

    expect(await server.run('backup', folder, '--keep', '0')).toEqual(failure(/--keep/));
    expect(await server.run('backup', folder, '--keep', '14')).toMatchObject({ code: 0 });
    const kept = readdirSync(folder).sort();
    expect(kept).toEqual([...earlier.slice(2), expect.stringMatching(/^counter-/), 'notes.txt']);

    await server.program.stop();
    writeFileSync(join(server.env.DATA_DIR, 'counter.sqlite'), 'no database at all');
    expect(await server.run('backup', folder, '--keep', '14')).toEqual(failure(/No copy/));
    expect(readdirSync(folder).sort()).toEqual(kept);
  });

  test('restore waits for the server to stop, and keeps what it replaces, after a crash too', async () => {
    const { server, copy, present } = await backedUpVenue();
    expect(await server.run('restore', copy)).toEqual(failure(/Stop the running server/));
    expect(await present()).toBe(12);

    await server.program.stop('SIGKILL');
    const [, replaced] = /kept as (.+)/.exec((await server.run('restore', copy)).output);
    await server.start();
    expect(await present()).toBe(5);

    await server.program.stop();
    writeFileSync(copy, readFileSync(replaced));
    expect(await server.run('restore', copy)).toMatchObject({ code: 0 });
    await server.start();
    expect(await present()).toBe(12);
  });

  test('restore replaces a database that is damaged', async () => {
    const { server, copy, present } = await backedUpVenue();
    await server.program.stop('SIGKILL');
    writeFileSync(join(server.env.DATA_DIR, 'counter.sqlite'), 'no database at all');
    expect(await server.run('restore', copy)).toMatchObject({ code: 0 });
    await server.start();
    expect(await present()).toBe(5);
  });

  test('restore refuses a copy that is empty, cut, damaged, foreign or newer', async () => {
    const { server, copy, present } = await backedUpVenue();
    await server.program.stop();
    const whole = readFileSync(copy);
    const newer = `insert into kysely_migration values ('9999', '2999-01-01T00:00:00Z')`;
    const copies = [
      ['', /holds no/],
      [whole.subarray(0, whole.length / 2), /malformed|damaged/],
      [Buffer.from(whole).fill(0xff, 8192, 12_288), /malformed|damaged/],
      ['started,ended,entries,exits,peak\n', /not a database/],
      [new Sqlite().exec('create table recipes (name text)').serialize(), /holds no/],
      [new Sqlite(whole).exec(newer).serialize(), /newer release/],
    ];
    const files = readdirSync(server.env.DATA_DIR);
    for (const [content, reason] of copies) {
      writeFileSync(copy, content);
      expect(await server.run('restore', copy)).toEqual(failure(reason));
    }
    expect(await server.run('restore', `${copy}.gone`)).toEqual(failure(/no file/));
    expect(readdirSync(server.env.DATA_DIR)).toEqual(files);
    await server.start();
    expect(await present()).toBe(12);
  });

  test.runIf(isRoot)("what root restores belongs to the folder's owner alone", async () => {
    const { server, copy } = await backedUpVenue();
    await server.program.stop();
    chownSync(server.env.DATA_DIR, 900, 901);
    await server.run('restore', copy);
    const { uid, gid, mode } = statSync(join(server.env.DATA_DIR, 'counter.sqlite'));
    expect([uid, gid, mode & 0o777]).toEqual([900, 901, 0o600]);
  });
});
