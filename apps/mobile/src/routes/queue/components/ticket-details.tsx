import type { ExpiryCause, LineTicket, TicketStatus } from '@vqc/models';
import { isLive } from '@vqc/rules';
import { formatCount, formatDayAndTime, formatTicketNumber, formatTime } from '@vqc/ui/format';
import type { IconName } from '@vqc/ui/icons';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Figure, Prose } from '@/components/text';
import type { Hue } from '@/components/tone';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { useTonightSince } from '@/routes/scan/use-tonight-since';
import { PaperSlip } from './paper-slip';
import { TicketActions } from './ticket-actions';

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

export function endingOf({ status, expiryCause }: LineTicket): string {
  return expiryCause ? causes[expiryCause] : badges[status].label;
}

function factsOf(ticket: LineTicket, timeZone: string, tonightSince: number): string[] {
  const { position, partySize, lateUntil, calledAt, atDoorAt, endedAt } = ticket;
  const at = (instant: string): string =>
    (Date.parse(instant) < tonightSince ? formatDayAndTime : formatTime)(instant, timeZone);
  return [
    position !== null && `Position ${formatCount(position)}`,
    partySize > 1 && `Party of ${partySize}`,
    `Joined at ${at(ticket.joinedAt)}`,
    position !== null && lateUntil !== null && `Running late: passed over until ${at(lateUntil)}`,
    calledAt !== null && `Called at ${at(calledAt)} in group ${ticket.groupNo}`,
    atDoorAt !== null && `Told to wait by the door at ${at(atDoorAt)}`,
    endedAt !== null && `${endingOf(ticket)}, ${at(endedAt)}`,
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
  const timeZone = useVenue((venue) => venue.timeZone);
  const facts = factsOf(ticket, timeZone, useTonightSince());
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Figure size="4xl">{formatTicketNumber(ticket.number)}</Figure>
        <Badge {...badges[ticket.status]} />
      </View>
      <View className="gap-1">
        {facts.map((fact) => (
          <Prose key={fact} tone="quiet">
            {fact}
          </Prose>
        ))}
      </View>
      {isLive(ticket.status) && <SlipIfPaper ticket={ticket} />}
      <TicketActions ticket={ticket} onDone={onDone} />
    </View>
  );
}
