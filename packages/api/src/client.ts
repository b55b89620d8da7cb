import type { GuestVenue, InputOf, ReplyOf } from '@vqc/models';
import { type CallName, type ParamsOf, routes } from '@vqc/models/routes';
import { ask } from './ask';
import type { ApiOptions } from './options';
import type { Result } from './result';
import { createServerClock, type ServerClock } from './server-clock';
import { openStream, type Stream, type StreamOptions } from './stream';

type PathArgs<Name extends CallName> = keyof ParamsOf<Name> extends never
  ? []
  : [params: ParamsOf<Name>];
type InputArgs<Name extends CallName> =
  Record<string, never> extends InputOf<Name> ? [input?: InputOf<Name>] : [input: InputOf<Name>];

/** One function a route: its path's parameters, if it has any, then its body or query. */
type Calls = {
  [Name in CallName]: (
    ...args: [...PathArgs<Name>, ...InputArgs<Name>]
  ) => Promise<Result<ReplyOf<Name>>>;
};

export interface Api extends Calls {
  /** `getVenue`, as it answers a guest. */
  getVenueAsGuest: (params: ParamsOf<'getVenue'>) => Promise<Result<GuestVenue>>;
  openStream: <Event>(options: StreamOptions<Event>) => Stream;
  clock: ServerClock;
  /** The time on the server's clock, in epoch milliseconds. */
  serverNow: () => number;
}

export type ApiFor<Name extends CallName> = Omit<Api, Exclude<CallName, Name>>;

function queryOf(fields: object = {}): string {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  return given.length > 0 ? `?${new URLSearchParams(given)}` : '';
}

/** A client of some routes alone, for a page that has no room for the whole table. */
export function createApiFor<Name extends CallName>(
  table: Pick<typeof routes, Name | 'getVenue'>,
  options: ApiOptions,
): ApiFor<Name> {
  const clock = createServerClock();

  async function send(name: keyof typeof table, args: unknown[]): Promise<Result<unknown>> {
    const [method, path, access] = table[name];
    const [params, input] = (path.includes(':') ? args : [{}, ...args]) as [
      Record<string, string>,
      object?,
    ];
    const token = access === 'anyone' ? null : options.token();
    const filled = path.replace(/:(\w+)/g, (_, key: string) =>
      encodeURIComponent(params[key] ?? ''),
    );
    const url = options.baseUrl() + filled;
    const result = await ask(
      method === 'GET'
        ? { method, token, url: url + queryOf(input) }
        : { method, token, url, body: JSON.stringify(input ?? {}) },
      clock,
    );
    if (result[0]?.status === 401 && token) options.onUnauthorized?.(token);
    return result;
  }

  const calls = Object.fromEntries(
    Object.keys(table).map((name) => [name, (...args: unknown[]) => send(name as Name, args)]),
  ) as Calls;

  const api: Api = {
    ...calls,
    getVenueAsGuest: (params) => send('getVenue', [params]) as Promise<Result<GuestVenue>>,
    openStream: (stream) => openStream(options, clock, stream),
    clock,
    serverNow: () => clock.read().at,
  };
  return api;
}

export function createApi(options: ApiOptions): Api {
  return createApiFor<CallName>(routes, options);
}
