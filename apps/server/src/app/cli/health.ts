import type { ReplyOf } from '@vqc/models';
import { SECOND_MS } from '@vqc/models/limits';
import { SERVER_TIME_HEADER } from '@vqc/models/routes';

export type Health = ReplyOf<'health'>;

export const ANSWER_WITHIN_MS = 8 * SECOND_MS;

/** Rejects, with the reason in a few words, unless this product answers there and can serve. */
export async function askHealth(url: string): Promise<Health> {
  const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
  const reply = await fetch(`${url}/health`, { signal, redirect: 'manual' }).catch((error) => {
    throw new Error(error.cause?.message || error.cause?.code || 'no answer');
  });
  if (!reply.headers.has(SERVER_TIME_HEADER)) {
    throw new Error(`something else answers there, with status ${reply.status}`);
  }
  const health = await reply.json();
  if (!reply.ok) throw new Error(`it answers "${health.message}"`);
  return health;
}
