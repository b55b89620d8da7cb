import { BOUNDS } from '@vqc/models/limits';
import { cleanTyped } from '@vqc/rules';
import { formatCount } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Field } from '@/components/field';
import { useOpenVenue, usePresses, useVenue } from '@/hooks/use-venue';
import { api, device } from '@/lib/stores';
import { useCorrection } from '../hooks/use-correction';

const { min, max } = BOUNDS.recount;

/** Takes any script's digits, and the commas that the counter itself shows. */
function readCount(typed: string): number | null {
  // Cleaning drops dashes, which would turn -5 into 5.
  if (/[\p{Pd}−]/u.test(typed)) return null;
  const digits = cleanTyped(typed).replace(/,(?=\d{3}\b)/g, '');
  return /^\d+$/.test(digits) && Number(digits) <= max ? Number(digits) : null;
}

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
    const present = readCount(typed);
    setInvalid(present === null);
    const count = present !== null && (await recount.run(present));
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
