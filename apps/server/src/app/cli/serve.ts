import { fileURLToPath } from 'node:url';
import { type Reach, reachOf } from '@vqc/rules';
import { type RunningServer, type ServerOptions, startServer } from '../server';
import type { Settings } from '../settings';

/** The bundle is dist/server/main.js, beside dist/app and dist/guest. */
const WEB_ROOT = fileURLToPath(new URL('..', import.meta.url));

const GO_LIVE = 'To go live, run "virtual-queue-counter setup DOMAIN EMAIL" on a public server';
const NEXT_STEPS: Record<Reach, string[]> = {
  machine: ['To let phones on this network in, start it with HOST=0.0.0.0', GO_LIVE],
  wifi: ['Phones need to be on the same Wi-Fi', GO_LIVE],
  public: [],
};

function explain(error: NodeJS.ErrnoException & { port?: number }, { host }: Settings): never {
  if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
  if (error.code === 'EADDRINUSE')
    throw new Error(`Port ${error.port} is already in use. Set PORT to another.`);
  throw new Error(`Cannot listen on ${host} (${error.code}). Check HOST and PORT.`);
}

/** Serves until a signal comes, and prints where, with `notes` below. */
export async function runServer(
  options: Omit<ServerOptions, 'webRoot'>,
  notes: string[],
): Promise<void> {
  const { settings } = options;
  const server: RunningServer = await startServer({ ...options, webRoot: WEB_ROOT }).catch(
    (error) => explain(error, settings),
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.close);

  const lines = [`Virtual Queue Counter is running. Open ${server.url}/app`, ...notes];
  if (settings.publicUrl) lines.push(`QR codes and invites lead to ${settings.publicUrl}`);
  console.log([...lines, ...NEXT_STEPS[reachOf(settings.publicUrl ?? server.url)]].join('\n'));
}

export function serve(settings: Settings): Promise<void> {
  const notes = [`Data is kept in ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDir}`];
  if (!settings.smtpUrl) notes.push('Sign-in codes are printed here until SMTP_URL is set');
  if (settings.owners) notes.push(`Only ${settings.owners.join(', ')} may create venues`);
  return runServer({ settings }, notes);
}
