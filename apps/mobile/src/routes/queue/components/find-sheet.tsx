import { type ReactNode, useState } from 'react';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { parseTicketNumber } from '@/lib/ticket-number';
import { FoundTicket } from './found-ticket';

interface FindSheetProps {
  onClose: () => void;
}

export function FindSheet({ onClose }: FindSheetProps): ReactNode {
  const [typed, setTyped] = useState('');
  const number = parseTicketNumber(typed);
  // "#00" is on its way to being a number.
  const isWrong = number === null && /[^#0\s]/.test(typed);
  return (
    <Sheet title="Find a ticket" onClose={onClose}>
      <Field
        code
        autoFocus
        label="Ticket number"
        inputMode="numeric"
        value={typed}
        error={isWrong ? 'Use digits only, like 42' : undefined}
        onChangeText={setTyped}
      />
      {number !== null && <FoundTicket number={number} onDone={onClose} />}
    </Sheet>
  );
}
