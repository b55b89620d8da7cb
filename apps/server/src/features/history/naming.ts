import type { ReplyOf, SessionChange } from '@vqc/models';
import { cleanName } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { Refusal } from '../../core/refusals';
import type { SessionRow } from '../../db/tables';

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
