import type { ErrorReply } from '@vqc/models';

export interface ApiError extends ErrorReply {
  /** The HTTP status, or 0 when no answer came (code `no_connection` or `timeout`). */
  status: number;
}

export type Result<Data> = [error: ApiError, data: null] | [error: null, data: Data];

export const NO_CONNECTION: ApiError = {
  status: 0,
  code: 'no_connection',
  message: 'No connection',
};

/** The server has not answered for the action: send it again, with the same id. */
export function isUnanswered({ status }: ApiError): boolean {
  return status === 0 || status === 429 || status >= 500;
}

/** Hands a call's data to `take`, unless it failed, and passes its result on. */
export async function onSuccess<Data>(
  call: Promise<Result<Data>>,
  take: (data: Data) => void,
): Promise<Result<Data>> {
  const result = await call;
  if (!result[0]) take(result[1]);
  return result;
}
