import { existsSync, statfsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS } from '@vqc/models/limits';
import { DATA_FILE } from '../../../db/sqlite';
import type { Settings } from '../../settings';
import { lastBackupAt } from '../backup';
import type { Health } from '../health';
import { NAME } from '../setup/places';
import type { Finding } from './finding';

/** A line of 10,000, with its page loads and the doors. */
const ENOUGH_FILES = 16_384;
const SPARE_BYTES = 500e6;
/** A nightly one has been missed by then. */
const STALE_AFTER_HOURS = 36;

export function checkOpenFiles(server: Health | Error): Finding {
  if (server instanceof Error) return ['note', 'Not known, since the server does not answer.'];
  const { openFiles } = server;
  if (openFiles === null) return ['ok', 'The server knows of no limit.'];
  const limit = `The server may open ${openFiles}, and each live guest takes one.`;
  return openFiles >= ENOUGH_FILES
    ? ['ok', limit]
    : [
        'FIX',
        `${limit} Raise it to 65536: LimitNOFILE in its service, or ulimit -n before it starts.`,
      ];
}

export function checkDisk({ dataDir, databaseUrl }: Settings): Finding {
  if (databaseUrl) return ['note', "Watch the disk of PostgreSQL's machine."];
  const file = join(dataDir, DATA_FILE);
  if (!existsSync(file)) return ['FIX', `There is no database in ${dataDir}. Set DATA_DIR.`];
  const { bavail, bsize } = statfsSync(dataDir);
  const free = `${((bavail * bsize) / 1e9).toFixed(1)} GB is free in ${dataDir}.`;
  return bavail * bsize >= statSync(file).size + SPARE_BYTES
    ? ['ok', free]
    : ['FIX', `Only ${free} Make room: on a full disk no press can be saved.`];
}

export function checkBackup({ dataDir, databaseUrl }: Settings): Finding {
  if (databaseUrl) return ['note', 'Back PostgreSQL up with pg_dump.'];
  const advice = `Run "${NAME} backup FILE". The nightly one logs to: journalctl -u ${NAME}-backup`;
  const madeAt = lastBackupAt(dataDir);
  if (madeAt === undefined) return ['FIX', `None has been made. ${advice}`];
  const hours = Math.max(0, Math.round((Date.now() - madeAt) / HOUR_MS));
  const age = `Made ${hours} h ago.`;
  return hours <= STALE_AFTER_HOURS ? ['ok', age] : ['FIX', `${age} ${advice}`];
}
