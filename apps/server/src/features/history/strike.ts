import type { Draft } from '../../core/draft';
import { notFound, refused } from '../../core/refusals';
import type { Db, EventRow, StrikeRow } from '../../db/tables';
import { prepareToStartFrom } from '../../domain/count/corrections';
import { NO_DOOR, noteRewrite, setTally } from '../../domain/count/ledger';
import { sessionAt, tallyOf } from '../../domain/count/sessions';
import { readStretch } from '../../domain/count/stretch';
import { lastRecountIn } from '../../domain/curve/look-ups';

export async function findRecount(db: Db, venueId: string, eventId: string): Promise<EventRow> {
  const recount = await db
    .selectFrom('events')
    .selectAll()
    .where((event) => event.and({ id: eventId.toLowerCase(), venueId, kind: 'recount' }))
    .executeTakeFirst();
  if (!recount) throw notFound('Recount');
  return recount;
}

/** The curve then passes over the recount. The live count never moves, and a repeat changes nothing. */
export async function strikeOut(
  draft: Draft,
  eventId: string,
  by: Pick<StrikeRow, 'userId' | 'reason'>,
): Promise<void> {
  const trx = await draft.query();
  const venueId = draft.venue.id;
  const recount = await findRecount(trx, venueId, eventId);
  const { at } = recount;
  if (recount.undoneAt !== null) return;
  if (at === draft.venue.recountedAt) {
    throw refused('recount_in_force', 'The count still rests on this recount. Recount first.');
  }

  const { level } = await readStretch(draft, { at: at - 1 });
  await prepareToStartFrom(draft, await readStretch(draft, recount), level);
  await draft.commit.changeEvent(recount, { undoneAt: draft.now });
  await trx
    .insertInto('strikes')
    .values({ venueId, eventId: recount.id, at: draft.now, ...by })
    .execute();
  noteRewrite(draft, at, true);

  const ended = await sessionAt(draft, at);
  if (!ended) return;
  const tally = tallyOf(draft, ended);
  if (at === ended.recountedAt) {
    tally.present += level - recount.presentAfter;
    tally.recountedAt = await lastRecountIn(trx, { venueId, from: ended.startedAt, to: at });
  }
  setTally(draft, ended, tally, NO_DOOR);
}
