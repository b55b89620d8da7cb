import { isUnanswered, type Result } from '@vqc/api';
import { v4 as uuid } from 'uuid';

/** Sends an action under an id. Actions with the same `key` are tries at the same thing. */
export type WithId = <Data>(
  key: string,
  send: (id: string) => Promise<Result<Data>>,
) => Promise<Result<Data>>;

/** An action keeps its id until it is answered, so a retry acts once and a repeat acts again. */
export function createActionIds(): WithId {
  const unanswered = new Map<string, string>();
  return async (key, send) => {
    const id = unanswered.get(key) ?? uuid();
    unanswered.set(key, id);
    const result = await send(id);
    const [error] = result;
    if (!error || !isUnanswered(error)) unanswered.delete(key);
    return result;
  };
}
