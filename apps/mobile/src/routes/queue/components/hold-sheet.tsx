import type { HoldChange } from '@vqc/models';
import { BOUNDS } from '@vqc/models/limits';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { Refusal } from '@/components/refusal';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useVenueFields } from '@/hooks/use-venue';
import { useOpenLine } from '../use-line';
import type { StepProps } from './line-confirmations';

const LONGEST = BOUNDS.lineNotice.max;

export function HoldSheet({ onDone, onCancel }: StepProps): ReactNode {
  const { changeHold } = useOpenLine().actions;
  // As it was on opening: if another door holds the line too, Hold must not turn into Resume.
  const [{ held, notice }] = useState(useVenueFields('held', 'notice'));
  const [typed, setTyped] = useState(notice ?? '');
  const hold = useAction(changeHold, onDone);
  const post = useAction(changeHold, onDone);
  const { length } = [...typed.trim()];
  const edit: HoldChange = typed.trim() === (notice ?? '') ? {} : { notice: typed };

  function save(action: typeof hold, change: HoldChange): void {
    if (length <= LONGEST) action.run(change);
  }

  return (
    <Sheet title="Hold and notice" onClose={onCancel}>
      <Prose tone="quiet">
        On hold, nobody is called and called guests' time stands still. Guests can still join.
      </Prose>
      <Field
        multiline
        numberOfLines={3}
        label="Notice to guests"
        hint={`Optional. Shown on every ticket, Join and the board. ${length} of ${LONGEST}.`}
        error={length > LONGEST ? `${length} characters: at most ${LONGEST} fit` : undefined}
        value={typed}
        onChangeText={setTyped}
      />
      <Refusal error={hold.error ?? post.error} />
      <Button
        label={held ? 'Resume the line' : 'Hold the line'}
        icon={held ? 'call' : 'pause'}
        variant="primary"
        busy={hold.busy}
        onPress={() => save(hold, { ...edit, held: !held })}
      />
      <Button
        label="Save the notice only"
        disabled={edit.notice === undefined}
        busy={post.busy}
        onPress={() => save(post, edit)}
      />
    </Sheet>
  );
}
