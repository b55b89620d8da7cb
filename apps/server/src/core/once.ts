import { venueRows } from '../db/queries';
import type { Command, Draft, Write } from './draft';
import { Refusal, refused } from './refusals';

type Outcome<T> = { reply: T } | { refusal: ConstructorParameters<typeof Refusal> };

async function firstOutcome<T>(
  draft: Draft,
  kind: string,
  id: string,
  decide: () => Promise<Outcome<T>>,
): Promise<Outcome<T>> {
  const { trx } = draft.commit;
  const venueId = draft.venue.id;
  const earlier = await venueRows(trx, 'actions', venueId)
    .select(['kind', 'outcome'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier?.kind === kind) return JSON.parse(earlier.outcome);
  if (earlier) throw refused('id_in_use', 'This id already belongs to another action');

  const outcome = await decide();
  await trx
    .insertInto('actions')
    .values({ id, venueId, kind, outcome: JSON.stringify(outcome), at: draft.now })
    .execute();
  return outcome;
}

/** Runs an action through `write` unless its id has been seen, and gives the same outcome either way. */
export async function once<T>(
  write: Write,
  kind: string,
  actionId: string | undefined,
  action: Command<T>,
): Promise<T> {
  if (!actionId) return write(action);
  const id = actionId.toLowerCase();
  const outcome = await write((draft) =>
    firstOutcome<T>(draft, kind, id, async () => ({ reply: await action(draft) })),
  ).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    // A refused command leaves nothing behind, so its refusal is stored by a command of its own.
    const { status, code, message } = error;
    return write((draft) =>
      firstOutcome<T>(draft, kind, id, async () => ({ refusal: [status, code, message] })),
    );
  });
  if ('refusal' in outcome) throw new Refusal(...outcome.refusal);
  return outcome.reply;
}
