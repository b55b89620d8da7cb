import { type Migration, sql } from 'kysely';
import { FORMAT_1 } from './1';
import { ACCOUNTS } from './2/accounts';
import { COUNTER } from './2/counter';
import { HISTORY } from './2/history';
import { LINE } from './2/line';

function running(...scripts: string[]): Migration {
  const statements = scripts.flatMap((script) => script.split(';')).filter((text) => text.trim());
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

/** SQL that both databases read alike. A released format never changes: add the next one instead. */
export const FORMATS: Record<string, Migration> = {
  '0001': running(FORMAT_1),
  '0002': running(ACCOUNTS, COUNTER, HISTORY, LINE),
};
