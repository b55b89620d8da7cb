import type { Result } from '@vqc/api';
import { pinPlaces } from '@vqc/stores/line/pinned-places';
import { formatCount, formatQuantity, formatTicketNumber } from '@vqc/ui/format';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Field } from '@/components/field';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { parseTicketNumber } from '@/lib/ticket-number';
import { useOpenLine } from '../use-line';
import { announceRemoval } from '../wording';
import type { StepProps } from './line-confirmations';

export function RemoveSheet({ onDone, onCancel }: StepProps): ReactNode {
  const { store, actions } = useOpenLine();
  const venue = useVenueFields('id', 'waiting', 'version');
  const [places] = useState(() => pinPlaces(api, venue, store.getState().waiting));
  const [typed, setTyped] = useState({ from: '', to: '' });
  const [tried, setTried] = useState(false);
  const from = parseTicketNumber(typed.from) ?? 0;
  const to = parseTicketNumber(typed.to) ?? 0;
  const fromProblem = from < 1 && 'Enter 1 or more';
  const toProblem = to < Math.max(1, from) && `Enter ${formatCount(Math.max(1, from))} or more`;
  const count = Math.max(0, Math.min(to, places.length) - from + 1);
  const isValid = !fromProblem && !toProblem;

  const findRange = useCallback(() => places.between(from, to), [places, from, to]);
  const { data: shown } = useFocusLoad(findRange);

  async function send(): Promise<Result<{ ended: number }>> {
    const [error, range] = await findRange();
    if (error) return [error, null];
    return range ? actions.removeRange(range) : [null, { ended: 0 }];
  }

  const remove = useAction(send, (outcome) => {
    onDone();
    announceRemoval(outcome);
  });

  function confirm(): void {
    setTried(true);
    if (isValid) remove.run();
  }

  return (
    <ConfirmSheet
      danger
      title="Remove places"
      message={`Give places in the line, not ticket numbers: it had ${formatCount(places.length)} when this opened, and places count as they were then. Their tickets expire and their guests are told. This cannot be undone.`}
      confirmLabel={isValid ? `Remove ${formatQuantity(count, 'ticket')}` : 'Remove tickets'}
      progress={remove}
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
      <Prose role="status" strong className="min-h-6">
        {shown &&
          `Tickets ${formatTicketNumber(shown.first.number)} to ${formatTicketNumber(shown.last.number)}`}
      </Prose>
    </ConfirmSheet>
  );
}
