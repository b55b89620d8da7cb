import cors from '@fastify/cors';
import { type Method, SERVER_TIME_HEADER } from '@vqc/models/routes';
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyServerOptions,
  LogController,
} from 'fastify';
import { asRefusal, notFound, Refusal } from '../../core/refusals';

export interface HttpSettings {
  logLevel: string;
  trustProxy?: FastifyServerOptions['trustProxy'];
  corsOrigin?: string;
}

/** A batch of 500 presses takes under half of this. */
const MAX_BODY_BYTES = 256 * 1024;

function refusalOf(error: FastifyError): Refusal {
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new Refusal(413, 'too_large', `A request can hold at most ${MAX_BODY_BYTES / 1024} kB`);
  }
  if (statusCode === 415) return new Refusal(400, 'bad_input', 'Send the body as application/json');
  if (statusCode === 403 || statusCode === 404) return notFound('Page');
  return statusCode < 500 ? new Refusal(400, 'bad_input', error.message) : asRefusal(error);
}

/** A Fastify instance that speaks the API's errors and logs nothing about who is calling. */
export function createApp(settings: HttpSettings, now: () => number): FastifyInstance {
  function stamp(reply: FastifyReply): FastifyReply {
    return reply.header(SERVER_TIME_HEADER, now()).header('cache-control', 'no-store');
  }

  function refuse(reply: FastifyReply, { status, code, message, field }: Refusal): void {
    reply.removeHeader('content-disposition');
    stamp(reply).status(status).type('application/json').send({ code, message, field });
  }

  const app = Fastify({
    logger: { level: settings.logLevel, stream: process.stderr },
    // Fastify's own request lines hold the address and the full URL.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 1200 },
    frameworkErrors: (error, _, reply) => refuse(reply, refusalOf(error)),
  });

  if (settings.corsOrigin) {
    const methods: Method[] = ['GET', 'POST', 'PATCH', 'DELETE'];
    app.register(cors, {
      origin: settings.corsOrigin,
      methods,
      exposedHeaders: SERVER_TIME_HEADER,
    });
  }

  // Keys like __proto__ need no search here: only declared fields are ever copied from a body.
  const parseJson = app.getDefaultJsonParser('ignore', 'ignore');
  // Many clients send this header on calls that have no body.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );

  app.addHook('onSend', (_, reply, payload, done) => {
    reply.header(SERVER_TIME_HEADER, now());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    done(null, payload);
  });
  if (settings.logLevel === 'info') {
    app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
      app.log.info({ method, route: routeOptions.url, statusCode, ms: elapsedTime }, 'Request');
    });
  }

  app.setNotFoundHandler((_, reply) => refuse(reply, notFound('Page')));
  app.setErrorHandler<FastifyError>((err, request, reply) => {
    if (err instanceof Refusal) return refuse(reply, err);
    const refusal = refusalOf(err);
    // Only these parts: a database error's other fields can quote a row, token and all.
    const cause = { code: err.code, stack: err.stack, route: request.routeOptions.url };
    if (refusal.status >= 500) app.log.error(cause, 'Request failed');
    return refuse(reply, refusal);
  });
  return app;
}
