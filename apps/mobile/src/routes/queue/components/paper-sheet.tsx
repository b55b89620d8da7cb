import type { Ticket } from '@vqc/models';
import { formatCount, formatMinutes, formatTicketNumber } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Stepper } from '@/components/stepper';
import { Copy, Figure, Label } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useVenue } from '@/hooks/use-venue';
import { printPage } from '@/platform/print';
import { lastFourOf, slipPage } from '../slip';
import { useOpenLine } from '../use-line';

interface PaperSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** The four characters cannot be looked up later, so only Done puts an issued ticket away. */
export function PaperSheet({ visible, onClose }: PaperSheetProps): ReactNode {
  const { actions } = useOpenLine();
  const { maxPartySize, timeZone } = useVenue(({ maxPartySize, timeZone }) => ({
    maxPartySize,
    timeZone,
  }));
  const [chosenSize, setChosenSize] = useState(1);
  const [ticket, setTicket] = useState<Ticket | null>(null);
  const issue = useAction(actions.issue);
  const partySize = Math.min(chosenSize, maxPartySize);

  async function issueTicket(): Promise<void> {
    const issued = await issue.run(partySize);
    if (issued) setTicket(issued);
  }

  function finish(): void {
    setTicket(null);
    setChosenSize(1);
    onClose();
  }

  return (
    <Sheet visible={visible} title="Paper ticket" onClose={onClose}>
      {!ticket && (
        <>
          <Copy tone="quiet">
            For someone with no phone. They get a number and four characters, to write down or to
            take on a printed slip.
          </Copy>
          {maxPartySize > 1 && (
            <Stepper
              label="Party size"
              value={partySize}
              min={1}
              max={maxPartySize}
              onChange={setChosenSize}
            />
          )}
          {issue.error && <Banner tone="stop" message={issue.error.message} />}
          <Button label="Issue ticket" variant="primary" busy={issue.busy} onPress={issueTicket} />
        </>
      )}
      {ticket && (
        <>
          <View
            role="status"
            className="rounded-card border-outline bg-raised items-center gap-2 border border-dashed p-4"
          >
            <Label>Write these down</Label>
            <View className="flex-row flex-wrap justify-center gap-x-6">
              <Figure size="4xl">{formatTicketNumber(ticket.number)}</Figure>
              <Figure size="4xl" tone="live" className="tracking-widest">
                {lastFourOf(ticket)}
              </Figure>
            </View>
            <Copy tone="quiet" size="xs" className="text-center">
              {ticket.position === null
                ? 'Called already'
                : `Position ${formatCount(ticket.position)}, about ${formatMinutes(ticket.estimatedWaitMin ?? 0)}`}
            </Copy>
          </View>
          <Button
            label="Print slip"
            icon="print"
            onPress={() => printPage(slipPage(ticket, timeZone))}
          />
          <Button label="Done" variant="primary" onPress={finish} />
        </>
      )}
    </Sheet>
  );
}
