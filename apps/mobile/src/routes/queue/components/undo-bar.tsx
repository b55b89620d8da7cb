import type { LineTicket } from '@vqc/models';
import { isStillDue } from '@vqc/stores/line/line-list';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { showToast, toastFailure } from '@/lib/toast';
import { useWindowClock } from '../use-call';
import { useOpenLine, useQueueScreen } from '../use-line';
import { nameTickets } from '../wording';
import { SummonButton } from './summon-button';

/** After this, a no-show is undone from its ticket. */
const OFFERED_MS = 20_000;

interface UndoBarProps {
  tickets: LineTicket[];
}

export function UndoBar({ tickets }: UndoBarProps): ReactNode {
  const { actions } = useOpenLine();
  const { offerUndo } = useQueueScreen();
  const now = useWindowClock();
  const undo = useAction(
    () => toastFailure(actions.undoNoShow(tickets)),
    ({ tickets: back, leftOut: [leftOut] }) => {
      offerUndo([]);
      if (leftOut) showToast(`${back.length} of ${tickets.length} back. ${leftOut.message}`);
    },
  );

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
      <SummonButton
        label="Undo"
        icon="undo"
        variant="plain"
        busy={undo.busy}
        summons={tickets.filter((ticket) => isStillDue(ticket, now))}
        // Offered afresh, so that the question does not vanish while it is read.
        onAsk={() => offerUndo([...tickets])}
        onPress={undo.run}
      />
    </View>
  );
}
