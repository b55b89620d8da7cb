import { formatTicketNumber } from '@vqc/ui/format';
import { type ReactNode, useCallback, useState } from 'react';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { ErrorState, LoadingState } from '@/components/states';
import { Copy } from '@/components/text';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { parseTicketNumber } from '@/lib/ticket-number';
import { TicketDetails } from './ticket-details';

interface FindSheetProps {
  onClose: () => void;
}

interface FoundProps extends FindSheetProps {
  number: number;
}

function Found({ number, onClose }: FoundProps): ReactNode {
  const id = useVenue((venue) => venue.id);
  const { data, error, reload } = useFocusLoad(
    useCallback(() => api.listTickets({ id }, { number, limit: 1 }), [id, number]),
  );
  if (error) return <ErrorState error={error} onRetry={reload} />;
  if (!data) return <LoadingState label="Looking" />;
  // Numbers restart with each session. The newest ticket is the one that holds this one now.
  const [ticket] = data.tickets;
  if (ticket) return <TicketDetails key={ticket.id} ticket={ticket} onDone={onClose} />;
  return <Copy role="status">{`There is no ticket ${formatTicketNumber(number)}.`}</Copy>;
}

export function FindSheet({ onClose }: FindSheetProps): ReactNode {
  const [typed, setTyped] = useState('');
  const number = parseTicketNumber(typed);
  // "#00" is on its way to being a number.
  const isWrong = number === null && /[^#0\s]/.test(typed);
  return (
    <Sheet visible title="Find a ticket" onClose={onClose}>
      <Field
        code
        autoFocus
        label="Ticket number"
        inputMode="numeric"
        value={typed}
        error={isWrong ? 'Use digits only, like 42' : undefined}
        onChangeText={setTyped}
      />
      {number !== null && <Found number={number} onClose={onClose} />}
    </Sheet>
  );
}
