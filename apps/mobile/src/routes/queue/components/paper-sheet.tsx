import type { Ticket } from '@vqc/models';
import { formatCount, formatMinutes, formatTime } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Refusal } from '@/components/refusal';
import { Sheet } from '@/components/sheet';
import { Stepper } from '@/components/stepper';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useVenueFields } from '@/hooks/use-venue';
import { useOpenLine } from '../use-line';
import { PaperSlip } from './paper-slip';

function outlookOf({ position, turnAt, estimatedWaitMin }: Ticket, timeZone: string): string {
  if (position === null) return 'Called already';
  const place = `Position ${formatCount(position)}`;
  if (turnAt) return `${place}, turn around ${formatTime(turnAt, timeZone)}`;
  return `${place}, about ${formatMinutes(estimatedWaitMin ?? 0)}`;
}

interface PaperSheetProps {
  onClose: () => void;
}

export function PaperSheet({ onClose }: PaperSheetProps): ReactNode {
  const { actions } = useOpenLine();
  const { maxPartySize, timeZone } = useVenueFields('maxPartySize', 'timeZone');
  const [chosenSize, setChosenSize] = useState(1);
  const [ticket, setTicket] = useState<Ticket | null>(null);
  const partySize = Math.min(chosenSize, maxPartySize);
  const issue = useAction(() => actions.issue(partySize), setTicket);

  return (
    <Sheet title="Paper ticket" onClose={onClose}>
      {!ticket && (
        <>
          <Prose tone="quiet">
            For someone with no phone. They get a number and four characters, to write down or to
            take on a printed slip.
          </Prose>
          {maxPartySize > 1 && (
            <Stepper
              label="Party size"
              value={partySize}
              min={1}
              max={maxPartySize}
              onChange={setChosenSize}
            />
          )}
          <Refusal error={issue.error} />
          <Button label="Issue ticket" variant="primary" busy={issue.busy} onPress={issue.run} />
        </>
      )}
      {ticket && (
        <>
          <PaperSlip ticket={ticket} label="Write these down">
            <Prose tone="quiet" size="xs" className="text-center">
              {outlookOf(ticket, timeZone)}
            </Prose>
          </PaperSlip>
          <Button label="Done" variant="primary" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
