import type { Ticket } from '@vqc/models';
import { formatTicketNumber } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Figure, Label } from '@/components/text';
import { useVenue } from '@/hooks/use-venue';
import { showToast } from '@/lib/toast';
import { printPage } from '@/platform/print';
import { lastFourOf, slipPage } from '../slip';

interface PaperSlipProps {
  ticket: Ticket;
  label: string;
  children?: ReactNode;
}

/** What the holder of a paper ticket shows at the door, to write down or to print. */
export function PaperSlip({ ticket, label, children }: PaperSlipProps): ReactNode {
  const timeZone = useVenue((venue) => venue.timeZone);
  const print = (): Promise<void> =>
    slipPage(ticket, timeZone)
      .then(printPage)
      .catch(() => showToast('Could not print. Write down the number and the code.', 'error'));
  return (
    <>
      <View
        role="status"
        className="rounded-card border-outline bg-raised items-center gap-2 border border-dashed p-4"
      >
        <Label className="text-center">{label}</Label>
        <View className="flex-row flex-wrap justify-center gap-x-6">
          <Figure size="4xl">{formatTicketNumber(ticket.number)}</Figure>
          <Figure size="4xl" tone="live" className="tracking-widest">
            {lastFourOf(ticket)}
          </Figure>
        </View>
        {children}
      </View>
      <Button label="Print slip" icon="print" onPress={print} />
    </>
  );
}
