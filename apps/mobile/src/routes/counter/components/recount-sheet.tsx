import { BOUNDS } from '@vqc/models/limits';
import { readWholeNumber } from '@vqc/rules';
import { formatCount } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Field } from '@/components/field';
import { useOpenVenue, usePresses, useVenue } from '@/hooks/use-venue';
import { api, device } from '@/lib/stores';
import { useCorrection } from '../hooks/use-correction';

const { min, max } = BOUNDS.recount;

interface RecountSheetProps {
  onClose: () => void;
}

export function RecountSheet({ onClose }: RecountSheetProps): ReactNode {
  const { venue } = useOpenVenue();
  const venueId = useVenue(({ id }) => id);
  const shown = usePresses(({ present }) => present);
  const [typed, setTyped] = useState('');
  const [isInvalid, setInvalid] = useState(false);
  const recount = useCorrection((id, present: number) =>
    api.recount({ id: venueId }, { id, present, deviceId: device.getState().deviceId }),
  );

  async function confirm(): Promise<void> {
    const present = readWholeNumber(typed);
    const isValid = present !== null && present <= max;
    setInvalid(!isValid);
    const count = isValid && (await recount.run(present));
    if (!count) return;
    venue.takeCount(count);
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title="Recount"
      message="Set the number inside after a head count or a mistaken reset. Entries and exits stay as they are."
      confirmLabel="Set the count"
      busy={recount.busy}
      error={recount.error?.message}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Field
        code
        autoFocus
        label="People inside"
        hint={`The counter says ${formatCount(shown)}.`}
        error={isInvalid ? `Enter a whole number from ${min} to ${formatCount(max)}` : undefined}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
    </ConfirmSheet>
  );
}
