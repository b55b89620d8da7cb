import type { Draft } from '../core/draft';
import { revoke } from '../domain/access/standing';
import type { Context } from '../domain/context';
import { finishClearing, startEndingLine } from '../features/line/clearing';
import { purgeVenue } from '../features/venues/purge';

/** Erasing a longer history would outlast the request, so it is left to the next clean-up. */
const MOST_CHANGES_ERASED_AT_ONCE = 20_000;

/**
 * Ends a venue's line and everyone's access, which tells its guests and its doors. Returns what
 * finishes the deletion once that is committed.
 */
export async function startDeletingVenue(
  context: Context,
  draft: Draft,
): Promise<() => Promise<void>> {
  const venueId = draft.venue.id;
  const isSmall = draft.state.counter.version <= MOST_CHANGES_ERASED_AT_ONCE;
  const line = await startEndingLine(draft);
  for (const userId of draft.state.members.keys()) await revoke(draft, userId);
  await draft.commit.trx.deleteFrom('invites').where('venueId', '=', venueId).execute();
  // From now on it counts against nobody's plan.
  draft.setVenue({ holderId: '' });
  return async () => {
    await finishClearing(context.writer, venueId, line);
    if (isSmall) await purgeVenue(context, venueId);
  };
}
