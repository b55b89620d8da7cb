import type { InputOf, ReplyOf } from '@vqc/models';
import type { VenueState } from '../../core/venue-state';
import { venueRows } from '../../db/queries';
import type { Db } from '../../db/tables';

/** Counts the tickets that have stopped waiting since `version` as if they were still in line. */
export async function findPlace(
  db: Db,
  { venue, line }: VenueState,
  { place, afterSeq = 0, version }: InputOf<'findPlace'>,
): Promise<ReplyOf<'findPlace'>> {
  const start = line.aheadOf(afterSeq + 1);
  const waiting = line.slice(start, start + place);
  const gone = await venueRows(db, 'tickets', venue.id)
    .select(['seq', 'number'])
    .where('version', '>', version)
    .where('seq', '>', afterSeq)
    .where('status', '!=', 'waiting')
    .orderBy('seq')
    .limit(place)
    .execute();
  const inOrder = gone.concat(waiting).sort((a, b) => a.seq - b.seq);
  // One that stopped waiting during the query is in both lists.
  const found = inOrder.filter(({ seq }, index) => seq !== inOrder[index - 1]?.seq)[place - 1];
  return { ticket: found ? { seq: found.seq, number: found.number } : null };
}
