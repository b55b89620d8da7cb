import { type ApiError, isUnanswered, type Result } from '@vqc/api';
import { createActionIds } from '../action-ids';
import { type Dating, datingOf, type Moment } from './press-clock';
import type { PressStore } from './press-store';

export interface Attempt extends Dating {
  id: string;
}

export interface Correction {
  /** Tries with the same `key` are one action, made at the time of the first. */
  run: <Data>(
    key: string,
    send: (attempt: Attempt) => Promise<Result<Data>>,
  ) => Promise<Result<Data>>;
  /** False if it is too late: the request has left, and no answer has said what came of it. */
  cancel: () => boolean;
}

const CANCELLED: ApiError = { status: 0, code: 'cancelled', message: 'Cancelled' };

/** A change to the count that follows this device's pending presses, and can be called off until then. */
export function createCorrection(presses: PressStore): Correction {
  const withId = createActionIds();
  let action: { id: string; made: Moment } | null = null;
  let hasLeft = false;

  return {
    run: (key, send) =>
      withId(key, async (id) => {
        if (action?.id !== id) action = { id, made: presses.now() };
        const { made } = action;
        const unsent = await presses.flush();
        const [error, clock] = unsent ? [unsent, null] : await presses.clockFor([made]);
        if (!clock) return [error, null];
        if (action?.id !== id) return [CANCELLED, null];
        hasLeft = true;
        const result = await send({ id, ...datingOf(made, clock) });
        hasLeft = result[0] !== null && isUnanswered(result[0]);
        return result;
      }),
    cancel: () => {
      action = null;
      withId.forget();
      return !hasLeft;
    },
  };
}
