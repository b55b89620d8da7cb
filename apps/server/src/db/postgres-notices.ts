import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Database, Notice } from './database';

const CHANNEL = 'virtual_queue_counter';
const RELISTEN_MS = 1000;

/** How the processes on one database tell each other of changes. */
export function openNotices(
  config: pg.ClientConfig,
  pool: pg.Pool,
  onTrouble: (error: Error) => void,
): Pick<Database, 'announce' | 'listen' | 'close'> {
  const sender = randomUUID();
  let listener: pg.Client | undefined;
  let relisten: NodeJS.Timeout | undefined;

  function listen(onNotice: (notice: Notice) => void): void {
    const client = new pg.Client(config);
    listener = client;
    function replace(error: Error): void {
      if (listener !== client) return;
      onTrouble(error);
      listener = undefined;
      client.end().catch(onTrouble);
      relisten = setTimeout(listen, RELISTEN_MS, onNotice);
    }
    client.on('error', replace);
    client.on('notification', ({ payload = '' }) => {
      const [from, notice]: [string, Notice] = JSON.parse(payload);
      if (from !== sender) onNotice(notice);
    });
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .catch(replace);
  }

  return {
    listen,
    announce: (notice) => {
      const payload = JSON.stringify([sender, notice]);
      pool.query('select pg_notify($1, $2)', [CHANNEL, payload]).catch(onTrouble);
    },
    close: async () => {
      const last = listener;
      listener = undefined;
      clearTimeout(relisten);
      await last?.end();
    },
  };
}
