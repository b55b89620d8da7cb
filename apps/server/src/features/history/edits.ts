import type { ReplyOf, SessionChange } from '@vqc/models';
import { cleanName } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { notFound, Refusal, refused } from '../../core/refusals';
import type { EventRow, SessionRow } from '../../db/tables';
import { saveSession } from '../../domain/count/session-records';
import { drawnLevel, setsCount, walkCurve } from '../../domain/curve/walk';
import type { Scope } from './range';

/** A field that was left out stays as it is, and an empty one is removed. */
function edited(
  field: 'name' | 'note',
  stored: string | null,
  typed: string | undefined,
  seen: string | undefined,
): string | null {
  if (typed === undefined) return stored;
  const text = typed.trim() || null;
  if (text === stored || seen === undefined || seen === (stored ?? '')) return text;
  const message = `Someone else has changed the ${field} meanwhile`;
  throw new Refusal(409, 'changed_meanwhile', message, field);
}

export async function changeWords(
  draft: Draft,
  userId: string,
  session: SessionRow,
  change: SessionChange,
): Promise<ReplyOf<'changeSession'>> {
  const role = draft.state.members.get(userId)?.role ?? null;
  const changesNote = change.note !== undefined && change.note.trim() !== (session.note ?? '');
  if (changesNote && session.noteRole === 'admin' && role !== 'admin') {
    const message = 'An administrator wrote this note, so only an administrator can change it';
    throw new Refusal(403, 'admin_only', message, 'note');
  }
  const name = edited('name', session.name, change.name && cleanName(change.name), change.nameWas);
  const note = edited('note', session.note, change.note, change.noteWas);
  await draft.commit.trx
    .updateTable('sessions')
    .set({ name, note, ...(changesNote && { noteRole: note === null ? null : role }) })
    .where('id', '=', session.id)
    .execute();
  draft.setVenue({ historyVersion: draft.venue.historyVersion + 1 });
  return { name, note };
}

export async function findRecount({ db, venue }: Scope, eventId: string): Promise<EventRow> {
  const recount = await db
    .selectFrom('events')
    .selectAll()
    .where((event) => event.and({ id: eventId.toLowerCase(), venueId: venue.id, kind: 'recount' }))
    .executeTakeFirst();
  if (!recount) throw notFound('Recount');
  return recount;
}

/** How an ended session stands once its last recount no longer counts. */
async function withoutLastRecount(
  draft: Draft,
  startedAt: number,
  endedAt: number,
): Promise<Pick<SessionRow, 'presentAtEnd' | 'recountedAt'>> {
  let recountedAt: number | null = null;
  const span = { venueId: draft.venue.id, from: startedAt, to: endedAt, level: 0 };
  const { level } = await walkCurve(await draft.query(), span, [], (step) => {
    if (setsCount(step)) recountedAt = step.at;
  });
  return { presentAtEnd: drawnLevel(level), recountedAt };
}

/** The curve then passes over the recount. The live count never moves, and a repeat changes nothing. */
export async function strikeOut(
  draft: Draft,
  session: SessionRow,
  recount: EventRow,
  by: { userId: string; reason: string },
): Promise<void> {
  const { venue, now } = draft;
  if (recount.undoneAt !== null) return;
  if (recount.at === venue.recountedAt) {
    throw refused('recount_in_force', 'The count still rests on this recount. Recount first.');
  }
  await draft.commit.changeEvent(recount, { undoneAt: now });
  await draft.commit.trx
    .insertInto('strikes')
    .values({ venueId: venue.id, eventId: recount.id, at: now, ...by })
    .execute();
  draft.setVenue({ historyVersion: venue.historyVersion + 1 });

  const { id, startedAt, endedAt, recountedAt } = session;
  if (endedAt === null) return;
  const standing =
    recount.at === recountedAt && (await withoutLastRecount(draft, startedAt, endedAt));
  await saveSession(draft, id, { ...session, ...standing, endedAt, amended: 1 });
}
