import { codeRequestSchema } from '@vqc/models';
import { cleanEmail } from '@vqc/rules';
import { DateTime } from 'luxon';
import { iso } from '../../core/time';
import { openDatabase } from '../../db/open';
import { FOREVER } from '../../domain/access/plans';
import { ensureUser } from '../../features/accounts/users';
import type { Settings } from '../settings';

/** A date without a time lasts to the end of that day, in UTC. */
function readEnd(until: string): number {
  const end = DateTime.fromISO(until, { zone: 'utc' });
  if (!/^\d{4}-\d\d-\d\d/.test(until) || !end.isValid) {
    throw new Error(`--until must be a date like 2030-12-31, not "${until}"`);
  }
  return (until.includes('T') ? end : end.endOf('day')).toMillis();
}

export async function grantPro(settings: Settings, typed: string, until?: string): Promise<void> {
  const email = cleanEmail(codeRequestSchema.validateSync({ email: typed }).email);
  const proUntil = until === undefined ? FOREVER : readEnd(until.trim());
  const { db, close } = await openDatabase(settings, () => {});
  try {
    const { id } = await ensureUser(db, email, Date.now());
    await db.updateTable('users').set({ proUntil }).where('id', '=', id).execute();
  } finally {
    await close();
  }
  const place = settings.databaseUrl ? 'PostgreSQL' : settings.dataDir;
  console.log(
    `${email} has Pro ${until ? `until ${iso(proUntil)}` : 'with no end date'} (saved in ${place})`,
  );
}
