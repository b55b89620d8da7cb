import Fastify, { type FastifyInstance } from 'fastify';
import { Counter, collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  /** Serves `/metrics`, on a port of its own. */
  app: FastifyInstance;
  noteCommit: (commands: number, seconds: number) => void;
}

export function createMetrics(api: FastifyInstance, countSockets: () => number): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    name: 'vqc_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  const commits = new Histogram({
    name: 'vqc_commit_seconds',
    help: 'Time that a shared commit takes',
    buckets: [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.5],
    registers,
  });
  const commandsRun = new Counter({
    name: 'vqc_commands_total',
    help: 'Commands committed',
    registers,
  });
  const sockets = new Gauge({ name: 'vqc_sockets', help: 'Open streams', registers });

  api.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    requests.observe(
      { method, route: routeOptions.url ?? 'none', status: statusCode },
      elapsedTime / 1000,
    );
  });
  const app = Fastify().get('/metrics', (_, reply) => {
    sockets.set(countSockets());
    reply.type(registry.contentType);
    return registry.metrics();
  });

  return {
    app,
    noteCommit: (commands, seconds) => {
      commits.observe(seconds);
      commandsRun.inc(commands);
    },
  };
}
