import type { ErrorReply, GuestVenue, InputOf, ReplyOf } from '@vqc/models';
import { type CallName, type ParamsOf, routes, SERVER_TIME_HEADER } from '@vqc/models/routes';
import axios, { type AxiosError, type AxiosResponse } from 'axios';
import { type ApiError, NO_CONNECTION, type Result } from './result';
import { openStream, type Stream, type StreamOptions } from './stream';

export interface ApiOptions {
  /** The server's address, without a trailing slash. */
  baseUrl: () => string;
  token: () => string | null;
  /** Told of a 401, with the token that was refused: a newer sign-in may have replaced it. */
  onUnauthorized?: (token: string) => void;
  /** For runtimes without a global WebSocket. */
  WebSocket?: new (
    url: string,
  ) => WebSocket;
}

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
  /** The server's clock, as of its last answer, in epoch milliseconds. */
  serverNow: () => number;
}

const TIMEOUT_MS = 15_000;
const TIMED_OUT: ApiError = {
  status: 0,
  code: 'timeout',
  message: 'The server took too long to answer. Try again.',
};

function errorOf({ status, data }: AxiosResponse<Partial<ErrorReply> | null>): ApiError {
  if (data?.code && data.message)
    return { ...data, status, code: data.code, message: data.message };
  return NO_CONNECTION;
}

export function createApi(options: ApiOptions): Api {
  const http = axios.create({ timeout: TIMEOUT_MS, validateStatus: null });
  let clockOffsetMs = 0;

  function setServerTime(now: number): void {
    clockOffsetMs = now - Date.now();
  }

  async function send(name: CallName, args: unknown[]): Promise<Result<unknown>> {
    const [method, path, access] = routes[name];
    const [params, input] = (path.includes(':') ? args : [{}, ...args]) as [
      Record<string, string>,
      object?,
    ];
    const token = access === 'anyone' ? null : options.token();
    const response = await http
      .request({
        method,
        baseURL: options.baseUrl(),
        url: path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key] ?? '')),
        headers: token ? { authorization: `Bearer ${token}` } : {},
        ...(method === 'GET' ? { params: input } : { data: input ?? {} }),
      })
      .catch((error: AxiosError) => error);

    if (response instanceof Error) {
      const timedOut = response.code === 'ECONNABORTED' && /timeout/i.test(response.message);
      return [timedOut ? TIMED_OUT : NO_CONNECTION, null];
    }
    // A captive portal or a proxy answers too. Only the product's own replies carry its clock.
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverTime) return [NO_CONNECTION, null];
    setServerTime(serverTime);

    if (response.status < 300) return [null, response.data];
    if (response.status === 401 && token) options.onUnauthorized?.(token);
    return [errorOf(response), null];
  }

  const calls = Object.fromEntries(
    Object.keys(routes).map((name) => [name, (...args: unknown[]) => send(name as CallName, args)]),
  ) as Calls;

  return {
    ...calls,
    getVenueAsGuest: (params) => send('getVenue', [params]) as Promise<Result<GuestVenue>>,
    openStream: (stream) => openStream(options, setServerTime, stream),
    serverNow: () => Date.now() + clockOffsetMs,
  };
}
