import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useAction } from '@/hooks/use-action';
import { useOpenVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { showToast } from '@/lib/toast';

interface BoardKeySheetProps {
  onClose: () => void;
}

export function BoardKeySheet({ onClose }: BoardKeySheetProps): ReactNode {
  const { id, venue } = useOpenVenue();
  const renew = useAction(
    () => api.changeBoardKey({ id }),
    (renewed) => {
      venue.takeSettings(renewed);
      showToast('The board has a new address', 'success');
      onClose();
    },
  );

  return (
    <ConfirmSheet
      danger
      title="Renew the board’s address?"
      message="Whoever has the address sees each new join code. Every open board stops at once: open it again from the Queue tab. Posters and tickets go on working."
      confirmLabel="Renew address"
      progress={renew}
      onConfirm={renew.run}
      onClose={onClose}
    />
  );
}
