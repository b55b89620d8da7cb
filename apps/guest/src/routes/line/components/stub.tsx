import type { Ticket } from '@vqc/models';
import { CODE_LENGTH } from '@vqc/models/limits';
import { formatTicketNumber } from '@vqc/ui/format';
import { describeCompany, guestWords } from '@vqc/ui/ticket-wording';
import type { JSX } from 'preact';
import { QrCode } from '@/components/qr-code';

interface StubProps {
  ticket: Ticket;
}

/** The part that is shown at the door. */
export function Stub({ ticket }: StubProps): JSX.Element {
  return (
    <section class="panel text-ink">
      <dl class="border-edge flex flex-wrap justify-between gap-x-4 border-b-2 border-dashed px-5 py-3">
        <div>
          <dt class="eyebrow text-quiet">Ticket</dt>
          <dd class="text-3xl font-bold">{formatTicketNumber(ticket.number)}</dd>
        </div>
        <div>
          <dt class="eyebrow text-quiet">{guestWords.lastFour}</dt>
          <dd class="text-3xl font-bold tracking-wider">
            {ticket.token.slice(-CODE_LENGTH.lastFour)}
          </dd>
        </div>
      </dl>
      <div class="mx-auto flex max-w-80 flex-col gap-3 p-4">
        <QrCode label={guestWords.qrLabel} value={ticket.token} />
        <p class="text-center font-bold empty:hidden">{describeCompany(ticket)}</p>
      </div>
    </section>
  );
}
