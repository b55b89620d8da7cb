import { Refusal, refused } from '../errors';
import type { Draft } from './draft';

type Outcome<T> = { reply: T } | { refusal: [status: number, code: string, message: string] };

async function attempt<T>(action: () => T | Promise<T>): Promise<Outcome<T>> {
  try {
    return { reply: await action() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: [error.status, error.code, error.message] };
    throw error;
  }
}

function replay<T>(outcome: Outcome<T>): T {
  if ('refusal' in outcome) throw new Refusal(...outcome.refusal);
  return outcome.reply;
}

/** Runs an action unless its id has been seen, and gives the same outcome either way. */
export async function once<T>(
  draft: Draft,
  kind: string,
  actionId: string | undefined,
  action: () => T | Promise<T>,
): Promise<T> {
  if (!actionId) return action();
  const { trx } = draft.commit;
  const id = actionId.toLowerCase();
  const venueId = draft.venue.id;
  const earlier = await trx
    .selectFrom('actions')
    .select(['kind', 'outcome'])
    .where('id', '=', id)
    .where('venueId', '=', venueId)
    .executeTakeFirst();
  if (earlier?.kind === kind) return replay(JSON.parse(earlier.outcome));
  if (earlier) throw refused('id_in_use', 'This id already belongs to another action');

  const outcome = await attempt(action);
  await trx
    .insertInto('actions')
    .values({ id, venueId, kind, outcome: JSON.stringify(outcome), at: draft.now })
    .execute();
  return replay(outcome);
}
