import type { Scan, Scanner } from '@vqc/stores/line/scanner';
import { formatCount, formatTicketNumber } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { usePresses, useVenue } from '@/hooks/use-venue';

interface AnywaySheetProps {
  scanner: Scanner;
  scan: Scan;
}

export function AnywaySheet({ scanner, scan }: AnywaySheetProps): ReactNode {
  const { ask, check } = scanner.getState();
  const { number = 0, partySize = 1 } = scan.answer[1] ?? {};
  const capacity = useVenue(({ maxCapacity }) => maxCapacity);
  const after = usePresses(({ present }) => present) + partySize;
  const inside = `That makes ${formatCount(after)} of ${formatCount(capacity)} inside`;
  return (
    <ConfirmSheet
      danger={after > capacity}
      title={`Let ${formatTicketNumber(number)} in?`}
      message={after > capacity ? `${inside}, which is over capacity.` : `${inside}.`}
      confirmLabel="Yes, admit"
      onConfirm={() => check(scan.shown, 'anyway')}
      onClose={() => ask(null)}
    />
  );
}
