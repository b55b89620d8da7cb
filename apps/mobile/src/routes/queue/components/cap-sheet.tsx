import { MAX_LINE_LENGTH } from '@vqc/models/limits';
import { readWholeNumber } from '@vqc/rules';
import { formatCount } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Field } from '@/components/field';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';

interface CapSheetProps {
  onClose: () => void;
}

export function CapSheet({ onClose }: CapSheetProps): ReactNode {
  const { venue } = useOpenVenue();
  const { id, saved } = useVenue(({ id, maxWaiting }) => ({ id, saved: maxWaiting }));
  const [typed, setTyped] = useState(saved?.toString() ?? '');
  const [tried, setTried] = useState(false);
  const maxWaiting = typed.trim() ? (readWholeNumber(typed) ?? 0) : null;
  const isValid = maxWaiting === null || (maxWaiting >= 1 && maxWaiting <= MAX_LINE_LENGTH);
  const save = useAction(
    () => api.changeVenue({ id }, { maxWaiting }),
    (changed) => {
      venue.takeSettings(changed);
      onClose();
    },
  );

  function confirm(): void {
    setTried(true);
    if (isValid) save.run();
  }

  return (
    <ConfirmSheet
      title="Cap the line"
      message="With this many tickets waiting, newcomers are told that the line is full."
      confirmLabel="Save"
      progress={save}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Field
        autoFocus
        label="Most waiting"
        inputMode="numeric"
        hint="Leave it empty for no cap."
        error={tried && !isValid ? `Enter 1 to ${formatCount(MAX_LINE_LENGTH)}` : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
    </ConfirmSheet>
  );
}
