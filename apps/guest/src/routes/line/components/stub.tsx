import type { Ticket } from '@vqc/models';
import { describeCompany, stubFacts } from '@vqc/ui/ticket-wording';
import type { JSX } from 'preact';
import { Facts } from '@/components/facts';
import { QrCode } from '@/components/qr-code';
import { words } from '@/lib/language';

interface StubProps {
  ticket: Ticket;
  /** Sets the QR beside the number, to leave room for whatever else must show at once. */
  compact: boolean;
}

/** The part that is shown at the door. */
export function Stub({ ticket, compact }: StubProps): JSX.Element {
  return (
    <section class="panel text-ink flex flex-wrap justify-center gap-3 p-3">
      <Facts facts={stubFacts(words, ticket)} />
      <div class={compact ? 'w-42' : 'w-full px-[max(0px,50%-132px)]'}>
        <QrCode label={words.qrLabel()} value={ticket.token} />
      </div>
      <p class="w-full text-center font-bold empty:hidden">{describeCompany(words, ticket)}</p>
    </section>
  );
}
