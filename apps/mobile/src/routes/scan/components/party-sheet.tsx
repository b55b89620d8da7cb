import type { Scanner } from '@vqc/stores/line/scanner';
import { formatTicketNumber } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Stepper } from '@/components/stepper';
import { useAction } from '@/hooks/use-action';
import { showToast } from '@/lib/toast';

interface PartySheetProps {
  scanner: Scanner;
}

export function PartySheet({ scanner }: PartySheetProps): ReactNode {
  const [{ admitted, ask, correctParty }] = useState(scanner.getState);
  const counted = admitted?.partySize ?? 1;
  const number = formatTicketNumber(admitted?.number ?? 0);
  const [came, setCame] = useState(counted - 1);
  const correct = useAction(correctParty, () =>
    showToast(`${number} now counts as ${came}`, 'success'),
  );

  return (
    <ConfirmSheet
      title="How many came?"
      message={`${number} was counted as ${counted}. The count drops by the difference.`}
      confirmLabel={`Count ${came}`}
      progress={correct}
      onConfirm={() => correct.run(came)}
      onClose={() => ask(null)}
    >
      <Stepper label="People" value={came} min={1} max={counted - 1} onChange={setCame} />
    </ConfirmSheet>
  );
}
