import type { SessionRecord } from '@vqc/models';
import { BOUNDS } from '@vqc/models/limits';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Refusal } from '@/components/refusal';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { useUnloadGuard } from '@/platform/unload-guard';

export type NamedSession = Pick<SessionRecord, 'id' | 'venueId' | 'name' | 'note'>;

interface NameSheetProps {
  session: NamedSession;
  onClose: () => void;
}

export function NameSheet({ session, onClose }: NameSheetProps): ReactNode {
  const { venue } = useOpenVenue();
  const opened = { name: session.name ?? '', note: session.note ?? '' };
  const [name, setName] = useState(opened.name);
  const [note, setNote] = useState(opened.note);
  const [leaving, setLeaving] = useState(false);
  const change = useAction(api.changeSession);

  // Only what was edited is sent, so that a colleague's change to the other field stays.
  const edits = { ...(name !== opened.name && { name }), ...(note !== opened.note && { note }) };
  const unsaved = Object.keys(edits).length > 0;
  useUnloadGuard(unsaved, close);

  async function save(): Promise<void> {
    if (!(await change.run({ id: session.venueId, sessionId: session.id }, edits))) return;
    venue.refresh();
    onClose();
  }
  function close(): void {
    if (unsaved) setLeaving(true);
    else onClose();
  }
  const errorIn = (field: string): string | undefined =>
    change.error?.field === field ? change.error.message : undefined;

  return (
    <Sheet visible title="Name and note" onClose={close}>
      <Field
        label="Name"
        placeholder="Halloween"
        maxLength={BOUNDS.sessionName.max}
        value={name}
        error={errorIn('name')}
        onChangeText={setName}
        onSubmitEditing={save}
      />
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
