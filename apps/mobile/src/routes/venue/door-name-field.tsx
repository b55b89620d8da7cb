import { BOUNDS } from '@vqc/models/limits';
import { formatDoor } from '@vqc/ui/counter-words';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';

/** The name that other devices see for this one's door. */
export function DoorNameField(): ReactNode {
  const { id, deviceId, venue } = useOpenVenue();
  const saved = useVenue(({ doors }) => doors.find((door) => door.deviceId === deviceId)?.name);
  const [draft, setDraft] = useState<string | null>(null);
  const rename = useAction(
    (name: string) => api.changeDoor({ id, deviceId }, { name }),
    (door) => {
      venue.takeDoor(door);
      setDraft((typed) => (typed === draft ? null : typed));
      showToast('Door name saved', 'success');
    },
  );
  const changed = draft !== null && draft.trim() !== (saved ?? '');
  const save = (): unknown => changed && rename.run(draft.trim());

  return (
    <View className="gap-2">
      <Field
        label="Door name"
        placeholder={formatDoor({ name: null, deviceId })}
        hint="The other doors see this name."
        error={rename.error?.message}
        value={draft ?? saved ?? ''}
        maxLength={BOUNDS.doorName.max}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={setDraft}
        onSubmitEditing={save}
      />
      {changed && <Button label="Save door name" icon="check" busy={rename.busy} onPress={save} />}
    </View>
  );
}
