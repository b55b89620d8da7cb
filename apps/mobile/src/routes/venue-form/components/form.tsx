import type { Result } from '@vqc/api';
import type { NewVenue, Venue } from '@vqc/models';
import { BOUNDS, type Bounds } from '@vqc/models/limits';
import { type Href, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ComponentProps, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Field } from '@/components/field';
import { LinkRow } from '@/components/link-row';
import { Refusal } from '@/components/refusal';
import { Screen } from '@/components/screen';
import { Toggle } from '@/components/toggle';
import { useAction } from '@/hooks/use-action';
import { useDraft } from '@/platform/draft';
import { useUnloadGuard } from '@/platform/unload-guard';
import { type Draft, draftOf, type FieldName, fieldLabels, readDraft } from '../draft';
import { ZoneField } from './zone-field';

interface VenueFormProps {
  title: string;
  back: Href;
  saveLabel: string;
  /** The settings to start from. Later changes to it leave the form alone. */
  venue?: Venue;
  planVenueId?: string;
  /** `changed` holds only the fields that were edited here. */
  save: (settings: NewVenue, changed: Partial<NewVenue>) => Promise<Result<Venue>>;
  onSaved: (venue: Venue) => void;
}

const range = ({ min, max }: Bounds): string => `${min} to ${max}`;

export function VenueForm({
  title,
  back,
  saveLabel,
  venue,
  planVenueId,
  save,
  onSaved,
}: VenueFormProps): ReactNode {
  const navigation = useNavigation();
  const [initial] = useState(() => draftOf(venue));
  const [draft, setDraft] = useDraft(`venue:${venue?.id ?? 'new'}`, initial);
  const [unfolded, setUnfolded] = useState(
    draft.timeZone !== initial.timeZone || draft.dayStartHour !== initial.dayStartHour,
  );
  const [submitted, setSubmitted] = useState(false);
  const [saved, setSaved] = useState<Venue | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const saving = useAction(save, setSaved);

  const [problems, settings] = readDraft(draft);
  const edited = (Object.keys(draft) as (keyof Draft)[]).filter(
    (name) => draft[name] !== initial[name],
  );
  const faulty = submitted ? (Object.keys(problems ?? {}) as FieldName[]) : [];

  const unsaved = edited.length > 0 && !saved;
  useUnloadGuard(unsaved, navigation.goBack);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  // Leaves in an effect, once the guards above have been lifted.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave(saved);
  }, [saved]);

  function submit(): void {
    setSubmitted(true);
    if (problems?.timeZone || problems?.dayStartHour) setUnfolded(true);
    if (!settings) return;
    const changed = Object.fromEntries(edited.map((name) => [name, settings[name]]));
    saving.run(settings, changed);
  }

  function field(name: FieldName, hint: string): ComponentProps<typeof ZoneField> {
    return {
      label: fieldLabels[name],
      hint,
      value: draft[name],
      error: submitted ? problems?.[name] : undefined,
      inputMode: name === 'name' || name === 'timeZone' ? 'text' : 'numeric',
      onChangeText: (text) => setDraft((before) => ({ ...before, [name]: text })),
      onSubmitEditing: submit,
    };
  }

  const footer = (
    <>
      {faulty.length > 0 && (
        <Banner
          tone="stop"
          message={`Check: ${faulty.map((name) => fieldLabels[name]).join(', ')}`}
        />
      )}
      <Refusal error={saving.error} planVenueId={planVenueId} />
      <Button label={saveLabel} variant="primary" busy={saving.busy} onPress={submit} />
    </>
  );

  return (
    <Screen title={title} back={back} footer={footer}>
      <Card label="The venue">
        <Field {...field('name', 'Guests see this when they join the line.')} />
        <Field {...field('maxCapacity', 'The counter turns red above this many people.')} />
      </Card>
      <Card label="The line">
        <Field {...field('groupSize', `Tickets called at a time, ${range(BOUNDS.groupSize)}.`)} />
        <Field
          {...field(
            'arrivalWindowMin',
            `Minutes to reach the door once called, ${range(BOUNDS.arrivalWindowMin)}.`,
          )}
        />
      </Card>
      <Card label="Each night">
        <Toggle
          label="Close each day automatically"
          hint="At the start of the day the count resets and the line ends, so nothing carries over."
          value={draft.dailyClose}
          onChange={(dailyClose) => setDraft((before) => ({ ...before, dailyClose }))}
        />
        {!unfolded && (
          <LinkRow
            label="More settings"
            hint={`The day starts at ${draft.dayStartHour.padStart(2, '0')}:00, ${draft.timeZone}`}
            onPress={() => setUnfolded(true)}
          />
        )}
        {unfolded && (
          <>
            <ZoneField
              autoFocus
              {...field('timeZone', 'Type a city or a country, and choose its zone.')}
            />
            <Field
              {...field(
                'dayStartHour',
                `The hour, ${range(BOUNDS.dayStartHour)}. With 6, a night stays in one piece in Analytics.`,
              )}
            />
          </>
        )}
      </Card>
      {leaving && (
        <ConfirmSheet
          danger
          title="Discard your changes?"
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
