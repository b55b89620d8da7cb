import type { LineTicket } from '@vqc/models';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useOpenLine } from '../use-line';
import { nameTickets, toastFailure } from '../wording';

/** After this, a no-show is undone from its ticket. */
const OFFERED_MS = 20_000;

interface UndoBarProps {
  tickets: LineTicket[];
}

export function UndoBar({ tickets }: UndoBarProps): ReactNode {
  const { actions, offerUndo } = useOpenLine();
  const undo = useAction(() => toastFailure(actions.undoNoShow(tickets)));

  useEffect(() => {
    const timer = tickets.length > 0 ? setTimeout(() => offerUndo([]), OFFERED_MS) : undefined;
    return () => clearTimeout(timer);
  }, [tickets, offerUndo]);

  return (
    <View
      role="status"
      className="rounded-control border-outline bg-raised flex-row items-center border pl-3"
    >
      <Prose className="flex-1">{`No-show: ${nameTickets(tickets)}`}</Prose>
      <Button
        label="Undo"
        icon="undo"
        variant="plain"
        busy={undo.busy}
        onPress={async () => (await undo.run()) && offerUndo([])}
      />
    </View>
  );
}
