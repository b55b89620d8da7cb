import type { Ticket } from '@vqc/models';
import { describeCompany, stubFacts } from '@vqc/ui/ticket-wording';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QrCode } from '@/components/qr-code';
import { Prose } from '@/components/text';
import { useWords } from '@/lib/guest-words';
import { Facts } from './facts';

const SMALL_QR = 168;
const LARGE_QR = 260;

interface StubProps {
  ticket: Ticket;
  /** Sets the QR beside the number, to leave room for whatever else must show at once. */
  compact: boolean;
}

/** The part that is shown at the door. */
export function Stub({ ticket, compact }: StubProps): ReactNode {
  const words = useWords();
  const company = describeCompany(words, ticket);
  return (
    <View className="rounded-card border-edge bg-card flex-row flex-wrap items-center justify-center gap-3 border p-3">
      <Facts facts={stubFacts(words, ticket)} />
      <QrCode value={ticket.token} size={compact ? SMALL_QR : LARGE_QR} label={words.qrLabel()} />
      {company !== '' && (
        <Prose strong size="base" className="w-full text-center">
          {company}
        </Prose>
      )}
    </View>
  );
}
