import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Board, LineFigures, PageData, Poster } from '@vqc/models';
import { cleanCode } from '@vqc/rules';
import type { FastifyInstance, FastifyReply } from 'fastify';

/** Each gives null when there is no such code or key. Codes arrive cleaned. */
export interface PageSources {
  findLine: (joinCode: string) => Promise<LineFigures | null>;
  findPoster: (joinCode: string) => Promise<Poster | null>;
  findBoard: (key: string) => Promise<Board | null>;
}

interface KeyedRoute {
  Params: { key: string };
}

const EMPTY_DATA = '>null</script>';

/** Without a `<`, no venue's name can close the data block or open a comment in it. */
function withData(template: string, data: PageData): string {
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return template.replace(EMPTY_DATA, () => `>${json}</script>`);
}

/** The figures travel with the HTML, which saves a guest one round trip on a slow network. */
export function routeGuestPages(app: FastifyInstance, webDir: string, sources: PageSources): void {
  let template: string | undefined;

  async function send(reply: FastifyReply, found: boolean, data: PageData): Promise<FastifyReply> {
    template ??= await readFile(join(webDir, 'guest', 'index.html'), 'utf8');
    // Not no-store: a phone may then restore the tab from its cache when it has no network.
    return reply
      .code(found ? 200 : 404)
      .header('cache-control', 'private, no-cache')
      .type('text/html; charset=utf-8')
      .send(withData(template, data));
  }

  app.get('/j', (_, reply) => send(reply, true, { page: 'join', line: null }));
  for (const path of ['/j/:key', '/j/:key/']) {
    app.get<KeyedRoute>(path, async ({ params }, reply) => {
      const line = await sources.findLine(cleanCode(params.key));
      return send(reply, line !== null, { page: 'join', line });
    });
  }
  app.get<KeyedRoute>('/poster/:key', async ({ params }, reply) => {
    const poster = await sources.findPoster(cleanCode(params.key));
    return send(reply, poster !== null, { page: 'poster', poster });
  });
  app.get<KeyedRoute>('/board/:key', async ({ params }, reply) => {
    const board = await sources.findBoard(params.key);
    return send(reply, board !== null, { page: 'board', board });
  });
}
