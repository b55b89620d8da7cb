import { existsSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { FORMATS } from './formats';

/** What SQLite may keep beside a database, by the ending that it adds to the name. */
const SIDE_FILES = ['-wal', '-shm', '-journal'];
const UNFINISHED = '.partial';

function reading(path: string, read: (file: Sqlite.Database) => void): void {
  const file = new Sqlite(path, { readonly: true });
  try {
    read(file);
  } finally {
    file.close();
  }
}

export function removeDatabase(path: string): void {
  for (const ending of ['', ...SIDE_FILES]) rmSync(path + ending, { force: true });
}

/** Copies one consistent moment, while a server goes on writing. `target` appears only when whole. */
export function copyDatabase(source: string, target: string): void {
  const unfinished = target + UNFINISHED;
  removeDatabase(unfinished);
  try {
    reading(source, (file) => file.prepare('vacuum into ?').run(unfinished));
    renameSync(unfinished, target);
  } finally {
    removeDatabase(unfinished);
  }
}

/** Throws unless the file is an undamaged database that this release can open. */
export function verifyDatabase(path: string): void {
  reading(path, (file) => {
    if (file.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
    const column = (sql: string): string[] => file.prepare<[], string>(sql).pluck().all();
    if (!column('select name from sqlite_schema').includes('counters')) {
      throw new Error('it holds no Virtual Queue Counter data');
    }
    if (!column('select name from kysely_migration').every((name) => name in FORMATS)) {
      throw new Error('it comes from a newer release');
    }
  });
}

/** Moves a database that no server has open, with the commits that a crash left in its log. */
export function moveDatabase(from: string, to: string): void {
  for (const ending of ['', ...SIDE_FILES]) {
    if (existsSync(from + ending)) renameSync(from + ending, to + ending);
  }
  const file = new Sqlite(to);
  try {
    file.pragma('wal_checkpoint(truncate)');
  } catch {
    // A damaged one cannot take its log in, which then stays beside it.
  }
  file.close();
}
