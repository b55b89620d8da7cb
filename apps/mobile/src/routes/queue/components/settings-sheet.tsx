import { BOUNDS } from '@vqc/models/limits';
import { formatCount } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Divider } from '@/components/card';
import { LinkRow } from '@/components/link-row';
import { Sheet } from '@/components/sheet';
import { Stepper } from '@/components/stepper';
import { Toggle } from '@/components/toggle';
import { useVenueFields } from '@/hooks/use-venue';
import { useOpenLine } from '../use-line';
import { useSettings } from '../use-settings';
import { CapSheet } from './cap-sheet';
import { HoldSheet } from './hold-sheet';
import { EndLineSheet, NewCodeSheet } from './line-confirmations';
import { RemoveSheet } from './remove-sheet';

interface SettingsSheetProps {
  onClose: () => void;
}

export function SettingsSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { unsaved, change } = useSettings();
  const { actions } = useOpenLine();
  const saved = useVenueFields(
    'queueOpen',
    'queueBelowCapacity',
    'autoCall',
    'callAhead',
    'maxPartySize',
    'maxWaiting',
  );
  const shown = { ...saved, ...unsaved };
  const [step, setStep] = useState<'hold' | 'cap' | 'remove' | 'code' | 'end' | null>(null);

  function closeStep(): void {
    actions.forget();
    setStep(null);
  }
  const stepProps = { onDone: onClose, onCancel: closeStep };

  return (
    <Sheet title="Line settings" onClose={onClose}>
      <LinkRow icon="pause" label="Hold and notice" onPress={() => setStep('hold')} />
      <Divider />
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
        hint="Calls each group once it fits, and allows joining below capacity."
        value={shown.autoCall}
        onChange={(autoCall) => change({ autoCall })}
      />
      <Toggle
        label="Call ahead"
        hint="Also calls for places about to come free. The scan keeps you within capacity."
        value={shown.callAhead}
        onChange={(callAhead) => change({ callAhead })}
      />
      <Stepper
        label="Largest party"
        hint={shown.maxPartySize > 1 ? 'Friends share a ticket.' : 'One person a ticket.'}
        value={shown.maxPartySize}
        {...BOUNDS.partySize}
        onChange={(maxPartySize) => change({ maxPartySize })}
      />
      <LinkRow
        icon="queue"
        label="Cap the line"
        hint={shown.maxWaiting ? `At most ${formatCount(shown.maxWaiting)} waiting` : 'No cap'}
        onPress={() => setStep('cap')}
      />
      <Divider />
      <LinkRow icon="trash" label="Remove a range of places" onPress={() => setStep('remove')} />
      <LinkRow icon="qr" label="Change the join code" onPress={() => setStep('code')} />
      <Button label="End line" variant="danger" onPress={() => setStep('end')} />
      {step === 'hold' && <HoldSheet {...stepProps} />}
      {step === 'cap' && <CapSheet onClose={closeStep} />}
      {step === 'remove' && <RemoveSheet {...stepProps} />}
      {step === 'code' && <NewCodeSheet {...stepProps} />}
      {step === 'end' && <EndLineSheet {...stepProps} />}
    </Sheet>
  );
}
