// Runs the given command with TEST_DATABASE_URL set to a PostgreSQL cluster of its own.
import { fail, run } from './lib/commands.js';
import { startPostgres } from './lib/postgres.js';

const cluster = await startPostgres().catch(fail);
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
await run(process.argv.slice(2), { env, stdio: 'inherit' }).finally(cluster.close).catch(fail);
