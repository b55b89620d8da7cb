import {
  existsSync,
  lchownSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { readWholeNumber } from '@vqc/rules';
import { iso } from '../../core/time';
import { claimFolder, DATA_FILE, LOCK_FILE } from '../../db/sqlite';
import { copyDatabase, moveDatabase, removeDatabase, verifyDatabase } from '../../db/sqlite-copies';
import type { Settings } from '../settings';

/** An empty file, which is as old as the last backup. */
const BACKUP_STAMP = 'last-backup';
const DATED_COPY = /^counter-\d{4}-[\dT-]+Z\.sqlite$/;
/** A database holds members' emails and the QR of every live ticket. */
const OWNER_ONLY = 0o077;

function datedName(start: string): string {
  return `${start}-${iso(Date.now()).replace(/[:.]/g, '-')}.sqlite`;
}

export function lastBackupAt(dataDir: string): number | undefined {
  return statSync(join(dataDir, BACKUP_STAMP), { throwIfNoEntry: false })?.mtimeMs;
}

export function backUp({ dataDir, databaseUrl }: Settings, file: string): void {
  if (databaseUrl) throw new Error('backup copies SQLite. For PostgreSQL, use pg_dump.');
  const source = join(dataDir, DATA_FILE);
  const target = resolve(file);
  if (!existsSync(source)) throw new Error(`There is no database in ${dataDir}. Set DATA_DIR.`);
  const existing = statSync(target, { throwIfNoEntry: false });
  if (existing && (existing.size > 0 || !existing.isFile())) {
    throw new Error(`${target} already exists. Choose a new file name.`);
  }

  process.umask(OWNER_ONLY);
  try {
    copyDatabase(source, target);
  } catch (error) {
    throw new Error(`No copy was saved in ${target}: ${(error as Error).message}`);
  }
  // Removed first: root may have made the last one, and the service's user must make the next.
  rmSync(join(dataDir, BACKUP_STAMP), { force: true });
  writeFileSync(join(dataDir, BACKUP_STAMP), '', { flag: 'wx' });
  console.log(`Saved a copy in ${target}`);
}

/** Adds a dated copy to the folder, and only then deletes those beyond the newest `keep`. */
export function backUpInto(settings: Settings, folder: string, keep: string): void {
  const kept = readWholeNumber(keep);
  if (!kept) throw new Error(`--keep must be a number of copies, like 14, not "${keep}"`);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const earlier = readdirSync(folder).filter((name) => DATED_COPY.test(name));
  backUp(settings, join(folder, datedName('counter')));
  for (const name of earlier
    .sort()
    .reverse()
    .slice(kept - 1))
    rmSync(join(folder, name));
}

/** Returns where the database that was there has gone. */
function replaceDatabase(dataDir: string, source: string): string | undefined {
  const live = join(dataDir, DATA_FILE);
  const staged = `${live}.restored`;
  try {
    verifyDatabase(source);
    copyDatabase(source, staged);
  } catch (error) {
    throw new Error(`Cannot restore ${source}: ${(error as Error).message}. Nothing was changed.`);
  }
  const replaced = existsSync(live) ? join(dataDir, datedName('replaced')) : undefined;
  if (replaced) moveDatabase(live, replaced);
  // A log whose database was deleted by hand would be played into the new one.
  removeDatabase(live);
  renameSync(staged, live);
  return replaced;
}

/** What root has made in the service's folder, the service's own user must be able to open. */
function handToFolderOwner(dataDir: string): void {
  const { uid, gid } = statSync(dataDir);
  const files = [DATA_FILE, LOCK_FILE].map((name) => join(dataDir, name));
  for (const file of files.filter(existsSync)) lchownSync(file, uid, gid);
}

export function restore({ dataDir, databaseUrl }: Settings, file: string): void {
  if (databaseUrl) throw new Error('restore is for SQLite. For PostgreSQL, use pg_restore.');
  const source = resolve(file);
  if (!existsSync(source)) throw new Error(`There is no file ${source}`);

  process.umask(OWNER_ONLY);
  const release = claimFolder(dataDir, 'Stop the running server first, then restore.');
  try {
    const replaced = replaceDatabase(dataDir, source);
    console.log(`Restored ${source} into ${dataDir}. Start the server again.`);
    if (replaced) console.log(`The database that it replaced is kept as ${replaced}`);
  } finally {
    if (process.getuid?.() === 0) handToFolderOwner(dataDir);
    release();
  }
}
