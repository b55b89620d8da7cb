import { newEmail } from '@vqc/models';
import { cleanEmail } from '@vqc/rules';
import { DateTime } from 'luxon';
import { FOREVER, iso } from '../../core/time';
import { openDatabase } from '../../db/open';
import type { UserRow } from '../../db/tables';
import { ensureUser } from '../../features/accounts/users';
import type { Settings } from '../settings';

interface End extends Pick<UserRow, 'proUntil' | 'proLastDay'> {
  words: string;
}

function readEnd(until: string | undefined): End {
  if (until === undefined)
    return { proUntil: FOREVER, proLastDay: null, words: 'with no end date' };
  const end = DateTime.fromISO(until, { zone: 'utc' });
  if (!/^\d{4}-\d\d-\d\d/.test(until) || !end.isValid) {
    throw new Error(`--until must be a date like 2030-12-31, not "${until}"`);
  }
  if (until.includes('T')) {
    return { proUntil: end.toMillis(), proLastDay: null, words: `until ${iso(end.toMillis())}` };
  }
  const words = `until ${until}, to the end of that day at each venue`;
  return { proUntil: null, proLastDay: until, words };
}

export async function grantPro(settings: Settings, typed: string, until?: string): Promise<void> {
  const email = newEmail.validateSync(cleanEmail(typed));
  const { words, ...end } = readEnd(until?.trim());
  const { db, close } = await openDatabase(settings, () => {});
  try {
    const { id } = await ensureUser(db, email, Date.now());
    await db.updateTable('users').set(end).where('id', '=', id).execute();
  } finally {
    await close();
  }
  const place = settings.databaseUrl ? 'PostgreSQL' : settings.dataDir;
  console.log(`${email} has Pro ${words} (saved in ${place})`);
}
