import type { SessionChange, SessionRecord } from '@vqc/models';
import { BOUNDS } from '@vqc/models/limits';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Refusal } from '@/components/refusal';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { useUnloadGuard } from '@/platform/unload-guard';

export interface NamedSession extends Pick<SessionRecord, 'id' | 'venueId' | 'name' | 'note'> {
  noteLocked: boolean;
}

function wordsOf({
  name,
  note,
}: Pick<SessionRecord, 'name' | 'note'>): Record<'name' | 'note', string> {
  return { name: name ?? '', note: note ?? '' };
}

interface NameSheetProps {
  session: NamedSession;
  onClose: () => void;
}

export function NameSheet({ session, onClose }: NameSheetProps): ReactNode {
  const { venue } = useOpenVenue();
  const mayEditNote = useVenue(({ role }) => role === 'admin' || !session.noteLocked);
  const opened = wordsOf(session);
  const [seen, setSeen] = useState(opened);
  const [name, setName] = useState(opened.name);
  const [note, setNote] = useState(opened.note);
  const [leaving, setLeaving] = useState(false);
  const change = useAction(async (words: SessionChange) => {
    const params = { id: session.venueId, sessionId: session.id };
    const result = await api.changeSession(params, words);
    if (result[0]?.code === 'changed_meanwhile') {
      const [, report] = await api.getSessionReport(params);
      if (report) setSeen(wordsOf(report.session));
    }
    return result;
  });

  // Only what was edited is sent, so that a colleague's change to the other field stays.
  const edits = { ...(name !== opened.name && { name }), ...(note !== opened.note && { note }) };
  const unsaved = Object.keys(edits).length > 0;
  useUnloadGuard(unsaved, close);

  async function save(): Promise<void> {
    if (!(await change.run({ ...edits, nameWas: seen.name, noteWas: seen.note }))) return;
    venue.refresh();
    onClose();
  }
  function close(): void {
    if (unsaved) setLeaving(true);
    else onClose();
  }
  function errorIn(field: 'name' | 'note'): string | undefined {
    if (field in edits && seen[field] !== opened[field] && change.error?.status === 409) {
      return `Someone else has changed this to “${seen[field]}”. Saving again replaces that.`;
    }
    return change.error?.field === field ? change.error.message : undefined;
  }

  return (
    <Sheet title="Name and note" onClose={close}>
      <Field
        label="Name"
        placeholder="Halloween"
        maxLength={BOUNDS.sessionName.max}
        value={name}
        error={errorIn('name')}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      {mayEditNote && (
        <Field
          multiline
          label="Note"
          placeholder="Rain until midnight"
          numberOfLines={3}
          maxLength={BOUNDS.sessionNote.max}
          value={note}
          error={errorIn('note')}
          onChangeText={setNote}
        />
      )}
      {!mayEditNote && (
        <Prose tone="quiet">
          An administrator wrote the note, so only an administrator can change it.
        </Prose>
      )}
      {!change.error?.field && <Refusal error={change.error} />}
      {leaving && (
        <Banner tone="wait" message="Your changes are not saved.">
          <Button variant="danger" label="Discard" onPress={onClose} />
        </Banner>
      )}
      <Button variant="primary" label="Save" busy={change.busy} onPress={save} />
    </Sheet>
  );
}
