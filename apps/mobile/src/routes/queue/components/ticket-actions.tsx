import type { LineTicket } from '@vqc/models';
import { isLive } from '@vqc/rules';
import { isStillDue } from '@vqc/stores/line/line-list';
import { formatTicketNumber } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Refusal } from '@/components/refusal';
import { type Action, useAction } from '@/hooks/use-action';
import { useVenue } from '@/hooks/use-venue';
import { showToast } from '@/lib/toast';
import { useWindowClock } from '../use-call';
import { useOpenLine, useQueueScreen } from '../use-line';
import { announceCall } from '../wording';
import { SummonButton } from './summon-button';

interface TicketActionsProps {
  ticket: LineTicket;
  onDone: () => void;
}

/** What can be done with a ticket now. */
export function TicketActions({ ticket, onDone }: TicketActionsProps): ReactNode {
  const { actions } = useOpenLine();
  const { offerUndo } = useQueueScreen();
  const now = useWindowClock();
  const lineEnded = useVenue((venue) => ticket.seq <= venue.lineEndedSeq);
  const { status } = ticket;
  const number = formatTicketNumber(ticket.number);
  const isWaiting = status === 'waiting';
  const mayReturn = !lineEnded && (status === 'noshow' || status === 'expired');
  const noShow = useAction(actions.markNoShow);
  const undo = useAction(actions.undoNoShow);
  const call = useAction(isWaiting ? actions.callChosen : actions.callAgain);

  async function act<Data>(
    action: Action<[LineTicket[]], Data>,
    tell: (outcome: Data) => void,
  ): Promise<void> {
    for (const earlier of [noShow, undo, call]) earlier.clearError();
    const outcome = await action.run([ticket]);
    if (!outcome) return;
    offerUndo([]);
    tell(outcome);
    onDone();
  }

  function tellOfNoShow({ tickets }: { tickets: LineTicket[] }): void {
    if (tickets.length === 0) showToast(`${number} had already left the line or come in`);
    offerUndo(tickets);
  }

  return (
    <>
      <Refusal error={noShow.error ?? undo.error ?? call.error} />
      {(isWaiting || mayReturn) && (
        <SummonButton
          label={isWaiting ? 'Call this ticket' : 'Call again'}
          icon="call"
          variant="primary"
          busy={call.busy}
          summons={[ticket]}
          onPress={() => act(call, announceCall)}
        />
      )}
      {isLive(status) && (
        <Button
          label="Mark no-show"
          variant="danger"
          busy={noShow.busy}
          onPress={() => act(noShow, tellOfNoShow)}
        />
      )}
      {mayReturn && status === 'noshow' && (
        <SummonButton
          label="Undo no-show"
          icon="undo"
          busy={undo.busy}
          summons={isStillDue(ticket, now) ? [ticket] : []}
          onPress={() => act(undo, () => showToast(`${number} has its place back`, 'success'))}
        />
      )}
    </>
  );
}
