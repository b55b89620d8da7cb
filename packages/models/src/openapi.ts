import { ObjectSchema, type Schema } from 'yup';
import * as models from './index';
import { fieldsOf, type Json, jsonSchemaOf } from './json-schema';

const ACCESS: Record<models.Access, string> = {
  anyone: 'Needs no token.',
  guest: "Needs a guest's token.",
  user: "Needs a signed-in user's token.",
  visitor: 'For members of the venue, and for guests.',
  member: 'For members of the venue.',
  admin: 'For administrators of the venue.',
};

const ERRORS =
  '400 bad input, 401 bad token, 403 `access_removed`, `admin_only` or `plan_limit`, 404 unknown ' +
  'or not yours, 409 refused by a rule, 413 too large, 429 too fast, 503 not saved: send it again.';

const STREAM =
  'A WebSocket. Send a `StreamAuth` first: the current state follows, then each change, with ' +
  'absolute values and a `version`. `{"type":"ping"}` is answered with a pong. A refusal closes ' +
  `the socket with ${models.STREAM_CLOSE_BASE} plus the HTTP status.`;

/** `venueSchema` becomes the component `Venue`. */
const componentNames = new Map<unknown, string>(
  Object.entries(models)
    .filter(([, value]) => value instanceof ObjectSchema)
    .map(([name, value]) => [
      value,
      name.replace(/Schema$/, '').replace(/^./, (first) => first.toUpperCase()),
    ]),
);

/** The OpenAPI description of every call and the stream, made from the schemas that check them. */
export function openApiDocument(info: { title: string; version: string }): Json {
  const schemas: Json = {};

  function refer(schema: Schema): Json {
    const name = componentNames.get(schema);
    if (!name) return jsonSchemaOf(schema, refer);
    schemas[name] ??= jsonSchemaOf(schema, refer);
    return { $ref: `#/components/schemas/${name}` };
  }

  function content(...choices: Schema[]): Json {
    const [first, ...others] = choices.map(refer);
    const mediaType = first?.type === 'string' ? 'text/csv' : 'application/json';
    return { [mediaType]: { schema: others.length > 0 ? { anyOf: [first, ...others] } : first } };
  }

  function pathParameters(path: string): Json[] {
    const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
    return names.map((name) => ({ name, in: 'path', required: true, schema: { type: 'string' } }));
  }

  function operation(name: models.CallName): Json {
    const [method, path, access, ...passes]: models.Route = models.routes[name];
    const forPasses = passes.length > 0 ? ` Also for a ${passes.join(' or ')} pass.` : '';
    const { summary, input, reply, otherReplies = [] }: models.CallSchemas = models.calls[name];
    const query = fieldsOf(method === 'GET' ? input : undefined).map(([key, field]) => ({
      name: key,
      in: 'query',
      required: !field.spec.optional,
      schema: refer(field),
    }));
    return {
      operationId: name,
      summary,
      description: ACCESS[access] + forPasses,
      security: access === 'anyone' ? [] : [{ bearer: [] }],
      parameters: [...pathParameters(path), ...query],
      ...(input &&
        method !== 'GET' && { requestBody: { required: true, content: content(input) } }),
      responses: {
        '2XX': { description: 'Done', content: content(reply, ...otherReplies) },
        default: { $ref: '#/components/responses/Error' },
      },
    };
  }

  const paths: Record<string, Json> = {};
  for (const [name, [method, path]] of Object.entries(models.routes)) {
    const template = path.replace(/:(\w+)/g, '{$1}');
    paths[template] = {
      ...paths[template],
      [method.toLowerCase()]: operation(name as models.CallName),
    };
  }
  const events = Object.values(models.streamEventSchemas);
  refer(models.streamAuthSchema);
  paths['/venues/{id}/stream'] = {
    get: {
      operationId: 'stream',
      summary: 'Follow a venue live',
      description: STREAM,
      security: [],
      parameters: pathParameters(':id'),
      responses: { 101: { description: 'One event a message', content: content(...events) } },
    },
  };

  const errorReply = { description: ERRORS, content: content(models.errorSchema) };
  return {
    openapi: '3.1.0',
    info,
    servers: [{ url: 'http://127.0.0.1:3000' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { Error: errorReply },
      schemas,
    },
  };
}
