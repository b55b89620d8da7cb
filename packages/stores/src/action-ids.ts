import { isUnanswered, type Result } from '@vqc/api';
import { MINUTE_MS } from '@vqc/models/limits';
import { v4 as uuid } from 'uuid';

/** Whoever does the same thing again this long after a failure means a new action. */
const RETRY_WITHIN_MS = MINUTE_MS;

/** Sends an action under an id. Actions with the same `key` are tries at the same thing. */
export type WithId = <Data>(
  key: string,
  send: (id: string) => Promise<Result<Data>>,
) => Promise<Result<Data>>;

export interface ActionIds extends WithId {
  /** Call when the person gives up or moves on, as by closing the sheet: nothing is a retry now. */
  forget: () => void;
}

/** A retry of an unanswered action acts once, and a new action never gets an old one's answer. */
export function createActionIds(): ActionIds {
  const unanswered = new Map<string, { id: string; failedAt?: number }>();

  function idToRetry(key: string): string | undefined {
    const { id, failedAt = Date.now() } = unanswered.get(key) ?? {};
    return Math.abs(Date.now() - failedAt) < RETRY_WITHIN_MS ? id : undefined;
  }

  const withId: WithId = async (key, send) => {
    const attempt = { id: idToRetry(key) ?? uuid() };
    unanswered.set(key, attempt);
    const result = await send(attempt.id);
    const [error] = result;
    if (unanswered.get(key) !== attempt) return result;
    if (error && isUnanswered(error)) unanswered.set(key, { ...attempt, failedAt: Date.now() });
    else unanswered.delete(key);
    return result;
  };

  return Object.assign(withId, { forget: () => unanswered.clear() });
}
