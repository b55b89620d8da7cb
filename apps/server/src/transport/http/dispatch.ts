import type { Readable } from 'node:stream';
import { batchEnvelopeSchema, type CallName, type CallSchemas, calls } from '@vqc/models';
import { routes } from '@vqc/models/routes';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { AnyObjectSchema } from 'yup';
import { checkBody, checkQuery } from '../../core/input';
import type { Context } from '../../domain/context';
import type { CsvFile, Handlers } from '../../features/call';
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

/** Serves every route of the table: who is calling, may they, is the input sound, then the handler. */
export function serveCalls(
  app: FastifyInstance,
  context: Context,
  handlers: Handlers<CallName>,
  throttle: Throttle | null,
): void {
  app.decorateRequest('caller', null);
  for (const name of Object.keys(routes) as CallName[]) {
    const [method, url, access] = routes[name];
    const schema = inputSchemaOf(name);
    const isFile = calls[name].reply.type === 'string';
    const handle = handlers[name] as (call: object) => Promise<unknown>;

    async function handler(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
      if (access !== 'anyone') request.caller = await identify(context, request);
      if (throttle) await throttle.caller(request, reply);
      const who = await admitCaller(context, name, request);
      const input =
        schema &&
        (method === 'GET'
          ? checkQuery(schema, request.query)
          : checkBody(schema, request.body ?? {}));
      if (throttle) await throttle.call(name, request, reply);
      const sender = new HttpSender(reply, throttle !== null);
      const answer = await handle(Object.assign(who, { input, sender }));
      return isFile ? download(reply, answer as CsvFile) : answer;
    }

    app.route({ method, url, handler });
  }
}
