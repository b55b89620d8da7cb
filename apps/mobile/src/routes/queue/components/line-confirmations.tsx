import { formatQuantity } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { useOpenLine } from '../use-line';

/** A sheet over Line settings: done closes both, and cancelling returns to the settings. */
export interface StepProps {
  onDone: () => void;
  onCancel: () => void;
}

export function NewCodeSheet({ onDone, onCancel }: StepProps): ReactNode {
  const { id, venue } = useOpenVenue();
  const change = useAction(
    () => api.changeJoinCode({ id }),
    (changed) => {
      venue.takeSettings(changed);
      onDone();
      showToast(`The new code is ${changed.joinCode}. Print the poster again.`, 'success');
    },
  );

  return (
    <ConfirmSheet
      danger
      title="Change the join code?"
      message="The old QR, link and posters stop working. Tickets already held stay valid, and the board shows the new QR."
      confirmLabel="Change code"
      progress={change}
      onConfirm={change.run}
      onClose={onCancel}
    />
  );
}

export function EndLineSheet({ onDone, onCancel }: StepProps): ReactNode {
  const end = useAction(useOpenLine().actions.end, ({ ended }) => {
    onDone();
    showToast(`Line ended: ${formatQuantity(ended, 'ticket')} expired`, 'success');
  });

  return (
    <ConfirmSheet
      danger
      title="End the line?"
      message="The queue closes, every waiting and called ticket expires, and the guests are told. This cannot be undone."
      confirmLabel="End line now"
      progress={end}
      onConfirm={end.run}
      onClose={onCancel}
    />
  );
}
