import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Board, LineFigures, PageData, Poster } from '@vqc/models';
import { chooseLanguage, cleanCode, type Language } from '@vqc/rules';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

/** Each gives null when there is no such code or key. Codes arrive cleaned. */
export interface PageSources {
  findLine: (joinCode: string) => Promise<LineFigures | null>;
  findPoster: (joinCode: string) => Promise<Poster | null>;
  findBoard: (key: string) => Promise<Board | null>;
}

interface KeyedRoute {
  Params: { key: string };
}

const TYPED_ADDRESS = /^\/(j|poster|board|display|app)(\/[^/?]+)?\/*(\?.*)?$/i;
const EMPTY_DATA = '>null</script>';

/** Without a `<`, no venue's name can close the data block or open a comment in it. */
function withData(template: string, data: PageData): string {
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return template.replace(EMPTY_DATA, () => `>${json}</script>`);
}

/** The figures travel with the HTML, which saves a guest one round trip on a slow network. */
export function routeGuestPages(app: FastifyInstance, webDir: string, sources: PageSources): void {
  const templates: Partial<Record<Language, string>> = {};

  async function send(reply: FastifyReply, found: boolean, data: PageData): Promise<FastifyReply> {
    const { query, headers } = reply.request as FastifyRequest<{ Querystring: { lang?: unknown } }>;
    const language = chooseLanguage(`${query.lang},${headers['accept-language']}`.split(','));
    templates[language] ??= await readFile(join(webDir, 'guest', `${language}.html`), 'utf8');
    // Not no-store: a phone may then restore the tab from its cache when it has no network.
    return reply
      .code(found ? 200 : 404)
      .headers({ 'cache-control': 'private, no-cache', 'content-language': language })
      .type('text/html; charset=utf-8')
      .send(withData(templates[language], data));
  }

  app.get('/j', (_, reply) => send(reply, true, { page: 'find' }));
  app.get<KeyedRoute>('/j/:key', async ({ params }, reply) => {
    if (!params.key) return send(reply, true, { page: 'find' });
    const line = await sources.findLine(cleanCode(params.key));
    return send(reply, line !== null, { page: 'join', line });
  });
  app.get<KeyedRoute>('/poster/:key', async ({ params }, reply) => {
    const poster = await sources.findPoster(cleanCode(params.key));
    return send(reply, poster !== null, { page: 'poster', poster });
  });
  app.get<KeyedRoute>('/board/:key', async ({ params }, reply) => {
    const board = await sources.findBoard(params.key);
    return send(reply, board !== null, { page: 'board', board });
  });
  app.get('/display/:key', (_, reply) => send(reply, true, { page: 'display' }));

  // An address as people type it is put right, and a browser is never shown the API's JSON.
  app.get('/*', ({ url, headers }, reply) => {
    const [, page, rest = '', query = ''] = TYPED_ADDRESS.exec(url) ?? [];
    const meant = page && `/${page.toLowerCase()}${rest}${query}`;
    if (meant && meant !== url) return reply.redirect(meant);
    if (headers.accept?.includes('text/html')) return send(reply, false, { page: 'find' });
    return reply.callNotFound();
  });
}
