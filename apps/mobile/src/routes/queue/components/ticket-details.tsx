import type { ExpiryCause, LineTicket, TicketStatus } from '@vqc/models';
import { isLive } from '@vqc/rules';
import { formatCount, formatTicketNumber, formatTime } from '@vqc/ui/format';
import type { IconName } from '@vqc/ui/icons';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Refusal } from '@/components/refusal';
import { Figure, Prose } from '@/components/text';
import type { Hue } from '@/components/tone';
import { useAction } from '@/hooks/use-action';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { useOpenLine } from '../use-line';
import { announceCall } from '../wording';
import { PaperSlip } from './paper-slip';

const badges: Record<TicketStatus, { label: string; tone: Hue; icon: IconName }> = {
  waiting: { label: 'Waiting', tone: 'live', icon: 'clock' },
  called: { label: 'Called', tone: 'admit', icon: 'call' },
  admitted: { label: 'Admitted', tone: 'admit', icon: 'check' },
  noshow: { label: 'No-show', tone: 'wait', icon: 'warning' },
  left: { label: 'Left the line', tone: 'quiet', icon: 'leave' },
  expired: { label: 'Expired', tone: 'stop', icon: 'cross' },
};

const causes: Record<ExpiryCause, string> = {
  window: 'Did not arrive in time',
  day: 'Waited for 24 hours',
  line_ended: 'The line was ended',
  removed: 'Removed by an administrator',
};

function factsOf(ticket: LineTicket, timeZone: string): string[] {
  const { position, partySize, calledAt, endedAt, expiryCause } = ticket;
  const at = (instant: string): string => formatTime(instant, timeZone);
  return [
    position !== null && `Position ${formatCount(position)}`,
    partySize > 1 && `Party of ${partySize}`,
    `Joined at ${at(ticket.joinedAt)}`,
    calledAt !== null && `Called at ${at(calledAt)} in group ${ticket.groupNo}`,
    endedAt !== null &&
      `${expiryCause ? causes[expiryCause] : badges[ticket.status].label}, ${at(endedAt)}`,
  ].filter((fact) => fact !== false);
}

interface SlipIfPaperProps {
  ticket: LineTicket;
}

/** For a lost slip. The server gives staff the characters of no guest's own ticket. */
function SlipIfPaper({ ticket: { id, venueId } }: SlipIfPaperProps): ReactNode {
  const { data, error } = useFocusLoad(
    useCallback(() => api.getPaperTicket({ id: venueId, ticketId: id }), [id, venueId]),
  );
  if (data) return data.ticket && <PaperSlip ticket={data.ticket} label="Paper ticket" />;
  return (
    error && (
      <Prose tone="quiet" size="xs">
        If this is a paper ticket, its slip did not load.
      </Prose>
    )
  );
}

interface TicketDetailsProps {
  ticket: LineTicket;
  onDone: () => void;
}

/** A ticket's story so far, and what can be done with it now. */
export function TicketDetails({ ticket, onDone }: TicketDetailsProps): ReactNode {
  const { actions, offerUndo } = useOpenLine();
  const timeZone = useVenue((venue) => venue.timeZone);
  const number = formatTicketNumber(ticket.number);
  const noShow = useAction(actions.markNoShow);
  const undo = useAction(actions.undoNoShow);
  const again = useAction(actions.callAgain);
  const mayCallAgain = ticket.expiryCause
    ? ticket.expiryCause !== 'line_ended'
    : ticket.status === 'noshow';
  const error = noShow.error ?? undo.error ?? again.error;

  async function markNoShow(): Promise<void> {
    const marked = await noShow.run([ticket]);
    if (!marked) return;
    if (marked.tickets.length === 0) showToast(`${number} had already left the line or come in`);
    offerUndo(marked.tickets);
    onDone();
  }

  async function undoNoShow(): Promise<void> {
    again.clearError();
    if (!(await undo.run([ticket]))) return;
    showToast(`${number} has its place back`, 'success');
    offerUndo([]);
    onDone();
  }

  async function callAgain(): Promise<void> {
    undo.clearError();
    const group = await again.run([ticket]);
    if (!group) return;
    announceCall(group);
    offerUndo([]);
    onDone();
  }

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Figure size="4xl">{number}</Figure>
        <Badge {...badges[ticket.status]} />
      </View>
      <View className="gap-1">
        {factsOf(ticket, timeZone).map((fact) => (
          <Prose key={fact} tone="quiet">
            {fact}
          </Prose>
        ))}
      </View>
      {isLive(ticket.status) && <SlipIfPaper ticket={ticket} />}
      <Refusal error={error} />
      {isLive(ticket.status) && (
        <Button label="Mark no-show" variant="danger" busy={noShow.busy} onPress={markNoShow} />
      )}
      {mayCallAgain && (
        <Button
          label="Call again"
          icon="call"
          variant="primary"
          busy={again.busy}
          onPress={callAgain}
        />
      )}
      {ticket.status === 'noshow' && (
        <Button label="Undo no-show" icon="undo" busy={undo.busy} onPress={undoNoShow} />
      )}
    </View>
  );
}
