import { join } from 'node:path';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export async function servePages(app: FastifyInstance, _context: Context, webRoot: string): Promise<void> {
  await app.register(helmet, {
    // Doors also run over plain HTTP on a LAN; a proxy in front adds what HTTPS needs.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await app.register(files, { root: join(webRoot, 'app'), serve: false, preCompressed: true, dotfiles: 'allow' });

  app.get('/', (_, reply) => reply.redirect('/app'));
  app.get('/app', (_, reply) => reply.sendFile('index.html'));
  app.get<{ Params: { '*': string } }>('/app/*', ({ params }, reply) =>
    reply.sendFile(/\.\w+$/.test(params['*']) ? params['*'] : 'index.html'),
  );
}
