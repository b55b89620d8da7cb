import type { Ticket } from '@vqc/models';
import { describeCompany, guestWords, stubFacts } from '@vqc/ui/ticket-wording';
import type { JSX } from 'preact';
import { Facts } from '@/components/facts';
import { QrCode } from '@/components/qr-code';

interface StubProps {
  ticket: Ticket;
}

/** The part that is shown at the door. */
export function Stub({ ticket }: StubProps): JSX.Element {
  return (
    <section class="panel text-ink overflow-hidden">
      <div class="border-edge border-b-2 border-dashed">
        <Facts facts={stubFacts(ticket)} />
      </div>
      <div class="mx-auto flex max-w-80 flex-col gap-3 p-4">
        <QrCode label={guestWords.qrLabel} value={ticket.token} />
        <p class="text-center font-bold empty:hidden">{describeCompany(ticket)}</p>
      </div>
    </section>
  );
}
