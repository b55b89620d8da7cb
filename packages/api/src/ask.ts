import type { ErrorReply } from '@vqc/models';
import { SERVER_TIME_HEADER } from '@vqc/models/routes';
import type { HttpReply, HttpRequest } from './exchange';
import { type ApiError, NO_CONNECTION, type Result } from './result';
import type { ServerClock } from './server-clock';
import { exchange } from './transport';

interface Question extends Pick<HttpRequest, 'method' | 'url' | 'body'> {
  token: string | null;
}

const TIMEOUT_MS = 15_000;
const TIMED_OUT: ApiError = {
  status: 0,
  code: 'timeout',
  message: 'The server took too long to answer. Try again.',
};

function resultOf({ status, header, text }: HttpReply): Result<unknown> {
  const data = String(header('content-type')).includes('json') ? JSON.parse(text) : text;
  return status < 300 ? [null, data] : [{ ...(data as ErrorReply), status }, null];
}

/** One request to the server, and what came of it. It never rejects. */
export async function ask(
  { token, ...question }: Question,
  clock: ServerClock,
): Promise<Result<unknown>> {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(question.body && { 'content-type': 'application/json' }),
  };
  // Safari 15 has no AbortSignal.timeout.
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), TIMEOUT_MS);
  const hearTime = clock.ask();
  try {
    const reply = await exchange({ ...question, headers, signal: patience.signal });
    // A captive portal or a proxy answers too. Only the product's own replies carry its clock.
    const serverTime = Number(reply.header(SERVER_TIME_HEADER));
    if (!serverTime) return [NO_CONNECTION, null];
    hearTime(serverTime);
    return resultOf(reply);
  } catch {
    return [patience.signal.aborted ? TIMED_OUT : NO_CONNECTION, null];
  } finally {
    clearTimeout(timer);
  }
}
