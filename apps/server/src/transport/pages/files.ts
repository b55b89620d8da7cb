import { join } from 'node:path';
import type { FastifyInstance, FastifyReply } from 'fastify';

interface FileRoute {
  Params: { '*': string };
}

/** The builds name everything in these folders by its content. */
const HASHED = /^(_expo|assets)\//;
const HAS_EXTENSION = /\.\w+$/;

export function routeFiles(app: FastifyInstance, webDir: string): void {
  function send(reply: FastifyReply, build: 'app' | 'guest', file: string): FastifyReply {
    const caching = HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    // Only a page or a worker has a policy, and every byte counts towards a guest's first load.
    if (HASHED.test(file)) reply.raw.removeHeader('content-security-policy');
    return reply.header('cache-control', caching).sendFile(file, join(webDir, build));
  }

  // During a rolling release, a file that this process lacks may be there on the next try.
  app.addHook('onSend', async (_, reply) => {
    if (reply.statusCode >= 400) reply.header('cache-control', 'no-store');
  });

  app.get('/', (_, reply) => reply.redirect('/app'));
  app.get('/app', (_, reply) => send(reply, 'app', 'index.html'));
  // Its scope is /app, which a worker inside /app/ may claim only with this header.
  app.get('/app/sw.js', (_, reply) =>
    send(reply.header('service-worker-allowed', '/'), 'app', 'sw.js'),
  );
  app.get<FileRoute>('/app/*', ({ params: { '*': path } }, reply) => {
    const isFile = HASHED.test(path) || HAS_EXTENSION.test(path);
    return send(reply, 'app', isFile ? path : 'index.html');
  });

  app.get('/j/service-worker.js', (_, reply) => send(reply, 'guest', 'service-worker.js'));
  app.get<FileRoute>('/guest/*', ({ params }, reply) => send(reply, 'guest', params['*']));
}
