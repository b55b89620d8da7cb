import { BOUNDS } from '@vqc/models/limits';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Divider } from '@/components/card';
import { LinkRow } from '@/components/link-row';
import { Sheet } from '@/components/sheet';
import { Stepper } from '@/components/stepper';
import { Toggle } from '@/components/toggle';
import { useVenue } from '@/hooks/use-venue';
import { useSettings } from '../use-settings';
import { EndLineSheet, NewCodeSheet } from './line-confirmations';
import { RemoveSheet } from './remove-sheet';

interface SettingsSheetProps {
  onClose: () => void;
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
