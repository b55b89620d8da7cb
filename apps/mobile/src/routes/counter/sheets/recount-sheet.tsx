import { BOUNDS } from '@vqc/models/limits';
import { readWholeNumber } from '@vqc/rules';
import { formatCount } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/banner';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Field } from '@/components/field';
import { useOpenVenue, usePresses, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { useCorrection } from '../hooks/use-correction';

const { min, max } = BOUNDS.recount;

/** Half as many again as the venue holds is likelier a slip of the thumb than a crowd. */
const DOUBTED_ABOVE = 1.5;

interface RecountSheetProps {
  onClose: () => void;
}

export function RecountSheet({ onClose }: RecountSheetProps): ReactNode {
  const { id, deviceId, venue } = useOpenVenue();
  const maxCapacity = useVenue((current) => current.maxCapacity);
  const shown = usePresses(({ present }) => present);
  const [typed, setTyped] = useState('');
  const [isInvalid, setInvalid] = useState(false);
  const [doubted, setDoubted] = useState<number | null>(null);
  const present = readWholeNumber(typed);
  const isDoubted = present !== null && present === doubted;
  const recount = useCorrection(
    'The head count',
    (attempt, inside: number) => api.recount({ id }, { ...attempt, present: inside, deviceId }),
    (count) => {
      venue.takeCount(count);
      onClose();
    },
  );

  function confirm(): void {
    const isValid = present !== null && present <= max;
    setInvalid(!isValid);
    if (!isValid) return;
    if (present > maxCapacity * DOUBTED_ABOVE && !isDoubted) setDoubted(present);
    else recount.run(present);
  }

  return (
    <ConfirmSheet
      title="Recount"
      message="Set the number inside after a head count or a mistaken reset. Entries and exits stay as they are."
      confirmLabel={isDoubted ? `Yes, ${formatCount(present)} are inside` : 'Set the count'}
      progress={recount}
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
        onSubmitEditing={() => isDoubted || confirm()}
      />
      {isDoubted && (
        <Banner
          tone="wait"
          message={`${formatCount(present)} is far above the capacity of ${formatCount(maxCapacity)}, and will stand as the night's peak. Are you sure?`}
        />
      )}
    </ConfirmSheet>
  );
}
