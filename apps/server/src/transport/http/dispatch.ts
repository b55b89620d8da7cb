import type { Readable } from 'node:stream';
import { batchEnvelopeSchema, type CallName, type CallSchemas, calls } from '@vqc/models';
import { routes } from '@vqc/models/routes';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { AnyObjectSchema } from 'yup';
import { checkBody, checkQuery } from '../../core/input';
import type { Context } from '../../domain/context';
import type { CsvFile, Handlers } from '../../features/call';
import type { Traffic } from '../traffic';
import { admitCaller, identify } from './caller';
import { HttpSender } from './sender';
import type { Throttle } from './throttle';

function inputSchemaOf(name: CallName): AnyObjectSchema | undefined {
  const { input }: CallSchemas = calls[name];
  return name === 'pressBatch' ? batchEnvelopeSchema : input;
}

function download(reply: FastifyReply, { fileName, content }: CsvFile): Readable {
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`);
  return content;
}

const GUESTS_WITHOUT_TOKEN: CallName[] = ['startGuest', 'getLine', 'getBoard'];

/** Decided before the token is looked up, since that is most of the work. A door names its device. */
function mayBeOfCrowd(name: CallName, { query }: FastifyRequest): boolean {
  const access = routes[name][2];
  if (access === 'visitor') return !Object(query).deviceId;
  return access === 'guest' || GUESTS_WITHOUT_TOKEN.includes(name);
}

/** Serves every route of the table: who is calling, may they, is the input sound, then the handler. */
export function serveCalls(
  app: FastifyInstance,
  context: Context,
  handlers: Handlers<CallName>,
  traffic: Traffic,
  throttle: Throttle | null,
): void {
  app.decorateRequest('caller', null);
  for (const name of Object.keys(routes) as CallName[]) {
    const [method, url, access] = routes[name];
    const schema = inputSchemaOf(name);
    const isFile = calls[name].reply.type === 'string';
    const handle = handlers[name] as (call: object) => Promise<unknown>;
    const ownLimits = throttle?.calls[name] ?? [];

    async function answer(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
      if (access !== 'anyone') request.caller = await identify(context, request);
      if (request.caller?.kind === 'user') traffic.connections.keep(request.socket);
      else if (traffic.connections.areScarce) reply.header('connection', 'close');
      if (throttle) await throttle.caller(request, reply);
      const who = await admitCaller(context, name, request);
      const input =
        schema &&
        (method === 'GET'
          ? checkQuery(schema, request.query)
          : checkBody(schema, request.body ?? {}));
      for (const hold of ownLimits) await hold(request, reply);
      const sender = new HttpSender(reply, traffic);
      const outcome = await handle(Object.assign(who, { input, sender }));
      return isFile ? download(reply, outcome as CsvFile) : outcome;
    }

    app.route({
      method,
      url,
      handler: (request, reply) =>
        mayBeOfCrowd(name, request)
          ? traffic.guestCalls.take(() => answer(request, reply))
          : answer(request, reply),
    });
  }
}
