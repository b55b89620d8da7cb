import type { Correction } from '@vqc/models';
import { BOUNDS } from '@vqc/models/limits';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { LinkRow } from '@/components/link-row';
import { Refusal } from '@/components/refusal';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue, useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { formatMoment } from '../wording';
import { formatCorrection } from './tables';

interface StrikeSheetProps {
  recounts: Correction[];
  onClose: () => void;
}

export function StrikeSheet({ recounts, onClose }: StrikeSheetProps): ReactNode {
  const { venue } = useOpenVenue();
  const { id, timeZone } = useVenueFields('id', 'timeZone');
  const [chosen, setChosen] = useState<Correction>();
  const [reason, setReason] = useState('');
  const strike = useAction(api.strikeRecount, () => {
    venue.refresh();
    onClose();
  });
  const confirm = (): unknown => chosen && strike.run({ id, eventId: chosen.id }, { reason });

  return (
    <Sheet title="Strike out a recount" onClose={onClose}>
      {!chosen &&
        recounts.map((recount) => (
          <LinkRow
            key={recount.id}
            label={formatCorrection(recount)}
            hint={formatMoment(recount.at, timeZone)}
            onPress={() => setChosen(recount)}
          />
        ))}
      {chosen && (
        <>
          <Prose
            strong
          >{`${formatCorrection(chosen)}\n${formatMoment(chosen.at, timeZone)}`}</Prose>
          <Prose tone="quiet">
            The graph, the peak and the time over capacity will leave it out. It stays in the list,
            with your name and reason. This cannot be undone.
          </Prose>
          <Field
            label="Reason"
            placeholder="Typed 1000 for 10"
            maxLength={BOUNDS.strikeReason.max}
            value={reason}
            error={strike.error?.field && 'Say why the recount was a mistake.'}
            onChangeText={setReason}
            onSubmitEditing={confirm}
          />
          {!strike.error?.field && <Refusal error={strike.error} />}
          <Button variant="danger" label="Strike out" busy={strike.busy} onPress={confirm} />
        </>
      )}
    </Sheet>
  );
}
