import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { openDatabase } from '../db/open';
import { claimFolder } from '../db/sqlite';
import type { Context } from '../domain/context';
import { oneTimeCodes, type SignInCodes } from '../features/accounts/codes';
import { createCodeSender } from '../features/accounts/mail';
import type { ReceiptVerifier } from '../features/billing/verifier';
import { catchUpHistory } from '../features/history/upkeep';
import { createApp } from '../transport/http/app';
import { serveCalls } from '../transport/http/dispatch';
import { holdPageLoads } from '../transport/http/page-loads';
import { createThrottle } from '../transport/http/throttle';
import { pages } from '../transport/pages';
import { pageSources } from '../transport/pages/sources';
import { watchTraffic } from '../transport/traffic';
import { reachableUrl } from './address';
import { assemble } from './assemble';
import { allHandlers } from './handlers';
import { healthHandlers } from './health';
import { createMetrics, type Metrics } from './metrics';
import type { Settings } from './settings';
import { startUpkeep, type Upkeep } from './upkeep';

export interface ServerOptions {
  settings: Settings;
  /** The folder that holds the two web builds, `app` and `guest`. */
  webRoot: string;
  inMemory?: boolean;
  /** Where a store's receipt check plugs in. */
  verifier?: ReceiptVerifier;
  now?: () => number;
  codes?: SignInCodes;
  /** Runs once the database is open, before the first request. */
  prepare?: (context: Context) => Promise<unknown>;
}

export interface RunningServer {
  /** Where it listens, which a proxy's `PUBLIC_URL` may differ from. */
  url: string;
  app: FastifyInstance;
  context: Context;
  upkeep: Upkeep;
  close: () => Promise<void>;
}

/** Room for a whole line to reconnect at once. The system may cap it lower. */
const BACKLOG = 16_384;
/** After an upgrade there are nights to work out. What is left after this long, the upkeep does. */
const HISTORY_AT_START_MS = 8000;
const GRACE_MS = 3000;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, now = Date.now } = options;
  const { host, metricsPort } = settings;
  /** Run last first. */
  const closers: (() => unknown)[] = [];
  async function close(): Promise<void> {
    for (const closer of closers.splice(0).reverse()) await closer();
  }

  try {
    const app = createApp(settings, now);
    if (!options.inMemory && !settings.databaseUrl) closers.push(claimFolder(settings.dataDir));
    const database = await openDatabase(options.inMemory ? 'memory' : settings, (error) =>
      app.log.warn({ reason: error.message }, 'Database connection lost'),
    );
    closers.push(database.close);

    let url = '';
    const metrics: Metrics | undefined =
      metricsPort === undefined ? undefined : createMetrics(app, () => streams.size);
    const surroundings = {
      database,
      now,
      publicUrl: () => settings.publicUrl ?? url,
      owners: settings.owners ?? [],
    };
    const traffic = watchTraffic(app.server, settings, app.log);
    const { context, audiences, streams } = assemble(app, surroundings, traffic, metrics);
    await options.prepare?.(context);
    await catchUpHistory(context, HISTORY_AT_START_MS);
    const upkeep = startUpkeep(context, audiences, streams);
    closers.push(() => context.writer.idle(), upkeep.stop);

    const { codes = oneTimeCodes(createCodeSender(settings)), verifier } = options;
    const handlers = {
      ...allHandlers(context, { codes, verifier }),
      ...healthHandlers(context, traffic.connections.limit),
    };
    const throttle = settings.rateLimits ? await createThrottle(app, traffic) : null;
    serveCalls(app, context, handlers, traffic, throttle);
    await app.register(async (scope) => {
      holdPageLoads(scope, traffic, throttle);
      await pages(scope, { webDir: options.webRoot, ...pageSources(context) });
    });
    closers.push(async () => {
      streams.close();
      // A request under way finishes; its connection must not then be kept alive.
      const closeIdle = setInterval(() => app.server.closeIdleConnections(), 20);
      const giveUp = setTimeout(() => {
        streams.terminate();
        app.server.closeAllConnections();
      }, GRACE_MS);
      await Promise.all([app.close(), metrics?.app.close()]);
      clearInterval(closeIdle);
      clearTimeout(giveUp);
    });

    await metrics?.app.listen({ host, port: metricsPort });
    await app.listen({ host, port: settings.port, backlog: BACKLOG });
    url = reachableUrl(host, (app.server.address() as AddressInfo).port);
    return { url, app, context, upkeep, close };
  } catch (error) {
    await close();
    throw error;
  }
}
