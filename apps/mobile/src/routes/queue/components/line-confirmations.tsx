import { formatQuantity } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { useOpenLine } from '../use-line';

/** A sheet over Line settings: done closes both, and cancelling returns to the settings. */
export interface StepProps {
  onDone: () => void;
  onCancel: () => void;
}

export function NewCodeSheet({ onDone, onCancel }: StepProps): ReactNode {
  const { venue } = useOpenVenue();
  const id = useVenue((current) => current.id);
  const change = useAction(() => api.changeJoinCode({ id }));

  async function confirm(): Promise<void> {
    const changed = await change.run();
    if (!changed) return;
    venue.takeSettings(changed);
    onDone();
    showToast(`The new code is ${changed.joinCode}. Print the poster again.`, 'success');
  }

  return (
    <ConfirmSheet
      visible
      danger
      title="Change the join code?"
      message="The old QR, link and posters stop working. Tickets already held stay valid, and the board shows the new QR."
      confirmLabel="Change code"
      busy={change.busy}
      error={change.error?.message}
      onConfirm={confirm}
      onClose={onCancel}
    />
  );
}

export function EndLineSheet({ onDone, onCancel }: StepProps): ReactNode {
  const end = useAction(useOpenLine().actions.end);

  async function confirm(): Promise<void> {
    const outcome = await end.run();
    if (!outcome) return;
    onDone();
    showToast(`Line ended: ${formatQuantity(outcome.ended, 'ticket')} expired`, 'success');
  }

  return (
    <ConfirmSheet
      visible
      danger
      title="End the line?"
      message="The queue closes, every waiting and called ticket expires, and the guests are told. This cannot be undone."
      confirmLabel="End line now"
      busy={end.busy}
      error={end.error?.message}
      onConfirm={confirm}
      onClose={onCancel}
    />
  );
}
