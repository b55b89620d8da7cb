import type { Pass, PassKind } from '@vqc/models';
import { BOUNDS } from '@vqc/models/limits';
import { PASS_KINDS } from '@vqc/models/routes';
import { cleanName, DOOR_PASS_HOURS, readWholeNumber } from '@vqc/rules';
import { createActionIds } from '@vqc/stores/action-ids';
import { passAbilities, passNames } from '@vqc/ui/roles';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Refusal } from '@/components/refusal';
import { Segmented } from '@/components/segmented';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';

const kindOptions = PASS_KINDS.map((value) => ({ value, label: passNames[value] }));
const { passName, passHours } = BOUNDS;

interface PassFormProps {
  onCreated: (pass: Pass) => void;
  onLeave: () => void;
}

export function PassForm({ onCreated, onLeave }: PassFormProps): ReactNode {
  const { id: venueId } = useOpenVenue();
  const [withId] = useState(createActionIds);
  const [kind, setKind] = useState<PassKind>('door');
  const [name, setName] = useState('');
  const [typedHours, setTypedHours] = useState(String(DOOR_PASS_HOURS));
  const { run, busy, error } = useAction(() => {
    const hours = kind === 'door' ? (readWholeNumber(typedHours) ?? 0) : undefined;
    const pass = { kind, name: cleanName(name), hours };
    return withId(JSON.stringify(pass), (id) => api.createPass({ id: venueId }, { ...pass, id }));
  }, onCreated);

  const errorOf = (field: string, advice: string): string | undefined =>
    error?.field === field ? advice : undefined;
  return (
    <>
      <Segmented label="Kind" options={kindOptions} value={kind} onChange={setKind} />
      <Prose tone="quiet">{passAbilities[kind]}</Prose>
      <Field
        label="Pass name"
        hint="Such as Side door, or who works it. Reports show it."
        error={errorOf('name', `Type a name of up to ${passName.max} characters`)}
        autoCapitalize="words"
        value={name}
        onChangeText={setName}
        onSubmitEditing={run}
      />
      {kind === 'door' && (
        <Field
          label="Hours"
          hint="From now. Then it ends by itself."
          error={errorOf('hours', `Type a whole number from ${passHours.min} to ${passHours.max}`)}
          inputMode="numeric"
          value={typedHours}
          onChangeText={setTypedHours}
          onSubmitEditing={run}
        />
      )}
      {!error?.field && <Refusal error={error} planVenueId={venueId} onLeave={onLeave} />}
      <Button label="Create pass" variant="primary" busy={busy} onPress={run} />
    </>
  );
}
