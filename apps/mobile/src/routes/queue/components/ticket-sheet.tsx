import type { LineTicket } from '@vqc/models';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/sheet';
import { useLine } from '../use-line';
import { FoundTicket } from './found-ticket';
import { TicketDetails } from './ticket-details';

interface TicketSheetProps {
  ticket: LineTicket;
  onClose: () => void;
}

export function TicketSheet({ ticket, onClose }: TicketSheetProps): ReactNode {
  const isIt = ({ id }: LineTicket): boolean => id === ticket.id;
  const index = useLine((line) => line.waiting.findIndex(isIt));
  const held = useLine(
    (line) => line.waiting[index] ?? line.called.find(isIt) ?? line.missed.find(isIt),
  );
  // A stored position is right only at the moment it was sent.
  const position = index < 0 ? null : index + 1;
  return (
    <Sheet title="Ticket" onClose={onClose}>
      {held && <TicketDetails ticket={{ ...held, position }} onDone={onClose} />}
      {/* Its guest has come in or left since the sheet opened. */}
      {!held && <FoundTicket number={ticket.number} onDone={onClose} />}
    </Sheet>
  );
}
