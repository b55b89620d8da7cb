import { formatCount, formatQuantity } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Field } from '@/components/field';
import { useAction } from '@/hooks/use-action';
import { useVenue } from '@/hooks/use-venue';
import { parseTicketNumber } from '@/lib/ticket-number';
import { showToast } from '@/lib/toast';
import { useOpenLine } from '../use-line';
import type { StepProps } from './line-confirmations';

export function RemoveSheet({ onDone, onCancel }: StepProps): ReactNode {
  const remove = useAction(useOpenLine().actions.removeRange);
  const waiting = useVenue((venue) => venue.waiting);
  const [typed, setTyped] = useState({ from: '', to: '' });
  const [tried, setTried] = useState(false);
  const from = parseTicketNumber(typed.from) ?? 0;
  const to = parseTicketNumber(typed.to) ?? 0;
  const fromProblem = from < 1 && 'Enter 1 or more';
  const toProblem = to < Math.max(1, from) && `Enter ${formatCount(Math.max(1, from))} or more`;
  const count = Math.max(0, Math.min(to, waiting) - from + 1);
  const isValid = !fromProblem && !toProblem;

  async function confirm(): Promise<void> {
    setTried(true);
    const outcome = isValid && (await remove.run(from, to));
    if (!outcome) return;
    onDone();
    showToast(`Removed ${formatQuantity(outcome.ended, 'ticket')}`, 'success');
  }

  return (
    <ConfirmSheet
      visible
      danger
      title="Remove places"
      message={`Give places in the line, not ticket numbers: it has ${formatCount(waiting)} now. Their tickets expire and their guests are told. This cannot be undone.`}
      confirmLabel={isValid ? `Remove ${formatQuantity(count, 'ticket')}` : 'Remove tickets'}
      busy={remove.busy}
      error={remove.error?.message}
      onConfirm={confirm}
      onClose={onCancel}
    >
      <View className="flex-row flex-wrap gap-3">
        <Field
          label="From place"
          className="web:min-w-[7rem] grow basis-28"
          inputMode="numeric"
          value={typed.from}
          error={(tried && fromProblem) || undefined}
          onChangeText={(text) => setTyped({ ...typed, from: text })}
        />
        <Field
          label="To place"
          className="web:min-w-[7rem] grow basis-28"
          inputMode="numeric"
          value={typed.to}
          error={(tried && toProblem) || undefined}
          onChangeText={(text) => setTyped({ ...typed, to: text })}
        />
      </View>
    </ConfirmSheet>
  );
}
