import type { Ticket } from '@vqc/models';
import { describeCompany, guestWords, stubFacts } from '@vqc/ui/ticket-wording';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card, Divider } from '@/components/card';
import { QrCode } from '@/components/qr-code';
import { Prose } from '@/components/text';
import { Facts } from './facts';

const LARGEST_QR = 288;
/** The screen's and the card's padding and border, on both sides. */
const MARGINS = 66;

interface StubProps {
  ticket: Ticket;
}

/** The part that is shown at the door. */
export function Stub({ ticket }: StubProps): ReactNode {
  const { width } = useWindowDimensions();
  const company = describeCompany(ticket);
  return (
    <Card>
      <Facts facts={stubFacts(ticket)} />
      <Divider />
      <QrCode
        value={ticket.token}
        size={Math.min(LARGEST_QR, width - MARGINS)}
        label={guestWords.qrLabel}
      />
      {company !== '' && (
        <Prose strong size="base" className="text-center">
          {company}
        </Prose>
      )}
    </Card>
  );
}
