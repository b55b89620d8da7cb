import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { routeFiles } from './files';
import { type PageSources, routeGuestPages } from './guest-pages';
import { SECURITY_HEADERS } from './headers';

export interface PagesOptions extends PageSources {
  /** The folder that holds the two web builds, `app` and `guest`. */
  webDir: string;
}

/** Serves the app and the guest pages. */
export async function pages(app: FastifyInstance, options: PagesOptions): Promise<void> {
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(fastifyStatic, {
    serve: false,
    preCompressed: true,
    cacheControl: false,
    acceptRanges: false,
    lastModified: false,
    // The app's assets from packages lie under a folder named .pnpm.
    dotfiles: 'allow',
  });
  routeFiles(app, options.webDir);
  routeGuestPages(app, options.webDir, options);
}
