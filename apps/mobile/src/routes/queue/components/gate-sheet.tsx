import type { ReactNode } from 'react';
import { LinkRow } from '@/components/link-row';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { useSettings } from '../use-settings';

interface GateSheetProps {
  onClose: () => void;
}

/** Asked the first time that a venue opens its queue. */
export function GateSheet({ onClose }: GateSheetProps): ReactNode {
  const { change } = useSettings();

  function open(queueBelowCapacity: boolean): void {
    change({ queueOpen: true, queueBelowCapacity });
    onClose();
  }

  return (
    <Sheet title="When may guests join?" onClose={onClose}>
      <LinkRow
        icon="queue"
        label="At any time"
        hint="Nobody walks past those who are waiting."
        onPress={() => open(true)}
      />
      <LinkRow
        icon="door"
        label="Only while full"
        hint="Whenever the count dips, newcomers are sent to the entrance."
        onPress={() => open(false)}
      />
      <Prose tone="quiet" size="xs">
        The venue remembers this. Change it under Line settings.
      </Prose>
    </Sheet>
  );
}
