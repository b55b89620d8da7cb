import type { ReactNode } from 'react';
import { InviteCodeForm } from '@/components/invite-code-form';
import { Sheet } from '@/components/sheet';

interface InviteCodeSheetProps {
  onClose: () => void;
}

export function InviteCodeSheet({ onClose }: InviteCodeSheetProps): ReactNode {
  return (
    <Sheet title="Your invite" onClose={onClose}>
      <InviteCodeForm autoFocus variant="primary" onLeave={onClose} />
    </Sheet>
  );
}
