import { BOUNDS } from '@vqc/models/limits';
import { formatQuantity } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Divider } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { LinkRow } from '@/components/link-row';
import { Sheet } from '@/components/sheet';
import { Stepper } from '@/components/stepper';
import { Toggle } from '@/components/toggle';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue, useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { useOpenLine } from '../use-line';
import { useSettings } from '../use-settings';
import { RemoveSheet } from './remove-sheet';

interface SettingsSheetProps {
  onClose: () => void;
}

interface StepProps {
  onDone: () => void;
  onCancel: () => void;
}

function NewCodeSheet({ onDone, onCancel }: StepProps): ReactNode {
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

function EndLineSheet({ onDone, onCancel }: StepProps): ReactNode {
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

export function SettingsSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { unsaved, change } = useSettings();
  const saved = useVenue(({ queueOpen, queueBelowCapacity, autoCall, maxPartySize }) => ({
    queueOpen,
    queueBelowCapacity,
    autoCall,
    maxPartySize,
  }));
  const shown = { ...saved, ...unsaved };
  const [step, setStep] = useState<'remove' | 'code' | 'end' | null>(null);
  const stepProps = { onDone: onClose, onCancel: () => setStep(null) };

  return (
    <Sheet visible title="Line settings" onClose={onClose}>
      <Toggle
        label="Queue open"
        hint="Closing it only stops new joins."
        value={shown.queueOpen}
        onChange={(queueOpen) => change({ queueOpen })}
      />
      <Toggle
        label="Allow joining below capacity"
        hint="Otherwise guests join only while you are full."
        value={shown.queueBelowCapacity}
        onChange={(queueBelowCapacity) => change({ queueBelowCapacity })}
      />
      <Toggle
        label="Automatic calling"
        hint="Calls each group once it fits, and allows joining below capacity. A reset turns it off."
        value={shown.autoCall}
        onChange={(autoCall) => change({ autoCall })}
      />
      <Stepper
        label="Largest party"
        hint={shown.maxPartySize > 1 ? 'Friends share a ticket.' : 'One person a ticket.'}
        value={shown.maxPartySize}
        {...BOUNDS.partySize}
        onChange={(maxPartySize) => change({ maxPartySize })}
      />
      <Divider />
      <LinkRow icon="trash" label="Remove a range of places" onPress={() => setStep('remove')} />
      <LinkRow icon="qr" label="Change the join code" onPress={() => setStep('code')} />
      <Button label="End line" variant="danger" onPress={() => setStep('end')} />
      {step === 'remove' && <RemoveSheet {...stepProps} />}
      {step === 'code' && <NewCodeSheet {...stepProps} />}
      {step === 'end' && <EndLineSheet {...stepProps} />}
    </Sheet>
  );
}
