import { Migrator } from 'kysely';
import type { Database } from './database';
import { FORMATS } from './formats';
import { openForMigration, openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Db } from './tables';

export interface DatabasePlace {
  dataDir: string;
  databaseUrl?: string;
}

async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => FORMATS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const reason = error instanceof Error ? error.message || error.name : String(error);
  // Kysely's words for a stored format that is not among ours. It has changed nothing by then.
  if (reason.includes('previously executed migration')) {
    throw new Error('This database comes from a newer release. Upgrade this program to open it.');
  }
  throw new Error(`Cannot open the database: ${reason}`, { cause: error });
}

/** Opens the database that the settings name, or one in memory, in the newest format. */
export async function openDatabase(
  place: DatabasePlace | 'memory',
  onTrouble: (error: Error) => void,
): Promise<Database> {
  if (place !== 'memory' && place.databaseUrl) {
    const migrating = openForMigration(place.databaseUrl, onTrouble);
    await migrate(migrating).finally(() => migrating.destroy());
    return openPostgres(place.databaseUrl, onTrouble);
  }

  const database = openSqlite(place === 'memory' ? undefined : place.dataDir);
  try {
    await migrate(database.db);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
